import towns from "@assets/towns.json";
import type { Feature, Geometry } from "geojson";
import { areaHolds } from "@/content/outlines";
import { overlap, type Box } from "@/ocean/grid/geometry";
import { isLand } from "@/ocean/land";
import { contains, intersect, REGION, type Bounds, type Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import type { IconName } from "@/ui/Icon";
import type { RestingView } from "./layout";
import { boxAround, MARK_RADIUS, pointsPerDegree, project, unproject, WORLD } from "./projection";

export type Label = {
  kind: "boat" | "point" | "area" | "town" | "ring" | "depth";
  text: string;
  icon?: IconName;
  position: Position;
  side: "left" | "centre" | "right";
};

/** The features that are named, and the marks that no name may hide. */
export type Labelled = Record<"boat" | "points" | "area" | "rings" | "depth" | "marks", Feature[]>;

// Labels are views that move with every frame of a pan, so there are few of them.
const MOST = { boat: 1, point: 12, area: 3, town: 8, ring: 5, depth: 7 };
const MOST_TRIED = 60;
const TRIED_ALONG_LINE = 32;
const LINE = /\S.{0,21}(?=\s|$)|\S{22}/gu;
const MOST_LINES = 4;
const LETTER_WIDTH = 8.6;
const ICON_WIDTH = 18;
const BREATHING_ROOM = 14;
const LINE_HEIGHT = 20;
/** A label beside a place starts this far from it, clear of the ring that selects it. */
export const LABEL_OFFSET = 15;
const SPECK_POINTS = 90;
const DEPTH_LABELS_FROM_ZOOM = 5.5;
const REPEATS_APART = 260;

function boxOf(view: RestingView, { text, icon, position, side }: Label): Box {
  const { x, y } = project(view, position);
  const lines = text.split("\n");
  const letters = Math.max(...lines.map(({ length }) => length));
  const width = letters * LETTER_WIDTH + (icon ? ICON_WIDTH : 0) + BREATHING_ROOM;
  const left = x + { left: -width - LABEL_OFFSET, centre: -width / 2, right: LABEL_OFFSET }[side];
  const half = (lines.length * LINE_HEIGHT) / 2 + 2;
  return { left, right: left + width, top: y - half, bottom: y + half };
}

/** In short lines. A long text loses its middle, since its end may be a caution. */
function wrapped(text: string): string {
  const lines = (text.match(LINE) ?? []).map((line) => line.trim());
  if (lines.length <= MOST_LINES) return lines.join("\n");
  return `${lines.slice(0, MOST_LINES - 2).join("\n")}…\n${lines.slice(-2).join("\n")}`;
}

function cornersOf(geometry: Geometry): number[][] {
  if (geometry.type === "Point") return [geometry.coordinates];
  if (geometry.type === "LineString") return geometry.coordinates;
  if (geometry.type === "Polygon") return geometry.coordinates[0];
  return geometry.type === "MultiPolygon" ? geometry.coordinates.flatMap(([outer]) => outer) : [];
}

/** Some of a shape's corners, evenly spread, of those in sight. */
function cornersIn(geometry: Geometry, visible: Bounds): Position[] {
  const corners = cornersOf(geometry);
  const anchors: Position[] = [];
  // Zoomed in, a line may have one corner in sight. An area may have thousands, and is only sampled.
  const step = geometry.type === "LineString" ? 1 : Math.ceil(corners.length / TRIED_ALONG_LINE);
  for (let at = 0; at < corners.length; at += step) {
    const position = { lat: corners[at][1], lon: corners[at][0] };
    if (contains(visible, position)) anchors.push(position);
  }
  if (anchors.length <= TRIED_ALONG_LINE) return anchors;
  return anchors.filter((_, at) => at % Math.ceil(anchors.length / TRIED_ALONG_LINE) === 0);
}

/** A quick first test, which spares a walk round every corner of every area. */
function spans(corners: Position[], place: Position): boolean {
  return (["lat", "lon"] as const).every(
    (axis) =>
      corners.some((corner) => corner[axis] < place[axis]) &&
      corners.some((corner) => corner[axis] > place[axis]),
  );
}

/** Where a name may go: nearest the middle first, and last the middle of a view that an area fills. */
function anchorsOf(geometry: Geometry, visible: Bounds): Position[] {
  if (geometry.type === "Point") return cornersIn(geometry, visible);
  const middle = {
    lat: (visible.south + visible.north) / 2,
    lon: (visible.west + visible.east) / 2,
  };
  const isArea = geometry.type === "Polygon" || geometry.type === "MultiPolygon";
  const offCentre = ({ lat, lon }: Position): number =>
    Math.hypot(lat - middle.lat, lon - middle.lon);
  const corners = cornersIn(geometry, visible).sort((a, b) => offCentre(a) - offCentre(b));
  const holds = isArea && spans(cornersIn(geometry, WORLD), middle) && areaHolds(geometry, middle);
  return holds ? [...corners, middle] : corners;
}

/** In view, and not a standing area so small that its name would hide more water than it covers. */
export function standsOut(
  { geometry, properties }: Feature,
  { camera, bounds }: RestingView,
): boolean {
  if (anchorsOf(geometry, bounds).length === 0) return false;
  const lons = cornersIn(geometry, REGION).map(({ lon }) => lon);
  const across = (Math.max(...lons) - Math.min(...lons)) * pointsPerDegree(camera.zoom);
  return !properties?.faint || across >= SPECK_POINTS;
}

/** An old fix, saved points, areas, rings, ports by size, then depths, each where it has room. */
export function* placeLabels(
  view: RestingView,
  features: Labelled,
  nameDepth: (metres: number) => string,
  controls: Box[],
): Work<Label[]> {
  const visible = intersect(view.bounds, REGION);
  if (!visible) return [];
  const placed: { label: Label; box: Box }[] = [];
  const marks = features.marks
    .filter(({ geometry }) => geometry.type !== "LineString")
    .flatMap(({ geometry }) => cornersIn(geometry, visible))
    .map((position) => boxAround(project(view, position), MARK_RADIUS));
  const taken = [...controls, ...marks];
  const isFull = (kind: Label["kind"]): boolean =>
    placed.filter(({ label }) => label.kind === kind).length === MOST[kind];

  function place(label: Label): boolean {
    const box = boxOf(view, label);
    const repeats = (other: (typeof placed)[number]): boolean =>
      label.kind !== "point" &&
      other.label.text === label.text &&
      Math.hypot(other.box.left - box.left, other.box.top - box.top) < REPEATS_APART;
    const cut = box.left < 0 || box.right > view.screen.width;
    if (cut || placed.some(repeats) || taken.some((other) => overlap(other, box))) return false;
    placed.push({ label, box });
    taken.push(box);
    return true;
  }

  /** On whichever side is land, to leave the water clear, or else toward the middle. */
  function placeBeside(label: Omit<Label, "side">): boolean {
    const { left, right, top, bottom } = boxOf(view, { ...label, side: "right" });
    const toRight =
      label.kind === "point"
        ? label.position.lon <= view.camera.lon
        : isLand(unproject(view, { x: (left + right) / 2, y: (top + bottom) / 2 }));
    const sides = toRight ? (["right", "left"] as const) : (["left", "right"] as const);
    return sides.slice(0, label.kind === "town" ? 1 : 2).some((side) => place({ ...label, side }));
  }

  function* name(
    kind: Label["kind"],
    all: Feature[],
    textOf: (feature: Feature) => string | undefined,
  ): Work<void> {
    for (let at = 0, tried = 0; at < all.length && tried < MOST_TRIED; at++) {
      if (at % MOST_TRIED === 0) yield;
      const { geometry, properties } = all[at];
      const anchors = anchorsOf(geometry, visible!);
      const text = anchors.length > 0 && textOf(all[at]);
      if (!text) continue;
      if (isFull(kind)) return;
      tried++;
      const label = { kind, text: wrapped(text), icon: properties?.icon };
      if (geometry.type === "Point") placeBeside({ ...label, position: anchors[0] });
      else anchors.some((position) => place({ ...label, position, side: "centre" }));
      yield;
    }
  }

  yield* name("boat", features.boat, ({ properties }) => properties?.label);
  yield* name("point", features.points, ({ properties }) => properties?.name);
  yield* name("area", features.area, (area) => standsOut(area, view) && area.properties?.label);
  yield* name("ring", features.rings, ({ properties }) => properties?.label);
  for (const { name: text, lat, lon } of towns
    .filter((town) => contains(visible, town))
    .slice(0, MOST_TRIED)) {
    if (!isFull("town")) placeBeside({ kind: "town", text, position: { lat, lon } });
  }
  if (view.camera.zoom >= DEPTH_LABELS_FROM_ZOOM)
    yield* name("depth", features.depth, ({ properties }) => nameDepth(properties?.depthM));
  return placed.map(({ label }) => label);
}
