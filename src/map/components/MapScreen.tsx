import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOffline } from "@/api/offline";
import { useUnderWay } from "@/boat/steering";
import { Legend } from "@/layers/components/Legend";
import { QuickLayers } from "@/layers/components/QuickLayers";
import { UndoChips } from "@/layers/components/UndoChips";
import { usePresentKeeping } from "@/layers/moment";
import type { Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { Badge } from "@/ui/Badge";
import { useSheetLayout } from "@/ui/sheet/layout";
import { themedStyles } from "@/ui/styles";
import { MapSurface } from "../adapters/MapSurface";
import { currentCamera } from "../camera";
import { standsOut } from "../labels";
import { BAR_HEIGHT, LOGO_ROW, mapLayout, useCoverTracking, useRestingView } from "../layout";
import type { OceanMap } from "../oceanMap";
import { useShapes } from "../shapes";
import { Control, measureControls } from "./Control";
import { LiveMap } from "./LiveMap";
import { ScreenButtons, SearchButton, ZoomCapsule } from "./MapButtons";
import { MapFailureBoundary } from "./NoMap";
import { ScaleBar } from "./ScaleBar";

/** What the features put on the map. */
type Slots = {
  /** Under the strip. */
  underWay: ReactNode;
  /** Among the chips, while an area is in view and the boat is not under way. */
  note: ReactNode;
  bell: ReactNode;
  locate: ReactNode;
  mark: ReactNode;
  /** Above the bar, but not under way. */
  card: ReactNode;
};

/** The height that each group of controls needs, in points. With less they give way to the sea. */
const ROOM_FOR = { locate: 110, layers: 230, zoom: 270 };

function NearAreas({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles();
  const { features } = useShapes("area");
  const view = useRestingView();
  const inView = useMemo(() => features.some((area) => standsOut(area, view)), [features, view]);
  const underWay = useUnderWay();
  return inView && !underWay && <View style={styles.badge}>{children}</View>;
}

/** The controls that float over the sea, between the strip and the bar or sheet. */
function Corners({ map, slots }: { map: OceanMap | null; slots: Slots }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles();
  const offline = useOffline();
  const uncovered = useSheetLayout().covers.bottom === 0;
  const [room, setRoom] = useState(Infinity);

  function measureRoom({ nativeEvent }: LayoutChangeEvent): void {
    setRoom(nativeEvent.layout.height);
    measureControls();
  }

  return (
    <View style={styles.corners} onLayout={measureRoom}>
      <View style={[styles.row, styles.upper]}>
        <Control style={styles.chips}>
          <UndoChips />
          {offline && (
            <View style={styles.badge}>
              <Badge tone="warning" icon="cloud-offline" label={t("common.offline")} />
            </View>
          )}
          {uncovered && <NearAreas>{slots.note}</NearAreas>}
        </Control>
        {uncovered && (
          <Control style={styles.column}>
            {slots.bell}
            <SearchButton />
          </Control>
        )}
      </View>
      {room > ROOM_FOR.locate && (
        <View style={[styles.row, styles.lower]}>
          {/* Without these, Mark takes the corner and leaves the middle to the boat. */}
          {(uncovered || room > ROOM_FOR.layers) && (
            <Control>
              <QuickLayers />
            </Control>
          )}
          <Control>{slots.mark}</Control>
          <Control style={styles.column}>
            {map && uncovered && room > ROOM_FOR.zoom && <ZoomCapsule map={map} />}
            {slots.locate}
          </Control>
        </View>
      )}
    </View>
  );
}

function measureMap({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  mapLayout.screen = { width: layout.width, height: layout.height };
}

function measureStrip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  mapLayout.legendBottom = layout.height;
}

type Props = Slots & { onLongPress: (position: Position) => void };

export function MapScreen({ onLongPress, ...slots }: Props): ReactNode {
  const styles = useThemedStyles();
  const [map, setMap] = useState<OceanMap | null>(null);
  const [startAt] = useState(currentCamera);
  const insets = useSafeAreaInsets();
  const { covers, size, beside } = useSheetLayout();
  const { screen } = useStore(mapLayout);
  const underWay = useUnderWay();
  useCoverTracking();
  usePresentKeeping();

  const edges = { left: covers.left || insets.left, right: insets.right, bottom: covers.bottom };
  const uncovered = covers.bottom === 0;
  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={measureMap}>
      <MapFailureBoundary>
        <MapSurface ref={setMap} startAt={startAt} />
      </MapFailureBoundary>
      {map && screen.width > 0 && <LiveMap map={map} onLongPress={onLongPress} />}
      {(beside || size !== "full") && (
        <View style={[styles.controls, edges]}>
          <View style={styles.middle} onLayout={measureStrip}>
            <Control>
              <View style={[styles.docked, beside && styles.hanging, { paddingTop: insets.top }]}>
                <Legend />
              </View>
              <View style={styles.underWay}>{slots.underWay}</View>
            </Control>
          </View>
          <Corners map={map} slots={slots} />
          {uncovered && !underWay && (
            <Control style={[styles.middle, styles.card]}>{slots.card}</Control>
          )}
          <Control style={styles.logoRow}>{map && <ScaleBar />}</Control>
          {uncovered && (
            <Control style={styles.middle}>
              <View
                testID="bar"
                style={[
                  styles.docked,
                  styles.bar,
                  beside && styles.standing,
                  { height: BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom },
                ]}
              >
                <ScreenButtons />
              </View>
            </Control>
          )}
        </View>
      )}
    </View>
  );
}

const MARGIN = 8;
const RADIUS = 14;
const PASSING = { pointerEvents: "box-none" } as const;

const useThemedStyles = themedStyles((theme) => ({
  controls: { ...PASSING, position: "absolute", top: 0 },
  middle: { ...PASSING, alignSelf: "center", width: "100%", maxWidth: 520 },
  docked: {
    overflow: "hidden",
    backgroundColor: theme.sheet,
    boxShadow: "0 0 6px rgba(0, 0, 0, 0.35)",
  },
  hanging: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  standing: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  bar: { flexDirection: "row" },
  corners: { ...PASSING, flex: 1, marginHorizontal: MARGIN },
  row: {
    ...PASSING,
    position: "absolute",
    width: "100%",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: MARGIN,
  },
  upper: { top: 0, alignItems: "flex-start" },
  lower: { bottom: 0, alignItems: "flex-end", paddingBottom: MARGIN },
  chips: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  badge: { maxWidth: "100%", paddingVertical: MARGIN, pointerEvents: "none" },
  column: { gap: MARGIN, paddingTop: MARGIN },
  underWay: { top: MARGIN / 2, marginHorizontal: MARGIN },
  card: { paddingHorizontal: MARGIN },
  logoRow: {
    height: LOGO_ROW,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: MARGIN,
  },
}));
