import { shiftDate, type CalendarDate } from "@/ocean/calendar";
import type { Grid } from "@/ocean/grid/open";
import type { Layer } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import { knownReadings } from "./readings";

const HISTORY_DAYS = 7;

export type HistoryDay = { date: CalendarDate; value: number | null };

/**
 * The week up to the last of the grids, which come oldest first. A value counts for the day that its
 * cell was seen, so a clouded day stays a gap even when its grid was filled from an earlier one.
 */
export function historyAt(grids: Grid[], position: Position): HistoryDay[] {
  const last = grids.at(-1)?.info.dataDate;
  if (!last) return [];
  const readings = knownReadings(grids, position);
  return Array.from({ length: HISTORY_DAYS }, (_, index) => {
    const date = shiftDate(last, index + 1 - HISTORY_DAYS);
    return { date, value: readings.find(({ dataDate }) => dataDate === date)?.value ?? null };
  });
}

/** Each day's height in its chart, 0 to 1. The scale has a least span, so a steady week looks flat. */
export function chartLevels(days: HistoryDay[], { log, minSpan }: Layer): (number | null)[] {
  const scaled = days.map(({ value }) => (value !== null && log ? Math.log10(value) : value));
  const known = scaled.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const span = Math.max(high - low, minSpan);
  return scaled.map((value) => (value === null ? null : 0.5 + (value - (low + high) / 2) / span));
}
