import { enclose, longSide, sizeOf, type Box } from "./box";
import { decodeTraces, encodeTraces, MAX_TRACE_POINTS, traceOf, type Trace } from "./lineCodec";
import { BREAKS, DEPTH_LINES, toUnits, UNITS_PER_CELL, type LineKind } from "./lineKinds";
import type { Grid } from "./open";
import type { Geometry, GridLines, LonLat } from "./types";
import { encodeVarints, unzigzag, VarintReader, zigzag } from "./varints";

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
export function encodeLines(geometry: Geometry, lines: GridLines): Uint8Array[] {
  const groups = [
    ...groupLines(geometry, BREAKS, lines.breaks ?? []),
    ...groupLines(geometry, DEPTH_LINES, lines.depthLines ?? []),
  ];
  const directory = groups.flatMap(({ kindId, sizeClass, box }) => {
    const { x, y } = sizeOf(box);
    return [kindId, sizeClass, zigzag(box.left), zigzag(box.top), x, y];
  });
  return [encodeVarints(directory), ...groups.map(({ traces, box }) => encodeTraces(traces, box))];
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

export function groupsOf<Line>(grid: Grid, kind: LineKind<Line>): LineGroup[] {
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
