import { useMemo } from "react";
import { useChoices } from "@/layers/choices";
import { useShown } from "@/layers/hooks/useShown";
import { BREAK_LAYERS, type BreakLayer } from "@/ocean/layers";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { nearestBreak, type NearestBreak } from "@/water/lines";

export const BREAK_SEARCH_NMI = 30;

export type NearbyBreak = NearestBreak & { variable: BreakLayer };
export type BreakSearch = { variable: BreakLayer; found: NearbyBreak | null };

/** For each variable on the phone, the nearest break of the chosen strength or more. */
export function useNearbyBreaks({ lat, lon }: Position): BreakSearch[] {
  const { waters } = useShown();
  const { breakStrength } = useChoices();
  return useMemo(
    () =>
      BREAK_LAYERS.filter((variable) => waters[variable].grids.length > 0).map((variable) => {
        const withinKm = BREAK_SEARCH_NMI * KM_PER_NAUTICAL_MILE;
        const found = nearestBreak(waters[variable], { lat, lon }, breakStrength, withinKm);
        return { variable, found: found && { ...found, variable } };
      }),
    [waters, breakStrength, lat, lon],
  );
}
