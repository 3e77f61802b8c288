import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeContext, useChosenTheme } from "@/preferences/theme";
import { StartupGate } from "@/startup/StartupGate";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { SheetStack } from "@/ui/sheet/SheetStack";

export const unstable_settings = { anchor: "index" };

export default function RootLayout(): ReactNode {
  const theme = useChosenTheme({ lat: 9.5, lon: -85 });
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.sheet }}>
        <StartupGate>
          <SheetStack />
          <ConfirmDialog />
        </StartupGate>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
