import Sqlite from "better-sqlite3";
import { cpSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { ContentStore } from "@server/content/store";
import { openDataFolder } from "@server/dataFolder";
import { readReceipt } from "@server/feeds/receipts";
import { readFeedStatuses } from "@server/feeds/status";
import { openStored } from "@server/grids/files";
import { damagedGrids } from "@server/grids/mend";
import { mendGrids } from "@server/grids/publish";
import { currentGrids } from "@server/grids/published";
import { temporaryFolder } from "@tests/support/cli";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, NICOYA_AREA } from "@tests/support/drafts";
import { CASES, failure, ingested, probed } from "../cli/commands";

const CURSOR_THAT_PHONES_HOLD = "50f3839128879dccbfaa0a59";

// Operators hold folders like this one. Never write it again: a new format gets a new fixture.
// Version 2 is version 1 after an upgrade and some more use.
function releasedFolder(version = 1) {
  const folder = temporaryFolder();
  cpSync(`tests/fixtures/v${version}/server`, folder, { recursive: true });
  return folder;
}

const eachVersion = test.each([1, 2]);

eachVersion("a version %i folder keeps the editors' work, and phones' cursors", async (version) => {
  const { get, post } = await openContentServer(releasedFolder(version));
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

eachVersion("a version %i folder keeps its grids, history and feeds' state", async (version) => {
  const folder = releasedFolder(version);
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

test("a version 2 folder keeps its forecast, labels, withdrawals and feeds' outcomes", async () => {
  const { data, get } = await openContentServer(releasedFolder(2));
  const [wind] = await get("/forecasts");
  const [, chl] = await get("/layers");

  expect(wind.grids).toMatchObject([{ runAt: "2026-01-15T06:00:00.000Z" }]);
  expect(chl.withdrawn).toEqual([{ variant: "standard", dataDate: "2026-03-02" }]);
  expect(currentGrids(data, { layerId: "chl" })).toMatchObject([
    { dataDate: "2026-03-01", estimated: true },
  ]);
  expect(readFeedStatuses(data)).toMatchObject([{ servedBy: "none", errorKind: "stale" }]);
  expect(readReceipt(data, { url: "https://data.example/wind.nc", credit: "A" })).toMatchObject({
    skipped: "blank",
    updateHours: 12,
    runAt: Date.parse("2026-01-15T12:00Z"),
  });
  expect(damagedGrids(data)).toEqual([]);
});

test("a version 2 folder keeps a rule's place and season, and can undo a deletion", async () => {
  const { app, data, get, post } = await openContentServer(releasedFolder(2));
  const [deleted] = new ContentStore(data.database).deleted("species", { offset: 0, limit: 1 });
  const fish = (await post(`species/${deleted.id}/restore`)).json();

  expect(fish).toMatchObject({
    commonName: "Made-up fish",
    legalSizes: [{ country: "BZ", minCm: 50.8 }],
  });
  expect((await sharp((await app.inject(fish.imageUrl)).rawPayload).metadata()).format).toBe(
    "webp",
  );
  const { regulations } = await get("/content");
  expect(regulations.find(({ title }) => title === DRAFTS.regulations.title)).toMatchObject({
    speciesIds: [fish.id],
    coast: "pacific",
    effect: "closed",
    season: { from: "12-01", to: "01-31" },
    areaGeoJson: JSON.stringify(NICOYA_AREA),
  });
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
