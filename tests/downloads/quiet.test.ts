import "./support/app";
import { onConnectionChange } from "@/platform/network";
import { refreshChanged } from "@/startup/refreshChanged";
import { network, settle } from "@tests/support/faultyNetwork";
import { connectTo, newDevice } from "./support/device";
import { makeGrid, publishFor } from "./support/server";

jest.mock("expo-notifications", () => jest.requireActual("@tests/support/notifications"));

beforeEach(() => newDevice());

const reply = (path, json) => network.files.set(path, Buffer.from(JSON.stringify(json)));

async function callsOfACheck() {
  network.requests = [];
  await settle(refreshChanged());
  return network.requests.map(({ path }) => path.replace(/\?.*|\/[0-9a-f]{64}/, "")).sort();
}

it("a check with nothing new is one call, and otherwise fetches only what changed", async () => {
  const changes = { grids: "1", alerts: "a", content: "c" };
  const none = { species: [], regulations: [] };
  reply("/changes", changes);
  reply("/content?since=&limit=100", { ...none, deleted: none, cursor: "c", full: true });
  reply("/alerts?since=&limit=100", {
    alerts: [],
    deleted: [],
    cursor: "a",
    full: true,
    more: false,
    serverTime: new Date(),
  });
  publishFor(null, makeGrid("sst", { age: 1 }));
  const grids = ["/forecasts", "/layers", "/layers/sst/grids"];
  expect(await callsOfACheck()).toEqual(["/alerts", "/changes", "/content", ...grids]);
  expect(await callsOfACheck()).toEqual(["/changes"]);

  publishFor(null, makeGrid("sst"));
  reply("/changes", { ...changes, grids: "2" });
  expect(await callsOfACheck()).toEqual(["/changes", ...grids]);
  reply("/changes", { ...changes, grids: "2", alerts: "b" });
  expect(await callsOfACheck()).toEqual(["/alerts", "/changes"]);

  network.files.delete("/changes");
  expect(await callsOfACheck()).toEqual([
    "/alerts",
    "/changes",
    "/content",
    "/forecasts",
    "/layers",
  ]);
});

it("Android's event for each change of signal strength is not a change of network", async () => {
  const heard = [];
  onConnectionChange((connection) => heard.push(connection));
  await jest.advanceTimersByTimeAsync(0);
  for (const type of ["WIFI", "CELLULAR", "NONE", "CELLULAR"] as const)
    for (let event = 0; event < 20; event++) connectTo(type);
  expect(heard).toEqual(["cellular", "none", "cellular"]);
});
