import { installStoredPhone } from "./storedPhone";
import { renderHook } from "@testing-library/react-native";
import { readInboxState } from "@/alerts/tables";
import { forecastTable, openedStations } from "@/almanac/storage";
import { getHomePort } from "@/boat/homePort";
import { useSteering } from "@/boat/steering";
import { readHeadlines } from "@/content/alerts";
import { isInside, openOutline } from "@/content/outlines";
import { regulationsTable, speciesTable } from "@/content/tables";
import { downloader } from "@/downloads/appDownloader";
import { useUsage } from "@/downloads/usage";
import { useChoices } from "@/layers/choices";
import { licenseTable } from "@/licenses/licenses";
import { regulationSchema, speciesSchema } from "@/ocean/api/content";
import { wavesAt, windAt } from "@/ocean/forecast";
import { sampleGrid } from "@/ocean/sample";
import { pointTable } from "@/points/points";
import { preferences } from "@/preferences/preferences";
import { prepare } from "@/startup/prepare";
import { useTrail } from "@/trip/trail";

const MARK = { lat: 9.25, lon: -84.75 };
const BANK = { name: "Peñón “La 26” 🐟", lat: 9.1, lon: -84.5 };

const current = (hook) => renderHook(hook).result.current;

beforeAll(async () => {
  await installStoredPhone(2);
  await prepare();
});

describe("a version 2 phone keeps", () => {
  test("its home port, and the HD days cut to its waters", () => {
    const { records, openGrids } = downloader.getSnapshot();
    expect(getHomePort()).toMatchObject({ name: "Quepos", country: "CR", reachNmi: 25 });
    expect(records["sst-high"]).toMatchObject({
      wanted: true,
      latest: { dataDate: "2027-01-08", area: "-85,9,-83,10" },
      earlier: [{ dataDate: "2027-01-07", area: "-85,9,-83,10" }],
    });
    expect(sampleGrid(openGrids["sst-high"][0], MARK).value).toBeCloseTo(28.6);
  });

  test("its forecasts and tides", async () => {
    const { wind, waves } = downloader.getSnapshot().openGrids;
    const betweenSteps = Date.parse("2027-01-10T00:00Z");
    expect(windAt(wind[0], MARK, betweenSteps)).toEqual({ speed: 6, gust: 9, fromDeg: 0 });
    expect(wavesAt(waves[0], MARK, betweenSteps)).toEqual({
      height: 1.5,
      period: expect.closeTo(12),
      fromDeg: 180,
    });
    const { tides } = await forecastTable.get(openedStations.ids[0]);
    expect(tides[0]).toEqual({ at: 1799398260000, heightM: 2.356, kind: "high" });
  });

  test("its mark with the water of that moment, its point and its license", async () => {
    const points = await pointTable.all();
    expect(points.find(({ symbol }) => symbol === "bank")).toMatchObject(BANK);
    expect(points.find(({ symbol }) => symbol === "fish")).toMatchObject({
      ...MARK,
      name: "Marca 1",
      createdAt: "2027-01-09T18:00:00.000Z",
      water: [
        { layerId: "sst", value: 28.6, dataDate: "2027-01-08" },
        { layerId: "wind", value: 4 },
        { layerId: "waves", value: 1 },
      ],
    });
    expect(await licenseTable.all()).toMatchObject([{ number: "PD-00417" }]);
  });

  test("its trail and its target", () => {
    expect(current(useTrail)).toEqual([
      {
        endedAt: Date.parse("2027-01-09T18:00Z"),
        points: [-84.746, -84.748, -84.75].map((x) => ({ x, y: 9.25 })),
      },
    ]);
    expect(current(useSteering)).toEqual({ target: BANK, following: true });
  });

  test("its rules' areas and seasons, and its legal sizes", async () => {
    const rules = regulationSchema.array().parse(await regulationsTable.all());
    const closure = rules.find(({ effect }) => effect === "closed");
    expect(closure).toMatchObject({
      placeName: "Test square",
      coast: "pacific",
      season: { from: "05-01", to: "07-31" },
    });
    expect(isInside(openOutline(closure.areaGeoJson), { lat: 9.8, lon: -84.8 })).toBe(true);
    expect(rules.filter(({ areaRough }) => areaRough)).toMatchObject([{ id: "cr-tortuguero" }]);
    expect(speciesSchema.parse(await speciesTable.get("piangua"))).toMatchObject({
      drawing: "cockle",
      legalSizes: [{ country: "CR", minCm: 4.7 }],
    });
  });

  test("its alerts, and which has yet to start", async () => {
    const [early, read] = await readHeadlines();
    expect([early.hasArea, read.hasArea]).toEqual([false, true]);
    expect(await readInboxState()).toMatchObject({ unreadIds: [early.id], earlyIds: [early.id] });
  });

  test("its settings and its count of data", () => {
    expect(preferences).toMatchObject({ depthUnit: "feet", bearings: "magnetic", cruiseKnots: 22 });
    expect(current(useChoices)).toMatchObject({
      overlay: "sst-high",
      high: true,
      arrows: true,
      earlierBreaks: true,
      lockedRanges: { sst: { min: 26, max: 30 } },
      myWater: { sst: { on: true } },
    });
    expect(current(useUsage)).toEqual({ month: "2027-1", bytes: 2581, cellularBytes: 0 });
  });
});
