import { useMemo } from "react";
import { useHeldGrids } from "@/downloads/heldGrids";
import { bestGrids } from "@/layers/bestGrids";
import { useChoices, WATER_VARIABLES, type WaterVariable } from "@/layers/choices";
import type { CalendarDate } from "@/ocean/calendar";
import { nearestBreak, type NearestBreak } from "@/ocean/lines";
import type { Position } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";

export type NearbyBreak = NearestBreak & { variable: WaterVariable; seen: CalendarDate };

/** Of each variable, the nearest break of the chosen strength or more, and the day it was seen. */
export function useNearbyBreaks({ lat, lon }: Position): NearbyBreak[] {
  const grids = useHeldGrids();
  const { overlay, breakStrength } = useChoices();
  return useMemo(
    () =>
      WATER_VARIABLES.flatMap((variable) => {
        const [grid] = bestGrids(variable, grids, overlay);
        const found = grid && nearestBreak(grid, { lat, lon }, breakStrength);
        if (!found) return [];
        const { dataDate } = sampleGrid(grid, found.position) ?? grid.info;
        return { ...found, variable, seen: dataDate! };
      }),
    [grids, overlay, breakStrength, lat, lon],
  );
}
