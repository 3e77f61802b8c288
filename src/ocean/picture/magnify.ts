import { fromCode, MISSING, type Cells, type Coding } from "../grid/cells";
import { eachRow, type Work } from "../work";

/** Where each column and each row of pixels has its centre, in cells of one level. */
export type Centres = { x: Float64Array; y: Float64Array };

/** Values with 0 where missing, and weights of 1 or 0, framed by one missing cell all round. */
type Planes = { weights: Float64Array; u: Float64Array; v: Float64Array | null };

/**
 * The probe's rule for every pixel: bilinear in the layer's unit over the valid corners, and
 * nothing where the pixel's own cell is missing. Two rows are blended once for each row of pixels.
 */
export function* magnify(
  cells: Cells,
  { x, y }: Centres,
  stored: Coding,
  coding: Coding,
  covered?: Uint16Array,
): Work<Uint16Array> {
  const stride = cells.width + 2;
  const planes = emptyPlanes(stride * (cells.height + 2), cells);
  yield* eachRow(cells, (row) => fillRow(planes, cells, row, stored));

  const width = x.length;
  const codes = new Uint16Array(width * y.length);
  const blended = emptyPlanes(stride, cells);
  // From the centre of the framing cell, so that the whole part is the western corner.
  const across = x.map((centre) => centre - cells.left + 0.5);
  const starts = firstPixels(across, cells.width);

  yield* eachRow({ width, height: y.length }, (row) => {
    const down = y[row] - cells.top + 0.5;
    const own = Math.round(down);
    const skipped = covered?.subarray(row * width, (row + 1) * width);
    if (own < 1 || own > cells.height || skipped?.indexOf(MISSING) === -1) return;
    for (const name of ["weights", "u", "v"] as const) {
      const [plane, target] = [planes[name], blended[name]];
      if (plane && target) blendRows(plane, Math.floor(down) * stride, down % 1, target);
    }
    const valid = planes.weights.subarray(own * stride);
    blendColumns(blended, valid, across, starts, coding, codes.subarray(row * width), skipped);
  });
  return codes;
}

function emptyPlanes(length: number, { bands }: Cells): Planes {
  const plane = (): Float64Array => new Float64Array(length);
  return { weights: plane(), u: plane(), v: bands.length > 1 ? plane() : null };
}

function fillRow(
  { weights, u, v }: Planes,
  { bands, width }: Cells,
  row: number,
  coding: Coding,
): void {
  let target = (row + 1) * (width + 2) + 1;
  for (let cell = row * width; cell < (row + 1) * width; cell++, target++) {
    if (!bands[0][cell]) continue;
    weights[target] = 1;
    u[target] = fromCode(coding, bands[0][cell]);
    if (v) v[target] = fromCode(coding, bands[1][cell]);
  }
}

/** The first pixel in each half of each cell, and the end of the last. */
function firstPixels(across: Float64Array, cellCount: number): Int32Array {
  let pixel = 0;
  return new Int32Array(2 * cellCount + 1).map((_, half) => {
    while (across[pixel] < (half + 1) / 2) pixel++;
    return pixel;
  });
}

function blendRows(plane: Float64Array, upper: number, share: number, target: Float64Array): void {
  for (let at = 0, count = target.length, lower = upper + count; at < count; at++) {
    const above = plane[upper + at];
    target[at] = above + (plane[lower + at] - above) * share;
  }
}

function blendColumns(
  { weights, u, v }: Planes,
  valid: Float64Array,
  across: Float64Array,
  starts: Int32Array,
  { step, offset, log }: Coding,
  target: Uint16Array,
  skipped?: Uint16Array,
): void {
  const { log10, sqrt } = Math;
  const rounding = 0.5 - offset;
  for (let half = 0, count = starts.length - 1; half < count; half++) {
    if (!valid[(half >> 1) + 1]) continue;
    const west = (half + 1) >> 1;
    const east = west + 1;
    for (let pixel = starts[half], end = starts[half + 1]; pixel < end; pixel++) {
      if (skipped && skipped[pixel]) continue;
      const share = across[pixel] - west;
      const weight = weights[west] + (weights[east] - weights[west]) * share;
      let value = (u[west] + (u[east] - u[west]) * share) / weight;
      if (log) value = log10(value);
      else if (v) {
        const northward = (v[west] + (v[east] - v[west]) * share) / weight;
        value = sqrt(value * value + northward * northward);
      }
      target[pixel] = value / step + rounding;
    }
  }
}
