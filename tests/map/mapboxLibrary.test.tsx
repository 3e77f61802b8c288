import "@rnmapbox/maps/setup-jest";
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { NativeModules } from "react-native";
import { MapboxMap } from "@/map/adapters/MapboxMap";

// Both native modules have these events, but the library's own mock leaves them out.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: "maploadingerror",
  CameraChanged: "camerachanged",
});

it("passes every source and layer through the real Mapbox components to their native views", async () => {
  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  const ref = createRef();
  render(<MapboxMap ref={ref} startAt={{ lat: 9.3, lon: -85, zoom: 6 }} />);
  await act(async () =>
    screen.root
      .find(({ props }) => props.onLayout)
      .props.onLayout({ nativeEvent: { layout: { width: 360, height: 640 } } }),
  );
  const detail = { url: "file:///a.png", bounds: { west: -86, south: 8, east: -84, north: 10 } };
  await act(async () => ref.current.setOverlay({ detail, backdrop: null }, 0.5));

  const native = (name) => screen.UNSAFE_queryAllByType(name).map(({ props }) => props);
  const [image] = native("RNMBXImageSource");
  expect(image.url).toBe("file:///a.png");
  expect(native("RNMBXRasterLayer")).toMatchObject([
    { sourceID: image.id, reactStyle: { rasterOpacity: { stylevalue: { value: 0.5 } } } },
  ]);
  expect(native("RNMBXLineLayer")).toContainEqual(
    expect.objectContaining({ id: "roads", sourceID: "streets", sourceLayerID: "road" }),
  );
  expect(native("RNMBXFillLayer")).toContainEqual(
    expect.objectContaining({ id: "land", sourceID: "land" }),
  );
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
