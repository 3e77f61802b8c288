import type { LayerId, Variant } from "../api/layers";
import type { CalendarDate } from "../calendar";

/** `west` and `north` are outer cell edges, in degrees. Row 0 is the northernmost. */
export type Geometry = {
  west: number;
  north: number;
  cellWidth: number;
  cellHeight: number;
  width: number;
  height: number;
};

export type Field = {
  geometry: Geometry;
  /** Row by row in the layer's unit, NaN where missing. One for each of the layer's `bands`. */
  bands: Float32Array[];
  /** How many days before the grid's date each cell was seen. Absent when all are 0. */
  ages?: Uint8Array;
};

export type GridInfo = {
  layerId: LayerId;
  variant: Variant;
  dataDate: CalendarDate | null;
  source: string;
  updateHours: number;
  simulated: boolean;
  /** A gap-filled product: its cells are estimates for the day, and were not seen on it. */
  estimated?: boolean;
  /** Only wind and waves have this. Their `dataDate` is the day of the run. */
  forecast?: ForecastRun;
};

/** When a model was run, and the times of its steps in ascending order, in milliseconds. */
export type ForecastRun = { runAt: number; steps: number[] };

export type LonLat = [lon: number, lat: number];

/** Weak, clear, strong. */
export type BreakStrength = 1 | 2 | 3;

export type BreakLine = {
  points: LonLat[];
  strength: BreakStrength;
  /** The change across the line: °C, or log10 for chlorophyll. */
  step: number;
  widthKm: number;
};

export type DepthLine = { points: LonLat[]; depthM: number };

export type GridLines = { breaks?: BreakLine[]; depthLines?: DepthLine[] };
