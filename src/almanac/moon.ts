import { MoonPhase, SearchMoonPhase } from "astronomy-engine";
import { DAY_MS, type CalendarDate } from "@/ocean/calendar";
import { dateIn, midnightIn, type Zone } from "@/preferences/zones";

const PHASES = [
  "new",
  "waxingCrescent",
  "firstQuarter",
  "waxingGibbous",
  "full",
  "waningGibbous",
  "lastQuarter",
  "waningCrescent",
] as const;

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const NEW_MOON_JULIAN_DAY = 2451550.1;
const LUNATION_DAYS = 29.530588853;
const SEARCH_DAYS = 31;

export type Moon = {
  phase: (typeof PHASES)[number];
  /** The lit share of the disc, 0 to 1. */
  illumination: number;
  waxing: boolean;
};

export function moonOn(zone: Zone, date: CalendarDate): Moon {
  const noon = midnightIn(zone, date) + DAY_MS / 2;
  const days = noon / DAY_MS + UNIX_EPOCH_JULIAN_DAY - NEW_MOON_JULIAN_DAY;
  const lunations = days / LUNATION_DAYS;
  const cycle = lunations - Math.floor(lunations);
  return {
    // Rounding centres each name on its moment, so the hours before a new moon are "new" too.
    phase: PHASES[Math.round(cycle * PHASES.length) % PHASES.length],
    illumination: (1 - Math.cos(2 * Math.PI * cycle)) / 2,
    waxing: cycle < 0.5,
  };
}

type ComingMoon = { phase: "new" | "full"; date: CalendarDate };

/**
 * The next new and full moon from the start of `date`, the sooner first. They come from the true
 * orbit, since the mean cycle above is up to 14 hours out and often names another day.
 */
export function comingMoons(zone: Zone, date: CalendarDate): ComingMoon[] {
  const start = new Date(midnightIn(zone, date));
  const next = (phase: ComingMoon["phase"], degreesFromSun: number): ComingMoon => ({
    phase,
    date: dateIn(zone, SearchMoonPhase(degreesFromSun, start, SEARCH_DAYS)!.date.getTime()),
  });
  return [next("new", 0), next("full", 180)].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The Pacific coast's tides answer the moon this much later. */
const TIDE_AGE_MS = 2.5 * DAY_MS;
const TIDE_RANGES = ["springs", "shrinking", "neaps", "growing"] as const;

/** Springs follow the new and the full moon, and neaps the quarters. Each lasts about four days. */
export function tideRangeOn(zone: Zone, date: CalendarDate): (typeof TIDE_RANGES)[number] {
  const degreesFromSun = MoonPhase(new Date(midnightIn(zone, date) + DAY_MS / 2 - TIDE_AGE_MS));
  return TIDE_RANGES[Math.round(degreesFromSun / 45) % TIDE_RANGES.length];
}
