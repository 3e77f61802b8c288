import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useShown } from "@/layers/hooks/useShown";
import type { Position } from "@/ocean/region";
import { useLines } from "../hooks/useLines";
import { useLayerPictures, useMyWaterMask } from "../hooks/usePictures";
import { usePresses } from "../hooks/usePresses";
import { SHAPE_KINDS, type OceanMap, type ShapeKind } from "../oceanMap";
import { useShapes } from "../shapes";
import { CameraMoves } from "./CameraMoves";
import { CurrentArrows } from "./CurrentArrows";
import { MapLabels } from "./MapLabels";

function ShapesOf({ kind, map }: { kind: ShapeKind; map: OceanMap }): null {
  const shapes = useShapes()[kind];
  useEffect(() => shapes && map.setShapes(kind, shapes), [map, kind, shapes]);
  return null;
}

type Props = { map: OceanMap; onLongPress: (position: Position) => void };

/** Keeps a map showing what is chosen, and answers its touches. */
export function LiveMap({ map, onLongPress }: Props): ReactNode {
  const { arrows } = useShown();
  useLayerPictures(map);
  useMyWaterMask(map);
  useLines();
  usePresses(map, onLongPress);

  return (
    <View aria-hidden style={styles.glass}>
      {SHAPE_KINDS.map((kind) => (
        <ShapesOf key={kind} kind={kind} map={map} />
      ))}
      {arrows && <CurrentArrows {...arrows} />}
      <CameraMoves map={map} />
      <MapLabels />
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
