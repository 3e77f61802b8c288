import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { openDataFolder } from "@server/dataFolder";
import { storedDays, withdrawnDays } from "@server/grids/days";
import { gridPath, openStored } from "@server/grids/files";
import { damagedGrids, gridsToMend } from "@server/grids/mend";
import { mendGrids, withdrawDay } from "@server/grids/publish";
import { currentGrids } from "@server/grids/published";
import { hasRealData } from "@server/grids/simulated";
import { temporaryFolder } from "@tests/support/cli";
import { emptyFolder, latestGrid, march, publishDay, readingAt, SST, strip } from "./folder";

const FED = { fromFeed: true };
const day = (number: number) => ({ ...SST, dataDate: march(number) });
const datesOf = (days: { dataDate: string }[]) => days.map(({ dataDate }) => dataDate);

/** The 10th has a cloud that the 9th fills. */
function twoDays() {
  const data = emptyFolder();
  publishDay(data, 9, [27, 27], { estimated: true });
  publishDay(data, 10, [NaN, 28], { estimated: true });
  return data;
}

describe.each<[string, (path: string) => void]>([
  ["cut short", (path) => truncateSync(path, 100)],
  ["deleted", (path) => rmSync(path)],
  ["changed", (path) => writeFileSync(path, readFileSync(path).reverse())],
])("a file that is %s", (_name, damage) => {
  test.each([
    ["grid", currentGrids],
    ["stored day", storedDays],
  ])("is noticed, left out and made again, for a %s", (_kind, filesOf) => {
    const data = twoDays();
    const before = filesOf(data, SST);
    damage(gridPath(data, before[0].checksum));
    expect(damagedGrids(data)).toEqual([day(10)]);
    expect(filesOf(data, SST)).toEqual(before.slice(1));

    mendGrids(data);
    expect([damagedGrids(data), filesOf(data, SST)]).toEqual([[], before]);
    expect(latestGrid(data).info.estimated).toBe(true);
  });

  test("does not block a later day when both of its day's are, and can come again", () => {
    const data = twoDays();
    for (const files of [currentGrids(data), storedDays(data, SST)])
      damage(gridPath(data, files[0].checksum));
    expect(publishDay(data, 11, [29, NaN]).outcome).toBe("published");
    expect(datesOf(storedDays(data, SST))).toEqual([march(11), march(9)]);
    expect(publishDay(data, 10, [NaN, 28]).outcome).toBe("published");
    expect(readingAt(data, SST, 3, -89)).toMatchObject({ value: 28, dataDate: march(10) });
  });
});

test("a database restored without its files stays a fault, and the demo stays away", () => {
  const data = twoDays();
  rmSync(join(data.path, "grids"), { recursive: true });
  mendGrids(data);
  expect([currentGrids(data), damagedGrids(data)]).toEqual([[], [day(10), day(9)]]);
  expect(publishDay(data, 11, [25], { simulated: true }).outcome).toBe("refused");

  publishDay(data, 11, [29]);
  expect(damagedGrids(data)).toEqual([]);
});

test("a version 1 folder's stored days are made again from its grids", () => {
  const path = temporaryFolder();
  cpSync("tests/fixtures/v1/server", path, { recursive: true });
  const data = openDataFolder(path);
  const days = storedDays(data, SST);
  expect([days.length, damagedGrids(data)]).toEqual([2, []]);
  for (const { checksum } of days) rmSync(gridPath(data, checksum));
  mendGrids(data);
  expect([storedDays(data, SST), gridsToMend(data)]).toEqual([days, []]);
});

describe("a withdrawn day", () => {
  test("stops filling clouds, and no file that showed it is left to serve", () => {
    const data = twoDays();
    const paths = currentGrids(data).map(({ checksum }) => gridPath(data, checksum));
    withdrawDay(data, day(9));
    expect(readingAt(data)).toMatchObject({ value: null, dataDate: march(10) });
    expect(paths.filter(existsSync)).toEqual([]);
    expect(withdrawnDays(data)).toMatchObject([day(9)]);
  });

  test("is not taken from a feed, even revised, until it is ingested by hand", () => {
    const data = twoDays();
    withdrawDay(data, day(10));
    expect(publishDay(data, 10, [30, 30], {}, FED).outcome).toBe("withdrawn");
    expect(readingAt(data)).toMatchObject({ value: 27, dataDate: march(9) });
    expect(publishDay(data, 10, [30, 30]).outcome).toBe("published");
    expect(withdrawnDays(data)).toEqual([]);
  });

  test("gives way to the day before in a layer with no history, and at last to nothing", () => {
    const data = emptyFolder();
    const series = { ...SST, layerId: "sla" } as const;
    for (const number of [9, 10]) publishDay(data, number, [number / 100], series);
    withdrawDay(data, { ...day(10), ...series });
    expect(readingAt(data, series).value).toBe(0.09);
    withdrawDay(data, { ...day(9), ...series });
    expect([currentGrids(data), hasRealData(data)]).toEqual([[], true]);
  });
});

describe("a feed", () => {
  const wide = Array(6).fill(28);
  const sliver = strip([25], { cellWidth: 0.8 });
  const fallback = { source: "A fallback" };

  test("keeps good cover from a newer sliver, until that cover is over three days older", () => {
    const data = emptyFolder();
    publishDay(data, 10, wide, {}, FED);
    const files = () => readdirSync(join(data.path, "grids"));
    const before = files();
    for (const number of [10, 11, 13]) {
      expect(publishDay(data, number, sliver, fallback, FED).outcome).toBe("sparse");
    }
    expect([readingAt(data).value, files()]).toEqual([28, before]);
    expect(publishDay(data, 14, sliver, fallback, FED).outcome).toBe("published");
  });

  test("publishes each cloudy day of one source, also once the last clear day is too old", () => {
    const data = emptyFolder();
    publishDay(data, 10, wide, {}, FED);
    for (const number of [11, 13, 14]) {
      expect(publishDay(data, number, [25, NaN, NaN, NaN, NaN, NaN], {}, FED).outcome).toBe(
        "published",
      );
    }
  });

  test("whose labels were edited has all of its grids follow, when a day comes again", () => {
    const data = emptyFolder();
    for (const number of [9, 10]) publishDay(data, number, [28], {}, FED);
    const labels = { source: "Renamed", updateHours: 72, estimated: true };
    expect(publishDay(data, 10, [28], labels, FED).outcome).toBe("published");
    expect(currentGrids(data).map((grid) => openStored(data, grid).info)).toMatchObject([
      labels,
      labels,
    ]);
    expect(publishDay(data, 10, [28], labels, FED).outcome).toBe("unchanged");
  });

  test("that asks for a missing day does not replace a held one with the nearest", () => {
    const data = emptyFolder();
    publishDay(data, 10, [28], {}, FED);
    const { outcome } = publishDay(data, 10, [25], fallback, { ...FED, onlyMissing: true });
    expect([outcome, readingAt(data).value]).toEqual(["unchanged", 28]);
  });
});

test("each of a high grid's seven days is published, with its own clouds filled", () => {
  const data = emptyFolder();
  for (const number of [10, 3, 4, 5, 6, 7, 8, 9]) {
    publishDay(data, number, [number === 3 ? 23 : NaN, 28], { variant: "high" });
  }
  const grids = currentGrids(data);
  expect(datesOf(grids)).toEqual([10, 9, 8, 7, 6, 5, 4].map(march));
  const cells = grids.map(({ seaShare }) => Math.round(seaShare / grids[0].seaShare));
  expect(cells).toEqual([1, 1, 1, 1, 2, 2, 2]);
});

test("a day that comes again as estimated is labelled so, and stays so", () => {
  const data = emptyFolder();
  const outcomes = [false, true, false].map(
    (estimated) => publishDay(data, 10, [28], { estimated }).outcome,
  );
  expect(outcomes).toEqual(["published", "published", "unchanged"]);
  expect(latestGrid(data).info.estimated).toBe(true);
});
