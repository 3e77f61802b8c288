import { openDataFolder } from "@server/dataFolder";
import { ingestFile, type IngestOptions } from "@server/ingest/ingestFile";
import { temporaryFolder } from "@tests/support/cli";
import { saveFile, type Attributes, type MadeFile } from "@tests/support/netcdf";
import { readingAt } from "../grids/folder";

type Axis = { values: number[]; attributes?: Attributes };

type Gridded = {
  value: (at: Record<string, number>) => number;
  attributes?: Attributes;
  type?: Int8ArrayConstructor | Int16ArrayConstructor | Float64ArrayConstructor;
};

export const steps = (first: number, step: number, length: number) =>
  Array.from({ length }, (_, index) => first + index * step);

export const axis = (values: number[], units?: string, attributes?: Attributes): Axis => ({
  values,
  attributes: { units, ...attributes },
});

export const time = axis([14.5], "days since 2026-01-01");
export const lat = axis(steps(-1, 1, 22), "degrees_north");
export const lon = axis(steps(-97, 1, 23), "degrees_east");

/** Reads 21.8 at 3°N 90°W and 27.6 at 15°N 80°W. */
export const slope = (north: number, east: number) => 20 + 0.4 * north + 0.1 * (east + 96);

export const sst: Gridded = { value: (at) => slope(at.lat, at.lon), attributes: { units: "degC" } };

/** A file whose variables lie on all of its axes, in the order given. */
export function gridded(
  fields: Record<string, Gridded>,
  axes: Record<string, Axis> = { time, lat, lon },
): MadeFile {
  const file: MadeFile = { dimensions: {}, variables: {} };
  let cells: Record<string, number>[] = [{}];
  for (const [name, { values, attributes }] of Object.entries(axes)) {
    file.dimensions[name] = values.length;
    file.variables[name] = { dimensions: [name], values: Float64Array.from(values), attributes };
    cells = cells.flatMap((cell) => values.map((value) => ({ ...cell, [name]: value })));
  }
  for (const [name, { value, attributes, type = Float32Array }] of Object.entries(fields)) {
    const values = new type(cells.map(value));
    file.variables[name] = { dimensions: Object.keys(axes), values, attributes };
  }
  return file;
}

/** Ingests a file into an empty folder, as standard SST unless told otherwise. */
export async function ingestAlone(
  file: MadeFile | Uint8Array | string,
  given: Partial<IngestOptions> = {},
) {
  const options: IngestOptions = { layerId: "sst", variant: "standard", ...given };
  const data = openDataFolder(temporaryFolder());
  const publication = await ingestFile(
    data,
    typeof file === "string" ? file : saveFile(file),
    options,
  );
  const at = (north = 3, east = -90) => readingAt(data, options, north, east);
  return { ...publication, data, at };
}
