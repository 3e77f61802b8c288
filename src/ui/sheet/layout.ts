import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { proxy } from "valtio/vanilla";
import { useStore } from "@/platform/stores";

export type SheetSize = "closed" | "low" | "half" | "full";

const sheet = proxy({ size: "closed" as SheetSize, lowNeeds: 0 });

export function resizeSheet(size: SheetSize): void {
  sheet.size = size;
}

/** The low sheet grows to this height, up to half of the screen. */
export function fitLowSheet(points: number): void {
  sheet.lowNeeds = Math.round(points);
}

/** Makes room above the keyboard. Its event can come after the sheet that called it up has closed. */
export function raiseOpenSheet(): void {
  if (sheet.size !== "closed") sheet.size = "full";
}

const SIDE_PANEL_FROM = 700;
const SIDE_PANEL_WIDTH = 380;
const GAP_ABOVE = 12;
const LOW_SHARE = 0.3;
/** A title, a row of values and a row of buttons. */
const LEAST_LOW = 204;

export type SheetLayout = {
  size: SheetSize;
  /** On a tablet the sheet is a panel down the left side. */
  beside: boolean;
  heights: Record<SheetSize, number>;
  /** How much of the map the sheet hides, in points from each edge. */
  covers: { left: number; bottom: number };
};

export function useSheetLayout(): SheetLayout {
  const { size, lowNeeds } = useStore(sheet);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  if (width >= SIDE_PANEL_FROM) {
    const covers = { left: size === "closed" ? 0 : SIDE_PANEL_WIDTH, bottom: 0 };
    return {
      size,
      beside: true,
      heights: { closed: 0, low: height, half: height, full: height },
      covers,
    };
  }
  const half = Math.round(height / 2);
  const heights = {
    closed: 0,
    low:
      Math.max(LEAST_LOW, Math.round(height * LOW_SHARE), Math.min(lowNeeds, half - bottom)) +
      bottom,
    half,
    full: height - top - GAP_ABOVE,
  };
  return { size, beside: false, heights, covers: { left: 0, bottom: heights[size] } };
}
