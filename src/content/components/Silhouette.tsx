import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import type { Drawing } from "@/ocean/api/content";
import { useColours } from "@/preferences/theme";
import { CANVAS, SILHOUETTES } from "../silhouettes";

export function Silhouette({ shape }: { shape: Drawing }): ReactNode {
  const { accent, sheet } = useColours();
  const { body, fins, marks, feelers, eye } = SILHOUETTES[shape];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
      <Path d={fins} fill={accent} opacity={0.6} />
      {feelers && (
        <Path
          d={feelers}
          fill="none"
          stroke={accent}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Path d={body} fill={accent} />
      <Path
        d={marks}
        fill="none"
        stroke={sheet}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.65}
      />
      {eye && <Circle cx={eye[0]} cy={eye[1]} r={2.8} fill={sheet} />}
    </Svg>
  );
}
