import { LRUCache } from "lru-cache";
import type { Grid } from "@/ocean/grid/open";
import type { Frame } from "@/ocean/picture/frames";
import { rasterize, type Raster } from "@/ocean/picture/raster";
import type { Bounds } from "@/ocean/region";
import { summarize, type Summary } from "@/ocean/summary";
import type { Work } from "@/ocean/work";

// With these, a new colour range or a return to the last layer reads no cells.
const rasters = new LRUCache<string, Raster>({
  maxSize: 8 * 1024 * 1024,
  sizeCalculation: ({ codes }) => codes.byteLength,
});
const summaries = new LRUCache<string, Summary>({ max: 16 });

function* reuse<T extends object>(
  cache: LRUCache<string, T>,
  inputs: unknown[],
  work: Work<T>,
): Work<T> {
  const key = JSON.stringify(inputs);
  const result = cache.get(key) ?? (yield* work);
  cache.set(key, result);
  return result;
}

export function rasterOf(grid: Grid, frame: Frame, latestOnly: boolean): Work<Raster> {
  return reuse(rasters, [grid.id, frame, latestOnly], rasterize(grid, frame, { latestOnly }));
}

export function summaryOf(grid: Grid, bounds: Bounds, latestOnly: boolean): Work<Summary> {
  return reuse(summaries, [grid.id, bounds, latestOnly], summarize(grid, bounds, { latestOnly }));
}
