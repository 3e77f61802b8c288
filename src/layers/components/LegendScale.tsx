import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Grid } from "@/ocean/grid/open";
import { THERMOCLINE_ISOTHERM_C } from "@/ocean/measures";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Text } from "@/ui/Text";
import type { DrawnLayer } from "../drawing/types";
import { useGridWords } from "../hooks/useGridWords";
import { ColourBar } from "./ColourBar";

export function LegendTitle({ grid }: { grid: Grid }): ReactNode {
  const words = useGridWords();
  const { unit } = useFormat().measure(grid.info.layerId, 0);
  const stale = words.staleness(grid);
  return (
    <View style={styles.title}>
      <Text variant="label" style={styles.name}>
        {words.name(grid)} <Text variant="detail">{unit}</Text>
      </Text>
      <Text variant="detail">{words.origin(grid)}</Text>
      {stale && <Badge tone="warning" label={stale} />}
    </View>
  );
}

/** One colour bar, under the title of each layer that is drawn with it. */
export function LegendScale({ layers }: { layers: DrawnLayer[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ grid, range }] = layers;
  const { layerId } = grid.info;
  const temperature = format.measure("sst", THERMOCLINE_ISOTHERM_C).text;
  return (
    <View style={styles.scale}>
      {layers.map((layer) => (
        <LegendTitle key={layer.grid.id} grid={layer.grid} />
      ))}
      <ColourBar layerId={layerId} range={range} />
      {layerId === "thermocline" && (
        <Text variant="detail">{t("layers.isotherm", { temperature })}</Text>
      )}
      {layerId === "bathy" && <Text variant="detail">{t("common.notForNavigation")}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  name: { flexGrow: 1 },
});
