import type { GeoJSONSource, ImageSource, Map as MapLibre } from "maplibre-gl";
import { ceilingOf } from "../style/describeMap";
import type { StylePart } from "../style/types";

/** Brings one part of a MapLibre map from what it last showed to what it should show now. */
export function applyPart(map: MapLibre, part: StylePart, last: StylePart | undefined): void {
  const { id, source, layers } = part;
  const shown = last?.source;
  if (source && !shown) {
    if (!part.inStyle) map.addSource(id, source);
    for (const layer of layers) map.addLayer({ ...layer, source: id }, ceilingOf(part));
  } else if (shown && !source) {
    for (const layer of layers) map.removeLayer(layer.id);
    map.removeSource(id);
  } else if (source && shown) {
    if (source.type === "image" && shown.type === "image" && source.url !== shown.url) {
      map.getSource<ImageSource>(id)?.updateImage(source);
    }
    if (source.type === "geojson" && shown.type === "geojson" && source.data !== shown.data) {
      map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
    if (layers === last.layers) return;
    for (const layer of layers) {
      for (const [name, value] of Object.entries(layer.paint ?? {}))
        map.setPaintProperty(layer.id, name, value);
    }
  }
}
