import { computeDestinationPoint } from "geolib";
import { z } from "zod";
import { centreSchema } from "@/ocean/api/alerts";
import { contains, REGION } from "@/ocean/region";
import { writeArea } from "./geoJson";
import { PROBLEMS } from "./problems";

const CORNERS = 48;

export const circleInput = z.object({
  centre: centreSchema.superRefine(({ lat, lon }, context) => {
    if (contains(REGION, { lat, lon })) return;
    const swapped = contains(REGION, { lat: lon, lon: lat });
    context.addIssue(swapped ? PROBLEMS.swappedCentre : PROBLEMS.outsideRegion);
  }),
  radiusKm: z.number().min(0.1).max(1_000),
});

export function outlineCircle({ centre, radiusKm }: z.infer<typeof circleInput>): string {
  const ring = Array.from({ length: CORNERS }, (_, corner) => {
    const point = computeDestinationPoint(centre, radiusKm * 1000, (360 * corner) / CORNERS);
    return [point.longitude, point.latitude];
  });
  return writeArea([[ring]]);
}
