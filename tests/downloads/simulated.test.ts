import { launch } from "./support/app";
import { network, settle } from "@tests/support/faultyNetwork";
import { fileNames, gridFiles, newDevice } from "./support/device";
import { breakGrids, fetchedBy, makeGrid, publish } from "./support/server";

const demo = [
  makeGrid("sst", { simulated: true }),
  makeGrid("sst", { simulated: true, age: 1 }),
  makeGrid("chl", { simulated: true }),
];
const real = makeGrid("sst", { age: 400 });

let app;
beforeEach(async () => {
  await newDevice();
  publish(...demo);
  app = await launch();
});

it("drops every simulated grid for the first real one, however old", async () => {
  await app.refresh();
  publish(real, demo[2]);
  await app.refresh();
  expect([app.held("sst"), app.held("chl")]).toEqual([real.source, undefined]);
  expect(gridFiles()).toEqual(fileNames(real));
});

it("drops them when the server stops offering them, but not when it is out of reach", async () => {
  await app.refresh();
  publish();
  network.fault = () => ({ gone: true });
  await app.refresh();
  expect(gridFiles()).toEqual(fileNames(...demo));
  breakGrids(false);
  await app.refresh();
  expect(gridFiles()).toEqual([]);
  expect(Object.keys((await launch()).openGrids())).toEqual(["bathy"]);
});

it("abandons a simulated download when the server turns real", async () => {
  breakGrids({ chunkMs: 5000 });
  const first = app.downloader.refresh();
  await jest.advanceTimersByTimeAsync(1000);
  publish(real);
  await settle(Promise.all([first, app.downloader.refresh()]));
  expect(gridFiles()).toEqual(fileNames(real));
});

it("refuses simulated grids of any layer while it holds a real day", async () => {
  publish(real);
  await app.refresh();
  publish(...demo);
  expect(await fetchedBy(() => app.request("sst", "chl"))).toEqual([]);
  expect(app.row("chl")).toMatchObject({ state: "none", unavailable: true });
});

it("takes the demo beside real bathymetry", async () => {
  const relief = makeGrid("bathy", { side: 16 });
  publish(relief);
  await app.refresh();
  publish(relief, ...demo);
  await app.refresh();
  expect(gridFiles()).toEqual(fileNames(relief, ...demo));
});
