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
