import type { OpenGrids } from "@/downloads/openGrids";
import { daysBetween } from "@/ocean/calendar";
import type { XY } from "@/ocean/grid/geometry";
import type { BreakLine, GridInfo, LonLat } from "@/ocean/grid/types";
import { crossesLand } from "@/ocean/land";
import { BREAK_LAYERS, type BreakLayer } from "@/ocean/layers";
import { KM_PER_NAUTICAL_MILE, METRES_PER_FATHOM } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import { readWater, waterOf, weekOf, type Water, type WaterReading } from "@/water/water";
import { nearestBlueWater, type BlueWater } from "./blueWater";
import {
  areParallel,
  frontsIn,
  indexPlaces,
  SPOT_SPACING_KM,
  spotsOf,
  type Front,
  type Spot,
} from "./fronts";
import { createLineReader, traceBack, type History } from "./history";
import { reachFrom, type Reach } from "./reach";

/** A front, told by the facts at its best spot. */
export type Edge = History & {
  variable: BreakLayer;
  position: Position;
  /** The piece that the spot is on. */
  line: BreakLine;
  /** Every piece of the front. */
  paths: LonLat[][];
  reading: WaterReading;
  /** Whether the other variable has an edge along it. */
  shared: boolean;
  dropOff: boolean;
};

export type BestEdges = {
  /** What was searched. */
  grids: GridInfo[];
  /** Where courses must start, if land lies between the origin and anything listed. */
  openSea: Position | null;
  edges: Edge[];
  blueWater: BlueWater | null;
};

const MOST_ROWS = 5;
/** Only so many fronts are followed back through the week, which is the slow part. */
const MOST_TRACED = 10;
const TOGETHER_KM = 5;
/** Two fronts that lie this close for this share of either are one row. */
const SAME_FRONT = { km: 9, share: 1 / 3 };
/** A line's tips curl and come and go, so a boat is not sent to this many spots at each end. */
const TIP_SPOTS = 2;

const DROP_OFF = { acrossKm: 10, fallM: 400, deepestTopM: 1000 * METRES_PER_FATHOM };

/** The ranking rule, which docs/breaks.md repeats. */
const POINTS = {
  perStrength: 2,
  shared: 2,
  dropOff: 1,
  perDayHeld: 0.5,
  mostForDays: 2,
  perNmiLong: 1 / 30,
  mostForLength: 1,
  atFullReach: -2,
  perDayOld: -0.5,
};

type Candidate = { spot: Spot; shared: boolean; points: number };

/** The front's spots in reach, best first. */
function candidatesOn(front: Front, othersNear: (spot: Spot) => Spot[], reach: Reach): Candidate[] {
  const lengthNmi = (spotsOf(front).length * SPOT_SPACING_KM) / KM_PER_NAUTICAL_MILE;
  const forLength = Math.min(POINTS.mostForLength, lengthNmi * POINTS.perNmiLong);
  // An edge that both variables share is listed under the first.
  const takesShared = front.variable === BREAK_LAYERS[0];
  return front.pieces
    .flatMap(({ spots }) => {
      const tip = Math.min(TIP_SPOTS, (spots.length - 1) >> 1);
      return spots.slice(tip, spots.length - tip);
    })
    .filter(reach.mayHold)
    .map((spot) => {
      let otherStrength = 0;
      for (const other of othersNear(spot)) {
        if (areParallel(spot, other))
          otherStrength = Math.max(otherStrength, other.piece.line.strength);
      }
      const shared = otherStrength > 0;
      const counted = takesShared ? otherStrength : 0;
      const points =
        Math.max(spot.piece.line.strength, counted) * POINTS.perStrength +
        (counted && POINTS.shared) +
        forLength +
        (reach.kmTo(spot) / reach.km) * POINTS.atFullReach;
      return { spot, shared, points };
    })
    .sort(byPoints);
}

function byPoints(a: { points: number }, b: { points: number }): number {
  return b.points - a.points;
}

/** The best spot of each of the best fronts, leaving out a front that repeats a better one. */
function* shortlist(ranked: Candidate[][], reach: Reach): Work<Candidate[]> {
  const chosen: { best: Candidate; spotsNear: (place: XY) => Spot[]; size: number }[] = [];
  for (const candidates of ranked) {
    const best = candidates.find(({ spot }) => reach.isClear(spot));
    yield;
    if (!best) continue;
    const spots = spotsOf(best.spot.piece.front);
    const repeats = chosen.some(({ spotsNear, size }) => {
      const isNear = (spot: Spot): boolean => spotsNear(spot).length > 0;
      const together = spots.filter(isNear).length;
      return isNear(best.spot) || together >= SAME_FRONT.share * Math.min(spots.length, size);
    });
    if (repeats) continue;
    chosen.push({ best, spotsNear: indexPlaces(spots, SAME_FRONT.km), size: spots.length });
    if (chosen.length === MOST_TRACED) break;
  }
  return chosen.map(({ best }) => best);
}

function hasDropOff(relief: Water, { x, y }: XY, reach: Reach): boolean {
  const half = DROP_OFF.acrossKm / 2;
  const depths = [
    { x, y },
    { x: x - half, y },
    { x: x + half, y },
    { x, y: y - half },
    { x, y: y + half },
  ].flatMap((place) => readWater(relief, reach.toPosition(place))?.value ?? []);
  const top = Math.min(...depths);
  return top <= DROP_OFF.deepestTopM && Math.max(...depths) - top >= DROP_OFF.fallM;
}

/** Each front's candidates, the front with the best one first. */
function* rankFronts(fronts: Front[], reach: Reach): Work<Candidate[][]> {
  const ranked: Candidate[][] = [];
  for (const variable of BREAK_LAYERS) {
    const others = fronts.filter((front) => front.variable !== variable).flatMap(spotsOf);
    const othersNear = indexPlaces(others, TOGETHER_KM);
    for (const front of fronts.filter((each) => each.variable === variable)) {
      const candidates = candidatesOn(front, othersNear, reach);
      if (candidates.length > 0) ranked.push(candidates);
      yield;
    }
  }
  return ranked.sort((a, b) => byPoints(a[0], b[0]));
}

/** In the latest water, whatever day or layer the map shows. */
export function* findBestEdges(
  open: OpenGrids,
  origin: Position,
  reachNmi: number,
): Work<BestEdges> {
  const reach = yield* reachFrom(origin, reachNmi * KM_PER_NAUTICAL_MILE);
  const grids = BREAK_LAYERS.flatMap((id) => waterOf(open, id).grids.map(({ info }) => info));
  const latest = grids.map(({ dataDate }) => dataDate!).sort()[grids.length - 1];
  const fronts: Front[][] = [];
  for (const id of BREAK_LAYERS) fronts.push(yield* frontsIn(id, waterOf(open, id), reach));

  const scored: { edge: Edge; points: number }[] = [];
  const linesNear = createLineReader(reach);
  const ranked = yield* rankFronts(fronts.flat(), reach);
  for (const { spot, shared, points } of yield* shortlist(ranked, reach)) {
    const { line, front } = spot.piece;
    const { variable } = front;
    const position = reach.toPosition(spot);
    const reading = readWater(waterOf(open, variable), position);
    if (!reading) continue;
    const week = weekOf(open, variable).map(({ water }) => water);
    const history = yield* traceBack(spot, reading, { week, linesNear, reach });
    const dropOff = hasDropOff(waterOf(open, "bathy"), spot, reach);
    const paths = front.pieces.map((piece) => piece.line.points);
    scored.push({
      edge: { ...history, variable, position, line, paths, reading, shared, dropOff },
      points:
        points +
        Math.min(POINTS.mostForDays, (history.days - 1) * POINTS.perDayHeld) +
        (dropOff ? POINTS.dropOff : 0) +
        daysBetween(reading.dataDate!, latest) * POINTS.perDayOld,
    });
  }

  const edges = scored
    .sort(byPoints)
    .slice(0, MOST_ROWS)
    .map(({ edge }) => edge);
  const blueWater = yield* nearestBlueWater(waterOf(open, "chl"), reach);
  const isSheltered = [...edges, blueWater].some((row) => row && crossesLand(origin, row.position));
  return { grids, edges, blueWater, openSea: isSheltered ? reach.toPosition(reach.start) : null };
}
