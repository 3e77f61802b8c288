import { launch } from "./support/app";
import fc from "fast-check";
import { network } from "@tests/support/faultyNetwork";
import { connectTo, gridFiles, newDevice, setAppState, SYSTEMS } from "./support/device";
import { anyNetworkFault } from "./support/faults";
import { gridRequests, makeGrid, publish } from "./support/server";

const KEYS = ["sst", "sst-high", "currents"];
const OLDEST = 7;
/** What the manual says may come unasked on mobile data. */
const UNASKED_BYTES = 500_000;
const days = Array.from({ length: OLDEST + 1 }, (_, age) =>
  KEYS.map((key) => makeGrid(key, { age, side: key === "sst-high" ? 620 : 8 })),
);
const files = new Map(days.flat().map((file) => [file.url, file]));

const key = fc.constantFrom(...KEYS, "sst-high");
const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyStep = (anyFault) =>
  fc.oneof(
    { weight: 5, arbitrary: step("wait", fc.constantFrom(0, 10, 20, 100, 20_000)) },
    { weight: 3, arbitrary: step("tap", key, fc.boolean()) },
    { weight: 2, arbitrary: step("refresh") },
    { weight: 2, arbitrary: step("connect", fc.constantFrom("WIFI", "CELLULAR", "CELLULAR")) },
    ...[step("cancel", key), step("remove", key), step("newDay"), step("restart")],
    step("wifiOnly", fc.boolean()),
    step("appState", fc.constantFrom("active", "inactive", "background")),
    step("fault", fc.option(anyFault, { nil: { chunkMs: 15 }, freq: 2 })),
  );

/** Plays a user's story, and returns the bytes that went over mobile data with their leave. */
async function play(system, steps, { exactBytes = false } = {}) {
  await newDevice(system);
  const world = {
    age: OLDEST,
    connection: "WIFI",
    wifiOnly: false,
    fault: false as any,
    yes: false,
  };
  const heldDay = new Map<string, string>();
  const deleted = new Set<string>();
  // The user's side of the bargain: for each grid, the day and bytes of their last tap or yes.
  const leave = new Map<string, { day: string; bytes: number; wasAsked: boolean }>();
  const counted = new WeakMap();
  let asked;
  let spent = 0;

  const start = () =>
    launch(world, { askAboutCellular: async (bytes) => ((asked = bytes), world.yes) });
  const offer = () => publish(...days[world.age], ...days.slice(world.age + 1).map(([sst]) => sst));
  let app = await start();
  offer();
  network.fault = ({ path }) => path !== "/layers" && world.fault;

  function countBytes() {
    for (const request of gridRequests()) {
      const bytes = request.sent - (counted.get(request) ?? 0);
      const file = files.get(request.path);
      counted.set(request, request.sent);
      if (bytes === 0 || world.connection === "WIFI") continue;
      if (!world.wifiOnly && file.bytes <= UNASKED_BYTES) continue;

      const given = leave.get(file.key);
      expect([file.source, given]).toMatchObject([
        file.source,
        world.wifiOnly ? { wasAsked: true } : {},
      ]);
      expect(file.dataDate <= given.day).toBe(true);
      if (exactBytes) expect((given.bytes -= bytes)).toBeGreaterThanOrEqual(0);
      spent += bytes;
    }
  }

  async function tap(key, yes) {
    deleted.delete(key);
    [world.yes, asked] = [yes, undefined];
    void app.downloader.request([key]);
    // The server's list takes this long, and a file's first byte as long again.
    await jest.advanceTimersByTimeAsync(10);
    countBytes();
    const { dataDate: day, bytes } = days[world.age][KEYS.indexOf(key)];
    leave.delete(key);
    if (asked !== undefined && !yes) return;
    leave.set(key, { day, bytes: asked ?? bytes, wasAsked: asked !== undefined });
  }

  const moves = {
    tap,
    wait: (ms) => jest.advanceTimersByTimeAsync(ms),
    refresh: () => void app.downloader.refresh(),
    cancel: (key) => (leave.delete(key), app.downloader.cancel(key)),
    remove: (key) => (
      leave.delete(key),
      deleted.add(key),
      heldDay.delete(key),
      app.downloader.discard(key)
    ),
    newDay: () => ((world.age = Math.max(0, world.age - 1)), offer()),
    connect: (type) => connectTo((world.connection = type)),
    wifiOnly: (on) => app.setPreferences({ wifiOnly: (world.wifiOnly = on) }),
    appState: setAppState,
    fault: (fault) => (world.fault = fault),
    async restart() {
      await app.kill();
      // What the dead app's timers went on to fetch never happened.
      network.requests = [];
      app = await start();
    },
  };

  // A grid goes only when it is deleted, then stays away, and its date never runs backwards.
  function checkHeld(key) {
    const date = app.openGrids()[key]?.[0].info.dataDate ?? "";
    expect(date >= (heldDay.get(key) ?? "")).toBe(true);
    expect(date !== "" && deleted.has(key)).toBe(false);
    heldDay.set(key, date);
  }

  for (const [name, ...args] of steps) {
    await moves[name](...args);
    countBytes();
    KEYS.forEach(checkHeld);
  }
  await jest.runAllTimersAsync();
  countBytes();
  expect(KEYS.map((key) => app.row(key).state)).not.toContain("downloading");

  // Whatever happened, one tap on a sound connection brings everything up to date and tidy.
  moves.fault(false);
  moves.connect("WIFI");
  await app.refresh();
  KEYS.forEach(checkHeld);
  await app.request(...KEYS);
  await app.idle();
  expect(KEYS.map(app.held)).toEqual(days[world.age].map(({ source }) => source));
  expect(gridFiles()).toHaveLength(KEYS.length + Math.min(6, OLDEST - world.age));
  return spent;
}

const anyCut = fc.record({ cutAt: fc.constantFrom(0.2, 0.5, 0.9), chunkMs: fc.constant(15) });

it.each([
  ["only on what the user allowed, under any faults", SYSTEMS, anyNetworkFault, false],
  // iOS drops the piece under way at a cut, and other faults make bytes that must come again.
  ["no more than the bytes that it stated, across cuts", ["android"], anyCut, true],
])(
  "spends mobile data %s",
  async (_, systems, anyFault, exactBytes) => {
    let spent = 0;
    const stories = fc.array(anyStep(anyFault), { maxLength: 60, size: "max" });
    const property = fc.asyncProperty(
      fc.constantFrom(...systems),
      stories,
      async (system, steps) => {
        spent += await play(system, steps, { exactBytes });
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 80 });
    expect(spent).toBeGreaterThan(10 * UNASKED_BYTES);
  },
  300_000,
);
