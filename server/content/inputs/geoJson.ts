import type { Position } from "geojson";
import { z } from "zod";
import { boundsOfPositions, type Area } from "@/ocean/api/area";
import { contains, intersect, REGION } from "@/ocean/region";
import { optionalText } from "./fields";
import { AREA_LIMITS, PROBLEMS } from "./problems";

type Ring = Position[];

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

class UnusableArea extends Error {}

function findPolygons(geoJson: unknown, depth: number): Ring[][] {
  if (depth > AREA_LIMITS.nesting) throw new UnusableArea(PROBLEMS.nestedTooDeep);
  const level = levelSchema.safeParse(geoJson).data;
  if (!level) throw new UnusableArea(PROBLEMS.notGeoJson);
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
    intersect(boundsOfPositions(positions), REGION) !== null &&
    positions.every(([lon, lat]) => contains(WITHIN_REACH, { lat, lon }));
  const positions = polygon.flat();
  if (liesInRegion(positions)) return;
  if (liesInRegion(positions.map(([x, y]) => [y, x]))) throw new UnusableArea(PROBLEMS.swapped);
  const projected = positions.flat().some((coordinate) => Math.abs(coordinate) > 360);
  throw new UnusableArea(projected ? PROBLEMS.notDegrees : PROBLEMS.outsideRegion);
}

/** Flat, closed, to the metre, and wound as RFC 7946 asks: the outline anticlockwise. */
function tidyRing(ring: Ring, index: number): Ring {
  const tidy = ring.map((position) => position.slice(0, 2).map((deg) => Number(deg.toFixed(5))));
  if (String(tidy[0]) !== String(tidy.at(-1))) tidy.push(tidy[0]);
  const turning = tidy
    .slice(1)
    .reduce((sum, [x, y], i) => sum + tidy[i][0] * y - x * tidy[i][1], 0);
  if (Math.abs(turning) < 1e-10) throw new UnusableArea(PROBLEMS.flatRing);
  const isOutline = index === 0;
  return turning > 0 === isOutline ? tidy : tidy.reverse();
}

export function writeArea(polygons: Ring[][]): string {
  const tidy = polygons.map((rings) => rings.map(tidyRing));
  const area: Area =
    tidy.length === 1
      ? { type: "Polygon", coordinates: tidy[0] }
      : { type: "MultiPolygon", coordinates: tidy };
  return JSON.stringify(area);
}

function readArea(text: string): string {
  const polygons = findPolygons(JSON.parse(text), 1);
  if (polygons.length === 0) throw new UnusableArea(PROBLEMS.noPolygon);
  if (polygons.flat(2).length > AREA_LIMITS.positions) {
    throw new UnusableArea(PROBLEMS.tooManyPositions);
  }
  const area = writeArea(polygons);
  polygons.forEach(checkPlace);
  return area;
}

/** GeoJSON as people export it, reduced to the one geometry that phones draw. */
export const areaGeoJsonInput = optionalText(AREA_LIMITS.characters).transform((text, context) => {
  try {
    return text === "" ? null : readArea(text);
  } catch (error) {
    context.addIssue(error instanceof UnusableArea ? error.message : PROBLEMS.notGeoJson);
    return z.NEVER;
  }
});
