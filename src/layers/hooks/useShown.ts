import { useCallback, useMemo } from "react";
import { useOpenGrids, type OpenGrids } from "@/downloads/openGrids";
import type { LayerId } from "@/ocean/api/layers";
import { daysBetween } from "@/ocean/calendar";
import type { Grid } from "@/ocean/grid/reader";
import type { Bounds } from "@/ocean/region";
import { useWork } from "@/platform/useWork";
import { summarize, type Summary } from "@/water/summary";
import { weekOf, type Water, type WaterDay } from "@/water/water";
import { useChoices, type Choices } from "../choices";
import { useMoment, type MapMoment } from "../moment";
import { shownOf, type Shown } from "../shown";
import { timelineOf, type Timeline } from "../timeline";

// Worked out once for all the components that ask, so that they hold the very same waters.
let last: { open: OpenGrids; choices: Choices; moment: MapMoment; shown: Shown } | undefined;

function currentShown(open: OpenGrids, choices: Choices, moment: MapMoment): Shown {
  if (last?.open !== open || last.choices !== choices || last.moment !== moment) {
    last = { open, choices, moment, shown: shownOf(open, choices, moment, last?.shown) };
  }
  return last.shown;
}

export function useShown(): Shown {
  return currentShown(useOpenGrids(), useChoices(), useMoment());
}

export function useWater(layerId: LayerId): Water {
  return useShown().waters[layerId];
}

export function useTimeline(): Timeline | null {
  const [open, shown, { now }] = [useOpenGrids(), useShown(), useMoment()];
  return useMemo(() => timelineOf(open, shown, now), [open, shown, now]);
}

const newestFirst = (a: Grid, b: Grid): number => daysBetween(a.info.dataDate!, b.info.dataDate!);

/** Whatever the map shows, HD answers on each day for which it is held. */
export function useWeek(layerId: LayerId): WaterDay[] {
  const open = useOpenGrids();
  return useMemo(
    () =>
      weekOf(open, layerId, { onMap: "high" }).map(({ day, water }) => ({
        day,
        water: { ...water, grids: [...water.grids].sort(newestFirst) },
      })),
    [open, layerId],
  );
}

/** Counts every source cell, as figures that the user reads must. Null until the first count ends. */
export function useSummary(water: Water, bounds: Bounds): Summary | null {
  return useWork(useCallback(() => summarize(water, bounds, { exact: true }), [water, bounds]));
}
