import {
  CircleLayer,
  FillLayer,
  ImageSource,
  LineLayer,
  RasterLayer,
  ShapeSource,
  VectorSource,
} from "@rnmapbox/maps";
import {
  memo,
  useEffect,
  useState,
  type ElementType,
  type ReactElement,
  type ReactNode,
} from "react";
import { ceilingOf } from "../style/describeMap";
import type { ImageSource as Image, StylePart } from "../style/types";

const LAYER_VIEWS: Record<string, ElementType> = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  raster: RasterLayer,
};

const camelCase = (name: string): string =>
  name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

function layersOf(part: StylePart, suffix = ""): ReactElement[] {
  return part.layers.map((layer) => {
    const Layer = LAYER_VIEWS[layer.type];
    const properties = Object.entries({ ...layer.layout, ...layer.paint });
    return (
      <Layer
        key={layer.id}
        id={layer.id + suffix}
        sourceID={part.id + suffix}
        belowLayerID={ceilingOf(part)}
        sourceLayerID={layer["source-layer"]}
        minZoomLevel={layer.minzoom}
        filter={layer.filter}
        style={Object.fromEntries(properties.map(([name, value]) => [camelCase(name), value]))}
      />
    );
  });
}

/** Mapbox has no event for a loaded image; a local file takes a few frames. */
const IMAGE_LOAD_MS = 200;

const cornersOf = (image: Image): string => `@${image.coordinates.join()}`;

/**
 * Mapbox moves a source's corners at once but loads its image later, which would show the old
 * picture in the wrong place. So new corners get a new source, and the old one lingers beneath it.
 */
function PictureSources({ part, image }: { part: StylePart; image: Image }): ReactNode {
  const [loaded, setLoaded] = useState(image);
  useEffect(() => {
    const timer = setTimeout(() => setLoaded(image), IMAGE_LOAD_MS);
    return () => clearTimeout(timer);
  }, [image]);

  return (cornersOf(loaded) === cornersOf(image) ? [image] : [loaded, image]).map((each) => (
    <ImageSource
      key={cornersOf(each)}
      id={part.id + cornersOf(each)}
      url={each.url}
      coordinates={each.coordinates}
    >
      {layersOf(part, cornersOf(each))}
    </ImageSource>
  ));
}

function Part({ part }: { part: StylePart }): ReactNode {
  const { id, source } = part;
  if (part.inStyle) return layersOf(part);
  switch (source?.type) {
    case "image":
      return <PictureSources part={part} image={source} />;
    case "geojson":
      return (
        <ShapeSource id={id} shape={source.data}>
          {layersOf(part)}
        </ShapeSource>
      );
    case "vector":
      return (
        <VectorSource id={id} url={source.url}>
          {layersOf(part)}
        </VectorSource>
      );
    default:
      return null;
  }
}

const contentOf = ({ source }: StylePart): unknown =>
  source?.type === "geojson" ? source.data : source?.url;

// A ShapeSource turns its shape into text at each render, and each fix renders the map.
export const MapboxPart = memo(
  Part,
  ({ part: a }, { part: b }) =>
    contentOf(a) === contentOf(b) &&
    (a.layers === b.layers || JSON.stringify(a.layers) === JSON.stringify(b.layers)),
);
