import { cutStrips } from "./cells";
import { MISSING } from "./codes";

export const PLANAR = 8;
/** In eighths: 4 predicts the mean of left and up, best for noise; 8 a plane, best when smooth. */
const WEIGHTS = [4, 5, 6, 7, PLANAR];

type PredictedStrip = { first: number; residuals: Int16Array; misses: number };
export type PredictedBand = {
  weight: number;
  first: number;
  strips: PredictedStrip[];
  meanMiss: number;
};

function firstCode(codes: Uint16Array): number {
  return codes.find(Boolean) ?? MISSING;
}

export function predictBest(codes: Uint16Array, width: number): PredictedBand {
  return WEIGHTS.map((weight) => {
    const strips = cutStrips(codes, width).map((strip) => predict(strip, width, weight));
    const misses = strips.reduce((sum, strip) => sum + strip.misses, 0);
    const count = strips.reduce((sum, strip) => sum + strip.residuals.length, 0);
    return { weight, first: firstCode(codes), strips, meanMiss: misses / count };
  }).reduce((best, other) => (other.meanMiss < best.meanMiss ? other : best));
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
    misses += Math.abs(last - guess);
  }
  return { first, residuals: residuals.subarray(0, count), misses };
}
