import type { LayerId, Variant } from "@/ocean/api/layers";

/** Everything that can be downloaded and deleted on its own, in the order that screens list it. */
export const GRID_KEYS = [
  "sst",
  "sst-high",
  "chl",
  "chl-high",
  "currents",
  "sla",
  "thermocline",
  "bathy",
] as const;

export type GridKey = (typeof GRID_KEYS)[number];

export function gridKey(layerId: LayerId, variant: Variant): GridKey {
  return (variant === "high" ? `${layerId}-high` : layerId) as GridKey;
}

export function layerOf(key: GridKey): LayerId {
  return key.replace("-high", "") as LayerId;
}

export function variantOf(key: GridKey): Variant {
  return key.endsWith("-high") ? "high" : "standard";
}
