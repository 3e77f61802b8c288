import type { Camera as MapboxCamera, CameraStop, MapState, MapView } from "@rnmapbox/maps";
import { createRef, useEffect, useState, type ComponentRef, type RefObject } from "react";
import { log } from "@/platform/logger";
import { MIN_ZOOM } from "../camera";
import type { Camera } from "../oceanMap";
import { MOVE_MS, type MapEvents } from "./useMapAdapter";

/** Sooner than the map counts as resting. */
const READ_BACK_MS = 50;
const SAME_PLACE_DEG = 1e-4;

type CameraLink = {
  viewRef: RefObject<MapView | null>;
  cameraRef: RefObject<ComponentRef<typeof MapboxCamera> | null>;
  start: CameraStop;
  moveTo(camera: Camera): void;
  report(state: MapState, events: MapEvents): void;
  stop(): void;
};

const stopAt = ({ lat, lon, zoom }: Camera): CameraStop => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
});

function createCameraLink(startAt: Camera): CameraLink {
  const viewRef: CameraLink["viewRef"] = createRef();
  const cameraRef: CameraLink["cameraRef"] = createRef();
  /** Where the map should open. Null once it has. */
  let opening: Camera | null = startAt;
  let lastZoom = startAt.zoom;
  let readBack: ReturnType<typeof setTimeout> | undefined;

  function take([lon, lat]: number[], zoom: number, events: MapEvents): void {
    // Before the starting camera applies, Mapbox reports its own view of the whole world.
    if (zoom < MIN_ZOOM) return;
    const wanted = opening;
    [opening, lastZoom] = [null, zoom];
    // Android sets the centre while still at zoom 0, which holds it to the equator (rnmapbox/maps#4273).
    if (wanted && Math.hypot(lat - wanted.lat, lon - wanted.lon) > SAME_PLACE_DEG) {
      cameraRef.current?.setCamera({
        ...stopAt(wanted),
        animationMode: "none",
        animationDuration: 0,
      });
      events.move.tell(wanted);
    } else events.move.tell({ lat, lon, zoom });
  }

  return {
    viewRef,
    cameraRef,
    start: stopAt(startAt),
    moveTo(camera) {
      opening &&= camera;
      cameraRef.current?.setCamera({
        ...stopAt(camera),
        animationMode: "easeTo",
        animationDuration: MOVE_MS,
      });
    },
    report({ properties: { center, zoom }, gestures }, events) {
      if (gestures.isGestureActive) opening = null;
      if (gestures.isGestureActive && zoom === lastZoom) events.drag.tell();
      take(center, zoom, events);
      // Android drops an event that comes within 10 ms of another, even a movement's last.
      clearTimeout(readBack);
      const timer = (readBack = setTimeout(() => {
        const view = viewRef.current!;
        Promise.all([view.getCenter(), view.getZoom()])
          .then((camera) => timer === readBack && take(...camera, events))
          .catch((error) => log.warn("The camera could not be read", error));
      }, READ_BACK_MS));
    },
    stop: () => clearTimeout(readBack),
  };
}

/** Moves Mapbox's camera, and tells truly where it is. */
export function useMapboxCamera(startAt: Camera): CameraLink {
  const [link] = useState(() => createCameraLink(startAt));
  useEffect(() => link.stop, [link]);
  return link;
}
