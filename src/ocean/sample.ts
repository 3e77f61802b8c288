import { shiftDate, type CalendarDate } from "./calendar";
import { fromCode, MISSING } from "./grid/codes";
import { columnAt, rowAt } from "./grid/geometry";
import type { Grid } from "./grid/open";
import { readCells } from "./grid/read";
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

/** Bilinear over the valid corners. Null when the position lies in no valid cell. */
export function sampleGrid(grid: Grid, { lat, lon }: Position): Sample | null {
  const x = columnAt(grid.geometry, lon) - 0.5;
  const y = rowAt(grid.geometry, lat) - 0.5;
  const rect = { left: Math.floor(x), top: Math.floor(y), width: 2, height: 2 };
  const { bands, ages } = finish(readCells(grid, grid.levels[0], rect));

  const corners = [0, 1, 2, 3]
    .filter((cell) => bands[0][cell] !== MISSING)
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
