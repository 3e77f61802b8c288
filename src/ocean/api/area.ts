import type { MultiPolygon, Polygon, Position } from "geojson";
import { z } from "zod";
import type { Bounds } from "../region";

export type Area = Polygon | MultiPolygon;

export const centreSchema = z.object({ lat: z.number(), lon: z.number() });

/** A circle comes with its outline, so a reader needs only `areaGeoJson`. */
export const areaSchema = z.object({
  areaGeoJson: z.string().nullable().describe("A Polygon or MultiPolygon geometry"),
  areaCircle: z.object({ centre: centreSchema, radiusKm: z.number() }).nullable(),
});

export function boundsOfPositions(positions: Position[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    if (position[0] < bounds.west) bounds.west = position[0];
    if (position[0] > bounds.east) bounds.east = position[0];
    if (position[1] < bounds.south) bounds.south = position[1];
    if (position[1] > bounds.north) bounds.north = position[1];
  }
  return bounds;
}

/** Opens a published record's `areaGeoJson`. */
export function openArea(areaGeoJson: string): { geometry: Area; bounds: Bounds } {
  const geometry: Area = JSON.parse(areaGeoJson);
  const rings = geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat();
  return { geometry, bounds: boundsOfPositions(rings.flat()) };
}
