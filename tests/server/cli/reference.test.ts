import { describe, expect, test } from "vitest";
import { decodeField } from "@/ocean/grid/reader";
import { openDataFolder } from "@server/dataFolder";
import { temporaryFolder } from "@tests/support/cli";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { referenceTable } from "@tests/support/referenceTable";
import { latestGrid, listed } from "../grids/folder";
import { failure, ingested, probed, probeEntries } from "./commands";

const expected = hasReferenceData ? referenceTable("data/expected.csv") : [];
const forecasts = hasReferenceData ? referenceTable("data/forecast/expected.csv") : [];
const FORECAST_TOLERANCES = {
  wind: { speed: 0.15, gust: 0.15, fromDeg: 5 },
  waves: { height: 0.05, period: 0.3, fromDeg: 5 },
};
const pathOf = (file: string) => referencePath(`data/${file}`);

describe.skipIf(!hasReferenceData)("providers' files", () => {
  test.each([...new Set(expected.map(({ file }) => file))])(
    "%s reads as xarray reads it",
    async (file) => {
      const rows = expected.filter((row) => row.file === file);
      const [{ layer, dataDate }] = rows;
      const folder = temporaryFolder();
      const dating = layer === "thermocline" ? ["--date", "2026-01-15"] : [];
      await ingested(folder, [pathOf(file), "--layer", layer, ...dating]);

      const readings = await probed(
        folder,
        layer,
        rows.map(({ lat, lon }) => `${lat},${lon}`),
      );
      for (const [index, row] of rows.entries()) {
        if (dataDate) expect(readings[index].dataDate).toBe(dataDate);
        for (const part of ["value", "u", "v"] as const) {
          const read = readings[index][part];
          const place = `${part} at ${row.lat},${row.lon}`;
          if (row[part] === "") expect(read, place).toBeNull();
          else
            expect(Math.abs((read ?? NaN) - Number(row[part])), place).toBeLessThanOrEqual(
              Number(row.tolerance),
            );
        }
      }
    },
  );

  test.each([...new Set(forecasts.map(({ file }) => file))])(
    "the forecast %s reads as xarray reads it",
    async (file) => {
      const rows = forecasts.filter((row) => row.file === file);
      const [{ kind }] = rows;
      const folder = temporaryFolder();
      await ingested(folder, [pathOf(`forecast/${file}`), "--layer", kind]);

      for (const time of new Set(rows.map((row) => row.time))) {
        const ofTime = rows.filter((row) => row.time === time);
        const places = ofTime.map(({ lat, lon }) => `${lat},${lon}`);
        const entries = await probeEntries(folder, places, "--time", time);
        for (const [index, row] of ofTime.entries()) {
          for (const [part, tolerance] of Object.entries<number>(FORECAST_TOLERANCES[kind])) {
            const read = entries[index][kind][part];
            const place = `${part} at ${places[index]} on ${time}`;
            if (row[part] === "") expect(read, place).toBeNull();
            else expect(Math.abs((read ?? NaN) - Number(row[part])), place).toBeLessThan(tolerance);
          }
        }
      }
    },
  );

  test.each([
    ["scenes/sst-mur-1km-20210101.nc", "high", true],
    ["scenes/sst-acspo-750m-20241020.nc", "high", undefined],
    ["region/sst-oisst-global-20180410.nc", "standard", true],
    ["region/sst-modis-erddap-equator-2010.nc", "standard", undefined],
  ] as const)("%s is %s, and estimated: %s", async (file, variant, estimated) => {
    const data = openDataFolder(temporaryFolder());
    await ingested(data.path, [pathOf(file), "--layer", "sst"]);
    expect(listed(data).grids).toMatchObject([{ variant }]);
    expect(latestGrid(data, { layerId: "sst", variant }).info.estimated).toBe(estimated);
  });

  test("field report 2: a reply that misses the region is refused, and the week before it stays", async () => {
    const folder = temporaryFolder();
    await ingested(folder, [pathOf("region/sst-oisst-week-20180416.nc"), "--layer", "sst"]);
    const args = [
      pathOf("region/sst-erddap-outside-region.nc"),
      "--layer",
      "sst",
      "--data",
      folder,
    ];
    expect(await failure(["ingest", ...args])).toContain("lies outside the region");
    const { grids, history } = listed(openDataFolder(folder));
    expect(grids).toMatchObject([{ dataDate: "2018-04-16", resolutionDeg: 0.25 }]);
    expect(history).toHaveLength(6);
  });

  test("a clouded scene is filled from three days before, in either order", async () => {
    const scenes = ["08", "11"].map((day) => pathOf(`scenes/chl-viirs-750m-202204${day}.nc`));
    const [inOrder, late] = [temporaryFolder(), temporaryFolder()].map(openDataFolder);
    await ingested(inOrder.path, [...scenes, "--layer", "chl", "--variant", "high"]);
    await ingested(late.path, [...scenes.toReversed(), "--layer", "chl", "--variant", "high"]);
    expect(listed(late, "chl")).toEqual(listed(inOrder, "chl"));

    const { ages, bands } = decodeField(latestGrid(late, { layerId: "chl", variant: "high" }));
    expect(new Set(ages)).toEqual(new Set([0, 3]));
    expect(bands[0].filter(Number.isFinite).length / bands[0].length).toBeGreaterThan(0.5);
  });

  test.each([
    ["sst-1km", "sst", { cellWidth: 0.01, width: 1953, height: 1903 }],
    ["chl-750m", "chl", { cellWidth: 0.0075, width: 2602, height: 2535 }],
  ] as const)(
    "field report 7: %s keeps its full size within a small heap",
    async (name, layerId, cells) => {
      const folder = temporaryFolder();
      const args = [pathOf(`fullsize/${name}.nc.gz`), "--layer", layerId, "--variant", "high"];
      await ingested(folder, args, { NODE_OPTIONS: "--max-old-space-size=200" });
      expect(
        latestGrid(openDataFolder(folder), { layerId, variant: "high" }).geometry,
      ).toMatchObject(cells);
    },
  );
});
