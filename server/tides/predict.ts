import { tz } from "@date-fns/tz";
import { createTidePredictor } from "@neaps/tide-predictor";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { startOfToday } from "date-fns/startOfToday";
import { LRUCache } from "lru-cache";
import type { TideEvent } from "@/ocean/api/tides";
import { DAY_MS, HOUR_MS, type CalendarDate } from "@/ocean/calendar";
import type { Work } from "@/ocean/work";
import { alternate, type Turn } from "./alternate";
import type { Station } from "./stations";

/**
 * The predictor renews its corrections every 24 hours and loses a turn that falls on the change, so
 * it is given overlapping spans of one day. They are fixed in time, which makes a tide the same in
 * every window that holds it.
 */
const SPAN_STEP_MS = 23 * HOUR_MS;
/** Offsets move turns across a window's edge, and a small turn is judged by its neighbours. */
const MARGIN_MS = 3 * DAY_MS;

const spans = new LRUCache<string, Turn[], { station: Station; start: number }>({
  max: 25_000,
  memoMethod: (_key, _stale, { context }) => predictSpan(context.station, context.start),
});

function predictSpan({ constituents, mslAboveDatumM, offsets }: Station, start: number): Turn[] {
  return createTidePredictor(constituents, { offset: mslAboveDatumM, prominenceThreshold: 0 })
    .getExtremesPrediction({
      start: new Date(start),
      end: new Date(start + DAY_MS),
      offsets: offsets ?? undefined,
    })
    .map(({ time, level, high }) => ({ at: roundToNearestMinutes(time).getTime(), level, high }));
}

function* turnsAround(station: Station, from: number, to: number): Work<Turn[]> {
  const turns: Turn[] = [];
  const first = Math.floor((from - MARGIN_MS) / SPAN_STEP_MS) * SPAN_STEP_MS;
  for (let start = first; start < to + MARGIN_MS; start += SPAN_STEP_MS) {
    turns.push(...spans.memo(`${station.id} ${start}`, { context: { station, start } }));
    yield;
  }
  return turns.sort((a, b) => a.at - b.at);
}

/** Highs and lows for whole days in the station's zone, starting today unless `from` is given. */
export function* predictTides(
  station: Station,
  { from, days }: { from?: CalendarDate; days: number },
): Work<TideEvent[]> {
  const zone = { in: tz(station.timeZone) };
  const firstDay = from ? parseISO(from, zone) : startOfToday(zone);
  const start = firstDay.getTime();
  const end = addDays(firstDay, days).getTime();
  return alternate(yield* turnsAround(station, start, end))
    .filter(({ at }) => at >= start && at < end)
    .map(({ at, level, high }) => ({
      stationId: station.id,
      time: new Date(at).toISOString(),
      heightM: Number(level.toFixed(3)),
      kind: high ? "high" : "low",
    }));
}
