import { useMemo } from "react";
import { useOpenGrids, type OpenGrids } from "@/downloads/openGrids";
import type { LayerId } from "@/ocean/api/layers";
import { weekOf, type Water, type WaterDay } from "@/water/water";
import { useChoices, type Choices } from "../choices";
import { queryFor, shownOf, type Shown } from "../shown";

// Worked out once for all the components that ask, so that they hold the very same waters.
let last: { open: OpenGrids; choices: Choices; shown: Shown } | undefined;

function currentShown(open: OpenGrids, choices: Choices): Shown {
  if (last?.open !== open || last.choices !== choices) {
    last = { open, choices, shown: shownOf(open, choices, null, last?.shown) };
  }
  return last.shown;
}

export function useShown(): Shown {
  return currentShown(useOpenGrids(), useChoices());
}

export function useWater(layerId: LayerId): Water {
  return useShown().waters[layerId];
}

export function useWeek(layerId: LayerId): WaterDay[] {
  const open = useOpenGrids();
  const { onMap } = queryFor(open, useChoices(), layerId);
  return useMemo(() => weekOf(open, layerId, { onMap }), [open, layerId, onMap]);
}
