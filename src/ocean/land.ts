import land from "@assets/land.json";
import type { FeatureCollection, Polygon, Position as Vertex } from "geojson";
import type { Geometry } from "./grid/types";
import { clamp, KM_PER_DEGREE } from "./measures";
import type { Bounds, Position } from "./region";

export const LAND = land as FeatureCollection<Polygon>;

const STRIPS_PER_DEGREE = 128;

/** For each strip of latitude, the ends of the coast's edges that reach into it, pair by pair. */
let coastStrips: (Vertex[] | undefined)[] | undefined;

function stripOf(lat: number): number {
  return ((lat + 90) * STRIPS_PER_DEGREE) | 0;
}

function indexCoast(): Vertex[][] {
  const strips = new Array<Vertex[]>(stripOf(90));
  for (const ring of LAND.features.flatMap(({ geometry }) => geometry.coordinates)) {
    let from = stripOf(ring[0][1]);
    for (let end = 1; end < ring.length; end++) {
      const to = stripOf(ring[end][1]);
      const last = from < to ? to : from;
      for (let strip = from < to ? from : to; strip <= last; strip++) {
        (strips[strip] ??= []).push(ring[end - 1], ring[end]);
      }
      from = to;
    }
  }
  return strips;
}

/** The longitudes, in no order, where a parallel goes onto land or off it. */
function coastCrossings(lat: number): number[] {
  const ends = (coastStrips ??= indexCoast())[stripOf(lat)] ?? [];
  const crossings: number[] = [];
  for (let edge = 0, end = ends.length; edge < end; edge += 2) {
    const a = ends[edge];
    const b = ends[edge + 1];
    if (a[1] > lat !== b[1] > lat) {
      crossings.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
    }
  }
  return crossings;
}

export function isLand({ lat, lon }: Position): boolean {
  return coastCrossings(lat).filter((crossing) => crossing > lon).length % 2 === 1;
}

/** Where a straight line meets the coast, as shares of its length, in order. */
function coastAlong(from: Position, to: Position): Float64Array {
  const strips = (coastStrips ??= indexCoast());
  const [east, north] = [to.lon - from.lon, to.lat - from.lat];
  const lonAt = (strip: number, ifLevel: number): number => {
    const share = north ? (strip / STRIPS_PER_DEGREE - 90 - from.lat) / north : ifLevel;
    return from.lon + east * clamp(share, 0, 1);
  };
  // A set, since an edge is in every strip that it reaches.
  const shares = new Set<number>();
  const last = stripOf(Math.max(from.lat, to.lat));
  for (let strip = stripOf(Math.min(from.lat, to.lat)); strip <= last; strip++) {
    const ends = strips[strip] ?? [];
    const least = Math.min(lonAt(strip, 0), lonAt(strip + 1, 1));
    const most = Math.max(lonAt(strip, 0), lonAt(strip + 1, 1));
    for (let edge = 0; edge < ends.length; edge += 2) {
      const a = ends[edge];
      const b = ends[edge + 1];
      if (a[0] < least ? b[0] < least : a[0] > most && b[0] > most) continue;
      const sideA = east * (a[1] - from.lat) - north * (a[0] - from.lon);
      const sideB = east * (b[1] - from.lat) - north * (b[0] - from.lon);
      if (sideA > 0 === sideB > 0) continue;
      const share =
        ((a[0] - from.lon) * (b[1] - a[1]) - (a[1] - from.lat) * (b[0] - a[0])) / (sideB - sideA);
      if (share >= 0 && share <= 1) shares.add(share);
    }
  }
  return new Float64Array(shares).sort();
}

/** A port's position is its town's, and a dock may lie inside the coast as drawn. */
const DOCK_KM = 1.5;

/** Whether the straight line passes over land, other than the last stretch to an end just ashore. */
export function crossesLand(from: Position, to: Position): boolean {
  const km = Math.hypot(to.lon - from.lon, to.lat - from.lat) * KM_PER_DEGREE;
  const stops = [0, ...coastAlong(from, to), 1];
  for (let at = isLand(from) ? 0 : 1; at + 1 < stops.length; at += 2) {
    const atAnEnd = at === 0 || at + 2 === stops.length;
    if (!atAnEnd || (stops[at + 1] - stops[at]) * km > DOCK_KM) return true;
  }
  return false;
}

type Columns = Pick<Geometry, "west" | "cellWidth" | "width">;

/** The runs of cells along a parallel whose centres are at sea. `end` is exclusive. */
export function waterRuns(
  { west, cellWidth, width }: Columns,
  lat: number,
): { start: number; end: number }[] {
  const crossings = new Float64Array(coastCrossings(lat)).sort();
  const runs = [];
  for (let next = 0, start = 0; next <= crossings.length && start < width; next += 2) {
    const shore = crossings[next] ?? Infinity;
    const end = Math.min(width, Math.ceil((shore - west) / cellWidth - 0.5));
    if (start < end) runs.push({ start, end });
    start = Math.max(0, Math.ceil((crossings[next + 1] - west) / cellWidth - 0.5));
  }
  return runs;
}

/** 1 for each cell whose centre is on land. */
export function landMask(geometry: Geometry): Uint8Array {
  const { north, cellHeight, width, height } = geometry;
  const mask = new Uint8Array(width * height).fill(1);
  for (let row = 0; row < height; row++) {
    for (const { start, end } of waterRuns(geometry, north - (row + 0.5) * cellHeight)) {
      mask.fill(0, row * width + start, row * width + end);
    }
  }
  return mask;
}

/** A step over land counts as this many at sea, so a sand bar is crossed and an isthmus is not. */
const COST_OF_LAND = 8;

/**
 * A square mask's sea cells, nearest to its middle first, by way of the water. It yields a list for
 * each whole cost from 0, which may be empty: a shortest-path search with buckets.
 */
export function* seaCellsOutward(land: Uint8Array): Generator<number[]> {
  const side = Math.sqrt(land.length);
  const steps = [1, -1, side, -side];
  const queued = new Uint8Array(land.length);
  queued[land.length >> 1] = 1;
  const byCost = [[land.length >> 1]];
  for (let cost = 0; cost < byCost.length; cost++) {
    const cells = byCost[cost] ?? [];
    yield cells.filter((cell) => !land[cell]);
    for (const cell of cells) {
      const isOnRim = cell < side || cell + side >= land.length || (cell + 1) % side < 2;
      for (let way = 0; way < steps.length && !isOnRim; way++) {
        const next = cell + steps[way];
        if (!queued[next]++) (byCost[cost + (land[next] ? COST_OF_LAND : 1)] ??= []).push(next);
      }
    }
  }
}

const FRAME_CELLS = 20;

/** Roughly the box around a port and the sea within `km` of it, on its own side of the land. */
export function seaAround({ lat, lon }: Position, km: number): Bounds {
  const side = 2 * FRAME_CELLS + 1;
  const cell = km / KM_PER_DEGREE / FRAME_CELLS;
  const [west, north] = [lon - (side * cell) / 2, lat + (side * cell) / 2];
  const land = landMask({
    west,
    north,
    cellWidth: cell,
    cellHeight: cell,
    width: side,
    height: side,
  });
  const byCost = [...seaCellsOutward(land)];
  const shore = byCost.findIndex((cells) => cells.length > 0);
  const sea = shore < 0 ? [] : byCost.slice(shore, shore + FRAME_CELLS).flat();
  const lons = sea.map((at) => lon + ((at % side) - FRAME_CELLS) * cell);
  const lats = sea.map((at) => lat - (Math.floor(at / side) - FRAME_CELLS) * cell);
  // So that a port on a lagoon, or inland, still has a view.
  const least = (FRAME_CELLS * cell) / 4;
  return {
    west: Math.min(lon - least, ...lons),
    south: Math.min(lat - least, ...lats),
    east: Math.max(lon + least, ...lons),
    north: Math.max(lat + least, ...lats),
  };
}
