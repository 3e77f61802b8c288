import { MISSING } from "./grid/codes";
import { columnAt, rowAt } from "./grid/geometry";
import { cutAtTileRows, type CellRect } from "./grid/levels";
import type { Grid } from "./grid/open";
import { readCells } from "./grid/read";
import { hideOlder, turnToSpeed } from "./grid/shown";
import { peekTile } from "./grid/tiles";
import type { Geometry } from "./grid/types";
import { countCodes, emptyHistogram, statisticsOf, type Statistics } from "./histogram";
import { waterRuns } from "./land";
import type { Bounds } from "./region";
import { eachRow, type Work } from "./work";

/** `seen` is a share of the water, and `latest` a share of what was seen. */
export type Census = { seen: number; latest: number; values: Statistics };

/**
 * Counts each source cell whose centre is at sea within the bounds, which must lie on the grid. It
 * holds one row of tiles at a time. Null when no such cell has data.
 */
export function* countEveryCell(
  grid: Grid,
  bounds: Bounds,
  latestOnly: boolean,
): Work<Census | null> {
  const { west, north, cellWidth, cellHeight } = grid.geometry;
  const [source] = grid.levels;
  const rect = centresWithin(grid.geometry, bounds);
  const columns = { west: west + rect.left * cellWidth, cellWidth, width: rect.width };
  const histogram = emptyHistogram();
  let water = 0;
  let older = 0;

  for (const piece of cutAtTileRows(source, rect)) {
    const cells = yield* readCells(grid, source, piece, peekTile);
    if (latestOnly) yield* hideOlder(cells);
    yield* turnToSpeed(cells, grid.coding);
    const ages = latestOnly ? null : cells.ages;
    yield* eachRow(piece, (row) => {
      const first = row * piece.width;
      const lat = north - (piece.top + row + 0.5) * cellHeight;
      for (const { start, end } of waterRuns(columns, lat)) {
        countCodes(histogram, cells.bands[0].subarray(first + start, first + end));
        if (ages) older += countOlder(ages.subarray(first + start, first + end));
        water += end - start;
      }
    });
  }

  const values = statisticsOf(histogram, grid.coding);
  const seen = water - histogram.counts[MISSING];
  return values && { seen: seen / water, latest: 1 - older / seen, values };
}

function centresWithin(geometry: Geometry, { west, south, east, north }: Bounds): CellRect {
  const left = Math.round(columnAt(geometry, west));
  const top = Math.round(rowAt(geometry, north));
  const width = Math.round(columnAt(geometry, east)) - left;
  return { left, top, width, height: Math.round(rowAt(geometry, south)) - top };
}

function countOlder(ages: Uint8Array): number {
  let count = 0;
  for (let at = 0, end = ages.length; at < end; at++) if (ages[at]) count++;
  return count;
}
