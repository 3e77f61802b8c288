import type { CalendarDate } from "@/ocean/calendar";
import type { Layer } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import { readWater, type WaterDay } from "@/water/water";

export type HistoryDay = { date: CalendarDate; value: number | null };

/** A value counts for the day that its cell was seen, so a day filled from an earlier one is a gap. */
export function historyAt(week: WaterDay[], position: Position): HistoryDay[] {
  const readings = week.map(({ water }) => readWater(water, position));
  return week.map(({ day }) => ({
    date: day,
    value: readings.find((reading) => reading?.dataDate === day)?.value ?? null,
  }));
}

/** Each day's height in its chart, 0 to 1. The scale has a least span, so a steady week looks flat. */
export function chartLevels(days: HistoryDay[], { log, minSpan }: Layer): (number | null)[] {
  const scaled = days.map(({ value }) => (value !== null && log ? Math.log10(value) : value));
  const known = scaled.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const span = Math.max(high - low, minSpan);
  return scaled.map((value) => (value === null ? null : 0.5 + (value - (low + high) / 2) / span));
}
