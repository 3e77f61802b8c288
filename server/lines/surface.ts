import type { Geometry } from "@/ocean/grid/types";
import type { GridPoint } from "./path";

const KM_PER_DEGREE = 111.2;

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
export function offsetKm(surface: Surface, from: GridPoint, to: GridPoint): [number, number] {
  return [
    (to.x - from.x) * surface.cellWidthsKm[Math.round(from.y)],
    (to.y - from.y) * surface.cellHeightKm,
  ];
}

/** Bilinear, and unlike the probe's reading NaN unless all four corners are known. */
export function valueAt({ values, width }: Surface, x: number, y: number): number {
  if (x < 0 || x >= width - 1) return NaN;
  const cell = Math.floor(y) * width + Math.floor(x);
  const east = x - Math.floor(x);
  const upper = values[cell] * (1 - east) + values[cell + 1] * east;
  const lower = values[cell + width] * (1 - east) + values[cell + width + 1] * east;
  return upper + (lower - upper) * (y - Math.floor(y));
}
