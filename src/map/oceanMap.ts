import type { FeatureCollection } from "geojson";
import type { LayerPictures } from "@/layers/drawing/types";
import type { Position } from "@/ocean/region";

export type Camera = Position & { zoom: number };

/** Bottom first. Land is drawn between the two lists. */
export const SEA_SHAPES = ["depth", "earlierBreaks", "breaks", "arrows"] as const;
export const MARK_SHAPES = [
  "area",
  "rings",
  "trail",
  "route",
  "points",
  "selection",
  "boat",
] as const;
export const SHAPE_KINDS = [...SEA_SHAPES, ...MARK_SHAPES];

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
  /** The user is dragging the map. */
  onDrag: Listen<void>;
  /** At every frame of a movement. */
  onMove: Listen<Camera>;
}
