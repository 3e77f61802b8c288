import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { setOffline } from "@/api/offline";
import { MapSurface as MapboxSurface } from "@/map/adapters/MapSurface";
import { MapSurface as MapLibreSurface } from "@/map/adapters/MapSurface.web";
import { currentCamera } from "@/map/camera";
import { mapLayout } from "@/map/layout";
import { project } from "@/map/projection";
import { collectionOf, pointAt } from "@/map/shapes";
import { startTranslations } from "@/preferences/language";
import * as mapbox from "@tests/support/fakeMapbox";
import { Map as MapLibre } from "@tests/support/fakeMapLibre";

jest.mock("@rnmapbox/maps", () => jest.requireActual("@tests/support/fakeMapbox"));
jest.mock("maplibre-gl", () => jest.requireActual("@tests/support/fakeMapLibre"));
jest.mock("maplibre-gl/dist/maplibre-gl.css", () => ({}));

const START = { lat: 9.3, lon: -85, zoom: 6 };
const SCREEN = { width: 360, height: 640 };
const all = (type) => screen.UNSAFE_queryAllByType(type);
const mapView = () => all("MapView")[0].props;
const pictures = (url, west = -86) => ({
  detail: { url, bounds: { west, south: 8, east: -84, north: 10 } },
  backdrop: null,
});

async function mount(Surface, wrapper?) {
  const ref = createRef();
  render(<Surface ref={ref} startAt={START} />, { wrapper });
  await act(async () => Surface === MapLibreSurface && MapLibre.latest.emit("style.load"));
  if (all("MapView").length > 0) mapbox.native.loadStyle();
  await act(() => jest.advanceTimersByTimeAsync(200));
  return ref.current;
}

function settle(change) {
  act(() => void change());
  act(() => void jest.advanceTimersByTime(1000));
}

let parsedStyle;

const PHONE = {
  Surface: MapboxSurface,
  style: () => (parsedStyle ??= JSON.parse(mapView().styleJSON)),
  drawn: () =>
    PHONE.style().layers.flatMap(({ id }) =>
      all("Layer")
        .filter(({ props }) => props.belowLayerID === id)
        .map(({ props, parent: { props: source } }) => ({
          ...source,
          data: source.shape ?? PHONE.style().sources[props.sourceID]?.data,
          id: props.id.split("@")[0],
          opacity: props.style.rasterOpacity,
        })),
    ),
  tap(position) {
    touch(project({ camera: currentCamera(), screen: SCREEN }, position));
    jest.advanceTimersByTime(300);
    mapView().onPress({ geometry: pointAt(position) });
  },
  hold(position) {
    mapView().onLongPress({ geometry: pointAt(position) });
    touch({ x: 100, y: 100 }, { timestamp: 600 });
  },
  pan: ({ lat, lon, zoom }) => mapbox.native.move({ center: [lon, lat], zoom }),
  drag: () => mapbox.native.move({ ...mapbox.native.camera, center: [-86, 9] }, true),
  camera: () => mapbox.native.camera,
};

function touch({ x, y }, lifted = {}, touches = [{}]) {
  const down = { pageX: x, pageY: y, timestamp: 0, touches };
  const { onTouchStart, onTouchEnd } = screen.getByTestId("mapbox").props;
  onTouchStart({ nativeEvent: down });
  onTouchEnd({ nativeEvent: { ...down, timestamp: 80, touches: [], ...lifted } });
}

function pressMapLibre({ lat, lon }, milliseconds) {
  const event = () => ({ lngLat: { lat, lng: lon }, originalEvent: { timeStamp: Date.now() } });
  MapLibre.latest.emit("mousedown", event());
  jest.advanceTimersByTime(milliseconds);
  for (const name of ["mouseup", "click"]) MapLibre.latest.emit(name, event());
}

const BROWSER = {
  Surface: MapLibreSurface,
  style: () => MapLibre.latest.options.style,
  drawn: () =>
    MapLibre.latest.layers
      .filter(({ source }) => source)
      .map(({ id, source, paint }) => ({
        ...MapLibre.latest.sources[source],
        id,
        opacity: paint["raster-opacity"],
      })),
  tap: (position) => pressMapLibre(position, 50),
  hold: (position) => pressMapLibre(position, 800),
  pan({ lat, lon, zoom }) {
    MapLibre.latest.easeTo({ center: [lon, lat], zoom });
    MapLibre.latest.emit("move");
  },
  drag: () => MapLibre.latest.emit("dragstart"),
  camera: () => MapLibre.latest.camera,
};

beforeAll(startTranslations);
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.test";
  setOffline(false);
  mapLayout.screen = SCREEN;
});

describe("on a phone", () => {
  it("without a token makes no Mapbox call, says why, and offers the typed probe", async () => {
    delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
    await mount(MapboxSurface);
    expect([
      all("MapView"),
      mapbox.setAccessToken.mock.calls,
      mapbox.setTelemetryEnabled.mock.calls,
    ]).toEqual([[], [], []]);
    expect(screen.getByText(/no Mapbox token/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Search" })).toBeVisible();
  });

  it("waits for the token, turns telemetry off once, and only then mounts the map, credited", async () => {
    let accept;
    mapbox.setAccessToken.mockReturnValueOnce(new Promise((resolve) => (accept = resolve)));
    mapbox.setTelemetryEnabled.mockImplementationOnce(() => all("MapView").length);
    await mount(MapboxSurface);
    expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    await act(async () => accept());
    expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(mapbox.setTelemetryEnabled).toHaveReturnedWith(0);
    expect(mapView()).toMatchObject({
      logoEnabled: true,
      attributionEnabled: true,
      rotateEnabled: false,
      pitchEnabled: false,
    });

    await mount(MapboxSurface);
    expect(mapbox.setTelemetryEnabled).toHaveBeenCalledTimes(1);
    expect(await AsyncStorage.getItem("mapbox")).toBe('{"telemetryOff":true}');
  });

  it("opens where it should, though Android first puts it on the equator", async () => {
    await mount(MapboxSurface);
    expect(mapbox.native.camera).toEqual({ center: [START.lon, START.lat], zoom: START.zoom });
  });

  it("learns where a movement ended, though Android drops its last event", async () => {
    const moved = jest.fn();
    (await mount(MapboxSurface)).onMove(moved);
    PHONE.pan({ lat: 8, lon: -86, zoom: 6 });
    PHONE.pan({ lat: 8, lon: -86, zoom: 7 });
    await act(() => jest.advanceTimersByTimeAsync(80));
    expect(moved).toHaveBeenLastCalledWith({ lat: 8, lon: -86, zoom: 7 });
  });

  it("never hands the coast to a shape source, which iOS decodes on its main thread", async () => {
    await mount(MapboxSurface);
    expect(all("ShapeSource").map(({ props }) => props.id)).not.toContain("land");
  });

  it("answers a tap before Android's Mapbox reports it", async () => {
    const tapped = jest.fn();
    (await mount(MapboxSurface)).onTap(tapped);
    touch({ x: 100, y: 100 });
    expect(tapped).toHaveBeenCalledTimes(1);
  });

  it("answers each tap once on iOS, where Mapbox cancels the touch or reports before its end", async () => {
    const tapped = jest.fn();
    (await mount(MapboxSurface)).onTap(tapped);
    const view = screen.getByTestId("mapbox").props;
    const event = { nativeEvent: { pageX: 100, pageY: 100, timestamp: 0, touches: [{}] } };
    for (const ending of ["onTouchCancel", "onTouchEnd"]) {
      view.onTouchStart(event);
      mapView().onPress({ geometry: pointAt({ lat: 9, lon: -86 }) });
      view[ending]?.(event);
    }
    expect(tapped.mock.calls).toEqual([[{ lat: 9, lon: -86 }], [{ lat: 9, lon: -86 }]]);
  });

  it("takes no drag, pinch or press on Mapbox's credits for a tap", async () => {
    const tapped = jest.fn();
    (await mount(MapboxSurface)).onTap(tapped);
    touch({ x: 100, y: 100 }, { pageX: 130 });
    touch({ x: 100, y: 100 }, {}, [{}, {}]);
    touch({ x: 110, y: 580 });
    expect(tapped).not.toHaveBeenCalled();
  });

  it.each([
    ["ios", 34],
    ["android", 0],
  ])("keeps the logo just above the bar on %s, which adds %i points itself", async (os, added) => {
    const platform = jest.replaceProperty(Platform, "OS", os);
    await mount(MapboxSurface, (props) => (
      <SafeAreaInsetsContext value={{ top: 47, left: 0, right: 0, bottom: 34 }} {...props} />
    ));
    expect(mapView().logoPosition.bottom + added).toBe(34 + 44 + 4);
    platform.restore();
  });

  it("holds the camera's centre in the region", async () => {
    await mount(MapboxSurface);
    expect(all("Camera")[0].props.maxBounds).toEqual({ ne: [-76.5, 19], sw: [-96, 0] });
  });

  it("drops Mapbox's tiles when they fail, keeps the pictures, and tries again with the network", async () => {
    const map = await mount(MapboxSurface);
    settle(() => map.setLayer(pictures("file:///a.png")));
    expect(all("VectorSource")).toHaveLength(1);
    settle(() => mapView().onMapLoadingError());
    expect([all("VectorSource").length, all("ImageSource").length]).toEqual([0, 1]);
    settle(() => setOffline(true));
    settle(() => setOffline(false));
    expect(all("VectorSource")).toHaveLength(1);
  });

  it("leaves an old picture at its own corners while the next loads", async () => {
    const map = await mount(MapboxSurface);
    settle(() => map.setLayer(pictures("file:///a.png")));
    act(() => map.setLayer(pictures("file:///b.png", -87)));
    expect(all("ImageSource").map(({ props }) => [props.url, props.coordinates[0][0]])).toEqual([
      ["file:///a.png", -86],
      ["file:///b.png", -87],
    ]);
  });
});

describe.each([
  ["Mapbox", PHONE],
  ["MapLibre", BROWSER],
])("the %s adapter", (_, library) => {
  const layer = (id) => library.drawn().find((each) => each.id === id);

  it("needs no network for its style or its land", async () => {
    setOffline(true);
    await mount(library.Surface);
    expect(Object.keys(library.style().sources)).toEqual(["land"]);
    expect(JSON.stringify(library.style())).not.toMatch(/glyphs|sprite|:\/\//);
    expect(layer("land").data.features.length).toBeGreaterThan(100);
    expect(library.drawn().filter(({ url }) => url)).toEqual([]);
  });

  it("places, replaces and removes a picture", async () => {
    const map = await mount(library.Surface);
    settle(() => map.setLayer(pictures("file:///a.png")));
    expect(layer("layer-detail")).toMatchObject({
      url: "file:///a.png",
      coordinates: [
        [-86, 10],
        [-84, 10],
        [-84, 8],
        [-86, 8],
      ],
    });
    settle(() => map.setLayer(pictures("file:///b.png", -87)));
    expect(library.drawn().filter(({ id }) => id === "layer-detail")).toMatchObject([
      { url: "file:///b.png", coordinates: { 0: [-87, 10] } },
    ]);
    settle(() => map.setLayer(null));
    expect(layer("layer-detail")).toBeUndefined();
  });

  it("stacks the layers in one order, whichever came first", async () => {
    const map = await mount(library.Surface);
    settle(() => map.setMask(pictures("file:///mask.png")));
    settle(() => map.setOverlay(pictures("file:///overlay.png"), 1));
    settle(() => map.setLayer(pictures("file:///layer.png")));
    const order = [
      "sea",
      "layer-detail",
      "overlay-detail",
      "mask-detail",
      "depth",
      "breaks",
      "land",
      "coast",
      "points",
    ];
    expect(
      library
        .drawn()
        .map(({ id }) => id)
        .filter((id) => order.includes(id)),
    ).toEqual(order);
  });

  it("changes the overlay's opacity and keeps its picture", async () => {
    const map = await mount(library.Surface);
    const overlay = pictures("file:///overlay.png");
    settle(() => map.setOverlay(overlay, 1));
    settle(() => map.setOverlay(overlay, 0.35));
    expect(layer("overlay-detail")).toMatchObject({ url: "file:///overlay.png", opacity: 0.35 });
  });

  it("draws shapes", async () => {
    const map = await mount(library.Surface);
    const shapes = collectionOf({ geometry: pointAt(START) });
    settle(() => map.setShapes("points", shapes));
    expect(layer("points").data).toEqual(shapes);
  });

  it("tells taps from long presses, until told to stop", async () => {
    const map = await mount(library.Surface);
    const [tapped, held] = [jest.fn(), jest.fn()];
    const stop = map.onTap(tapped);
    map.onLongPress(held);
    library.tap({ lat: 22, lon: -85 });
    library.hold({ lat: 9, lon: -86 });
    stop();
    library.tap({ lat: 1, lon: -80 });
    expect([tapped.mock.calls, held.mock.calls]).toEqual([
      [[{ lat: expect.closeTo(22, 6), lon: -85 }]],
      [[{ lat: 9, lon: -86 }]],
    ]);
  });

  it("tells a drag from its own moves", async () => {
    const map = await mount(library.Surface);
    const dragged = jest.fn();
    map.onDrag(dragged);
    map.moveTo({ ...START, lat: 8 });
    await act(() => jest.advanceTimersByTimeAsync(200));
    expect(dragged).not.toHaveBeenCalled();
    library.drag();
    expect(dragged).toHaveBeenCalled();
  });

  it("reports and moves the camera", async () => {
    const map = await mount(library.Surface);
    const moved = jest.fn();
    map.onMove(moved);
    library.pan({ lat: 10, lon: -88, zoom: 7 });
    expect(moved).toHaveBeenCalledWith({ lat: 10, lon: -88, zoom: 7 });
    map.moveTo({ lat: 5, lon: -87, zoom: 9 });
    expect(library.camera()).toEqual({ center: [-87, 5], zoom: 9 });
  });
});
