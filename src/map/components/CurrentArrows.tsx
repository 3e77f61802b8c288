import { memo, useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Use } from "react-native-svg";
import { useWork } from "@/platform/useWork";
import type { Water } from "@/water/water";
import { drawArrows } from "../arrows";
import { useMovingCamera } from "../camera";
import { useRestingView } from "../layout";
import { project } from "../projection";
import { CASING, INK } from "../style/marks";

const Arrows = memo(function Arrows({ path }: { path: string }): ReactNode {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Path
          id="arrows"
          testID="arrows"
          d={path}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Defs>
      <Use href="#arrows" stroke={CASING} strokeOpacity={0.8} strokeWidth={3.8} />
      <Use href="#arrows" stroke={INK} strokeWidth={1.7} />
    </Svg>
  );
});

/** Drawn when the map rests. While it moves they are only shifted and scaled along with it. */
export function CurrentArrows({ water, opacity }: { water: Water; opacity: number }): ReactNode {
  const view = useRestingView();
  const camera = useMovingCamera();
  const drawn = useWork(useCallback(() => drawArrows(water, view), [water, view]));
  if (!drawn) return null;

  const { screen, camera: drawnAt } = drawn.viewpoint;
  const centre = project({ camera, screen }, drawnAt);
  const transform = [
    { translateX: centre.x - screen.width / 2 },
    { translateY: centre.y - screen.height / 2 },
    { scale: 2 ** (camera.zoom - drawnAt.zoom) },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, { transform, opacity }]}>
      <Arrows path={drawn.path} />
    </View>
  );
}
