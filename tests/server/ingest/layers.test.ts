import { describe, expect, test } from "vitest";
import { readField } from "@server/ingest/readFields";
import { saveFile, type Attributes } from "@tests/support/netcdf";
import { axis, gridded, ingestAlone, lat, lon, sst, time } from "./madeUp";

const flat = (value: number, units?: string, attributes?: Attributes) => ({
  value: () => value,
  attributes: { units, ...attributes },
});

describe("finding the variable", () => {
  const standard = { standard_name: "sea_surface_temperature" };

  test("a standard name goes before a usual name, which settles a tie", async () => {
    const fields = { sst: flat(10, "degC"), a: flat(20, "degC", standard) };
    expect((await ingestAlone(gridded(fields))).at().value).toBe(20);
    const tied = gridded({ ...fields, Analysed_SST: flat(30, "degC", standard) });
    expect((await ingestAlone(tied)).at().value).toBe(30);
  });

  test.each([{}, standard])("in doubt the candidates are listed for --variable", async (names) => {
    const file = gridded({ day: flat(29, "degC", names), night: flat(27, "degC", names) });
    await expect(ingestAlone(file)).rejects.toThrow("--variable are day, night");
    await expect(ingestAlone(file, { variables: ["dusk"] })).rejects.toThrow(/"dusk".*day, night/);
    expect((await ingestAlone(file, { variables: ["NIGHT"] })).at().value).toBe(27);
  });

  test("air temperature and wind are not taken for the sea's", async () => {
    const file = gridded({
      temp: flat(25, "degC", { standard_name: "air_temperature" }),
      u: flat(1, "m/s", { standard_name: "eastward_wind" }),
      v: flat(1, "m/s", { standard_name: "northward_wind" }),
    });
    await expect(ingestAlone(file)).rejects.toThrow("no variable looks like sst");
    await expect(ingestAlone(file, { layerId: "currents" })).rejects.toThrow("no variable");
  });
});

describe("currents", () => {
  const currents = { layerId: "currents" } as const;

  test("field report 20: flipping rows keeps the sign of v", async () => {
    const northFirst = { time, lat: { ...lat, values: lat.values.toReversed() }, lon };
    const file = gridded({ vo: flat(40, "cm s-1"), uo: flat(-0.3, "m/s") }, northFirst);
    expect((await ingestAlone(file, currents)).at()).toMatchObject({ u: -0.3, v: 0.4, value: 0.5 });
  });

  test("--variable takes both components, and a cell needs both", async () => {
    const b = {
      ...flat(0, "m/s"),
      value: (at: Record<string, number>) => (at.lat === 3 ? 99 : 0.2),
    };
    const file = gridded({ a: flat(0.1, "m/s"), b });
    await expect(ingestAlone(file, { ...currents, variables: ["a"] })).rejects.toThrow(
      "two variables",
    );
    const { at } = await ingestAlone(file, { ...currents, variables: ["a", "b"] });
    expect([at(3), at(5)]).toMatchObject([{ u: null }, { u: 0.1, v: 0.2 }]);
  });
});

describe("the thermocline", () => {
  const thermocline = { layerId: "thermocline" } as const;
  const DEPTHS = [0, 30, 35, 100, 200];
  const PROFILES: Record<number, number[]> = {
    3: [28, 24, 18, 22, 12],
    5: [19, 18, 17, 15, 12],
    7: [28, 26, NaN, NaN, NaN],
    9: [28, 26, -999, 15, 12],
  };
  const temp = {
    ...sst,
    value: (at: Record<string, number>) => PROFILES[at.lat]?.[DEPTHS.indexOf(Math.abs(at.z))] ?? 25,
  };

  test.each([
    ["downward", { time, z: axis(DEPTHS, "m"), lat, lon }],
    [
      "positive up, bottom first",
      { time, z: axis(DEPTHS.map((m) => -m).reverse(), "m", { positive: "up" }), lat, lon },
    ],
    ["last", { time, lon, lat, z: axis(DEPTHS, "METERS") }],
  ])("is the first crossing of 20 °C, with depth stored %s", async (_name, axes) => {
    const path = saveFile(gridded({ temp }, axes));
    const { at } = await ingestAlone(path, thermocline);
    expect([3, 5, 7, 9, 11].map((north) => at(north).value)).toEqual([33, 0, null, null, null]);
    expect(new Set((await readField(path, { layerId: "sst" })).bands[0])).toEqual(
      new Set([19, 25, 28]),
    );
  });

  test("may come ready-made", async () => {
    expect((await ingestAlone(gridded({ iso20C: flat(60, "m") }), thermocline)).at().value).toBe(
      60,
    );
  });

  test.each([
    [/several depths/, temp, axis([0], "m")],
    [/starts at 100 m/, temp, axis([100, 200], "m")],
    [/z has unknown units/, temp, axis([0, 1], "sigma", { axis: "Z" })],
    [/physically possible/, flat(295, "degC"), axis(DEPTHS, "m")],
    [/20 °C depth of temp has no valid data/, flat(25, "degC"), axis(DEPTHS, "m")],
  ])("is refused: %s", async (message, temperature, z) => {
    const file = gridded({ temp: temperature }, { time, z, lat, lon });
    await expect(ingestAlone(file, thermocline)).rejects.toThrow(message);
  });
});

test.each<[string, number, Attributes]>([
  ["z", -1, {}],
  ["elevation", -0.001, { units: "km" }],
  ["z", 1, { positive: "down" }],
  ["h", 1, { standard_name: "sea_floor_depth_below_geoid", units: "m" }],
  ["depth", 1, {}],
  ["bathymetry", -1, {}],
])(
  "relief in %s × %d %o is depth at sea, and missing from sea level up",
  async (name, factor, attributes) => {
    const value = (at: Record<string, number>) => factor * Math.max(900 - 100 * at.lat, -100);
    const file = gridded({ [name]: { value, attributes } }, { lat, lon });
    const { at, dataDate } = await ingestAlone(file, { layerId: "bathy", date: "2026-01-15" });
    expect([dataDate, at(3).value, at(9).value, at(11).value]).toEqual([null, 600, null, null]);
  },
);

test("chlorophyll of zero is missing, and the share of sea counts what is left", async () => {
  const value = (at: Record<string, number>) => (at.lat < 5 ? 1e-6 : 0);
  const file = gridded({ CHL: { value, attributes: { units: "kg m-3" } } });
  const { at, seaShare } = await ingestAlone(file, { layerId: "chl" });
  expect([at(3).value, at(6).value]).toEqual([1, null]);
  expect(seaShare).toBeCloseTo(0.27, 1);
});

test("only SST and chlorophyll have a high variant", async () => {
  const file = gridded({ sla: flat(10, "cm") });
  expect((await ingestAlone(file, { layerId: "sla" })).at().value).toBe(0.1);
  await expect(ingestAlone(file, { layerId: "sla", variant: "high" })).rejects.toThrow("no high");
});
