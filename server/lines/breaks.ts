import type { BreakLine, Field } from "@/ocean/grid/types";
import { landMask } from "@/ocean/land";
import { LAYERS, type BreakLayer } from "@/ocean/layers";
import { traceCrests, type Crest } from "./crests";
import { measureBreak } from "./crossSection";
import { despike, smooth } from "./filters";
import { toCoordinates } from "./path";
import { scalesFor } from "./scales";
import { createSurface, offsetKm, type Surface } from "./surface";

/** A line that has begun runs on down to this share of the slope that began it. */
const KEEP_SHARE = 0.7;
const MIN_LENGTH_KM = 10;
const MIN_POINTS = 5;
const GAP_MARGIN_CELLS = 3;
/** A long front is told in pieces, so that its strength, step and width hold where it is tapped. */
const MAX_PIECE_POINTS = 60;

export function findBreaks(layerId: BreakLayer, field: Field): BreakLine[] {
  const { geometry } = field;
  const levels = seaLevels(field, LAYERS[layerId].log);
  const water = createSurface(despike(levels, geometry.width, field.ages), geometry);
  const { sigmaCells, toleranceCells, startSlope, strengthOf } = scalesFor(
    layerId,
    water.cellHeightKm,
  );
  // Reusing the array saves 26 MB on the largest grid.
  levels.set(water.values);
  smooth(levels, geometry.width, sigmaCells);

  const breaks: BreakLine[] = [];
  const smoothed = { ...water, values: levels };
  for (const line of traceCrests(smoothed, startSlope, KEEP_SHARE * startSlope)) {
    if (line.length < MIN_POINTS || lengthKm(water, line) < MIN_LENGTH_KM) continue;
    for (const piece of splitEvenly(line)) {
      const measures = measureBreak(water, piece);
      if (!measures) continue;
      const slope = piece.reduce((sum, crest) => sum + crest.slope, 0) / piece.length;
      const strength = strengthOf(slope, measures.step);
      if (!strength) continue;
      breaks.push({
        points: toCoordinates(piece, geometry, toleranceCells),
        strength,
        ...measures,
      });
    }
  }
  return breaks;
}

/** Some sources give values for lakes and shores, whose edges are no use at sea. */
function seaLevels({ geometry, bands: [values] }: Field, logarithmic: boolean): Float32Array {
  const land = landMask(geometry);
  const levels = new Float32Array(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    levels[cell] = land[cell] ? NaN : logarithmic ? Math.log10(values[cell]) : values[cell];
  }
  return levels;
}

/** A front that runs into a gap is longer than its line, which has to stop short of the gap. */
function lengthKm(water: Surface, line: Crest[]): number {
  const cutEnds = [line[0], line[line.length - 1]].filter((end) => isNearGap(water, end));
  let km = cutEnds.length * GAP_MARGIN_CELLS * water.cellHeightKm;
  for (let i = 1; i < line.length; i++) km += Math.hypot(...offsetKm(water, line[i - 1], line[i]));
  return km;
}

function isNearGap({ values, width }: Surface, { cell }: Crest): boolean {
  return [1, width - 1, width, width + 1].some((way) =>
    Number.isNaN(values[cell - GAP_MARGIN_CELLS * way] + values[cell + GAP_MARGIN_CELLS * way]),
  );
}

/** Neighbouring pieces share a point, so they draw as one line. */
function splitEvenly(line: Crest[]): Crest[][] {
  const count = Math.ceil(line.length / MAX_PIECE_POINTS);
  const cut = (piece: number): number => Math.round((piece * (line.length - 1)) / count);
  return Array.from({ length: count }, (_, piece) => line.slice(cut(piece), cut(piece + 1) + 1));
}
