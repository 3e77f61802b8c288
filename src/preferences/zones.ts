import { HOUR_MS, utcDate, type CalendarDate } from "@/ocean/calendar";
import type { Format } from "./format";

export type Zone = { utcOffsetMinutes: number };

export const COSTA_RICA: Zone = { utcOffsetMinutes: -360 };

function offsetHours({ utcOffsetMinutes }: Zone): number {
  return utcOffsetMinutes / 60;
}

export function dateIn(zone: Zone, instant: number): CalendarDate {
  return utcDate(instant + offsetHours(zone) * HOUR_MS);
}

export function midnightIn(zone: Zone, date: CalendarDate): number {
  return Date.parse(date) - offsetHours(zone) * HOUR_MS;
}

export function clockTimeIn(zone: Zone, instant: number, format: Format): string {
  const wallClock = instant + offsetHours(zone) * HOUR_MS;
  return format.instant(wallClock, { hour: "numeric", minute: "2-digit", timeZone: "UTC" });
}

export function zoneName(zone: Zone): string {
  const hours = offsetHours(zone);
  return `UTC${hours < 0 ? "−" : "+"}${Math.abs(hours)}`;
}
