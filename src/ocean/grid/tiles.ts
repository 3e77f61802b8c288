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

export function readTile(grid: Grid, place: TilePlace): Cells {
  const key = `${grid.id}/${place.index}`;
  let tile = cache.get(key);
  if (!tile) cache.set(key, (tile = decodeTile(grid, place)));
  return tile;
}
