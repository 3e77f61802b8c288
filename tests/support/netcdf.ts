import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { temporaryFolder } from "./cli";

type Numbers = Int8Array | Int16Array | Int32Array | Float32Array | Float64Array;

/** A plain number is stored as a double, and `undefined` is left out. */
export type Attributes = Record<string, string | number | Numbers | undefined>;

export type MadeVariable = { dimensions: string[]; values: Numbers; attributes?: Attributes };

export type MadeFile = {
  dimensions: Record<string, number>;
  variables: Record<string, MadeVariable>;
  attributes?: Attributes;
  unlimited?: string;
};

const TYPES = [null, Int8Array, Buffer, Int16Array, Int32Array, Float32Array, Float64Array];
const TAG = { dimensions: 10, variables: 11, attributes: 12 };

function bigEndian(values: Numbers | Buffer) {
  const bytes = Buffer.alloc(Math.ceil(values.byteLength / 4) * 4);
  bytes.set(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
  const size = values.BYTES_PER_ELEMENT;
  return size === 1 ? bytes : bytes[`swap${(size * 8) as 16 | 32 | 64}`]();
}

const words = (...numbers: number[]) => bigEndian(Int32Array.from(numbers));
const typeOf = (values: object) => TYPES.findIndex((type) => type && values instanceof type);
const label = (name: string) => [words(Buffer.byteLength(name)), bigEndian(Buffer.from(name))];
const list = (tag: number, items: Buffer[][]) => [
  words(items.length && tag, items.length),
  ...items.flat(),
];

function attributeList(attributes: Attributes = {}) {
  const items = Object.entries(attributes).flatMap(([name, given]) => {
    if (given === undefined) return [];
    const numbers = typeof given === "number" ? Float64Array.of(given) : given;
    const values = typeof numbers === "string" ? Buffer.from(numbers) : numbers;
    return [[...label(name), words(typeOf(values), values.length), bigEndian(values)]];
  });
  return list(TAG.attributes, items);
}

/** The bytes of a NetCDF-3 classic file. */
export function netcdfBytes({ dimensions, variables, attributes, unlimited }: MadeFile) {
  const records = unlimited ? dimensions[unlimited] : 0;
  const entries = Object.entries(variables).map(([name, variable]) => {
    const isRecord = unlimited !== undefined && variable.dimensions[0] === unlimited;
    const length = variable.values.length / (isRecord ? records : 1);
    const parts = Array.from({ length: isRecord ? records : 1 }, (_, index) =>
      bigEndian(variable.values.subarray(index * length, (index + 1) * length)),
    );
    return { ...variable, name, isRecord, parts };
  });
  const body = entries.filter(({ isRecord }) => !isRecord).map(({ parts }) => parts[0]);
  for (let record = 0; record < records; record++) {
    body.push(...entries.filter(({ isRecord }) => isRecord).map(({ parts }) => parts[record]));
  }
  const offsetOf = (part: Buffer) =>
    body.slice(0, body.indexOf(part as never)).reduce((sum, { length }) => sum + length, 0);

  const names = Object.keys(dimensions);
  const sizes = names.map((name) => [
    ...label(name),
    words(name === unlimited ? 0 : dimensions[name]),
  ]);
  const header = (length: number) => {
    const described = entries.map((entry) => [
      ...label(entry.name),
      words(entry.dimensions.length, ...entry.dimensions.map((name) => names.indexOf(name))),
      ...attributeList(entry.attributes),
      words(typeOf(entry.values), entry.parts[0].length, length + offsetOf(entry.parts[0])),
    ]);
    return Buffer.concat([
      Buffer.from("CDF\x01"),
      words(records),
      ...list(TAG.dimensions, sizes),
      ...attributeList(attributes),
      ...list(TAG.variables, described),
    ]);
  };
  return Buffer.concat([header(header(0).length), ...body]);
}

/** Writes a file into a new temporary folder, and returns its path. */
export function saveFile(content: MadeFile | Uint8Array, name = "made-up.nc") {
  const path = join(temporaryFolder(), name);
  writeFileSync(path, content instanceof Uint8Array ? content : netcdfBytes(content));
  return path;
}
