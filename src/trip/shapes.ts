import type { FeatureCollection } from "geojson";
import type { Fix } from "@/boat/fix";
import { pointsPerDegree } from "@/map/projection";
import { collectionOf, lineThrough, pointAt } from "@/map/shapes";
import { RADIANS } from "@/ocean/mercator";
import type { Position } from "@/ocean/region";

/** In screen points: to starboard, and ahead. */
const HULL = [
  [0, 14],
  [9, -10],
  [0, -5],
  [-9, -10],
  [0, 14],
];
const COURSE_LINE = [
  [0, 14],
  [0, 48],
];

/** An arrow along its course, of one size at any zoom. With no course, a dot. */
export function boatShapes({ lat, lon, course }: Fix, zoom: number): FeatureCollection {
  if (course === null) return collectionOf({ geometry: pointAt({ lat, lon }) });
  const [sin, cos] = [Math.sin(course * RADIANS), Math.cos(course * RADIANS)];
  const degrees = 1 / pointsPerDegree(zoom);
  const onMap = ([right, ahead]: number[]): number[] => [
    lon + (ahead * sin + right * cos) * degrees,
    lat + (ahead * cos - right * sin) * degrees * Math.cos(lat * RADIANS),
  ];
  return collectionOf(
    { geometry: lineThrough(COURSE_LINE.map(onMap)) },
    { geometry: { type: "Polygon", coordinates: [HULL.map(onMap)] } },
  );
}

export function routeShapes(from: Position | null, to: Position): FeatureCollection {
  const ends = from && [from, to].map(({ lon, lat }) => [lon, lat]);
  return collectionOf(
    { geometry: pointAt(to) },
    ...(ends ? [{ geometry: lineThrough(ends) }] : []),
  );
}
