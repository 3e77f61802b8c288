import { STRIP_ROWS, type CellRect } from "./levels";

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
