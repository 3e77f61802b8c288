import { expect, test } from "vitest";
import { runCli } from "@tests/support/cli";
import { emptyFolder, publishDay, strip } from "../grids/folder";
import { failure } from "./commands";

const data = emptyFolder();
const flow = { ...strip([0]), bands: [Float32Array.of(-0.3), Float32Array.of(0.4)] };
publishDay(data, 1, [28], { simulated: true });
publishDay(data, 2, [28.5], { variant: "high", simulated: true });
publishDay(data, 3, flow, { layerId: "currents", simulated: true });

const probe = async (...args: string[]) =>
  (await runCli(["probe", "--data", data.path, ...args])).stdout;

test("--json gives an entry for each --at, south of the equator too", async () => {
  const [inside, outside] = JSON.parse(await probe("--at", "3°N 90°W", "--at", "-5,-85", "--json"));
  const sst = { layerId: "sst", u: null, v: null };
  expect(inside).toEqual({
    lat: 3,
    lon: -90,
    wind: null,
    waves: null,
    readings: [
      { ...sst, variant: "standard", dataDate: "2026-03-01", value: 28 },
      { ...sst, variant: "high", dataDate: "2026-03-02", value: 28.5 },
      expect.objectContaining({ layerId: "currents", value: 0.5, u: -0.3, v: 0.4 }),
      expect.objectContaining({ layerId: "bathy", dataDate: null, value: expect.any(Number) }),
    ],
  });
  expect(outside).toMatchObject({ lat: -5, lon: -85, readings: Array(4).fill({ value: null }) });
});

test("the text gives units, dates, the three messages and the demo's warning", async () => {
  const text = await probe("--at", "3,-90", "--at", "9.93,-84.08", "--at", "22,-85");
  const [sea, land, outside] = text.split("\n\n");
  expect(sea).toMatch(/Sea surface temperature \(high\) +28\.50 °C +2026-03-02/);
  expect(sea).toContain("0.50 m/s toward 323°");
  expect(land).toMatch(/Currents +No data.*\n +Bathymetry +Land/);
  expect(outside).toContain("Outside coverage area");
  expect(text).toContain("Simulated data, not for fishing");
});

test.each([
  [[], "--at"],
  [["--at", "Quepos"], '"Quepos" is not a position'],
  [["--at", "95,-85"], "latitude must be within 90°"],
  [["--at", "3,-90", "--time", "tomorrow"], "2026-01-15T12:00Z"],
  [["--at", "3,-90", "--time", "2026-02-30T06:00Z"], "no such day"],
])("%j is refused in one line", async (flags, cause) => {
  expect(await failure(["probe", "--data", data.path, ...flags])).toContain(cause);
});
