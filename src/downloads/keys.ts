import { LAYER_IDS, type LayerId, type Variant } from "@/ocean/api/layers";
import { comesCut } from "@/ocean/cuts";
import type { Grid } from "@/ocean/grid/reader";
import { LAYERS, type BreakLayer } from "@/ocean/layers";

export type GridKey = LayerId | `${BreakLayer}-high`;

/** Everything that can be downloaded and deleted on its own, in the order that screens list it. */
export const GRID_KEYS = LAYER_IDS.flatMap((id) =>
  LAYERS[id].variants.map((variant) => gridKey(id, variant)),
);

export function gridKey(layerId: LayerId, variant: Variant): GridKey {
  return (variant === "high" ? `${layerId}-high` : layerId) as GridKey;
}

export function layerOf(key: GridKey): LayerId {
  return key.replace("-high", "") as LayerId;
}

export function variantOf(key: GridKey): Variant {
  return key.endsWith("-high") ? "high" : "standard";
}

/** These come at the first start, keep a week of history, and make a phone ready for a trip. */
export function isEssential(key: GridKey): boolean {
  return LAYERS[layerOf(key)].history && variantOf(key) === "standard";
}

export function isForecast(key: GridKey): boolean {
  return LAYERS[layerOf(key)].forecast === true;
}

/** With a home port, it comes cut to that area. */
export function followsHome(key: GridKey): boolean {
  return comesCut(layerOf(key), variantOf(key));
}

/** What choosing a home port brings. */
export const HOME_KEYS = GRID_KEYS.filter((key) => isEssential(key) || followsHome(key));

export function keyOfGrid({ info }: Grid): GridKey {
  return gridKey(info.layerId, info.variant);
}
