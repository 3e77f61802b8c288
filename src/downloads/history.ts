import { useEffect, useMemo, useState } from "react";
import type { Grid } from "@/ocean/grid/open";
import { log } from "@/platform/logger";
import { openStored } from "./gridFiles";
import { useHeldGrids } from "./heldGrids";
import type { StoredGrid } from "./holding";
import { useInventory } from "./inventory";
import type { GridKey } from "./keys";
import { changeHolding } from "./ledger";

// A day that leaves its holding takes its bytes with it.
const openedDays = new WeakMap<StoredGrid, Grid>();

async function openDay(key: GridKey, day: StoredGrid): Promise<[StoredGrid, Grid | null]> {
  const grid = openedDays.get(day) ?? (await openStored(day));
  if (grid) openedDays.set(day, grid);
  // Forgetting a damaged day lets the next refresh fetch it again.
  else await changeHolding(key, ({ earlier }) => ({ earlier: earlier.filter((d) => d !== day) }));
  return [day, grid];
}

/** The last seven days on the phone, oldest first. The earlier ones follow a moment after the latest. */
export function useHistoryGrids(layerId: "sst" | "chl"): Grid[] {
  const { earlier } = useInventory().holdings[layerId];
  const latest = useHeldGrids()[layerId];
  const [opened, setOpened] = useState<Map<StoredGrid, Grid | null>>();

  useEffect(() => {
    if (earlier.length === 0) return;
    let current = true;
    Promise.all(earlier.map((day) => openDay(layerId, day))).then(
      (days) => current && setOpened(new Map(days)),
      (error) => log.warn(`Opening ${layerId} history`, error),
    );
    return () => void (current = false);
  }, [layerId, earlier]);

  return useMemo(
    () => [...earlier.map((day) => opened?.get(day)), latest].flatMap((grid) => grid ?? []),
    [earlier, opened, latest],
  );
}
