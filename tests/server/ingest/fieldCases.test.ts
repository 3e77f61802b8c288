import { describe, expect, test } from "vitest";
import { currentGrids } from "@server/grids/published";
import type { Attributes } from "@tests/support/netcdf";
import { readTable } from "@tests/support/referenceTable";
import { CASES, failure } from "../cli/commands";
import { emptyFolder, latestGrid } from "../grids/folder";
import { axis, gridded, ingestAlone, lat, lon, slope, sst, steps, time } from "./madeUp";

const FOLDER = "tests/fixtures/field-cases";
/** Those whose right answer may be a refusal that says what to do, and is one here. */
const REFUSED = { "sst-cdo-cdf5.nc": "nccopy", "sst-scalar-depth-92m.nc": "top level" };

test.each(readTable(`${FOLDER}/expected.csv`))("$kind: $file at $lat, $lon", async (row) => {
  const ingesting = ingestAlone(`${FOLDER}/${row.file}`, { layerId: row.layer as "sst" });
  if (row.file in REFUSED) {
    await expect(ingesting).rejects.toThrow(
      new RegExp(`${row.orRefusalNaming}.*${REFUSED[row.file]}`),
    );
    return;
  }
  expect((await ingesting).at(Number(row.lat), Number(row.lon))).toMatchObject({
    dataDate: row.dataDate || null,
    value: row.value ? expect.closeTo(Number(row.value), 2) : null,
  });
});

test("a file that is read for ever is refused, and the next one is published", async () => {
  const data = emptyFolder();
  const files = [`${FOLDER}/sst-damaged-never-ends.nc`, `${CASES}/sst-plain.nc`];
  const output = await failure(["ingest", ...files, "--layer", "sst", "--data", data.path]);
  expect(output).toMatch(/never-ends.nc: .*damaged/);
  expect(currentGrids(data)).toHaveLength(1);
});

describe("quality flags", () => {
  /** The grades, from 0 to 5, under which a cell is shown. Each latitude has its own. */
  async function gradesShown(name: string, attributes?: Attributes, ofValues?: Attributes) {
    const fields = {
      sst: { ...sst, attributes: { ...sst.attributes, ...ofValues } },
      [name]: { value: (at) => at.lat - 1, type: Int8Array, attributes },
    };
    const { at } = await ingestAlone(gridded(fields));
    return steps(0, 1, 6).filter((grade) => at(grade + 1, -94).value !== null);
  }
  const explained = {
    flag_values: Int8Array.of(0, 1, 2, 3, 4, 5),
    flag_meanings: "good_data not_cloudy cloud_free cloudy probably_bad_data failed",
  };

  test.each<[string, number[], Attributes?, Attributes?]>([
    ["quality_level", [4, 5]],
    ["pathfinder_quality_level", [4, 5]],
    ["qual_sst4", [0, 1]],
    ["SST_QC", [0, 1, 2], explained],
    ["status", [0, 1, 2], explained, { ancillary_variables: "error status" }],
    ["salinity_qc", [0, 1, 2, 3, 4, 5], explained],
  ])("%s shows the grades %j", async (name, shown, attributes, ofValues) => {
    expect(await gradesShown(name, attributes, ofValues)).toEqual(shown);
  });
});

test.each([
  { time_coverage_start: "20260114T210000Z", time_coverage_end: "20260115T210000Z" },
  { time_coverage_start: "2026-01-15T00:55:00Z", time_coverage_end: "2026-01-16T02:59:59Z" },
  { time_coverage_start: "2026-01-15", time_coverage_end: "2026-01-16" },
  { time_coverage_start: "2026-01-15T03:00Z", time_coverage_end: "present" },
  { start_time: "20260114T220000Z", stop_time: "20260115T200000Z" },
])("the middle of %o is the 15th", async (attributes) => {
  const { dataDate } = await ingestAlone({ ...gridded({ sst }, { lat, lon }), attributes });
  expect(dataDate).toBe("2026-01-15");
});

test("a single level is judged by its depth, however it is named or signed", async () => {
  const withScalar = (name: string, value: number, attributes: Attributes) => {
    const file = gridded({ sst });
    file.variables[name] = { dimensions: [], values: Float32Array.of(value), attributes };
    return ingestAlone(file);
  };
  await expect(withScalar("z", -92, { units: "m", positive: "up" })).rejects.toThrow("92 m");
  await expect(withScalar("k", 9200, { units: "cm", positive: "down" })).rejects.toThrow("92 m");
  expect((await withScalar("depth", 0.49, { units: "m" })).at().value).toBe(21.8);
  expect((await withScalar("cloud_top", 3000, { units: "m", positive: "up" })).at().value).toBe(
    21.8,
  );
});

test("a valid range that shuts out only a code for land holds, however much land there is", async () => {
  const attributes = { units: "degC", scale_factor: 0.01, valid_max: Int16Array.of(3500) };
  const value = (at) => (at.lat > 4 ? 3900 : 100 * slope(at.lat, at.lon));
  const { at } = await ingestAlone(gridded({ sst: { value, attributes, type: Int16Array } }));
  expect([at(3).value, at(6).value]).toEqual([21.8, null]);
});

describe("a model's grid", () => {
  test("stretched rows and columns are evened out, north first too, and keep their gaps", async () => {
    const stretched = (first: number) =>
      steps(0, 1, 40).map((n) => first + 0.5 * n + 0.002 * n * n);
    const axes = { time, lat: axis(stretched(-1).reverse()), lon: axis(stretched(-97)) };
    const value = (at) => (Math.hypot(at.lat - 6, at.lon + 92) < 1 ? NaN : slope(at.lat, at.lon));
    const { at } = await ingestAlone(gridded({ sst: { ...sst, value } }, axes));
    expect([at(3, -90), at(15, -80), at(6, -92)].map((reading) => reading.value)).toEqual([
      expect.closeTo(21.8, 2),
      expect.closeTo(27.6, 2),
      null,
    ]);
  });

  const positioned = (northOf: (at: Record<string, number>) => number) =>
    gridded(
      {
        sst: { ...sst, value: (at) => slope(northOf(at), at.i - 100) },
        nav_lat: { value: northOf },
        nav_lon: { value: (at) => at.i + 260 },
      },
      { i: axis(steps(0, 1, 30)), j: axis(steps(0, 1, 70)) },
    );
  const dated = { date: "2026-01-15" };

  test("may bend far from the region, but not within it", async () => {
    const arctic = positioned(({ i, j }) => j - 5 + (j > 50 ? i / 10 : 0));
    expect((await ingestAlone(arctic, dated)).at(15, -80).value).toBe(27.6);
    const rotated = positioned(({ i, j }) => j - 5 + i / 10);
    await expect(ingestAlone(rotated, dated)).rejects.toThrow("curved or rotated: regrid");
  });
});

test("a GMT grid whose ranges are its cells' edges", async () => {
  const pair = (a: number, b: number) => ({ dimensions: ["side"], values: Int32Array.of(a, b) });
  const z = { dimensions: ["xysize"], values: Int16Array.of(-10, -20, -30, -40, -50, -60) };
  const variables = {
    x_range: pair(-92, -89),
    y_range: pair(3, 5),
    dimension: pair(3, 2),
    z: { ...z, attributes: { node_offset: 1 } },
  };
  const file = { dimensions: { side: 2, xysize: 6 }, variables };
  const { at } = await ingestAlone(file, { layerId: "bathy" });
  expect([at(4.5, -91.5).value, at(3.5, -90.5).value]).toEqual([10, 50]);
  variables.dimension = pair(3, 3);
  await expect(ingestAlone(file, { layerId: "bathy" })).rejects.toThrow("GMT grid is damaged");
});

test.each<[Attributes, boolean | undefined, boolean | undefined]>([
  [{ processing_level: "L4" }, undefined, true],
  [{ processing_level: "NOAA Level 4" }, undefined, true],
  [{ title: "Chlorophyll (Gap-filled DINEOF), VIIRS" }, undefined, true],
  [{ id: "cmems_obs-oc_glo_bgc-plankton_nrt_l4-gapfree-multi-4km_P1D" }, undefined, true],
  [{ processing_level: "L3S", title: "Level 3, 4 km" }, undefined, undefined],
  [{}, true, true],
  [{ processing_level: "L4" }, false, undefined],
])("%o, where the caller says %s, is estimated: %s", async (attributes, estimated, expected) => {
  const { data } = await ingestAlone({ ...gridded({ sst }), attributes }, { estimated });
  expect(latestGrid(data).info.estimated).toBe(expected);
});

test.each([
  [0.01, "high"],
  [0.02, "high"],
  [0.0375, "standard"],
])("with no variant given, cells of %d° are %s", async (size, variant) => {
  const axes = { time, lat: axis(steps(3, size, 9)), lon: axis(steps(-90, size, 9)) };
  const sla = { value: () => 0.1, attributes: { units: "m" } };
  const file = gridded({ sst, sla }, axes);
  expect((await ingestAlone(file, { variant: undefined })).variant).toBe(variant);
  expect((await ingestAlone(file, { variant: undefined, layerId: "sla" })).variant).toBe(
    "standard",
  );
});

test("a feed's blank day is no error, but a day of impossible values is", async () => {
  const filled = (value: number) => gridded({ sst: { ...sst, value: () => value } });
  const { outcome, dataDate, data } = await ingestAlone(filled(NaN), { fromFeed: true });
  expect([outcome, dataDate, currentGrids(data)]).toEqual(["blank", "2026-01-15", []]);
  await expect(ingestAlone(filled(300), { fromFeed: true })).rejects.toThrow("check its units");
});
