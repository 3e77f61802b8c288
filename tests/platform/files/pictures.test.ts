import { purgeCache } from "@tests/support/expoFileSystem";
import { Blob, resolveObjectURL } from "node:buffer";
import { URL } from "node:url";
import * as browser from "@/platform/files/pictures.web";
import { disk } from "@tests/support/disk";

const PNG = Uint8Array.of(137, 80, 78, 71);

function launch() {
  let pictures;
  jest.isolateModules(() => (pictures = jest.requireActual("@/platform/files/pictures")));
  return pictures;
}

beforeEach(disk.reset);

it("gives every picture a fresh file:// URL of a whole file in the cache", () => {
  const { storePicture, releasePicture } = launch();
  const [first, second] = [storePicture(PNG), storePicture(PNG)];
  expect(first).toMatch(/^file:\/\/.*\/cache\/.*\.png$/);
  releasePicture(first);
  expect([...disk.files]).toEqual([[second, PNG]]);
});

it("carries on after the system empties the cache", () => {
  const { storePicture, releasePicture } = launch();
  const purged = storePicture(PNG);
  purgeCache();
  releasePicture(purged);
  expect(disk.files.get(storePicture(PNG))).toEqual(PNG);
});

it("clears what the last run left", () => {
  const lastRun = launch();
  [PNG, PNG].forEach(lastRun.storePicture);
  const url = launch().storePicture(PNG);
  expect([...disk.files.keys()]).toEqual([url]);
});

it("gives the browser a blob URL, until it is released", async () => {
  Object.assign(globalThis, { Blob, URL });
  const url = browser.storePicture(PNG);
  expect(resolveObjectURL(url)).toMatchObject({ type: "image/png", size: PNG.length });
  browser.releasePicture(url);
  expect(resolveObjectURL(url)).toBeUndefined();
});
