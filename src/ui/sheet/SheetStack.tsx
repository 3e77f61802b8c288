import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useColours } from "@/preferences/theme";
import { SheetFrame } from "./SheetFrame";

export function SheetStack(): ReactNode {
  const contentStyle = { backgroundColor: useColours().sheet };
  return (
    <SheetFrame>
      <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle }} />
    </SheetFrame>
  );
}
