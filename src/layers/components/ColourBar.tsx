import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { colourOf } from "@/ocean/picture/palette";
import { fromFraction, type ColourRange } from "@/ocean/picture/scale";
import { useFormat } from "@/preferences/format";
import { Text } from "@/ui/Text";

const evenly = (count: number): number[] =>
  Array.from({ length: count }, (_, n) => n / (count - 1));

const STOPS = evenly(49);
const TICKS = evenly(5);

type PaletteProps = {
  layerId: LayerId;
  range?: ColourRange;
  width: number | "100%";
  height: number;
};

export const Palette = memo(function Palette({
  layerId,
  range = LAYERS[layerId],
  width,
  height,
}: PaletteProps): ReactNode {
  const id = useId().replace(/\W/g, "");
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {STOPS.map((at) => (
            <Stop
              key={at}
              offset={at}
              stopColor={colourOf(layerId, range, fromFraction(layerId, range, at))}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={height / 2} fill={`url(#${id})`} />
    </Svg>
  );
});

export function ColourBar({ layerId, range }: { layerId: LayerId; range: ColourRange }): ReactNode {
  const format = useFormat();
  return (
    <View testID={`scale-${layerId}`}>
      <Palette layerId={layerId} range={range} width="100%" height={10} />
      <View style={styles.ticks}>
        {TICKS.map((at) => (
          <Text
            key={at}
            testID="tick"
            variant="label"
            maxFontSizeMultiplier={1.15}
            style={[styles.tick, at === 0 && styles.first, at === 1 && styles.last]}
          >
            {at === 0 && "≤"}
            {at === 1 && "≥"}
            {format.measure(layerId, fromFraction(layerId, range, at)).number}
          </Text>
        ))}
      </View>
    </View>
  );
}

// Each inner number is centred under its colour; the outer two lie flush with the bar's ends.
const styles = StyleSheet.create({
  ticks: { flexDirection: "row" },
  tick: { width: "25%", textAlign: "center" },
  first: { marginRight: "-12.5%", textAlign: "left" },
  last: { marginLeft: "-12.5%", textAlign: "right" },
});
