import { DAY_MS, daysBetween, utcDate, type CalendarDate } from "@/ocean/calendar";
import { HISTORY_DAYS } from "@/ocean/layers";
import { readAxis } from "./cf/packing";
import { parseInstant, timeDecoder } from "./cf/time";
import { textOf, type Dataset, type Variable } from "./netcdf/dataset";

/** Climatologies count time from the year 0, which dates nothing. */
const EARLIEST = Date.UTC(1800, 0);
const LATEST = Date.UTC(9999, 0);

/** A day in a file, and its place on the time axis. */
export type FileDay = { dataDate: CalendarDate | null; step: number };

type Moment = { instant: number; step: number };

/** The day of the step nearest now, then those of the six days before it that the file has. */
export function daysIn(dataset: Dataset, time?: Variable, givenDate?: CalendarDate): FileDay[] {
  const now = Date.now();
  const moments = momentsOn(time);
  if (moments.length === 0)
    moments.push({ instant: statedInstant(dataset, time, givenDate), step: 0 });
  moments.sort((a, b) => Math.abs(a.instant - now) - Math.abs(b.instant - now));

  const newest = utcDate(moments[0].instant);
  if (moments[0].instant > now + DAY_MS) {
    throw new Error(`the date ${newest} is over a day in the future`);
  }
  const steps = new Map<CalendarDate, number>();
  for (const { instant, step } of moments) {
    const date = utcDate(instant);
    const age = daysBetween(date, newest);
    if (age >= 0 && age < HISTORY_DAYS && !steps.has(date)) steps.set(date, step);
  }
  return [...steps].map(([dataDate, step]) => ({ dataDate, step }));
}

function momentsOn(time?: Variable): Moment[] {
  const decode = time && timeDecoder(textOf(time, "units"), textOf(time, "calendar"));
  if (!time || !decode) return [];
  return readAxis(time)
    .map((value, step) => ({ instant: decode(value), step }))
    .filter(({ instant }) => instant >= EARLIEST && instant < LATEST);
}

function statedInstant(dataset: Dataset, time?: Variable, givenDate?: CalendarDate): number {
  const spelling = time && `${textOf(time, "units")} ${textOf(time, "calendar")}`.trim();
  const fault = time
    ? `the time axis ${time.name} ("${spelling}") gives no date`
    : "the file has no date";
  if (time && time.shape[0] > 1)
    throw new Error(`${fault} to tell its ${time.shape[0]} steps apart`);

  const coverageStart = parseInstant(textOf(dataset, "time_coverage_start"));
  if (coverageStart >= EARLIEST) return coverageStart;
  if (givenDate) return Date.parse(givenDate);
  throw new Error(`${fault}: give one with --date YYYY-MM-DD`);
}
