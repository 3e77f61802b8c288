import { act, fireEvent, screen } from "@testing-library/react-native";
import PlaceRoute from "@/app/place/[kind]/[id]";
import PointsRoute from "@/app/points";
import EditPointRoute from "@/app/points/edit";
import { holdGrid } from "@/downloads/heldGrids";
import { log } from "@/platform/logger";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { pointTable, savePoint } from "@/points/points";
import { readingTable } from "@/points/readings";
import { startTranslations } from "@/preferences/language";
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
  holdGrid("sst-high", null);
  await savePoint(BANK);
});

test.each([
  ["the sharper on a tie", evenSea(29, { variant: "high" }), "29.0 °C"],
  ["the newer", evenSea(29, { variant: "high", dataDate: "2026-01-14" }), "27.0 °C"],
  ["by the day seen", evenSea(29, { variant: "high", dataDate: "2026-01-16", age: 2 }), "27.0 °C"],
  ["the one with a value", evenSea(NaN, { variant: "high" }), "27.0 °C"],
])("of two temperatures the list picks %s", async (_, high, shown) => {
  holdGrid("sst-high", high);
  await open("/points");

  expect(screen.getByText(shown)).toBeVisible();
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
  await act(async () => holdGrid("sst", null));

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

  await act(async () => holdGrid("sst", null));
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
