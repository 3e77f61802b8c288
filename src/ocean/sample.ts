import { shiftDate, type CalendarDate } from "./calendar";
import { fromCode, MISSING, type Cells } from "./grid/cells";
import { columnAt, rowAt, type XY } from "./grid/geometry";
import { readCells, type Grid } from "./grid/reader";
import { LAYERS } from "./layers";
import { RADIANS } from "./mercator";
import type { Position } from "./region";
import { finish } from "./work";

export type Sample = {
  /** For currents and wind, the speed. */
  value: number;
  /** Where the water, wind or waves go: eastward and northward. */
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
export function sampleBands(
  grid: Grid,
  position: Position,
  latestOnly = false,
): { values: number[]; age: number } | null {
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

  const { optionalBand } = LAYERS[grid.info.layerId];
  const values = bands.map((codes, band) => {
    // Summed as differences, so that four equal cells give exactly their value.
    const base = fromCode(grid.coding, codes[nearest.cell]);
    let total = 0;
    let change = 0;
    for (const { cell, weight } of corners) {
      const value = fromCode(grid.coding, codes[cell]);
      if (band === optionalBand && !(value && base)) continue;
      total += weight;
      change += weight * (value - base);
    }
    return total && base + change / total;
  });
  return { values, age: ages?.[nearest.cell] ?? 0 };
}

export function sampleGrid(grid: Grid, position: Position, latestOnly = false): Sample | null {
  const sampled = sampleBands(grid, position, latestOnly);
  if (!sampled) return null;
  const { values, age } = sampled;
  const { layerId, dataDate } = grid.info;
  const vectorAt = LAYERS[layerId].bands.indexOf("u");
  return {
    value: vectorAt === 0 ? Math.hypot(values[0], values[1]) : values[0],
    u: vectorAt < 0 ? null : values[vectorAt],
    v: vectorAt < 0 ? null : values[vectorAt + 1],
    dataDate: dataDate && age ? shiftDate(dataDate, -age) : dataDate,
  };
}

/** Where the water goes, in degrees clockwise from true north, from 0 up to 360. */
export function currentDirection(u: number, v: number): number {
  return (Math.atan2(u, v) / RADIANS + 360) % 360;
}
