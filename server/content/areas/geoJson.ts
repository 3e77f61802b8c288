import type { Position } from "geojson";
import proj4, { type Converter } from "proj4";
import { z } from "zod";
import { contains, intersect, REGION } from "@/ocean/region";
import { AREA_LIMITS, UnusableInput } from "../inputs/problems";
import { boundsOf, tidyPolygons, type Ring } from "./outline";

// Costa Rica's grid, CRTM05, on its 2005 datum and on CR-SIRGAS. Both are within a metre of WGS 84.
for (const code of ["EPSG:5367", "EPSG:8908"]) {
  proj4.defs(code, "+proj=tmerc +lat_0=0 +lon_0=-84 +k=0.9999 +x_0=500000 +y_0=0 +datum=WGS84");
}

// A storm may reach well past the region; a corner further out than this is a slip of the hand.
const REACH_DEG = 20;
const WITHIN_REACH = {
  west: REGION.west - REACH_DEG,
  south: REGION.south - REACH_DEG,
  east: REGION.east + REACH_DEG,
  north: REGION.north + REACH_DEG,
};

const ringsSchema = z.array(z.array(z.array(z.number()).min(2))).min(1);

// One level at a time, so that the depth is known before anything descends.
const levelSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) }),
  z.object({ type: z.literal("Feature"), geometry: z.unknown() }),
  z.object({ type: z.literal("GeometryCollection"), geometries: z.array(z.unknown()) }),
  z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema) }),
  z.object({ type: z.enum(["Point", "MultiPoint", "LineString", "MultiLineString"]) }),
]);

const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });

/** For a file that names a grid in metres that we know. Anything else is taken as degrees. */
export function projectionOf(geoJson: unknown): Converter | null {
  const name = crsSchema.safeParse(geoJson).data?.crs.properties.name ?? "";
  const code = `EPSG:${name.trim().split(/[:/]/).at(-1)}`;
  const known = proj4.defs(code);
  return known && known.projName !== "longlat" ? proj4(code) : null;
}

function findPolygons(geoJson: unknown, depth: number): Ring[][] {
  if (depth > AREA_LIMITS.nesting) throw new UnusableInput("nestedTooDeep");
  const level = levelSchema.safeParse(geoJson).data;
  if (!level) throw new UnusableInput("notGeoJson");
  const descend = (member: unknown): Ring[][] => findPolygons(member, depth + 1);
  switch (level.type) {
    case "FeatureCollection":
      return level.features.flatMap(descend);
    case "GeometryCollection":
      return level.geometries.flatMap(descend);
    case "Feature":
      return level.geometry === null ? [] : descend(level.geometry);
    case "Polygon":
      return [level.coordinates];
    case "MultiPolygon":
      return level.coordinates;
    default:
      return [];
  }
}

function checkPlace(polygon: Ring[]): void {
  const liesInRegion = (positions: Position[]): boolean =>
    intersect(boundsOf(positions), REGION) !== null &&
    positions.every(([lon, lat]) => contains(WITHIN_REACH, { lat, lon }));
  const positions = polygon.flat();
  if (liesInRegion(positions)) return;
  if (liesInRegion(positions.map(([x, y]) => [y, x]))) throw new UnusableInput("swapped");
  const projected = positions.flat().some((coordinate) => Math.abs(coordinate) > 360);
  throw new UnusableInput(projected ? "notDegrees" : "outsideRegion");
}

/** GeoJSON as people export it, reduced to tidy polygons in degrees. */
export function readPolygons(geoJson: unknown, projection = projectionOf(geoJson)): Ring[][] {
  const found = findPolygons(geoJson, 1);
  if (found.length === 0) throw new UnusableInput("noPolygon");
  // Some programs convert to degrees and leave the old grid's name in the file.
  const toDegrees = ([x, y]: Position): Position =>
    projection && Math.hypot(x, y) > 360 ? projection.inverse([x, y]) : [x, y];
  const polygons = tidyPolygons(found.map((rings) => rings.map((ring) => ring.map(toDegrees))));
  if (polygons.length === 0) throw new UnusableInput("flatRing");
  polygons.forEach(checkPlace);
  return polygons;
}
