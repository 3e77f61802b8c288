import { sizeOf } from "../grid/box";
import type { Grid } from "../grid/open";
import { REGION, type Bounds } from "../region";
import {
  planFrames,
  planOn,
  powerOfTwoFrom,
  SMALLEST_MAGNIFIED_POINTS,
  type Frames,
  type Screen,
} from "./frames";
import { onLattice, pixelsAsCells, pixelSize, type Frame } from "./lattice";
import { levelFor } from "./raster";

/** At most. They are about two points each when a phone shows the whole region. */
const BACKDROP_PIXELS = 256;
const PLAIN_CELLS = pixelsAsCells({ bounds: REGION, width: 192, height: 192 });
/** A small grid shows every cell even from afar, when the region holds too many for a pixel each. */
const CELLS_PER_PIXEL = Array.from({ length: 11 }, (_, power) => ({ factor: 2 ** power }));

/**
 * As `planFrames`, for one picture of several grids that covers the whole region. It takes the
 * pixels of the sharpest grid that is drawn from source cells, so its edges follow the colours'.
 */
export function planRegionFrames(view: Bounds, screen: Screen, grids: readonly Grid[]): Frames {
  const [geometry = PLAIN_CELLS] = grids
    .filter((grid) => showsEveryCell(grid, view, screen))
    .map((grid) => grid.geometry)
    .sort((a, b) => a.cellWidth * a.cellHeight - b.cellWidth * b.cellHeight);
  const cells = sizeOf(onLattice(geometry, REGION));
  const coarse = {
    x: powerOfTwoFrom(cells.x / BACKDROP_PIXELS),
    y: powerOfTwoFrom(cells.y / BACKDROP_PIXELS),
  };
  const canvas = { geometry, levels: CELLS_PER_PIXEL, extent: REGION, coarse };
  const { detail, backdrop } = planOn(canvas, view, screen);
  return { detail: detail && { ...detail, dense: isDense(detail, view, screen) }, backdrop };
}

function isDense(frame: Frame, view: Bounds, screen: Screen): boolean {
  const point = pixelSize({ bounds: view, ...screen });
  return pixelSize(frame).x < SMALLEST_MAGNIFIED_POINTS * point.x;
}

function showsEveryCell(grid: Grid, view: Bounds, screen: Screen): boolean {
  const { detail } = planFrames(grid, view, screen);
  return detail !== null && levelFor(grid, detail).factor === 1;
}
