import { columnAt, rowAt } from "@/ocean/grid/geometry";
import type { Grid } from "@/ocean/grid/reader";
import { isLand, landMask, seaCellsOutward } from "@/ocean/land";
import { contains, REGION, type Position } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import type { Work } from "@/ocean/work";

const CELL_DEG = 0.02;
/** Cells from the place to each side of the search: about 160 km. */
const REACH = 75;
const SIDE = 2 * REACH + 1;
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
 * The nearest sea, by way of the water, where all of these forecasts have a value. With `offshore`
 * it must also be clear of the coast, whose shelter a model's cells blend in.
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
  const around = [-1, 1, -SIDE, SIDE, -SIDE - 1, -SIDE + 1, SIDE - 1, SIDE + 1];

  let costAtSea = 0;
  for (const cells of seaCellsOutward(land)) {
    if ((costAtSea > 0 || cells.length > 0) && ++costAtSea > REACH) break;
    for (const cell of cells) {
      const [x, y] = [cell % SIDE, Math.floor(cell / SIDE)];
      if (Math.max(Math.abs(x - REACH), Math.abs(y - REACH)) > REACH - OFFING) continue;
      if (offshore && around.some((step) => land[cell + OFFING * step])) continue;
      const position = { lat: north - (y + 0.5) * CELL_DEG, lon: west + (x + 0.5) * CELL_DEG };
      if (contains(REGION, position) && tests.every((hasValue) => hasValue(position)))
        return position;
    }
    yield;
  }
  return null;
}
