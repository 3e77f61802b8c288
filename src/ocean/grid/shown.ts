import { eachRow, type Work } from "../work";
import type { Cells } from "./cells";
import { MISSING, type Coding } from "./codes";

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

/** Turns currents into their speed, and leaves any other layer as it is. */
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
