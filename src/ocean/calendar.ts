/** A day with no time or zone, as `YYYY-MM-DD`. These sort as text. */
export type CalendarDate = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function utcDate(instant: Date | number): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

type Dated = { dataDate: CalendarDate | null; updateHours: number; forecast?: { runAt: number } };

/** Counted from 00:00 UTC of the data's date, or from a forecast's run. Bathymetry has no date and never goes stale. */
export function isStale({ dataDate, updateHours, forecast }: Dated, now: number): boolean {
  return (
    dataDate !== null && now - (forecast?.runAt ?? Date.parse(dataDate)) > 2 * updateHours * HOUR_MS
  );
}

/** As an age is told: in whole hours, and never none. */
export function hoursSince(time: number, now: number): number {
  return Math.max(1, Math.round((now - time) / HOUR_MS));
}
