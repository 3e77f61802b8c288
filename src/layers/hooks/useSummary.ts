import { useCallback } from "react";
import type { Grid } from "@/ocean/grid/open";
import type { Bounds } from "@/ocean/region";
import { summarize, type Summary } from "@/ocean/summary";
import { useWork } from "./useWork";

/** Counts every source cell, as figures that the user reads must. Null until the first count ends. */
export function useSummary(grid: Grid, bounds: Bounds, latestOnly = false): Summary | null {
  return useWork(
    useCallback(
      () => summarize(grid, bounds, { latestOnly, exact: true }),
      [grid, bounds, latestOnly],
    ),
  );
}
