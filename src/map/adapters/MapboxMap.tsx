import { Camera as MapboxCamera, MapView } from "@rnmapbox/maps";
import { useCallback, useRef, useState, type ComponentRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOffline } from "@/api/offline";
import { REGION } from "@/ocean/region";
import { useSheetLayout } from "@/ui/sheet/layout";
import { currentCamera, MAX_ZOOM, MIN_ZOOM } from "../camera";
import type { Camera } from "../oceanMap";
import { positionOf } from "../shapes";
import { emptyStyle } from "../style/describeMap";
import { MapboxPart } from "./MapboxPart";
import { MOVE_MS, useMapAdapter, type MapSurfaceProps } from "./useMapAdapter";

const CENTRE_BOUNDS = { ne: [REGION.east, REGION.north], sw: [REGION.west, REGION.south] };

/** Mapbox's tiles are asked for while online, and after a failure not until the network returns. */
function useStreets(): [wanted: boolean, giveUp: () => void] {
  const offline = useOffline();
  const [failed, setFailed] = useState(false);
  if (offline && failed) setFailed(false);
  return [!offline && !failed, () => setFailed(true)];
}

export function MapboxMap({ ref, startAt }: MapSurfaceProps): ReactNode {
  const camera = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const moveTo = useCallback(({ lat, lon, zoom }: Camera) => {
    camera.current?.setCamera({
      centerCoordinate: [lon, lat],
      zoomLevel: zoom,
      animationMode: "easeTo",
      animationDuration: MOVE_MS,
    });
  }, []);
  const [withStreets, giveUpStreets] = useStreets();
  const { parts, events } = useMapAdapter(ref, moveTo, withStreets);
  const [start] = useState({
    centerCoordinate: [startAt.lon, startAt.lat],
    zoomLevel: startAt.zoom,
  });

  // Mapbox's terms need its logo and attribution in sight, so they rise with the sheet.
  const { covers } = useSheetLayout();
  const bottom = Math.max(covers.bottom, useSafeAreaInsets().bottom) + 4;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={JSON.stringify(emptyStyle(parts))}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom, left: covers.left + 16 }}
      attributionEnabled
      attributionPosition={{ bottom, left: covers.left + 108 }}
      onPress={({ geometry }) => events.tap.tell(positionOf(geometry))}
      onLongPress={({ geometry }) => events.longPress.tell(positionOf(geometry))}
      onCameraChanged={({ properties: { center, zoom }, gestures }) => {
        if (gestures.isGestureActive && zoom === currentCamera().zoom) events.drag.tell();
        // Before the starting camera applies, Mapbox reports its own view of the whole world.
        if (zoom >= MIN_ZOOM) events.move.tell({ lat: center[1], lon: center[0], zoom });
      }}
      onMapLoadingError={giveUpStreets}
    >
      <MapboxCamera
        ref={camera}
        defaultSettings={start}
        maxBounds={CENTRE_BOUNDS}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {parts.map((part) => (
        <MapboxPart key={part.id} part={part} />
      ))}
    </MapView>
  );
}
