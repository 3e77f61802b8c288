import { proxy } from "valtio/vanilla";
import { revealBounds } from "@/map/reveal";
import { collectionOf, NO_SHAPES, showShapes } from "@/map/shapes";
import { openArea } from "@/ocean/api/area";
import { log } from "@/platform/logger";
import { watchTable } from "@/platform/repository/tables";
import { useStore } from "@/platform/stores";
import { alertsTable } from "./tables";

const shown = proxy<{ alertId: string | null }>({ alertId: null });
let stopFollowing: (() => void) | undefined;

export function useShownAlertId(): string | null {
  return useStore(shown).alertId;
}

export function hideArea(): void {
  stopFollowing?.();
  shown.alertId = null;
  showShapes("area", NO_SHAPES);
}

function draw(areaGeoJson: string): void {
  showShapes("area", collectionOf({ geometry: openArea(areaGeoJson).geometry }));
}

async function redraw(alertId: string): Promise<void> {
  const alert = await alertsTable.get(alertId);
  if (shown.alertId !== alertId) return;
  if (alert?.areaGeoJson) draw(alert.areaGeoJson);
  else hideArea();
}

/** The outline stays while the user probes around it, and follows an edit or a withdrawal. */
export function showArea(alertId: string, areaGeoJson: string): void {
  stopFollowing?.();
  stopFollowing = watchTable(alertsTable.name, () => void redraw(alertId).catch(log.warn));
  shown.alertId = alertId;
  draw(areaGeoJson);
  revealBounds(openArea(areaGeoJson).bounds);
}
