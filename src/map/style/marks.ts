import type { ExpressionSpecification } from "maplibre-gl";
import { EARLIER_BREAK_DAYS } from "../lines";
import type { ShapeKind } from "../oceanMap";
import type { StyleLayer } from "./types";

// Marks lie on the data's colours, which are the same in both themes. Each is cased in white or
// ink, so that it shows on any of them.
export const INK = "#10161D";
const CASING = "#FFFFFF";
const ALERT = "#D6149B";
const SAVED = "#FFC400";
const BOAT = "#0A6CFF";
const STALE = "#8A94A1";
const ROUTE = "#FF9EE8";
const CLEAR = "rgba(0, 0, 0, 0)";

type Colour = string | ExpressionSpecification;
type Width = number | ExpressionSpecification;

function line(id: string, colour: Colour, width: Width, paint = {}): StyleLayer {
  return {
    id,
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": colour, "line-width": width, ...paint },
  };
}

function dot(id: string, radius: Width, fill: Colour, stroke: string, width: Width): StyleLayer {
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

const flagged = (name: string): ExpressionSpecification => ["to-boolean", ["get", name]];

const only = (filter: ExpressionSpecification, layer: StyleLayer): StyleLayer => ({
  ...layer,
  filter,
});

const BOAT_COLOUR: Colour = ["case", flagged("stale"), STALE, BOAT];

export const MARK_LAYERS: Record<ShapeKind, StyleLayer[]> = {
  depth: [
    line("depth-casing", INK, 2.4, { "line-opacity": 0.3 }),
    line("depth", CASING, 1.2, { "line-dasharray": [3, 3] }),
  ],
  earlierBreaks: [
    line("earlier-breaks", INK, 1.4, {
      "line-opacity": [
        "interpolate",
        ["linear"],
        ["get", "daysAgo"],
        1,
        0.55,
        EARLIER_BREAK_DAYS,
        0.2,
      ],
    }),
  ],
  breaks: [
    line("breaks-casing", CASING, byStrength(2.2), { "line-opacity": 0.75 }),
    line("breaks", INK, byStrength(0.4)),
  ],
  arrows: [
    line("arrows-casing", CASING, 3.8, { "line-opacity": ["*", 0.8, ["get", "opacity"]] }),
    line("arrows", INK, 1.7, { "line-opacity": ["get", "opacity"] }),
  ],
  area: [
    only(["==", ["geometry-type"], "Polygon"], {
      id: "area-fill",
      type: "fill",
      paint: {
        "fill-color": ALERT,
        "fill-opacity": ["case", flagged("rough"), 0, flagged("faint"), 0.1, 0.3],
      },
    }),
    line("area-casing", CASING, ["case", flagged("faint"), 3, 6], {
      "line-opacity": ["case", flagged("rough"), 0.3, 1],
    }),
    only(["!", flagged("rough")], line("area", ALERT, ["case", flagged("faint"), 2, 3])),
    only(flagged("rough"), line("area-rough", ALERT, 1.5, { "line-dasharray": [3, 3] })),
    dot("area-point", 7, ALERT, CASING, 2),
  ],
  rings: [
    line("rings-casing", INK, 2.6, { "line-opacity": 0.35 }),
    line("rings", CASING, 1.2),
    dot("home-port", 5, CASING, INK, 4),
  ],
  trail: [line("trail-casing", CASING, 4.5, { "line-opacity": 0.8 }), line("trail", BOAT, 2)],
  route: [
    line("route-casing", INK, 6),
    line("route", ROUTE, 3, { "line-dasharray": [2, 2] }),
    dot("target", 7, ROUTE, INK, 3),
  ],
  points: [
    dot(
      "points",
      smallerFromAfar(6),
      ["to-color", ["coalesce", ["get", "colour"], SAVED]],
      INK,
      smallerFromAfar(2),
    ),
  ],
  selection: [
    line("selected-break-casing", INK, 7),
    line("selected-break", CASING, 3.5),
    dot("selection-casing", 9, CLEAR, INK, 6),
    dot("selection", 10.5, CLEAR, CASING, 3),
  ],
  boat: [
    line("heading-rim", INK, 8),
    line("heading-casing", CASING, 5.5),
    line("heading", BOAT_COLOUR, 2.5),
    only(["==", ["geometry-type"], "Polygon"], {
      id: "hull",
      type: "fill",
      paint: { "fill-color": BOAT_COLOUR },
    }),
    dot("boat-rim", 12, INK, INK, 0),
    dot("boat", 7, BOAT_COLOUR, CASING, 3),
  ],
};
