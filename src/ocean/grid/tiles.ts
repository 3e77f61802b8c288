import { LRUCache } from "lru-cache";
import { bandCount } from "./codes";
import type { TilePlace } from "./levels";
import type { Grid } from "./open";
import { decodeTile, type Tile } from "./tileCodec";

const CACHE_BYTES = 16 * 1024 * 1024;
const TILE_OVERHEAD_BYTES = 512;

const cache = new LRUCache<string, Tile>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ bands, ages }) =>
    TILE_OVERHEAD_BYTES + bands.length * bands[0].byteLength + (ages?.length ?? 0),
});

export function readTile(grid: Grid, place: TilePlace): Tile {
  const key = `${grid.id}/${place.index}`;
  let tile = cache.get(key);
  if (!tile) {
    tile = decodeTile(
      grid.chunk(place.index),
      place.width * place.height,
      bandCount(grid.info.layerId),
    );
    cache.set(key, tile);
  }
  return tile;
}
