import { LRUCache } from "lru-cache";
import type { Cells } from "./cells";
import { decodeTile } from "./decodeTile";
import type { CellRect, TilePlace } from "./levels";
import type { Grid } from "./open";

/** For all grids together: some fifteen phone screens of cells. */
const CACHE_BYTES = 16 * 1024 * 1024;
const TILE_OVERHEAD_BYTES = 1024;

const cache = new LRUCache<string, Cells>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ bands, ages }) =>
    bands.reduce((sum, band) => sum + band.byteLength, TILE_OVERHEAD_BYTES + (ages?.length ?? 0)),
});

/** A first read decodes only the strips wanted, and a later one that wants others decodes all. */
export function readTile(grid: Grid, place: TilePlace, wanted: CellRect): Cells {
  const key = keyOf(grid, place);
  const held = cache.get(key);
  if (held && suffices(held, place, wanted)) return held;
  const tile = decodeTile(grid, place, held ? place : wanted);
  cache.set(key, tile);
  return tile;
}

/** As `readTile`, but leaves the cache as it is: a pass over a whole grid would empty it. */
export function peekTile(grid: Grid, place: TilePlace, wanted: CellRect): Cells {
  const held = cache.peek(keyOf(grid, place));
  return held && suffices(held, place, wanted) ? held : decodeTile(grid, place, wanted);
}

function suffices(held: CellRect, place: CellRect, wanted: CellRect): boolean {
  const bottom = Math.min(place.top + place.height, wanted.top + wanted.height);
  return held.top <= Math.max(place.top, wanted.top) && held.top + held.height >= bottom;
}

function keyOf(grid: Grid, place: TilePlace): string {
  return `${grid.id}/${place.index}`;
}
