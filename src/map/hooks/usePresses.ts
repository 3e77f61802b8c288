import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { LineString, Point } from "geojson";
import { useEffect, useEffectEvent } from "react";
import { useChoices } from "@/layers/choices";
import { contains, REGION, type Position } from "@/ocean/region";
import { TOUCH_TARGET } from "@/ui/styles";
import { closestPoint } from "@/water/lines";
import { currentCamera } from "../camera";
import type { OceanMap } from "../oceanMap";
import { pointsPerDegree } from "../projection";
import { passToCaptor, selectionAt, useSelect, type Selection } from "../selection";
import { positionOf, shownShapes } from "../shapes";

const BREAK_REACH_POINTS = 10;

/** In degrees, which in these latitudes are near enough square on the screen. */
const apart = (a: Position, b: Position): number => Math.hypot(a.lat - b.lat, a.lon - b.lon);
const inDegrees = (points: number): number => points / pointsPerDegree(currentCamera().zoom);

function savedPointAt(tapped: Position): Selection | null {
  let reach = inDegrees(TOUCH_TARGET / 2);
  let nearest: Selection | null = null;
  for (const { geometry, properties } of shownShapes("points").features) {
    const away = apart(tapped, positionOf(geometry as Point));
    if (away < reach) [reach, nearest] = [away, { kind: "point", id: properties?.id }];
  }
  return nearest;
}

/** Only a line that is drawn catches the tap. */
function isOnBreak(tapped: Position): boolean {
  const reach = inDegrees(BREAK_REACH_POINTS);
  return shownShapes("breaks").features.some(
    ({ geometry }) =>
      apart(tapped, closestPoint((geometry as LineString).coordinates, tapped)) <= reach,
  );
}

/** A tap selects a saved point under the finger, or else the water there, with any break on it. */
export function usePresses(map: OceanMap, onLongPress: (position: Position) => void): void {
  const select = useSelect();
  const { breaks } = useChoices();

  const tap = useEffectEvent((position: Position) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    if (passToCaptor(position)) return;
    const kind = breaks && isOnBreak(position) ? (`${breaks}-break` as const) : "water";
    select(savedPointAt(position) ?? selectionAt(position, kind));
  });
  const hold = useEffectEvent((position: Position) => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    if (passToCaptor(position)) return;
    if (contains(REGION, position)) onLongPress(position);
    else select(selectionAt(position));
  });
  useEffect(() => map.onTap((position) => tap(position)), [map]);
  useEffect(() => map.onLongPress((position) => hold(position)), [map]);
}
