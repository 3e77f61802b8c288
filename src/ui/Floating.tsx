import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useColours } from "@/preferences/theme";
import { themedStyles, TOUCH_TARGET } from "./styles";

/** A surface above the map: glass where the phone has it, a translucent fill elsewhere. */
export function Floating({ style, ...props }: ViewProps): ReactNode {
  const theme = useColours();
  const styles = useThemedStyles();
  if (!isLiquidGlassAvailable())
    return <View {...props} style={[styles.shape, styles.fill, style]} />;
  return (
    <GlassView
      {...props}
      colorScheme={theme.dark ? "dark" : "light"}
      tintColor={theme.floating}
      style={[styles.shape, style]}
    />
  );
}

const useThemedStyles = themedStyles((theme) => ({
  shape: { borderRadius: TOUCH_TARGET / 2 },
  fill: { backgroundColor: theme.floating, boxShadow: "0 1px 6px rgba(0, 0, 0, 0.28)" },
}));
