import { METRES_PER_FATHOM } from "../measures";
import type { Bounds } from "../region";
import { corrupt } from "./container";
import { columnAt, enclose, longSide, rowAt, sizeOf, type Box } from "./geometry";
import type { Grid } from "./reader";
import type { BreakLine, DepthLine, Geometry, GridLines, LonLat } from "./types";
import { encodeVarints, unzigzag, VarintReader, zigzag } from "./varints";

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

/** The depths of a fine relief's lines. Those in fathoms are round figures in feet too. */
export const DEPTH_LEVELS_M = {
  metres: [20, 50, 100, 200, 500, 1000, 2000],
  fathoms: [10, 20, 50, 100, 200, 500, 1000].map((fathoms) => fathoms * METRES_PER_FATHOM),
};

/** Listed as a kind of line group, because every reader skips the kinds that it does not know. */
export const TILE_TOTALS = { id: 2 };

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

/** A line as stored: whole numbers that describe it, and x, y, x, y… in line units. */
export type Trace = { facts: number[]; path: number[]; box: Box };

const MAX_TRACE_POINTS = 256;

export function traceOf(facts: number[], path: number[]): Trace {
  let [left, top] = path;
  let [right, bottom] = path;
  for (let at = 2; at < path.length; at += 2) {
    const x = path[at];
    const y = path[at + 1];
    if (x < left) left = x;
    else if (x > right) right = x;
    if (y < top) top = y;
    else if (y > bottom) bottom = y;
  }
  return { facts, path, box: { left, top, right, bottom } };
}

function encodeTraces(traces: Trace[], { left, top }: Box): Uint8Array {
  return encodeVarints(
    traces.flatMap(({ facts, path }) => [
      ...facts,
      path.length / 2,
      path[0] - left,
      path[1] - top,
      ...path.slice(2).map((coordinate, at) => zigzag(coordinate - path[at])),
    ]),
  );
}

function decodeTraces(chunk: Uint8Array, { left, top }: Box, factCount: number): Trace[] {
  const reader = new VarintReader(chunk);
  const traces: Trace[] = [];
  while (!reader.done) {
    const facts = [];
    while (facts.length < factCount) facts.push(reader.next());
    const points = reader.next();
    if (points < 2 || points > MAX_TRACE_POINTS) throw corrupt(`a line has ${points} points`);
    const path = [left + reader.next(), top + reader.next()];
    for (let at = 2; at < 2 * points; at++) path.push(path[at - 2] + unzigzag(reader.next()));
    traces.push(traceOf(facts, path));
  }
  return traces;
}

/**
 * Neighbouring lines of one kind and about one size, stored in one chunk. A close view reads few
 * groups because it touches few; a wide one, because it skips the groups of short lines.
 */
export type LineGroup = {
  kindId: number;
  /** No line in the group spans more than 2 to this power, in line units. */
  sizeClass: number;
  box: Box;
  chunk: Uint8Array;
};

type FilledGroup = Omit<LineGroup, "chunk"> & { traces: Trace[] };

const SMALLEST_CLASS_CELLS = 16;
const GROUP_SIDE_IN_LINES = 12;

/** The directory of groups, then one chunk for each. */
export function encodeLines(
  geometry: Geometry,
  lines: GridLines,
  tileTotals: Uint8Array | null,
): Uint8Array[] {
  const groups = [
    ...groupLines(geometry, BREAKS, lines.breaks ?? []),
    ...groupLines(geometry, DEPTH_LINES, lines.depthLines ?? []),
  ];
  const directory = groups.flatMap(({ kindId, sizeClass, box }) => {
    const { x, y } = sizeOf(box);
    return [kindId, sizeClass, zigzag(box.left), zigzag(box.top), x, y];
  });
  const chunks = groups.map(({ traces, box }) => encodeTraces(traces, box));
  if (!tileTotals) return [encodeVarints(directory), ...chunks];
  return [encodeVarints([...directory, TILE_TOTALS.id, 0, 0, 0, 0, 0]), ...chunks, tileTotals];
}

function groupLines<Line extends { points: LonLat[] }>(
  geometry: Geometry,
  kind: LineKind<Line>,
  lines: Line[],
): FilledGroup[] {
  const groups = new Map<string, FilledGroup>();
  for (const line of lines) {
    for (const piece of cutEvenly(line.points)) {
      const path = piece.flatMap((point) => toUnits(geometry, point).map(Math.round));
      const trace = traceOf(kind.toFacts(line), path);
      const { box } = trace;
      const span = Math.max(longSide(box), SMALLEST_CLASS_CELLS * UNITS_PER_CELL);
      const sizeClass = Math.ceil(Math.log2(span));
      const side = GROUP_SIDE_IN_LINES * 2 ** sizeClass;
      const key = [sizeClass, Math.floor(box.left / side), Math.floor(box.top / side)].join();
      const group = groups.get(key) ?? { kindId: kind.id, sizeClass, box, traces: [] };
      group.box = enclose(group.box, box);
      group.traces.push(trace);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

/** Pieces share their end points. Equal lengths leave no stub for a wide view to drop. */
function cutEvenly(points: LonLat[]): LonLat[][] {
  const segments = points.length - 1;
  const count = Math.ceil(segments / (MAX_TRACE_POINTS - 1));
  const startOf = (piece: number): number => Math.floor((piece * segments) / count);
  return Array.from({ length: count }, (_, piece) =>
    points.slice(startOf(piece), startOf(piece + 1) + 1),
  );
}

const directories = new WeakMap<Grid, LineGroup[]>();

export function groupsOf(grid: Grid, kind: { id: number }): LineGroup[] {
  const groups = directories.get(grid) ?? readDirectory(grid);
  directories.set(grid, groups);
  return groups.filter(({ kindId }) => kindId === kind.id);
}

function readDirectory(grid: Grid): LineGroup[] {
  const directory = grid.tileCount + grid.modelCount;
  const reader = new VarintReader(grid.chunk(directory));
  const groups: LineGroup[] = [];
  for (let index = directory + 1; index < grid.chunkCount; index++) {
    const kindId = reader.next();
    const sizeClass = reader.next();
    const left = unzigzag(reader.next());
    const top = unzigzag(reader.next());
    const box = { left, top, right: left + reader.next(), bottom: top + reader.next() };
    groups.push({ kindId, sizeClass, box, chunk: grid.chunk(index) });
  }
  return groups;
}

export function readTraces<Line>(kind: LineKind<Line>, group: LineGroup): Trace[] {
  return decodeTraces(group.chunk, group.box, kind.factCount);
}
