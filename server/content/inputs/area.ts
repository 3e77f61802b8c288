import { computeDestinationPoint } from "geolib";
import { z } from "zod";
import { centreSchema } from "@/ocean/api/area";
import { contains, REGION } from "@/ocean/region";
import { readPolygons } from "../areas/geoJson";
import { fitPolygons, tidyPolygons, writeArea } from "../areas/outline";
import { optionalText, whenValid } from "./fields";
import { AREA_LIMITS, PROBLEMS, UnusableInput } from "./problems";

const CORNERS = 48;

const centreInput = centreSchema.superRefine(({ lat, lon }, context) => {
  if (contains(REGION, { lat, lon })) return;
  const swapped = contains(REGION, { lat: lon, lon: lat });
  context.addIssue(swapped ? PROBLEMS.swappedCentre : PROBLEMS.outsideRegion);
});

const circleInput = z.object({ centre: centreInput, radiusKm: z.number().min(0.1).max(1_000) });

function outlineCircle({ centre, radiusKm }: z.infer<typeof circleInput>): string {
  const ring = Array.from({ length: CORNERS }, (_, corner) => {
    const point = computeDestinationPoint(centre, radiusKm * 1000, (360 * corner) / CORNERS);
    return [point.longitude, point.latitude];
  });
  return writeArea(tidyPolygons([[ring]]));
}

const areaGeoJsonInput = optionalText(AREA_LIMITS.characters).transform((text, context) => {
  try {
    return text === "" ? null : writeArea(fitPolygons(readPolygons(JSON.parse(text))).polygons);
  } catch (error) {
    context.addIssue(error instanceof UnusableInput ? error.message : PROBLEMS.notGeoJson);
    return z.NEVER;
  }
});

export const areaInput = z
  .object({ areaGeoJson: areaGeoJsonInput, areaCircle: circleInput.nullable().default(null) })
  // A published record holds both a circle and its outline, and may be posted back as it is.
  .refine(
    ({ areaCircle, areaGeoJson }) =>
      !areaCircle || !areaGeoJson || areaGeoJson === outlineCircle(areaCircle),
    {
      path: ["areaGeoJson"],
      error: PROBLEMS.twoAreas,
      when: whenValid("areaCircle", "areaGeoJson"),
    },
  );

export function withCircleOutline<T extends z.output<typeof areaInput>>(record: T): T {
  return record.areaCircle ? { ...record, areaGeoJson: outlineCircle(record.areaCircle) } : record;
}
