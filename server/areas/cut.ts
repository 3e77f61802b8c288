import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { readArea } from "@/ocean/cuts";
import { areaOf, clip, columnAt, overlap, rowAt, type Box } from "@/ocean/grid/geometry";
import type { CellRect } from "@/ocean/grid/levels";
import {
  boxInUnits,
  BREAKS,
  DEPTH_LINES,
  fromUnits,
  groupsOf,
  readTraces,
  traceOf,
  type LineKind,
} from "@/ocean/grid/lines";
import { openGrid, peekTile, readCells, stepOf, type Grid } from "@/ocean/grid/reader";
import type { Geometry, LonLat } from "@/ocean/grid/types";
import { encodeCells } from "@/ocean/grid/writer";
import type { Bounds } from "@/ocean/region";
import { finish } from "@/ocean/work";
import type { DataFolder } from "@server/dataFolder";
import { checksumOf, gridPath } from "@server/grids/files";
import type { Job } from "@server/jobs/run";

/** `source` is the checksum of the whole grid. */
export type Cut = { source: string; area: string; checksum: string; bytes: number };

export function cutFolder(data: DataFolder): string {
  return join(data.path, "cuts");
}

/** The name says all that is known of a cut, so the folder needs no index. */
export function cutPath(data: DataFolder, { source, area, checksum }: Cut): string {
  return join(cutFolder(data), `${source}_${area}_${checksum}.grid`);
}

export const CUT_JOB: Job<{ sources: string[]; area: string }, Cut[]> = {
  name: "cut",
  limitSeconds: 300,
  async run(data, { sources, area }) {
    mkdirSync(cutFolder(data), { recursive: true });
    const unfinished = join(cutFolder(data), `${process.ppid}.part`);
    return sources.map((source) => {
      const file = cutGrid(openGrid(readFileSync(gridPath(data, source))), readArea(area));
      const cut = { source, area, checksum: checksumOf(file), bytes: file.length };
      writeFileSync(unfinished, file);
      renameSync(unfinished, cutPath(data, cut));
      return cut;
    });
  },
};

/** A grid file of the area alone. Cells and lines are copied, so they are those of the whole grid. */
export function cutGrid(grid: Grid, area: Bounds): Uint8Array {
  const rect = cellsUnder(grid.geometry, area);
  const { west, north, cellWidth, cellHeight } = grid.geometry;
  const geometry = {
    west: west + rect.left * cellWidth,
    north: north - rect.top * cellHeight,
    cellWidth,
    cellHeight,
    width: rect.width,
    height: rect.height,
  };
  const steps = grid.info.forecast?.steps.map((_, step) => stepOf(grid, step)) ?? [grid];
  const cells = steps.map((step) => ({
    ...finish(readCells(step, step.levels[0], rect, peekTile)),
    left: 0,
    top: 0,
  }));
  const { left, top, right, bottom } = boxInUnits(grid.geometry, area);
  // A unit to spare, or rounding could lose a line that only touches the edge.
  const box = { left: left - 1, top: top - 1, right: right + 1, bottom: bottom + 1 };
  return encodeCells({ ...grid, geometry }, cells, {
    breaks: linesTouching(grid, BREAKS, box),
    depthLines: linesTouching(grid, DEPTH_LINES, box),
  });
}

/** A probe on the area's edge blends the cells whose centres lie on either side of it. */
const BLEND_CELLS = 0.5;

function cellsUnder(geometry: Geometry, { west, south, east, north }: Bounds): CellRect {
  const wanted = {
    left: Math.floor(columnAt(geometry, west) - BLEND_CELLS),
    top: Math.floor(rowAt(geometry, north) - BLEND_CELLS),
    right: Math.ceil(columnAt(geometry, east) + BLEND_CELLS),
    bottom: Math.ceil(rowAt(geometry, south) + BLEND_CELLS),
  };
  const box = clip(wanted, { left: 0, top: 0, right: geometry.width, bottom: geometry.height });
  // A scene that misses the area gives one missing cell, so that its day is still listed.
  if (areaOf(box) === 0) return { left: wanted.left, top: wanted.top, width: 1, height: 1 };
  return {
    left: box.left,
    top: box.top,
    width: box.right - box.left,
    height: box.bottom - box.top,
  };
}

/** Each run of segments that touch the box. */
function linesTouching<Line>(grid: Grid, kind: LineKind<Line>, box: Box): Line[] {
  return groupsOf(grid, kind)
    .filter((group) => overlap(group.box, box))
    .flatMap((group) => readTraces(kind, group))
    .filter((trace) => overlap(trace.box, box))
    .flatMap(({ facts, path }) => {
      const pointAt = (at: number): LonLat => fromUnits(grid.geometry, path[at], path[at + 1]);
      const runs: LonLat[][] = [];
      for (let at = 0, runEnd = -1; at + 2 < path.length; at += 2) {
        if (!overlap(traceOf(facts, path.slice(at, at + 4)).box, box)) continue;
        if (at !== runEnd) runs.push([pointAt(at)]);
        runEnd = at + 2;
        runs[runs.length - 1].push(pointAt(runEnd));
      }
      return runs.map((points) => kind.toLine(facts, points));
    });
}
