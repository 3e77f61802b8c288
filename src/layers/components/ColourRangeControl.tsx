import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { fromFraction, type ColourRange } from "@/ocean/picture/scale";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { lockRange, useChoices } from "../choices";
import { useGridWords } from "../hooks/useGridWords";
import { RangeFields } from "./RangeFields";
import { RangeSlider } from "./RangeSlider";

/** The range with as much again around it, and no negative speed or depth. */
function roomAround(layerId: LayerId, range: ColourRange): ColourRange {
  const floor = LAYERS[layerId].min === 0 ? 0 : -Infinity;
  return {
    min: Math.max(floor, fromFraction(layerId, range, -0.5)),
    max: fromFraction(layerId, range, 1.5),
  };
}

export function ColourRangeControl({
  layerId,
  drawn,
}: {
  layerId: LayerId;
  drawn: ColourRange;
}): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const locked = useChoices().lockedRanges[layerId];
  const range = locked ?? drawn;
  if (LAYERS[layerId].forecast) return <Text>{t("layers.fixedColours")}</Text>;
  return (
    <View>
      <Text variant="heading">
        {t(`grids.${layerId}`)}: {words.range(layerId, range)}
      </Text>
      <RangeSlider
        layerId={layerId}
        range={range}
        reach={roomAround(layerId, range)}
        onChange={(next) => lockRange(layerId, next)}
      />
      <SwitchRow
        icon={locked ? "lock-closed" : "lock-open"}
        title={t("layers.lock")}
        subtitle={t(locked ? "layers.locked" : "layers.fitted")}
        value={Boolean(locked)}
        onChange={(lock) => lockRange(layerId, lock ? drawn : null)}
      />
      <RangeFields layerId={layerId} range={range} onChange={(next) => lockRange(layerId, next)} />
    </View>
  );
}
