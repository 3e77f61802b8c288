import { launch } from "./support/app";
import { File } from "expo-file-system";
import { sampleGrid } from "@/ocean/sample";
import { disk } from "@tests/support/disk";
import { moveContainer, purgeCache } from "@tests/support/expoFileSystem";
import { newDevice } from "./support/device";
import { fetchedBy, makeGrid, publish } from "./support/server";

const [sst, yesterday, chl] = [makeGrid("sst"), makeGrid("sst", { age: 1 }), makeGrid("chl")];

const pathOf = ({ checksum }) => [...disk.files.keys()].find((path) => path.includes(checksum));
const probe = (app) => sampleGrid(app.openGrids().sst[0], { lat: 9.5, lon: -85 }).value;

let reading;
beforeEach(async () => {
  await newDevice("ios");
  publish(sst, yesterday, chl);
  const app = await launch();
  await app.refresh();
  reading = probe(app);
});

it.each([
  ["an update moves the app's folders", moveContainer],
  ["the system empties the cache", purgeCache],
])("still probes after %s", async (_, happen) => {
  happen();
  expect(probe(await launch())).toBe(reading);
});

it.each([
  ["gone", (path) => disk.remove(path)],
  ["zeroed at its end by a power cut", (path) => disk.files.get(path).fill(0, -8)],
])("falls back to the day before, or to not downloaded, when a file is %s", async (_, damage) => {
  [sst, chl].map(pathOf).forEach(damage);
  const app = await launch();
  expect([app.held("sst"), app.row("chl").state]).toEqual([yesterday.source, "none"]);
  expect(await fetchedBy(app.refresh)).toEqual([sst.url, chl.url]);
  expect(probe(app)).toBe(reading);
});

it("fetches a day of history again when its file is gone", async () => {
  disk.remove(pathOf(yesterday));
  expect(await fetchedBy((await launch()).refresh)).toEqual([yesterday.url]);
});

it("keeps a grid that could not be read at one start", async () => {
  const { bytes } = File.prototype;
  const locked = jest.spyOn(File.prototype, "bytes").mockImplementation(function (this: File) {
    return this.uri === pathOf(sst) ? Promise.reject(new Error("EIO")) : bytes.call(this);
  });
  const app = await launch();
  expect([app.held("sst"), app.held("chl")]).toEqual([yesterday.source, chl.source]);
  await app.refresh();
  locked.mockRestore();
  expect(probe(await launch())).toBe(reading);
});
