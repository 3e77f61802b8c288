import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BreakLayer } from "@/ocean/layers";
import { Badge } from "@/ui/Badge";
import { Notice } from "@/ui/Notice";
import { openSheet } from "@/ui/sheet/navigation";
import { SwitchRow } from "@/ui/SwitchRow";
import { Touchable } from "@/ui/Touchable";
import { useChoices, wantWater } from "../choices";
import { useDrawnScales } from "../drawn";
import { useGridWords } from "../hooks/useGridWords";
import { useWater } from "../hooks/useShown";
import { RangeSlider } from "./RangeSlider";

const FISHED = { sst: { min: 22, max: 33 }, chl: { min: 0.01, max: 10 } };

export function WantedWater({ variable }: { variable: BreakLayer }): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { myWater } = useChoices();
  const { on, range } = myWater[variable];
  const held = useWater(variable).grids.length > 0;
  const usual = FISHED[variable];
  const inView = useDrawnScales().find(({ water }) => water.layerId === variable)?.range ?? usual;
  const reach = { min: Math.min(usual.min, inView.min), max: Math.max(usual.max, inView.max) };
  return (
    <View>
      <SwitchRow
        title={t(`grids.${variable}`)}
        subtitle={words.range(variable, range)}
        value={on}
        onChange={(value) => wantWater(variable, { on: value })}
      />
      <RangeSlider
        key={`${reach.min} ${reach.max}`}
        layerId={variable}
        range={range}
        reach={reach}
        onChange={(next) => wantWater(variable, { on: true, range: next })}
      />
      {on && !held && <Notice tone="warning" text={t("layers.myWaterLacks")} />}
    </View>
  );
}

/** Says on the map why some water is dark, and leads to the ranges. */
export function MyWaterBadge(): ReactNode {
  const { t } = useTranslation();
  if (!Object.values(useChoices().myWater).some(({ on }) => on)) return null;
  return (
    <Touchable onPress={() => openSheet("/my-water")}>
      <Badge tone="accent" icon="funnel" label={t("layers.myWater")} />
    </Touchable>
  );
}
