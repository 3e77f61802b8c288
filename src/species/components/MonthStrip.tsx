import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";
import { useColours } from "@/preferences/theme";
import { REGULAR, STRONG } from "@/ui/fonts";
import { MONTHS } from "../spawning";

const CELL_HEIGHT = 36;

type Props = { shaded: number[]; peak: number[]; nameOf: (month: number) => string };

const across = (cells: number): string => `${(cells / MONTHS.length) * 100}%`;

/** Peak months are underlined. The words beside the strip say the same to a screen reader. */
export function MonthStrip({ shaded, peak, nameOf }: Props): ReactNode {
  const theme = useColours();
  return (
    <View aria-hidden testID="month-strip">
      <Svg width="100%" height={CELL_HEIGHT + 7}>
        {MONTHS.map((month) => {
          const spawns = shaded.includes(month);
          const cell = { x: across(month - 0.96), width: across(0.92) };
          return (
            <G key={month}>
              <Rect
                {...cell}
                height={CELL_HEIGHT}
                rx={6}
                fill={spawns ? theme.accent : theme.card}
              />
              {peak.includes(month) && (
                <Rect {...cell} y={CELL_HEIGHT + 3} height={4} rx={2} fill={theme.text} />
              )}
              <Text
                x={across(month - 0.5)}
                y={CELL_HEIGHT / 2 + 5}
                textAnchor="middle"
                fontSize={15}
                fontFamily={spawns ? STRONG : REGULAR}
                fill={spawns ? theme.onAccent : theme.textMuted}
              >
                {nameOf(month)[0].toUpperCase()}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
