import { memo, useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { useWork } from "@/layers/hooks/useWork";
import { useFormat } from "@/preferences/format";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { useMovingCamera } from "../camera";
import { placeLabels, type Label } from "../labels";
import { project } from "../projection";
import { useShapes } from "../shapes";
import { useRestingView } from "../stage";

const Words = memo(function Words({ label: { kind, text, side } }: { label: Label }): ReactNode {
  const styles = useStyles();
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

/** Drawn as views, because the map libraries fetch their lettering from the network. */
export function MapLabels(): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const view = useRestingView();
  const camera = useMovingCamera();
  const { points, depth } = useShapes();
  const labels = useWork(
    useCallback(
      () => placeLabels(view, { points, depth }, (metres) => format.measure("bathy", metres).text),
      [view, points, depth, format],
    ),
  );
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

const useStyles = themedStyles((theme) => ({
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
