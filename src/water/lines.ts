import { getDistance } from "geolib";
import type { CalendarDate } from "@/ocean/calendar";
import { emptyCells } from "@/ocean/grid/cells";
import { columnAt, longSide, overlap, rowAt, type Box, type XY } from "@/ocean/grid/geometry";
import { tilesUnder, type Level } from "@/ocean/grid/levels";
import {
  boxInUnits,
  BREAKS,
  DEPTH_LINES,
  fromUnits,
  groupsOf,
  readTraces,
  toUnits,
  traceOf,
  UNITS_PER_CELL,
  type LineKind,
  type Trace,
} from "@/ocean/grid/lines";
import { readTile, type Grid } from "@/ocean/grid/reader";
import type { BreakLine, BreakStrength, DepthLine, Geometry, LonLat } from "@/ocean/grid/types";
import { clamp, DEPTH_LINES_M, KM_PER_DEGREE } from "@/ocean/measures";
import { RADIANS } from "@/ocean/mercator";
import type { Bounds, Position } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import type { Work } from "@/ocean/work";
import type { Water } from "./water";

const MAX_POINTS_IN_VIEW = 12_000;
/** As shares of the view's long side: about 6 and 2 points on a phone. */
const SHORTEST_LINE = 1 / 100;
const SHORTEST_SEGMENT = 1 / 400;

/** A line is tried against the cells at steps of this many of them. */
const CLIP_STEP_CELLS = 2;
/** Fewer steps in a row than this lie in a speck of cloud, and make no line. */
const FEWEST_CLIP_STEPS = 3;

type LevelChoice = (grid: Grid) => Level;
const sourceLevel: LevelChoice = ({ levels }) => levels[0];

/**
 * Each grid's breaks, where that grid answers. A wide view names the overviews that it is drawn from
 * in `levelOf`, so that no other cells are decoded.
 */
export function* breaksIn(
  water: Water,
  bounds: Bounds,
  minStrength: BreakStrength,
  levelOf = sourceLevel,
): Work<BreakLine[]> {
  const lines: BreakLine[][] = [];
  for (const grid of water.grids) {
    lines.push(yield* linesIn(grid, BREAKS, bounds, breakParts(water, grid, minStrength, levelOf)));
  }
  return lines.flat();
}

const isAt = (depthsM: readonly number[], { facts }: Trace): boolean =>
  depthsM.some((depthM) => DEPTH_LINES.toFacts({ depthM, points: [] })[0] === facts[0]);

const levelled = new WeakMap<Grid, boolean>();

/** A rough relief has only the two lines of `DEPTH_LINES_M`. */
function hasEveryLevel(grid: Grid): boolean {
  const has =
    levelled.get(grid) ??
    groupsOf(grid, DEPTH_LINES).some((group) =>
      readTraces(DEPTH_LINES, group).some((trace) => !isAt(DEPTH_LINES_M, trace)),
    );
  levelled.set(grid, has);
  return has;
}

/** The lines at these depths, or the two that a rough relief has. */
export function* depthLinesIn(
  water: Water,
  bounds: Bounds,
  depthsM: readonly number[] = DEPTH_LINES_M,
  levelOf = sourceLevel,
): Work<DepthLine[]> {
  const lines: DepthLine[][] = [];
  for (const grid of water.grids) {
    const wanted = hasEveryLevel(grid) ? depthsM : DEPTH_LINES_M;
    const partsOf = answeredParts(water, grid, levelOf);
    const clip: Clip = (trace) => (isAt(wanted, trace) ? partsOf(trace) : []);
    lines.push(yield* linesIn(grid, DEPTH_LINES, bounds, clip));
  }
  return lines.flat();
}

type Clip = (trace: Trace) => Trace[];

function breakParts(
  water: Water,
  grid: Grid,
  minStrength: BreakStrength,
  levelOf: LevelChoice,
): Clip {
  const partsOf = answeredParts(water, grid, levelOf);
  return (trace) => (trace.facts[0] >= minStrength ? partsOf(trace) : []);
}

/** Cuts a grid's lines down to where it answers: in no sharper cell, and in no hidden one of its own. */
function answeredParts({ grids, latestOnly }: Water, grid: Grid, levelOf: LevelChoice): Clip {
  const sharper = grids.slice(0, grids.indexOf(grid));
  const own = latestOnly && grid.hasAges ? [grid] : [];
  const [finest] = [...sharper, ...own];
  if (!finest) return (trace) => [trace];

  const testOf = (each: Grid): CellTest => cellTest(each, levelOf(each), latestOnly);
  const [covers, shows] = [sharper.map(testOf), own.map(testOf)];
  const stepDeg = CLIP_STEP_CELLS * levelOf(finest).factor * finest.geometry.cellWidth;
  return (trace) =>
    clipTrace(trace, (stepDeg * UNITS_PER_CELL) / grid.geometry.cellWidth, (x, y) => {
      const point = fromUnits(grid.geometry, x, y);
      return !covers.some((has) => has(point)) && shows.every((has) => has(point));
    });
}

type CellTest = (point: LonLat) => boolean;

function cellTest(grid: Grid, level: Level, latestOnly: boolean): CellTest {
  let tile = emptyCells({ left: 0, top: 0, width: 0, height: 0 }, 0, false);
  return ([lon, lat]) => {
    const left = Math.floor(columnAt(grid.geometry, lon) / level.factor);
    const top = Math.floor(rowAt(grid.geometry, lat) / level.factor);
    const [x, y] = [left - tile.left, top - tile.top];
    if (x < 0 || y < 0 || x >= tile.width || y >= tile.height) {
      const [place] = tilesUnder(level, { left, top, width: 1, height: 1 });
      if (!place) return false;
      tile = readTile(grid, place, place);
    }
    const cell = (top - tile.top) * tile.width + left - tile.left;
    return Boolean(tile.bands[0]?.[cell]) && !(latestOnly && tile.ages?.[cell]);
  };
}

/** Walks the line in steps, and keeps the runs of those that pass, with the corners between. */
function clipTrace(
  { facts, path }: Trace,
  step: number,
  passes: (x: number, y: number) => boolean,
): Trace[] {
  const runs: (XY & { isCorner: boolean })[][] = [[]];
  for (let at = 0; at < path.length; at += 2) {
    const runX = (path[at + 2] ?? path[at]) - path[at];
    const runY = (path[at + 3] ?? path[at + 1]) - path[at + 1];
    const count = Math.ceil(Math.hypot(runX, runY) / step) || 1;
    for (let taken = 0; taken < count; taken++) {
      const x = path[at] + (runX * taken) / count;
      const y = path[at + 1] + (runY * taken) / count;
      const run = runs[runs.length - 1];
      if (passes(x, y)) run.push({ x, y, isCorner: taken === 0 });
      else if (run.length > 0) runs.push([]);
    }
  }
  return runs
    .filter((run) => run.length >= FEWEST_CLIP_STEPS)
    .map((run) => run.filter(({ isCorner }, at) => isCorner || at === 0 || at === run.length - 1))
    .map((corners) =>
      traceOf(
        facts,
        corners.flatMap(({ x, y }) => [x, y]),
      ),
    );
}

/** Longest first, so that when the points run out it is the short lines that are left off. */
function* linesIn<Line>(
  grid: Grid,
  kind: LineKind<Line>,
  bounds: Bounds,
  partsOf: Clip,
): Work<Line[]> {
  const view = boxInUnits(grid.geometry, bounds);
  const shortest = longSide(view) * SHORTEST_LINE;
  const shows = ({ box }: Trace): boolean => longSide(box) >= shortest && overlap(box, view);
  const groups = groupsOf(grid, kind).filter(
    ({ box, sizeClass }) => 2 ** sizeClass >= shortest && overlap(box, view),
  );
  groups.sort((a, b) => b.sizeClass - a.sizeClass);

  const lines: Line[] = [];
  let pointsLeft = MAX_POINTS_IN_VIEW;
  let ofThisClass: Trace[] = [];
  for (const [index, group] of groups.entries()) {
    const parts = readTraces(kind, group).filter(shows).flatMap(partsOf);
    ofThisClass = ofThisClass.concat(parts.filter(({ box }) => overlap(box, view)));
    yield;
    if (groups[index + 1]?.sizeClass === group.sizeClass) continue;

    for (const trace of ofThisClass.splice(0).sort((a, b) => longSide(b.box) - longSide(a.box))) {
      const points = pointsOf(grid.geometry, trace, longSide(view) * SHORTEST_SEGMENT);
      pointsLeft -= points.length;
      if (pointsLeft < 0) return lines;
      if (lines.push(kind.toLine(trace.facts, points)) % 64 === 0) yield;
    }
  }
  return lines;
}

/** Both ends, and every point between that lies `spacing` or more from the last one kept. */
function pointsOf(geometry: Geometry, { path }: Trace, spacing: number): LonLat[] {
  const points = [fromUnits(geometry, path[0], path[1])];
  for (let at = 2, kept = 0; at < path.length; at += 2) {
    const apart = Math.hypot(path[at] - path[kept], path[at + 1] - path[kept + 1]);
    if (apart < spacing && at + 2 < path.length) continue;
    points.push(fromUnits(geometry, path[at], path[at + 1]));
    kept = at;
  }
  return points;
}

export type NearestBreak = {
  line: BreakLine;
  position: Position;
  distanceKm: number;
  /** The grid that it was found in, and the day of the cell at `position`. */
  grid: Grid;
  date: CalendarDate;
};

/** A place in some units, with the length of a unit of x over that of a unit of y. */
type Origin = XY & { aspect: number };

export function nearestBreak(
  water: Water,
  from: Position,
  minStrength: BreakStrength,
  withinKm = Infinity,
): NearestBreak | null {
  return water.grids.reduce<NearestBreak | null>((nearest, grid) => {
    const partsOf = breakParts(water, grid, minStrength, sourceLevel);
    return nearestIn(grid, from, partsOf, nearest?.distanceKm ?? withinKm) ?? nearest;
  }, null);
}

/** The place on a line that is nearest to `from`. */
export function closestPoint(points: number[][], from: Position): Position {
  const { x, y } = closestOn(points.flat(), {
    x: from.lon,
    y: from.lat,
    aspect: Math.cos(from.lat * RADIANS),
  });
  return { lat: y, lon: x };
}

function nearestIn(
  grid: Grid,
  from: Position,
  partsOf: Clip,
  withinKm: number,
): NearestBreak | null {
  const { geometry } = grid;
  const [x, y] = toUnits(geometry, [from.lon, from.lat]);
  const aspect = (geometry.cellWidth * Math.cos(from.lat * RADIANS)) / geometry.cellHeight;
  const origin = { x, y, aspect };
  const groups = groupsOf(grid, BREAKS)
    .map((group) => ({ group, gap: gapTo(group.box, origin) }))
    .sort((a, b) => a.gap - b.gap);

  const kmPerUnit = (geometry.cellHeight * KM_PER_DEGREE) / UNITS_PER_CELL;
  let nearest = { x, y, distance: withinKm / kmPerUnit };
  let found: Trace | undefined;
  for (const { group, gap } of groups) {
    if (gap >= nearest.distance) break;
    for (const trace of readTraces(BREAKS, group)) {
      if (gapTo(trace.box, origin) >= nearest.distance) continue;
      for (const part of partsOf(trace)) {
        const closest = closestOn(part.path, origin);
        if (closest.distance < nearest.distance) [nearest, found] = [closest, part];
      }
    }
  }
  if (!found) return null;

  const [lon, lat] = fromUnits(geometry, nearest.x, nearest.y);
  return {
    line: BREAKS.toLine(found.facts, pointsOf(geometry, found, 0)),
    position: { lat, lon },
    distanceKm: getDistance(from, { lat, lon }) / 1000,
    grid,
    date: (sampleGrid(grid, { lat, lon }) ?? grid.info).dataDate!,
  };
}

function gapTo({ left, top, right, bottom }: Box, { x, y, aspect }: Origin): number {
  return Math.hypot(Math.max(left - x, 0, x - right) * aspect, Math.max(top - y, 0, y - bottom));
}

function closestOn(path: number[], { x, y, aspect }: Origin): XY & { distance: number } {
  let closest = { x, y, distance: Infinity };
  for (let at = 2; at < path.length; at += 2) {
    const startX = (path[at - 2] - x) * aspect;
    const startY = path[at - 1] - y;
    const runX = (path[at] - path[at - 2]) * aspect;
    const runY = path[at + 1] - path[at - 1];
    const along = -(startX * runX + startY * runY) / (runX * runX + runY * runY || 1);
    const share = clamp(along, 0, 1);
    const east = startX + share * runX;
    const south = startY + share * runY;
    const distance = Math.hypot(east, south);
    if (distance < closest.distance) closest = { x: x + east / aspect, y: y + south, distance };
  }
  return closest;
}
