import { HOUR_MS, type CalendarDate } from "./calendar";

type Dated = { dataDate: CalendarDate | null; updateHours: number };

/** Counted from 00:00 UTC of the data's date. Bathymetry has no date and never goes stale. */
export function isStale({ dataDate, updateHours }: Dated, now: number): boolean {
  return dataDate !== null && now - Date.parse(dataDate) > 2 * updateHours * HOUR_MS;
}
