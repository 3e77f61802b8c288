import { emptyCells, type Cells } from "./cells";
import { MISSING } from "./codes";
import { wholeOf, type Level } from "./levels";

/**
 * The source cell at a block's middle decides whether the block has data, and of which day, so
 * clouds cover the same share at every level. Its value is the mean of that day's cells.
 */
export function overviewOf(source: Cells, level: Level): Cells {
  const { factor } = level;
  const { width, height, ages } = source;
  const overview = emptyCells(wholeOf(level), source.bands.length, ages !== null);

  source.bands.forEach((codes, band) => {
    for (let top = 0, target = 0; top < height; top += factor) {
      const bottom = Math.min(height, top + factor);
      for (let left = 0; left < width; left += factor, target++) {
        const right = Math.min(width, left + factor);
        const middle = ((top + bottom) >> 1) * width + ((left + right) >> 1);
        if (codes[middle] === MISSING) continue;

        let sum = 0;
        let count = 0;
        for (let row = top; row < bottom; row++) {
          for (let cell = row * width + left; cell < row * width + right; cell++) {
            if (codes[cell] === MISSING || (ages && ages[cell] !== ages[middle])) continue;
            sum += codes[cell];
            count++;
          }
        }
        overview.bands[band][target] = Math.round(sum / count);
        if (ages && overview.ages) overview.ages[target] = ages[middle];
      }
    }
  });
  return overview;
}
