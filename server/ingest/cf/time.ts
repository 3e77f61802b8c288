import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { conversionFrom } from "./units";

/** A date as written, in no particular calendar. `clockMs` counts from that day's 00:00 UTC. */
type Timestamp = { year: number; month: number; day: number; clockMs: number };

const DATE = /^(?:(\d{4})(\d\d)(\d\d)|(\d{1,4})[-/](\d\d?)[-/](\d\d?))(.*)$/;
const CLOCK = /^(?:[T _]?(\d\d?)(?::?(\d\d?)(?::?(\d\d?(?:\.\d*)?))?)?)? ?(?:Z|UTC|GMT)? ?(.*)$/i;
const ZONE = /^(?:([-+]?)(\d\d?):?(\d\d)?)?$/;

const MONTH_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LEAP_MONTH_DAYS = MONTH_DAYS.with(1, 29);

/** Calendars of models, as the lengths of the months in one cycle that starts with year 0. */
const CYCLES = new Map([
  ["noleap", MONTH_DAYS],
  ["365_day", MONTH_DAYS],
  ["all_leap", LEAP_MONTH_DAYS],
  ["366_day", LEAP_MONTH_DAYS],
  ["360_day", MONTH_DAYS.map(() => 30)],
  ["julian", [LEAP_MONTH_DAYS, MONTH_DAYS, MONTH_DAYS, MONTH_DAYS].flat()],
]);

const GREGORIAN_REFORM = Date.UTC(1582, 9, 15);

/** Milliseconds since 1970, or NaN. A time without a zone is UTC, unlike in `Date.parse`. */
export function parseInstant(text: string): number {
  const stamp = parseTimestamp(text);
  return stamp ? gregorianInstant(stamp) : NaN;
}

/** How to turn values in units such as "days since 1950-01-01" into instants, or null. */
export function timeDecoder(units: string, calendar: string): ((value: number) => number) | null {
  if (/^days? as %Y%m%d/i.test(units)) return fromDayNumber;
  const [, unit = "", since = ""] = /^(\S+) (?:since|after|from) (.+)$/i.exec(units) ?? [];
  const unitMs = conversionFrom(unit, "duration")?.scale;
  const origin = parseTimestamp(since);
  if (!unitMs || !origin) return null;
  // To the second, or a midnight that rounding left a hair early would name the day before.
  const elapsed = (value: number): number => Math.round((value * unitMs) / 1000) * 1000;

  const name = calendar.toLowerCase() || "standard";
  const cycle = CYCLES.get(name);
  if (cycle) return (value) => modelInstant(origin, elapsed(value), cycle);
  if (!["standard", "gregorian", "proleptic_gregorian"].includes(name)) return null;
  const start = name === "proleptic_gregorian" ? gregorianInstant(origin) : historicInstant(origin);
  return (value) => start + elapsed(value);
}

/** CDO's absolute time, in which 20260115.5 is noon on that day. */
function fromDayNumber(value: number): number {
  return parseInstant(String(Math.floor(value))) + Math.round((value % 1) * 86_400) * 1000;
}

function parseTimestamp(text: string): Timestamp | null {
  const date = DATE.exec(text);
  const clock = date && CLOCK.exec(date[7]);
  const zone = clock && ZONE.exec(clock[4]);
  if (!date || !clock || !zone) return null;
  const [year, month, day] = date.slice(1, 7).filter(Boolean).map(Number);
  if (month < 1 || month > 12 || day < 1 || day > 31) return null;
  const zoneMs = durationMs(zone.slice(2)) * (zone[1] === "-" ? -1 : 1);
  return { year, month, day, clockMs: durationMs(clock.slice(1, 4)) - zoneMs };
}

function durationMs([hours = "0", minutes = "0", seconds = "0"]: string[]): number {
  return Number(hours) * HOUR_MS + Number(minutes) * 60_000 + Number(seconds) * 1000;
}

function gregorianInstant({ year, month, day, clockMs }: Timestamp): number {
  // Date.UTC would take the year 1 for 1901.
  return new Date(0).setUTCFullYear(year, month - 1, day) + clockMs;
}

/** CF's standard calendar is Julian before 1582, which moves an origin in the year 1 by two days. */
function historicInstant(stamp: Timestamp): number {
  const instant = gregorianInstant(stamp);
  if (instant >= GREGORIAN_REFORM) return instant;
  const century = Math.floor((stamp.year - (stamp.month <= 2 ? 1 : 0)) / 100);
  return instant + (century - Math.floor(century / 4) - 2) * DAY_MS;
}

/** Counts on in a model's calendar, and takes the date reached as the real day of that name. */
function modelInstant(origin: Timestamp, elapsedMs: number, cycle: number[]): number {
  const cycleMs = cycle.reduce((a, b) => a + b) * DAY_MS;
  const sinceFirstMs = (origin.day - 1) * DAY_MS + origin.clockMs + elapsedMs;
  const cycles = Math.floor(sinceFirstMs / cycleMs);
  if (!(Math.abs(cycles) < 10_000)) return NaN;
  let months = origin.year * 12 + origin.month - 1 + cycles * cycle.length;
  let restMs = sinceFirstMs - cycles * cycleMs;
  while (restMs >= cycle[months % cycle.length] * DAY_MS) {
    restMs -= cycle[months++ % cycle.length] * DAY_MS;
  }
  const instant = gregorianInstant({ year: 0, month: months + 1, day: 1, clockMs: restMs });
  const monthEnd = gregorianInstant({ year: 0, month: months + 2, day: 1, clockMs: -1 });
  // 30 February stays in February.
  return Math.min(instant, monthEnd);
}
