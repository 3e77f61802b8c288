import { proxy } from "valtio/vanilla";
import { overlap, type Box } from "@/ocean/grid/geometry";
import { mercatorY } from "@/ocean/mercator";
import type { Bounds, Position } from "@/ocean/region";
import { clampCamera } from "./camera";
import type { Camera } from "./oceanMap";
import {
  boxAround,
  MARK_RADIUS,
  pointsPerDegree,
  project,
  unproject,
  type Viewpoint,
} from "./projection";

type Target = { position: Position; centre?: boolean; fit?: Bounds };

/** A target waits here until the sheet has left the map enough room to show it. */
export const revealing = proxy<{ target: Target | null }>({ target: null });

/** Moves the map only if the position is hidden or off the screen. */
export function revealPosition({ lat, lon }: Position): void {
  revealing.target = { position: { lat, lon } };
}

export function revealBounds(fit: Bounds): void {
  const position = { lat: (fit.south + fit.north) / 2, lon: (fit.west + fit.east) / 2 };
  revealing.target = { position, centre: true, fit };
}

const EDGE_POINTS = 20;
const FITTED_SHARE = 0.7;

function zoomToFit(fit: Bounds, uncovered: Box): number {
  const across = (uncovered.right - uncovered.left) / (fit.east - fit.west);
  const down = (uncovered.bottom - uncovered.top) / (mercatorY(fit.north) - mercatorY(fit.south));
  return Math.log2((Math.min(across, down) * FITTED_SHARE) / pointsPerDegree(0));
}

/** The camera that puts the target amid the uncovered part, or null when it shows already. */
export function cameraFor(
  { position, centre, fit }: Target,
  from: Viewpoint,
  uncovered: Box,
  controls: Box[] = [],
): Camera | null {
  const { left, top, right, bottom } = uncovered;
  const { x, y } = project(from, position);
  const inside = Math.min(x - left, right - x, y - top, bottom - y) >= EDGE_POINTS;
  if (!centre && inside && !controls.some((box) => overlap(box, boxAround({ x, y }, MARK_RADIUS))))
    return null;

  const { screen } = from;
  const { zoom } = clampCamera({
    ...position,
    zoom: fit ? zoomToFit(fit, uncovered) : from.camera.zoom,
  });
  const opposite = { x: screen.width - (left + right) / 2, y: screen.height - (top + bottom) / 2 };
  return clampCamera({ ...unproject({ camera: { ...position, zoom }, screen }, opposite), zoom });
}
