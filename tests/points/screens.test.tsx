import { act, fireEvent, screen } from "@testing-library/react-native";
import PlaceRoute from "@/app/place/[kind]/[id]";
import PointsRoute from "@/app/points";
import EditPointRoute from "@/app/points/edit";
import { choose } from "@/layers/choices";
import { log } from "@/platform/logger";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { pointTable, recordNewReadings, recordReadings, savePoint } from "@/points/points";
import { readingTable } from "@/points/readings";
import { startTranslations } from "@/preferences/language";
import { waterOf } from "@/water/water";
import { holdGrid } from "@tests/support/holdGrid";
import { press, renderSheets } from "@tests/support/sheetRoutes";
import { BANK, evenSea } from "./samples";

const ROUTES = {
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
    { ...before, name: "🐟".repeat(40), updatedAt: expect.any(String) },
  ]);
});
