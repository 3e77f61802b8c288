import type { Work } from "../work";
import { copyCells, emptyCells, type Cells } from "./cells";
import { bandCount } from "./codes";
import { tilesUnder, type CellRect, type Level } from "./levels";
import type { Grid } from "./open";
import { readTile } from "./tiles";

/** Any block of a level. Cells beyond the grid are missing. */
export function* readCells(
  grid: Grid,
  level: Level,
  rect: CellRect,
  tileAt = readTile,
): Work<Cells> {
  const cells = emptyCells(rect, bandCount(grid.info.layerId), grid.hasAges);
  for (const place of tilesUnder(level, rect)) {
    copyCells(tileAt(grid, place, rect), cells);
    yield;
  }
  return cells;
}
