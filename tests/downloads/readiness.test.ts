import { launch } from "./support/app";
import { getFixedT } from "i18next";
import { GRID_KEYS } from "@/downloads/keys";
import { formatSize } from "@/downloads/sizes";
import { isPartOfAll, judgeReadiness } from "@/downloads/status";
import { startTranslations } from "@/preferences/language";
import { connectTo, newDevice } from "./support/device";
import { LARGE, makeGrid, publish } from "./support/server";

it("names the first thing between the phone and a trip", async () => {
  await newDevice();
  connectTo("CELLULAR");
  const standard = [makeGrid("sst"), makeGrid("chl", { age: 1 }), makeGrid("bathy", { side: 16 })];
  publish(...standard, makeGrid("sst-high", { age: 1 }), makeGrid("chl-high"));
  const app = await launch();
  const verdict = () => {
    const { verdict, grids } = judgeReadiness(GRID_KEYS.map(app.row));
    return [verdict, ...grids.map(({ key }) => key)].join(" ");
  };

  expect(verdict()).toBe("lacking sst chl");
  await app.refresh();
  expect(verdict()).toBe("ready sst chl bathy");
  const request = app.request("sst-high");
  expect(verdict()).toBe("downloading sst-high");
  await request;
  expect(GRID_KEYS.filter((key) => !isPartOfAll(app.row(key)))).toEqual(["chl-high"]);

  publish(...standard, makeGrid("sst-high", { side: LARGE }));
  await app.refresh();
  expect(verdict()).toBe("behind sst-high");
  await app.request("sst-high");
  jest.advanceTimersByTime(24 * 3_600_000);
  expect(verdict()).toBe("stale chl");
});

it.each([
  [0, "en-US", "0 KB"],
  [1, "en-US", "1 KB"],
  [999_001, "en-US", "1 MB"],
  [2_460_000, "es-CR", "2,5 MB"],
  [12_340_000_000, "es-PA", "12.3 GB"],
])("writes %i bytes in %s as %s", (bytes, locale, text) => {
  startTranslations();
  expect(formatSize(bytes, getFixedT(locale))).toBe(text.replace(" ", "\u00a0"));
});
