import type { TFunction } from "i18next";
import type { Waves, Wind } from "@/ocean/forecast";
import type { Format } from "@/preferences/format";

const COMPASS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

/** The knots from which each word holds: Beaufort forces 0, 2, 4, 5, 6, 8, 10 and 12. */
const WIND_FROM = {
  calm: 0,
  light: 4,
  moderate: 11,
  fresh: 17,
  strong: 22,
  gale: 34,
  storm: 48,
  hurricane: 64,
};
/** The metres from which each word holds: Douglas sea states 0, 3, 4, 5 and 6. */
const WAVES_FROM = { small: 0, low: 0.5, medium: 1.25, high: 2.5, veryHigh: 4 };

function classOf<Name extends string>(scale: Record<Name, number>, value: number): Name {
  return (Object.keys(scale) as Name[]).findLast((name) => value >= scale[name])!;
}

export function compassWord(degrees: number, t: TFunction): string {
  return t(`today.compass.${COMPASS[Math.round(degrees / 45) % COMPASS.length]}`);
}

export function fromWords({ fromDeg }: Wind | Waves, t: TFunction): string | null {
  return fromDeg === null ? null : t("today.from", { compass: compassWord(fromDeg, t) });
}

/** By the knots that are shown beside it, so that word and figure agree. */
export function windWords({ speed }: Wind, format: Format, t: TFunction): string {
  return t(`today.wind.${classOf(WIND_FROM, format.measure("wind", speed).shown)}`);
}

export function wavesWords({ height }: Waves, t: TFunction): string {
  return t(`today.waves.${classOf(WAVES_FROM, height)}`);
}

/** Null unless the gusts show as more than the wind. */
export function gustKnots({ speed, gust }: Wind, format: Format): number | null {
  const knots = format.measure("wind", gust ?? 0).shown;
  return knots > format.measure("wind", speed).shown ? knots : null;
}
