import { refreshTides } from "@/almanac/refresh";
import { forecastTable, openedStations, openStation, stationTable } from "@/almanac/storage";
import { holdsCurve } from "@/almanac/tides";
import { DAY_MS, shiftDate } from "@/ocean/calendar";
import { createMemoryRepository } from "@/platform/repository/memory";
import { setRepository } from "@/platform/repository/tables";
import { BALBOA, PUNTARENAS } from "./samples";

// Still 6 January in Costa Rica, and already the 7th in Panama.
const START = Date.parse("2027-01-07T05:30Z");
const HIGH = { stationId: PUNTARENAS.id, time: "2027-01-07T08:00:00Z", heightM: 2.5, kind: "high" };

let asked: string[];
let reply: (path: string) => Response;

const json = (body) => new Response(JSON.stringify(body));
const setDay = (day) => jest.spyOn(Date, "now").mockReturnValue(START + day * DAY_MS);

beforeEach(() => {
  setRepository(createMemoryRepository());
  openedStations.ids = [];
  asked = [];
  reply = (path) => json(path === "/tides/stations" ? [PUNTARENAS, BALBOA] : [HIGH]);
  globalThis.fetch = async (url) => {
    asked.push(String(url).replace(/^http:\/\/[^/]+/, ""));
    return reply(asked.at(-1));
  };
  setDay(0);
});

test("each opened station is fetched once, from its own yesterday", async () => {
  openStation(BALBOA.id);
  openStation(PUNTARENAS.id);
  await Promise.all([refreshTides(), refreshTides()]);

  expect(asked).toEqual([
    "/tides/stations",
    "/tides/noaa%2F9684403?from=2027-01-05&days=40",
    "/tides/noaa%2F9812501?from=2027-01-06&days=40",
  ]);
});

test("all 30 days are held every day, though most days ask for nothing", async () => {
  openStation(PUNTARENAS.id);
  const daysWithRequests = [];
  for (let day = 0; day < 32; day++) {
    setDay(day);
    await refreshTides();
    if (asked.splice(0).length > 0) daysWithRequests.push(day);
    const held = await forecastTable.get(PUNTARENAS.id);

    expect(holdsCurve(held, shiftDate("2027-01-06", day))).toBe(true);
    expect(holdsCurve(held, shiftDate("2027-01-06", day + 29))).toBe(true);
  }
  expect(daysWithRequests).toEqual([0, 7, 14, 21, 28, 31]);
});

test.each<[string, typeof reply]>([
  ["a refusal", () => new Response("", { status: 500 })],
  ["a login page", () => new Response("<html>")],
  [
    "no network",
    () => {
      throw new TypeError("Network request failed");
    },
  ],
])("%s leaves the cache as it was", async (_, trouble) => {
  openStation(PUNTARENAS.id);
  await refreshTides();
  const before = await forecastTable.all();
  reply = trouble;
  setDay(35);
  await refreshTides();

  expect(asked).toHaveLength(4);
  expect(await forecastTable.all()).toEqual(before);
  expect(await stationTable.all()).toHaveLength(2);
});

test("a station that the server has dropped is not asked for again", async () => {
  await refreshTides();
  reply = (path) =>
    path === "/tides/stations" ? json([BALBOA]) : new Response("", { status: 404 });
  openStation(PUNTARENAS.id);
  await refreshTides();
  asked = [];
  await refreshTides();

  expect(await stationTable.all()).toEqual([BALBOA]);
  expect(asked).toEqual([]);
});
