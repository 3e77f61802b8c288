import { useEffect } from "react";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { currentCamera, trackCamera, useRestingCamera } from "../camera";
import { stopFollowing, useFollowedPosition, useFollowing } from "../follow";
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

  useEffect(() => {
    if (!target || !uncovered) return;
    const timer = setTimeout(() => {
      const camera = cameraFor(target, { camera: currentCamera(), screen }, uncovered);
      revealing.target = null;
      if (!camera) return;
      stopFollowing();
      map.moveTo(camera);
    }, SHEET_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [map, target, screen, uncovered]);
}

function useFollow(map: OceanMap): void {
  const following = useFollowing();
  const position = useFollowedPosition();
  const { screen } = useStore(mapLayout);
  const uncovered = useUncoveredRect();
  const { zoom } = useRestingCamera();
  // Under a sheet the boat is only kept in sight, or the place just tapped would slide away.
  const centre = useSheetLayout().size === "closed";

  useEffect(() => map.onDrag(stopFollowing), [map]);
  useEffect(() => {
    const from = { camera: currentCamera(), screen };
    const zooming = from.camera.zoom !== zoom;
    if (!following || !position || !uncovered || zooming) return;
    const camera = cameraFor({ position, centre }, from, uncovered);
    if (camera && pointsApart(from, from.camera, camera) > FOLLOW_SLACK_POINTS) map.moveTo(camera);
  }, [map, following, position, centre, screen, uncovered, zoom]);
}

/** Tracks the camera, and moves it to what is revealed or followed. */
export function CameraMoves({ map }: { map: OceanMap }): null {
  useEffect(() => map.onMove(trackCamera), [map]);
  useReveal(map);
  useFollow(map);
  return null;
}
