import type { XY } from "@/ocean/grid/geometry";
import type { LonLat } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import { RADIANS } from "@/ocean/mercator";
import type { Work } from "@/ocean/work";
import { headingOf, readWater, type Water } from "@/water/water";
import { project, unproject, type Viewpoint } from "./projection";

const SPACING = 40;
const SHORTEST = 9;
const LONGEST = 34;
const BARB = 6;
const BARB_ANGLE = 0.5;

/** The shaft from tail to tip, centred on the point, then the head. The screen's y grows downward. */
function strokesOf(centre: XY, heading: number, share: number): XY[][] {
  const half = (SHORTEST + (LONGEST - SHORTEST) * Math.min(1, share)) / 2;
  const ahead = ({ x, y }: XY, length: number, turn = 0): XY => ({
    x: x + length * Math.sin(heading * RADIANS + turn),
    y: y - length * Math.cos(heading * RADIANS + turn),
  });
  const tip = ahead(centre, half);
  return [
    [ahead(centre, -half), tip],
    [ahead(tip, -BARB, BARB_ANGLE), tip, ahead(tip, -BARB, -BARB_ANGLE)],
  ];
}

/** Evenly spaced on the screen, on a lattice tied to the sea so that a pan does not shuffle them. */
export function* drawArrows(water: Water, viewpoint: Viewpoint): Work<LonLat[][]> {
  const { full } = LAYERS[water.layerId].arrows!;
  const origin = project(viewpoint, { lat: 0, lon: 0 });
  const first = (at: number): number => ((at % SPACING) + SPACING) % SPACING;
  const onMap = (point: XY): LonLat => {
    const { lat, lon } = unproject(viewpoint, point);
    return [lon, lat];
  };
  const strokes: LonLat[][] = [];
  for (let y = first(origin.y); y < viewpoint.screen.height; y += SPACING) {
    for (let x = first(origin.x); x < viewpoint.screen.width; x += SPACING) {
      const reading = readWater(water, unproject(viewpoint, { x, y }));
      const heading = reading && headingOf(reading);
      if (!reading || heading === null) continue;
      for (const stroke of strokesOf({ x, y }, heading, reading.value / full))
        strokes.push(stroke.map(onMap));
    }
    yield;
  }
  return strokes;
}
