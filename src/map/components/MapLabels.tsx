import { memo, useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { useWork } from "@/platform/useWork";
import { useFormat } from "@/preferences/format";
import { Icon } from "@/ui/Icon";
import { useSheetLayout } from "@/ui/sheet/layout";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { useMovingCamera } from "../camera";
import { LABEL_OFFSET, placeLabels, type Label } from "../labels";
import { useRestingView } from "../layout";
import { project } from "../projection";
import { shownShapes, useShapes } from "../shapes";
import { useControlBoxes } from "./Control";

const Words = memo(function Words({ label }: { label: Label }): ReactNode {
  const styles = useThemedStyles();
  const { kind, text, icon, side } = label;
  return (
    <>
      {kind === "town" && <View style={styles.dot} />}
      <View style={[styles.room, styles[side]]}>
        <View testID={`${kind}-label`} style={[styles.plate, kind === "town" && styles.town]}>
          {icon && <Icon name={icon} size={15} />}
          <Text
            variant={kind === "depth" ? "detail" : "label"}
            colour="text"
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      </View>
    </>
  );
});

/** A rough relief's lines are at round fathoms, and no surer than this in metres. */
const DEPTH_FIGURES = 2;

/** Drawn as views, because the map libraries fetch their lettering from the network. */
export function MapLabels(): ReactNode {
  const styles = useThemedStyles();
  const format = useFormat();
  const view = useRestingView();
  const camera = useMovingCamera();
  const boat = useShapes("boat", ({ features }) => features[0]?.properties?.label).features;
  const points = useShapes("points").features;
  const area = useShapes("area").features;
  const rings = useShapes("rings").features;
  const depth = useShapes("depth").features;
  const selection = useShapes("selection").features;
  const controls = useControlBoxes();
  const { left, bottom } = useSheetLayout().covers;

  const place = useCallback(() => {
    const { width, height } = view.screen;
    const sheet = left
      ? { left: 0, top: 0, right: left, bottom: height }
      : { left: 0, top: height - bottom, right: width, bottom: Infinity };
    // A live boat is only read, or each fix would place every label again.
    const marks = [...selection, ...shownShapes("boat").features];
    const nameDepth = (metres: number): string =>
      format.measure("bathy", metres, DEPTH_FIGURES).text;
    return placeLabels(view, { boat, points, area, rings, depth, marks }, nameDepth, [
      ...controls,
      sheet,
    ]);
  }, [view, boat, points, area, rings, depth, selection, format, controls, left, bottom]);

  return useWork(place)?.map((label) => {
    const { x, y } = project({ camera, screen: view.screen }, label.position);
    return (
      <View
        key={`${label.position.lat} ${label.position.lon} ${label.side}`}
        style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <Words label={label} />
      </View>
    );
  });
}

const ROOM = 300;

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
  room: {
    position: "absolute",
    top: -ROOM / 2,
    width: ROOM,
    height: ROOM,
    justifyContent: "center",
  },
  left: { left: -ROOM - LABEL_OFFSET, alignItems: "flex-end" },
  centre: { left: -ROOM / 2, alignItems: "center" },
  right: { left: LABEL_OFFSET, alignItems: "flex-start" },
  plate: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 4,
    borderRadius: 6,
    backgroundColor: `${theme.sheet}D0`,
  },
  town: { marginHorizontal: -8, paddingHorizontal: 2, backgroundColor: `${theme.land}B8` },
}));
