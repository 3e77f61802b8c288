import { BUNDLED_RELIEF, newDevice, SYSTEMS } from "@tests/downloads/support/device";
import { sha256 } from "@/platform/files/sha256";
import { TransferRefused } from "@/platform/files/types";
import { disk } from "@tests/support/disk";
import { network, settle } from "@tests/support/faultyNetwork";

const FILE = Uint8Array.from({ length: 700_000 }, (_, index) => index % 251);

describe.each(SYSTEMS)("the file adapters on %s", (system) => {
  const adapter = (name) =>
    jest.requireActual(`@/platform/files/${name}${system === "web" ? ".web" : ""}`);
  const { listFiles, fileSize, readFile, writeFile, removeFile, freeBytes } = adapter("folder");

  const start = (options = {}) =>
    adapter("transfer").transfer({
      url: "http://127.0.0.1/file",
      from: 0,
      size: FILE.length,
      pieceName: String,
      mayRunUnattended: () => true,
      signal: new AbortController().signal,
      onProgress() {},
      ...options,
    });

  /** Checks that the pieces follow each other and hold the file's bytes, and gives their end. */
  async function endOfPieces(from = 0) {
    let end = from;
    for (const name of (await listFiles()).sort((a, b) => a - b)) {
      const size = await fileSize(name);
      expect(Number(name)).toBe(end);
      expect(Buffer.compare(await readFile(name), FILE.subarray(end, (end += size)))).toBe(0);
    }
    return end;
  }

  beforeEach(async () => {
    await newDevice(system);
    network.files.set("/file", FILE);
  });

  it("writes, replaces, lists, reads and removes a file", async () => {
    await writeFile("a.grid", Uint8Array.of(1, 2, 3));
    await writeFile("a.grid", Uint8Array.of(4, 5));
    expect(await listFiles()).toEqual(["a.grid"]);
    expect(await fileSize("a.grid")).toBe(2);
    expect([...(await readFile("a.grid"))]).toEqual([4, 5]);
    await removeFile("a.grid");
    expect(await listFiles()).toEqual([]);
  });

  it("refuses to read a missing file, and lets it be removed", async () => {
    await expect(readFile("gone.grid")).rejects.toThrow();
    expect(await fileSize("gone.grid")).toBe(0);
    await expect(removeFile("gone.grid")).resolves.toBeUndefined();
  });

  it("counts free space, and fails a write that does not fit", async () => {
    disk.capacity = disk.used() + 1000;
    await writeFile("a.grid", new Uint8Array(400));
    expect(await freeBytes()).toBe(600);
    await expect(writeFile("b.grid", new Uint8Array(601))).rejects.toThrow();
  });

  it("reads a bundled asset, whose checksum is the server's", async () => {
    if (system === "web") network.files.set("/relief.grid", BUNDLED_RELIEF.file);
    const bytes = await settle<Uint8Array<ArrayBuffer>>(adapter("assets").readAsset(1));
    expect(await sha256(bytes)).toBe(BUNDLED_RELIEF.checksum);
  });

  it("transfers a whole file, with rising progress", async () => {
    const progress = [];
    await settle(start({ onProgress: (received) => progress.push(received) }));
    expect(await endOfPieces()).toBe(FILE.length);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(FILE.length);
  });

  it("asks only for what follows the offset", async () => {
    await settle(start({ from: 600_000 }));
    expect(network.requests).toMatchObject([{ range: "bytes=600000-699999", sent: 100_000 }]);
    expect(await endOfPieces(600_000)).toBe(FILE.length);
  });

  it("loses at most one piece to a cut", async () => {
    network.fault = () => ({ cutAt: 0.8 });
    await expect(settle(start())).rejects.not.toBeInstanceOf(TransferRefused);
    expect(await endOfPieces()).toBe(system === "ios" ? 512 * 1024 : 560_000);
  });

  it.each([304, 404, 500])("reports a %i and keeps none of its body", async (status) => {
    network.fault = () => ({ status });
    await expect(settle(start())).rejects.toEqual(new TransferRefused(status));
    expect(await listFiles()).toEqual([]);
  });

  it("ends when stopped in mid-silence, and keeps what it had", async () => {
    network.fault = () => ({ stallAt: 0.5 });
    const stop = new AbortController();
    setTimeout(() => stop.abort(), 5000);
    await expect(settle(start({ signal: stop.signal }))).rejects.toThrow(/abort|stopped/i);
    expect(await endOfPieces()).toBeGreaterThanOrEqual(256 * 1024);
  });

  it("requests nothing if it was stopped beforehand", async () => {
    await expect(settle(start({ signal: AbortSignal.abort() }))).rejects.toThrow(/abort/i);
    expect(network.requests).toEqual([]);
  });
});
