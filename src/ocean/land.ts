import land from "@assets/land.json";
import type { FeatureCollection, Polygon, Position as Vertex } from "geojson";
import type { Geometry } from "./grid/types";
import type { Position } from "./region";

export const LAND = land as FeatureCollection<Polygon>;

const STRIPS_PER_DEGREE = 32;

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

/** The longitudes, west to east, where a parallel goes onto land and off it, in turn. */
function coastCrossings(lat: number): Float64Array {
  const ends = (coastStrips ??= indexCoast())[stripOf(lat)] ?? [];
  const crossings: number[] = [];
  for (let edge = 0; edge < ends.length; edge += 2) {
    const a = ends[edge];
    const b = ends[edge + 1];
    if (a[1] > lat !== b[1] > lat) {
      crossings.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
    }
  }
  return new Float64Array(crossings).sort();
}

export function isLand({ lat, lon }: Position): boolean {
  return coastCrossings(lat).findIndex((crossing) => crossing > lon) % 2 === 1;
}

type Columns = Pick<Geometry, "west" | "cellWidth" | "width">;

/** The runs of cells along a parallel whose centres are at sea. `end` is exclusive. */
export function waterRuns(
  { west, cellWidth, width }: Columns,
  lat: number,
): { start: number; end: number }[] {
  const crossings = coastCrossings(lat);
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
