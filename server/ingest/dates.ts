import { DAY_MS, daysBetween, utcDate, type CalendarDate } from "@/ocean/calendar";
import { HISTORY_DAYS } from "@/ocean/layers";
import { isRunTime, type Axes } from "./cf/axes";
import { readAxis } from "./cf/packing";
import { parseInstant, timeDecoder } from "./cf/time";
import { textOf, type Dataset, type Variable } from "./netcdf/dataset";

/** Climatologies count time from the year 0, which dates nothing. */
const EARLIEST = Date.UTC(1800, 0);
const LATEST = Date.UTC(9999, 0);

/** The attributes that may say when a file's coverage starts and ends, the most telling first. */
const COVERAGES = [
  ["period_start_day", "period_end_day"],
  ["time_coverage_start", "time_coverage_end"],
  ["start_time", "end_time", "stop_time"],
  ["start_date", "end_date", "stop_date"],
];

/** A day in a file, its place on the time axis, and when the model that gave it was run. */
export type FileDay = { dataDate: CalendarDate | null; step: number; runAt?: number };

type Moment = { instant: number; step: number };

/** The day of the step nearest now, then those of the six days before it that the file has. */
export function daysIn(dataset: Dataset, axes: Axes, givenDate?: CalendarDate): FileDay[] {
  const { time } = axes;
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
  const runs = runTimes(dataset, axes);
  return [...steps].map(([dataDate, step]) => ({ dataDate, step, runAt: runs.at(step) }));
}

/** When the model was run, for each step of the time axis where the file says. */
export function runTimes({ variables }: Dataset, { time }: Axes): (number | undefined)[] {
  const runs = variables.filter((variable) => variable !== time && isRunTime(variable));
  const ofEachStep = runs.find(({ dimensions }) => dimensions.join() === time?.dimensions.join());
  const ofAll = runs.find(({ shape }) => shape.every((length) => length === 1));
  const instants = new Map(
    momentsOn(ofEachStep ?? ofAll).map(({ instant, step }) => [step, instant]),
  );
  return Array.from({ length: time?.shape[0] ?? 1 }, (_, step) =>
    instants.get(ofEachStep ? step : 0),
  );
}

export function momentsOn(time?: Variable): Moment[] {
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

  for (const names of COVERAGES) {
    const [start, ...ends] = names.map((name) => parseInstant(textOf(dataset, name)));
    // A satellite's day may start the evening before and end the morning after.
    if (start >= EARLIEST) return (start + (ends.find((end) => end >= start) ?? start)) / 2;
  }
  if (givenDate) return Date.parse(givenDate);
  throw new Error(`${fault}: give one with --date YYYY-MM-DD`);
}
