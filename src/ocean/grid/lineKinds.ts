import type { Bounds } from "../region";
import type { Box } from "./box";
import { corrupt } from "./errors";
import { columnAt, rowAt } from "./geometry";
import type { BreakLine, DepthLine, Geometry, LonLat } from "./types";

/** How one kind of line turns what it says about itself into whole numbers, and back. */
export type LineKind<Line> = {
  id: number;
  factCount: number;
  toFacts: (line: Line) => number[];
  toLine: (facts: number[], points: LonLat[]) => Line;
};

export const BREAKS: LineKind<BreakLine> = {
  id: 0,
  factCount: 3,
  toFacts: ({ strength, step, widthKm }) => [
    strength,
    Math.round(step * 100),
    Math.round(widthKm * 10),
  ],
  toLine([strength, step, width], points) {
    if (strength !== 1 && strength !== 2 && strength !== 3)
      throw corrupt("a break has no strength");
    return { points, strength, step: step / 100, widthKm: width / 10 };
  },
};

export const DEPTH_LINES: LineKind<DepthLine> = {
  id: 1,
  factCount: 1,
  // Centimetres hold hundreds of fathoms exactly.
  toFacts: ({ depthM }) => [Math.round(depthM * 100)],
  toLine: ([depth], points) => ({ points, depthM: depth / 100 }),
};

/** Points are stored in line units from the grid's north-west corner. */
export const UNITS_PER_CELL = 4;

export function toUnits(geometry: Geometry, [lon, lat]: LonLat): [x: number, y: number] {
  return [columnAt(geometry, lon) * UNITS_PER_CELL, rowAt(geometry, lat) * UNITS_PER_CELL];
}

export function boxInUnits(geometry: Geometry, { west, south, east, north }: Bounds): Box {
  const [left, top] = toUnits(geometry, [west, north]);
  const [right, bottom] = toUnits(geometry, [east, south]);
  return { left, top, right, bottom };
}

export function fromUnits(
  { west, north, cellWidth, cellHeight }: Geometry,
  x: number,
  y: number,
): LonLat {
  return [west + (x * cellWidth) / UNITS_PER_CELL, north - (y * cellHeight) / UNITS_PER_CELL];
}
