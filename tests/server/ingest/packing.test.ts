import { expect, test } from "vitest";
import type { Attributes } from "@tests/support/netcdf";
import { axis, gridded, ingestAlone, sst } from "./madeUp";

/** What a stored number reads as, in a file whose other cells hold `background`. */
async function reads(
  stored: number,
  attributes: Attributes,
  type?: typeof sst.type,
  background = 10,
) {
  const value = (at: Record<string, number>) => (at.lat === 3 ? stored : background);
  const file = gridded({ sst: { value, type, attributes: { units: "degC", ...attributes } } });
  return (await ingestAlone(file)).at().value;
}

test("field report 3: one temperature in three encodings", async () => {
  const kelvin = { scale_factor: 0.001, add_offset: 298.15, units: "kelvin" };
  expect(await reads(3000, kelvin, Int16Array)).toBe(28);
  expect(await reads(8000, { scale_factor: 0.001, add_offset: 20 }, Int16Array)).toBe(28);
  expect(await reads(28, { units: "degree_C" })).toBe(28);
  await expect(reads(28, { units: "psu" })).rejects.toThrow(/unknown units.*"psu"/);
  await expect(reads(28, { units: undefined })).rejects.toThrow("sst has no units");
});

test("field report 4: the attributes of unsigned data are unsigned too", async () => {
  const attributes = {
    _Unsigned: "true",
    _FillValue: Int16Array.of(-1),
    valid_range: Int16Array.of(0, -6),
    scale_factor: 0.0005,
  };
  expect(await reads(-25_536, attributes, Int16Array)).toBe(20);
  expect(await reads(-1, attributes, Int16Array)).toBeNull();
  expect(await reads(-3, attributes, Int16Array)).toBeNull();
});

// As relief, where most of these would pass for a depth.
test.each([-7.768, -999, -214_748.3648, NaN, -327.68])(
  "field report 4: the fill %d is missing at either precision",
  async (fill) => {
    for (const type of [undefined, Float64Array]) {
      const attributes = { _FillValue: type ? Float32Array.of(fill) : fill };
      const z = {
        value: (at: Record<string, number>) => (at.lat === 3 ? fill : -50),
        type,
        attributes,
      };
      const { at } = await ingestAlone(gridded({ z }), { layerId: "bathy" });
      expect([at(3).value, at(5).value]).toEqual([null, 50]);
    }
  },
);

test.each<[number, Attributes]>([
  [0, { missing_value: 0 }],
  [1, { missing_value: Float32Array.of(0, 1), _FillValue: Float32Array.of(-999) }],
  [-1, { missing_value: "-1" }],
  [4, { valid_min: 5 }],
  [31, { valid_max: 30 }],
  [31, { valid_range: Float32Array.of(5, 30) }],
  [99, {}],
  [-9, {}],
  [Infinity, {}],
])("%d is missing under %o", async (stored, attributes) => {
  expect(await reads(stored, attributes)).toBeNull();
});

test("a valid range is in stored units, unless it is in floats on packed integers", async () => {
  for (const valid_range of [Int16Array.of(0, 3000), Float32Array.of(0, 30)]) {
    expect(await reads(2800, { scale_factor: 0.01, valid_range }, Int16Array)).toBe(28);
    expect(await reads(3100, { scale_factor: 0.01, valid_range }, Int16Array)).toBeNull();
  }
});

test("a cell that was never written is missing", async () => {
  expect(await reads(-32_767, { scale_factor: 0.0001, add_offset: 25 }, Int16Array)).toBeNull();
});

test("field report 7: bytes and their attributes keep their sign", async () => {
  const attributes = { scale_factor: 0.1, add_offset: 25, _FillValue: Int8Array.of(-128) };
  expect(await reads(-20, attributes, Int8Array)).toBe(23);
  expect(await reads(-128, attributes, Int8Array)).toBeNull();
});

test("field report 7: the records of a 3 × 3 int16 grid are read past their padding", async () => {
  const axes = {
    time: axis([0, 1, 2], "days since 2026-01-01"),
    lat: axis([2, 3, 4]),
    lon: axis([-91, -90, -89]),
  };
  const value = (at: Record<string, number>) => 10 * at.time + 3 * at.lat + at.lon + 90;
  const file = gridded({ sst: { ...sst, value, type: Int16Array } }, axes);
  const { at } = await ingestAlone({ ...file, unlimited: "time" });
  expect([at(2, -91), at(4, -89)]).toMatchObject([
    { value: 25, dataDate: "2026-01-03" },
    { value: 33 },
  ]);
});
