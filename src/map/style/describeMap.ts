import type { LayerPictures, Picture } from "@/layers/drawing/types";
import type { Theme } from "@/preferences/theme";
import { MARK_SHAPES, SEA_SHAPES, type ShapeKind } from "../oceanMap";
import { NO_SHAPES, type Shapes } from "../shapes";
import { MARK_LAYERS } from "./marks";
import { landParts, seaPart } from "./scenery";
import type { ImageSource, StylePart } from "./types";
import type { StyleSpecification } from "maplibre-gl";

export type Scene = Record<"layer" | "overlay" | "mask", LayerPictures | null> & {
  opacity: number;
  shapes: Shapes;
};

function imageSource({ url, bounds: { west, south, east, north } }: Picture): ImageSource {
  return {
    type: "image",
    url,
    coordinates: [
      [west, north],
      [east, north],
      [east, south],
      [west, south],
    ],
  };
}

function pictureParts(
  name: string,
  pictures: LayerPictures | null,
  theme: Theme,
  opacity = 1,
): StylePart[] {
  return (["backdrop", "detail"] as const).map((kind) => {
    const id = `${name}-${kind}`;
    const picture = pictures?.[kind];
    const paint = {
      "raster-opacity": opacity,
      "raster-brightness-max": theme.seaBrightness,
      "raster-fade-duration": 0,
      // Smoothing would fade the rim of the backdrop's hole into a seam.
      "raster-resampling": kind === "backdrop" ? "nearest" : "linear",
    } as const;
    return {
      id,
      source: picture ? imageSource(picture) : null,
      layers: [{ id, type: "raster", paint }],
    };
  });
}

/** The whole map, bottom first. The parts are always the same; one with nothing to draw has no source. */
export function describeMap(scene: Scene, theme: Theme, withStreets: boolean): StylePart[] {
  const marks = (kind: ShapeKind): StylePart => ({
    id: kind,
    source: { type: "geojson", data: scene.shapes[kind] ?? NO_SHAPES },
    layers: MARK_LAYERS[kind],
  });
  return [
    seaPart(theme),
    ...pictureParts("layer", scene.layer, theme),
    ...pictureParts("overlay", scene.overlay, theme, scene.opacity),
    ...pictureParts("mask", scene.mask, theme),
    ...SEA_SHAPES.map(marks),
    ...landParts(theme, withStreets),
    ...MARK_SHAPES.map(marks),
  ];
}

/** The hidden layer beneath which a part's layers go, whenever they are added. */
export function ceilingOf(part: StylePart): string {
  return `above-${part.id}`;
}

/** What a map starts with: no tiles, glyphs or sprites, so it loads with no network. */
export function firstStyle(parts: StylePart[]): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(
      parts.filter(({ inStyle }) => inStyle).map(({ id, source }) => [id, source!]),
    ),
    transition: { duration: 0 },
    layers: parts.map((part) => ({
      id: ceilingOf(part),
      type: "background",
      layout: { visibility: "none" },
    })),
  };
}
