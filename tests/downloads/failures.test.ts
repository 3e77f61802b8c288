import { launch } from "./support/app";
import { disk } from "@tests/support/disk";
import { network, settle } from "@tests/support/faultyNetwork";
import { fileNames, gridFiles, newDevice, SYSTEMS } from "./support/device";
import { breakGrids, gridRequests, LARGE, listed, makeGrid, publish } from "./support/server";

const KEY = "sst-high";
const good = makeGrid(KEY, { age: 2 });
const next = makeGrid(KEY, { age: 1, side: LARGE });

describe.each(SYSTEMS)("with a good grid on %s and a newer one on the server", (system) => {
  let app;

  beforeEach(async () => {
    await newDevice(system);
    publish(good);
    app = await launch();
    await app.request(KEY);
    publish(next);
    network.requests = [];
  });

  async function expectFailure(failure) {
    expect(app.row(KEY)).toMatchObject({ state: "failed", failure, usable: true });
    expect(app.held(KEY)).toBe(good.source);
    expect((await launch()).held(KEY)).toBe(good.source);
  }

  it.each([
    ["a 404", { status: 404 }, "refused"],
    ["a 500", { status: 500 }, "refused"],
    ["a 304", { status: 304 }, "refused"],
    ["a Wi-Fi login page", { loginPage: true }, "unreadable"],
    ["an endless body", { endless: true }, "unreadable"],
    ["silence", { stallAt: 0 }, "stalled"],
    ["silence halfway", { stallAt: 0.5 }, "stalled"],
    ["a cut", { cutAt: 0.5 }, "unreachable"],
    ["a cut with no error", { cutAt: 0.5, unmeasured: true }, "unreachable"],
    ["a changed byte", { flipAt: 0.5 }, "corrupt"],
  ])("%s fails the row and keeps the grid, and a retry mends it", async (_, fault, failure) => {
    breakGrids(fault);
    await app.refresh();
    await expectFailure(failure);

    breakGrids(false);
    await app.request(KEY);
    expect(app.row(KEY)).toMatchObject({ state: "ready", failure: null });
    expect(app.held(KEY)).toBe(next.source);
    expect(gridFiles()).toEqual(fileNames(next));
  });

  describe("cut at 40% and killed", () => {
    beforeEach(async () => {
      breakGrids({ cutAt: 0.4 });
      await app.refresh();
      await app.kill();
      network.requests = [];
      app = await launch();
    });

    it.each([
      ["a correct 206", false, 0.75],
      ["a full 200", { ignoreRange: true }, 1],
      ["a 206 from too early", { rangeShift: -100 }, 1.75],
      ["a 206 from too late", { rangeShift: 100 }, 1.75],
      ["a 416", { rangeShift: next.bytes }, 1.01],
    ] as const)("resumes from storage alone, answered by %s", async (_, fault, mostSent) => {
      network.fault = () => gridRequests().length === 1 && fault;
      await app.refresh();
      expect(gridRequests()[0].range).toMatch(/^bytes=[1-9]\d{5}-/);
      expect(app.held(KEY)).toBe(next.source);
      const sent = gridRequests().reduce((sum, request) => sum + request.sent, 0);
      expect(sent / next.bytes).toBeLessThanOrEqual(mostSent);
    });

    it("drops the pieces when a still newer grid has come", async () => {
      const newest = makeGrid(KEY);
      publish(newest);
      breakGrids(false);
      await app.refresh();
      expect(gridRequests()).toMatchObject([{ path: newest.url, range: undefined }]);
      expect(gridFiles()).toEqual(fileNames(newest));
    });
  });

  it("rides out a connection that breaks once", async () => {
    network.fault = () => gridRequests().length === 1 && { cutAt: 0.2 };
    await app.refresh();
    expect(app.held(KEY)).toBe(next.source);
  });

  it("takes as long as it needs while bytes keep coming", async () => {
    breakGrids({ chunkMs: 14_900 });
    await app.refresh();
    expect(app.held(KEY)).toBe(next.source);
  });

  it("shows progress, and gives up after 15 s without a byte", async () => {
    breakGrids({ stallAt: 0.505 });
    const refreshing = app.downloader.refresh();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(app.row(KEY)).toMatchObject({ state: "downloading", progress: 0.5, usable: true });
    await jest.advanceTimersByTimeAsync(1000);
    await expectFailure("stalled");
    await settle(refreshing);
  });

  it("refuses to start with less than twice the file's size free", async () => {
    disk.capacity = disk.used() + 2 * next.bytes - 1;
    await app.refresh();
    expect(gridRequests()).toEqual([]);
    await expectFailure("no-space");

    disk.capacity += 2;
    await app.refresh();
    expect(app.held(KEY)).toBe(next.source);
  });

  it("names a disk that fills up in mid-download, and can still delete", async () => {
    breakGrids({ chunkMs: 10 });
    setTimeout(() => (disk.capacity = disk.used()), 50);
    await app.refresh();
    await expectFailure("no-space");
    await app.downloader.discard(KEY);
    expect(app.row(KEY).state).toBe("none");
    expect(gridFiles()).toEqual([]);
  });

  it("says so when the disk is too full even to record a tap", async () => {
    disk.capacity = disk.used();
    await app.request(KEY);
    await expectFailure("storage");
  });

  const ofNewerFormat = listed(next.file.slice().fill(99, 4, 5), next);
  it.each([
    ["of a newer format", ofNewerFormat, "newer-version"],
    ["that is no grid", listed(new Uint8Array(99), next), "corrupt"],
    ["of another layer", listed(makeGrid("sla", { age: 1 }).file, next), "corrupt"],
    ["of another day", listed(makeGrid(KEY, { age: 5 }).file, next), "corrupt"],
    [
      "secretly simulated",
      listed(makeGrid(KEY, { age: 1, simulated: true }).file, next),
      "corrupt",
    ],
  ])("pays only once for a file %s", async (_, bad, failure) => {
    publish(bad);
    await app.refresh();
    network.requests = [];
    app = await launch();
    await app.refresh();
    expect(gridRequests()).toEqual([]);
    expect(gridFiles()).toEqual(fileNames(good));
    await expectFailure(failure);
  });

  it.each([{ gone: true }, { stallAt: 0 }, { status: 503 }, { loginPage: true }])(
    "keeps the cached catalog and the grid when the whole server is %j",
    async (fault) => {
      network.fault = () => fault;
      app = await launch();
      await app.refresh();
      expect(app.row(KEY)).toMatchObject({ usable: true, failure: null });
      expect(app.row(KEY).offered.checksum).toBe(good.checksum);
    },
  );
});
