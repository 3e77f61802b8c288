import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useColours, type ColourRole } from "@/preferences/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; colour?: ColourRole };

/** Decorative: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, colour = "text" }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[colour]} />;
}
