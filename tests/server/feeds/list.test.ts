import { expect, test } from "vitest";
import { LAYER_IDS } from "@/ocean/api/layers";
import { addressOn, feedName, readFeedList } from "@server/feeds/list";
import { listFile } from "@tests/support/feedProvider";
import { saveFile } from "@tests/support/netcdf";

const good = { layer: "sst", credit: "Océano", url: "https://data.example/a.nc?v%5B(last)%5D" };
const chl = { ...good, layer: "chl" };

test("the example list has every layer and variant, each with a fallback, and polite defaults", () => {
  const { feeds, ...settings } = readFeedList("feeds/open-data.json");
  const names = [...LAYER_IDS.map((id) => `${id} standard`), "sst high", "chl high"];
  expect(feeds.map(feedName).sort()).toEqual(names.sort());
  for (const { layerId, sources } of feeds) {
    expect(sources).toHaveLength(2);
    for (const { updateHours } of sources) expect(updateHours > 0).toBe(layerId !== "bathy");
  }
  expect(settings).toMatchObject({ checkHours: 6, spacingSeconds: 10, retrySeconds: 60 });
});

test.each([
  [{ ...chl, url: undefined }, 'entry 2, field "url": is missing'],
  [{ ...chl, url: "data.example/a.nc" }, 'entry 2, field "url": must be an http(s) address'],
  [{ ...chl, url: "ftp://data.example/a.nc" }, 'entry 2, field "url": must be an http(s) address'],
  [
    { ...chl, url: "https://me:secret@data.example/" },
    'entry 2, field "url": must not hold a user',
  ],
  [{ ...chl, url: "https://data.example/{today}.nc" }, 'entry 2, field "url": may hold {date}'],
  [{ ...chl, gapFilled: "partly" }, 'entry 2, field "gapFilled": must be true or false'],
  [{ ...chl, layer: "rain" }, /entry 2, field "layer": .*"thermocline"/],
  [{ ...chl, layer: "sla", variant: "high" }, 'entry 2, field "variant": only sst and chl'],
  [{ ...chl, updateHours: "two days" }, /entry 2, field "updateHours": .*number/],
  [{ ...chl, updateHour: 48 }, /entry 2: .*"updateHour"/],
  [{ ...chl, earlierUrl: good.url }, 'entry 2, field "earlierUrl": must hold {date}'],
  [{ ...chl, fallback: { url: good.url } }, 'entry 2, field "fallback.credit": is missing'],
  [good, 'entry 2, field "layer": entry 1 is already sst standard'],
])("a mistake is reported by entry and field: %j", (entry, message) => {
  expect(() => readFeedList(listFile([good, entry]))).toThrow(message);
});

test("a mistake outside the entries is named too", () => {
  expect(() => readFeedList(listFile([good], { checkHours: 0 }))).toThrow('field "checkHours"');
  expect(() => readFeedList(listFile([]))).toThrow("needs at least one entry");
  expect(() => readFeedList(saveFile(Buffer.from('{"feeds": [')))).toThrow("in JSON");
  expect(() => readFeedList(saveFile(Buffer.from('{\n"a": 1\n"b": 2}')))).toThrow(
    "line 3: comma expected",
  );
  expect(() => readFeedList(saveFile(Buffer.alloc(2e6)))).toThrow("larger than 1 MB");
  expect(() => readFeedList("nowhere.json")).toThrow("no such file");
});

test("a list as people type and save it reads as the clean one does", () => {
  const url = " https://data.example/a.nc?v[(last)] ";
  const typed = { layer: " SST", variant: "Standard", credit: "Océano ", url, updateHours: "48" };
  const saved = `\uFEFF${JSON.stringify({ feeds: [typed] }, null, 2).replaceAll("\n", "\r\n")}`;
  expect(readFeedList(saveFile(Buffer.from(saved))).feeds).toEqual(
    readFeedList(listFile([{ ...good, updateHours: 48 }])).feeds,
  );
});

test("comments and trailing commas are taken, and slashes in an address are no comment", () => {
  const saved = `// Ours\n{ "feeds": [ /* first */ ${JSON.stringify(good)}, // SST\n], }`;
  expect(readFeedList(saveFile(Buffer.from(saved))).feeds[0].sources).toEqual([
    { credit: good.credit, url: good.url },
  ]);
});

test("an address holds a date, or one so many days from it", () => {
  expect(addressOn("2026-12-30", "/{date}?a=({date-1}):({date+5})")).toBe(
    "/2026-12-30?a=(2026-12-29):(2027-01-04)",
  );
});
