import { useHeldGrids } from "@/downloads/heldGrids";
import type { GridKey } from "@/downloads/keys";
import type { Grid } from "@/ocean/grid/open";
import { bestGrids } from "../bestGrids";
import { useChoices } from "../choices";

type ChosenGrids = Record<
  "base" | "overlay" | "arrows" | "breaks" | "depthLines",
  Grid | undefined
> & {
  /** Chosen as the layer or the overlay, but not on the phone. */
  missing: GridKey[];
};

/** The grid behind each thing that the map draws. */
export function useChosenGrids(): ChosenGrids {
  const grids = useHeldGrids();
  const { base, overlay, breaks, depthLines } = useChoices();
  const keys = overlay && overlay !== base ? [base, overlay] : [base];
  return {
    base: grids[base],
    // As an overlay, currents are arrows alone.
    overlay: keys[1] && keys[1] !== "currents" ? grids[keys[1]] : undefined,
    arrows: keys.includes("currents") ? grids.currents : undefined,
    breaks: breaks ? bestGrids(breaks, grids, overlay)[0] : undefined,
    depthLines: depthLines ? grids.bathy : undefined,
    missing: keys.filter((key) => !grids[key]),
  };
}
