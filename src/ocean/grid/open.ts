import { readContainer, type Container } from "./container";
import { corrupt } from "./errors";
import type { Header } from "./header";
import { levelsOf, type Level } from "./levels";

export { GridFormatError } from "./errors";

/** An opened grid file. It holds the compressed bytes; tiles are decoded when they are read. */
export type Grid = Header &
  Omit<Container, "header"> & {
    /** Tells this opening's tiles from others' in the shared cache. */
    id: number;
    levels: Level[];
    tileCount: number;
    /** Whether any cell is older than the grid's date. */
    hasAges: boolean;
  };

let opened = 0;

/** Throws `GridFormatError`, as does any later read that meets a damaged tile. */
export function openGrid(bytes: Uint8Array): Grid {
  const { header, chunk, chunkCount } = readContainer(bytes);
  const { info, geometry, coding, oldestAge, modelCount } = header;
  const levels = levelsOf(geometry);
  const tileCount = levels.reduce((sum, level) => sum + level.tileCount, 0);
  if (chunkCount <= tileCount + modelCount) throw corrupt("tiles are missing");
  const hasAges = oldestAge > 0;
  return {
    info,
    geometry,
    coding,
    oldestAge,
    modelCount,
    id: opened++,
    levels,
    tileCount,
    hasAges,
    chunk,
    chunkCount,
  };
}
