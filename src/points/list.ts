import { RADIANS } from "@/ocean/mercator";
import type { Position } from "@/ocean/region";
import { foldName, matcherFor, sortByName } from "@/preferences/names";
import type { SavedPoint } from "./points";

export const ORDERS = ["name", "distance", "date"] as const;

export type Order = (typeof ORDERS)[number];

function sortByNumber(points: SavedPoint[], keyOf: (point: SavedPoint) => number): SavedPoint[] {
  return points
    .map((point) => ({ point, key: keyOf(point) }))
    .sort((a, b) => a.key - b.key)
    .map(({ point }) => point);
}

/** With no origin, the order by distance is the order by name. */
export function sortPoints(
  points: SavedPoint[],
  order: Order,
  from: Position | null,
): SavedPoint[] {
  if (order === "date") return sortByNumber(points, ({ createdAt }) => -Date.parse(createdAt));
  if (order === "name" || !from) return sortByName(points);
  // Flat-earth distance ranks as well as the true one here, at a fraction of the cost.
  return sortByNumber(points, ({ lat, lon }) =>
    Math.hypot(lat - from.lat, (lon - from.lon) * Math.cos(((lat + from.lat) / 2) * RADIANS)),
  );
}

// WeakMap: folded at the first letter typed, and freed when the table is read again.
const foldedTexts = new WeakMap<SavedPoint, string>();

export function findPoints(points: SavedPoint[], query: string): SavedPoint[] {
  if (query.trim() === "") return points;
  const matches = matcherFor(query);
  return points.filter((point) => {
    if (!foldedTexts.has(point)) foldedTexts.set(point, foldName(`${point.name} ${point.note}`));
    return matches(foldedTexts.get(point)!);
  });
}
