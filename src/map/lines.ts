import type { OpenGrids } from "@/downloads/openGrids";
import { keyOfGrid } from "@/downloads/keys";
import { drawnLevels } from "@/layers/drawing/drawLayers";
import type { MapView } from "@/layers/drawing/types";
import { daysBetween } from "@/ocean/calendar";
import { DEPTH_LEVELS_M } from "@/ocean/grid/lines";
import type { BreakStrength, LonLat } from "@/ocean/grid/types";
import type { Work } from "@/ocean/work";
import { breaksIn } from "@/water/lines";
import type { Water } from "@/water/water";

/** The zoom from which each level shows, shallowest first. The shelf's edge and foot always do. */
const DEPTH_FROM_ZOOM = [9, 8, 7.5, 0, 7.5, 6.5, 0];

/** In metres. Round fathoms are round feet too. */
export function depthLevelsAt(zoom: number, unit: "metres" | "fathoms" | "feet"): number[] {
  const levels = DEPTH_LEVELS_M[unit === "metres" ? unit : "fathoms"];
  return levels.filter((_, index) => zoom >= DEPTH_FROM_ZOOM[index]);
}

/** More days than this make a tangle in which no drift can be seen. */
export const EARLIER_BREAK_DAYS = 3;

/** The breaks of the days before a water's sharpest grid, from grids of the same kind. */
export function* earlierBreaksIn(
  open: OpenGrids,
  water: Water,
  view: MapView,
  minStrength: BreakStrength,
): Work<{ points: LonLat[]; daysAgo: number }[]> {
  const [shown] = water.grids;
  const lines = [];
  for (const grid of open[keyOfGrid(shown)] ?? []) {
    const daysAgo = daysBetween(grid.info.dataDate!, shown.info.dataDate!);
    if (daysAgo < 1 || daysAgo > EARLIER_BREAK_DAYS) continue;
    const day = { ...water, grids: [grid] };
    const breaks = yield* breaksIn(day, view.bounds, minStrength, drawnLevels(day, view));
    lines.push(...breaks.map(({ points }) => ({ points, daysAgo })));
  }
  return lines;
}
