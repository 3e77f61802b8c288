import { StyleSheet } from "react-native";
import { useColours, type Theme } from "@/preferences/theme";

export const TOUCH_TARGET = 44;
export const GUTTER = 16;
export const RADIUS = 12;

/** Makes a hook whose style sheet is built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme)!;
  };
  return function useThemedStyles() {
    return sheetFor(useColours());
  };
}
