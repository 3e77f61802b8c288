import type { BreakLine, Field } from "@/ocean/grid/types";
import { landMask } from "@/ocean/land";
import { traceCrests, type Crest } from "./crests";
import { measureBreak } from "./crossSection";
import { despike, smooth } from "./filters";
import { toCoordinates } from "./path";
import { createSurface, offsetKm, type Surface } from "./surface";

/** The smoothed slope of a weak, a clear and a strong break: °C, or log10 of mg/m³, per km. */
const SLOPES = { sst: [0.04, 0.07, 0.15], chl: [0.02, 0.04, 0.08] };
/** Larger cells blur a front, so less slope is asked of them. */
const SHARP_CELL_KM = 1.2;
const SMOOTHING_CELLS = 1.5;
/** A line that has begun runs on down to this share of the weak slope. */
const KEEP_SHARE = 0.7;
const MIN_LENGTH_KM = 10;
const MIN_POINTS = 6;
/** A long front is told in pieces, so that its strength, step and width hold where it is tapped. */
const MAX_PIECE_POINTS = 60;
const TOLERANCE_CELLS = 0.5;

export function findBreaks(layerId: keyof typeof SLOPES, field: Field): BreakLine[] {
  const { geometry } = field;
  const levels = seaLevels(field, layerId === "chl");
  const water = createSurface(despike(levels, geometry.width, field.ages), geometry);
  // Reusing the array saves 26 MB on the largest grid.
  levels.set(water.values);
  smooth(levels, geometry.width, SMOOTHING_CELLS);

  const leniency = Math.min(1, Math.sqrt(SHARP_CELL_KM / water.cellHeightKm));
  const [weak, clear, strong] = SLOPES[layerId].map((slope) => slope * leniency);
  const breaks: BreakLine[] = [];
  for (const line of traceCrests({ ...water, values: levels }, weak, KEEP_SHARE * weak)) {
    if (line.length < MIN_POINTS || lengthKm(water, line) < MIN_LENGTH_KM) continue;
    for (const piece of splitEvenly(line)) {
      const measures = measureBreak(water, piece);
      if (!measures) continue;
      const slope = piece.reduce((sum, crest) => sum + crest.slope, 0) / piece.length;
      breaks.push({
        points: toCoordinates(piece, geometry, TOLERANCE_CELLS),
        strength: slope >= strong ? 3 : slope >= clear ? 2 : 1,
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

function lengthKm(water: Surface, line: Crest[]): number {
  return line.slice(1).reduce((km, to, i) => km + Math.hypot(...offsetKm(water, line[i], to)), 0);
}

/** Neighbouring pieces share a point, so they draw as one line. */
function splitEvenly(line: Crest[]): Crest[][] {
  const count = Math.ceil(line.length / MAX_PIECE_POINTS);
  const cut = (piece: number): number => Math.round((piece * (line.length - 1)) / count);
  return Array.from({ length: count }, (_, piece) => line.slice(cut(piece), cut(piece + 1) + 1));
}
