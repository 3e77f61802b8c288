import * as hdf5 from "h5wasm/node";
import type { Attribute, Dataset, Slice, StoredValues, Variable } from "./dataset";

const TYPE_CLASS = { integer: 0, float: 1, text: 3 };

/** Filters up to this number are part of HDF5. The rest, such as zstd, are plug-ins. */
const LAST_BUILT_IN_FILTER = 6;

const BARE_DIMENSION = "This is a netCDF dimension but not a netCDF variable";

/**
 * Opens a NetCDF-4 file. A variable inside a group is named by its path. `onOpen` is called before
 * the contents are listed, which in a damaged file may never end.
 */
export async function openHdf5(path: string, onOpen?: () => void): Promise<Dataset> {
  (await hdf5.ready).activate_throwing_error_handler();
  const file = orDamaged(() => new hdf5.File(path, "r"));
  onOpen?.();
  try {
    return orDamaged(() => ({
      attributes: toAttributes(file.attrs),
      variables: file
        .paths()
        .map((name) => file.get(name))
        .filter(isNumericVariable)
        .map(toVariable),
      close: () => file.close(),
    }));
  } catch (error) {
    file.close();
    throw error;
  }
}

// HDF5's own errors are a page of C call stack.
function orDamaged<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw new Error("the NetCDF-4 file is cut short or damaged", { cause: error });
  }
}

function isNumeric({ type }: hdf5.Metadata): boolean {
  return type === TYPE_CLASS.integer || type === TYPE_CLASS.float;
}

function isNumericVariable(entity: hdf5.Entity | null): entity is hdf5.Dataset {
  return (
    entity instanceof hdf5.Dataset &&
    isNumeric(entity.metadata) &&
    !entity.get_scale_name()?.startsWith(BARE_DIMENSION)
  );
}

function toVariable(stored: hdf5.Dataset): Variable {
  const nameOf = (path: string): string => path.replace(/^\/+/, "");
  const shape = stored.shape ?? [];
  return {
    name: nameOf(stored.path),
    // An axis is its own dimension, and has no scale attached.
    dimensions: shape.map((_, index) =>
      nameOf(stored.get_attached_scales(index)[0] ?? stored.path),
    ),
    shape,
    attributes: toAttributes(stored.attrs),
    read: (slices) => readSlices(stored, slices),
  };
}

function toAttributes(entries: Record<string, hdf5.Attribute>): Map<string, Attribute> {
  const attributes = new Map<string, Attribute>();
  for (const [name, entry] of Object.entries(entries)) {
    const { type } = entry.metadata;
    if (type === TYPE_CLASS.text) {
      attributes.set(name, [entry.json_value].flat().join(" "));
    } else if (isNumeric(entry.metadata)) {
      const values = [entry.json_value ?? []].flat().map(Number);
      attributes.set(name, { values, isFloat: type === TYPE_CLASS.float });
    }
  }
  return attributes;
}

function readSlices(stored: hdf5.Dataset, slices: Slice[]): StoredValues {
  const plugin = stored.filters.find(({ id }) => id > LAST_BUILT_IN_FILTER);
  if (plugin) {
    const filter = plugin.name.split(/[\s;:]/)[0] || plugin.id;
    throw new Error(
      `the compression filter "${filter}" is not supported: rewrite the file with deflate`,
    );
  }
  return orDamaged(() => {
    const ranges = slices.map(({ start, count }): [number, number] => [start, start + count]);
    const values = slices.length > 0 ? stored.slice(ranges) : Float64Array.of(Number(stored.value));
    const isWide = values instanceof BigInt64Array || values instanceof BigUint64Array;
    const numbers = isWide ? Float64Array.from(values, Number) : (values as StoredValues);
    // h5wasm quietly shortens a slice that reaches past what was written.
    const expected = slices.reduce((total, { count }) => total * count, 1);
    if (numbers.length !== expected) throw new RangeError(`${stored.path} is incomplete`);
    return numbers;
  });
}
