import type { LayerId, LayerProduct } from "./api/layers";

/** `min` and `max` are the region's usual values: the colour range when nothing is in view. */
export type Layer = LayerProduct & {
  /** The stored precision, in the layer's unit, or in log10 of it where `log` is set. */
  step: number;
  log: boolean;
  /** Values beyond these cannot occur at sea. For currents they bound u and v. */
  possible: { min: number; max: number };
  /** The narrowest fitted colour range, measured as `step` is, so that flat water looks flat. */
  minSpan: number;
  /** How many earlier days may fill a cloud gap. */
  cloudFillDays: number;
};

export const LAYERS: Record<LayerId, Layer> = {
  sst: {
    id: "sst",
    name: "Sea surface temperature",
    unit: "°C",
    min: 20,
    max: 32,
    palette: "turbo",
    updateHours: 48,
    step: 0.01,
    log: false,
    possible: { min: -2.5, max: 40 },
    minSpan: 1.5,
    cloudFillDays: 3,
  },
  chl: {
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
  },
  currents: {
    id: "currents",
    name: "Currents",
    unit: "m/s",
    min: 0,
    max: 1.5,
    palette: "pale-purple",
    updateHours: 24,
    step: 0.01,
    log: false,
    possible: { min: -5, max: 5 },
    minSpan: 0.3,
    cloudFillDays: 0,
  },
  sla: {
    id: "sla",
    name: "Sea level anomaly",
    unit: "m",
    min: -0.3,
    max: 0.3,
    palette: "blue-white-red",
    updateHours: 60,
    step: 0.001,
    log: false,
    possible: { min: -3, max: 3 },
    minSpan: 0.1,
    cloudFillDays: 0,
  },
  thermocline: {
    id: "thermocline",
    name: "Thermocline depth",
    unit: "m",
    min: 0,
    max: 250,
    palette: "viridis",
    updateHours: 24,
    step: 1,
    log: false,
    possible: { min: 0, max: 1000 },
    minSpan: 20,
    cloudFillDays: 0,
  },
  bathy: {
    id: "bathy",
    name: "Bathymetry",
    unit: "m",
    min: 0,
    max: 6000,
    palette: "blues",
    updateHours: 0,
    step: 1,
    log: false,
    possible: { min: 0, max: 11_000 },
    minSpan: 50,
    cloudFillDays: 0,
  },
};
