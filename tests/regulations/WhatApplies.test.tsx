import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { coastOf } from "@/almanac/homeTides";
import { InForceToday } from "@/content/components/InForceToday";
import { WhatApplies } from "@/content/components/WhatApplies";
import { useAreasAt, useAreasCrossed } from "@/content/notices";
import { readPublished } from "@/content/published";
import { syncContent } from "@/content/sync";
import { regulationsTable } from "@/content/tables";
import { useContentSync } from "@/content/useContentSync";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { startTranslations } from "@/preferences/language";
import { DRAFTS, NICOYA_AREA } from "@tests/support/drafts";

jest.mock("expo-router", () => ({}));
jest.mock("@/content/sync", () => ({ syncContent: jest.fn(async () => {}) }));
jest.mock("@/ui/Icon", () => ({ Icon: () => null }));
jest.mock("@/platform/logger", () => ({ log: { error: jest.fn(), warn: jest.fn() } }));

const GULF = { lat: 9.8, lon: -84.8 };
const areaGeoJson = JSON.stringify(NICOYA_AREA);
const rule = (id, fields) => ({
  ...DRAFTS.regulations,
  id,
  title: id,
  effectiveFrom: null,
  ...fields,
});

beforeAll(startTranslations);
beforeEach(() => setRepository(createMemoryRepository()));

it("is not silent when the rules cannot be read", async () => {
  setRepository({ ...createMemoryRepository(), all: () => Promise.reject(new Error("I/O")) });
  render(<WhatApplies position={GULF} />);
  expect(await screen.findByText(/could not be read/)).toBeTruthy();
});

it("names the gravest first, folds the rest away, and follows an edit", async () => {
  const park = rule("Park", { areaGeoJson, areaRough: true, effect: "closed" });
  const closure = rule("Closure", { areaGeoJson, effect: "closed" });
  await save(
    regulationsTable.put([rule("Stored by 0.1.0"), park, rule("Hooks", { areaGeoJson }), closure]),
  );
  render(<WhatApplies position={GULF} />);
  fireEvent.press(await screen.findByText("1 more"));
  const titles = () =>
    screen.getAllByText(/Closure|Hooks|Park|Stored/).map(({ props }) => props.children);
  expect(titles()).toEqual(["Closure", "Hooks", "Near Park; boundary not drawn"]);

  const moved = { ...closure, updatedAt: "later", areaGeoJson: areaGeoJson.replaceAll("-8", "-9") };
  await act(() => save(regulationsTable.put([moved])));
  await waitFor(() => expect(titles()).not.toContain("Closure"));
});

it("warns a boat of an area ahead, and then that it is inside", async () => {
  await save(regulationsTable.put([rule("Closure", { areaGeoJson })]));
  const beyond = { lat: 10.5, lon: -84.8 };
  const { result, rerender } = renderHook(
    (boat) => ({ inside: useAreasAt(boat).length, ahead: useAreasCrossed(boat, beyond).length }),
    { initialProps: { lat: 9.3, lon: -84.8 } },
  );
  await waitFor(() => expect(result.current).toEqual({ inside: 0, ahead: 1 }));
  rerender(GULF);
  expect(result.current).toEqual({ inside: 1, ahead: 0 });
  rerender(null);
  expect(result.current).toEqual({ inside: 0, ahead: 0 });
});

it.each([
  ["on the Pacific", GULF, ["Everywhere"]],
  ["on the Caribbean", { lat: 9.7, lon: -82.8 }, ["Everywhere", "Lobster"]],
  ["far from any station", { lat: 10.9, lon: -84 }, ["Everywhere", "Lobster"]],
])("tells a port %s the seasons of its coast", async (_, port, expected) => {
  const season = { from: "01-01", to: "12-31" };
  const stations: any[] = [
    { lat: 9.97, lon: -84.83, coast: "pacific" },
    { lat: 10, lon: -83.03, coast: "caribbean" },
  ];
  await save(
    regulationsTable.put([
      rule("Everywhere", { season }),
      rule("Lobster", { season, coast: "caribbean" }),
    ]),
  );
  render(
    <InForceToday position={port} country="CR" coast={coastOf(stations, port)} reachKm={111} />,
  );
  const shown = await screen.findAllByText(/Everywhere|Lobster/);
  expect(shown.map(({ props }) => props.children)).toEqual(expected);
});

it("does not wait a turn for each rule while drawing uses up the slices", async () => {
  const rules = Array.from({ length: 40 }, (_, at) => rule(`Rule ${at}`, { areaGeoJson }));
  await save(regulationsTable.put(rules));
  let now = performance.now();
  const clock = jest.spyOn(performance, "now").mockImplementation(() => (now += 100));
  const timers = jest.spyOn(globalThis, "setTimeout");
  const read = await readPublished([], null);
  const turns = timers.mock.calls.length;
  [clock, timers].forEach((spy) => spy.mockRestore());
  expect(read.filter(({ outline }) => outline)).toHaveLength(40);
  expect(turns).toBeLessThan(3);
});

it("asks less and less often while a list stays open", () => {
  jest.useFakeTimers();
  const { unmount } = renderHook(useContentSync);
  jest.advanceTimersByTime(15_000);
  expect(syncContent).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(3_600_000);
  unmount();
  jest.advanceTimersByTime(3_600_000);
  expect(syncContent).toHaveBeenCalledTimes(9);
  jest.useRealTimers();
});
