import type { ExpressionSpecification } from "maplibre-gl";
import type { ShapeKind } from "../oceanMap";
import type { StyleLayer } from "./types";

// Marks lie on the data's colours, which are the same in both themes. Each is cased in white or
// ink, so that it shows on any of them.
export const INK = "#10161D";
export const CASING = "#FFFFFF";
const ALERT = "#D6149B";
const SAVED = "#FFC400";
const BOAT = "#0A6CFF";

type Width = number | ExpressionSpecification;

function line(id: string, colour: string, width: Width, paint = {}): StyleLayer {
  return {
    id,
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": colour, "line-width": width, ...paint },
  };
}

function dot(id: string, radius: Width, fill: string, stroke: string, width: Width): StyleLayer {
  return {
    id,
    type: "circle",
    filter: ["==", ["geometry-type"], "Point"],
    paint: {
      "circle-radius": radius,
      "circle-color": fill,
      "circle-stroke-color": stroke,
      "circle-stroke-width": width,
    },
  };
}

const byStrength = (base: number): Width => ["+", base, ["*", 0.6, ["get", "strength"]]];

const smallerFromAfar = (size: number): Width => [
  "interpolate",
  ["linear"],
  ["zoom"],
  4,
  size / 2,
  7,
  size,
];

export const MARK_LAYERS: Record<ShapeKind, StyleLayer[]> = {
  depth: [
    line("depth-casing", INK, 2.4, { "line-opacity": 0.3 }),
    line("depth", CASING, 1.2, { "line-dasharray": [3, 3] }),
  ],
  breaks: [
    line("breaks-casing", CASING, byStrength(2.2), { "line-opacity": 0.75 }),
    line("breaks", INK, byStrength(0.4)),
  ],
  area: [
    { id: "area-fill", type: "fill", paint: { "fill-color": ALERT, "fill-opacity": 0.3 } },
    line("area-casing", CASING, 6),
    line("area", ALERT, 3),
  ],
  points: [dot("points", smallerFromAfar(6), SAVED, INK, smallerFromAfar(2))],
  boat: [dot("boat", 7, BOAT, CASING, 3)],
  selection: [
    line("selected-break-casing", INK, 7),
    line("selected-break", CASING, 3.5),
    dot("selection-casing", 9, "rgba(0, 0, 0, 0)", INK, 6),
    dot("selection", 10.5, "rgba(0, 0, 0, 0)", CASING, 3),
  ],
};
