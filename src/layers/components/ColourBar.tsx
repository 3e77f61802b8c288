import { lab, rgb } from "d3-color";
import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { colourOf } from "@/ocean/picture/palette";
import { fromFraction, type ColourRange } from "@/ocean/picture/scale";
import { useFormat } from "@/preferences/format";
import { useColours } from "@/preferences/theme";
import { Text } from "@/ui/Text";

const evenly = (count: number): number[] =>
  Array.from({ length: count }, (_, n) => n / (count - 1));

const STOPS = evenly(49);
const TICKS = evenly(5);
/** Every 10 knots, or 2 metres. */
const FORECAST_TICKS = evenly(8);
const HEIGHT = 18;
/** The lightness at which black and white figures have the same contrast, 4.6. */
const MID_LIGHTNESS = 49.4;

type Scale = { layerId: LayerId; range: ColourRange };

function colourAlong({ layerId, range }: Scale, at: number, brightness: number): string {
  const { r, g, b } = rgb(colourOf(layerId, range, fromFraction(layerId, range, at)));
  return rgb(r * brightness, g * brightness, b * brightness).formatHex();
}

type PaletteProps = {
  layerId: LayerId;
  range?: ColourRange;
  width: number | "100%";
  height: number;
  radius?: number;
};

/** A layer's colours as the map shows them now. */
export const Palette = memo(function Palette({
  layerId,
  range = LAYERS[layerId],
  width,
  height,
  radius = 0,
}: PaletteProps): ReactNode {
  const id = useId().replace(/\W/g, "");
  const { seaBrightness } = useColours();
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {STOPS.map((at) => (
            <Stop
              key={at}
              offset={at}
              stopColor={colourAlong({ layerId, range }, at, seaBrightness)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={radius} fill={`url(#${id})`} />
    </Svg>
  );
});

/** The figures lie on their colours, which saves a line of the sea. */
export function ColourBar({ layerId, range }: Scale): ReactNode {
  const format = useFormat();
  const { seaBrightness } = useColours();
  const ticks = LAYERS[layerId].forecast ? FORECAST_TICKS : TICKS;
  const inkAt = (at: number): string =>
    lab(colourAlong({ layerId, range }, at, seaBrightness)).l > MID_LIGHTNESS ? "black" : "white";
  return (
    <View testID={`scale-${layerId}`} style={styles.bar}>
      <Palette layerId={layerId} range={range} width="100%" height={HEIGHT} />
      <View style={styles.ticks}>
        {ticks.map((at) => (
          <View key={at} style={[styles.tick, at === 0 && styles.first, at === 1 && styles.last]}>
            <Text
              testID="tick"
              variant="label"
              allowFontScaling={false}
              style={[
                styles.figure,
                { color: inkAt(at) },
                at === 0 && styles.left,
                at === 1 && styles.right,
              ]}
            >
              {at === 0 && range.min !== 0 && "≤"}
              {at === 1 && "≥"}
              {
                format.measure(layerId, fromFraction(layerId, range, at))[
                  ticks === TICKS ? "number" : "shown"
                ]
              }
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

// Each inner figure is centred on its colour; the outer two lie at the bar's ends.
const styles = StyleSheet.create({
  bar: { height: HEIGHT },
  ticks: { ...StyleSheet.absoluteFill, flexDirection: "row", justifyContent: "space-between" },
  tick: { width: 0, alignItems: "center" },
  first: { alignItems: "flex-start" },
  last: { alignItems: "flex-end" },
  figure: { width: 72, lineHeight: HEIGHT, textAlign: "center" },
  left: { paddingLeft: 6, textAlign: "left" },
  right: { paddingRight: 6, textAlign: "right" },
});
