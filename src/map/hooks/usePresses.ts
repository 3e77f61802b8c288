import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { LineString, Point } from "geojson";
import { useEffect, useEffectEvent } from "react";
import { useChoices } from "@/layers/choices";
import { contains, REGION, type Position } from "@/ocean/region";
import { TOUCH_TARGET } from "@/ui/styles";
import { closestPoint } from "@/water/lines";
import { currentCamera } from "../camera";
import { mapLayout } from "../layout";
import type { OceanMap } from "../oceanMap";
import { pointsApart } from "../projection";
import { selectionAt, useSelect, type Selection } from "../selection";
import { positionOf, useShapes } from "../shapes";

const BREAK_REACH_POINTS = 12;

function reach(from: Position, to: Position): number {
  return pointsApart({ camera: currentCamera(), screen: mapLayout.screen }, from, to);
}

/** A tap selects a saved point under the finger, or else a break, or else the water. */
export function usePresses(map: OceanMap, onLongPress: (position: Position) => void): void {
  const select = useSelect();
  const shapes = useShapes();
  const { breaks: variable } = useChoices();

  function savedPointAt(tapped: Position): Selection | null {
    const [nearest] = (shapes.points?.features ?? [])
      .map(({ geometry, properties }) => ({
        id: properties?.id,
        away: reach(tapped, positionOf(geometry as Point)),
      }))
      .filter(({ away }) => away <= TOUCH_TARGET / 2)
      .sort((a, b) => a.away - b.away);
    return nearest ? { kind: "point", id: nearest.id } : null;
  }

  /** Only a line that is drawn catches the tap. */
  function breakAt(tapped: Position): Selection | null {
    const [nearest] = (shapes.breaks?.features ?? [])
      .map(({ geometry }) => closestPoint((geometry as LineString).coordinates, tapped))
      .map((position) => ({ position, away: reach(tapped, position) }))
      .filter(({ away }) => away <= BREAK_REACH_POINTS)
      .sort((a, b) => a.away - b.away);
    return variable && nearest ? selectionAt(nearest.position, `${variable}-break`) : null;
  }

  const tap = useEffectEvent((position: Position) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    select(savedPointAt(position) ?? breakAt(position) ?? selectionAt(position));
  });
  const hold = useEffectEvent((position: Position) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    if (contains(REGION, position)) onLongPress(position);
    else select(selectionAt(position));
  });
  useEffect(() => map.onTap((position) => tap(position)), [map]);
  useEffect(() => map.onLongPress((position) => hold(position)), [map]);
}
