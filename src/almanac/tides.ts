import type { TideEvent } from "@/ocean/api/tides";
import { daysBetween, shiftDate, type CalendarDate } from "@/ocean/calendar";

/** Today is the first of them. */
export const FORECAST_DAYS = 30;
export const CURVE_DAYS = 3;

export type Tide = Pick<TideEvent, "heightM" | "kind"> & { at: number };

/** A station's tides for `days` whole days. Its id is the station's. */
export type Forecast = { id: string; from: CalendarDate; days: number; tides: Tide[] };

export function datesFrom(first: CalendarDate, length: number): CalendarDate[] {
  return Array.from({ length }, (_, days) => shiftDate(first, days));
}

/** A curve runs on to the tides beyond its edges, so it needs a day on either side. */
export function holdsCurve({ from, days }: Forecast, date: CalendarDate): boolean {
  const daysBefore = daysBetween(from, date);
  return daysBefore >= 1 && daysBefore + CURVE_DAYS < days;
}

/** Half a cosine from each turn to the next, as printed tide tables are read. */
export function waterAt(tides: Tide[], instant: number): { heightM: number; next: Tide } | null {
  const index = tides.findIndex(({ at }) => at > instant);
  if (index < 1) return null;
  const [last, next] = [tides[index - 1], tides[index]];
  const share = (1 - Math.cos((Math.PI * (instant - last.at)) / (next.at - last.at))) / 2;
  return { heightM: last.heightM + share * (next.heightM - last.heightM), next };
}
