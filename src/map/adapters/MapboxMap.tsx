import { Camera as MapboxCamera, MapView } from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import { useRef, useState, type ReactNode } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOffline } from "@/api/offline";
import { overlap, type Box, type XY } from "@/ocean/grid/geometry";
import { REGION, type Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { currentCamera, MAX_ZOOM, MIN_ZOOM } from "../camera";
import { BAR_HEIGHT, LOGO_ROW, mapLayout } from "../layout";
import { boxAround, unproject } from "../projection";
import { positionOf } from "../shapes";
import { firstStyle } from "../style/describeMap";
import { MapboxPart } from "./MapboxPart";
import { useMapAdapter, type MapSurfaceProps } from "./useMapAdapter";
import { useMapboxCamera } from "./useMapboxCamera";

const CENTRE_BOUNDS = { ne: [REGION.east, REGION.north], sw: [REGION.west, REGION.south] };
// The first tap of two has already opened the probe.
const GESTURES = { doubleTapToZoomInEnabled: false, quickZoomEnabled: false };

/** Mapbox's tiles are asked for while online, and after a failure not until the network returns. */
function useStreets(): [wanted: boolean, giveUp: () => void] {
  const offline = useOffline();
  const [failed, setFailed] = useState(false);
  if (offline && failed) setFailed(false);
  return [!offline && !failed, () => setFailed(true)];
}

const CREDITS = { logoLeft: 8, buttonLeft: 100, right: 144, bottom: 4 };

/** Mapbox's terms need its logo and attribution in sight, so they lie above the bar or the sheet. */
function useCredits(): { left: number; bottom: number; box: Box } {
  const insets = useSafeAreaInsets();
  const { covers } = useSheetLayout();
  const left = covers.left || insets.left;
  const bottom = covers.bottom || insets.bottom + BAR_HEIGHT;
  const foot = useStore(mapLayout).screen.height - bottom;
  // iOS places them from the safe area's edges, and Android from the view's.
  const counted = Platform.OS === "ios" ? insets : { left: 0, bottom: 0 };
  return {
    left: left - counted.left,
    bottom: bottom - counted.bottom + CREDITS.bottom,
    box: { left, top: foot - LOGO_ROW, right: left + CREDITS.right, bottom: foot },
  };
}

const TAP_SLOP_POINTS = 8;
/** Android's long press comes after 400 ms. */
const LONGEST_TAP_MS = 350;

type Taps = { touches: ViewProps; onPress(feature: Feature<Point>): void };

/**
 * Android's Mapbox reports a tap only after waiting 300 ms for a second one, while plain touch events
 * come at once. On iOS it reports at once, but may cancel those events (rnmapbox/maps#2753). So a
 * tap is taken from whichever tells of it first.
 */
function useTaps(onTap: (position: Position) => void, credits: Box): Taps {
  const down = useRef<(XY & { time: number }) | null>(null);
  const answered = useRef(false);
  function dropIfMoved({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const from = down.current;
    if (from && Math.hypot(pageX - from.x, pageY - from.y) > TAP_SLOP_POINTS) down.current = null;
  }
  return {
    touches: {
      onTouchStart({ nativeEvent: { touches, pageX, pageY, timestamp } }) {
        answered.current = false;
        down.current = touches.length === 1 ? { x: pageX, y: pageY, time: timestamp } : null;
      },
      onTouchMove: dropIfMoved,
      onTouchEnd(event) {
        dropIfMoved(event);
        const from = down.current;
        down.current = null;
        if (!from || event.nativeEvent.timestamp - from.time >= LONGEST_TAP_MS) return;
        if (overlap(credits, boxAround(from, 1))) return;
        answered.current = true;
        onTap(unproject({ camera: currentCamera(), screen: mapLayout.screen }, from));
      },
    },
    onPress({ geometry }) {
      if (!answered.current) onTap(positionOf(geometry));
      answered.current = false;
      down.current = null;
    },
  };
}

export function MapboxMap({ ref, startAt }: MapSurfaceProps): ReactNode {
  const { viewRef, cameraRef, start, moveTo, report } = useMapboxCamera(startAt);
  const [withStreets, giveUpStreets] = useStreets();
  const { parts, events } = useMapAdapter(ref, moveTo, withStreets);
  const [style] = useState(() => JSON.stringify(firstStyle(parts)));
  const { left, bottom, box } = useCredits();
  const { touches, onPress } = useTaps(events.tap.tell, box);

  return (
    <View testID="mapbox" collapsable={false} style={StyleSheet.absoluteFill} {...touches}>
      <MapView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        styleJSON={style}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        gestureSettings={GESTURES}
        scaleBarEnabled={false}
        logoEnabled
        logoPosition={{ bottom, left: left + CREDITS.logoLeft }}
        attributionEnabled
        attributionPosition={{ bottom, left: left + CREDITS.buttonLeft }}
        onPress={onPress}
        onLongPress={({ geometry }) => events.longPress.tell(positionOf(geometry))}
        onCameraChanged={(state) => report(state, events)}
        onMapLoadingError={giveUpStreets}
      >
        <MapboxCamera
          ref={cameraRef}
          defaultSettings={start}
          maxBounds={CENTRE_BOUNDS}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        {parts.map((part) => (
          <MapboxPart key={part.id} part={part} />
        ))}
      </MapView>
    </View>
  );
}
