import { act, renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { currentCamera, trackCamera } from "@/map/camera";
import { mapLayout, useBoundsInSight, useCoverTracking } from "@/map/layout";
import { project } from "@/map/projection";
import { resizeSheet } from "@/ui/sheet/layout";

it("counts the sea that was in sight before a sheet opened, until the map is moved", async () => {
  jest.useFakeTimers();
  const screen = { width: 360, height: 640 };
  Dimensions.set({ window: { ...screen, scale: 1, fontScale: 1 } });
  Object.assign(mapLayout, { screen, legendBottom: 100 });
  const { result } = renderHook(() => (useCoverTracking(), useBoundsInSight()));
  const rows = () =>
    [result.current.north, result.current.south].map((lat) =>
      Math.round(project({ camera: currentCamera(), screen }, { lat, lon: 0 }).y),
    );

  await act(async () => resizeSheet("half"));
  expect(rows()).toEqual([100, 640]);

  trackCamera({ lat: 8, lon: -86, zoom: 7 });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(rows()).toEqual([100, 320]);
});
