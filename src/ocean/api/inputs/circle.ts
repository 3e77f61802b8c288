import { computeDestinationPoint } from "geolib";
import { z } from "zod";
import { contains, REGION } from "../../region";
import { whenSound } from "./fields";
import { writeArea } from "./geoJson";
import { PROBLEMS } from "./problems";

const CORNERS = 48;

export const circleInput = z
  .object({ lat: z.number(), lon: z.number(), radiusKm: z.number().min(0.1).max(1_000) })
  .superRefine(
    ({ lat, lon }, context) => {
      if (contains(REGION, { lat, lon })) return;
      const swapped = contains(REGION, { lat: lon, lon: lat });
      context.addIssue({
        code: "custom",
        path: [contains(REGION, { lat, lon: REGION.west }) ? "lon" : "lat"],
        message: swapped ? PROBLEMS.swappedCentre : PROBLEMS.outsideRegion,
      });
    },
    { when: whenSound("lat", "lon") },
  );

export function outlineCircle({ lat, lon, radiusKm }: z.infer<typeof circleInput>): string {
  const ring = Array.from({ length: CORNERS }, (_, corner) => {
    const point = computeDestinationPoint({ lat, lon }, radiusKm * 1000, (360 * corner) / CORNERS);
    return [point.longitude, point.latitude];
  });
  return writeArea([[ring]]);
}
