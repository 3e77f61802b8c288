import type { LayerId, Variant } from "./api/layers";
import { LAYERS } from "./layers";
import type { Bounds } from "./region";

/** Whether an area gets its own cut of a grid. Standard days are small, and show beyond the area. */
export function comesCut(layerId: LayerId, variant: Variant): boolean {
  const { dated, forecast = false } = LAYERS[layerId];
  return variant === "high" || forecast || !dated;
}

export function inWholeDegrees({ west, south, east, north }: Bounds): Bounds {
  return {
    west: Math.floor(west),
    south: Math.floor(south),
    east: Math.ceil(east),
    north: Math.ceil(north),
  };
}

/** As `?area=` takes it. */
export function writeArea({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join();
}

export function readArea(text: string): Bounds {
  const [west, south, east, north] = text.split(",").map(Number);
  return { west, south, east, north };
}
