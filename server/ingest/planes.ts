import type { Axes } from "./cf/axes";
import { readUnpacked } from "./cf/packing";
import { conversionFrom, type Conversion, type Quantity } from "./cf/units";
import { evenOut, type Cut } from "./cut";
import { textOf, type Slice, type Variable } from "./netcdf/dataset";
import type { QualityFlag } from "./product";

/** Which cells of a variable to read. */
export type Selection = { axes: Axes; cut: Cut; step: number; flags?: QualityFlag[] };

const AS_STORED: Conversion = { scale: 1, offset: 0 };

/** Some producers give the units only in brackets, at the end of the long name. */
export function unitsOf(variable: Variable, quantity: Quantity): string {
  const [, bracketed = ""] = /[([]([^([]+)[)\]]$/.exec(textOf(variable, "long_name")) ?? [];
  const stated = ["units", "Units", "unit"].map((name) => textOf(variable, name)).find(Boolean);
  return stated ?? (conversionFrom(bracketed, quantity) ? bracketed : "");
}

export function conversionOf(variable: Variable, quantity: Quantity, assumed = ""): Conversion {
  const units = unitsOf(variable, quantity) || assumed;
  const conversion = conversionFrom(units, quantity);
  if (conversion) return conversion;
  if (!units) throw new Error(`${variable.name} has no units`);
  throw new Error(`${variable.name} has unknown units for a ${quantity}: "${units}"`);
}

/**
 * One level of one time step in our units, row by row from the north-west, NaN where missing or
 * flagged as bad.
 */
export function readPlane(
  variable: Variable,
  selection: Selection,
  level: number,
  conversion: Conversion,
): Float32Array {
  const plane = readCells(variable, selection, level, conversion);
  for (const flag of selection.flags ?? []) {
    readCells(flag.variable, selection, level, AS_STORED).forEach((grade, cell) => {
      if (flag.isBad(grade)) plane[cell] = NaN;
    });
  }
  return evenOut(plane, selection.cut, conversion.isAngle);
}

function readCells(
  variable: Variable,
  { axes, cut: { rows, columns }, step }: Selection,
  level: number,
  { scale, offset }: Conversion,
): Float32Array {
  const placeOf = (axis?: Variable): number =>
    variable.dimensions.indexOf(axis?.dimensions[0] ?? "");
  const down = sliceAround(rows);
  const across = sliceAround(columns);
  const slices = variable.dimensions.map((_, place) => {
    if (place === placeOf(axes.latitude)) return down;
    if (place === placeOf(axes.longitude)) return across;
    if (place === placeOf(axes.time)) return { start: step, count: 1 };
    return { start: place === placeOf(axes.depth) ? level : 0, count: 1 };
  });
  const valueAt = readUnpacked(variable, slices);

  const isRowByRow = placeOf(axes.latitude) < placeOf(axes.longitude);
  const rowStride = isRowByRow ? across.count : 1;
  const columnStride = isRowByRow ? 1 : down.count;
  const columnStarts = Int32Array.from(columns, (column) => (column - across.start) * columnStride);
  const plane = new Float32Array(rows.length * columns.length);
  for (let row = 0, cell = 0; row < rows.length; row++) {
    const rowStart = (rows[row] - down.start) * rowStride;
    for (let column = 0; column < columns.length; column++) {
      plane[cell++] = valueAt(rowStart + columnStarts[column]) * scale + offset;
    }
  }
  return plane;
}

function sliceAround(indices: number[]): Slice {
  const start = indices.reduce((a, b) => Math.min(a, b));
  return { start, count: indices.reduce((a, b) => Math.max(a, b)) - start + 1 };
}
