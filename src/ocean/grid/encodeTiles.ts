import type { Cells } from "./cells";
import { MISSING } from "./codes";
import { encodeResiduals, fitModel } from "./rans";
import { encodeRuns } from "./runs";
import { encodeVarints } from "./varints";

/** In eighths: 4 predicts the mean of left and up, best for noise; 8 a plane, best when smooth. */
const WEIGHTS = [4, 5, 6, 7, 8];

type Predicted = { weight: number; first: number; residuals: Int16Array; meanMiss: number };

/** Tiles that are about equally hard to predict share one model of their residuals. */
export function encodeTiles(
  tiles: Cells[],
  oldestAge: number,
): { tiles: Uint8Array[]; models: Uint8Array[] } {
  const predicted = tiles.map(({ bands, width }) =>
    bands[0].some(Boolean) ? bands.map((codes) => predictBest(codes, width)) : [],
  );
  const all = predicted.flat();
  const grades = [...new Set(all.map(gradeOf))];
  const models = grades.map((grade) =>
    fitModel(all.filter((band) => gradeOf(band) === grade).map((band) => band.residuals)),
  );

  const encodeBand = (band: Predicted): number[] => {
    const model = grades.indexOf(gradeOf(band));
    const opening = encodeVarints([model, band.weight, band.first]);
    return [...opening, ...encodeResiduals(band.residuals, models[model])];
  };
  return {
    tiles: predicted.map((bands, index) => {
      const runs = bands.length > 0 ? encodeRuns(tiles[index], oldestAge) : [];
      return new Uint8Array([...encodeVarints(runs)].concat(...bands.map(encodeBand)));
    }),
    models: models.map(encodeVarints),
  };
}

function gradeOf({ meanMiss }: Predicted): number {
  return Math.round(1.5 * Math.log2(meanMiss + 0.1));
}

function predictBest(codes: Uint16Array, width: number): Predicted {
  return WEIGHTS.map((weight) => predict(codes, width, weight)).reduce((best, other) =>
    other.meanMiss < best.meanMiss ? other : best,
  );
}

/** `decodeBand` makes the same predictions, and the two must stay in step. */
function predict(codes: Uint16Array, width: number, weight: number): Predicted {
  const first = codes[codes.findIndex(Boolean)];
  const residuals = new Int16Array(codes.length);
  let count = 0;
  let misses = 0;
  for (let cell = 0, last = first; cell < codes.length; cell++) {
    if (codes[cell] === MISSING) continue;
    const up = cell < width ? MISSING : codes[cell - width];
    let guess = up || last;
    if (up && cell % width > 0 && codes[cell - 1]) {
      const corner = codes[cell - width - 1];
      guess = corner ? corner + ((weight * (last + up - 2 * corner) + 4) >> 3) : (last + up) >> 1;
    }
    last = codes[cell];
    residuals[count++] = last - guess;
    misses += Math.abs(last - guess);
  }
  return { weight, first, residuals: residuals.subarray(0, count), meanMiss: misses / count };
}
