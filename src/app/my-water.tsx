import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WantedWater } from "@/layers/components/WantedWater";
import { BREAK_LAYERS } from "@/ocean/layers";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

export default function MyWaterRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("layers.myWater")} size="half">
      <View>
        {BREAK_LAYERS.map((variable) => (
          <WantedWater key={variable} variable={variable} />
        ))}
        <Text variant="detail">{t("layers.myWaterKey")}</Text>
      </View>
    </Sheet>
  );
}
