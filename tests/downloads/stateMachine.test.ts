import { launch } from "./support/app";
import fc from "fast-check";
import { subscribe } from "valtio/vanilla";
import { dialog } from "@/ui/confirm";
import { network } from "@tests/support/faultyNetwork";
import { connectTo, gridFiles, newDevice, setAppState, SYSTEMS } from "./support/device";
import { anyNetworkFault } from "./support/faults";
import { makeGrid, publish } from "./support/server";

const KEYS = ["sst", "sst-high", "currents"];
const OLDEST = 9;
const days = Array.from({ length: OLDEST + 1 }, (_, age) => KEYS.map((k) => makeGrid(k, { age })));

const key = fc.constantFrom(...KEYS);
const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyStep = fc.oneof(
  { weight: 5, arbitrary: step("wait", fc.constantFrom(0, 10, 20, 100, 20_000)) },
  { weight: 3, arbitrary: step("tap", key) },
  { weight: 2, arbitrary: step("refresh") },
  ...[step("cancel", key), step("remove", key), step("newDay"), step("restart")],
  step("connect", fc.constantFrom("WIFI", "CELLULAR")),
  step("wifiOnly", fc.boolean()),
  step("appState", fc.constantFrom("active", "inactive", "background")),
  step("fault", fc.option(anyNetworkFault, { nil: false, freq: 2 })),
);

// This user never agrees to mobile data.
subscribe(dialog, () => dialog.open?.answer(false));

async function play(system, steps) {
  await newDevice(system);
  let app = await launch();
  const world = { age: OLDEST, connection: "WIFI", wifiOnly: false, fault: false as any };
  const heldDay = new Map<string, string>();
  const deleted = new Set<string>();
  const leaks = [];
  const offer = () => publish(...days[world.age], ...days.slice(world.age + 1).map(([sst]) => sst));
  offer();
  network.fault = ({ path }) => {
    if (path === "/layers") return false;
    if (world.wifiOnly && world.connection !== "WIFI") leaks.push(path);
    return world.fault;
  };

  const moves = {
    wait: (ms) => jest.advanceTimersByTimeAsync(ms),
    refresh: () => void app.refreshGrids(),
    tap: (key) => void (deleted.delete(key), app.requestDownloads([key])),
    cancel: (key) => app.abandonDownload(key),
    remove: (key) => (deleted.add(key), heldDay.delete(key), app.discardGrid(key)),
    newDay: () => ((world.age = Math.max(0, world.age - 1)), offer()),
    connect: (type) => connectTo((world.connection = type)),
    wifiOnly: (on) => app.setPreferences({ wifiOnly: (world.wifiOnly = on) }),
    appState: setAppState,
    fault: (fault) => (world.fault = fault),
    restart: () => app.kill().then(async () => (app = await launch(world))),
  };

  function checkRow(key) {
    const { state, usable, dataDate, progress, failure } = app.row(key);
    expect(state === "failed").toBe(failure !== null);
    expect(progress >= 0 && progress <= (state === "downloading" ? 1 : 0)).toBe(true);
    expect(usable ? ["none"] : ["ready", "stale"]).not.toContain(state);
    // A grid goes only when it is deleted, then stays away, and its date never runs backwards.
    expect((dataDate ?? "") >= (heldDay.get(key) ?? "")).toBe(true);
    expect(usable && deleted.has(key)).toBe(false);
    if (usable) heldDay.set(key, dataDate);
  }

  for (const [name, argument] of steps) {
    await moves[name](argument);
    KEYS.forEach(checkRow);
  }
  await jest.runAllTimersAsync();
  expect(KEYS.map((key) => app.row(key).state)).not.toContain("downloading");
  expect(leaks).toEqual([]);

  // Whatever happened, one tap on a sound connection brings everything up to date and tidy.
  moves.fault(false);
  moves.connect("WIFI");
  await app.refresh();
  KEYS.forEach(checkRow);
  await app.request(...KEYS);
  await app.idle();
  expect(KEYS.map(app.held)).toEqual(days[world.age].map(({ source }) => source));
  expect(gridFiles()).toHaveLength(KEYS.length + Math.min(6, OLDEST - world.age));
}

it("keeps its promises under any order of taps, faults, networks and restarts", async () => {
  const stories = fc.array(anyStep, { maxLength: 60, size: "max" });
  await fc.assert(fc.asyncProperty(fc.constantFrom(...SYSTEMS), stories, play), {
    seed: 2027,
    numRuns: 100,
  });
}, 300_000);
