import { numbersOf, textOf, type Slice, type StoredValues, type Variable } from "../netcdf/dataset";

const MAX_AXIS_LENGTH = 1_000_000;
const RANGE_SAMPLES = 20_000;
const MOST_FLAG_CODES = 8;

/** What the NetCDF library leaves in unwritten cells of a variable with no `_FillValue`. */
const DEFAULT_FILLS = new Map<unknown, number>([
  [Int16Array, -32_767],
  [Uint16Array, 65_535],
  [Int32Array, -2_147_483_647],
  [Uint32Array, 4_294_967_295],
  [Float32Array, 9.969209968386869e36],
  [Float64Array, 9.969209968386869e36],
]);

/** Reads some cells, and returns a lookup of their values in the variable's units, NaN if missing. */
export function readUnpacked(variable: Variable, slices: Slice[]): (index: number) => number {
  const stored = variable.read(slices);
  const isFloat = stored instanceof Float32Array || stored instanceof Float64Array;
  const wrap = isFloat ? 0 : unsignedWrap(variable, stored);
  const unsigned = (value: number): number => (value < 0 ? value + wrap : value);
  // A fill or limit is often declared at another precision than its variable's.
  const comparable = isFloat ? Math.fround : unsigned;

  const [scale = 1] = numbersOf(variable, "scale_factor");
  const [offset = 0] = numbersOf(variable, "add_offset");
  const [fill = DEFAULT_FILLS.get(stored.constructor) ?? NaN] = numbersOf(variable, "_FillValue");
  const fills = [fill, ...numbersOf(variable, "missing_value")].map(comparable);

  // The valid range is in stored units, unless its type shows that it is in unpacked ones.
  const { limits, areFloats } = validRange(variable);
  const limitsUnpacked = areFloats && !isFloat;
  const [low = -Infinity, high = Infinity] = limits.map((limit) =>
    limit === undefined || limitsUnpacked ? limit : comparable(limit),
  );
  const isPackedRange = !isFloat && !areFloats && scale !== 1 && limits.some(Number.isFinite);
  const isOutside = (raw: number): boolean => (raw < low || raw > high) && !fills.includes(raw);
  const isLeftOver = isPackedRange && rejectsData(stored, (raw) => isOutside(unsigned(raw)));
  const [min, max] = isLeftOver ? [-Infinity, Infinity] : [low, high];

  return (index) => {
    const raw = unsigned(stored[index]);
    const value = raw * scale + offset;
    const limited = limitsUnpacked ? value : comparable(raw);
    return limited < min || limited > max || fills.includes(comparable(raw)) ? NaN : value;
  };
}

/**
 * Tools that pack a file anew leave the valid range of the old packing behind. A true range shuts
 * out a few codes, such as one for land. A left-over one shuts out much of the field.
 */
function rejectsData(stored: StoredValues, isRejected: (raw: number) => boolean): boolean {
  const rejected = new Set<number>();
  const all = new Set<number>();
  const stride = Math.ceil(stored.length / RANGE_SAMPLES);
  for (let index = 0; index < stored.length; index += stride) {
    all.add(stored[index]);
    if (isRejected(stored[index])) rejected.add(stored[index]);
  }
  return rejected.size > Math.max(MOST_FLAG_CODES, all.size / 4);
}

/** All values of an axis or a scalar. */
export function readAxis(axis: Variable): number[] {
  const [length = 1] = axis.shape;
  if (length === 0) throw new Error(`the axis ${axis.name} is empty`);
  if (length > MAX_AXIS_LENGTH) throw new Error(`the axis ${axis.name} has over a million values`);
  // Tools that shift longitudes leave the old valid range behind, so axes are read without it.
  const attributes = new Map([...axis.attributes].filter(([name]) => !name.startsWith("valid_")));
  const slices = axis.shape.map((count) => ({ start: 0, count }));
  const valueAt = readUnpacked({ ...axis, attributes }, slices);
  return Array.from({ length }, (_, index) => valueAt(index));
}

/** What to add to a negative number that stands for an unsigned one, attributes included. */
function unsignedWrap(variable: Variable, stored: StoredValues): number {
  const isUnsigned = textOf(variable, "_Unsigned").toLowerCase() === "true";
  return isUnsigned ? 256 ** stored.BYTES_PER_ELEMENT : 0;
}

function validRange(variable: Variable): { limits: (number | undefined)[]; areFloats: boolean } {
  const [
    min = numbersOf(variable, "valid_min").at(0),
    max = numbersOf(variable, "valid_max").at(0),
  ] = numbersOf(variable, "valid_range");
  const areFloats = ["valid_range", "valid_min", "valid_max"]
    .map((name) => variable.attributes.get(name))
    .some((attribute) => typeof attribute === "object" && attribute.isFloat);
  return { limits: [min, max], areFloats };
}
