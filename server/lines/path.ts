import simplify from "simplify-js";
import type { XY } from "@/ocean/grid/geometry";
import type { Geometry, LonLat } from "@/ocean/grid/types";

/**
 * `path` is in cells east and south of the first cell's centre. Few points are kept, since they count
 * against the file's size, yet within `tolerance` cells of it.
 */
export function toCoordinates(
  path: XY[],
  { west, north, cellWidth, cellHeight }: Geometry,
  tolerance: number,
): LonLat[] {
  return simplify(path, tolerance, true).map(({ x, y }) => [
    west + (x + 0.5) * cellWidth,
    north - (y + 0.5) * cellHeight,
  ]);
}
