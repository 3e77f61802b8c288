import { numbersOf, type Dataset, type StoredValues, type Variable } from "./dataset";

/**
 * GMT's older grids, in which GEBCO and ETOPO were long given out, hold one flat list of cells from
 * the north-west, and the ends of the axes. This gives them axes, and leaves any other file alone.
 */
export function unflattenGmt(dataset: Dataset): Dataset {
  const [z, ...pairs] = ["z", "x_range", "y_range", "dimension"].map((wanted) =>
    dataset.variables.find(({ name, shape }) => name === wanted && shape.length === 1),
  );
  if (!z || pairs.some((pair) => pair?.shape[0] !== 2)) return dataset;
  const [[west, east], [south, north], [width, height]] = pairs.map((pair) =>
    pair!.read([{ start: 0, count: 2 }]),
  );
  if (width < 1 || width * height !== z.shape[0]) {
    throw new Error(
      `the GMT grid is damaged: it has ${z.shape[0]} cells, not ${width} × ${height}`,
    );
  }

  // With an offset of 1 the ranges end at the cells' edges, and otherwise at their centres.
  const [offset = 0] = [...numbersOf(z, "node_offset"), ...numbersOf(dataset, "node_offset")];
  const axis = (name: string, from: number, to: number, length: number): Variable => ({
    name,
    dimensions: [name],
    shape: [length],
    attributes: new Map(),
    read: ([{ start, count }]) =>
      Float64Array.from(
        { length: count },
        (_, index) => from + ((to - from) * (start + index + offset / 2)) / (length - 1 + offset),
      ),
  });
  const cells: Variable = {
    ...z,
    dimensions: ["lat", "lon"],
    shape: [height, width],
    read([rows, { start, count }]) {
      const readRow = (row: number): StoredValues =>
        z.read([{ start: (rows.start + row) * width + start, count }]);
      const Values = readRow(0).constructor as Float64ArrayConstructor;
      const values = new Values(rows.count * count);
      for (let row = 0; row < rows.count; row++) values.set(readRow(row), row * count);
      return values;
    },
  };
  const axes = [axis("lat", north, south, height), axis("lon", west, east, width)];
  return { ...dataset, variables: [cells, ...axes] };
}
