import type { LayerId } from "../api/layers";
import { codingOf, type Coding } from "../grid/codes";
import { columnAt, rowAt } from "../grid/geometry";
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
  const degrees = pixelSize(frame);
  const cellsAcross = degrees.x / geometry.cellWidth;
  const cellsDown = degrees.y / geometry.cellHeight;
  const reach = Math.sqrt(cellsAcross * cellsDown) * OVERVIEW_STRETCH;
  const level = grid.levels.findLast(({ factor }) => factor <= reach) ?? grid.levels[0];

  const firstColumn = columnAt(geometry, frame.bounds.west);
  const x = new Float64Array(frame.width).map(
    (_, column) => (firstColumn + (column + 0.5) * cellsAcross) / level.factor,
  );
  const y = rowLatitudes(frame).map((lat) => rowAt(geometry, lat) / level.factor);
  const magnified = level.factor === 1 && Math.min(cellsAcross, cellsDown) < MAGNIFY_BELOW;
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
