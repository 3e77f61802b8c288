import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOffline } from "@/api/offline";
import { Legend } from "@/layers/components/Legend";
import { MyWaterBadge } from "@/layers/components/WantedWater";
import type { Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { Badge } from "@/ui/Badge";
import { useSheetLayout } from "@/ui/sheet/layout";
import { MapSurface } from "../adapters/MapSurface";
import { currentCamera } from "../camera";
import { mapLayout, useCoverTracking } from "../layout";
import type { OceanMap } from "../oceanMap";
import { CONTROLS_HEIGHT, CornerControls } from "./CornerControls";
import { LiveMap } from "./LiveMap";
import { MapFailureBoundary } from "./NoMap";

const MARGIN = 10;
/** Mapbox's logo lies below the controls. */
const LOGO_HEIGHT = 32;
const BADGES_HEIGHT = 60;

type Props = { bell: ReactNode; onLongPress: (position: Position) => void };

function measureMap({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  mapLayout.screen = { width: layout.width, height: layout.height };
}

export function MapScreen({ bell, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const [map, setMap] = useState<OceanMap | null>(null);
  const [startAt] = useState(currentCamera);
  const offline = useOffline();
  const insets = useSafeAreaInsets();
  const { covers } = useSheetLayout();
  const { screen, legendBottom } = useStore(mapLayout);
  useCoverTracking();

  const edges = {
    top: insets.top + MARGIN,
    left: Math.max(covers.left, insets.left) + MARGIN,
    right: insets.right + MARGIN,
    bottom: Math.max(covers.bottom, insets.bottom) + LOGO_HEIGHT,
  };
  const room = screen.height - edges.bottom - legendBottom;
  const mapShows = screen.height - covers.bottom > edges.top + BADGES_HEIGHT;

  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={measureMap}>
      <MapFailureBoundary>
        <MapSurface ref={setMap} startAt={startAt} />
      </MapFailureBoundary>
      {map && screen.width > 0 && <LiveMap map={map} onLongPress={onLongPress} />}
      {mapShows && (
        <View style={[styles.controls, edges]}>
          <View style={styles.top}>
            <View
              style={styles.legend}
              onLayout={({ nativeEvent }) => setLegendBottom(edges.top + nativeEvent.layout.height)}
            >
              <Legend />
            </View>
            <View style={styles.badges}>
              {offline && <Badge tone="warning" icon="cloud-offline" label={t("common.offline")} />}
              <MyWaterBadge />
              {covers.bottom === 0 && <View style={styles.bell}>{bell}</View>}
            </View>
          </View>
          {(covers.bottom === 0 || room > CONTROLS_HEIGHT + BADGES_HEIGHT) && (
            <CornerControls map={map} />
          )}
        </View>
      )}
    </View>
  );
}

function setLegendBottom(bottom: number): void {
  mapLayout.legendBottom = bottom;
}

const styles = StyleSheet.create({
  controls: { position: "absolute", justifyContent: "space-between", pointerEvents: "box-none" },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: 8,
    pointerEvents: "box-none",
  },
  legend: { width: "100%", maxWidth: 420 },
  badges: { flexGrow: 1, flexDirection: "row", gap: 8, pointerEvents: "box-none" },
  bell: { marginLeft: "auto" },
});
