import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "@/preferences/format";
import { Floating } from "@/ui/Floating";
import { openSheet } from "@/ui/sheet/navigation";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { FULL_ARROW_SPEED } from "../arrowScale";
import { useDrawnScales } from "../drawn";
import { useChosenGrids } from "../hooks/useChosenGrids";
import { LegendScale, LegendTitle } from "./LegendScale";
import { MissingLayer } from "./MissingLayer";

const NOTICEABLE_SHARE = 0.01;

export function Legend(): ReactNode {
  const { t } = useTranslation();
  const speed = useFormat().measure("currents", FULL_ARROW_SPEED).text;
  const scales = useDrawnScales();
  const { missing, ...grids } = useChosenGrids();
  const filled = scales
    .flat()
    .some(({ summary }) => summary.shareWithData - summary.shareLatest >= NOTICEABLE_SHARE);

  return (
    <Floating testID="legend" style={styles.card}>
      {scales.length > 0 && (
        <Touchable
          accessibilityHint={t("layers.colours")}
          onPress={() => openSheet("/colours")}
          style={styles.scales}
        >
          {scales.map((layers) => (
            <LegendScale key={layers[0].grid.info.layerId} layers={layers} />
          ))}
        </Touchable>
      )}
      {grids.arrows && grids.arrows !== grids.base && (
        <View>
          <LegendTitle grid={grids.arrows} />
          <Text variant="detail">{t("layers.arrows", { speed })}</Text>
        </View>
      )}
      {missing.map((key) => (
        <MissingLayer key={key} gridKey={key} />
      ))}
      {filled && <Text variant="detail">{t("layers.filled")}</Text>}
      {Object.values(grids).some((grid) => grid?.info.simulated) && (
        <Text variant="label" colour="warning">
          {t("common.simulated")}
        </Text>
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 16 },
  scales: { gap: 4 },
});
