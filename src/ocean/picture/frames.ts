import { areaOf, clip, sizeOf, type Box, type Size } from "../grid/box";
import { boundsOf } from "../grid/geometry";
import { finestLevelWithin } from "../grid/levels";
import type { Grid } from "../grid/open";
import type { Geometry } from "../grid/types";
import type { Bounds } from "../region";
import { frameOf, onLattice, snapOutward, type Frame } from "./lattice";

export type { Frame };

export type Frames = {
  /** The view and a margin. Null when they miss the grid. */
  detail: Frame | null;
  /** The whole grid, coarsely, the same for every view. Null when `detail` covers it all. */
  backdrop: Frame | null;
};

export type Screen = { width: number; height: number };

/** On each side, as a share of the view. */
const MARGIN = 0.15;
/** With the margin, this draws every source cell down to 0.9 of a screen point. */
const CELLS_PER_SCREEN_POINT = 2.1;
const MAX_CELLS = 2_000_000;
/** An interpolated pixel costs about this many copied ones. */
const MAGNIFIED_PIXEL_COST = 2.5;
export const SMALLEST_MAGNIFIED_POINTS = 1.5;
const BACKDROP_SIDE = 256;
const SNAP_PIXELS = 32;

/** `screen` is the view's size in points. */
export function planFrames(grid: Grid, view: Bounds, screen: Screen): Frames {
  const { geometry, levels } = grid;
  return planOn(
    { geometry, levels, extent: boundsOf(geometry), coarse: backdropPixel(grid) },
    view,
    screen,
  );
}

/** What is drawn: cells, their overviews, where they end, and the backdrop's pixel in cells. */
export type Canvas = {
  geometry: Geometry;
  levels: { factor: number }[];
  extent: Bounds;
  coarse: Size;
};

export function planOn(
  { geometry, levels, extent, coarse }: Canvas,
  view: Bounds,
  screen: Screen,
): Frames {
  const whole = snapOutward(onLattice(geometry, extent), coarse);
  const backdrop = frameOf(geometry, whole, coarse);

  const visible = onLattice(geometry, view);
  const wanted = clip(withMargin(visible), whole);
  const budget = Math.min(MAX_CELLS, screen.width * screen.height * CELLS_PER_SCREEN_POINT);
  if (!(areaOf(wanted) > 0 && budget > 0)) return { detail: null, backdrop };

  const { factor } = finestLevelWithin(levels, areaOf(wanted), budget);
  const cells = sizeOf(visible);
  for (let points = SMALLEST_MAGNIFIED_POINTS; ; points *= 2) {
    const side = (cellsPerPoint: number): number =>
      factor > 1 ? factor : magnifiedSide(points * cellsPerPoint);
    const pixel = {
      x: Math.min(coarse.x, side(cells.x / screen.width)),
      y: Math.min(coarse.y, side(cells.y / screen.height)),
    };
    // All sizes are powers of two, so these steps fall on pixel edges of both frames.
    const step = {
      x: Math.max(coarse.x, pixel.x * SNAP_PIXELS),
      y: Math.max(coarse.y, pixel.y * SNAP_PIXELS),
    };
    const box = clip(snapOutward(wanted, step), whole);
    const detail = frameOf(geometry, box, pixel);
    const canCoarsen = pixel.x < Math.min(1, coarse.x) || pixel.y < Math.min(1, coarse.y);
    if (canCoarsen && detail.width * detail.height * MAGNIFIED_PIXEL_COST > budget) continue;
    return { detail, backdrop: areaOf(box) < areaOf(whole) ? backdrop : null };
  }
}

function backdropPixel({ levels, geometry }: Grid): Size {
  const { factor } = levels[levels.length - 1];
  const side = (cells: number): number => magnifiedSide(cells / BACKDROP_SIDE);
  return factor > 1
    ? { x: factor, y: factor }
    : { x: side(geometry.width), y: side(geometry.height) };
}

/** The power of two at or above this share of a cell, and at most a whole cell. */
function magnifiedSide(cells: number): number {
  return Math.min(1, powerOfTwoFrom(cells));
}

export function powerOfTwoFrom(least: number): number {
  return 2 ** Math.ceil(Math.log2(least));
}

function withMargin(box: Box): Box {
  const { x, y } = sizeOf(box);
  return {
    left: box.left - x * MARGIN,
    top: box.top - y * MARGIN,
    right: box.right + x * MARGIN,
    bottom: box.bottom + y * MARGIN,
  };
}
