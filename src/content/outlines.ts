import type { Position as Corner } from "geojson";
import type { Area } from "@/ocean/api/area";
import { clamp, KM_PER_DEGREE } from "@/ocean/measures";
import { contains, type Bounds, type Position } from "@/ocean/region";

// The loops index their arrays: without a JIT, destructuring each corner costs several times more.

export type Outline = { geometry: Area; bounds: Bounds };

function polygonsOf(area: Area): Corner[][][] {
  return area.type === "Polygon" ? [area.coordinates] : area.coordinates;
}

export function openOutline(areaGeoJson: string): Outline {
  const geometry: Area = JSON.parse(areaGeoJson);
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [ring] of polygonsOf(geometry)) {
    for (let i = 0; i < ring.length; i++) {
      const lon = ring[i][0];
      const lat = ring[i][1];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
  }
  return { geometry, bounds: { west, south, east, north } };
}

/** By the even-odd rule, so a hole is outside. */
function polygonHolds(rings: Corner[][], { lat, lon }: Position): boolean {
  let inside = false;
  for (const ring of rings) {
    let wasNorth = ring[0][1] > lat;
    for (let i = 1; i < ring.length; i++) {
      const b = ring[i];
      if (b[1] > lat === wasNorth) continue;
      wasNorth = !wasNorth;
      const a = ring[i - 1];
      if (lon < a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) inside = !inside;
    }
  }
  return inside;
}

export function areaHolds(area: Area, position: Position): boolean {
  return polygonsOf(area).some((rings) => polygonHolds(rings, position));
}

export function isInside({ geometry, bounds }: Outline, position: Position): boolean {
  return contains(bounds, position) && areaHolds(geometry, position);
}

/** Tries the edges that may reach into the box. */
function someEdge(
  { geometry, bounds }: Outline,
  { west, south, east, north }: Bounds,
  test: (a: Corner, b: Corner) => boolean,
): boolean {
  if (bounds.west > east || bounds.east < west || bounds.south > north || bounds.north < south) {
    return false;
  }
  for (const ring of polygonsOf(geometry).flat()) {
    for (let i = 1; i < ring.length; i++) {
      const a = ring[i - 1];
      const b = ring[i];
      if ((a[1] < south && b[1] < south) || (a[1] > north && b[1] > north)) continue;
      if ((a[0] < west && b[0] < west) || (a[0] > east && b[0] > east)) continue;
      if (test(a, b)) return true;
    }
  }
  return false;
}

function isLeftOf(a: Corner, b: Corner, point: Corner): boolean {
  return (b[0] - a[0]) * (point[1] - a[1]) > (b[1] - a[1]) * (point[0] - a[0]);
}

/** Whether the straight line between two positions passes over the outline. */
export function isCrossed(outline: Outline, from: Position, to: Position): boolean {
  const start = [from.lon, from.lat];
  const end = [to.lon, to.lat];
  const box = {
    west: Math.min(from.lon, to.lon),
    south: Math.min(from.lat, to.lat),
    east: Math.max(from.lon, to.lon),
    north: Math.max(from.lat, to.lat),
  };
  return someEdge(
    outline,
    box,
    (a, b) =>
      isLeftOf(start, end, a) !== isLeftOf(start, end, b) &&
      isLeftOf(a, b, start) !== isLeftOf(a, b, end),
  );
}

/** Whether any of the area lies within `km` of the position, on a flat chart centred there. */
export function isWithin(outline: Outline, position: Position, km: number): boolean {
  const { lat, lon } = position;
  const reach = km / KM_PER_DEGREE;
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const box = {
    west: lon - reach / squeeze,
    south: lat - reach,
    east: lon + reach / squeeze,
    north: lat + reach,
  };
  const isNear = (a: Corner, b: Corner): boolean => {
    const x = (a[0] - lon) * squeeze;
    const y = a[1] - lat;
    const dx = (b[0] - a[0]) * squeeze;
    const dy = b[1] - a[1];
    const along = clamp(-(x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
    return Math.hypot(x + along * dx, y + along * dy) <= reach;
  };
  return someEdge(outline, box, isNear) || isInside(outline, position);
}
