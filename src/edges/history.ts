import { daysBetween, type CalendarDate } from "@/ocean/calendar";
import { overlap, type XY } from "@/ocean/grid/geometry";
import {
  boxInUnits,
  BREAKS,
  fromUnits,
  groupsOf,
  readTraces,
  type LineGroup,
  type Trace,
} from "@/ocean/grid/lines";
import type { Grid } from "@/ocean/grid/reader";
import type { BreakLine } from "@/ocean/grid/types";
import { currentDirection, sampleGrid } from "@/ocean/sample";
import type { Work } from "@/ocean/work";
import { cellKm, type Water, type WaterReading } from "@/water/water";
import { areParallel, kmBetween, meanWay, spotsOf, type Spot, type Tangent } from "./fronts";
import type { Reach } from "./reach";

export type History = {
  /** From the first day that it was found to its own date, counting both. */
  days: number;
  /** Whether the day before those showed the place without it. If not, it may be older. */
  startKnown: boolean;
  /** Across the edge. Null if it stays in place, or was found on one day only. */
  drift: { towardDeg: number; kmPerDay: number } | null;
};

/** The stretch that is followed reaches this far to either side of the spot. */
const STRETCH_KM = 35;
const WAY_SPOTS = 11;
const MOST_KM_PER_DAY = 15;
const MOST_KM_BETWEEN_SIGHTINGS = 30;
/** A stretch moves as one: this share of it, or so many spots, must lie at about the same distance. */
const MATCHING = { share: 0.6, spots: 6 };
const SAME_DISTANCE_KM = 3;
const MOST_STEP_RATIO = 2.5;
const SLOWEST_DRIFT_KM_PER_DAY = 1;

/** To the left of the line, or with a negative distance to its right. */
function beside(spot: Tangent, km: number): Tangent {
  return { x: spot.x - spot.dy * km, y: spot.y + spot.dx * km, dx: spot.dx, dy: spot.dy };
}

/** All turned the way the whole stretch runs. The spot comes first, so that shifts are measured there. */
function stretchAround(spot: Spot): Tangent[] {
  const near = spotsOf(spot.piece.front)
    .filter((other) => kmBetween(other, spot) <= STRETCH_KM)
    .sort((a, b) => kmBetween(a, spot) - kmBetween(b, spot));
  const way = meanWay(near.filter(({ piece }) => piece === spot.piece).slice(0, WAY_SPOTS));
  return near
    .filter((other) => other === spot || areParallel(other, way))
    .map(({ x, y }) => ({ x, y, ...way }));
}

/** How far to the left of the spot each path passes, where it runs the same way. */
function distancesAcross(spot: Tangent, paths: XY[][], mostKm: number): number[] {
  const { x, y, dx, dy } = spot;
  const distances = [];
  for (const path of paths) {
    let ahead = (path[0].x - x) * dx + (path[0].y - y) * dy;
    for (let at = 1; at < path.length; at++) {
      const before = ahead;
      const end = path[at];
      ahead = (end.x - x) * dx + (end.y - y) * dy;
      if (before > 0 === ahead > 0) continue;
      const run = { dx: end.x - path[at - 1].x, dy: end.y - path[at - 1].y };
      const back = ahead / (ahead - before);
      const km = (end.y - back * run.dy - y) * dx - (end.x - back * run.dx - x) * dy;
      const length = Math.hypot(run.dx, run.dy);
      const way = { dx: run.dx / length, dy: run.dy / length };
      if (Math.abs(km) <= mostKm && areParallel(spot, way)) distances.push(km);
    }
  }
  return distances;
}

/** The distances to the left at which the paths repeat the stretch, nearest first. */
function matchingShifts(
  stretch: Tangent[],
  paths: XY[][],
  mostKm: number,
  slackKm: number,
): number[] {
  const bySpot = stretch.map((spot) => distancesAcross(spot, paths, mostKm));
  const needed = Math.min(MATCHING.spots, MATCHING.share * stretch.length);
  const shifts: number[] = [];
  for (const shift of bySpot.flat()) {
    const isAlike = (km: number): boolean => Math.abs(km - shift) <= slackKm;
    if (shifts.some(isAlike)) continue;
    if (bySpot.filter((distances) => distances.some(isAlike)).length >= needed) shifts.push(shift);
  }
  return shifts.sort((a, b) => Math.abs(a) - Math.abs(b));
}

type LineReader = (grid: Grid, place: XY, km: number) => BreakLine[];

/** Reads a grid's breaks around a place, decoding each group of them once. */
export function createLineReader({ boundsAround }: Reach): LineReader {
  const decoded = new Map<LineGroup, Trace[]>();
  return (grid, place, km) => {
    const view = boxInUnits(grid.geometry, boundsAround(place, km));
    return groupsOf(grid, BREAKS)
      .filter(({ box }) => overlap(box, view))
      .flatMap((group) => {
        if (!decoded.has(group)) decoded.set(group, readTraces(BREAKS, group));
        return decoded.get(group)!.filter(({ box }) => overlap(box, view));
      })
      .map(({ facts, path }) => {
        const points = Array.from({ length: path.length / 2 }, (_, at) =>
          fromUnits(grid.geometry, path[2 * at], path[2 * at + 1]),
        );
        return BREAKS.toLine(facts, points);
      });
  };
}

/**
 * Follows the edge back, day by day. A cell filled in from an earlier day counts as that day, and a
 * day that did not see the place is passed over.
 */
export function* traceBack(
  best: Spot,
  today: WaterReading,
  { week, linesNear, reach }: { week: Water[]; linesNear: LineReader; reach: Reach },
): Work<History> {
  const { line } = best.piece;
  const stretch = stretchAround(best);
  const [spot] = stretch;
  const dateAt = (grid: Grid, km: number): CalendarDate | null | undefined =>
    sampleGrid(grid, reach.toPosition(beside(spot, km)))?.dataDate;
  /** 1 if the water to the left is warmer or greener, -1 if that to the right is, NaN if hidden. */
  function higherSide(grid: Grid, km: number): number {
    const halfKm = Math.max(line.widthKm / 2, 2 * cellKm(grid));
    const [left, right] = [km + halfKm, km - halfKm].map(
      (across) => sampleGrid(grid, reach.toPosition(beside(spot, across)))?.value ?? NaN,
    );
    return Math.sign(left - right);
  }

  const side = higherSide(today.grid, 0);
  const lastDate = today.dataDate!;
  let first = { date: lastDate, km: 0, cellKm: cellKm(today.grid) };
  let startKnown = false;
  const grids = [...new Set(week.flatMap((day) => day.grids))];
  grids.sort((a, b) => daysBetween(a.info.dataDate!, b.info.dataDate!) || cellKm(a) - cellKm(b));
  for (const grid of grids) {
    const gridDate = grid.info.dataDate!;
    if (gridDate >= first.date) continue;
    const gapDays = daysBetween(gridDate, first.date);
    const mostKm = Math.min(gapDays * MOST_KM_PER_DAY, MOST_KM_BETWEEN_SIGHTINGS);
    const lines = linesNear(grid, beside(spot, first.km), STRETCH_KM + mostKm);
    const paths = lines
      .filter(({ step }) => Math.max(step / line.step, line.step / step) <= MOST_STEP_RATIO)
      .map(({ points }) => points.map(reach.toPlane));
    const shifted = stretch.map((each) => beside(each, first.km));
    const shift = matchingShifts(
      shifted,
      paths,
      mostKm,
      Math.max(SAME_DISTANCE_KM, cellKm(grid) / 2),
    ).find((km) => higherSide(grid, first.km + km) !== -side);

    if (shift !== undefined) {
      const date = dateAt(grid, first.km + shift) ?? gridDate;
      first = { date, km: first.km + shift, cellKm: Math.max(first.cellKm, cellKm(grid)) };
    } else if (cellKm(grid) < 2 * first.cellKm && dateAt(grid, first.km) === gridDate) {
      startKnown = true;
      break;
    }
    yield;
  }

  const elapsed = daysBetween(first.date, lastDate);
  const movedKm = Math.abs(first.km);
  const drifts = movedKm > Math.max(elapsed * SLOWEST_DRIFT_KM_PER_DAY, first.cellKm);
  const towardDeg = currentDirection(spot.dy * first.km, -spot.dx * first.km);
  return {
    days: elapsed + 1,
    startKnown,
    drift: drifts ? { towardDeg, kmPerDay: movedKm / elapsed } : null,
  };
}
