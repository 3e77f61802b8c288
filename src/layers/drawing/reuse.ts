import { LRUCache } from "lru-cache";
import type { Frame } from "@/ocean/picture/lattice";
import type { Raster } from "@/ocean/picture/raster";
import type { Bounds } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import { summarize, type Summary } from "@/water/summary";
import { rasterizeWater, waterKey, type Water } from "@/water/water";

// With these, a new colour range or a return to the last layer reads no cells.
const rasters = new LRUCache<string, Raster[]>({
  maxSize: 6 * 1024 * 1024,
  sizeCalculation: (each) => each.reduce((sum, { codes }) => sum + codes.byteLength, 1),
});
const pngs = new LRUCache<string, Uint8Array>({
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: ({ length }) => length,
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

export function rastersOf(water: Water, frame: Frame): Work<Raster[]> {
  return reuse(rasters, [waterKey(water), frame], rasterizeWater(water, frame));
}

/** A picture that was painted ahead, or in the last round of a week that plays. */
export function pngOf(inputs: unknown[], painting: Work<Uint8Array>): Work<Uint8Array> {
  return reuse(pngs, inputs, painting);
}

export function summaryOf(water: Water, bounds: Bounds): Work<Summary> {
  return reuse(summaries, [waterKey(water), bounds], summarize(water, bounds));
}
