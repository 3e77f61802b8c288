import { getDistance } from "geolib";
import { longSide, overlap, type Box, type Size } from "./grid/box";
import type { Trace } from "./grid/lineCodec";
import { groupsOf, readTraces } from "./grid/lineGroups";
import {
  boxInUnits,
  BREAKS,
  DEPTH_LINES,
  fromUnits,
  toUnits,
  type LineKind,
} from "./grid/lineKinds";
import type { Grid } from "./grid/open";
import type { BreakLine, BreakStrength, DepthLine, Geometry, LonLat } from "./grid/types";
import { RADIANS } from "./mercator";
import type { Bounds, Position } from "./region";
import type { Work } from "./work";

const MAX_POINTS_IN_VIEW = 12_000;
/** As shares of the view's long side: about 6 and 2 points on a phone. */
const SHORTEST_LINE = 1 / 100;
const SHORTEST_SEGMENT = 1 / 400;

export function breaksIn(
  grid: Grid,
  bounds: Bounds,
  minStrength: BreakStrength,
): Work<BreakLine[]> {
  return linesIn(grid, BREAKS, bounds, atLeast(minStrength));
}

export function depthLinesIn(grid: Grid, bounds: Bounds): Work<DepthLine[]> {
  return linesIn(grid, DEPTH_LINES, bounds, () => true);
}

function atLeast(minStrength: BreakStrength): (trace: Trace) => boolean {
  return ({ facts }) => facts[0] >= minStrength;
}

/** Longest first, so that when the points run out it is the short lines that are left off. */
function* linesIn<Line>(
  grid: Grid,
  kind: LineKind<Line>,
  bounds: Bounds,
  wanted: (trace: Trace) => boolean,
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
    ofThisClass = ofThisClass.concat(readTraces(kind, group).filter(wanted).filter(shows));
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

export type NearestBreak = { line: BreakLine; position: Position; distanceKm: number };

/** A place in line units, with the length of a unit eastward over that of a unit southward. */
type Origin = Size & { aspect: number };

export function nearestBreak(
  grid: Grid,
  from: Position,
  minStrength: BreakStrength,
): NearestBreak | null {
  const { geometry } = grid;
  const [x, y] = toUnits(geometry, [from.lon, from.lat]);
  const aspect = (geometry.cellWidth * Math.cos(from.lat * RADIANS)) / geometry.cellHeight;
  const origin = { x, y, aspect };
  const groups = groupsOf(grid, BREAKS)
    .map((group) => ({ group, gap: gapTo(group.box, origin) }))
    .sort((a, b) => a.gap - b.gap);

  let nearest = { x, y, distance: Infinity };
  let found: Trace | undefined;
  for (const { group, gap } of groups) {
    if (gap >= nearest.distance) break;
    for (const trace of readTraces(BREAKS, group).filter(atLeast(minStrength))) {
      if (gapTo(trace.box, origin) >= nearest.distance) continue;
      const closest = closestOn(trace, origin);
      if (closest.distance < nearest.distance) [nearest, found] = [closest, trace];
    }
  }
  if (!found) return null;

  const [lon, lat] = fromUnits(geometry, nearest.x, nearest.y);
  return {
    line: BREAKS.toLine(found.facts, pointsOf(geometry, found, 0)),
    position: { lat, lon },
    distanceKm: getDistance(from, { lat, lon }) / 1000,
  };
}

function gapTo({ left, top, right, bottom }: Box, { x, y, aspect }: Origin): number {
  return Math.hypot(Math.max(left - x, 0, x - right) * aspect, Math.max(top - y, 0, y - bottom));
}

function closestOn({ path }: Trace, { x, y, aspect }: Origin): Size & { distance: number } {
  let closest = { x, y, distance: Infinity };
  for (let at = 2; at < path.length; at += 2) {
    const startX = (path[at - 2] - x) * aspect;
    const startY = path[at - 1] - y;
    const runX = (path[at] - path[at - 2]) * aspect;
    const runY = path[at + 1] - path[at - 1];
    const along = -(startX * runX + startY * runY) / (runX * runX + runY * runY || 1);
    const share = Math.min(1, Math.max(0, along));
    const east = startX + share * runX;
    const south = startY + share * runY;
    const distance = Math.hypot(east, south);
    if (distance < closest.distance) closest = { x: x + east / aspect, y: y + south, distance };
  }
  return closest;
}
