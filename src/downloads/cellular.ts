import type { Holding } from "./holding";
import { variantOf, type GridKey } from "./keys";

/** These run to megabytes. Any relief worth downloading is a fine one. */
export function isLarge(key: GridKey): boolean {
  return key === "bathy" || variantOf(key) === "high";
}

export function mayUseCellular(holding: Holding, checksum: string, wifiOnly: boolean): boolean {
  if (wifiOnly) return holding.allowedOnCellular.includes(checksum);
  return holding.requested || !isLarge(holding.id);
}
