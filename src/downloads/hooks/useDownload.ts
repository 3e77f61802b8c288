import { useNow } from "@/platform/clock";
import { useStore } from "@/platform/stores";
import { usePreferences } from "@/preferences/preferences";
import { activity } from "../activity";
import { useHeldGrids } from "../heldGrids";
import { useInventory } from "../inventory";
import { GRID_KEYS, type GridKey } from "../keys";
import { describeDownload, type Download, type Situation } from "../status";

function useSituation(): Situation {
  return {
    inventory: useInventory(),
    grids: useHeldGrids(),
    activity: useStore(activity),
    wifiOnly: usePreferences().wifiOnly,
    now: useNow(),
  };
}

export function useDownload(key: GridKey): Download {
  return describeDownload(key, useSituation());
}

export function useEveryDownload(): Download[] {
  const situation = useSituation();
  return GRID_KEYS.map((key) => describeDownload(key, situation));
}
