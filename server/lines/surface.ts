import type { XY } from "@/ocean/grid/geometry";
import type { Geometry } from "@/ocean/grid/types";
import { KM_PER_DEGREE } from "@/ocean/measures";

/** A grid's values with the true size of its cells, which narrow away from the equator. */
export type Surface = {
  values: Float32Array;
  width: number;
  cellWidthsKm: Float64Array;
  cellHeightKm: number;
};

export function createSurface(values: Float32Array, geometry: Geometry): Surface {
  const { north, cellWidth, cellHeight, width, height } = geometry;
  const cellWidthsKm = Float64Array.from({ length: height }, (_, row) => {
    const lat = north - (row + 0.5) * cellHeight;
    return cellWidth * KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  });
  return { values, width, cellWidthsKm, cellHeightKm: cellHeight * KM_PER_DEGREE };
}

/** Kilometres east and south from one point to a nearby one. */
export function offsetKm(surface: Surface, from: XY, to: XY): [number, number] {
  return [
    (to.x - from.x) * surface.cellWidthsKm[Math.round(from.y)],
    (to.y - from.y) * surface.cellHeightKm,
  ];
}

/** Bilinear, and unlike the probe's reading NaN unless all four corners are known. */
export function valueAt(values: Float32Array, width: number, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1) return NaN;
  const column = x | 0;
  const row = y | 0;
  const cell = row * width + column;
  const upper = values[cell] + (values[cell + 1] - values[cell]) * (x - column);
  const below = cell + width;
  const lower = values[below] + (values[below + 1] - values[below]) * (x - column);
  return upper + (lower - upper) * (y - row);
}
