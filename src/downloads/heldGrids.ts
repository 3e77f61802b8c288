import { proxy, ref } from "valtio/vanilla";
import type { Grid } from "@/ocean/grid/open";
import { useStore } from "@/platform/stores";
import type { GridKey } from "./keys";

/** The opened grids that can be drawn and probed now, stale ones included. */
export type HeldGrids = Partial<Record<GridKey, Grid>>;

const store = proxy({ grids: ref<HeldGrids>({}) });
const bundled: HeldGrids = {};

export function getHeldGrids(): HeldGrids {
  return store.grids;
}

export function useHeldGrids(): HeldGrids {
  return useStore(store).grids;
}

export function useHoldsSimulated(): boolean {
  return Object.values(useHeldGrids()).some(({ info }) => info.simulated);
}

/** With null, the key falls back to its bundled grid or to none. */
export function holdGrid(key: GridKey, downloaded: Grid | null): void {
  const { [key]: before, ...others } = getHeldGrids();
  const grid = downloaded ?? bundled[key];
  if (grid !== before) store.grids = ref(grid ? { ...others, [key]: grid } : others);
}

export function holdBundledRelief(relief: Grid): void {
  bundled.bathy = relief;
  holdGrid("bathy", null);
}
