import type { MarkedValue, SavedPoint } from "../points";
import { symbolOf, SYMBOLS } from "../symbols";
import { escapeXml } from "./xml";

export const GPX_TYPE = "application/gpx+xml";

/** Of the `water` elements, which carry a mark's values to another phone. Plotters skip them. */
export const OWN_NAMESPACE = "urn:ocean-fishing:gpx:1";

/** JavaScript writes smaller numbers with an exponent, which the schema refuses. */
const SMALLEST_DECIMAL = 1e-6;

const decimal = (degrees: number): number => (Math.abs(degrees) < SMALLEST_DECIMAL ? 0 : degrees);

function writeWater({ layerId, value, u, v, dataDate }: MarkedValue): string {
  const attributes = Object.entries({ layer: layerId, value, u, v, date: dataDate })
    .filter(([, known]) => known !== null)
    .map(([name, known]) => `${name}="${known}"`);
  return `<ocean:water ${attributes.join(" ")}/>`;
}

function writeWaypoint(point: SavedPoint): string {
  const note = escapeXml(point.note);
  const water = point.water?.filter(({ simulated }) => !simulated).map(writeWater);
  // In the schema's order. Some plotters show `cmt` and others `desc`.
  const children = Object.entries({
    time: point.createdAt,
    name: escapeXml(point.name),
    cmt: note,
    desc: note,
    sym: SYMBOLS[symbolOf(point)].gpxName,
    extensions: water?.join(""),
  }).map(([name, content]) => (content ? `    <${name}>${content}</${name}>\n` : ""));
  return `  <wpt lat="${decimal(point.lat)}" lon="${decimal(point.lon)}">\n${children.join("")}  </wpt>\n`;
}

/** GPX 1.1. */
export function writeGpx(points: SavedPoint[]): Uint8Array {
  return new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ocean Conditions Fishing" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ocean="${OWN_NAMESPACE}">
${points.map(writeWaypoint).join("")}</gpx>
`);
}
