import { launch } from "./support/app";
import { renderHook } from "@testing-library/react-native";
import { setHomePort } from "@/boat/homePort";
import { nearestPort, PORTS } from "@/boat/ports";
import { GRID_KEYS } from "@/downloads/keys";
import { totalBytes } from "@/downloads/records";
import { judgeReadiness } from "@/downloads/status";
import { countUsage, useUsage } from "@/downloads/usage";
import { estimateCost } from "@/home/cost";
import { readArea } from "@/ocean/cuts";
import { network } from "@tests/support/faultyNetwork";
import { BUNDLED_RELIEF, connectTo, fileNames, gridFiles, newDevice } from "./support/device";
import {
  breakGrids,
  daysAgo,
  fetchedBy,
  gridRequests,
  LARGE,
  makeGrid,
  publishFor,
} from "./support/server";

const port = (lat, lon) => ({
  name: "Port",
  lat,
  lon,
  country: "CR",
  reachNmi: 25,
  utcOffsetMinutes: -360,
});
const [SOUTH, SOUTH_AREA] = [port(3.5, -90.5), "-91,3,-90,4"];
const [NORTH, NORTH_AREA] = [port(7.5, -90.5), "-91,7,-90,8"];

const standard = ["sst", "chl"].map((key) => makeGrid(key));
const cutsOf = (area, ages = [0, 1, 2]) => [
  ...ages.map((age) => makeGrid("sst-high", { age, area })),
  ...["wind", "waves", "bathy"].map((key) => makeGrid(key, { area, side: 16 })),
];
const south = cutsOf(SOUTH_AREA);

let app;
const verdict = (holdsTides = true) =>
  judgeReadiness(GRID_KEYS.map(app.row), { holdsTides }).verdict;

beforeEach(async () => {
  await newDevice();
  connectTo("CELLULAR");
  setHomePort(SOUTH);
  publishFor(SOUTH_AREA, ...standard, ...south);
  app = await launch();
});

it("a home port brings its week of HD, fine depths and forecasts, and then each new day alone", async () => {
  await app.refresh();
  expect(gridFiles()).toEqual(fileNames(...standard, ...south));
  expect(app.openGrids().bathy.at(-1).info.source).toBe(BUNDLED_RELIEF.source);
  expect([verdict(), verdict(false)]).toEqual(["ready", "noTides"]);

  const next = makeGrid("sst-high", { age: -1, area: SOUTH_AREA, side: LARGE });
  const run = makeGrid("wind", { area: SOUTH_AREA, revision: 1 });
  publishFor(SOUTH_AREA, ...standard, next, run, ...south);
  expect(await fetchedBy(app.refresh)).toEqual([run.url, next.url]);
  expect(app.history("sst-high")).toEqual([2, 1, 0].map(daysAgo));
  expect(app.openGrids().wind).toHaveLength(1);
});

it("a deleted layer stays away, and a missing forecast is not ready", async () => {
  await app.refresh();
  await app.downloader.discard("wind");
  app = await launch();
  expect(await fetchedBy(app.refresh)).toEqual([]);
  expect(verdict()).toBe("noForecast");
});

it("Wi-Fi only holds the home waters back too", async () => {
  app.setPreferences({ wifiOnly: true });
  expect(await fetchedBy(app.refresh)).toEqual([]);
  connectTo("WIFI");
  await app.idle();
  expect(verdict()).toBe("ready");
});

it("without a home port, forecasts come at a tap", async () => {
  setHomePort(null);
  const wind = makeGrid("wind");
  publishFor(null, wind, makeGrid("sst-high"));
  expect(await fetchedBy(app.refresh)).toEqual([]);
  expect(await fetchedBy(() => app.request("wind"))).toEqual([wind.url]);
});

it.each([
  [404, "ready"],
  [500, "noForecast"],
])(
  "a %i for the forecasts holds up nothing else, and the phone is %s",
  async (status, expected) => {
    network.fault = ({ path }) => path.startsWith("/forecasts") && { status };
    await app.refresh();
    expect([app.held("sst-high"), verdict()]).toEqual([south[0].source, expected]);
  },
);

it("while the server cannot cut, standard days still come, and the cuts stay and then catch up", async () => {
  await app.refresh();
  await app.downloader.discard("waves");
  const [day, cut] = [makeGrid("sst", { age: -1 }), ...cutsOf(SOUTH_AREA, [-1])];
  publishFor(null, day, ...standard, makeGrid("sst-high", { age: -1 }));
  publishFor(SOUTH_AREA, day, ...standard, cut, ...south);
  network.fault = ({ path }) => path.includes("?area=") && { status: 507 };
  expect(await fetchedBy(app.refresh)).toEqual([day.url]);
  expect(["sst-high", "wind"].map(app.held)).toEqual([south[0].source, south[3].source]);

  breakGrids(false);
  expect(await fetchedBy(app.refresh)).toEqual([cut.url]);
});

it("moving the port keeps the old area until the new one has come, then frees it", async () => {
  await app.refresh();
  const north = cutsOf(NORTH_AREA, [1, 3]);
  publishFor(NORTH_AREA, ...standard, ...north);
  setHomePort(NORTH);
  for (const fail of [
    () => (network.fault = () => ({ gone: true })),
    () => breakGrids({ status: 500 }),
  ]) {
    fail();
    await app.refresh();
    app = await launch();
    expect([app.held("sst-high"), verdict()]).toEqual([south[0].source, "elsewhere"]);
    expect(gridFiles()).toEqual(fileNames(...standard, ...south));
  }
  breakGrids(false);
  await app.refresh();
  expect(gridFiles()).toEqual(fileNames(...standard, ...north));
  expect(verdict()).toBe("ready");
});

it("fine depths of the whole region are not traded for a cut of them", async () => {
  const whole = makeGrid("bathy", { side: 16 });
  publishFor(null, whole);
  for (const home of [null, SOUTH]) {
    setHomePort(home);
    await app.refresh();
    expect(app.held("bathy")).toBe(whole.source);
  }
});

it("a withdrawn day, run or relief leaves the phone, and the day before shows", async () => {
  await app.refresh();
  const [today, yesterday, before, wind, waves, relief] = south;
  const gone = [today, wind, relief].map((grid) => ({ ...grid, withdrawn: true }));
  publishFor(SOUTH_AREA, ...standard, yesterday, before, waves, ...gone);
  expect(await fetchedBy(app.refresh)).toEqual([]);
  expect(gridFiles()).toEqual(fileNames(...standard, yesterday, before, waves));
  expect(["sst-high", "wind", "bathy"].map((await launch()).held)).toEqual([
    yesterday.source,
    undefined,
    BUNDLED_RELIEF.source,
  ]);
});

it("the cost shown first is what comes, and grows with the sea in reach", async () => {
  const estimate = (area) => estimateCost(app.downloader.getSnapshot(), readArea(area));
  expect(estimate(SOUTH_AREA)).toBeNull();
  const week = cutsOf(SOUTH_AREA, [0, 1, 2, 3, 4, 5, 6]);
  publishFor(SOUTH_AREA, ...week.map((grid) => ({ ...grid, wholeBytes: 1e6 })));
  app.setPreferences({ wifiOnly: true });
  await app.refresh();
  const daily = [week[0], ...week.slice(7, 9)];
  expect(estimate(SOUTH_AREA)).toEqual({
    first: totalBytes(week),
    monthly: 30 * totalBytes(daily),
  });
  expect(estimate("-96,0,-76,19")).toEqual({ first: 10e6, monthly: 90e6 });
  expect(estimate("-92,2,-90,4").first / estimate(NORTH_AREA).first).toBeCloseTo(4);
});

it("counts this month's bytes, wasted ones included, and starts again the next month", async () => {
  const usage = () => {
    const { result, unmount } = renderHook(useUsage);
    unmount();
    return result.current;
  };
  const before = usage();
  breakGrids({ flipAt: 0.5 });
  await app.refresh();
  const spent = gridRequests().reduce((sum, { sent }) => sum + sent, 0);
  expect(usage().cellularBytes - before.cellularBytes).toBe(spent);

  jest.advanceTimersByTime(31 * 86_400_000);
  countUsage(5, "wifi");
  expect(usage()).toMatchObject({ bytes: 5, cellularBytes: 0 });
});

it("a place belongs to the country whose coast it is on, though another's port is nearer", () => {
  expect(nearestPort({ lat: 10.7, lon: -83.57 })).toMatchObject({
    country: "CR",
    utcOffsetMinutes: -360,
  });
  expect(nearestPort({ lat: 11, lon: -83.78 }).country).toBe("NI");
});

it("small boats' landings are ports, each listed once", () => {
  for (const name of ["Tárcoles", "Playas del Coco", "Cuajiniquil", "Puerto Jiménez"])
    expect(PORTS.filter((port) => port.name === name)).toMatchObject([
      { country: "CR", utcOffsetMinutes: -360 },
    ]);
});
