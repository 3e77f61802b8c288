import { REGION } from "@/ocean/region";
import type { Variable } from "../netcdf/dataset";
import { readAxis } from "./packing";

export type Horizontals = { latitude: Variable; longitude: Variable };

/** In degrees: about 100 m. */
const STRAIGHT_WITHIN = 1e-3;

/** The same meridian, on the turn of the globe that holds the region. */
export function nearRegion(longitude: number): number {
  return longitude - 360 * Math.round((longitude - REGION.west) / 360);
}

/**
 * Ocean models give each cell a position of its own, since their grids bend in the Arctic. Where
 * the rows follow parallels and the columns meridians within the region, these are its two axes.
 */
export function straighten({ latitude, longitude }: Horizontals): Horizontals {
  const dimensions = latitude.dimensions.slice(-2);
  const orders =
    latitude.dimensions.join() === longitude.dimensions.join()
      ? [dimensions, dimensions.toReversed()]
      : [];
  for (const [down, across] of orders) {
    const latitudes = readAxis(lineOf(latitude, down, 0));
    const rows = indicesWithin(latitudes, REGION.south, REGION.north);
    const longitudes = readAxis(lineOf(longitude, across, rows[0]));
    const columns = indicesWithin(longitudes.map(nearRegion), REGION.west, REGION.east);
    if (isStraight(latitude, down, rows, columns) && isStraight(longitude, across, columns, rows)) {
      return {
        latitude: lineOf(latitude, down, columns[0]),
        longitude: lineOf(longitude, across, rows[0]),
      };
    }
  }
  const { name } = latitude.shape.length > 1 ? latitude : longitude;
  throw new Error(
    `the axis ${name} is two-dimensional, and curved or rotated: regrid the file to regular latitudes and longitudes`,
  );
}

/** A variable's values along one dimension, at an index of the other. */
function lineOf(variable: Variable, dimension: string, index: number): Variable {
  const { dimensions, shape } = variable;
  const along = dimensions.indexOf(dimension);
  return {
    ...variable,
    dimensions: [dimension],
    shape: [shape[along]],
    read: ([slice]) =>
      variable.read(
        shape.map((length, place) =>
          place === along ? slice : { start: Math.min(index, length - 1), count: 1 },
        ),
      ),
  };
}

/** All of them if none is within, so that such a file is refused for lying outside the region. */
function indicesWithin(values: number[], low: number, high: number): number[] {
  const all = [...values.keys()];
  const within = all.filter((index) => values[index] >= low && values[index] <= high);
  return within.length > 0 ? within : all;
}

/** Whether the first, middle and last of some lines agree at the given places. */
function isStraight(axis: Variable, dimension: string, places: number[], lines: number[]): boolean {
  const [first, ...others] = [0, lines.length >> 1, lines.length - 1].map((at) =>
    readAxis(lineOf(axis, dimension, lines[at])),
  );
  return others.every((line) =>
    places.every((place) => Math.abs(line[place] - first[place]) <= STRAIGHT_WITHIN),
  );
}
