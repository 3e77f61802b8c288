import type { Screen } from "@/layers/drawing/frames";
import type { Box, XY } from "@/ocean/grid/geometry";
import { latitudeOf, mercatorY } from "@/ocean/mercator";
import type { Bounds, Position } from "@/ocean/region";
import type { Camera } from "./oceanMap";

export type Viewpoint = { camera: Camera; screen: Screen };

export const WORLD: Bounds = { west: -180, south: -80, east: 180, north: 80 };

const WORLD_POINTS_AT_ZOOM_0 = 512;

export function pointsPerDegree(zoom: number): number {
  return (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom) / 360;
}

export function project({ camera, screen }: Viewpoint, { lat, lon }: Position): XY {
  const scale = pointsPerDegree(camera.zoom);
  return {
    x: screen.width / 2 + (lon - camera.lon) * scale,
    y: screen.height / 2 - (mercatorY(lat) - mercatorY(camera.lat)) * scale,
  };
}

export function unproject({ camera, screen }: Viewpoint, { x, y }: XY): Position {
  const scale = pointsPerDegree(camera.zoom);
  return {
    lat: latitudeOf(mercatorY(camera.lat) - (y - screen.height / 2) / scale),
    lon: camera.lon + (x - screen.width / 2) / scale,
  };
}

export function visibleBounds(
  viewpoint: Viewpoint,
  hidden = { left: 0, top: 0, bottom: 0 },
): Bounds {
  const { width, height } = viewpoint.screen;
  const { lat: north, lon: west } = unproject(viewpoint, { x: hidden.left, y: hidden.top });
  const { lat: south, lon: east } = unproject(viewpoint, { x: width, y: height - hidden.bottom });
  return { west, south, east, north };
}

export function pointsApart(viewpoint: Viewpoint, a: Position, b: Position): number {
  const [from, to] = [project(viewpoint, a), project(viewpoint, b)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** Of the selection's ring and the boat, in points. */
export const MARK_RADIUS = 14;

export function boxAround({ x, y }: XY, radius: number): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}
