import type { LayerId } from "../api/layers";
import {
  codingOf,
  eachGap,
  hideOlder,
  MISSING,
  turnToSpeed,
  valueBands,
  type Cells,
  type Coding,
} from "../grid/cells";
import { columnAt, rowAt, type XY } from "../grid/geometry";
import type { Level } from "../grid/levels";
import { readCells, type Grid } from "../grid/reader";
import { eachRow, type Work } from "../work";
import { pixelSize, rowLatitudes, type Frame } from "./lattice";
import { magnify, type Centres } from "./magnify";

/** One value a pixel, row by row, not yet coloured. Currents hold their speed. */
export type Raster = {
  frame: Frame;
  layerId: LayerId;
  coding: Coding;
  codes: Uint16Array;
  /** The age in days of each pixel's cell, if asked for and any is older than the grid. */
  ages?: Uint16Array;
};

export type RasterOptions = {
  /** Hides the cells that were seen before the grid's date. */
  latestOnly?: boolean;
  withAges?: boolean;
  /** A sharper raster's codes. Pixels that it has may be left out. */
  covered?: Uint16Array;
};

/** Pixels narrower than this share of a cell are interpolated. */
const MAGNIFY_BELOW = 0.6;
/** Interpolated values fall between the stored steps; without finer codes they would band. */
const MAGNIFIED_CODES_PER_STEP = 5;
/** An overview serves pixels this much finer than its cells, which bounds the cells read. */
const OVERVIEW_STRETCH = 1.6;

export function* rasterize(
  grid: Grid,
  frame: Frame,
  { latestOnly = false, withAges, covered }: RasterOptions = {},
): Work<Raster> {
  const {
    geometry,
    info: { layerId },
  } = grid;
  const { x: cellsAcross, y: cellsDown } = cellsPerPixel(grid, frame);
  const level = levelFor(grid, frame);
  const magnified = level.factor === 1 && Math.min(cellsAcross, cellsDown) < MAGNIFY_BELOW;
  if (magnified && frame.dense && !(covered && hasFewGaps(covered))) {
    return yield* rasterizeDoubled(grid, frame, { latestOnly, covered });
  }

  const firstColumn = columnAt(geometry, frame.bounds.west);
  const x = new Float64Array(frame.width).map(
    (_, column) => (firstColumn + (column + 0.5) * cellsAcross) / level.factor,
  );
  const y = rowLatitudes(frame).map((lat) => rowAt(geometry, lat) / level.factor);
  const [left, width] = cellsUnder(x, level.width, magnified);
  const [top, height] = cellsUnder(y, level.height, magnified);

  const cells = yield* readCells(grid, level, { left, top, width, height });
  cells.bands = valueBands(layerId, cells.bands);
  if (latestOnly) yield* hideOlder(cells);
  const centres: Centres = { x, y };
  const coding = magnified ? codingOf(layerId, MAGNIFIED_CODES_PER_STEP) : grid.coding;
  const codes = yield* magnified
    ? magnify(cells, centres, grid.coding, coding, covered)
    : pickNearest(cells, centres, coding);
  if (!withAges || !cells.ages) return { frame, layerId, coding, codes };
  const ages = yield* pickNearest(
    { ...cells, bands: [new Uint16Array(cells.ages)] },
    centres,
    coding,
  );
  return { frame, layerId, coding, codes, ages };
}

/** Prime, so that the pixels looked at do not line up in columns. */
const GAP_SAMPLE_STEP = 251;

/** Whether interpolating only the gaps costs less than interpolating one pixel in four. */
function hasFewGaps(codes: Uint16Array): boolean {
  let gaps = 0;
  for (let at = 0; at < codes.length; at += GAP_SAMPLE_STEP) if (!codes[at]) gaps++;
  return gaps * GAP_SAMPLE_STEP < codes.length / 4;
}

function* rasterizeDoubled(
  grid: Grid,
  frame: Frame,
  { latestOnly, covered }: RasterOptions,
): Work<Raster> {
  const half = { width: Math.ceil(frame.width / 2), height: Math.ceil(frame.height / 2) };
  const raster = yield* rasterize(
    grid,
    { bounds: frame.bounds, ...half },
    { latestOnly, covered: covered && halveCover(covered, frame) },
  );
  const pixels = { left: 0, top: 0, ...half, bands: [raster.codes], ages: null };
  const halves = (count: number): Float64Array => new Float64Array(count).map((_, at) => at / 2);
  const centres = { x: halves(frame.width), y: halves(frame.height) };
  return { ...raster, frame, codes: yield* pickNearest(pixels, centres, raster.coding) };
}

/** For each two by two pixels, `MISSING` if any of them may be. */
function halveCover(codes: Uint16Array, { width, height }: Frame): Uint16Array {
  const halfWidth = Math.ceil(width / 2);
  const cover = new Uint16Array(halfWidth * Math.ceil(height / 2)).fill(1);
  for (let row = 0; row < height; row++) {
    const first = (row >> 1) * halfWidth;
    eachGap(codes.subarray(row * width, (row + 1) * width), (start, end) =>
      cover.fill(MISSING, first + (start >> 1), first + ((end + 1) >> 1)),
    );
  }
  return cover;
}

/** The level that a frame's pixels are read from. */
export function levelFor(grid: Grid, frame: Frame): Level {
  const { x, y } = cellsPerPixel(grid, frame);
  const reach = frame.rough ? Infinity : Math.sqrt(x * y) * OVERVIEW_STRETCH;
  return grid.levels.findLast(({ factor }) => factor <= reach) ?? grid.levels[0];
}

function cellsPerPixel({ geometry }: Grid, frame: Frame): XY {
  const { x, y } = pixelSize(frame);
  return { x: x / geometry.cellWidth, y: y / geometry.cellHeight };
}

/** Along one axis, the cells that these pixel centres need, of those that the level has. */
function cellsUnder(
  centres: Float64Array,
  size: number,
  withNeighbours: boolean,
): [first: number, count: number] {
  const reach = withNeighbours ? 0.5 : 0;
  const first = Math.max(0, Math.floor(centres[0] - reach));
  const last = Math.min(size - 1, Math.floor(centres[centres.length - 1] + reach));
  return [first, Math.max(0, last - first + 1)];
}

/** Gives each pixel the code of the cell under its centre. */
function* pickNearest(cells: Cells, { x, y }: Centres, coding: Coding): Work<Uint16Array> {
  yield* turnToSpeed(cells, coding);
  const rowOf = (row: number): Uint16Array =>
    cells.bands[0].subarray(row * cells.width, (row + 1) * cells.width);

  const width = x.length;
  const codes = new Uint16Array(width * y.length);
  const allColumns = new Int32Array(x.map((centre) => Math.floor(centre) - cells.left));
  const inside = (column: number): boolean => column >= 0 && column < cells.width;
  const columns = allColumns.filter(inside);
  if (columns.length === 0) return codes;
  const firstPixel = allColumns.findIndex(inside);
  const pixelPerCell =
    columns.length === cells.width && columns.every((column, at) => column === at);

  yield* eachRow({ width, height: y.length }, (row) => {
    const sourceRow = Math.floor(y[row]) - cells.top;
    if (sourceRow < 0 || sourceRow >= cells.height) return;
    const start = row * width + firstPixel;
    if (pixelPerCell) codes.set(rowOf(sourceRow), start);
    else if (Math.floor(y[row - 1]) === Math.floor(y[row]))
      codes.copyWithin(start, start - width, start - width + columns.length);
    else pickColumns(rowOf(sourceRow), columns, codes.subarray(start));
  });
  return codes;
}

function pickColumns(source: Uint16Array, columns: Int32Array, target: Uint16Array): void {
  for (let at = 0, count = columns.length; at < count; at++) target[at] = source[columns[at]];
}
