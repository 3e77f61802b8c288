import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useHeldGrids, type HeldGrids } from "@/downloads/heldGrids";
import { GRID_KEYS, type GridKey } from "@/downloads/keys";
import { useChoices } from "@/layers/choices";
import { summaryOf } from "@/layers/drawing/reuse";
import { useGridWords } from "@/layers/hooks/useGridWords";
import { useWork } from "@/layers/hooks/useWork";
import { useUncoveredBounds } from "@/map/stage";
import type { Grid } from "@/ocean/grid/open";
import type { Bounds } from "@/ocean/region";
import type { Summary } from "@/ocean/summary";
import type { Work } from "@/ocean/work";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

type Area = { name: GridKey; grid: Grid; summary: Summary };

function* summarizeAll(grids: HeldGrids, bounds: Bounds, latestOnly: boolean): Work<Area[]> {
  const areas: Area[] = [];
  for (const name of GRID_KEYS) {
    const grid = grids[name];
    if (grid) areas.push({ name, grid, summary: yield* summaryOf(grid, bounds, latestOnly) });
  }
  return areas;
}

function AreaRow({ name, grid, summary: { values, shareWithData } }: Area): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const notes = [
    t("layers.withData", { share: format.percent(shareWithData) }),
    name === "bathy" ? t("common.notForNavigation") : words.origin(grid),
    words.staleness(grid),
  ];
  return (
    <View accessible testID={`area-${name}`} style={styles.row}>
      <Text variant="heading">{words.name(grid)}</Text>
      <Text variant="detail">{notes.filter(Boolean).join(" · ")}</Text>
      {values && (
        <View style={styles.columns}>
          {(["min", "mean", "max"] as const).map((column) => (
            <View key={column} style={styles.column}>
              <Text variant="detail">{t(`layers.areaColumns.${column}`)}</Text>
              <Text variant="label">{format.measure(grid.info.layerId, values[column]).text}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** Each downloaded grid over the water that the sheet leaves in sight. */
export function AreaValues(): ReactNode {
  const { t } = useTranslation();
  const grids = useHeldGrids();
  const bounds = useUncoveredBounds();
  const { latestOnly } = useChoices();
  const areas = useWork(
    useCallback(() => summarizeAll(grids, bounds, latestOnly), [grids, bounds, latestOnly]),
  );
  if (!areas) return <Pending />;
  return (
    <View>
      {areas.some(({ grid }) => grid.info.simulated) && (
        <Badge tone="warning" label={t("common.simulated")} />
      )}
      <Section rows>
        {areas.map((area) => (
          <AreaRow key={area.name} {...area} />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  columns: { flexDirection: "row", gap: 8, marginTop: 4 },
  column: { flex: 1 },
});
