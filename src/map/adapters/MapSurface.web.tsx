import "maplibre-gl/dist/maplibre-gl.css";
import { LngLat, Map as MapLibre } from "maplibre-gl";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { clampCamera, MAX_ZOOM, MIN_ZOOM } from "../camera";
import type { Camera } from "../oceanMap";
import { firstStyle } from "../style/describeMap";
import type { StylePart } from "../style/types";
import { applyPart } from "./maplibreParts";
import { reportPresses } from "./maplibrePresses";
import { MOVE_MS, useMapAdapter, type MapSurfaceProps } from "./useMapAdapter";

function createMap(
  container: HTMLElement,
  parts: StylePart[],
  { lat, lon, zoom }: Camera,
): MapLibre {
  const map = new MapLibre({
    container,
    style: firstStyle(parts),
    center: [lon, lat],
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    transformConstrain(centre, wantedZoom) {
      const held = clampCamera({ lat: centre.lat, lon: centre.lng, zoom: wantedZoom });
      return { center: new LngLat(held.lon, held.lat), zoom: held.zoom };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/** The browser's map: MapLibre. */
export function MapSurface({ ref, startAt }: MapSurfaceProps): ReactNode {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const library = useRef<MapLibre>(null);
  const shown = useRef<StylePart[]>([]);
  const [loaded, setLoaded] = useState<MapLibre>();
  const touched = useRef(false);
  const moveTo = useCallback(({ lat, lon, zoom }: Camera) => {
    // A move resets MapLibre's gestures, which would turn a drag that is starting into a tap.
    if (touched.current) return;
    library.current?.easeTo({ center: [lon, lat], zoom, duration: MOVE_MS });
  }, []);
  const { parts, events } = useMapAdapter(ref, moveTo);
  const [first] = useState({ parts, startAt });

  useEffect(() => {
    const map = createMap(container.current!, first.parts, first.startAt);
    library.current = map;
    shown.current = [];
    reportPresses(map, events);
    map.on("dragstart", () => events.drag.tell());
    map.on("move", () => {
      const { lat, lng } = map.getCenter();
      events.move.tell({ lat, lon: lng, zoom: map.getZoom() });
    });
    map.on("style.load", () => setLoaded(map));
    return () => map.remove();
  }, [events, first]);

  useEffect(() => {
    if (!loaded) return;
    parts.forEach((part, index) => applyPart(loaded, part, shown.current[index]));
    shown.current = parts;
  }, [loaded, parts]);

  useEffect(() => loaded?.getCanvas().setAttribute("aria-label", t("map.name")), [loaded, t]);

  return (
    <div
      ref={container}
      onPointerDown={() => (touched.current = true)}
      onPointerUp={() => (touched.current = false)}
      onPointerLeave={() => (touched.current = false)}
      style={{ position: "absolute", inset: 0 }}
    />
  );
}
