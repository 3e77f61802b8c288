import { expect, test } from "vitest";
import { cutToRegion } from "@server/ingest/cut";
import type { Variable } from "@server/ingest/netcdf/dataset";
import { latestGrid, listed } from "../grids/folder";
import { axis, gridded, ingestAlone, lat, lon, slope, sst, steps, time } from "./madeUp";

const wrapped = {
  ...sst,
  value: (at: Record<string, number>) => slope(at.lat, ((at.lon + 540) % 360) - 180),
};
const east = (first: number, count: number, step = 1) =>
  axis(steps(first, step, count), "degrees_east");
const north = (values: number[]) =>
  axis(values, "degrees_north", { actual_range: Float32Array.of(-1, 20) });

function float32Axis(name: string, values: number[]): Variable {
  const read = () => Float32Array.from(values);
  return { name, dimensions: [name], shape: [values.length], attributes: new Map(), read };
}

const cutOf = (latitudes: number[], longitudes: number[]) =>
  cutToRegion({
    latitude: float32Axis("lat", latitudes),
    longitude: float32Axis("lon", longitudes),
  });

test.each([
  ["field report 1: north first", { time, lat: north(steps(20, -1, 22)), lon }],
  ["field report 2: longitudes from 0 to 360", { time, lat, lon: east(263, 23) }],
  ["east first", { time, lat, lon: east(-75, 23, -1) }],
  ["longitude before latitude, and time last", { lon, lat, time }],
  ["a globe that ends where it began, inside the region", { time, lat, lon: east(-90, 361) }],
  [
    "rows that are uneven only far away",
    { time, lat: north([-40, -9, ...lat.values, 22, 50]), lon },
  ],
  ["a further axis of one", { member: axis([7]), time, lat, lon }],
])("%s gives the same grid", async (_name, axes) => {
  const plain = await ingestAlone(gridded({ sst }));
  const { data, at } = await ingestAlone(gridded({ sst: wrapped }, axes));
  expect([at(3, -90).value, at(15, -80).value]).toEqual([21.8, 27.6]);
  expect(listed(data)).toEqual(listed(plain.data));
});

test.each([
  ["Y", "X", {}, {}],
  ["Latitude", "Longitude", { units: "degrees" }, { units: "degrees" }],
  ["j", "i", { standard_name: "latitude" }, { standard_name: "longitude" }],
  ["row", "col", { units: "degreesN" }, { units: "degree_E" }],
])("axes named %s and %s are found", async (y, x, yAttributes, xAttributes) => {
  const axes = {
    time,
    [y]: { ...lat, attributes: yAttributes },
    [x]: { ...lon, attributes: xAttributes },
  };
  const file = gridded({ sst: { ...sst, value: (at) => slope(at[y], at[x]) } }, axes);
  expect((await ingestAlone(file)).at().value).toBe(21.8);
});

test("a grid keeps its source's oblong cells, cut to the region and one cell more", async () => {
  const axes = { time, lat: north(steps(-4.75, 0.5, 60)), lon: east(-110, 50) };
  const { data } = await ingestAlone(gridded({ sst }, axes));
  const cells = { cellWidth: 1, cellHeight: 0.5, width: 22, height: 40 };
  expect(latestGrid(data).geometry).toEqual({ west: -97.5, north: 19.5, ...cells });
});

test.each([0.01, 0.0075, 1 / 24])("float32 jitter does not change %d° cells", (step) => {
  const latitudes = steps(3 + step / 2, step, 300);
  const longitudes = steps(-93 + step / 2, step, 300);
  const jittered = longitudes.map((value, index) => value + 360 + 5e-6 * Math.cos(index));
  const { geometry } = cutOf(latitudes, longitudes);
  expect(geometry).toMatchObject({ west: -93, cellWidth: step, cellHeight: step });
  expect(cutOf(latitudes, jittered).geometry).toEqual(geometry);
});

test.each([
  [/latitude axis lat is unevenly spaced/, { lat: north([0, 1, 2, 4, 8, 16]), lon }],
  [/outside the region.*longitude 10 to 29/, { lat, lon: east(10, 20) }],
  [/outside the region/, { lat, lon: east(60, 60) }],
  [/outside the region.*latitude 20 to 21/, { lat: north([20, 21]), lon }],
  [/lat has only one value/, { lat: north([3]), lon }],
  [/lat has missing values/, { lat: north([2, 3, NaN]), lon }],
  [/no latitude axis/, { y: axis(lat.values, "km"), lon }],
  [/no latitude axis/, { y: axis(lat.values, "degrees", { standard_name: "grid_latitude" }), lon }],
  [/2 steps of member/, { member: axis([1, 2]), lat, lon }],
])("refused: %s", async (message, axes) => {
  await expect(ingestAlone(gridded({ sst }, { time, ...axes }))).rejects.toThrow(message);
});

test("two-dimensional coordinates are refused by name", async () => {
  const Latitude = { value: () => 3, attributes: { units: "degrees_north" } };
  const file = gridded({ sst, Latitude }, { Y: axis(steps(1, 1, 30)), X: axis(steps(1, 1, 300)) });
  await expect(ingestAlone(file)).rejects.toThrow("Latitude is two-dimensional");
});

test("a grid past the limit is refused from its axes alone", () => {
  expect(() => cutOf(steps(0, 0.002, 9500), steps(-96, 0.002, 9750))).toThrow(
    /too large.*80 million/,
  );
});
