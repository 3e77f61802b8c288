import { LRUCache } from "lru-cache";
import type { Cells } from "./cells";
import { decodeTile } from "./decodeTile";
import type { TilePlace } from "./levels";
import type { Grid } from "./open";

/** For all grids together: some fifteen phone screens of cells. */
const CACHE_BYTES = 16 * 1024 * 1024;
const TILE_OVERHEAD_BYTES = 1024;

const cache = new LRUCache<string, Cells>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ bands, ages }) =>
    bands.reduce((sum, band) => sum + band.byteLength, TILE_OVERHEAD_BYTES + (ages?.length ?? 0)),
});

/** A first read decodes only the rows asked for, and a later one that needs more decodes all. */
export function readTile(grid: Grid, place: TilePlace, rows: number): Cells {
  const key = keyOf(grid, place);
  const held = cache.get(key);
  if (held && held.height >= rows) return held;
  const tile = decodeTile(grid, place, held ? place.height : rows);
  cache.set(key, tile);
  return tile;
}

/** As `readTile`, but leaves the cache as it is: a pass over a whole grid would empty it. */
export function peekTile(grid: Grid, place: TilePlace, rows: number): Cells {
  const held = cache.peek(keyOf(grid, place));
  return held && held.height >= rows ? held : decodeTile(grid, place, rows);
}

function keyOf(grid: Grid, place: TilePlace): string {
  return `${grid.id}/${place.index}`;
}
