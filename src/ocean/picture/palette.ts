import {
  interpolateBlues,
  interpolateBuPu,
  interpolateRdBu,
  interpolateTurbo,
  interpolateViridis,
} from "d3-scale-chromatic";
import type { LayerId } from "../api/layers";
import type { Rgba } from "./png";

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

const RAMPS: Record<LayerId, (fraction: number) => Rgba> = {
  // Turbo's ends are nearly black, which would hide lines and read as dimmed water.
  sst: (fraction) => parseColour(interpolateTurbo(0.05 + 0.9 * fraction)),
  chl: (fraction) => blend(BLUE_TO_GREEN, fraction),
  currents: (fraction) => parseColour(interpolateBuPu(0.1 + 0.75 * fraction)),
  sla: (fraction) => parseColour(interpolateRdBu(0.95 - 0.9 * fraction)),
  thermocline: (fraction) => parseColour(interpolateViridis(1 - fraction)),
  bathy: (fraction) => parseColour(interpolateBlues(0.12 + 0.88 * fraction)),
};

/** d3 writes some ramps as "#rrggbb" and others as "rgb(r, g, b)". */
function parseColour(css: string): Rgba {
  const [red, green, blue] = css.startsWith("#")
    ? [1, 3, 5].map((at) => parseInt(css.slice(at, at + 2), 16))
    : css.slice(4, -1).split(",").map(Number);
  return [red, green, blue, 255];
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
    RAMPS[layerId](index / (COLOUR_COUNT - 1)),
  ));
}

/** As "rgb(r, g, b)". Fractions beyond 0 and 1 take the end colours. */
export function paletteColour(layerId: LayerId, fraction: number): string {
  const index = Math.round(Math.min(1, Math.max(0, fraction)) * (COLOUR_COUNT - 1));
  return `rgb(${colourTable(layerId)[index].slice(0, 3).join(", ")})`;
}
