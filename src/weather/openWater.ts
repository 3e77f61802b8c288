import { columnAt, rowAt } from "@/ocean/grid/geometry";
import type { Grid } from "@/ocean/grid/reader";
import { isLand, landMask } from "@/ocean/land";
import { contains, REGION, type Position } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import type { Work } from "@/ocean/work";

const CELL_DEG = 0.02;
/** Cells from the place to each side of the search: about 160 km. */
const REACH = 75;
const SIDE = 2 * REACH + 1;
/** A step over land counts as this many at sea, so a sand bar is crossed and an isthmus is not. */
const LAND_COST = 8;
/** Open water has no land this many cells away, about 5 nmi, in any of eight directions. */
const OFFING = 4;

/** Tells whether a grid has a value at a place, reading each of its cells once. */
function valueTest(grid: Grid): (position: Position) => boolean {
  const known: Record<string, boolean> = {};
  return (position) => {
    const cell = [columnAt(grid.geometry, position.lon), rowAt(grid.geometry, position.lat)];
    return (known[cell.map(Math.floor).join()] ??= sampleGrid(grid, position) !== null);
  };
}

/**
 * The nearest sea, by way of the water, where all of these forecasts have a value: a shortest-path
 * search with a bucket for each cost (Dial, 1969). With `offshore` it must also be clear of the coast,
 * whose shelter a model's cells blend in.
 */
export function* nearestForecastWater(
  grids: Grid[],
  from: Position,
  { offshore = false } = {},
): Work<Position | null> {
  const tests = grids.map(valueTest);
  if (!offshore && !isLand(from) && tests.every((hasValue) => hasValue(from))) return from;

  const [west, north] = [from.lon - (SIDE * CELL_DEG) / 2, from.lat + (SIDE * CELL_DEG) / 2];
  const land = landMask({
    west,
    north,
    cellWidth: CELL_DEG,
    cellHeight: CELL_DEG,
    width: SIDE,
    height: SIDE,
  });
  const beside = [-1, 1, -SIDE, SIDE];
  const around = [...beside, -SIDE - 1, -SIDE + 1, SIDE - 1, SIDE + 1];
  const reached = new Uint8Array(land.length);
  const buckets = [[REACH * SIDE + REACH]];

  for (let cost = 0, limit = Infinity; cost < Math.min(limit, buckets.length); cost++) {
    for (const cell of buckets[cost] ?? []) {
      const [x, y] = [cell % SIDE, Math.floor(cell / SIDE)];
      if (Math.max(Math.abs(x - REACH), Math.abs(y - REACH)) > REACH - OFFING) continue;
      if (!land[cell]) {
        limit = Math.min(limit, cost + REACH);
        const position = { lat: north - (y + 0.5) * CELL_DEG, lon: west + (x + 0.5) * CELL_DEG };
        const sheltered = offshore && around.some((step) => land[cell + OFFING * step]);
        if (
          !sheltered &&
          contains(REGION, position) &&
          tests.every((hasValue) => hasValue(position))
        )
          return position;
      }
      for (const next of beside.map((step) => cell + step).filter((each) => !reached[each])) {
        reached[next] = 1;
        (buckets[cost + (land[next] ? LAND_COST : 1)] ??= []).push(next);
      }
    }
    yield;
  }
  return null;
}
