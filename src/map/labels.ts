import towns from "@assets/towns.json";
import type { LineString, Point } from "geojson";
import { overlap, type Box } from "@/ocean/grid/geometry";
import { isLand } from "@/ocean/land";
import { contains, intersect, REGION, type Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import type { RestingView } from "./layout";
import { project, unproject } from "./projection";
import { positionOf, type Shapes } from "./shapes";

export type Label = {
  kind: "point" | "town" | "depth";
  text: string;
  position: Position;
  side: "left" | "centre" | "right";
};

// Labels are views that move with every frame of a pan, so there are few of them.
const MOST = { point: 12, town: 8, depth: 5 };
const MOST_TRIED = 60;
const LETTER_WIDTH = 8.2;
const BREATHING_ROOM = 12;
const HALF_HEIGHT = 12;
const DEPTH_LABELS_FROM_ZOOM = 5.5;
const DEPTH_LABELS_APART = 220;

function boxOf(view: RestingView, { text, position, side }: Label): Box {
  const { x, y } = project(view, position);
  const width = text.length * LETTER_WIDTH + BREATHING_ROOM;
  const left = x - { left: width, centre: width / 2, right: 0 }[side];
  return {
    left: left - 4,
    right: left + width + 4,
    top: y - HALF_HEIGHT,
    bottom: y + HALF_HEIGHT,
  };
}

/** A town's name goes on whichever side is land, to leave the water clear. */
function landward(view: RestingView, town: Label): Label {
  const { left, right, top, bottom } = boxOf(view, town);
  const middle = unproject(view, { x: (left + right) / 2, y: (top + bottom) / 2 });
  return isLand(middle) ? town : { ...town, side: "left" };
}

/** Saved points, then ports by size, then depths, each where it has room. */
export function* placeLabels(
  view: RestingView,
  { points, depth }: Pick<Shapes, "points" | "depth">,
  nameDepth: (metres: number) => string,
  covered: Box[],
): Work<Label[]> {
  const visible = intersect(view.bounds, REGION);
  if (!visible) return [];
  const placed: { label: Label; box: Box }[] = [];

  function place(label: Label): void {
    const box = boxOf(view, label);
    const alike = placed.filter((other) => other.label.kind === label.kind);
    const repeats = (other: (typeof placed)[number]): boolean =>
      label.kind === "depth" &&
      other.label.text === label.text &&
      Math.hypot(other.box.left - box.left, other.box.top - box.top) < DEPTH_LABELS_APART;
    if (alike.length === MOST[label.kind] || alike.some(repeats)) return;
    if (box.left < 0 || box.right > view.screen.width) return;
    if (covered.some((other) => overlap(other, box))) return;
    if (!placed.some((other) => overlap(other.box, box))) placed.push({ label, box });
  }

  const saved = (points?.features ?? []).map(({ geometry, properties }) => ({
    ...positionOf(geometry as Point),
    name: String(properties?.name),
  }));
  for (const { name, ...position } of saved
    .filter((point) => contains(visible, point))
    .slice(0, MOST_TRIED)) {
    place({
      kind: "point",
      text: name,
      position,
      side: position.lon > view.camera.lon ? "left" : "right",
    });
  }
  yield;
  for (const { name, ...position } of towns
    .filter((town) => contains(visible, town))
    .slice(0, MOST_TRIED)) {
    place(landward(view, { kind: "town", text: name, position, side: "right" }));
  }
  const depthLines =
    view.camera.zoom < DEPTH_LABELS_FROM_ZOOM ? [] : (depth?.features.slice(0, MOST_TRIED) ?? []);
  // Nearest the middle first, where the eye is.
  const offCentre = ({ lat, lon }: Position): number =>
    Math.hypot(lat - view.camera.lat, lon - view.camera.lon);
  for (const { geometry, properties } of depthLines) {
    yield;
    const text = nameDepth(properties?.depthM);
    const along = (geometry as LineString).coordinates
      .map(([lon, lat]) => ({ lat, lon }))
      .filter((position) => contains(visible, position));
    const spread = along.filter((_, index) => index % Math.ceil(along.length / 12) === 0);
    for (const position of spread.sort((a, b) => offCentre(a) - offCentre(b))) {
      place({ kind: "depth", text, position, side: "centre" });
    }
  }
  return placed.map(({ label }) => label);
}
