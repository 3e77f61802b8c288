import { cutStrips, MISSING } from "./cells";
import { corrupt } from "./container";
import { STRIP_ROWS } from "./levels";
import { ESCAPE, LOWEST_STATE } from "./rans";
import { unzigzag, type VarintReader } from "./varints";

const PLANAR = 8;
/** In eighths: 4 predicts the mean of left and up, best for noise; 8 a plane, best when smooth. */
const WEIGHTS = [4, 5, 6, 7, PLANAR];

type PredictedStrip = { first: number; residuals: Int16Array; misses: number };
export type PredictedBand = {
  weight: number;
  first: number;
  strips: PredictedStrip[];
  meanMiss: number;
};

/** `MISSING` if there is none. */
export function firstCode(codes: Uint16Array): number {
  for (let cell = 0; cell < codes.length; cell++) if (codes[cell] !== MISSING) return codes[cell];
  return MISSING;
}

export function predictBest(codes: Uint16Array, width: number): PredictedBand {
  const weight = bestWeight(codes, width);
  const strips = cutStrips(codes, width).map((strip) => predict(strip, width, weight));
  const misses = strips.reduce((sum, strip) => sum + strip.misses, 0);
  const count = strips.reduce((sum, strip) => sum + strip.residuals.length, 0);
  return { weight, first: firstCode(codes), strips, meanMiss: misses / count };
}

/**
 * Sums each weight's misses in one pass, over the cells where `predict` depends on the weight.
 * Cutting an area spends most of its time here, so the five sums are written out.
 */
function bestWeight(codes: Uint16Array, width: number): number {
  let [at4, at5, at6, at7, at8] = [0, 0, 0, 0, 0];
  for (let start = 0; start < codes.length; start += width) {
    const hasRowAbove = (start / width) % STRIP_ROWS > 0;
    for (let cell = start + 1; cell < start + width; cell++) {
      const code = codes[cell];
      const left = codes[cell - 1];
      if (!code || !left) continue;
      const up = hasRowAbove ? codes[cell - width] : 0;
      const corner = up && codes[cell - width - 1];
      if (corner) {
        const rise = code - corner;
        const slope = left + up - 2 * corner;
        at4 += size(rise - ((4 * slope + 4) >> 3));
        at5 += size(rise - ((5 * slope + 4) >> 3));
        at6 += size(rise - ((6 * slope + 4) >> 3));
        at7 += size(rise - ((7 * slope + 4) >> 3));
        at8 += size(rise - slope);
      } else if (!up && cell > start + 1 && codes[cell - 2]) {
        at8 += size(code - 2 * left + codes[cell - 2]) - size(code - left);
      }
    }
  }
  const misses = [at4, at5, at6, at7, at8];
  return WEIGHTS[misses.indexOf(Math.min(...misses))];
}

/** `Math.abs` with no branch, which the random signs of misses would mispredict. */
function size(miss: number): number {
  return (miss ^ (miss >> 31)) - (miss >> 31);
}

/** `decodeBand` makes the same predictions, and the two must stay in step. */
function predict(codes: Uint16Array, width: number, weight: number): PredictedStrip {
  const first = firstCode(codes);
  const residuals = new Int16Array(codes.length);
  let count = 0;
  let misses = 0;
  for (let cell = 0, last = first; cell < codes.length; cell++) {
    if (codes[cell] === MISSING) continue;
    const up = cell < width ? MISSING : codes[cell - width];
    let guess = up || last;
    const column = cell % width;
    const hasLeft = column > 0 && codes[cell - 1] !== MISSING;
    if (hasLeft && up) {
      const corner = codes[cell - width - 1];
      guess = corner ? corner + ((weight * (last + up - 2 * corner) + 4) >> 3) : (last + up) >> 1;
    } else if (hasLeft && weight === PLANAR && column > 1 && codes[cell - 2]) {
      guess = 2 * last - codes[cell - 2];
    }
    last = codes[cell];
    residuals[count++] = last - guess;
    misses += size(last - guess);
  }
  return { first, residuals: residuals.subarray(0, count), misses };
}

/** How one band of a tile is coded, and where it is decoded to. */
export type Band = {
  table: Int32Array;
  weight: number;
  firstCode: number;
  width: number;
  codes: Uint16Array;
  /** The same memory a row earlier, so that `above[cell]` is the cell over `codes[cell]`. */
  above: Uint16Array;
};

/**
 * Decodes a strip's `valid` cells, as far as `codes` reaches. Most of a new view's time is spent
 * here. Phones have no JIT, so entropy decoding and prediction are one loop that calls nothing and
 * keeps everything in local variables.
 */
export function decodeBand(
  reader: VarintReader,
  { table, weight, firstCode, width, codes, above }: Band,
  valid: number[],
): void {
  const isPlanar = weight === PLANAR;
  let code = firstCode + unzigzag(reader.next());
  const { bytes } = reader;
  let at = reader.position;
  let state = (bytes[at++] << 24) | (bytes[at++] << 16) | (bytes[at++] << 8) | bytes[at++];
  const lowestState = LOWEST_STATE;
  const escape = ESCAPE;

  for (let run = 0; run < valid.length; run += 2) {
    const runEnd = Math.min(valid[run + 1], codes.length);
    for (let cell = valid[run]; cell < runEnd;) {
      const rowEnd = cell + width - (cell % width);
      const end = rowEnd < runEnd ? rowEnd : runEnd;
      code = above[cell] || code;
      for (let corner = 0, second = cell + 1; cell < end; cell++) {
        const up = above[cell];
        if (up) {
          if (!corner) code = (code + up) >> 1;
          else if (isPlanar) code = up - corner + code;
          else code = (((code + up - corner - corner) * weight + 4) >> 3) + corner;
        } else if (isPlanar && cell > second) code += code - codes[cell - 2];
        corner = up;

        // `slotTable` gives the layout. Literals, because a named constant costs a load each time.
        const entry = table[state & 2047];
        state -= (state >> 11) * (entry & 2047) + ((entry >> 11) & 2047);
        if (state < lowestState) state = (state << 16) | (bytes[at++] << 8) | bytes[at++];
        const residual = entry >> 22;
        codes[cell] = code +=
          residual === escape ? ((bytes[at++] << 24) >> 16) | bytes[at++] : residual;
      }
    }
  }

  const isWhole = valid[valid.length - 1] <= codes.length;
  if ((isWhole && state !== lowestState) || at > bytes.length)
    throw corrupt("a tile does not decode");
  reader.position = at;
}
