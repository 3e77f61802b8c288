import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ThemeContext, useChosenTheme } from "@/preferences/theme";
import { useRestingCamera } from "../camera";

/** Themes the app by the daylight where the map is looking, which needs no location. */
export function ThemeAtMap({ children }: { children: ReactNode }): ReactNode {
  const theme = useChosenTheme(useRestingCamera());
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <View style={{ flex: 1, backgroundColor: theme.sheet }}>{children}</View>
    </ThemeContext>
  );
}
