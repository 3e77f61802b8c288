import { purgeCache } from "@tests/support/expoFileSystem";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { watchFixes } from "@/boat/position";
import { isFollowing, setFollowing } from "@/boat/steering";
import { choose, lockRange, wantWater } from "@/layers/choices";
import { Legend } from "@/layers/components/Legend";
import { UndoChips } from "@/layers/components/UndoChips";
import { LiveMap } from "@/map/components/LiveMap";
import { mapLayout } from "@/map/layout";
import { revealBounds, revealPosition } from "@/map/reveal";
import { collectionOf, pointAt, showShapes } from "@/map/shapes";
import { startTranslations } from "@/preferences/language";
import { holdGrid } from "@tests/support/holdGrid";
import { madeGrid } from "@tests/support/madeGrid";
import { createRecordingMap } from "@tests/support/recordingMap";

jest.mock("expo-router", () => ({
  router: { push: jest.fn(), canDismiss: () => false },
  usePathname: () => "/",
}));

jest.mock("@/boat/position", () => ({
  liveFix: () => null,
  useWhereabouts: () => null,
  watchFixes: jest.fn(() => () => {}),
}));

const PATIENT = { timeout: 20_000 };
let recorder, onLongPress;
const layerUrl = () => recorder.last("setLayer")[0]?.detail.url;

async function change(action) {
  const before = layerUrl();
  await act(async () => action());
  await waitFor(() => expect(layerUrl()).not.toBe(before), PATIENT);
}

beforeAll(() => {
  startTranslations();
  mapLayout.screen = { width: 360, height: 640 };
  holdGrid(
    "sst",
    madeGrid({ layerId: "sst" }, ({ lat }) => 20 + lat / 2),
  );
  holdGrid(
    "chl-high",
    madeGrid({ layerId: "chl", variant: "high" }, () => 0.2),
  );
});

beforeEach(async () => {
  choose({ base: "sst", overlay: "chl-high", opacity: 0.8, lockedRanges: {} });
  [recorder, onLongPress] = [createRecordingMap(), jest.fn()];
  render(
    <>
      <LiveMap map={recorder.map} onLongPress={onLongPress} />
      <Legend />
      <UndoChips />
    </>,
  );
  await waitFor(() => expect(layerUrl()).toBeDefined(), PATIENT);
});

it("gives the map whole PNG files, under a new name whenever the picture changes", async () => {
  await change(() => lockRange("sst", { min: 10, max: 30 }));
  expect(layerUrl()).toMatch(/^file:\/\//);
  expect(Buffer.from(await new File(layerUrl()).bytes()).toString("latin1")).toMatch(
    /^.PNG.*IEND.{4}$/s,
  );
  expect(screen.getByTestId("scale-sst")).toHaveTextContent("≤10.015.020.025.0≥30.0");
});

it("draws nothing again when the opacity moves", async () => {
  const [pictures] = recorder.last("setOverlay");
  recorder.calls.length = 0;
  await act(async () => choose({ opacity: 0.4 }));
  expect(recorder.calls.filter(([name]) => name !== "setShapes")).toEqual([
    ["setOverlay", pictures, 0.4],
  ]);
});

it("keeps few picture files, and draws again after the system empties the cache", async () => {
  purgeCache();
  for (let max = 25; max < 35; max++) await change(() => lockRange("sst", { min: 20, max }));
  expect(new File(layerUrl()).exists).toBe(true);
  const shown = recorder.calls.filter(([name, pictures]) => name === "setLayer" && pictures);
  expect(shown.filter(([, { detail }]) => new File(detail.url).exists)).toHaveLength(2);
});

it("takes a layer that is not on the phone off the map and the legend", async () => {
  await change(() => choose({ base: "sla" }));
  expect(recorder.last("setLayer")).toEqual([null]);
  expect(screen.queryByTestId("scale-sst")).toBeNull();
  expect(screen.getByText("not downloaded")).toBeVisible();
});

it("shows one colour bar, and no other variable, under a solid overlay", async () => {
  await change(() => choose({ opacity: 1 }));
  expect(recorder.last("setLayer")).toEqual([null]);
  expect(screen.queryByTestId("scale-sst")).toBeNull();
});

it("labels My water as simulated when it alone is", async () => {
  await change(() => {
    holdGrid(
      "chl",
      madeGrid({ layerId: "chl", simulated: true }, () => 0.2),
    );
    choose({ base: "bathy", overlay: null });
  });
  expect(screen.queryByText(/Simulated/)).toBeNull();
  await act(async () => wantWater("chl", { on: true }));
  expect(screen.getByText(/Simulated/)).toBeVisible();
  await act(async () => (wantWater("chl", { on: false }), holdGrid("chl")));
});

it("calls a gap-filled product an estimate", async () => {
  await change(() => {
    holdGrid(
      "thermocline",
      madeGrid({ layerId: "thermocline", estimated: true }, () => 40),
    );
    choose({ base: "thermocline" });
  });
  expect(screen.getByText(/^estimated for Jan 15/)).toBeVisible();
});

it("selects a saved point within a thumb of the tap, and otherwise the water", async () => {
  await act(async () =>
    showShapes(
      "points",
      collectionOf({
        geometry: pointAt({ lat: 9, lon: -85 }),
        properties: { id: "a", name: "Bank A" },
      }),
    ),
  );
  recorder.tap({ lat: 9.1, lon: -85.1 });
  expect(router.push.mock.lastCall[0].params).toEqual({ kind: "point", id: "a" });
  recorder.tap({ lat: 8, lon: -85 });
  expect(router.push.mock.lastCall[0].params).toEqual({ kind: "water", id: "8.00000,-85.00000" });
});

it("saves by long press only inside the region", () => {
  recorder.longPress({ lat: 22, lon: -85 });
  recorder.longPress({ lat: 8, lon: -85 });
  expect(onLongPress.mock.calls).toEqual([[{ lat: 8, lon: -85 }]]);
});

it("moves the camera to what is off the screen, and zooms to fit an area", async () => {
  await act(async () => revealPosition({ lat: 3, lon: -94 }));
  await waitFor(
    () =>
      expect(recorder.last("moveTo")).toEqual([{ lat: expect.closeTo(3), lon: -94, zoom: 5.8 }]),
    PATIENT,
  );
  await act(async () => revealBounds({ west: -85, south: 9, east: -84, north: 10 }));
  const zoom = expect.closeTo(Math.log2((0.7 * 360 * 360) / 512));
  await waitFor(
    () => expect(recorder.last("moveTo")).toMatchObject([{ lon: -84.5, zoom }]),
    PATIENT,
  );
});

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const ticks = () => screen.getAllByTestId("tick").map(({ children }) => children.join(""));

it("follows the boat with still colours, and seldom moves, until the user drags", async () => {
  await change(() => choose({ overlay: null, lockedRanges: { sst: { min: 0, max: 40 } } }));
  await change(() => press("Range locked. Turn off"));
  const before = ticks();
  await act(async () => setFollowing(true));
  const fix = (lat) => watchFixes.mock.lastCall[0]({ lat, lon: -85 });
  fix(9.31);
  expect(recorder.last("moveTo")).toBeUndefined();
  fix(7.8);
  const [camera] = recorder.last("moveTo");
  expect(camera.lat).toBeCloseTo(7.8);
  await change(() => recorder.move(camera));
  expect(ticks()).toEqual(before);

  await change(() => (recorder.drag(), recorder.move({ ...camera, lon: -88 })));
  expect(isFollowing()).toBe(false);
  expect(ticks()).not.toEqual(before);
});

it("steps through the week under one scale, names a missing day, and returns at a tap", async () => {
  const day = (date, warmth) =>
    madeGrid({ layerId: "sst", dataDate: `2026-01-${date}` }, ({ lat }) => warmth + lat / 2);
  await change(() => {
    holdGrid("sst", day(15, 20), day(14, 22), day(12, 24));
    choose({ overlay: null });
  });
  const before = ticks();
  await change(() => press("Day before"));
  expect(screen.getByTestId("legend")).toHaveTextContent(/Jan 14/);
  await change(() => press("Day before"));
  expect(screen.getByTestId("legend")).toHaveTextContent(/Jan 12/);
  expect(ticks()).toEqual(before);
  await change(() => press("No data for Tue, Jan 13. Show the latest day"));
  expect(screen.getByTestId("legend")).toHaveTextContent(/Jan 15/);
});
