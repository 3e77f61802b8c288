import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTheme } from "@/preferences/theme";
import { SheetFrame } from "./SheetFrame";

export function SheetStack(): ReactNode {
  const contentStyle = { backgroundColor: useTheme().sheet };
  return (
    <SheetFrame>
      <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle }} />
    </SheetFrame>
  );
}
