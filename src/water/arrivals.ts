import { getOpenGrids, onOpenGridsChange } from "@/downloads/openGrids";
import { LAYER_IDS } from "@/ocean/api/layers";
import { waterKey, waterOf, type Water } from "./water";

/** Calls back with a variable's latest water, whatever the map shows, each time that it changes. */
export function onNewWater(listener: (water: Water) => void): () => void {
  const latest = (): Water[] => LAYER_IDS.map((layerId) => waterOf(getOpenGrids(), layerId));
  let known = latest();
  return onOpenGridsChange(() => {
    const before = known;
    known = latest();
    known.filter((water, at) => waterKey(water) !== waterKey(before[at])).forEach(listener);
  });
}
