import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { DAY_MS } from "@/ocean/calendar";
import { wavesAt, windAt } from "@/ocean/forecast";
import { decodeField } from "@/ocean/grid/reader";
import { isForecast } from "@/ocean/layers";
import { FIRST_PAGE, unmetOrders, WHOLE_DEMO } from "@server/demo/plan";
import { publishDemo } from "@server/demo/publish";
import { listLayers } from "@server/grids/catalog";
import { openStored } from "@server/grids/files";
import { currentGrids } from "@server/grids/published";
import { seaShareOf } from "@server/grids/seaShare";
import { serveCli } from "@tests/support/cli";
import { emptyFolder, latestGrid, listed, publishDay, readingAt } from "../grids/folder";

afterEach(() => vi.useRealTimers());

test("a first start has every layer at once, and history and the sharp layers follow", async () => {
  const data = emptyFolder();
  const server = await serveCli(data.path);
  onTestFinished(() => server.stop());
  for (const { id, grids } of listLayers(data)) expect(grids[0].simulated).toBe(id !== "bathy");

  await vi.waitFor(() => expect(listed(data, "chl").grids).toHaveLength(2), {
    timeout: 230_000,
    interval: 250,
  });
  for (const series of WHOLE_DEMO.filter(({ layerId }) => !isForecast(layerId)))
    expect(readingAt(data, series, 9.5, -85).value).not.toBeNull();
  for (const layerId of ["sst", "chl"] as const) {
    expect(listed(data, layerId).history).toHaveLength(6);
    expect(currentGrids(data, { layerId, variant: "high" })).toHaveLength(7);
    const sharp = decodeField(latestGrid(data, { layerId, variant: "high" }));
    expect(sharp.geometry.cellWidth).toBe(0.01);
    expect(sharp.ages.includes(1)).toBe(true);
    expect(seaShareOf(sharp)).toBeLessThan(0.99);
  }
}, 240_000);

test("a day is made once, and the next begins at midnight in Central America", async () => {
  const data = emptyFolder();
  vi.setSystemTime("2027-03-01T12:00Z");
  await publishDemo(data, unmetOrders(data, FIRST_PAGE));
  vi.setSystemTime("2027-03-02T05:59Z");
  expect(unmetOrders(data, FIRST_PAGE)).toEqual([]);

  vi.setSystemTime("2027-03-02T06:01Z");
  await publishDemo(data, unmetOrders(data, FIRST_PAGE));
  expect(listed(data)).toMatchObject({
    grids: [{ dataDate: "2027-03-02" }],
    history: [{ dataDate: "2027-03-01" }],
  });
});

test("after one real day nothing is simulated, not even what was under way", async () => {
  const data = emptyFolder();
  const underWay = unmetOrders(data, FIRST_PAGE);
  publishDay(data, 1, [28]);
  await publishDemo(data, underWay);
  expect(unmetOrders(data, WHOLE_DEMO)).toEqual([]);
  expect(listLayers(data).flatMap(({ grids }) => grids.map(({ simulated }) => simulated))).toEqual([
    false,
    false,
  ]);
});

test("wind and waves reach five days ahead all day, and blow offshore at the three gaps", async () => {
  const data = emptyFolder();
  vi.setSystemTime("2027-03-02T05:59Z");
  await publishDemo(
    data,
    unmetOrders(
      data,
      FIRST_PAGE.filter(({ layerId }) => isForecast(layerId)),
    ),
  );
  const [wind, waves] = (["wind", "waves"] as const).map((layerId) =>
    openStored(data, currentGrids(data, { layerId })[0]),
  );
  expect([wind.info, waves.info]).toMatchObject([{ simulated: true }, { simulated: true }]);
  expect(wavesAt(waves, { lat: 9, lon: -85 }, Date.now() + 5 * DAY_MS).height).toBeGreaterThan(0.5);

  const worstAt = (lat: number, lon: number) =>
    wind.info.forecast.steps
      .map((time) => windAt(wind, { lat, lon }, time))
      .sort((a, b) => b.speed - a.speed)[0];
  for (const [lat, lon] of [
    [15.3, -94.8],
    [10.7, -86.7],
    [7.8, -79.5],
  ]) {
    const { speed, gust, fromDeg } = worstAt(lat, lon);
    expect(speed).toBeGreaterThan(3 * worstAt(12.5, -91).speed);
    expect(gust).toBeGreaterThan(speed);
    expect(fromDeg).toBeLessThan(90);
  }
});
