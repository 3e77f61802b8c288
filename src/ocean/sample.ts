import { shiftDate, type CalendarDate } from "./calendar";
import { fromCode, MISSING, type Cells } from "./grid/cells";
import { columnAt, rowAt, type XY } from "./grid/geometry";
import { readCells, type Grid } from "./grid/reader";
import { RADIANS } from "./mercator";
import type { Position } from "./region";
import { finish } from "./work";

export type Sample = {
  /** For currents, the speed. */
  value: number;
  u: number | null;
  v: number | null;
  /** The day that the cell was seen, which under cloud is earlier than the grid's date. */
  dataDate: CalendarDate | null;
};

/** From a cell's centre to its edge, and 1/1000 more: a point on an edge lies in both cells. */
const CELL_REACH = 0.501;

/** The four cells around a position, which lies at `x` and `y` from the first cell's centre. */
function cellsAround(grid: Grid, { lat, lon }: Position): XY & { rect: Cells } {
  const x = columnAt(grid.geometry, lon) - 0.5;
  const y = rowAt(grid.geometry, lat) - 0.5;
  const block = { left: Math.floor(x), top: Math.floor(y), width: 2, height: 2 };
  return { x, y, rect: finish(readCells(grid, grid.levels[0], block)) };
}

/** The values that a probe blends, with null for a missing cell. */
export function cornerValues(grid: Grid, position: Position): (number | null)[] {
  const [codes] = cellsAround(grid, position).rect.bands;
  return Array.from(codes, (code) => (code === MISSING ? null : fromCode(grid.coding, code)));
}

/**
 * Bilinear over the valid corners. Null when the position lies in no valid cell. With `latestOnly`,
 * cells seen before the grid's date are not valid.
 */
export function sampleGrid(grid: Grid, position: Position, latestOnly = false): Sample | null {
  const { x, y, rect } = cellsAround(grid, position);
  const { bands, ages } = rect;

  const corners = [0, 1, 2, 3]
    .filter((cell) => bands[0][cell] !== MISSING && !(latestOnly && ages?.[cell]))
    .map((cell) => {
      const across = Math.abs(rect.left + (cell & 1) - x);
      const down = Math.abs(rect.top + (cell >> 1) - y);
      return { cell, weight: (1 - across) * (1 - down), reach: Math.max(across, down) };
    })
    .sort((a, b) => a.reach - b.reach);
  const [nearest] = corners;
  if (!nearest || nearest.reach > CELL_REACH) return null;

  const total = corners.reduce((sum, { weight }) => sum + weight, 0);
  const [u, v] = bands.map((codes) => {
    // Summed as differences, so that four equal cells give exactly their value.
    const base = fromCode(grid.coding, codes[nearest.cell]);
    const change = (cell: number): number => fromCode(grid.coding, codes[cell]) - base;
    return base + corners.reduce((sum, { cell, weight }) => sum + weight * change(cell), 0) / total;
  });
  const { dataDate: gridDate } = grid.info;
  const age = ages?.[nearest.cell];
  const dataDate = gridDate && age ? shiftDate(gridDate, -age) : gridDate;
  return bands.length === 1
    ? { value: u, u: null, v: null, dataDate }
    : { value: Math.hypot(u, v), u, v, dataDate };
}

/** Where the water goes, in degrees clockwise from true north, from 0 up to 360. */
export function currentDirection(u: number, v: number): number {
  return (Math.atan2(u, v) / RADIANS + 360) % 360;
}
