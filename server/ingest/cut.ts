import type { Geometry } from "@/ocean/grid/types";
import { REGION } from "@/ocean/region";
import type { Axes } from "./cf/axes";
import { readAxis } from "./cf/packing";
import { nearRegion } from "./cf/straighten";

const MAX_CELLS = 80_000_000;

/** How far float32 arithmetic moves a coordinate, in degrees. */
const JITTER = 5e-5;

/** How far from its even place a coordinate may lie, in cells. Some are rounded to 0.01°. */
const MAX_UNEVENNESS = 0.1;

/** How many times its narrowest gap an axis's widest may be. Mercator rows differ by 6% here. */
const MAX_STRETCH = 1.5;

/** A file's cells in the region: the file's index of each row from the north, and each column. */
export type Cut = {
  geometry: Geometry;
  rows: number[];
  columns: number[];
  /** Of a stretched axis: where each evenly spaced row or column lies among those, with a fraction. */
  rowPlaces?: number[];
  columnPlaces?: number[];
};

type Spacing = { first: number; step: number; places?: number[] };

type Cell = { index: number; centre: number };

/** Picks the cells that touch the region and one more on each side, whatever their order. */
export function cutToRegion({ latitude, longitude }: Axes): Cut {
  const [latitudes, longitudes] = [latitude, longitude].map((axis) => {
    const centres = readAxis(axis);
    if (centres.length < 2) throw new Error(`the axis ${axis.name} has only one value`);
    if (!centres.every(Number.isFinite))
      throw new Error(`the axis ${axis.name} has missing values`);
    return centres;
  });
  const rows = cellsBetween(latitudes, REGION.south, REGION.north);
  const columns = cellsBetween(longitudes.map(nearRegion), REGION.west, REGION.east);
  if (rows.length === 0 || columns.length === 0) {
    throw new Error(
      `the file lies outside the region: it covers latitude ${extent(latitudes)} and longitude ${extent(longitudes)}`,
    );
  }
  if (rows.length * columns.length > MAX_CELLS) {
    throw new Error(
      `the grid is too large: ${columns.length} × ${rows.length} cells in the region, and the limit is ${MAX_CELLS / 1e6} million`,
    );
  }

  const across = evenSpacing(columns, `longitude axis ${longitude.name}`);
  const up = evenSpacing(rows, `latitude axis ${latitude.name}`);
  return {
    geometry: {
      west: round(across.first - across.step / 2, 1e10),
      north: round(up.first + (rows.length - 0.5) * up.step, 1e10),
      cellWidth: across.step,
      cellHeight: up.step,
      width: columns.length,
      height: rows.length,
    },
    rows: rows.map(({ index }) => index).reverse(),
    columns: columns.map(({ index }) => index),
    rowPlaces: up.places?.map((place) => rows.length - 1 - place).reverse(),
    columnPlaces: across.places,
  };
}

/**
 * Moves a plane from a stretched axis's cells onto even ones. Each takes the nearest cell's value
 * or gap, blended with the next one's unless they are angles.
 */
export function evenOut(plane: Float32Array, cut: Cut, isAngle = false): Float32Array {
  const along = (values: Float32Array, stride: number, places?: number[]): Float32Array =>
    !places
      ? values
      : values.map((_, cell) => {
          const at = Math.floor(cell / stride) % places.length;
          const past = places[at] - Math.round(places[at]);
          const nearest = cell + (Math.round(places[at]) - at) * stride;
          const change = isAngle ? 0 : values[nearest + Math.sign(past) * stride] - values[nearest];
          return values[nearest] + Math.abs(past) * (change || 0);
        });
  return along(along(plane, 1, cut.columnPlaces), cut.columns.length, cut.rowPlaces);
}

/** Ascending, and empty if no cell reaches in between the two. */
function cellsBetween(centres: number[], low: number, high: number): Cell[] {
  const cells = centres
    .map((centre, index) => ({ index, centre }))
    .sort((a, b) => a.centre - b.centre)
    // A global axis may end on the meridian that it began with.
    .filter(({ centre }, at, all) => at === 0 || centre - all[at - 1].centre > JITTER);
  const touches = ({ centre }: Cell, at: number): boolean => {
    const gaps = [cells[at - 1], cells[at + 1]].map((next) => Math.abs(next?.centre - centre));
    const reach = Math.min(...gaps.filter(Number.isFinite)) / 2 - JITTER;
    return centre + reach > low && centre - reach < high;
  };
  const first = cells.findIndex(touches);
  return first < 0 ? [] : cells.slice(Math.max(first - 1, 0), cells.findLastIndex(touches) + 2);
}

/**
 * Recovers the round numbers that an axis stands for, so that the same cells give the same
 * geometry in float32 or float64, and on either range of longitudes.
 */
function evenSpacing(cells: Cell[], axisName: string): Spacing {
  const gaps = cells.length - 1;
  const start = cells[0].centre;
  const measured = (cells[gaps].centre - start) / gaps;
  const isEven = cells.every(
    ({ centre }, at) => Math.abs(start + at * measured - centre) <= MAX_UNEVENNESS * measured,
  );
  if (!isEven)
    return { first: start, step: measured, places: evenPlaces(cells, measured, axisName) };

  const roundSteps = [1 / Math.round(1 / measured), round(measured, 1e4)];
  const step = roundSteps.find((size) => Math.abs(size - measured) * gaps <= JITTER) ?? measured;
  const onLattice = round(start, 2 / step);
  return { first: Math.abs(onLattice - start) <= JITTER ? onLattice : round(start, 1e4), step };
}

function evenPlaces(cells: Cell[], step: number, axisName: string): number[] {
  const gaps = cells.slice(1).map(({ centre }, at) => centre - cells[at].centre);
  const narrowest = gaps.reduce((a, b) => Math.min(a, b));
  if (gaps.some((gap) => gap > MAX_STRETCH * narrowest)) {
    throw new Error(`the ${axisName} is unevenly spaced: regrid the file to regular cells`);
  }
  let below = 0;
  return cells.map((_, at) => {
    const centre = cells[0].centre + at * step;
    while (below < gaps.length - 1 && cells[below + 1].centre <= centre) below++;
    return below + Math.min(1, (centre - cells[below].centre) / gaps[below]);
  });
}

function round(value: number, partsPerUnit: number): number {
  return Math.round(value * partsPerUnit) / partsPerUnit;
}

function extent(centres: number[]): string {
  const ends = [centres[0], centres[centres.length - 1]].sort((a, b) => a - b);
  return ends.map((end) => round(end, 100)).join(" to ");
}
