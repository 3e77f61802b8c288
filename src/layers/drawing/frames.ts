import { areaOf, boundsOf, clip, sizeOf, type Box, type XY } from "@/ocean/grid/geometry";
import { finestLevelWithin } from "@/ocean/grid/levels";
import type { Grid } from "@/ocean/grid/reader";
import type { Geometry } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import {
  frameOf,
  onLattice,
  pixelsAsCells,
  pixelSize,
  powerOfTwoFrom,
  snapOutward,
  type Frame,
} from "@/ocean/picture/lattice";
import { levelFor } from "@/ocean/picture/raster";
import { encloses, REGION, type Bounds } from "@/ocean/region";
import type { Water } from "@/water/water";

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
const SMALLEST_MAGNIFIED_POINTS = 1.5;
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
type Canvas = {
  geometry: Geometry;
  levels: { factor: number }[];
  extent: Bounds;
  coarse: XY;
};

function planOn(
  { geometry, levels, extent, coarse }: Canvas,
  view: Bounds,
  screen: Screen,
): Frames {
  const whole = snapOutward(onLattice(geometry, extent), coarse);
  const backdrop = { ...frameOf(geometry, whole, coarse), rough: true };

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

function backdropPixel({ levels, geometry }: Grid): XY {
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

function withMargin(box: Box): Box {
  const { x, y } = sizeOf(box);
  return {
    left: box.left - x * MARGIN,
    top: box.top - y * MARGIN,
    right: box.right + x * MARGIN,
    bottom: box.bottom + y * MARGIN,
  };
}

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

/** The map libraries round a picture's corners to 1/8192 of a tile: this far, for the backdrop. */
const ROUNDING_DEG = 0.003;

/** A forecast has no fine detail, so its pixels may be this many times as wide. */
const FORECAST_COARSENESS = 2;

/** The frames of a water that has a grid. */
export function framesFor(
  { grids, layerId }: Water,
  view: Bounds,
  { width, height }: Screen,
): Frames {
  const coarseness = LAYERS[layerId].forecast ? FORECAST_COARSENESS : 1;
  const screen = { width: width / coarseness, height: height / coarseness };
  const [sharpest] = grids;
  const { detail, backdrop } =
    grids.length === 1 || encloses(boundsOf(sharpest.geometry), REGION)
      ? planFrames(sharpest, view, screen)
      : planRegionFrames(view, screen, grids);
  if (!detail) return { detail, backdrop };
  const dense = grids.length > 1 && isDense(detail, view, screen);
  return { detail: { ...(backdrop ? widened(detail) : detail), dense }, backdrop };
}

/** The detail overlaps the backdrop's hole by a hair, or the libraries' rounding would open a seam. */
function widened(frame: Frame): Frame {
  const pixel = pixelSize(frame);
  const [x, y] = [pixel.x, pixel.y].map((side) => Math.ceil(ROUNDING_DEG / side));
  const wider = { left: -x, top: -y, right: frame.width + x, bottom: frame.height + y };
  return frameOf(pixelsAsCells(frame), wider, { x: 1, y: 1 });
}
