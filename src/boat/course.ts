import { getDistance, getRhumbLineBearing } from "geolib";
import { magvar } from "magvar";
import { useTranslation } from "react-i18next";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { usePreferences } from "@/preferences/preferences";

const MPS_PER_KNOT = KM_PER_NAUTICAL_MILE / 3.6;

/** Three digits, as a bearing is spoken. */
export function writeBearing(degrees: number): string {
  return `${String((Math.round(degrees) + 360) % 360).padStart(3, "0")}°`;
}

/** Hours and minutes, and never under a minute. Both languages write them so. */
export function durationParts(seconds: number): { number: string; unit: string }[] {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return [
    { number: String(Math.floor(minutes / 60)), unit: "h" },
    { number: String(minutes % 60), unit: "min" },
  ].filter(({ number }) => number !== "0");
}

export function writeDuration(seconds: number): string {
  return durationParts(seconds)
    .map(({ number, unit }) => `${number} ${unit}`)
    .join(" ");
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
  /** The number alone, with a tenth at trolling speeds. */
  knots(speedMps: number): string;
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
    knots: (speedMps) => format.number(speedMps / MPS_PER_KNOT, speedMps < 5 ? 1 : 0),
    course: (from, to) =>
      t("trip.course", {
        distance: format.measure("seaDistance", getDistance(from, to) / 1000).text,
        bearing: bearing(getRhumbLineBearing(from, to), from).text,
      }),
    runTime: (from, to, speedMps = cruiseMps) => writeDuration(getDistance(from, to) / speedMps),
  };
}

export function useCourse(): CourseWords["course"] {
  return useCourseWords().course;
}
