import { getDistance } from "geolib";
import { datesFrom } from "@/almanac/tides";
import { FORECAST_IDS, type ForecastId } from "@/ocean/api/layers";
import { HOUR_MS, type CalendarDate } from "@/ocean/calendar";
import { wavesAt, windAt, type Waves, type Wind } from "@/ocean/forecast";
import type { Grid } from "@/ocean/grid/reader";
import { clamp } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import { dateIn, midnightIn, type Zone } from "@/preferences/zones";
import { nearestForecastWater } from "./openWater";

/** The latest run of each model that the phone holds. */
export type Forecasts = Partial<Record<ForecastId, Grid>>;

/** The strongest wind, with the highest gust, and the highest waves. Null where there is no forecast. */
export type Worst = { wind: Wind | null; waves: Waves | null };

/** In hours from the day's midnight. Boats leave before dawn, so the morning starts at four. */
const PART_HOURS = { morning: [4, 12], afternoon: [12, 18], night: [18, 28] };
export type DayPart = keyof typeof PART_HOURS;
export const DAY_PARTS = Object.keys(PART_HOURS) as DayPart[];

/** A part of the day that has passed is left out. */
export type OutlookDay = { date: CalendarDate; parts: Partial<Record<DayPart, Worst>> };

export type Outlook = {
  /** From today to the last day with a forecast, and at least to tomorrow. */
  days: OutlookDay[];
  /** Where each model was read. */
  places: Record<ForecastId, Position | null>;
};

const MOST_DAYS = 8;
const RUN_STEP_KM = 10;
const MOST_RUN_STEPS = 40;

type Moment = { position: Position; time: number };

function highest<T>(readings: (T | null)[], sizeOf: (reading: T) => number): T | null {
  return (
    readings.filter((reading) => reading !== null).sort((a, b) => sizeOf(b) - sizeOf(a))[0] ?? null
  );
}

/** A model says nothing of a span that outlasts it, since the worst may come after its last step. */
function readAll<T>(
  run: Grid | undefined,
  momentsOf: (run: Grid) => Moment[],
  read: (run: Grid, position: Position, time: number) => T | null,
): (T | null)[] {
  if (!run) return [];
  const moments = momentsOf(run);
  const last = Math.max(...run.info.forecast!.steps);
  return moments.some(({ time }) => time > last)
    ? []
    : moments.map(({ position, time }) => read(run, position, time));
}

function worstOf(forecasts: Forecasts, momentsOf: (run: Grid) => Moment[]): Worst {
  const winds = readAll(forecasts.wind, momentsOf, windAt);
  const strongest = highest(winds, ({ speed }) => speed);
  const gust = highest(winds, (wind) => wind.gust ?? 0)?.gust ?? null;
  return {
    wind: strongest && { ...strongest, gust },
    waves: highest(readAll(forecasts.waves, momentsOf, wavesAt), ({ height }) => height),
  };
}

/** For a port, both models are read at one place offshore. Elsewhere, each as near as it has a value. */
export function* outlookAt(
  forecasts: Forecasts,
  position: Position,
  { zone, now, isPort = false }: { zone: Zone; now: number; isPort?: boolean },
): Work<Outlook> {
  const held = Object.values(forecasts).filter((run) => run !== undefined);
  const offshore = isPort ? yield* nearestForecastWater(held, position, { offshore: true }) : null;
  const places: Outlook["places"] = { wind: null, waves: null };
  for (const id of FORECAST_IDS) {
    const run = forecasts[id];
    if (run) places[id] = offshore ?? (yield* nearestForecastWater([run], position));
  }

  const days: OutlookDay[] = [];
  for (const date of datesFrom(dateIn(zone, now), MOST_DAYS)) {
    const parts: OutlookDay["parts"] = {};
    for (const part of DAY_PARTS) {
      const [from, to] = PART_HOURS[part].map((hour) => midnightIn(zone, date) + hour * HOUR_MS);
      if (to <= now) continue;
      const start = Math.max(from, now);
      parts[part] = worstOf(forecasts, ({ info }) => {
        const place = places[info.layerId as ForecastId];
        const between = info.forecast!.steps.filter((step) => step > start && step < to);
        return place ? [start, ...between, to].map((time) => ({ position: place, time })) : [];
      });
      yield;
    }
    if (days.length >= 2 && !hasForecast({ date, parts })) break;
    days.push({ date, parts });
  }
  return { days, places };
}

export function hasForecast({ parts }: OutlookDay): boolean {
  return Object.values(parts).some(({ wind, waves }) => wind || waves);
}

/** The worst along a straight run that starts now, each place at the time that the boat is there. */
export function worstAlong(
  forecasts: Forecasts,
  from: Position,
  to: Position,
  speedMps: number,
  now: number,
): Worst {
  const metres = getDistance(from, to);
  const count = clamp(Math.ceil(metres / 1000 / RUN_STEP_KM), 1, MOST_RUN_STEPS);
  const moments = Array.from({ length: count + 1 }, (_, step) => step / count).map((share) => ({
    position: {
      lat: from.lat + share * (to.lat - from.lat),
      lon: from.lon + share * (to.lon - from.lon),
    },
    time: now + (1000 * share * metres) / speedMps,
  }));
  return worstOf(forecasts, () => moments);
}
