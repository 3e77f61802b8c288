import type { HeldGrids } from "@/downloads/heldGrids";
import { gridKey, type GridKey } from "@/downloads/keys";
import { daysBetween } from "@/ocean/calendar";
import type { Grid } from "@/ocean/grid/open";
import { LAYERS } from "@/ocean/layers";
import type { WaterVariable } from "./choices";

/**
 * A variable's grids, most trusted first, for breaks and "My water". The sharp one leads, unless it
 * is off the screen and has fallen days behind, as it does away from Wi-Fi.
 */
export function bestGrids(
  variable: WaterVariable,
  grids: HeldGrids,
  overlay: GridKey | null,
): Grid[] {
  const sharpKey = gridKey(variable, "high");
  const held = [grids[sharpKey], grids[variable]].filter((grid) => grid !== undefined);
  const [sharpDate, standardDate] = held.map(({ info }) => info.dataDate);
  const behind = sharpDate && standardDate ? daysBetween(sharpDate, standardDate) : 0;
  return behind > LAYERS[variable].cloudFillDays && overlay !== sharpKey ? held.reverse() : held;
}
