import { launch } from "./support/app";
import { startTranslations } from "@/preferences/language";
import { dialog } from "@/ui/confirm";
import { network, settle } from "@tests/support/faultyNetwork";
import { connectTo, gridFiles, newDevice } from "./support/device";
import { breakGrids, fetchedBy, gridRequests, LARGE, makeGrid, publish } from "./support/server";

const sst = makeGrid("sst", { age: 1 });
const sharp = makeGrid("sst-high", { age: 1, side: LARGE });

beforeAll(startTranslations);
beforeEach(() => newDevice());

/** Taps, and resolves with the question once it has been answered and the downloads have ended. */
async function tapAndAnswer(app, keys, yes) {
  const request = app.downloader.request(keys);
  expect(await fetchedBy(() => jest.advanceTimersByTimeAsync(60_000))).toEqual([]);
  const { message } = dialog.open;
  dialog.open.answer(yes);
  await settle(request);
  await app.idle();
  return message;
}

describe.each(["CELLULAR", "UNKNOWN"] as const)("Wi-Fi only, on a %s connection", (type) => {
  let app;
  beforeEach(async () => {
    connectTo(type);
    publish(sst, makeGrid("sst", { age: 2 }), makeGrid("chl"), sharp);
    app = await launch({ wifiOnly: true });
  });

  it("waits, without a question, and starts when Wi-Fi comes", async () => {
    expect(await fetchedBy(app.refresh)).toEqual([]);
    expect(dialog.open).toBeNull();
    expect(app.row("sst")).toMatchObject({ state: "none", waitingForWifi: true });
    connectTo("WIFI");
    await app.idle();
    expect(app.held("sst")).toBe(sst.source);
  });

  it("starts when the switch is turned off", async () => {
    await app.refresh();
    app.setPreferences({ wifiOnly: false });
    await app.idle();
    expect(app.held("sst")).toBe(sst.source);
  });

  it("asks at a tap, with the size, and takes no for an answer", async () => {
    const question = await tapAndAnswer(app, ["sst-high"], false);
    expect(question).toContain(`${Math.ceil(sharp.bytes / 1000)}\u00a0KB`);
    connectTo("WIFI");
    await app.refresh();
    expect(app.row("sst-high")).toMatchObject({ state: "none", wanted: false });
  });

  it("takes a yes for those files alone", async () => {
    await tapAndAnswer(app, ["sst"], true);
    expect(app.row("sst")).toMatchObject({ state: "ready", missingBytes: 0 });
    expect(app.held("chl")).toBeUndefined();
    publish(makeGrid("sst"));
    expect(await fetchedBy(app.refresh)).toEqual([]);
  });

  it("does not take a tap made with no signal for a yes", async () => {
    network.fault = () => ({ gone: true });
    await app.request("sst-high");
    expect(app.row("sst-high")).toMatchObject({ state: "failed", failure: "unreachable" });
    breakGrids(false);
    expect(await fetchedBy(app.refresh)).toEqual([]);
    expect(app.row("sst-high")).toMatchObject({ state: "none", waitingForWifi: true });
  });
});

it("pauses on leaving Wi-Fi, and goes on from there on coming back", async () => {
  publish(sharp);
  breakGrids({ chunkMs: 1000 });
  const app = await launch({ wifiOnly: true });
  const request = app.downloader.request(["sst-high"]);
  await jest.advanceTimersByTimeAsync(3500);
  connectTo("CELLULAR");
  await settle(request);
  expect(gridRequests()).toMatchObject([{ sent: 3 * 64 * 1024 }]);
  expect(app.row("sst-high")).toMatchObject({ state: "none", waitingForWifi: true });

  connectTo("WIFI");
  await app.idle();
  expect(app.held("sst-high")).toBe(sharp.source);
  expect(gridRequests()[1].sent).toBe(sharp.bytes - 3 * 64 * 1024);
});

it("with the switch off, spends mobile data on large files only at a tap", async () => {
  connectTo("CELLULAR");
  publish(sharp);
  const app = await launch();
  expect(await fetchedBy(() => app.request("sst-high"))).toEqual([sharp.url]);

  const large = ["sst-high", "chl"].map((key) => makeGrid(key, { side: 2 * LARGE }));
  const small = [sst, makeGrid("bathy", { side: 16 })];
  publish(...small, ...large);
  expect(await fetchedBy(app.refresh)).toEqual(small.map(({ url }) => url));
  expect(app.row("sst-high")).toMatchObject({ state: "ready", waitingForWifi: true });
  connectTo("WIFI");
  expect(await fetchedBy(app.idle)).toEqual(large.map(({ url }) => url));
});

it.each([
  ["met a bad file", "CELLULAR", { flipAt: 0.5 }],
  ["failed on Wi-Fi", "WIFI", { status: 500 }],
] as const)("does not let a tap that %s cover the next day's file", async (_, type, fault) => {
  connectTo(type);
  publish(sharp);
  breakGrids(fault);
  const app = await launch();
  await app.request("sst-high");

  publish(makeGrid("sst-high", { side: LARGE }));
  connectTo("CELLULAR");
  expect(await fetchedBy(app.refresh)).toEqual([]);
});

describe("after a yes and a cut link", () => {
  let app;
  beforeEach(async () => {
    connectTo("CELLULAR");
    publish(sharp);
    breakGrids({ cutAt: 0.4 });
    app = await launch({ wifiOnly: true });
    await tapAndAnswer(app, ["sst-high"], true);
    breakGrids(false);
  });

  it("asks for the rest alone, and a no takes the yes back", async () => {
    const received = Math.floor(0.4 * sharp.bytes);
    expect(app.row("sst-high").storedBytes).toBe(received);
    const question = await tapAndAnswer(app, ["sst-high"], false);
    expect(question).toContain(`${Math.ceil((sharp.bytes - received) / 1000)}\u00a0KB`);
    expect(await fetchedBy(app.refresh)).toEqual([]);
  });

  it("can be cancelled while it is paused, which frees its pieces", async () => {
    await tapAndAnswer(app, ["sst-high"], false);
    expect(app.row("sst-high").cancellable).toBe(true);
    await app.downloader.cancel("sst-high");
    expect(app.row("sst-high")).toMatchObject({
      state: "none",
      cancellable: false,
      storedBytes: 0,
    });
    expect(gridFiles()).toEqual([]);
  });
});

it("lets a tap be cancelled while a slow server is still being asked", async () => {
  publish(sharp);
  const app = await launch();
  const request = app.downloader.request(["sst-high"]);
  expect(app.row("sst-high").state).toBe("downloading");
  await app.downloader.cancel("sst-high");
  expect(await fetchedBy(() => settle(request))).toEqual([]);
  expect(app.row("sst-high").state).toBe("none");
});
