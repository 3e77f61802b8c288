import type { Cells } from "../grid/cells";
import type { Coding } from "../grid/codes";
import { turnToSpeed } from "../grid/shown";
import { eachRow, type Work } from "../work";

/** Where each column and each row of pixels has its centre, in cells of one level. */
export type Centres = { x: Float64Array; y: Float64Array };

/** Gives each pixel the code of the cell under its centre. */
export function* pickNearest(cells: Cells, { x, y }: Centres, coding: Coding): Work<Uint16Array> {
  yield* turnToSpeed(cells, coding);
  const rowOf = (row: number): Uint16Array =>
    cells.bands[0].subarray(row * cells.width, (row + 1) * cells.width);

  const width = x.length;
  const codes = new Uint16Array(width * y.length);
  const allColumns = new Int32Array(x.map((centre) => Math.floor(centre) - cells.left));
  const inside = (column: number): boolean => column >= 0 && column < cells.width;
  const columns = allColumns.filter(inside);
  if (columns.length === 0) return codes;
  const firstPixel = allColumns.findIndex(inside);
  const pixelPerCell =
    columns.length === cells.width && columns.every((column, at) => column === at);

  yield* eachRow({ width, height: y.length }, (row) => {
    const sourceRow = Math.floor(y[row]) - cells.top;
    if (sourceRow < 0 || sourceRow >= cells.height) return;
    const start = row * width + firstPixel;
    if (pixelPerCell) codes.set(rowOf(sourceRow), start);
    else pickColumns(rowOf(sourceRow), columns, codes.subarray(start));
  });
  return codes;
}

function pickColumns(source: Uint16Array, columns: Int32Array, target: Uint16Array): void {
  for (let at = 0, count = columns.length; at < count; at++) target[at] = source[columns[at]];
}
