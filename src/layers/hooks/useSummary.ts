import { useCallback } from "react";
import type { Bounds } from "@/ocean/region";
import { useWork } from "@/platform/useWork";
import { summarize, type Summary } from "@/water/summary";
import type { Water } from "@/water/water";

/** Counts every source cell, as figures that the user reads must. Null until the first count ends. */
export function useSummary(water: Water, bounds: Bounds): Summary | null {
  return useWork(useCallback(() => summarize(water, bounds, { exact: true }), [water, bounds]));
}
