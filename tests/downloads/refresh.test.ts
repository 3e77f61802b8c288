import { launch } from "./support/app";
import { network, settle } from "@tests/support/faultyNetwork";
import { BUNDLED_RELIEF, fileNames, gridFiles, newDevice } from "./support/device";
import { breakGrids, daysAgo, fetchedBy, LARGE, makeGrid, publish } from "./support/server";

const [sst, chl, currents, sharp] = ["sst", "chl", "currents", "sst-high"].map((key) =>
  makeGrid(key, { age: 1 }),
);
const week = (newest) => [0, 1, 2, 3, 4, 5, 6].map((day) => makeGrid("sst", { age: newest + day }));

let app;
beforeEach(async () => {
  await newDevice();
  publish(sst, chl, currents, sharp, BUNDLED_RELIEF);
  app = await launch();
});

describe("a first start", () => {
  it("has the bundled depths before any request", () => {
    expect(Object.keys(app.openGrids())).toEqual(["bathy"]);
    expect(app.row("bathy")).toMatchObject({ state: "ready", storedBytes: 0 });
    expect(app.row("sst")).toMatchObject({ state: "none", offered: null, unavailable: false });
    expect(network.requests).toEqual([]);
  });

  it("says why temperature has not come from a server that refuses", async () => {
    network.fault = () => ({ status: 500 });
    await app.refresh();
    expect([app.row("sst").failure, app.row("currents").failure]).toEqual(["refused", null]);
  });

  it("fetches standard temperature and chlorophyll alone", async () => {
    expect(await fetchedBy(app.refresh)).toEqual([sst.url, chl.url]);
    expect(app.row("sst-high")).toMatchObject({ state: "none", missingBytes: sharp.bytes });
    expect(app.row("sla")).toMatchObject({ state: "none", unavailable: true });
  });
});

describe("a later refresh", () => {
  beforeEach(() => app.refresh());

  it("fetches nothing, and redraws nothing, when nothing is new", async () => {
    const grids = app.openGrids();
    expect(await fetchedBy(app.refresh)).toEqual([]);
    expect(app.openGrids()).toBe(grids);
  });

  it("brings a new day of the held layers only, once however often it is called", async () => {
    await app.request("currents");
    const [newCurrents, newSharp] = [makeGrid("currents"), makeGrid("sst-high")];
    publish(sst, chl, newCurrents, newSharp);
    const thrice = () => settle(Promise.all([1, 2, 3].map(app.downloader.refresh)));
    expect(await fetchedBy(thrice)).toEqual([newCurrents.url]);
    expect(gridFiles()).toEqual(fileNames(sst, chl, newCurrents));
  });

  it("never goes back a day, nor drops a real grid that the server has lost", async () => {
    publish(makeGrid("sst", { age: 3 }));
    expect(await fetchedBy(app.refresh)).toEqual([]);
    expect([app.held("sst"), app.held("chl")]).toEqual([sst.source, chl.source]);
  });

  it("leaves a deleted layer away until it is asked for", async () => {
    await app.downloader.discard("sst");
    expect(gridFiles()).toEqual(fileNames(chl));
    app = await launch();
    await app.refresh();
    expect(app.row("sst").state).toBe("none");
    await app.request("sst");
    expect(app.held("sst")).toBe(sst.source);
  });

  it("skips a cancelled update, and takes the next", async () => {
    publish(makeGrid("sst", { side: LARGE }), chl);
    breakGrids({ stallAt: 0.5 });
    void app.downloader.refresh();
    await jest.advanceTimersByTimeAsync(1000);
    await app.downloader.cancel("sst");
    breakGrids(false);
    expect(await fetchedBy(app.refresh)).toEqual([]);
    expect(app.row("sst")).toMatchObject({ state: "ready", hasNewer: true });
    expect(gridFiles()).toEqual(fileNames(sst, chl));

    const revised = makeGrid("sst", { revision: 1 });
    publish(revised, chl);
    expect(await fetchedBy(app.refresh)).toEqual([revised.url]);
  });

  it("marks a grid stale after twice its update interval, and keeps it usable", () => {
    jest.setSystemTime(Date.parse(sst.dataDate) + 48 * 3_600_000);
    expect(app.row("sst").state).toBe("ready");
    jest.advanceTimersByTime(1);
    expect(app.row("sst")).toMatchObject({ state: "stale", usable: true });
    expect(app.row("bathy").state).toBe("ready");
  });
});

describe("history", () => {
  it("follows the latest grids, newest day first", async () => {
    const [latest, ...earlier] = week(1);
    publish(latest, ...earlier, chl);
    expect(await fetchedBy(app.refresh)).toEqual([latest, chl, ...earlier].map(({ url }) => url));
  });

  it("takes in yesterday's latest without a download, and lets the eighth day go", async () => {
    publish(...week(1));
    await app.refresh();
    publish(...week(0));
    expect(await fetchedBy(app.refresh)).toEqual([week(0)[0].url]);
    expect(app.history("sst")).toEqual([6, 5, 4, 3, 2, 1].map(daysAgo));
    expect(gridFiles()).toEqual(fileNames(...week(0)));
  });

  it("fetches only a missing or revised day, and its failure is not the layer's", async () => {
    const days = week(0);
    publish(...days);
    network.files.delete(days[2].url);
    await app.refresh();
    expect(app.row("sst")).toMatchObject({
      state: "ready",
      missingBytes: days[2].bytes,
      historyFailure: "refused",
    });

    days[4] = makeGrid("sst", { age: 4, revision: 1 });
    publish(...days);
    expect(await fetchedBy(app.refresh)).toEqual([days[2].url, days[4].url]);
    expect(gridFiles()).toEqual(fileNames(...days));
  });
});

describe("bathymetry", () => {
  it.each([
    ["finer", makeGrid("bathy", { side: 16 })],
    ["revised", makeGrid("bathy", { revision: 1 })],
  ])("prefers a %s relief, and falls back when it is deleted", async (_, better) => {
    publish(better);
    await app.refresh();
    app = await launch();
    expect(app.held("bathy")).toBe(better.source);
    await app.downloader.discard("bathy");
    await app.refresh();
    expect(app.held("bathy")).toBe(BUNDLED_RELIEF.source);
  });

  it.each([BUNDLED_RELIEF, makeGrid("bathy", { side: 4 })])(
    "skips one that is no better",
    async (same) => {
      publish(same);
      expect(await fetchedBy(() => app.request("bathy"))).toEqual([]);
      expect(app.row("bathy")).toMatchObject({ state: "ready", hasNewer: false });
    },
  );
});
