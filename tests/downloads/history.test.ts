import { launch } from "./support/app";
import { disk } from "@tests/support/disk";
import { newDevice } from "./support/device";
import { daysAgo, fetchedBy, makeGrid, publish } from "./support/server";

it("opens the held days after the latest, each once, and follows every change", async () => {
  await newDevice();
  const days = [1, 2, 4, 5].map((age) => makeGrid("sst", { age }));
  publish(...days);
  await (await launch()).refresh();
  [...disk.files].find(([path]) => path.includes(days[2].checksum))[1].fill(0, -8);

  const app = await launch();
  const shown = () => (app.openGrids().sst ?? []).map(({ info }) => info.dataDate);
  expect(shown()).toEqual([daysAgo(1)]);
  await jest.advanceTimersByTimeAsync(0);
  expect(shown()).toEqual([1, 2, 5].map(daysAgo));
  const oldest = app.openGrids().sst.at(-1);

  const today = makeGrid("sst");
  publish(today, ...days);
  expect(await fetchedBy(app.refresh)).toEqual([today.url, days[2].url]);
  expect(shown()).toEqual([0, 1, 2, 4, 5].map(daysAgo));
  expect(app.openGrids().sst.at(-1)).toBe(oldest);

  await app.downloader.discard("sst");
  expect(shown()).toEqual([]);
});
