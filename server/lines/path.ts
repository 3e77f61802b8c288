import type { Geometry, LonLat } from "@/ocean/grid/types";

/** A place in a grid, in cells east and south of the first cell's centre. */
export type GridPoint = { x: number; y: number };

/** Few points, since they count against the file's size, yet within `tolerance` cells of the path. */
export function toCoordinates(
  path: GridPoint[],
  { west, north, cellWidth, cellHeight }: Geometry,
  tolerance: number,
): LonLat[] {
  return simplify(path, tolerance).map(({ x, y }) => [
    west + (x + 0.5) * cellWidth,
    north - (y + 0.5) * cellHeight,
  ]);
}

/** Douglas and Peucker's method. */
function simplify(path: GridPoint[], tolerance: number): GridPoint[] {
  const first = path[0];
  const last = path[path.length - 1];
  const strays = path.map((point) => distanceToSegment(point, first, last));
  const worst = strays.reduce((found, stray, i) => (stray > strays[found] ? i : found), 0);
  if (strays[worst] <= tolerance) return [first, last];
  return [
    ...simplify(path.slice(0, worst + 1), tolerance),
    ...simplify(path.slice(worst), tolerance).slice(1),
  ];
}

function distanceToSegment({ x, y }: GridPoint, from: GridPoint, to: GridPoint): number {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const along = ((x - from.x) * across + (y - from.y) * down) / (across ** 2 + down ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - from.x - share * across, y - from.y - share * down);
}
