import { useEffect } from "react";
import { liveFix, useWhereabouts, watchFixes } from "@/boat/position";
import { setFollowing, useSteering } from "@/boat/steering";
import { contains, REGION, type Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { currentCamera, trackCamera, useRestingCamera } from "../camera";
import { useControlBoxes } from "../components/Control";
import { mapLayout, useUncoveredRect } from "../layout";
import type { OceanMap } from "../oceanMap";
import { pointsApart } from "../projection";
import { cameraFor, revealing } from "../reveal";

/** Long enough for a sheet that opens with the target to have claimed its room. */
const SHEET_CHANGE_MS = 120;
/** Each move draws the view again, so the boat may stray this far from the middle first. */
const FOLLOW_SLACK_POINTS = 12;

function useReveal(map: OceanMap): void {
  const { target } = useStore(revealing);
  const { screen } = useStore(mapLayout);
  const uncovered = useUncoveredRect();
  const controls = useControlBoxes();

  useEffect(() => {
    if (!target || !uncovered) return;
    const timer = setTimeout(() => {
      const camera = cameraFor(target, { camera: currentCamera(), screen }, uncovered, controls);
      revealing.target = null;
      if (!camera) return;
      setFollowing(false);
      map.moveTo(camera);
    }, SHEET_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [map, target, screen, uncovered, controls]);
}

function useFollow(map: OceanMap): void {
  const { following, target } = useSteering();
  const located = useWhereabouts() !== null;
  const { screen } = useStore(mapLayout);
  const uncovered = useUncoveredRect();
  const { zoom } = useRestingCamera();
  // Under a sheet the boat is only kept in sight, or the place just tapped would slide away.
  const centre = useSheetLayout().size === "closed";

  useEffect(() => map.onDrag(() => setFollowing(false)), [map]);
  useEffect(() => {
    if (!following || !uncovered) return;
    const keepInView = (position: Position | null): void => {
      const from = { camera: currentCamera(), screen };
      const zooming = from.camera.zoom !== zoom;
      if (!position || !contains(REGION, position) || zooming) return;
      const camera = cameraFor({ position, centre }, from, uncovered);
      if (camera && pointsApart(from, from.camera, camera) > FOLLOW_SLACK_POINTS)
        map.moveTo(camera);
    };
    keepInView(liveFix());
    return watchFixes(keepInView);
  }, [map, following, centre, screen, uncovered, zoom]);

  // Until there is a boat to follow, the target is kept from under the strip, which has just grown.
  useEffect(() => {
    if (located || !following || !centre || !target || !uncovered) return;
    const camera = cameraFor({ position: target }, { camera: currentCamera(), screen }, uncovered);
    if (camera) map.moveTo(camera);
  }, [map, located, following, centre, target, screen, uncovered]);
}

/** Tracks the camera, and moves it to what is revealed and after the boat. */
export function useCameraMoves(map: OceanMap): void {
  useEffect(() => map.onMove(trackCamera), [map]);
  useReveal(map);
  useFollow(map);
}
