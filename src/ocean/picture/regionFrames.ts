import { levelsOf } from "../grid/levels";
import { REGION, type Bounds } from "../region";
import { planOn, type Canvas, type Frames, type Screen } from "./frames";
import { pixelsAsCells } from "./lattice";

/** About two points each when a phone shows the whole region. */
const BACKDROP_PIXELS = 192;

const geometry = pixelsAsCells({ bounds: REGION, width: BACKDROP_PIXELS, height: BACKDROP_PIXELS });
const CANVAS: Canvas = {
  geometry,
  levels: levelsOf(geometry),
  extent: REGION,
  coarse: { x: 1, y: 1 },
};

/** As `planFrames`, for a picture of the whole region that belongs to no one grid. */
export function planRegionFrames(view: Bounds, screen: Screen): Frames {
  return planOn(CANVAS, view, screen);
}
