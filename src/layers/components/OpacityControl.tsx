import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/preferences/format";
import { IconButton } from "@/ui/IconButton";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { choose, useChoices } from "../choices";

export function OpacityControl(): ReactNode {
  const { t } = useTranslation();
  const { opacity } = useChoices();
  const label = t("layers.opacity");
  const spoken = useFormat().percent(opacity);
  const onMove = (at: number): void => choose({ opacity: Math.round(at * 100) / 100 });
  return (
    <View style={{ flexDirection: "row", alignItems: "center" }}>
      <View>
        <Text variant="detail">{label}</Text>
        <Text variant="heading">{spoken}</Text>
      </View>
      <View style={{ flex: 1 }}>
        <Slider testID="opacity" handles={[{ label, at: opacity, spoken, onMove }]} />
      </View>
      <IconButton
        icon="close-circle"
        colour="textMuted"
        label={t("layers.removeOverlay")}
        onPress={() => choose({ overlay: null })}
      />
    </View>
  );
}
