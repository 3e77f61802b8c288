import simplify from "simplify-js";
import type { Geometry, LonLat } from "@/ocean/grid/types";

/** A place in a grid, in cells east and south of the first cell's centre. */
export type GridPoint = { x: number; y: number };

/** Few points, since they count against the file's size, yet within `tolerance` cells of the path. */
export function toCoordinates(
  path: GridPoint[],
  { west, north, cellWidth, cellHeight }: Geometry,
  tolerance: number,
): LonLat[] {
  return simplify(path, tolerance, true).map(({ x, y }) => [
    west + (x + 0.5) * cellWidth,
    north - (y + 0.5) * cellHeight,
  ]);
}
