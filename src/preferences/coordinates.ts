import { CoordinateFormat } from "coordinate-format";
import type { TFunction } from "i18next";
import type { Position } from "@/ocean/region";

const MINUTES = new CoordinateFormat("minutes", { precision: 3 });
const STEPS_PER_DEGREE = 60_000;

// Rounded first, or 59.9999 minutes would be written as 60.
const toThousandthMinute = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

/** The app's one way to write a position: degrees and minutes, digit for digit as a plotter has it. */
export function writeMinutes({ lat, lon }: Position, t: TFunction): string {
  const [across, up] = MINUTES.format(toThousandthMinute(lon), toThousandthMinute(lat));
  return [up, across.replace("W", t("search.west"))]
    .map((angle) => angle.replaceAll(" ", "").replace(/°(?=\d\.)/, "°0"))
    .join(" ");
}

/** A point's page gives this too. */
export function writeDegrees({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
