import type { FeatureCollection, GeoJsonProperties, Geometry, LineString, Point } from "geojson";
import { useSyncExternalStore } from "react";
import { proxy, ref, subscribe } from "valtio/vanilla";
import type { Position } from "@/ocean/region";
import type { ShapeKind } from "./oceanMap";

export type Shapes = Partial<Record<ShapeKind, FeatureCollection>>;

export function collectionOf(
  ...parts: { geometry: Geometry; properties?: GeoJsonProperties }[]
): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: parts.map((part) => ({ type: "Feature", properties: {}, ...part })),
  };
}

export function pointAt({ lat, lon }: Position): Point {
  return { type: "Point", coordinates: [lon, lat] };
}

export function lineThrough(coordinates: number[][]): LineString {
  return { type: "LineString", coordinates };
}

export function positionOf({ coordinates: [lon, lat] }: Point): Position {
  return { lat, lon };
}

export const NO_SHAPES = collectionOf();

const shapes = proxy<Shapes>({});

/**
 * Replaces all shapes of one kind. Saved points carry the properties `id`, `name`, `colour` and
 * `icon`; areas `label`, `rough` and `faint`; rings `label`; and the boat `stale`.
 */
export function showShapes(kind: ShapeKind, collection: FeatureCollection): void {
  shapes[kind] = ref(collection);
}

export function shownShapes(kind: ShapeKind): FeatureCollection {
  return shapes[kind] ?? NO_SHAPES;
}

const onChange = (changed: () => void): (() => void) => subscribe(shapes, changed, true);

/** One kind, so that the boat's moving draws nothing else again. */
export function useShapes(
  kind: ShapeKind,
  onlyIf?: (shapes: FeatureCollection) => boolean,
): FeatureCollection {
  return useSyncExternalStore(onChange, () =>
    !onlyIf || onlyIf(shownShapes(kind)) ? shownShapes(kind) : NO_SHAPES,
  );
}
