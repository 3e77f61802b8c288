import type { FeatureCollection } from "geojson";
import type { LayerPictures } from "@/layers/drawing/types";
import type { Position } from "@/ocean/region";

export type Camera = Position & { zoom: number };

export const SHAPE_KINDS = ["depth", "breaks", "area", "points", "boat", "selection"] as const;

export type ShapeKind = (typeof SHAPE_KINDS)[number];

type Listen<T> = (listener: (event: T) => void) => () => void;

/** All that the app asks of a map library. */
export interface OceanMap {
  setLayer(pictures: LayerPictures | null): void;
  setOverlay(pictures: LayerPictures | null, opacity: number): void;
  /** The "My water" picture, above both. */
  setMask(pictures: LayerPictures | null): void;
  setShapes(kind: ShapeKind, shapes: FeatureCollection): void;
  moveTo(camera: Camera): void;
  onTap: Listen<Position>;
  onLongPress: Listen<Position>;
  /** At every frame of a movement. */
  onMove: Listen<Camera>;
}
