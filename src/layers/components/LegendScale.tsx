import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LAYERS } from "@/ocean/layers";
import { THERMOCLINE_ISOTHERM_C } from "@/ocean/measures";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Text } from "@/ui/Text";
import type { DayShare } from "@/water/summary";
import type { Water } from "@/water/water";
import type { DrawnLayer } from "../drawing/types";
import { NOTICEABLE_SHARE, useGridWords } from "../hooks/useGridWords";
import { ColourBar } from "./ColourBar";

export function LegendTitle({ water, days = [] }: { water: Water; days?: DayShare[] }): ReactNode {
  const words = useGridWords();
  // The sharpest grid that is in view gives the name.
  const grid = days.find(({ share }) => share >= NOTICEABLE_SHARE)?.grid ?? water.grids[0];
  const { unit } = useFormat().measure(grid.info.layerId, 0);
  const stale = words.staleness(grid);
  return (
    <View style={styles.title}>
      <Text variant="label" style={styles.name}>
        {words.name(grid)} <Text variant="detail">{unit}</Text>
      </Text>
      <Text variant="detail">
        {[words.days(days) ?? words.day(grid), words.cell(grid)].filter(Boolean).join(" · ")}
      </Text>
      {stale && <Badge tone="warning" label={stale} />}
    </View>
  );
}

export function LegendScale({
  layer: { water, range, summary },
}: {
  layer: DrawnLayer;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { layerId } = water;
  const { note } = LAYERS[layerId];
  const temperature = format.measure("sst", THERMOCLINE_ISOTHERM_C).text;
  return (
    <View style={styles.scale}>
      <LegendTitle water={water} days={summary.days} />
      <ColourBar layerId={layerId} range={range} />
      {note && <Text variant="detail">{t(`common.${note}`, { temperature })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  name: { flexGrow: 1 },
});
