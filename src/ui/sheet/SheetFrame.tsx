import { createContext, useEffect, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../styles";
import { raiseOpenSheet, useSheetLayout } from "./layout";

export const SETTLE = { duration: 180 };

export const SheetHeightContext = createContext<SharedValue<number> | null>(null);

/**
 * The one panel in which every route but the map appears. The system's sheets differ between iOS,
 * Android and browsers in whether the map behind them still takes touches, and the probe needs that.
 */
export function SheetFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const { size, beside, heights, covers } = useSheetLayout();
  const target = heights[size];
  const height = useSharedValue(target);
  const sized = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(
    () => height.set(beside ? target : withTiming(target, SETTLE)),
    [height, target, beside],
  );
  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", raiseOpenSheet);
    return () => shown.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, !beside && { paddingTop: insets.top }]}
    >
      <Animated.View
        style={[
          styles.panel,
          size === "closed" ? styles.leaving : styles.raised,
          beside
            ? { width: covers.left, paddingTop: insets.top, paddingLeft: insets.left }
            : styles.rounded,
          sized,
        ]}
      >
        <SheetHeightContext value={height}>{children}</SheetHeightContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  stage: { ...StyleSheet.absoluteFill, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1, overflow: "hidden", backgroundColor: theme.sheet },
  raised: { boxShadow: "0 0 14px rgba(0, 0, 0, 0.3)" },
  leaving: { pointerEvents: "none" },
  rounded: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
}));
