import type { XY } from "@/ocean/grid/geometry";
import { LAYERS } from "@/ocean/layers";
import type { Work } from "@/ocean/work";
import { readWater, type Water } from "@/water/water";
import { project, unproject, type Viewpoint } from "./projection";

const SPACING = 40;
const SHORTEST = 9;
const LONGEST = 34;
const BARB = 6;
const BARB_ANGLE = 0.5;

/** An SVG path: the shaft from tail to tip, centred on the point, then the head. */
function arrowPath({ x, y }: XY, u: number, v: number, share: number): string {
  const half = (SHORTEST + (LONGEST - SHORTEST) * Math.min(1, share)) / 2;
  // The screen's y grows downward.
  const heading = Math.atan2(-v, u);
  const tip = { x: x + half * Math.cos(heading), y: y + half * Math.sin(heading) };
  const behindTip = (length: number, turn = 0): string =>
    `${(tip.x - length * Math.cos(heading + turn)).toFixed(1)} ${(tip.y - length * Math.sin(heading + turn)).toFixed(1)}`;
  return `M${behindTip(2 * half)}L${behindTip(0)}M${behindTip(BARB, BARB_ANGLE)}L${behindTip(0)}L${behindTip(BARB, -BARB_ANGLE)}`;
}

/** Evenly spaced on the screen, on a lattice tied to the sea so that a pan does not shuffle them. */
export function* drawArrows(
  water: Water,
  viewpoint: Viewpoint,
): Work<{ path: string; viewpoint: Viewpoint }> {
  const { least, full } = LAYERS[water.layerId].arrows!;
  const origin = project(viewpoint, { lat: 0, lon: 0 });
  const first = (at: number): number => ((at % SPACING) + SPACING) % SPACING;
  let path = "";
  for (let y = first(origin.y); y < viewpoint.screen.height; y += SPACING) {
    for (let x = first(origin.x); x < viewpoint.screen.width; x += SPACING) {
      const reading = readWater(water, unproject(viewpoint, { x, y }));
      if (!reading || reading.u === null || reading.v === null || reading.value < least) continue;
      path += arrowPath({ x, y }, reading.u, reading.v, reading.value / full);
    }
    yield;
  }
  return { path, viewpoint };
}
