import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { useColours, type ColourRole } from "@/preferences/theme";
import { REGULAR, STRONG } from "./fonts";

const variants = StyleSheet.create({
  value: { fontFamily: STRONG, fontSize: 24, lineHeight: 30, fontVariant: ["tabular-nums"] },
  title: { fontFamily: STRONG, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: STRONG, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: STRONG, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
});

const TIGHT = { lineHeight: 18, letterSpacing: -0.3 };

type Props = TextProps & {
  variant?: keyof typeof variants;
  colour?: ColourRole;
  /** Small text set closer, where every point is taken from the map. */
  tight?: boolean;
};

export function Text({ variant = "body", colour, tight, style, ...props }: Props): ReactNode {
  const color = useColours()[colour ?? (variant === "detail" ? "textMuted" : "text")];
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? 1.3 : 1.6}
      {...props}
      style={[variants[variant], { color }, tight && TIGHT, style]}
    />
  );
}
