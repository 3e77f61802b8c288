import type { XY } from "@/ocean/grid/geometry";
import { offsetKm, type Surface } from "./surface";

/** A place where the water changes faster than on either side of it. */
export type Crest = XY & {
  cell: number;
  /** Change per kilometre. */
  slope: number;
  /** The unit vector toward higher values. */
  east: number;
  south: number;
};

/** A line may hop over one cell where noise has broken the crest. */
const REACH_CELLS = 2;
/** The cosine of the sharpest turn from one point of a line to the next. */
const MIN_ALIGNMENT = 0.7;

/** Lines that start where the slope reaches `startSlope` and run on while it keeps `keepSlope`. */
export function* traceCrests(
  surface: Surface,
  startSlope: number,
  keepSlope: number,
): Generator<Crest[]> {
  const untraced = markCrests(surface, keepSlope);
  for (let cell = untraced.indexOf(1); cell >= 0; cell = untraced.indexOf(1, cell + 1)) {
    const start = crestAt(surface, cell);
    if (!start || start.slope < startSlope) continue;
    untraced[cell] = 0;
    const behind = follow(surface, untraced, start, -1);
    yield [...behind.reverse(), start, ...follow(surface, untraced, start, 1)];
  }
}

function markCrests(surface: Surface, minSlope: number): Uint8Array {
  const { values, width } = surface;
  const marks = new Uint8Array(values.length);
  for (let cell = 2 * width; cell < values.length - 2 * width; cell++) {
    if (slopeAt(surface, cell) >= minSlope && crestAt(surface, cell)) marks[cell] = 1;
  }
  return marks;
}

function eastwardSlope({ values, width, cellWidthsKm }: Surface, cell: number): number {
  return (values[cell + 1] - values[cell - 1]) / (2 * cellWidthsKm[Math.floor(cell / width)]);
}

function southwardSlope({ values, width, cellHeightKm }: Surface, cell: number): number {
  return (values[cell + width] - values[cell - width]) / (2 * cellHeightKm);
}

function slopeAt(surface: Surface, cell: number): number {
  const east = eastwardSlope(surface, cell);
  const south = southwardSlope(surface, cell);
  return Math.sqrt(east * east + south * south);
}

function crestAt(surface: Surface, cell: number): Crest | null {
  const { width } = surface;
  const slope = slopeAt(surface, cell);
  const east = eastwardSlope(surface, cell) / slope;
  const south = southwardSlope(surface, cell) / slope;
  const alongRow = Math.abs(east) >= Math.abs(south);
  const before = slopeAt(surface, cell - (alongRow ? 1 : width));
  const after = slopeAt(surface, cell + (alongRow ? 1 : width));
  if (!(slope > before && slope >= after)) return null;

  // The top of the parabola through the three slopes places the crest inside its cell.
  const shift = (before - after) / (2 * (before - 2 * slope + after));
  const x = (cell % width) + (alongRow ? shift : 0);
  const y = Math.floor(cell / width) + (alongRow ? 0 : shift);
  return { x, y, cell, slope, east, south };
}

function follow(surface: Surface, untraced: Uint8Array, start: Crest, way: 1 | -1): Crest[] {
  const line: Crest[] = [];
  let crest: Crest | null = start;
  while ((crest = nextCrest(surface, untraced, crest, way))) {
    untraced[crest.cell] = 0;
    line.push(crest);
  }
  return line;
}

/** The nearest crest ahead that has the higher water on the same hand. */
function nextCrest(surface: Surface, untraced: Uint8Array, from: Crest, way: 1 | -1): Crest | null {
  let nearest: Crest | null = null;
  let nearestKm = Infinity;
  for (let down = -REACH_CELLS; down <= REACH_CELLS; down++) {
    for (let across = -REACH_CELLS; across <= REACH_CELLS; across++) {
      const cell = from.cell + down * surface.width + across;
      const crest = untraced[cell] ? crestAt(surface, cell) : null;
      if (!crest || crest.east * from.east + crest.south * from.south < MIN_ALIGNMENT) continue;
      const [eastKm, southKm] = offsetKm(surface, from, crest);
      const km = Math.sqrt(eastKm * eastKm + southKm * southKm);
      const aheadKm = way * (southKm * from.east - eastKm * from.south);
      if (aheadKm >= MIN_ALIGNMENT * km && km < nearestKm) [nearest, nearestKm] = [crest, km];
    }
  }
  return nearest;
}
