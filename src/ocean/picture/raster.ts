import type { LayerId } from "../api/layers";
import type { Size } from "../grid/box";
import { codingOf, type Coding } from "../grid/codes";
import { columnAt, rowAt } from "../grid/geometry";
import type { Level } from "../grid/levels";
import type { Grid } from "../grid/open";
import { readCells } from "../grid/read";
import { hideOlder } from "../grid/shown";
import type { Work } from "../work";
import { pixelSize, rowLatitudes, type Frame } from "./lattice";
import { magnify } from "./magnify";
import { pickNearest, type Centres } from "./nearest";

/** One value a pixel, row by row, not yet coloured. Currents hold their speed. */
export type Raster = { frame: Frame; layerId: LayerId; coding: Coding; codes: Uint16Array };

/** Pixels narrower than this share of a cell are interpolated. */
const MAGNIFY_BELOW = 0.6;
/** Interpolated values fall between the stored steps; without finer codes they would band. */
const MAGNIFIED_CODES_PER_STEP = 5;
/** An overview serves pixels this much finer than its cells, which bounds the cells read. */
const OVERVIEW_STRETCH = 1.6;

/** `latestOnly` hides the cells that were seen before the grid's date. */
export function* rasterize(
  grid: Grid,
  frame: Frame,
  { latestOnly = false }: { latestOnly?: boolean } = {},
): Work<Raster> {
  const {
    geometry,
    info: { layerId },
  } = grid;
  const { x: cellsAcross, y: cellsDown } = cellsPerPixel(grid, frame);
  const level = levelFor(grid, frame);
  const magnified = level.factor === 1 && Math.min(cellsAcross, cellsDown) < MAGNIFY_BELOW;
  if (magnified && frame.dense) return yield* rasterizeDoubled(grid, frame, latestOnly);

  const firstColumn = columnAt(geometry, frame.bounds.west);
  const x = new Float64Array(frame.width).map(
    (_, column) => (firstColumn + (column + 0.5) * cellsAcross) / level.factor,
  );
  const y = rowLatitudes(frame).map((lat) => rowAt(geometry, lat) / level.factor);
  const [left, width] = cellsUnder(x, level.width, magnified);
  const [top, height] = cellsUnder(y, level.height, magnified);

  const cells = yield* readCells(grid, level, { left, top, width, height });
  if (latestOnly) yield* hideOlder(cells);
  const centres: Centres = { x, y };
  if (!magnified) {
    return {
      frame,
      layerId,
      coding: grid.coding,
      codes: yield* pickNearest(cells, centres, grid.coding),
    };
  }
  const coding = codingOf(layerId, MAGNIFIED_CODES_PER_STEP);
  return { frame, layerId, coding, codes: yield* magnify(cells, centres, grid.coding, coding) };
}

function* rasterizeDoubled(grid: Grid, frame: Frame, latestOnly: boolean): Work<Raster> {
  const half = { width: Math.ceil(frame.width / 2), height: Math.ceil(frame.height / 2) };
  const raster = yield* rasterize(grid, { bounds: frame.bounds, ...half }, { latestOnly });
  const pixels = { left: 0, top: 0, ...half, bands: [raster.codes], ages: null };
  const halves = (count: number): Float64Array => new Float64Array(count).map((_, at) => at / 2);
  const centres = { x: halves(frame.width), y: halves(frame.height) };
  return { ...raster, frame, codes: yield* pickNearest(pixels, centres, raster.coding) };
}

/** The level that a frame's pixels are read from. */
export function levelFor(grid: Grid, frame: Frame): Level {
  const { x, y } = cellsPerPixel(grid, frame);
  const reach = Math.sqrt(x * y) * OVERVIEW_STRETCH;
  return grid.levels.findLast(({ factor }) => factor <= reach) ?? grid.levels[0];
}

function cellsPerPixel({ geometry }: Grid, frame: Frame): Size {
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
