import { shiftDate, type CalendarDate } from "./calendar";
import { fromCode, type Cells } from "./grid/cells";
import { columnAt, rowAt } from "./grid/geometry";
import { sharedCells, tilesUnder } from "./grid/levels";
import { readTile, type Grid } from "./grid/reader";
import { LAYERS } from "./layers";
import { RADIANS } from "./mercator";
import type { Position } from "./region";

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

/** Rounding errors must not decide between two cells, or a cut could differ from its whole grid. */
const snap = (cells: number): number => Math.round(cells * 2 ** 28) / 2 ** 28;
/** Of two cells equally near, the northern and then the western wins, whichever tiles they lie in. */
const TIE_BREAK = 2 ** -32;

/** A cell with data, by its number in its tile. `reach` is its distance in cells along the further axis. */
type Corner = { tile: Cells; cell: number; weight: number; reach: number };

/** Those of the four cells around a position that have data, the nearest first. */
function cornersAround(grid: Grid, { lat, lon }: Position, latestOnly = false): Corner[] {
  const x = snap(columnAt(grid.geometry, lon)) - 0.5;
  const y = snap(rowAt(grid.geometry, lat)) - 0.5;
  const block = { left: Math.floor(x), top: Math.floor(y), width: 2, height: 2 };
  const corners: Corner[] = [];
  for (const place of tilesUnder(grid.levels[0], block)) {
    const tile = readTile(grid, place, block);
    const { left, top, width, height } = sharedCells(place, block);
    const codes: Uint16Array | undefined = tile.bands[0];
    for (let row = top; codes && row < top + height; row++) {
      const down = Math.abs(row - y);
      for (let column = left; column < left + width; column++) {
        const cell = (row - tile.top) * tile.width + column - tile.left;
        if (!codes[cell] || (latestOnly && tile.ages?.[cell])) continue;
        const across = Math.abs(column - x);
        const corner = {
          tile,
          cell,
          weight: (1 - across) * (1 - down),
          reach: Math.max(across, down) + TIE_BREAK * (2 * (row - block.top) + column - block.left),
        };
        if (corners.length > 0 && corner.reach < corners[0].reach) corners.unshift(corner);
        else corners.push(corner);
      }
    }
  }
  return corners;
}

/** The values that a probe blends: four, unless some of the cells are missing. */
export function cornerValues(grid: Grid, position: Position): number[] {
  return cornersAround(grid, position).map(({ tile, cell }) =>
    fromCode(grid.coding, tile.bands[0][cell]),
  );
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
  const corners = cornersAround(grid, position, latestOnly);
  const nearest: Corner | undefined = corners[0];
  if (!nearest || nearest.reach > CELL_REACH) return null;

  const { optionalBand } = LAYERS[grid.info.layerId];
  const values = nearest.tile.bands.map((codes, band) => {
    // Summed as differences, so that four equal cells give exactly their value.
    const base = fromCode(grid.coding, codes[nearest.cell]);
    let total = 0;
    let change = 0;
    for (const { tile, cell, weight } of corners) {
      const value = fromCode(grid.coding, tile.bands[band][cell]);
      if (band === optionalBand && !(value && base)) continue;
      total += weight;
      change += weight * (value - base);
    }
    return total && base + change / total;
  });
  return { values, age: nearest.tile.ages?.[nearest.cell] ?? 0 };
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
