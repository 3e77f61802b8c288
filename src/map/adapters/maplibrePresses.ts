import type { LngLat, Map as MapLibre } from "maplibre-gl";
import type { MapEvents } from "./useMapAdapter";

const LONG_PRESS_MS = 550;

/** MapLibre has no long press. Holding still makes one, and so does a right click. */
export function reportPresses(map: MapLibre, events: MapEvents): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;
  let downAt = 0;

  const pressLong = ({ lat, lng }: LngLat): void => {
    if (!wasLong) events.longPress.tell({ lat, lon: lng });
    wasLong = true;
  };
  const release = (): void => clearTimeout(timer);
  const hold = (lngLat: LngLat, fingers = 1): void => {
    release();
    wasLong = false;
    if (fingers === 1) timer = setTimeout(() => pressLong(lngLat), LONG_PRESS_MS);
  };

  map.on("mousedown", ({ lngLat, originalEvent }) => {
    downAt = originalEvent.timeStamp;
    hold(lngLat);
  });
  map.on("touchstart", ({ lngLat, points }) => hold(lngLat, points.length));
  map.on("touchend", ({ originalEvent }) => {
    // Or the lifted finger would click on the sheet that has opened beneath it.
    if (wasLong && originalEvent.cancelable) originalEvent.preventDefault();
  });
  for (const end of ["mouseup", "touchend", "touchcancel", "movestart", "remove"] as const)
    map.on(end, release);
  map.on("contextmenu", ({ lngLat }) => pressLong(lngLat));
  map.on("click", ({ lngLat, originalEvent }) => {
    // A busy page hears the press and the release together, before the timer has run.
    if (originalEvent.timeStamp - downAt >= LONG_PRESS_MS) pressLong(lngLat);
    if (!wasLong) events.tap.tell({ lat: lngLat.lat, lon: lngLat.lng });
  });
}
