import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BREAK_LAYERS, LAYERS } from "@/ocean/layers";
import { useFormat } from "@/preferences/format";
import { Floating } from "@/ui/Floating";
import { openSheet } from "@/ui/sheet/navigation";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { isSimulated } from "@/water/water";
import { useChoices } from "../choices";
import { useDrawnScales } from "../drawn";
import { NOTICEABLE_SHARE } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";
import { LegendScale, LegendTitle } from "./LegendScale";
import { MissingLayer } from "./MissingLayer";

export function Legend(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scales = useDrawnScales();
  const { waters, arrows, missing } = useShown();
  const { breaks, myWater } = useChoices();
  const filled = scales
    .flatMap(({ summary }) => summary.days)
    .some(({ grid, date, share }) => date !== grid.info.dataDate && share >= NOTICEABLE_SHARE);
  const arrowsAlone =
    scales.every(({ water }) => water.layerId !== arrows?.water.layerId) && arrows?.water;
  const simulated = [
    ...scales.map(({ water }) => water),
    ...(arrows ? [arrows.water] : []),
    ...BREAK_LAYERS.filter((id) => id === breaks || myWater[id].on).map((id) => waters[id]),
  ].some(isSimulated);

  return (
    <Floating testID="legend" style={styles.card}>
      {scales.length > 0 && (
        <Touchable
          accessibilityHint={t("layers.colours")}
          onPress={() => openSheet("/colours")}
          style={styles.scales}
        >
          {scales.map((layer) => (
            <LegendScale key={layer.water.layerId} layer={layer} />
          ))}
        </Touchable>
      )}
      {arrowsAlone && (
        <View>
          <LegendTitle water={arrowsAlone} />
          <Text variant="detail">
            {t("layers.arrows", {
              speed: format.measure(arrowsAlone.layerId, LAYERS[arrowsAlone.layerId].arrows!.full)
                .text,
            })}
          </Text>
        </View>
      )}
      {missing.map((key) => (
        <MissingLayer key={key} gridKey={key} />
      ))}
      {filled && <Text variant="detail">{t("layers.filled")}</Text>}
      {simulated && (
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
