import {
  LAYER_IDS,
  VARIANTS,
  type ForecastId,
  type LayerId,
  type LayerProduct,
  type Variant,
} from "./api/layers";
import type { GridLines } from "./grid/types";

/** A span of values that keeps to its own stretch of the palette, whatever the colour range. */
export type Hue = { name: "blue" | "mixed" | "green"; below: number; paletteEnd: number };

/** `min` and `max` are the region's usual values: the colour range when nothing is in view. */
export type Layer = LayerProduct & {
  palette:
    | "turbo"
    | "blue-green"
    | "pale-purple"
    | "blue-white-red"
    | "viridis"
    | "blues"
    | "force"
    | "sea-state";
  /** What each plane of its grid file holds. */
  bands: readonly string[];
  /** The index of a band in which zero means unknown. */
  optionalBand?: number;
  variants: readonly Variant[];
  /** False for what does not change from day to day. */
  dated: boolean;
  /** Whether the days before the latest are published and kept. */
  history: boolean;
  /** The lines that ship in its grid file. */
  lines: keyof GridLines | null;
  /** The stored precision, in the layer's unit, or in log10 of it where `log` is set. */
  step: number;
  log: boolean;
  /** Values beyond these cannot occur at sea. For currents they bound u and v. */
  possible: { min: number; max: number };
  /** The narrowest fitted colour range, measured as `step` is, so that flat water looks flat. */
  minSpan: number;
  /** How many earlier days may fill a cloud gap. */
  cloudFillDays: number;
  /** The middle colour always means zero. */
  centredOnZero?: boolean;
  /** In ascending order. */
  hues?: readonly Hue[];
  /** In the layer's unit: the least value that has a direction, and that of the longest arrow. */
  arrows?: { least: number; full: number };
  /** The caution or explanation that goes with its values. */
  note?: "isotherm" | "notForNavigation";
  /** Its file holds the steps of a model's run, and its colours always span `min` to `max`. */
  forecast?: boolean;
};

/** The latest day and those before it that server and phone keep. */
export const HISTORY_DAYS = 7;

const DAILY = {
  bands: ["value"],
  variants: ["standard"],
  dated: true,
  history: false,
  lines: null,
  log: false,
  cloudFillDays: 0,
} as const;
const SATELLITE = { ...DAILY, variants: VARIANTS, history: true, lines: "breaks" } as const;

const TABLE = {
  sst: {
    ...SATELLITE,
    id: "sst",
    name: "Sea surface temperature",
    unit: "°C",
    min: 20,
    max: 32,
    palette: "turbo",
    updateHours: 48,
    step: 0.01,
    possible: { min: -2.5, max: 40 },
    minSpan: 1.5,
    cloudFillDays: 3,
  },
  chl: {
    ...SATELLITE,
    id: "chl",
    name: "Chlorophyll",
    unit: "mg/m³",
    min: 0.03,
    max: 10,
    palette: "blue-green",
    updateHours: 72,
    step: 0.008,
    log: true,
    possible: { min: 0.001, max: 1000 },
    minSpan: 0.5,
    cloudFillDays: 7,
    // Open-ocean blue turns at about 0.2 mg/m³, and is plainly green from 0.5.
    hues: [
      { name: "blue", below: 0.2, paletteEnd: 0.36 },
      { name: "mixed", below: 0.5, paletteEnd: 0.66 },
      { name: "green", below: Infinity, paletteEnd: 1 },
    ],
  },
  currents: {
    ...DAILY,
    id: "currents",
    name: "Currents",
    unit: "m/s",
    min: 0,
    max: 1.5,
    palette: "pale-purple",
    updateHours: 24,
    step: 0.01,
    possible: { min: -5, max: 5 },
    minSpan: 0.3,
    bands: ["u", "v"],
    arrows: { least: 0.02, full: 1 },
  },
  sla: {
    ...DAILY,
    id: "sla",
    name: "Sea level anomaly",
    unit: "m",
    min: -0.3,
    max: 0.3,
    palette: "blue-white-red",
    updateHours: 60,
    step: 0.001,
    possible: { min: -3, max: 3 },
    minSpan: 0.1,
    centredOnZero: true,
  },
  thermocline: {
    ...DAILY,
    id: "thermocline",
    name: "Thermocline depth",
    unit: "m",
    min: 0,
    max: 250,
    palette: "viridis",
    updateHours: 24,
    step: 1,
    possible: { min: 0, max: 1000 },
    minSpan: 20,
    note: "isotherm",
  },
  bathy: {
    ...DAILY,
    id: "bathy",
    name: "Bathymetry",
    unit: "m",
    min: 0,
    max: 6000,
    palette: "blues",
    updateHours: 0,
    step: 1,
    possible: { min: 0, max: 11_000 },
    minSpan: 50,
    dated: false,
    lines: "depthLines",
    note: "notForNavigation",
  },
  wind: {
    ...DAILY,
    id: "wind",
    name: "Wind",
    unit: "m/s",
    min: 0,
    max: 36,
    palette: "force",
    updateHours: 12,
    step: 0.1,
    possible: { min: -120, max: 120 },
    minSpan: 5,
    bands: ["u", "v", "gust"],
    optionalBand: 2,
    arrows: { least: 0.5, full: 15 },
    forecast: true,
  },
  waves: {
    ...DAILY,
    id: "waves",
    name: "Waves",
    unit: "m",
    min: 0,
    max: 14,
    palette: "sea-state",
    updateHours: 12,
    step: 0.04,
    possible: { min: -1, max: 30 },
    minSpan: 1,
    bands: ["height", "u", "v", "period"],
    optionalBand: 3,
    arrows: { least: 0.1, full: 3 },
    forecast: true,
  },
} satisfies Record<LayerId, Layer>;

export const LAYERS: Record<LayerId, Layer> = TABLE;

/** The variables in which fishers look for an edge. */
export type BreakLayer = {
  [Id in LayerId]: (typeof TABLE)[Id]["lines"] extends "breaks" ? Id : never;
}[LayerId];

export function hasBreaks(layerId: LayerId): layerId is BreakLayer {
  return LAYERS[layerId].lines === "breaks";
}

export const BREAK_LAYERS = LAYER_IDS.filter(hasBreaks);

export function isForecast(layerId: LayerId): layerId is ForecastId {
  return LAYERS[layerId].forecast === true;
}

export function hueOf(layerId: LayerId, value: number): Hue["name"] | undefined {
  return LAYERS[layerId].hues?.find(({ below }) => value < below)?.name;
}
