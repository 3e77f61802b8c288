import { getDistance, getRhumbLineBearing } from "geolib";
import { magvar } from "magvar";
import { useTranslation } from "react-i18next";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { usePreferences } from "@/preferences/preferences";

export const MPS_PER_KNOT = KM_PER_NAUTICAL_MILE / 3.6;

/** Three digits, as a bearing is spoken. */
export function writeBearing(degrees: number): string {
  return `${String((Math.round(degrees) + 360) % 360).padStart(3, "0")}°`;
}

// The model is too slow to run for each row of a list, and changes by 0.1° in a tenth of a degree.
const variations = new Map<string, number>();

function variationAt({ lat, lon }: Position): number {
  const key = `${lat.toFixed(1)},${lon.toFixed(1)}`;
  const variation = variations.get(key) ?? magvar(lat, lon);
  variations.set(key, variation);
  return variation;
}

type CourseWords = {
  /** A true direction at a place, as the user steers it: "214°", "M", and "214° magnetic". */
  bearing(degreesTrue: number, at: Position): { number: string; unit: string; text: string };
  /** Nautical miles, and the one heading that gets there. */
  course(from: Position, to: Position): string;
  /** "1 h 20 min", at the cruising speed unless another is given. */
  runTime(from: Position, to: Position, speedMps?: number): string;
  cruiseMps: number;
};

export function useCourseWords(): CourseWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { bearings, cruiseKnots } = usePreferences();
  const cruiseMps = cruiseKnots * MPS_PER_KNOT;

  const bearing: CourseWords["bearing"] = (degreesTrue, at) => {
    const number = writeBearing(degreesTrue - (bearings === "magnetic" ? variationAt(at) : 0));
    return {
      number,
      unit: t(`trip.northLetter.${bearings}`),
      text: `${number} ${t(`trip.north.${bearings}`)}`,
    };
  };

  return {
    bearing,
    cruiseMps,
    course: (from, to) =>
      t("trip.course", {
        distance: format.measure("seaDistance", getDistance(from, to) / 1000).text,
        bearing: bearing(getRhumbLineBearing(from, to), from).text,
      }),
    runTime(from, to, speedMps = cruiseMps) {
      const total = Math.max(1, Math.round(getDistance(from, to) / speedMps / 60));
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(" ");
    },
  };
}

export function useCourse(): CourseWords["course"] {
  return useCourseWords().course;
}
