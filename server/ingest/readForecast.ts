import { isDeepStrictEqual } from "node:util";
import type { ForecastId } from "@/ocean/api/layers";
import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { waveBands, windBands } from "@/ocean/forecast";
import type { Field } from "@/ocean/grid/types";
import { findAxes, type Axes } from "./cf/axes";
import { readAxis } from "./cf/packing";
import { conversionFrom, type Quantity } from "./cf/units";
import { cutToRegion, type Cut } from "./cut";
import { momentsOn, runTimes } from "./dates";
import { findVariables } from "./findVariables";
import { textOf, type Dataset, type Variable } from "./netcdf/dataset";
import { conversionOf, readPlane } from "./planes";
import { keepPossible, skipEmpty } from "./possible";

const PAST_KEPT_MS = 6 * HOUR_MS;
const SHORTEST_STEP_MS = 3 * HOUR_MS;
const LONGEST_RUN_MS = 7 * DAY_MS;
const MAX_CELLS_IN_RUN = 20_000_000;
const WIND_HEIGHT_M = 10;
const HIGHEST_LEVEL_M = 15;

type Planes = [Float32Array, ...(Float32Array | undefined)[]];

/** What each of a forecast's variables measures, and how their planes become its bands. */
const KINDS: Record<
  ForecastId,
  { parts: Quantity[]; toBands: (planes: Planes) => Float32Array[] }
> = {
  wind: {
    parts: ["speed", "speed", "speed"],
    toBands: ([u, v = u.map(() => NaN), gust]) =>
      windBands({ u, v, gust: gust && within(gust, 0, 120) }),
  },
  waves: {
    parts: ["length", "period", "direction"],
    toBands: ([height, period, fromDeg]) =>
      waveBands({
        height: within(height, 0, Infinity),
        period: period && within(period, 0, 40),
        fromDeg: fromDeg && within(fromDeg, -180, 540),
      }),
  },
};

/** One variable of a forecast. Each may have a time axis of its own. */
type Part = {
  axes: Axes;
  cut: Cut;
  times: number[];
  planeAt: (time: number) => Float32Array | undefined;
};

/** The steps of a model's run that are worth publishing now, with a field for each. */
export function readForecast(
  dataset: Dataset,
  layerId: ForecastId,
  asked?: string[],
): { runAt: number; readSteps(): { time: number; field: Field }[] } {
  const { parts: quantities, toBands } = KINDS[layerId];
  const variables = findVariables(dataset, layerId, asked);
  const parts = variables.map(
    (variable, at) => variable && toPart(dataset, variable, quantities[at]),
  );
  const { axes, cut, times } = parts[0]!;
  const names = variables.flatMap((variable) => variable?.name ?? []).join();
  if (parts.some((part) => part && !isDeepStrictEqual(part.cut.geometry, cut.geometry))) {
    throw new Error(`${names} lie on different axes: regrid them to the same cells`);
  }

  const now = Date.now();
  // A series of best estimates takes its first steps from earlier runs.
  const stated = runTimes(dataset, axes).reduce<number>((a, b) => Math.max(a, b || 0), 0);
  const runAt = Math.min(stated || times[0], now - (now % HOUR_MS));
  const chosen = chooseSteps(times, now);
  const { width, height } = cut.geometry;
  if (chosen.length * width * height > MAX_CELLS_IN_RUN) {
    throw new Error(
      `the forecast is too large: ${chosen.length} steps of ${width} × ${height} cells, and the limit is ${MAX_CELLS_IN_RUN / 1e6} million in all`,
    );
  }
  return {
    runAt,
    readSteps: () =>
      skipEmpty(chosen, (time) => {
        const bands = toBands(parts.map((part) => part?.planeAt(time)) as Planes);
        const field = { geometry: cut.geometry, bands };
        keepPossible(field, layerId, names);
        return { time, field };
      }),
  };
}

/** From six hours ago, or from the first step if all are past. `times` are in ascending order. */
function chooseSteps(times: number[], now: number): number[] {
  const isPast = times[times.length - 1] < now;
  const [first, ...later] = times.filter((time) => isPast || time >= now - PAST_KEPT_MS);
  const steps = [first];
  for (const time of later) {
    const isFarEnough = time - steps[steps.length - 1] >= SHORTEST_STEP_MS;
    if (isFarEnough && time - first <= LONGEST_RUN_MS) steps.push(time);
  }
  return steps;
}

function toPart(dataset: Dataset, variable: Variable, quantity: Quantity): Part {
  const axes = findAxes(dataset, variable);
  const cut = cutToRegion(axes);
  const steps = new Map(momentsOn(axes.time).map(({ instant, step }) => [instant, step]));
  if (steps.size === 0) throw new Error(`${variable.name} has no time axis that gives its hours`);
  const level = axes.depth ? lowLevel(variable, axes.depth) : 0;
  const conversion = conversionOf(variable, quantity);
  const offset = conversion.isAngle && isToward(variable) ? 180 : 0;
  return {
    axes,
    cut,
    times: [...steps.keys()].sort((a, b) => a - b),
    planeAt(time) {
      const step = steps.get(time);
      if (step === undefined) return undefined;
      return readPlane(variable, { axes, cut, step }, level, { ...conversion, offset });
    },
  };
}

/** The index of the level nearest 10 m. Wind any higher up is stronger than a boat would feel. */
function lowLevel({ name }: Variable, axis: Variable): number {
  const units = textOf(axis, "units");
  const { scale = NaN } = conversionFrom(units || "m", "length") ?? {};
  const heights = readAxis(axis).map((value) => Math.abs(value * scale));
  const [nearest] = heights.toSorted(
    (a, b) => Math.abs(a - WIND_HEIGHT_M) - Math.abs(b - WIND_HEIGHT_M),
  );
  if (nearest <= HIGHEST_LEVEL_M) return heights.indexOf(nearest);
  const levels = Number.isNaN(nearest) ? `on levels in "${units}"` : `at ${nearest} m`;
  throw new Error(`${name} is given ${levels}: ask for the height of ${WIND_HEIGHT_M} m`);
}

/** Whether a direction is where the waves go, and not, as is usual, where they come from. */
function isToward(direction: Variable): boolean {
  const words = [
    direction.name,
    textOf(direction, "standard_name"),
    textOf(direction, "long_name"),
  ];
  const text = words.join().toLowerCase().replaceAll("_", " ");
  return !text.includes("from direction") && /\bto direction|direction to\b|toward/.test(text);
}

/** A wild gust, period or direction is unknown, and does not take the rest of its cell with it. */
function within(plane: Float32Array, min: number, max: number): Float32Array {
  return plane.map((value) => (value >= min && value <= max ? value : NaN));
}
