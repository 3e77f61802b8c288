// Quicker than Math's, which must look out for NaN and for the sign of zero.
const min = (a: number, b: number): number => (a < b ? a : b);
const max = (a: number, b: number): number => (a < b ? b : a);

/**
 * A 3 × 3 median. A cell beside a gap, the grid's rim or another day's cell becomes a gap itself,
 * so no later step can mix two days or use a cloud's tainted edge.
 */
export function despike(values: Float32Array, width: number, ages?: Uint8Array): Float32Array {
  const despiked = new Float32Array(values.length).fill(NaN);
  const low = new Float32Array(width);
  const middle = new Float32Array(width);
  const high = new Float32Array(width);

  for (let row = width; row < values.length - width; row += width) {
    for (let x = 0, cell = row; x < width; x++, cell++) {
      const seam = ages && (ages[cell - width] !== ages[cell] || ages[cell + width] !== ages[cell]);
      const above = values[cell - width];
      const here = values[cell];
      const below = values[cell + width];
      low[x] = min(above, min(here, below));
      middle[x] = seam || Number.isNaN(above + here + below) ? NaN : median(above, here, below);
      high[x] = max(above, max(here, below));
    }
    for (let x = 1, cell = row + 1; x < width - 1; x++, cell++) {
      if (ages && (ages[cell - 1] !== ages[cell] || ages[cell + 1] !== ages[cell])) continue;
      if (Number.isNaN(middle[x - 1] + middle[x] + middle[x + 1])) continue;
      despiked[cell] = median(
        max(low[x - 1], max(low[x], low[x + 1])),
        median(middle[x - 1], middle[x], middle[x + 1]),
        min(high[x - 1], min(high[x], high[x + 1])),
      );
    }
  }
  return despiked;
}

function median(a: number, b: number, c: number): number {
  return max(min(a, b), min(max(a, b), c));
}

/** A Gaussian blur of `sigma` cells, in place, that never reaches across a gap. */
export function smooth(values: Float32Array, width: number, sigma: number): void {
  const weights = Float64Array.from({ length: Math.round(2.5 * sigma) + 1 }, (_, distance) =>
    Math.exp(-0.5 * (distance / sigma) ** 2),
  );
  const row = new Float32Array(width);
  const column = new Float32Array(values.length / width);
  for (let y = 0; y < column.length; y++) smoothLine(values, y * width, 1, row, weights);
  for (let x = 0; x < width; x++) smoothLine(values, x, width, column, weights);
}

function smoothLine(
  values: Float32Array,
  first: number,
  stride: number,
  line: Float32Array,
  weights: Float64Array,
): void {
  for (let i = 0; i < line.length; i++) line[i] = values[first + i * stride];

  for (let start = 0, end = 0; start < line.length; start = ++end) {
    while (end < line.length && !Number.isNaN(line[end])) end++;
    for (let i = start; i < end; i++) {
      // A lopsided window would flatten a slope near a gap and leave a false crest behind it.
      const reach = min(weights.length - 1, min(i - start, end - 1 - i));
      let sum = line[i];
      let weight = 1;
      for (let distance = 1; distance <= reach; distance++) {
        sum += weights[distance] * (line[i - distance] + line[i + distance]);
        weight += 2 * weights[distance];
      }
      values[first + i * stride] = sum / weight;
    }
  }
}
