import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";

/** In the layer's unit. */
export type ColourRange = { min: number; max: number };

/** A fitted range has at least this many round steps, so rounding wastes little of the palette. */
const STEPS_IN_RANGE = 6;
const ROUND_STEPS = [1, 2, 5];
const ROUND_LOG_VALUES = [1, 1.5, 2, 3, 5, 7, 10];

export function toScale(layerId: LayerId, value: number): number {
  return LAYERS[layerId].log ? Math.log10(value) : value;
}

export function fromScale(layerId: LayerId, scaled: number): number {
  return LAYERS[layerId].log ? 10 ** scaled : scaled;
}

/** A value's place along the palette, held to between 0 and 1. */
export function toFraction(layerId: LayerId, range: ColourRange, value: number): number {
  if (value >= range.max) return 1;
  if (value <= range.min) return 0;
  const min = toScale(layerId, range.min);
  return (toScale(layerId, value) - min) / (toScale(layerId, range.max) - min);
}

export function fromFraction(layerId: LayerId, range: ColourRange, fraction: number): number {
  const min = toScale(layerId, range.min);
  return fromScale(layerId, min + fraction * (toScale(layerId, range.max) - min));
}

/** One range for all the summaries, with round ends so that a small pan leaves it unchanged. */
export function fitRange(
  layerId: LayerId,
  summaries: readonly { values: { low: number; high: number } | null }[],
): ColourRange {
  const layer = LAYERS[layerId];
  const seen = summaries.flatMap(({ values }) => values ?? []);
  if (seen.length === 0 || layer.forecast) return { min: layer.min, max: layer.max };

  const ends = seen.flatMap(({ low, high }) => [low, high]).map((end) => toScale(layerId, end));
  if (layer.centredOnZero) ends.push(...ends.map((end) => -end));
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  const span = Math.max(layer.minSpan, high - low);
  // Speeds and depths, whose usual range starts at zero, cannot go below it.
  const start = Math.max((low + high - span) / 2, layer.min === 0 ? 0 : -Infinity);
  const range = { min: fromScale(layerId, start), max: fromScale(layerId, start + span) };
  return layer.log ? roundLogRange(range) : roundRange(range);
}

/** Of the span of a held and a fitted range together, the share that they must have in common. */
const LEAST_SHARED = 0.5;

/** The held range, until the water has changed so much that it would show as nearly one colour. */
export function steadyRange(layerId: LayerId, fitted: ColourRange, held = fitted): ColourRange {
  const span = (min: number, max: number): number => toScale(layerId, max) - toScale(layerId, min);
  const shared = span(Math.max(fitted.min, held.min), Math.min(fitted.max, held.max));
  const whole = span(Math.min(fitted.min, held.min), Math.max(fitted.max, held.max));
  return shared >= LEAST_SHARED * whole ? held : fitted;
}

function roundRange({ min, max }: ColourRange): ColourRange {
  const step = roundDown((max - min) / STEPS_IN_RANGE, ROUND_STEPS);
  return {
    min: tidy(Math.floor(tidy(min / step)) * step),
    max: tidy(Math.ceil(tidy(max / step)) * step),
  };
}

function roundLogRange({ min, max }: ColourRange): ColourRange {
  const above = inDecadeOf(max, ROUND_LOG_VALUES).filter((round) => round >= tidy(max));
  return { min: roundDown(min, ROUND_LOG_VALUES), max: Math.min(...above) };
}

function roundDown(value: number, multiples: number[]): number {
  return Math.max(...inDecadeOf(value, multiples).filter((round) => round <= tidy(value)));
}

function inDecadeOf(value: number, multiples: number[]): number[] {
  return multiples.map((multiple) => tidy(multiple * 10 ** Math.floor(Math.log10(tidy(value)))));
}

/** Drops the noise that binary fractions leave in decimal ones. */
function tidy(value: number): number {
  return Number(value.toPrecision(10));
}
