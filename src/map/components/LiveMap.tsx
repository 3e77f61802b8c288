import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Position } from "@/ocean/region";
import { useCameraMoves } from "../hooks/useCameraMoves";
import { useArrows, useBreakLines, useDepthLines } from "../hooks/useLines";
import { useLayerPictures, useMyWaterMask, usePreparedSteps } from "../hooks/usePictures";
import { usePresses } from "../hooks/usePresses";
import { SHAPE_KINDS, type OceanMap, type ShapeKind } from "../oceanMap";
import { useShapes } from "../shapes";
import { MapLabels } from "./MapLabels";

function ShapesOf({ kind, map }: { kind: ShapeKind; map: OceanMap }): null {
  const shapes = useShapes(kind);
  useEffect(() => map.setShapes(kind, shapes), [map, kind, shapes]);
  return null;
}

/** These wait for the first picture, which would otherwise share the thread with them. */
function LinesAndLabels(): ReactNode {
  useBreakLines();
  useDepthLines();
  useArrows();
  return <MapLabels />;
}

type Props = { map: OceanMap; onLongPress: (position: Position) => void };

/**
 * Keeps a map showing what is chosen, and answers its touches. It must not be put in `memo`, where
 * React 19.2 never renews an effect event.
 */
export function LiveMap({ map, onLongPress }: Props): ReactNode {
  useCameraMoves(map);
  const hasDrawn = useLayerPictures(map);
  usePreparedSteps();
  useMyWaterMask(map);
  usePresses(map, onLongPress);

  return (
    <View aria-hidden style={styles.glass}>
      {SHAPE_KINDS.map((kind) => (
        <ShapesOf key={kind} kind={kind} map={map} />
      ))}
      {hasDrawn && <LinesAndLabels />}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    pointerEvents: "none",
    userSelect: "none",
  },
});
