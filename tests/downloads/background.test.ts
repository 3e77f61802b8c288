import { launch } from "./support/app";
import { network, settle } from "@tests/support/faultyNetwork";
import { nativeTasks } from "@tests/support/nativeDownloadTask";
import { connectTo, newDevice, setAppState, SYSTEMS } from "./support/device";
import { breakGrids, fetchedBy, gridRequests, LARGE, makeGrid, publish } from "./support/server";

const sharp = makeGrid("sst-high", { side: LARGE });

async function startSlowly(keys, options = {}) {
  breakGrids({ chunkMs: 1000 });
  const app = await launch(options);
  void app.downloader.request(keys);
  await jest.advanceTimersByTimeAsync(500);
  return app;
}

async function leaveApp() {
  setAppState("inactive");
  await jest.advanceTimersByTimeAsync(0);
  setAppState("background");
}

it.each(SYSTEMS)("on %s, opening the app finishes what a swipe cut short", async (system) => {
  await newDevice(system);
  publish(sharp);
  const swiped = await startSlowly(["sst-high"]);
  await jest.advanceTimersByTimeAsync(6000);
  await swiped.kill();

  network.requests = [];
  const app = await launch();
  await app.refresh();
  expect(app.held("sst-high")).toBe(sharp.source);
  expect(gridRequests()[0].range).toMatch(system === "android" ? "=393216-" : "=262144-");
});

describe("the background task", () => {
  beforeEach(async () => {
    await newDevice("ios");
    publish(makeGrid("sst"));
    setAppState("background");
  });

  it("requests no grid on mobile data with Wi-Fi only on", async () => {
    connectTo("CELLULAR");
    expect(await fetchedBy((await launch({ wifiOnly: true })).refresh)).toEqual([]);
  });

  it("downloads in its own time, and leaves the grid for the next opening", async () => {
    await (await launch()).refresh();
    expect(nativeTasks).toMatchObject([{ sessionType: "foreground" }]);
    expect((await launch()).row("sst").state).toBe("ready");
  });
});

describe("leaving the app on iOS", () => {
  beforeEach(async () => {
    await newDevice("ios");
    publish(sharp);
  });

  const handedOver = () => nativeTasks.filter(({ sessionType }) => sessionType === "background");

  it("hands all that is left to the system's background session", async () => {
    const app = await startSlowly(["sst-high"]);
    await jest.advanceTimersByTimeAsync(5000);
    await leaveApp();
    await app.idle();
    expect(handedOver()).toMatchObject([{ headers: { Range: `bytes=262144-${sharp.bytes - 1}` } }]);
    expect(app.held("sst-high")).toBe(sharp.source);
  });

  it("hands over the grids that were waiting their turn too", async () => {
    const keys = ["sst", "chl", "currents", "sla", "thermocline"];
    publish(...keys.map((key) => makeGrid(key)));
    const app = await startSlowly(keys);
    expect(nativeTasks).toHaveLength(3);
    await leaveApp();
    expect(handedOver()).toHaveLength(5);
    await app.idle();
  });

  it("hands over nothing that must stay off mobile data, which that session would use", async () => {
    const app = await startSlowly(["sst-high"], { wifiOnly: true });
    await leaveApp();
    await app.idle();
    expect(handedOver()).toEqual([]);
  });

  it("lets a handed-over download finish when the user comes back", async () => {
    const app = await startSlowly(["sst-high"]);
    await leaveApp();
    await jest.advanceTimersByTimeAsync(3000);
    setAppState("active");
    await settle(app.downloader.refresh());
    expect(nativeTasks.map(({ sessionType }) => sessionType)).toEqual(["foreground", "background"]);
    expect(app.held("sst-high")).toBe(sharp.source);
  });
});
