import { stepOf, type Grid } from "./grid/reader";
import { LAYERS } from "./layers";
import { RADIANS } from "./mercator";
import { placeOf } from "./probe";
import type { Position } from "./region";
import { currentDirection, sampleBands } from "./sample";

/** In m/s and degrees true. Wind and waves are named for where they come from. */
export type Wind = { speed: number; gust: number | null; fromDeg: number | null };
/** In m, s and degrees true. */
export type Waves = { height: number; period: number | null; fromDeg: number | null };

// A cell has all of its bands or none, so an unknown gust, period or direction is stored as zero.

/** A period shares its file's step with the height, and needs far less precision. */
const SECONDS_PER_UNIT = 5;
/** Where waves from opposite sides meet, their blended direction is too short to mean anything. */
const SHORTEST_DIRECTION = 0.1;

type Plane = Float32Array;

export function windBands({ u, v, gust }: { u: Plane; v: Plane; gust?: Plane }): Plane[] {
  return [u, v, u.map((_, cell) => gust?.[cell] || 0)];
}

/** The direction is stored as a unit vector, so that it blends rightly either side of north. */
export function waveBands({
  height,
  period,
  fromDeg,
}: {
  height: Plane;
  period?: Plane;
  fromDeg?: Plane;
}): Plane[] {
  const toward = (part: (angle: number) => number): Plane =>
    height.map((_, cell) => -part((fromDeg?.[cell] ?? NaN) * RADIANS) || 0);
  const periods = height.map((_, cell) => (period?.[cell] || 0) / SECONDS_PER_UNIT);
  return [height, toward(Math.sin), toward(Math.cos), periods];
}

/** Linear between the steps on either side. Null before the first step and after the last. */
function bandsAt(forecast: Grid, position: Position, time: number): number[] | null {
  const { steps } = forecast.info.forecast!;
  const next = steps.findIndex((step) => step >= time);
  if (next < 0 || time < steps[0] || placeOf(position) !== "sea") return null;
  const after = sampleBands(stepOf(forecast, next), position)?.values ?? null;
  if (!after || steps[next] === time) return after;

  const before = sampleBands(stepOf(forecast, next - 1), position)?.values;
  const share = (time - steps[next - 1]) / (steps[next] - steps[next - 1]);
  const { optionalBand } = LAYERS[forecast.info.layerId];
  return (
    before?.map((value, band) =>
      band === optionalBand && !(value && after[band]) ? 0 : value + share * (after[band] - value),
    ) ?? null
  );
}

export function windAt(forecast: Grid, position: Position, time: number): Wind | null {
  const bands = bandsAt(forecast, position, time);
  if (!bands) return null;
  const [u, v, gust] = bands;
  const speed = Math.hypot(u, v);
  return { speed, gust: gust || null, fromDeg: speed > 0 ? currentDirection(-u, -v) : null };
}

export function wavesAt(forecast: Grid, position: Position, time: number): Waves | null {
  const bands = bandsAt(forecast, position, time);
  if (!bands) return null;
  const [height, u, v, period] = bands;
  const fromDeg = Math.hypot(u, v) < SHORTEST_DIRECTION ? null : currentDirection(-u, -v);
  return { height, period: period * SECONDS_PER_UNIT || null, fromDeg };
}
