import type { Position } from "geojson";
import simplify from "simplify-js";
import type { Area } from "@/ocean/api/area";
import type { Bounds } from "@/ocean/region";
import { AREA_LIMITS, UnusableInput } from "../inputs/problems";

// The editor's page runs this too, to join the features that are picked from a file.

export type Ring = Position[];

export const DEGREE_M = 111_195;

/** A ring whose mean width is less than this was left behind by a map program's clipping. */
const SLIVER_M = 2;

const TOLERANCES_M = [1, 2, 5, 10, 20, 50, 100, 200, 500];

export function boundsOf(positions: Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    if (position[0] < bounds.west) bounds.west = position[0];
    if (position[0] > bounds.east) bounds.east = position[0];
    if (position[1] < bounds.south) bounds.south = position[1];
    if (position[1] > bounds.north) bounds.north = position[1];
  }
  return bounds;
}

/** In square degrees, and positive for a closed ring that runs anticlockwise. */
export function signedArea(ring: Ring): number {
  return ring.slice(1).reduce((sum, [x, y], i) => sum + (ring[i][0] - x) * (ring[i][1] + y), 0) / 2;
}

function isSliver(ring: Ring): boolean {
  const perimeter = ring
    .slice(1)
    .reduce((sum, [x, y], i) => sum + Math.hypot(x - ring[i][0], y - ring[i][1]), 0);
  return 2 * Math.abs(signedArea(ring)) * DEGREE_M <= SLIVER_M * perimeter;
}

/** Flat, closed, to the metre, and wound as RFC 7946 asks: the outline anticlockwise. */
function tidyRing(ring: Ring, index: number): Ring {
  const tidy = ring.map((position) => position.slice(0, 2).map((deg) => Number(deg.toFixed(5))));
  if (String(tidy[0]) !== String(tidy.at(-1))) tidy.push(tidy[0]);
  const isOutline = index === 0;
  return signedArea(tidy) > 0 === isOutline ? tidy : tidy.reverse();
}

function withoutSlivers(polygons: Ring[][]): Ring[][] {
  return polygons
    .filter(([outline]) => !isSliver(outline))
    .map(([outline, ...holes]) => [outline, ...holes.filter((hole) => !isSliver(hole))]);
}

export function tidyPolygons(polygons: Ring[][]): Ring[][] {
  return withoutSlivers(polygons.map((rings) => rings.map(tidyRing)));
}

function simplifyRing(ring: Ring, toleranceM: number): Ring {
  const points = ring.map(([x, y]) => ({ x, y }));
  const simple = simplify(points, toleranceM / DEGREE_M, true).map(({ x, y }) => [x, y]);
  // A small part keeps its shape more closely, rather than vanish.
  if (!isSliver(simple)) return simple;
  return toleranceM < 1 ? ring : simplifyRing(ring, toleranceM / 2);
}

/** Douglas–Peucker, at the least tolerance that fits the limit. `withinM` is 0 if none is needed. */
export function fitPolygons(polygons: Ring[][]): { polygons: Ring[][]; withinM: number } {
  const fits = (tried: Ring[][]): boolean => tried.flat(2).length <= AREA_LIMITS.positions;
  if (fits(polygons)) return { polygons, withinM: 0 };
  for (const withinM of TOLERANCES_M) {
    const simple = polygons.map((rings) => rings.map((ring) => simplifyRing(ring, withinM)));
    if (fits(simple)) return { polygons: tidyPolygons(simple), withinM };
  }
  throw new UnusableInput("tooManyPositions");
}

export function writeArea(polygons: Ring[][]): string {
  const area: Area =
    polygons.length === 1
      ? { type: "Polygon", coordinates: polygons[0] }
      : { type: "MultiPolygon", coordinates: polygons };
  return JSON.stringify(area);
}

export function polygonsOf(areaGeoJson: string): Ring[][] {
  const area: Area = JSON.parse(areaGeoJson);
  return area.type === "Polygon" ? [area.coordinates] : area.coordinates;
}
