import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useLastFix, useMoving, useWhereabouts, watchFixes } from "@/boat/position";
import { setFollowing, useSteering, useUnderWay } from "@/boat/steering";
import { useRestingCamera } from "@/map/camera";
import { collectionOf, lineThrough, NO_SHAPES, pointAt, showShapes } from "@/map/shapes";
import { useNow } from "@/platform/clock";
import { useOldFixAge, useSteeringFix } from "../hooks";
import { boatShapes, routeShapes } from "../shapes";
import { extendTrail, todaysLegs, useTrail } from "../trail";

function BoatMark(): null {
  const { t } = useTranslation();
  const fix = useLastFix();
  const age = useOldFixAge();
  const { zoom } = useRestingCamera();
  useEffect(() => {
    if (!fix) return;
    if (!age) return showShapes("boat", boatShapes(fix, zoom));
    const properties = { stale: true, label: t("trip.ago", { age }) };
    showShapes("boat", collectionOf({ geometry: pointAt(fix), properties }));
  }, [fix, age, zoom, t]);
  return null;
}

function RouteMark(): null {
  const fix = useSteeringFix();
  const { target } = useSteering();
  useEffect(
    () => showShapes("route", target ? routeShapes(fix, target) : NO_SHAPES),
    [fix, target],
  );
  return null;
}

function TrailMark(): null {
  const legs = useTrail();
  const now = useNow();
  useEffect(() => watchFixes(extendTrail), []);
  useEffect(() => {
    const lines = todaysLegs(legs, now)
      .filter(({ points }) => points.length > 1)
      .map(({ points }) => ({ geometry: lineThrough(points.map(({ x, y }) => [x, y])) }));
    showShapes("trail", collectionOf(...lines));
  }, [legs, now]);
  return null;
}

function KeepAwake(): null {
  // A browser may refuse the lock, and then giving it back would throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function onAppStateChange(changed: () => void): () => void {
  const subscription = AppState.addEventListener("change", changed);
  return () => subscription.remove();
}

/** Draws the boat, its trail and its way to the target, and keeps the screen on while following. */
export function TripMarks(): ReactNode {
  const { following } = useSteering();
  const underWay = useUnderWay();
  const moving = useMoving();
  const onMap = (useWhereabouts() ?? "outside") !== "outside";
  // A browser takes its lock back from a hidden page, so it is asked for again on return.
  const inFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== "background",
  );
  useEffect(() => {
    if (moving) setFollowing(true);
  }, [moving]);
  return (
    <>
      <BoatMark />
      <RouteMark />
      <TrailMark />
      {following && underWay && onMap && inFront && <KeepAwake />}
    </>
  );
}
