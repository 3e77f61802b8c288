import "@tests/support/expoFileSystem";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { Keyboard, Share } from "react-native";
import SearchRoute from "@/app/go-to";
import MapRoute from "@/app/index";
import PlaceRoute from "@/app/place/[kind]/[id]";
import PointsRoute from "@/app/points";
import EditPointRoute from "@/app/points/edit";
import { choose } from "@/layers/choices";
import { log } from "@/platform/logger";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { pointTable, recordNewReadings, recordReadings, savePoint } from "@/points/points";
import { readingTable } from "@/points/readings";
import { deleteWithUndo } from "@/points/undo";
import { startTranslations } from "@/preferences/language";
import { openSheet } from "@/ui/sheet/navigation";
import { waterOf } from "@/water/water";
import { disk } from "@tests/support/disk";
import { holdGrid } from "@tests/support/holdGrid";
import { press, renderSheets } from "@tests/support/sheetRoutes";
import { BANK, evenSea } from "./samples";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const ROUTES = {
  index: MapRoute,
  "go-to": SearchRoute,
  "points/index": PointsRoute,
  "points/edit": EditPointRoute,
  "place/[kind]/[id]": PlaceRoute,
};

let repository: ReturnType<typeof createMemoryRepository>;

const open = (url: string) => renderSheets(ROUTES, url);

beforeAll(startTranslations);

beforeEach(async () => {
  setRepository((repository = createMemoryRepository()));
  holdGrid("sst", evenSea(27));
  holdGrid("sst-high");
  await savePoint(BANK);
});

test.each([
  ["the high grid's, while the map shows it", "sst-high", 29, "29.0 °C"],
  ["the standard grid's, under its clouds", "sst-high", NaN, "27.0 °C"],
  ["the standard grid's, while the map shows only that", null, 29, "27.0 °C"],
])("of two temperatures the list gives %s", async (_, overlay, high, shown) => {
  holdGrid("sst-high", evenSea(high, { variant: "high" }));
  choose({ overlay });
  await open("/points");
  expect(screen.getByText(shown)).toBeVisible();
});

test("under cloud the list gives the last clear day, from the week or from when it arrived", async () => {
  const [cloudy, clear] = [
    evenSea(NaN, { dataDate: "2026-02-20" }),
    evenSea(25, { dataDate: "2026-02-18" }),
  ];
  await recordReadings([BANK], [waterOf({ sst: [evenSea(27)] }, "sst")]);
  holdGrid("sst", cloudy, clear);
  await open("/points");
  expect(screen.getByTestId("point")).toHaveTextContent(/25\.0 °CFeb 18/);

  const stop = recordNewReadings();
  await act(async () => holdGrid("sst", evenSea(24, { dataDate: "2026-02-21" })));
  await act(async () => holdGrid("sst", evenSea(NaN, { dataDate: "2026-03-20" })));
  stop();
  expect(screen.getByTestId("point")).toHaveTextContent(/24\.0 °CFeb 21/);
});

test("of 5,000 points the list builds only the first rows", async () => {
  const bank = await pointTable.get(BANK.id);
  const many = Array.from({ length: 5000 }, (_, i) => ({
    ...bank,
    id: `${i}`,
    name: `Bajo ${5000 - i}`,
  }));
  await save(pointTable.put(many));
  await open("/points");

  expect(screen.getAllByText(/^Bajo/)[1]).toHaveTextContent("Bajo 2");
  expect(screen.getAllByTestId("point").length).toBeLessThan(100);
});

test("a real reading outlives its grid, and goes with its point", async () => {
  await open("/place/point/bank");
  await act(async () => holdGrid("sst"));

  expect(screen.getByText(/Last recorded Jan 15/)).toBeVisible();
  expect(screen.getByText("27.0 °C")).toBeVisible();

  await press("Delete point");
  await press("Cancel");
  expect(await readingTable.all()).toHaveLength(1);
  await press("Delete point");
  await press("Delete");
  expect([await pointTable.all(), await readingTable.all()]).toEqual([[], []]);

  await press("Undo");
  expect(await pointTable.all()).toMatchObject([BANK]);
  expect(await readingTable.all()).toMatchObject([{ value: 27 }]);
});

test("a simulated reading is labelled, and goes with its grid", async () => {
  holdGrid("sst", evenSea(27, { simulated: true }));
  await open("/place/point/bank");
  expect(screen.getByText("Simulated data, not for fishing")).toBeVisible();
  expect(screen.getByText(/27\.0/)).toBeVisible();

  await act(async () => holdGrid("sst"));
  expect(screen.queryByText(/27\.0/)).toBeNull();
  expect(await readingTable.all()).toEqual([]);
});

test("a save that fails says so and keeps the text for another try", async () => {
  const before = await pointTable.get(BANK.id);
  jest.spyOn(log, "error").mockImplementationOnce(() => {});
  jest.spyOn(repository, "write").mockRejectedValueOnce(new Error("disk full"));
  await open("/points/edit?id=bank");
  fireEvent.changeText(screen.getByLabelText("Name"), ` ${"🐟".repeat(40)} `);

  await press("Save");
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(await pointTable.all()).toEqual([before]);

  await press("Save");
  expect(await pointTable.all()).toEqual([
    { ...before, name: "🐟".repeat(40), symbol: "spot", updatedAt: expect.any(String) },
  ]);
});

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
// Android's Back button makes this same call.
const androidBack = () => act(async () => router.back());

test("Back asks before it drops typed text, and never returns to a saved form", async () => {
  await open("/");
  await act(async () => openSheet("/points/edit?lat=5&lon=-93"));
  await type("Name", "Bajo");
  await androidBack();
  await press("Keep editing");
  await press("Save");
  await press("Edit point");
  await type("Name", "La 26");
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Buoy" })));
  await press("Save");
  expect(screen).toHaveSegments(["place", "[kind]", "[id]"]);

  await androidBack();
  expect(screen).toHavePathname("/");
  expect(router.canGoBack()).toBe(false);
  expect(await pointTable.all()).toMatchObject([BANK, { name: "La 26", symbol: "buoy" }]);
});

test("the keyboard makes way for an Undo", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
  await open("/points");
  await act(async () => deleteWithUndo(await pointTable.all()));
  expect(screen.getByRole("button", { name: "Undo" })).toBeVisible();
  expect(dismiss).toHaveBeenCalled();
  await press("Undo");
});

test("a point is shared with its name and a link, and without its note", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await savePoint({ ...BANK, note: "Secret" });
  await open("/place/point/bank");
  await press("Share");
  expect(share).toHaveBeenCalledWith({
    message: "Bank A\n5°00.000′N 93°00.000′W\nhttp://127.0.0.1:8787/?at=5.00000,-93.00000",
  });
});

test("a shared link opens the probe, and does so again after Back", async () => {
  const probe = () => screen.findByRole("heading", { name: "5°30.000′N 93°00.000′W" });
  await open("/?at=5.5,-93");
  expect(await probe()).toBeVisible();
  await androidBack();
  expect(screen).toHavePathnameWithParams("/");
  await act(async () => router.navigate("/?at=5.5,-93"));
  expect(await probe()).toBeVisible();
});

describe("GPX files on a phone", () => {
  const COPY = "file:///container/cache/picked.gpx";

  async function pick(bytes) {
    disk.files.set(COPY, bytes);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: COPY, name: "a.gpx", lastModified: 0 }],
    });
    await press("Import GPX");
  }

  test("an exported file is imported on another phone, and the import is undone", async () => {
    await open("/points");
    await press("Export GPX");
    const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
    expect([uri, options]).toEqual([
      expect.stringMatching(/\/points-[\d-]+\.gpx$/),
      { mimeType: "application/gpx+xml" },
    ]);

    await act(() => save(pointTable.clear()));
    await pick(disk.files.get(uri));
    expect(await screen.findByText("1 point added.")).toBeVisible();
    expect(screen.getByText("Bank A")).toBeVisible();
    expect(disk.files.has(COPY)).toBe(false);
    await press("Undo import");
    expect(screen.getByText("Long-press the map to save a point.")).toBeVisible();
  });

  test("a second tap while the system's sheet opens is no failure", async () => {
    jest.mocked(getDocumentAsync).mockRejectedValueOnce({ code: "ERR_PICKING_IN_PROGRESS" });
    jest.mocked(shareAsync).mockRejectedValueOnce({ code: "ERR_SHARING_IN_PROGRESS" });
    await open("/points");
    await press("Import GPX");
    await press("Export GPX");
    expect(screen.queryByText(/Nothing was imported|could not be shared/)).not.toBeOnTheScreen();
  });

  test("a file past the limit is refused", async () => {
    await open("/points");
    await pick(new Uint8Array(20_000_001));
    expect(screen.getByText(/^Nothing was imported. The file is over 20 MB/)).toBeVisible();
  });
});

describe("Search", () => {
  const FIELD = "Place or position";
  const results = () => screen.getAllByTestId("result");
  const enter = () => act(async () => fireEvent(screen.getByLabelText(FIELD), "submitEditing"));

  test.each([
    [" QUEPOS ", /QueposPort, Costa Rica/],
    ["coatzacoalcos", /Coatzacoalcos/],
    ["09°30'045 085°15'050", /9°30\.045′N 85°15\.050′WRead as degrees and minutes/],
    ["22, -85", /Outside coverage area/],
    ["-85.25, 9.5", /9°30\.000′N 85°15\.000′WRead with the longitude first/],
  ])("has one result for %j", async (text, shown) => {
    await open("/go-to");
    await type(FIELD, text);
    expect(screen.getByTestId("result")).toHaveTextContent(shown);
  });

  test("takes words in any order, and lists a saved point before a port", async () => {
    await open("/go-to");
    await type(FIELD, "a bank");
    expect(results()).toHaveLength(2);
    expect(results()[0]).toHaveTextContent(/Bank AYour point/);
    expect(results()[1]).toHaveTextContent(/Copper BankPort, Belize/);
  });

  test("asks which of two readings is meant, and keeps the text for another try", async () => {
    await open("/go-to");
    await type(FIELD, "9,30,85,00");
    await enter();
    expect(screen.getByText(/Which do you mean/)).toBeVisible();
    await act(async () => fireEvent.press(results()[1]));
    expect(screen.getByRole("heading", { name: "9°30.000′N 85°00.000′W" })).toBeVisible();

    await act(async () => openSheet("/go-to"));
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("9,30,85,00");
  });
});
