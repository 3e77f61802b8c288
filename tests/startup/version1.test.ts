import { installStoredPhone } from "./storedPhone";
import { renderHook } from "@testing-library/react-native";
import { alertPreferences } from "@/alerts/mutedTypes";
import { readInboxState } from "@/alerts/tables";
import { forecastTable, openedStations, stationTable } from "@/almanac/storage";
import { alertsTable, readHeadlines } from "@/content/alerts";
import { regulationsTable, speciesTable } from "@/content/tables";
import { downloader } from "@/downloads/appDownloader";
import { useChoices } from "@/layers/choices";
import { licenseTable } from "@/licenses/licenses";
import { currentCamera } from "@/map/camera";
import { alertSchema } from "@/ocean/api/alerts";
import { regulationSchema, speciesSchema } from "@/ocean/api/content";
import { catalogSchema } from "@/ocean/api/layers";
import { tideStationsSchema } from "@/ocean/api/tides";
import { sampleGrid } from "@/ocean/sample";
import { pointTable } from "@/points/points";
import { readingId, readingTable } from "@/points/readings";
import { preferences } from "@/preferences/preferences";
import { prepare } from "@/startup/prepare";
import { DRAFTS, NICOYA_AREA } from "@tests/support/drafts";

beforeAll(async () => {
  await installStoredPhone(1);
  await prepare();
});

describe("a version 1 phone keeps", () => {
  test("its points, their readings and its licenses", async () => {
    const points = await pointTable.all();
    expect(points).toMatchObject([
      { name: "Peñón “La 26” 🐟", note: "Dorado al amanecer", lat: 3, lon: -90 },
    ]);
    expect(await readingTable.get(readingId(points[0].id, "sst"))).toMatchObject({
      dataDate: "2026-01-15",
      value: 21.8,
    });
    expect(await licenseTable.all()).toMatchObject([
      { number: "PD-00417", kind: "angler", expiresOn: "2099-12-31" },
    ]);
  });

  test("its grids and their history", () => {
    const { records, catalog, openGrids } = downloader.getSnapshot();
    expect(sampleGrid(openGrids.sst[0], { lat: 3, lon: -90 }).value).toBeCloseTo(21.8);
    expect(records.sst).toMatchObject({ skippedFiles: {}, tappedFiles: [], wanted: true });
    expect(records.sst.earlier).toMatchObject([{ dataDate: "2026-01-14" }]);
    expect(catalogSchema.parse(catalog)).toHaveLength(6);
  });

  test("its tides", async () => {
    const forecast = await forecastTable.get(openedStations.ids[0]);
    expect(tideStationsSchema.parse(await stationTable.all())).toHaveLength(51);
    expect(forecast).toMatchObject({ from: "2027-01-05", days: 40 });
    expect(forecast.tides[0]).toEqual({ at: 1799131080000, heightM: 2.219, kind: "high" });
  });

  test("its species, rules and alerts, and which were read", async () => {
    const [unread, read] = await readHeadlines();
    expect(speciesSchema.array().parse(await speciesTable.all())).toHaveLength(29);
    expect(regulationSchema.array().parse(await regulationsTable.all())).toHaveLength(32);
    expect(alertSchema.parse(await alertsTable.get(read.id))).toMatchObject({
      ...DRAFTS.alerts,
      areaGeoJson: JSON.stringify(NICOYA_AREA),
    });
    expect(read).toMatchObject({ hasArea: true, validFrom: DRAFTS.alerts.validFrom });
    expect(await readInboxState()).toMatchObject({ unreadIds: [unread.id], cursor: "version-1" });
  });

  test("its settings and its view", () => {
    expect(preferences).toMatchObject({ units: "imperial", wifiOnly: true });
    expect(alertPreferences.muted).toEqual(["tournament"]);
    expect(renderHook(useChoices).result.current.breaks).toBe("sst");
    expect(currentCamera()).toMatchObject({ lon: -90, zoom: 6.8 });
  });
});
