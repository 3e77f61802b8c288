import type { FeatureCollection } from "geojson";
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  ImageSourceSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
} from "maplibre-gl";

type Sourceless<T> = T extends unknown ? Omit<T, "source"> : never;

export type StyleLayer = Sourceless<
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
>;

export type ImageSource = ImageSourceSpecification & { url: string };

type PartSource =
  ImageSource | { type: "geojson"; data: FeatureCollection } | { type: "vector"; url: string };

/** A source and the layers drawn from it, as style-spec data that both map libraries take. */
export type StylePart = {
  id: string;
  source: PartSource | null;
  layers: StyleLayer[];
  /** Its source never changes and comes with the style, which a phone reads off its main thread. */
  inStyle?: boolean;
};
