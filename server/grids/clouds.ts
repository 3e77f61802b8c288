import { boundsOf, columnAt, rowAt } from "@/ocean/grid/geometry";
import type { Field, Geometry } from "@/ocean/grid/types";

/** Two days share cells if their edges agree to this part of a cell. */
const ALIGNMENT = 0.05;

/**
 * Fills a field's gaps, in place, with what an earlier day saw in the very same cells. Call it
 * with the newest day first. A day on other cells is passed over: nothing is interpolated.
 */
export function fillGaps(field: Field, earlier: Field, age: number): void {
  const origin = originIn(field.geometry, earlier.geometry);
  if (!origin) return;
  const { width, height } = field.geometry;
  const right = Math.min(width, origin.left + earlier.geometry.width);
  const bottom = Math.min(height, origin.top + earlier.geometry.height);
  const [values] = field.bands;
  const [seen] = earlier.bands;

  for (let row = Math.max(origin.top, 0); row < bottom; row++) {
    const earlierRow = (row - origin.top) * earlier.geometry.width - origin.left;
    for (let column = Math.max(origin.left, 0); column < right; column++) {
      const cell = row * width + column;
      if (!Number.isNaN(values[cell]) || Number.isNaN(seen[earlierRow + column])) continue;
      values[cell] = seen[earlierRow + column];
      (field.ages ??= new Uint8Array(values.length))[cell] = age;
    }
  }
}

/** The column and row of `base` where the other starts, or null if their cells differ. */
function originIn(base: Geometry, other: Geometry): { left: number; top: number } | null {
  const { west, north, east, south } = boundsOf(other);
  const left = Math.round(columnAt(base, west));
  const top = Math.round(rowAt(base, north));
  const misfits = [
    columnAt(base, west) - left,
    columnAt(base, east) - (left + other.width),
    rowAt(base, north) - top,
    rowAt(base, south) - (top + other.height),
  ];
  return misfits.every((misfit) => Math.abs(misfit) <= ALIGNMENT) ? { left, top } : null;
}
