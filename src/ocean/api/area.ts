import type { MultiPolygon, Polygon } from "geojson";
import { z } from "zod";

export type Area = Polygon | MultiPolygon;

export const centreSchema = z.object({ lat: z.number(), lon: z.number() });

/** A circle comes with its outline, so a reader needs only `areaGeoJson`. */
export const areaSchema = z.object({
  areaGeoJson: z.string().nullable().describe("A Polygon or MultiPolygon geometry"),
  areaCircle: z.object({ centre: centreSchema, radiusKm: z.number() }).nullable(),
});
