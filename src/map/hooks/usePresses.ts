import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { LineString, Point } from "geojson";
import { useEffect, useEffectEvent } from "react";
import { useChoices } from "@/layers/choices";
import { useChosenGrids } from "@/layers/hooks/useChosenGrids";
import { nearestBreak } from "@/ocean/lines";
import { contains, REGION, type Position } from "@/ocean/region";
import { TOUCH_TARGET } from "@/ui/styles";
import { currentCamera } from "../camera";
import type { OceanMap } from "../oceanMap";
import { pointsApart } from "../projection";
import { selectionAt, useSelect, type Selection } from "../selection";
import { positionOf, useShapes } from "../shapes";
import { stage } from "../stage";

const BREAK_REACH_POINTS = 12;

function reach(from: Position, to: Position): number {
  return pointsApart({ camera: currentCamera(), screen: stage.screen }, from, to);
}

/** A tap selects a saved point under the finger, or else a break, or else the water. */
export function usePresses(map: OceanMap, onLongPress: (position: Position) => void): void {
  const select = useSelect();
  const shapes = useShapes();
  const grid = useChosenGrids().breaks;
  const { breaks: variable, breakStrength } = useChoices();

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

  function breakAt(tapped: Position): Selection | null {
    const found = grid && nearestBreak(grid, tapped, breakStrength);
    if (!variable || !found || reach(tapped, found.position) > BREAK_REACH_POINTS) return null;
    // Lines too short to see at this zoom are not drawn, and must not catch the tap.
    const start = String(found.line.points[0]);
    const drawn = shapes.breaks?.features.some(
      ({ geometry }) => String((geometry as LineString).coordinates[0]) === start,
    );
    return drawn ? selectionAt(found.position, `${variable}-break`) : null;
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
