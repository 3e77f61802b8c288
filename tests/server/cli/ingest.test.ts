import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { temporaryFolder } from "@tests/support/cli";
import { emptyFolder, listed, publishDay } from "../grids/folder";
import { CASES, failure, ingested, probed } from "./commands";

const PLAIN = `${CASES}/sst-plain.nc`;
const LEVITUS = "assets/temperature-levitus-annual.nc";

test.each(readdirSync(CASES).filter((name) => name.startsWith("sst-")))("%s", async (name) => {
  const folder = temporaryFolder();
  await ingested(folder, [`${CASES}/${name}`, "--layer", "sst"], { TZ: "America/Costa_Rica" });
  expect(await probed(folder, "sst", ["3,-90", "15,-80", "6,-92"])).toMatchObject([
    { value: 21.8, dataDate: "2026-01-15" },
    { value: 27.6 },
    { value: /fill|record|unsigned/.test(name) ? null : 22.8 },
  ]);
});

test("currents-forecast.nc", async () => {
  const folder = temporaryFolder();
  await ingested(folder, [`${CASES}/currents-forecast.nc`, "--layer", "currents"]);
  expect(await probed(folder, "currents", ["3,-90"])).toMatchObject([
    { dataDate: "2026-01-15", value: 0.5, u: -0.3, v: 0.4 },
  ]);
});

test.each([
  ["refuse-all-missing.nc", "every cell is missing"],
  ["refuse-cut-short.nc", "is cut short"],
  ["refuse-kelvin-called-celsius.nc", "no physically possible value"],
  ["refuse-unknown-units.nc", 'unknown units for a temperature: "furlongs"'],
  ["refuse-web-page.nc", "not a NetCDF file"],
])("%s names its cause and changes nothing, not even the demo", async (name, cause) => {
  const data = emptyFolder();
  publishDay(data, 1, [25], { simulated: true });
  const state = () => [listed(data), readdirSync(join(data.path, "grids"))];
  const before = state();
  const args = ["ingest", `${CASES}/${name}`, "--layer", "sst", "--data", data.path];
  expect(await failure(args)).toContain(cause);
  expect(state()).toEqual(before);
});

test("one bad file among several fails the command, and the good ones are published", async () => {
  const files = [`${CASES}/refuse-cut-short.nc`, PLAIN, `${CASES}/sst-north-first.nc`];
  const flags = ["--layer", "SST", "--variant", "High", "--data", temporaryFolder()];
  const output = await failure(["ingest", ...files, ...flags]);
  expect(output).toContain(`error: ${files[0]}: `);
  expect(output).toContain(`${files[1]}: published sst high 2026-01-15, 1 kB, 100% of the sea`);
  expect(output).toContain(`${files[2]}: sst high 2026-01-15 is unchanged`);
});

test("--date dates a climatology, and says so when a file's own date goes first", async () => {
  const folder = temporaryFolder();
  const flags = ["--layer", "thermocline", "--variable", "temp", "--date", "2026/1/5"];
  await ingested(folder, [LEVITUS, ...flags]);
  expect(await probed(folder, "thermocline", ["9.5,-85"])).toMatchObject([
    { value: 44, dataDate: "2026-01-05" },
  ]);
  const output = await ingested(folder, [PLAIN, "--layer", "sst", "--date", "2026-01-05"]);
  expect(output).toMatch(/2026-01-15.*--date was not used/);
});

test.each([
  [[], "--layer"],
  [["--layer", "salinity"], "Choose from sst, chl,"],
  [["--layer", "sst", "--date", "2026-02-30"], "no such day"],
  [["--layer", "sst", "--date", "05/01/2026"], "YYYY-MM-DD"],
  [["--layer", "sst", "--varient", "high"], "Did you mean --variant?"],
])("the flags %j are refused in one line", async (flags, cause) => {
  expect(await failure(["ingest", PLAIN, "--data", temporaryFolder(), ...flags])).toContain(cause);
});
