import { CoordinateFormat } from "coordinate-format";
import type { TFunction } from "i18next";
import type { Position } from "@/ocean/region";

const MINUTES = new CoordinateFormat("minutes", { precision: 2 });
const STEPS_PER_DEGREE = 6000;

// Rounded first, or 59.999 minutes would be written as 60.
const toHundredthMinute = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

/** Degrees and minutes, as a boat's GPS shows them. */
export function writeMinutes({ lat, lon }: Position, t: TFunction): string {
  const [across, up] = MINUTES.format(toHundredthMinute(lon), toHundredthMinute(lat));
  return [up, across.replace("W", t("probe.west"))]
    .map((angle) => angle.replaceAll(" ", ""))
    .join(" ");
}

export function writeDegrees({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
