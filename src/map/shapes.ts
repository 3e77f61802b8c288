import type { FeatureCollection, GeoJsonProperties, Geometry, LineString, Point } from "geojson";
import { proxy, ref } from "valtio/vanilla";
import type { Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";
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

/** Replaces all shapes of one kind. Saved points carry the properties `id` and `name`. */
export function showShapes(kind: ShapeKind, collection: FeatureCollection): void {
  shapes[kind] = ref(collection);
}

export function useShapes(): Shapes {
  return useStore(shapes);
}
