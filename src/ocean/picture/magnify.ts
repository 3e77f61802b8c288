import { eachGap, fromCode, type Cells, type Coding } from "../grid/cells";
import { eachRow, type Work } from "../work";

/** Where each column and each row of pixels has its centre, in cells of one level. */
export type Centres = { x: Float64Array; y: Float64Array };

/** Values with 0 where missing, and weights of 1 or 0, framed by one missing cell all round. */
type Planes = { stride: number; weights: Uint8Array; u: Float64Array; v: Float64Array | null };

/** How a row's pixels lie among the framed cells. */
type Columns = {
  /** The first pixel at or beyond each cell's centre and each cell's eastern edge, in turn. */
  starts: Int32Array;
  /** How far each pixel is along the way from one centre to the next. */
  shares: Float64Array;
};

/**
 * The probe's rule for every pixel: bilinear in the layer's unit over the valid corners, and
 * nothing where the pixel's own cell is missing.
 */
export function* magnify(
  cells: Cells,
  { x, y }: Centres,
  stored: Coding,
  coding: Coding,
  covered?: Uint16Array,
): Work<Uint16Array> {
  const planes = emptyPlanes(cells);
  yield* eachRow(cells, (row) => fillRow(planes, cells, row, stored));

  const width = x.length;
  const codes = new Uint16Array(width * y.length);
  // From the centre of the framing cell, so that the whole part is the western corner.
  const across = x.map((centre) => centre - cells.left + 0.5);
  const columns = {
    starts: firstPixels(across, planes.stride),
    shares: across.map((at) => at % 1),
  };

  yield* eachRow({ width, height: y.length }, (row) => {
    const down = y[row] - cells.top + 0.5;
    if (down < 0.5 || down >= cells.height + 0.5) return;
    const target = codes.subarray(row * width);
    const blendPixels = (start: number, end: number): void => {
      const first = Math.max(0, Math.floor(across[start]));
      const last = Math.min(cells.width, Math.floor(across[end - 1])) + 1;
      blendBetween(planes, columns, coding, down, first, last, target);
    };
    if (covered) eachGap(covered.subarray(row * width, (row + 1) * width), blendPixels);
    else blendPixels(0, width);
  });
  return codes;
}

function emptyPlanes({ bands, width, height }: Cells): Planes {
  const stride = width + 2;
  const length = stride * (height + 2);
  const [u, v = null] = bands.map(() => new Float64Array(length));
  return { stride, weights: new Uint8Array(length), u, v };
}

function fillRow(
  { stride, weights, u, v }: Planes,
  { bands: [first, second], width }: Cells,
  row: number,
  coding: Coding,
): void {
  let target = (row + 1) * stride + 1;
  for (let cell = row * width, end = cell + width; cell < end; cell++, target++) {
    const code = first[cell];
    if (!code) continue;
    weights[target] = 1;
    u[target] = fromCode(coding, code);
    if (v) v[target] = fromCode(coding, second[cell]);
  }
}

function firstPixels(across: Float64Array, cellCount: number): Int32Array {
  let pixel = 0;
  return new Int32Array(2 * cellCount).map((_, half) => {
    while (across[pixel] < half / 2) pixel++;
    return pixel;
  });
}

/**
 * One row's pixels between the centres of two cells. At each centre the rows above and below are
 * blended once, and serve the pixels on both sides of it.
 */
function blendBetween(
  { stride, weights, u, v }: Planes,
  { starts, shares }: Columns,
  { step, offset, log }: Coding,
  down: number,
  first: number,
  last: number,
  target: Uint16Array,
): void {
  const { log10, sqrt } = Math;
  const rounding = 0.5 - offset;
  const below = down % 1;
  const above = 1 - below;
  const isOwnAbove = below < 0.5;
  let [westValid, westWeight, westU, westV] = [0, 0, 0, 0];
  for (let cell = first, upper = Math.floor(down) * stride + first; cell <= last; cell++, upper++) {
    const lower = upper + stride;
    const upperValid = weights[upper];
    const lowerValid = weights[lower];
    if (!upperValid && !lowerValid && !westWeight) continue;
    const valid = isOwnAbove ? upperValid : lowerValid;
    const weight = upperValid === lowerValid ? upperValid : upperValid ? above : below;
    const eastU = u[upper] * above + u[lower] * below;
    const eastV = v ? v[upper] * above + v[lower] * below : 0;
    const weightRise = weight - westWeight;
    const rise = eastU - westU;
    const edge = 2 * cell - 1;
    const end = cell > first ? starts[edge + valid] : 0;
    for (let pixel = end && starts[edge - westValid]; pixel < end; pixel++) {
      const share = shares[pixel];
      let value = westU + rise * share;
      if (v) {
        const northward = westV + (eastV - westV) * share;
        value = sqrt(value * value + northward * northward);
      }
      value /= weightRise ? westWeight + weightRise * share : weight;
      target[pixel] = (log ? log10(value) : value) / step + rounding;
    }
    westValid = valid;
    westWeight = weight;
    westU = eastU;
    westV = eastV;
  }
}
