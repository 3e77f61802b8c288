import { NetCDFReader, type Attribute as HeaderAttribute, type Header } from "netcdfjs";
import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import type { Attribute, Dataset, Slice, StoredValues, Variable } from "./dataset";

const MAX_HEADER_BYTES = 4 * 1024 * 1024;

const ARRAY_TYPES = {
  byte: Int8Array,
  char: Uint8Array,
  short: Int16Array,
  int: Int32Array,
  float: Float32Array,
  double: Float64Array,
};

type TypeName = keyof typeof ARRAY_TYPES;

/** Where a variable's values lie in the file. Strides are in bytes. */
type Layout = { type: TypeName; offset: number; shape: number[]; strides: number[] };

/**
 * Opens a NetCDF-3 file. netcdfjs parses the header, but it loads whole variables into plain
 * arrays, so values are read here, straight from the disk.
 */
export function openClassic(path: string): Dataset {
  const file = openSync(path, "r");
  try {
    const header = readHeader(file);
    const variables = (header.variables ?? [])
      .filter(({ type }) => type !== "char")
      .map((entry): Variable => {
        const layout = layOut(entry, header);
        checkComplete(file, layout);
        return {
          name: entry.name,
          dimensions: entry.dimensions.map((id) => header.dimensions[id].name),
          shape: layout.shape,
          attributes: toAttributes(entry.attributes),
          read: (slices) => readSlices(file, layout, slices),
        };
      });
    const attributes = toAttributes(header.globalAttributes);
    return { attributes, variables, close: () => closeSync(file) };
  } catch (error) {
    closeSync(file);
    if (error instanceof RangeError || error instanceof TypeError) {
      throw new Error("the NetCDF header is cut short or damaged", { cause: error });
    }
    throw error;
  }
}

function readHeader(file: number): Header {
  const start = new Uint8Array(Math.min(fstatSync(file).size, MAX_HEADER_BYTES));
  readSync(file, start, { position: 0 });
  return new NetCDFReader(start).header;
}

function toAttributes(entries: HeaderAttribute[]): Map<string, Attribute> {
  return new Map(entries.map((entry) => [entry.name, toAttribute(entry)]));
}

// netcdfjs gives text a character a byte, and bytes without their sign.
function toAttribute({ type, value }: HeaderAttribute): Attribute {
  if (typeof value === "string") return Buffer.from(value, "latin1").toString();
  const values = [value].flat();
  return {
    values: type === "byte" ? [...Int8Array.from(values)] : values,
    isFloat: type === "float" || type === "double",
  };
}

function layOut(entry: Header["variables"][number], header: Header): Layout {
  const { dimensions, recordDimension, variables } = header;
  const type = entry.type as TypeName;
  const shape = entry.dimensions.map((id) => dimensions[id].size || recordDimension.length);
  const strides = shape.map((_, index) =>
    shape.slice(index + 1).reduce((a, b) => a * b, ARRAY_TYPES[type].BYTES_PER_ELEMENT),
  );
  // Records interleave, padded to four bytes, unless there is only one record variable.
  if (entry.record && variables.some((other) => other.record && other !== entry)) {
    strides[0] = recordDimension.recordStep ?? 0;
  }
  return { type, offset: entry.offset, shape, strides };
}

function checkComplete(file: number, { type, offset, shape, strides }: Layout): void {
  if (shape.includes(0)) return;
  const last = shape.reduce((sum, length, index) => sum + (length - 1) * strides[index], offset);
  const needed = last + ARRAY_TYPES[type].BYTES_PER_ELEMENT;
  const { size } = fstatSync(file);
  if (size < needed) throw new Error(`the file is cut short: it has ${size} of ${needed} bytes`);
}

function readSlices(file: number, layout: Layout, slices: Slice[]): StoredValues {
  const { type, offset, strides } = layout;
  const size = ARRAY_TYPES[type].BYTES_PER_ELEMENT;
  const first = slices.reduce((sum, { start }, index) => sum + start * strides[index], offset);
  const runs = slices
    .map(({ count }, index) => ({ count, stride: strides[index] }))
    .filter(({ count }) => count > 1);
  const single = { count: 1, stride: size };
  // A record axis has whole planes between its values, so each of them is a read of its own.
  const [rows = single, columns = single] = runs[0]?.stride === size ? [single, ...runs] : runs;

  const values = new ARRAY_TYPES[type](rows.count * columns.count);
  const step = columns.stride / size;
  const span = new ARRAY_TYPES[type]((columns.count - 1) * step + 1);
  for (let row = 0, filled = 0; row < rows.count; row++) {
    readSync(file, span, { position: first + row * rows.stride });
    swapFromBigEndian(span);
    for (let index = 0; index < span.length; index += step) values[filled++] = span[index];
  }
  return values;
}

function swapFromBigEndian({ buffer, BYTES_PER_ELEMENT: size }: StoredValues): void {
  if (size === 2) Buffer.from(buffer).swap16();
  if (size === 4) Buffer.from(buffer).swap32();
  if (size === 8) Buffer.from(buffer).swap64();
}
