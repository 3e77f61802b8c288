import { gridKey } from "@/downloads/keys";
import type { OpenGrids } from "@/downloads/openGrids";
import type { LayerId, Variant } from "@/ocean/api/layers";
import { daysBetween, shiftDate, type CalendarDate } from "@/ocean/calendar";
import { MISSING } from "@/ocean/grid/cells";
import { stepOf, type Grid } from "@/ocean/grid/reader";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import { KM_PER_DEGREE } from "@/ocean/measures";
import type { Frame } from "@/ocean/picture/lattice";
import { rasterize, type Raster, type RasterOptions } from "@/ocean/picture/raster";
import { placeOf } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { currentDirection, sampleGrid, type Sample } from "@/ocean/sample";
import type { Work } from "@/ocean/work";

/**
 * What is known of one variable on one day. The picture, the probe, breaks, My water, area values,
 * points and the legend all read this, so they cannot disagree.
 */
export type Water = {
  layerId: LayerId;
  /** Sharpest first: at each place, the first with a cell there answers. Empty if none is held. */
  grids: Grid[];
  /** The day's high grid, when it is held but does not answer. */
  leftOut: Grid[];
  /** Cells that were filled in from earlier days count as missing. */
  latestOnly: boolean;
  /** Of a forecast: the hour of the step that answers, in milliseconds. */
  time?: number;
};

export type WaterQuery = {
  /** By default, the latest. */
  day?: CalendarDate | null;
  /** The hour that a forecast is asked for, in milliseconds. */
  time?: number;
  /** How the map shows this variable, if it does. */
  onMap?: Variant | null;
  latestOnly?: boolean;
};

/** Off the map, a high grid further behind the standard one than this no longer answers. */
const MAX_DAYS_BEHIND = 2;

export function waterOf(
  open: OpenGrids,
  layerId: LayerId,
  { day, time, onMap, latestOnly = false }: WaterQuery = {},
): Water {
  if (LAYERS[layerId].forecast) return forecastWater(layerId, open[layerId]?.[0], time);
  // A fine relief may be cut to an area, and the built-in one answers beyond it.
  if (!LAYERS[layerId].dated)
    return { layerId, grids: open[layerId] ?? [], leftOut: [], latestOnly: false };
  const newest = (variant: Variant): Grid[] =>
    (open[gridKey(layerId, variant)] ?? [])
      .filter(({ info }) => !day || info.dataDate! <= day)
      .slice(0, 1);
  const [high, standard] = [newest("high"), newest("standard")];
  const [highDate, standardDate] = [high[0]?.info.dataDate, standard[0]?.info.dataDate];
  const behind = highDate && standardDate ? daysBetween(highDate, standardDate) : 0;
  return (onMap ? onMap === "high" : behind <= MAX_DAYS_BEHIND)
    ? { layerId, grids: [...high, ...standard], leftOut: [], latestOnly }
    : { layerId, grids: standard, leftOut: high, latestOnly };
}

/** The step nearest to the time. There is none outside the run: a forecast never repeats its last value. */
function forecastWater(layerId: LayerId, run: Grid | undefined, time = NaN): Water {
  const steps = run?.info.forecast?.steps ?? [];
  const gaps = steps.map((step) => Math.abs(step - time));
  const covered = run && time >= steps[0] && time <= steps[steps.length - 1];
  const nearest = gaps.indexOf(Math.min(...gaps));
  const none = { layerId, grids: [], leftOut: [], latestOnly: false };
  return covered ? { ...none, grids: [stepOf(run, nearest)], time: steps[nearest] } : none;
}

export type WaterDay = { day: CalendarDate; water: Water };

/** The week up to the latest day held, oldest first. A day with no file has the water before it. */
export function weekOf(
  open: OpenGrids,
  layerId: LayerId,
  query: Omit<WaterQuery, "day"> = {},
): WaterDay[] {
  const last = newestDate(waterOf(open, layerId, query));
  if (!last) return [];
  return Array.from({ length: HISTORY_DAYS }, (_, index) => {
    const day = shiftDate(last, index + 1 - HISTORY_DAYS);
    return { day, water: waterOf(open, layerId, { ...query, day }) };
  });
}

export function newestDate({ grids }: Water): CalendarDate | null {
  return (
    grids
      .flatMap(({ info }) => info.dataDate ?? [])
      .sort()
      .at(-1) ?? null
  );
}

/** Equal for waters that give the same answers. */
export function waterKey({ layerId, grids, leftOut, latestOnly }: Water): string {
  return [layerId, latestOnly, grids.map(({ id }) => id), leftOut.map(({ id }) => id)].join(" ");
}

export function isSimulated({ grids }: Water): boolean {
  return grids.some(({ info }) => info.simulated);
}

/** A value, and the grid that gave it. */
export type WaterReading = Sample & { grid: Grid };

/** Null on land, outside the region, and where no grid has a cell. */
export function readWater({ grids, latestOnly }: Water, position: Position): WaterReading | null {
  if (placeOf(position) !== "sea") return null;
  for (const grid of grids) {
    const sample = sampleGrid(grid, position, latestOnly);
    if (sample) return { ...sample, grid };
  }
  return null;
}

/** Where the water, wind or waves go, in degrees true. Null when too slack, or unknown. */
export function headingOf({ grid, value, u, v }: WaterReading): number | null {
  const least = LAYERS[grid.info.layerId].arrows?.least ?? Infinity;
  if (u === null || v === null || Math.min(value, Math.hypot(u, v)) < least) return null;
  return currentDirection(u, v);
}

/** What the day's other grid says of the place where `answer` was read. */
export function otherReading(
  water: Water,
  position: Position,
  answer: WaterReading | null,
): WaterReading | null {
  const grids = [...water.leftOut, ...water.grids].filter((grid) => grid !== answer?.grid);
  return readWater({ ...water, grids }, position);
}

/** A raster for each of the water's grids in turn, until one has no gap. */
export function* rasterizeWater(
  { grids, latestOnly }: Water,
  frame: Frame,
  { withAges }: Pick<RasterOptions, "withAges"> = {},
): Work<Raster[]> {
  const rasters: Raster[] = [];
  for (const grid of grids) {
    const covered = rasters.at(-1)?.codes;
    if (covered?.indexOf(MISSING) === -1) break;
    rasters.push(yield* rasterize(grid, frame, { latestOnly, withAges, covered }));
  }
  return rasters;
}

/** Of an oblong cell, the longer side. */
export function cellKm({ geometry }: Grid): number {
  return Math.max(geometry.cellWidth, geometry.cellHeight) * KM_PER_DEGREE;
}
