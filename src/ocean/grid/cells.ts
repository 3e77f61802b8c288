import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";
import { eachRow, type Work } from "../work";
import { STRIP_ROWS, type CellRect } from "./levels";

/** Cells are 16-bit codes. 0 is missing; any other means (code + offset) × step, or 10 to that. */
export type Coding = { step: number; offset: number; log: boolean };

export const MISSING = 0;
export const CODE_COUNT = 65_536;

export function codingOf(layerId: LayerId, codesPerStep = 1): Coding {
  const { log, possible } = LAYERS[layerId];
  const step = LAYERS[layerId].step / codesPerStep;
  return { step, log, offset: Math.round(toCode({ step, log, offset: 0 }, possible.min)) - 1 };
}

/** Not rounded, so that a threshold can fall between two codes. */
export function toCode({ step, offset, log }: Coding, value: number): number {
  return (log ? Math.log10(value) : value) / step - offset;
}

export function fromCode({ step, offset, log }: Coding, code: number): number {
  // Dividing gives 28.15 where multiplying by 0.01 gives 28.150000000000002.
  const scaled = (code + offset) / (1 / step);
  return log ? 10 ** scaled : scaled;
}

export function bandCount(layerId: LayerId): number {
  return LAYERS[layerId].bands.length;
}

/** A block of cells as codes, row by row. `ages` is null when every cell is of the grid's date. */
export type Cells = CellRect & { bands: Uint16Array[]; ages: Uint8Array | null };

export function emptyCells(rect: CellRect, bandCount: number, withAges: boolean): Cells {
  const { left, top, width, height } = rect;
  const bands: Uint16Array[] = [];
  while (bands.length < bandCount) bands.push(new Uint16Array(width * height));
  return {
    left,
    top,
    width,
    height,
    bands,
    ages: withAges ? new Uint8Array(width * height) : null,
  };
}

/** Copies the cells that two blocks of one level share. */
export function copyCells(from: Cells, to: Cells): void {
  const left = Math.max(from.left, to.left);
  const top = Math.max(from.top, to.top);
  const width = Math.min(from.left + from.width, to.left + to.width) - left;
  const height = Math.min(from.top + from.height, to.top + to.height) - top;

  function copyPlane<Plane extends Uint8Array | Uint16Array>(source: Plane, target: Plane): void {
    let read = (top - from.top) * from.width + left - from.left;
    let write = (top - to.top) * to.width + left - to.left;
    for (let row = 0; row < height; row++, read += from.width, write += to.width) {
      target.set(source.subarray(read, read + width), write);
    }
  }

  from.bands.forEach((band, index) => copyPlane(band, to.bands[index]));
  if (from.ages && to.ages) copyPlane(from.ages, to.ages);
}

export function cutStrips<Plane extends Uint8Array | Uint16Array>(
  plane: Plane,
  width: number,
): Plane[] {
  const size = width * STRIP_ROWS;
  return Array.from(
    { length: Math.ceil(plane.length / size) },
    (_, strip) => plane.subarray(strip * size, (strip + 1) * size) as Plane,
  );
}

/** A gap's end is looked for at steps of this many cells. */
const GAP_STEP = 8;

/**
 * Visits stretches that hold all of a row's zeros, and a few cells more. The engine's own search
 * passes over the rest, many times faster than a loop does without a JIT.
 */
export function eachGap(
  row: Uint8Array | Uint16Array,
  visit: (start: number, end: number) => void,
): void {
  for (let next = row.indexOf(MISSING); next >= 0;) {
    const start = next;
    let end = start;
    while (next === end) next = row.indexOf(MISSING, (end += GAP_STEP));
    visit(start, Math.min(end, row.length));
  }
}

/** Of a layer's bands, those that make its value: a vector's two parts, or else the first alone. */
export function valueBands<Band>(layerId: LayerId, bands: Band[]): Band[] {
  return bands.slice(0, LAYERS[layerId].bands[0] === "u" ? 2 : 1);
}

// Both steps rewrite the first band, which is the one that is drawn and counted.

/** Makes missing the cells that were seen before the grid's date. */
export function* hideOlder(cells: Cells): Work<void> {
  const { ages, width, bands } = cells;
  if (!ages) return;
  yield* eachRow(cells, (row) => hideOlderIn(bands[0], ages, row * width, (row + 1) * width));
}

function hideOlderIn(codes: Uint16Array, ages: Uint8Array, start: number, end: number): void {
  for (let cell = start; cell < end; cell++) if (ages[cell]) codes[cell] = MISSING;
}

/** Turns a vector into its speed, and leaves any other layer as it is. */
export function* turnToSpeed(cells: Cells, coding: Coding): Work<void> {
  const { width, bands } = cells;
  if (bands.length === 1) return;
  yield* eachRow(cells, (row) => turnToSpeedIn(bands, coding, row * width, (row + 1) * width));
}

function turnToSpeedIn(
  [eastward, northward]: Uint16Array[],
  { offset }: Coding,
  start: number,
  end: number,
): void {
  for (let cell = start; cell < end; cell++) {
    if (!eastward[cell]) continue;
    const u = eastward[cell] + offset;
    const v = northward[cell] + offset;
    eastward[cell] = Math.sqrt(u * u + v * v) - offset + 0.5;
  }
}
