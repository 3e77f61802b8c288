import type { XY } from "@/ocean/grid/geometry";
import type { LonLat } from "@/ocean/grid/types";
import { crossesLand, landMask, seaCellsOutward } from "@/ocean/land";
import { KM_PER_DEGREE } from "@/ocean/measures";
import { RADIANS } from "@/ocean/mercator";
import { placeOf } from "@/ocean/probe";
import type { Bounds, Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";

/** The sea that a boat can run to. Its places are in kilometres east and north of the origin. */
export type Reach = {
  km: number;
  bounds: Bounds;
  /** The nearest open sea: the origin itself, a little off a port, or the mouth of its gulf. */
  start: XY;
  toPlane(point: LonLat): XY;
  toPosition(place: XY): Position;
  boundsAround(place: XY, km: number): Bounds;
  /** By way of the start. */
  kmTo(place: XY): number;
  /** Quick, but blind to islets. */
  mayHold(place: XY): boolean;
  /** Whether the straight line from the start is all at sea. */
  isClear(place: XY): boolean;
};

const ORIGIN = { x: 0, y: 0 };

/** Open sea has no land within its offing, and none for this far in so many of sixteen directions. */
const OFFING_KM = 3;
const OPEN_KM = 60;
const OPEN_DIRECTIONS = 5;
const TRIED_EVERY_KM = 2;
const RAYS = 720;

/** Land in cells of 1 km, with the origin at the middle one's centre. */
type Chart = Pick<Reach, "toPosition"> & { land: Uint8Array; radius: number; side: number };

function kmToLand({ land, radius, side }: Chart, from: XY, angle: number, most: number): number {
  const east = Math.cos(angle);
  const north = Math.sin(angle);
  let column = radius + from.x + 0.5;
  let row = radius - from.y + 0.5;
  for (let km = 0; km < most && column >= 0 && column < side; km++) {
    if (land[(row | 0) * side + (column | 0)]) return km;
    column += east;
    row -= north;
  }
  return Infinity;
}

function isOpenSea(chart: Chart, place: XY): boolean {
  const open = [];
  for (let turn = 0; turn < 16; turn++) {
    const angle = (turn * Math.PI) / 8;
    const km = kmToLand(chart, place, angle, OPEN_KM);
    if (km < OFFING_KM) return false;
    if (km > OPEN_KM) open.push(angle);
  }
  if (open.length < OPEN_DIRECTIONS) return false;
  // The cells miss islets, and the sand bar that closes a lagoon.
  const clear = open.filter((angle) => {
    const end = { x: place.x + OPEN_KM * Math.cos(angle), y: place.y + OPEN_KM * Math.sin(angle) };
    return !crossesLand(chart.toPosition(place), chart.toPosition(end));
  });
  return clear.length >= OPEN_DIRECTIONS;
}

function* nearestOpenSea(chart: Chart): Work<XY> {
  const { land, radius, side } = chart;
  for (const cells of seaCellsOutward(land)) {
    for (const cell of cells) {
      const x = (cell % side) - radius;
      const y = radius - Math.floor(cell / side);
      const isTried = x % TRIED_EVERY_KM === 0 && y % TRIED_EVERY_KM === 0;
      if (isTried && isOpenSea(chart, { x, y })) return { x, y };
    }
    yield;
  }
  return ORIGIN;
}

export function* reachFrom(origin: Position, reachKm: number): Work<Reach> {
  const kmPerLon = KM_PER_DEGREE * Math.cos(origin.lat * RADIANS);
  const toPosition = ({ x, y }: XY): Position => ({
    lat: origin.lat + y / KM_PER_DEGREE,
    lon: origin.lon + x / kmPerLon,
  });
  const boundsAround = ({ x, y }: XY, km: number): Bounds => {
    const [low, high] = [-km, km].map((offset) => toPosition({ x: x + offset, y: y + offset }));
    return { west: low.lon, south: low.lat, east: high.lon, north: high.lat };
  };

  const radius = Math.ceil(Math.max(reachKm, 2 * OPEN_KM));
  const side = 2 * radius + 1;
  const cell = { cellWidth: 1 / kmPerLon, cellHeight: 1 / KM_PER_DEGREE };
  const land = landMask({ ...boundsAround(ORIGIN, side / 2), ...cell, width: side, height: side });
  const chart = { land, radius, side, toPosition };
  const start = yield* nearestOpenSea(chart);

  const startKm = Math.hypot(start.x, start.y);
  const clearKm = new Float32Array(RAYS + 1);
  return {
    km: reachKm,
    bounds: boundsAround(ORIGIN, reachKm),
    boundsAround,
    start,
    toPosition,
    toPlane: (point) => ({
      x: (point[0] - origin.lon) * kmPerLon,
      y: (point[1] - origin.lat) * KM_PER_DEGREE,
    }),
    kmTo: ({ x, y }) => startKm + Math.hypot(x - start.x, y - start.y),
    mayHold({ x, y }) {
      const km = Math.hypot(x - start.x, y - start.y);
      if (startKm + km > reachKm) return false;
      const ray = Math.round((Math.atan2(y - start.y, x - start.x) * RAYS) / (2 * Math.PI));
      clearKm[ray + RAYS / 2] ||= kmToLand(chart, start, (ray * 2 * Math.PI) / RAYS, reachKm);
      return km < clearKm[ray + RAYS / 2];
    },
    isClear: (place) =>
      placeOf(toPosition(place)) === "sea" && !crossesLand(toPosition(start), toPosition(place)),
  };
}
