import type { XY } from "@/ocean/grid/geometry";
import type { Level } from "@/ocean/grid/levels";
import type { Grid } from "@/ocean/grid/reader";
import type { BreakLine } from "@/ocean/grid/types";
import type { BreakLayer } from "@/ocean/layers";
import { RADIANS } from "@/ocean/mercator";
import { sampleGrid } from "@/ocean/sample";
import type { Work } from "@/ocean/work";
import { breaksIn } from "@/water/lines";
import { cellKm, type Water } from "@/water/water";
import type { Reach } from "./reach";

/** A unit vector. */
type Way = { dx: number; dy: number };

/** A place on a line, and the way that the line runs there. */
export type Tangent = XY & Way;

export type Spot = Tangent & { piece: Piece };

type Piece = { line: BreakLine; spots: Spot[]; front: Front };

/** Breaks that continue one another. */
export type Front = { variable: BreakLayer; pieces: Piece[] };

export const SPOT_SPACING_KM = 3;

/** The longer the gap between two ends, the more directly they must face each other. */
const JOINS = [
  { km: 6, cos: Math.cos(80 * RADIANS) },
  { km: 20, cos: Math.cos(50 * RADIANS) },
  { km: 50, cos: Math.cos(20 * RADIANS) },
];
const LONGEST_JOIN_KM = JOINS[JOINS.length - 1].km;
/** A longer gap is bridged only where a cloud hid the water. */
const SEEN_GAP = { km: 15, cells: 4 };
const OVERVIEW_CELL_KM = 6;

const PARALLEL_COS = Math.cos(40 * RADIANS);

/** A level that is quick to read over a whole reach. */
export function overviewOf(grid: Grid): Level {
  const fits = ({ factor }: Level): boolean => factor * cellKm(grid) <= OVERVIEW_CELL_KM;
  return grid.levels.findLast(fits) ?? grid.levels[0];
}

export function kmBetween(a: XY, b: XY): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function areParallel(a: Way, b: Way): boolean {
  return Math.abs(a.dx * b.dx + a.dy * b.dy) >= PARALLEL_COS;
}

/** Makes a function that finds the places within `km` of another. */
export function indexPlaces<Place extends XY>(places: Place[], km: number): (near: XY) => Place[] {
  const squares = new Map<number, Place[]>();
  const keyOf = (x: number, y: number): number =>
    Math.floor(x / km / 2) * 4096 + Math.floor(y / km / 2);
  for (const place of places) {
    const key = keyOf(place.x, place.y);
    if (!squares.get(key)?.push(place)) squares.set(key, [place]);
  }
  return ({ x, y }) => {
    const found = [];
    const first = keyOf(x - km, y - km);
    for (let corner = 0; corner < 4; corner++) {
      const square = squares.get(first + (corner >> 1) * 4096 + (corner & 1));
      for (let at = 0; square && at < square.length; at++) {
        const east = square[at].x - x;
        const north = square[at].y - y;
        if (east * east + north * north <= km * km) found.push(square[at]);
      }
    }
    return found;
  };
}

/** Cuts the line into even steps. Each spot is the middle of one, and runs as its chord does. */
function spotsOn(piece: Piece, path: XY[]): Spot[] {
  const lengths = path.slice(1).map((end, at) => kmBetween(path[at], end));
  const length = lengths.reduce((sum, km) => sum + km, 0);
  let [segment, passedKm] = [0, 0];
  function placeAt(km: number): XY {
    while (segment + 1 < lengths.length && passedKm + lengths[segment] < km) {
      passedKm += lengths[segment++];
    }
    const share = (km - passedKm) / (lengths[segment] || 1);
    const { x, y } = path[segment];
    return { x: x + share * (path[segment + 1].x - x), y: y + share * (path[segment + 1].y - y) };
  }

  const count = Math.ceil(length / SPOT_SPACING_KM);
  const spots = [];
  for (let step = 0, from = path[0]; step < count; step++) {
    const { x, y } = placeAt(((step + 0.5) * length) / count);
    const to = placeAt(((step + 1) * length) / count);
    const chord = kmBetween(from, to) || 1;
    spots.push({ x, y, dx: (to.x - from.x) / chord, dy: (to.y - from.y) / chord, piece });
    from = to;
  }
  return spots;
}

/** Of spots on one piece. */
export function meanWay(spots: Spot[]): Way {
  const dx = spots.reduce((sum, spot) => sum + spot.dx, 0);
  const dy = spots.reduce((sum, spot) => sum + spot.dy, 0);
  const length = Math.hypot(dx, dy) || 1;
  return { dx: dx / length, dy: dy / length };
}

/** Facing outward, as the last few spots run: the very tip often curls. */
function endsOf({ spots }: Piece): Spot[] {
  const { dx, dy } = meanWay(spots.slice(0, 3));
  return [
    { ...spots[0], dx: -dx, dy: -dy },
    { ...spots[spots.length - 1], ...meanWay(spots.slice(-3)) },
  ];
}

function canJoin(a: Spot, b: Spot, km: number): boolean {
  const east = (b.x - a.x) / km;
  const north = (b.y - a.y) / km;
  const facing = Math.min(a.dx * east + a.dy * north, -(b.dx * east + b.dy * north));
  return facing > 0 && JOINS.some((join) => km <= join.km && facing >= join.cos);
}

/** The server cuts a long front into pieces, and clouds and seams cut it more. Shortest gaps join first. */
export function* frontsIn(variable: BreakLayer, water: Water, reach: Reach): Work<Front[]> {
  const [sharpest] = water.grids;
  if (!sharpest) return [];
  const pieces: Piece[] = [];
  for (const line of yield* breaksIn(water, reach.bounds, 1, overviewOf)) {
    const piece: Piece = { line, spots: [], front: { variable, pieces: [] } };
    piece.front.pieces.push(piece);
    piece.spots = spotsOn(piece, line.points.map(reach.toPlane));
    if (piece.spots.length > 0 && pieces.push(piece) % 32 === 0) yield;
  }

  const ends = pieces.flatMap(endsOf);
  const endsNear = indexPlaces(ends, LONGEST_JOIN_KM);
  const gaps = [];
  for (const a of ends) {
    for (const b of endsNear(a)) {
      if (b.x < a.x || b.piece === a.piece) continue;
      const km = kmBetween(a, b);
      if (canJoin(a, b, km)) gaps.push({ a, b, km });
    }
    yield;
  }

  const seenGapKm = Math.max(SEEN_GAP.km, SEEN_GAP.cells * cellKm(sharpest));
  const joined = new Set<Spot>();
  for (const { a, b, km } of gaps.sort((one, other) => one.km - other.km)) {
    const [front, absorbed] = [a.piece.front, b.piece.front];
    if (front === absorbed || joined.has(a) || joined.has(b)) continue;
    if (km > seenGapKm) {
      const middle = reach.toPosition({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
      yield;
      if (sampleGrid(sharpest, middle, true)) continue;
    }
    joined.add(a).add(b);
    for (const piece of absorbed.pieces) piece.front = front;
    front.pieces.push(...absorbed.pieces);
  }
  return [...new Set(pieces.map(({ front }) => front))];
}

export function spotsOf({ pieces }: Front): Spot[] {
  return pieces.flatMap(({ spots }) => spots);
}
