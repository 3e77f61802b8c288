export type Attribute = string | { values: number[]; isFloat: boolean };

type Described = { attributes: Map<string, Attribute> };

export type StoredValues =
  | Int8Array
  | Uint8Array
  | Int16Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

export type Slice = { start: number; count: number };

export type Variable = Described & {
  name: string;
  dimensions: string[];
  shape: number[];
  /** Reads a line or a plane as it is stored: one slice a dimension, the last varying fastest. */
  read: (slices: Slice[]) => StoredValues;
};

/** An open NetCDF file of either kind. It lists only variables that hold numbers. */
export type Dataset = Described & { variables: Variable[]; close: () => void };

/** An attribute's text, or "" where there is none. */
export function textOf({ attributes }: Described, name: string): string {
  const attribute = attributes.get(name) ?? "";
  if (typeof attribute !== "string") return attribute.values.join(" ");
  return attribute.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** An attribute's numbers. Some producers write them as text. */
export function numbersOf({ attributes }: Described, name: string): number[] {
  const attribute = attributes.get(name) ?? "";
  if (typeof attribute !== "string") return attribute.values;
  return attribute
    .split(/[\s,]+/)
    .map(parseFloat)
    .filter(Number.isFinite);
}
