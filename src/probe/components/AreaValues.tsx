import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { useHeldGrids } from "@/downloads/heldGrids";
import { GRID_KEYS, type GridKey } from "@/downloads/keys";
import { useChoices } from "@/layers/choices";
import { useGridWords } from "@/layers/hooks/useGridWords";
import { useSummary } from "@/layers/hooks/useSummary";
import { useUncoveredBounds } from "@/map/stage";
import type { Grid } from "@/ocean/grid/open";
import { useFormat } from "@/preferences/format";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

function AreaRow({ name, grid }: { name: GridKey; grid: Grid }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const summary = useSummary(grid, useUncoveredBounds(), useChoices().latestOnly);
  if (!summary) return <Pending />;

  const { values, shareWithData } = summary;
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
  const grids = useHeldGrids();
  return (
    <View>
      <SimulatedBadge />
      <Section rows>
        {GRID_KEYS.map(
          (name) => grids[name] && <AreaRow key={grids[name].id} name={name} grid={grids[name]} />,
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  columns: { flexDirection: "row", gap: 8, marginTop: 4 },
  column: { flex: 1 },
});
