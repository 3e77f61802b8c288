import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { getPosition } from "suncalc";
import type { Position } from "@/ocean/region";
import { useNow } from "@/platform/clock";
import { usePreferences } from "./preferences";

const LIGHT = {
  dark: false,
  /** Of the data's colours, from 0 to 1. */
  seaBrightness: 1,
  sheet: "#FFFFFF",
  card: "#F1F3F6",
  floating: "rgba(255, 255, 255, 0.97)",
  pressed: "rgba(20, 30, 45, 0.1)",
  line: "#D5DAE1",
  track: "#8A94A1",
  scrim: "rgba(0, 0, 0, 0.45)",
  text: "#10161D",
  textMuted: "#525C68",
  accent: "#0A5FCB",
  onAccent: "#FFFFFF",
  accentSoft: "#E3EEFC",
  success: "#17692F",
  successSoft: "#DFF3E4",
  warning: "#824A00",
  warningSoft: "#FFEFD0",
  danger: "#B9221B",
  dangerSoft: "#FDE7E5",
  sea: "#B4BBC2",
  land: "#F3EFE4",
  coast: "#5E6670",
  landDetail: "#C4BCA8",
  beyond: "#7C858F",
};

export type Theme = typeof LIGHT;

export type ColourRole = Exclude<keyof Theme, "dark" | "seaBrightness">;

const DARK: Theme = {
  dark: true,
  seaBrightness: 1,
  sheet: "#15181D",
  card: "#23282F",
  floating: "rgba(24, 28, 34, 0.97)",
  pressed: "rgba(255, 255, 255, 0.14)",
  line: "#363D46",
  track: "#6B7580",
  scrim: "rgba(0, 0, 0, 0.6)",
  text: "#F0F2F5",
  textMuted: "#AAB3BE",
  accent: "#6DB1FF",
  onAccent: "#06182E",
  accentSoft: "#162D49",
  success: "#68D687",
  successSoft: "#15311E",
  warning: "#FFC15E",
  warningSoft: "#3A2A0C",
  danger: "#FF8E86",
  dangerSoft: "#411A18",
  sea: "#4A5663",
  land: "#30332F",
  coast: "#9AA4AF",
  landDetail: "#5A5F58",
  beyond: "#262B32",
};

const NIGHT: Theme = { ...DARK, seaBrightness: 0.7 };

export const ThemeContext = createContext<Theme>(LIGHT);

export function useColours(): Theme {
  return use(ThemeContext);
}

const CIVIL_TWILIGHT_DEG = -6;

/** Left to itself the app is dark when the phone is, and from dusk to dawn at `place`. */
export function useChosenTheme(place: Position): Theme {
  const { theme } = usePreferences();
  const phoneIsDark = useColorScheme() === "dark";
  const now = useNow();
  const night = getPosition(new Date(now), place.lat, place.lon).altitude < CIVIL_TWILIGHT_DEG;
  if (theme === "dark" || (theme === "auto" && night)) return NIGHT;
  // A phone that is always dark still needs the sea's full colours in the sun.
  return theme === "auto" && phoneIsDark ? DARK : LIGHT;
}
