import { launch } from "./support/app";
import fc from "fast-check";
import { defineTable, save } from "@/platform/repository/tables";
import { disk } from "@tests/support/disk";
import { checkpoint, fileNames, gridFiles, newDevice } from "./support/device";
import { anyNetworkFault } from "./support/faults";
import { breakGrids, makeGrid, publish } from "./support/server";

const KEY = "sst-high";
const good = makeGrid(KEY, { age: 1 });
const next = makeGrid(KEY, { side: 600 });
const points = defineTable<{ id: string; name: string }>("points");
const POINT = { id: "1", name: "Bank A" };

/** Runs the action at the given one of the coming changes to the disk or the database. */
function atChange(number, action) {
  disk.onChange = () => number-- === 0 && action();
}

it.each([
  ["android", 334],
  ["ios", 333],
  ["web", 333],
])(
  "on %s, %i seeded faults cost no good grid or saved point",
  async (system, numRuns) => {
    await newDevice(system);
    await save(points.put([POINT]));
    publish(good);
    let app = await launch();
    await app.request(KEY);
    publish(next);
    const startOver = checkpoint();

    let changes = 0;
    disk.onChange = () => changes++;
    await app.refresh();
    const moment = fc.nat(changes - 1);
    const anyFault = fc.oneof(
      { weight: 4, arbitrary: fc.record({ network: anyNetworkFault }) },
      fc.record({ killedAt: moment }),
      fc.record({ diskFullAt: moment }),
    );

    let survivedOnOld = 0;
    for (const fault of fc.sample<any>(anyFault, {
      numRuns,
      seed: system.length,
      unbiased: true,
    })) {
      // Until one gets through, each fault meets whatever the ones before it left behind.
      if (app.held(KEY) === next.source) {
        await app.kill(startOver);
        app = await launch();
      }
      let lastInstant;
      breakGrids(fault.network ?? false);
      atChange(fault.killedAt ?? fault.diskFullAt, () => {
        if ("killedAt" in fault) lastInstant = checkpoint();
        else disk.capacity = disk.used();
      });
      await app.request(KEY);
      const updated = app.held(KEY) === next.source;
      expect([fault, app.row(KEY).state]).toEqual([fault, updated ? "ready" : "failed"]);

      disk.onChange = () => {};
      if (lastInstant) await app.kill(lastInstant);
      app = await launch();
      expect([good.source, next.source]).toContain(app.held(KEY));
      expect(await points.all()).toEqual([POINT]);
      if (app.held(KEY) === good.source) survivedOnOld++;
      disk.capacity = 1e9;
    }

    expect(survivedOnOld).toBeGreaterThan(numRuns / 2);
    breakGrids(false);
    await app.request(KEY);
    expect(app.held(KEY)).toBe(next.source);
    expect(gridFiles()).toEqual(fileNames(next));
  },
  300_000,
);
