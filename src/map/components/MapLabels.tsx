import { memo, useCallback, type ReactNode } from "react";
import { View } from "react-native";
import type { Screen } from "@/layers/drawing/frames";
import type { Box } from "@/ocean/grid/geometry";
import { useStore } from "@/platform/stores";
import { useWork } from "@/platform/useWork";
import { useFormat } from "@/preferences/format";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { useMovingCamera } from "../camera";
import { placeLabels, type Label } from "../labels";
import { mapLayout, useRestingView } from "../layout";
import { project } from "../projection";
import { useShapes } from "../shapes";

const Words = memo(function Words({ label: { kind, text, side } }: { label: Label }): ReactNode {
  const styles = useThemedStyles();
  return (
    <>
      {kind === "town" && <View style={styles.dot} />}
      <View style={[styles.room, styles[side]]}>
        <Text
          testID={`${kind}-label`}
          variant={kind === "depth" ? "detail" : "label"}
          colour="text"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.plate, kind === "town" && styles.town]}
        >
          {text}
        </Text>
      </View>
    </>
  );
});

const CORNER = { width: 56, height: 290 };

function underControls({ width, height }: Screen, legendBottom: number): Box[] {
  const corner = { top: height - CORNER.height, bottom: height };
  return [
    { left: 0, top: 0, right: width, bottom: legendBottom },
    { ...corner, left: 0, right: CORNER.width },
    { left: width - CORNER.width, top: 0, right: width, bottom: legendBottom + CORNER.width },
    { ...corner, left: width - CORNER.width, right: width },
    { left: 0, top: height - CORNER.width, right: width, bottom: Infinity },
  ];
}

/** Drawn as views, because the map libraries fetch their lettering from the network. */
export function MapLabels(): ReactNode {
  const styles = useThemedStyles();
  const format = useFormat();
  const view = useRestingView();
  const camera = useMovingCamera();
  const { points, depth } = useShapes();
  const { legendBottom } = useStore(mapLayout);
  const place = useCallback(() => {
    const nameDepth = (metres: number): string => format.measure("bathy", metres).text;
    return placeLabels(
      view,
      { points, depth },
      nameDepth,
      underControls(view.screen, legendBottom),
    );
  }, [view, points, depth, format, legendBottom]);
  const labels = useWork(place);
  return labels?.map((label) => {
    const { x, y } = project({ camera, screen: view.screen }, label.position);
    return (
      <View
        key={`${label.position.lat} ${label.position.lon}`}
        style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <Words label={label} />
      </View>
    );
  });
}

const ROOM = 240;

const useThemedStyles = themedStyles((theme) => ({
  anchor: { position: "absolute" },
  dot: {
    position: "absolute",
    top: -4,
    left: -4,
    width: 8,
    height: 8,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: theme.land,
    backgroundColor: theme.text,
  },
  room: { position: "absolute", top: -10, width: ROOM },
  left: { left: -ROOM - 8, alignItems: "flex-end" },
  centre: { left: -ROOM / 2, alignItems: "center" },
  right: { left: 8, alignItems: "flex-start" },
  plate: { paddingHorizontal: 4, borderRadius: 6, backgroundColor: `${theme.sheet}D0` },
  town: { paddingHorizontal: 2, backgroundColor: `${theme.land}B8` },
}));
