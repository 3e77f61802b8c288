import { rgb } from "d3-color";
import {
  interpolateBlues,
  interpolateBuPu,
  interpolateRdBu,
  interpolateTurbo,
  interpolateViridis,
} from "d3-scale-chromatic";
import type { LayerId } from "../api/layers";
import { LAYERS, type Hue, type Layer } from "../layers";
import type { Rgba } from "./png";
import { fromScale, toFraction, toScale, type ColourRange } from "./scale";

/** A PNG palette's 256 places, less one for gaps and two for their hatching. */
export const COLOUR_COUNT = 253;

/** The water as it looks from the boat: deep blue offshore, then teal, then green. */
const BLUE_TO_GREEN = [
  "#1b22a3",
  "#164fd4",
  "#1685e8",
  "#1cb3d6",
  "#1cbf9b",
  "#27a844",
  "#7cc427",
  "#d3e03a",
];

/** Calm to hurricane. A small boat's whole choice lies in the first third, so the hue turns fastest there. */
const CALM_TO_STORM = [
  "#dcebf7",
  "#5fb3e0",
  "#4cbf7a",
  "#f2d93b",
  "#f28c28",
  "#dd3526",
  "#b01552",
  "#8c1a8f",
  "#5f1f9e",
  "#3b1a73",
  "#22103f",
  "#0d0618",
];

const RAMPS: Record<Layer["palette"], (fraction: number) => Rgba> = {
  // Turbo's ends are nearly black, which would hide lines and read as dimmed water.
  turbo: (fraction) => parseColour(interpolateTurbo(0.05 + 0.9 * fraction)),
  "blue-green": (fraction) => blend(BLUE_TO_GREEN, fraction),
  "pale-purple": (fraction) => parseColour(interpolateBuPu(0.1 + 0.75 * fraction)),
  "blue-white-red": (fraction) => parseColour(interpolateRdBu(0.95 - 0.9 * fraction)),
  viridis: (fraction) => parseColour(interpolateViridis(1 - fraction)),
  force: (fraction) => blend(CALM_TO_STORM, fraction),
  // Two metres already keep a small boat in, and lie only a seventh of the way to a hurricane's sea.
  "sea-state": (fraction) => blend(CALM_TO_STORM, fraction ** 0.65),
  blues: (fraction) => parseColour(interpolateBlues(0.12 + 0.88 * fraction)),
};

function parseColour(css: string): Rgba {
  const { r, g, b } = rgb(css);
  return [r, g, b, 255];
}

function blend(stops: string[], fraction: number): Rgba {
  const place = fraction * (stops.length - 1);
  const from = parseColour(stops[Math.floor(place)]);
  const to = parseColour(stops[Math.ceil(place)]);
  const mix = (channel: number): number =>
    Math.round(from[channel] + (to[channel] - from[channel]) * (place % 1));
  return [mix(0), mix(1), mix(2), 255];
}

const tables: Partial<Record<LayerId, Rgba[]>> = {};

/** The one table behind both the pixels and the legend. */
export function colourTable(layerId: LayerId): Rgba[] {
  return (tables[layerId] ??= Array.from({ length: COLOUR_COUNT }, (_, index) =>
    RAMPS[LAYERS[layerId].palette](index / (COLOUR_COUNT - 1)),
  ));
}

/** Values under `below` spread `range` over the table's colours from `first` to `last`. */
export type Stretch = { below: number; range: ColourRange; first: number; last: number };

/** In ascending order. A layer with hues has one for each, so that no range turns green water blue. */
export function stretchesOf(layerId: LayerId, range: ColourRange): Stretch[] {
  const { hues, minSpan } = LAYERS[layerId];
  if (!hues) return [{ below: Infinity, range, first: 0, last: COLOUR_COUNT - 1 }];
  const shifted = (value: number, by: number): number =>
    fromScale(layerId, toScale(layerId, value) + by);
  return hues.map(({ below, paletteEnd }, index) => {
    const before: Hue | undefined = hues[index - 1];
    const from = before?.below ?? 0;
    // A hue that the range barely reaches is not stretched, or a sliver of it would look like a front.
    const min = Math.max(from, Math.min(range.min, shifted(below, -minSpan)));
    const max = Math.min(below, Math.max(range.max, shifted(from, minSpan)));
    const first = Math.round((before?.paletteEnd ?? 0) * COLOUR_COUNT);
    return { below, range: { min, max }, first, last: Math.round(paletteEnd * COLOUR_COUNT) - 1 };
  });
}

/** A value's colour on the map, as "rgb(r, g, b)". */
export function colourOf(layerId: LayerId, range: ColourRange, value: number): string {
  const { first, last, ...own } = stretchesOf(layerId, range).find(({ below }) => value < below)!;
  const index = first + Math.round(toFraction(layerId, own.range, value) * (last - first));
  return `rgb(${colourTable(layerId)[index].slice(0, 3).join(", ")})`;
}
