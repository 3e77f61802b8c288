import type { OpenGrids } from "@/downloads/openGrids";
import { HOUR_MS, shiftDate, type CalendarDate } from "@/ocean/calendar";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import { waterOf } from "@/water/water";
import type { Shown } from "./shown";

/** An earlier day, or a forecast's later hour in milliseconds. Null is the latest day, and now. */
export type Moment = { day: CalendarDate | null; time: number | null };

export const PRESENT: Moment = { day: null, time: null };

export type Timeline = {
  /** In order of time. */
  stops: Moment[];
  at: number;
  /** Where playing goes from here: round to the first stop after the last that has data. */
  next: Moment;
};

/** The last stop of a forecast lies this far past its end, to show that it has ended. */
const PAST_END_MS = 3 * HOUR_MS;

/** Where the variable on top can be stepped to. Null for one that has a single day. */
export function timelineOf(open: OpenGrids, shown: Shown, now: number): Timeline | null {
  const { layerId } = shown.top;
  const steps = open[layerId]?.[0].info.forecast?.steps;
  if (steps) {
    const present = waterOf(open, layerId, { time: now }).time ?? now;
    const later = steps.filter((step) => step > present);
    const last = steps[steps.length - 1];
    const times = [null, ...later, ...(last >= now ? [last + PAST_END_MS] : [])];
    const stops = times.map((time) => ({ day: null, time }));
    const at = times.findLastIndex((time) => (time ?? 0) <= (shown.time ?? 0));
    return { stops, at, next: stops[at < later.length ? at + 1 : 0] };
  }

  // The week ends with the grid that the map is named for: HD may be a day behind the standard one.
  const [named] = shown.latest[layerId].grids;
  if (!LAYERS[layerId].history || !named) return null;
  const earlier = Array.from({ length: HISTORY_DAYS - 1 }, (_, index) =>
    shiftDate(named.info.dataDate!, index + 1 - HISTORY_DAYS),
  ).filter((day) => waterOf(open, layerId, { day, onMap: named.info.variant }).grids.length > 0);
  const stops = [...earlier, null].map((day) => ({ day, time: null }));
  const at = earlier.filter((day) => !shown.day || day < shown.day).length;
  return { stops, at, next: stops[at + 1] ?? stops[0] };
}
