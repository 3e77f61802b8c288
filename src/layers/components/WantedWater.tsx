import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BreakLayer } from "@/ocean/layers";
import { Notice } from "@/ui/Notice";
import { SwitchRow } from "@/ui/SwitchRow";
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
