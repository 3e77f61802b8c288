import Sqlite from "better-sqlite3";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { openDataFolder } from "@server/dataFolder";
import { openStored } from "@server/grids/files";
import { mendGrids } from "@server/grids/publish";
import { currentGrids } from "@server/grids/published";
import { temporaryFolder } from "@tests/support/cli";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, NICOYA_AREA } from "@tests/support/drafts";
import { CASES, failure, ingested, probed } from "../cli/commands";

const CURSOR_THAT_PHONES_HOLD = "50f3839128879dccbfaa0a59";

// Operators hold folders like this one. Never write it again: a new format gets a new fixture.
function releasedFolder() {
  const folder = temporaryFolder();
  cpSync("tests/fixtures/v1/server", folder, { recursive: true });
  return folder;
}

test("a version 1 folder keeps the editors' work, and phones go on from their cursor", async () => {
  const { get, post } = await openContentServer(releasedFolder());
  const { species, regulations } = await get("/content");

  const seeded = await (await openContentServer()).get("/content");
  const asSeeded = (records) =>
    records.map((record) => ({ ...record, updatedAt: expect.any(String) }));
  const standing = seeded.regulations.filter(({ id }) => id !== "cr-angler-card");
  expect(species).toEqual(expect.arrayContaining(asSeeded(seeded.species)));
  expect(regulations).toEqual(expect.arrayContaining(asSeeded(standing)));
  expect([species.length, regulations.length]).toEqual([
    seeded.species.length + 1,
    standing.length + 1,
  ]);
  expect(species).toContainEqual(expect.objectContaining(DRAFTS.species));
  expect(regulations).toContainEqual(expect.objectContaining(DRAFTS.regulations));
  expect(regulations.map(({ id }) => id)).not.toContain("cr-angler-card");
  expect((await get("/alerts")).alerts).toMatchObject([
    { type: "weather", title: "Strong winds off Papagayo" },
    { ...DRAFTS.alerts, areaGeoJson: JSON.stringify(NICOYA_AREA) },
  ]);

  const sent = (await post("alerts", DRAFTS.alerts)).json();
  expect(await get(`/alerts?since=${CURSOR_THAT_PHONES_HOLD}`)).toMatchObject({
    full: false,
    alerts: [sent],
  });
});

test("a version 1 folder keeps its grids, their history and its feeds' state", async () => {
  const folder = releasedFolder();
  const { app, get } = await openContentServer(folder);
  const [sst] = await get("/layers");

  expect(await probed(folder, "sst", ["3,-90"])).toMatchObject([
    { dataDate: "2026-01-15", value: 21.8 },
  ]);
  expect(sst.history).toMatchObject([{ dataDate: "2026-01-14" }]);
  expect((await app.inject(sst.history[0].url)).rawPayload).toHaveLength(sst.history[0].bytes);
  expect((await get("/health")).feeds).toMatchObject([
    { layerId: "sst", lastError: expect.stringContaining("gone stale") },
  ]);

  await ingested(folder, [`${CASES}/sst-plain.nc`, "--layer", "sst"]);
  expect((await get("/layers"))[0]).toEqual(sst);
});

test("a folder from a newer release is refused", async () => {
  const folder = releasedFolder();
  new Sqlite(join(folder, "ocean.sqlite")).exec("PRAGMA user_version = 999").close();

  expect(await failure(["serve", "--port", "0", "--data", folder])).toContain("update the app");
});

test.each([
  ["NASA JPL MUR (MEaSUREs)", true],
  ["Jet Propulsion Laboratory: Daily MUR SST, Final product", true],
  ["NOAA Geo-Polar Blended (GHRSST)", true],
  ["NOAA VIIRS DINEOF, gap-filled", true],
  ["NOAA ACSPO L3S (GHRSST)", undefined],
  ["Universidad de Murcia", undefined],
])("a version 1 day credited to %s comes to be labelled estimated: %s", (credit, estimated) => {
  const folder = releasedFolder();
  const released = new Sqlite(join(folder, "ocean.sqlite"));
  for (const table of ["observedDays", "publishedGrids"])
    released.prepare(`UPDATE ${table} SET source = ?`).run(credit);
  released.close();

  const data = openDataFolder(folder);
  mendGrids(data);
  const labels = currentGrids(data).map((grid) => openStored(data, grid).info.estimated);
  expect(labels).toEqual([estimated, estimated]);
});
