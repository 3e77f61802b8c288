import { proxy, ref } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";
import type { Grid } from "@/ocean/grid/reader";
import { useStore } from "@/platform/stores";
import type { GridKey } from "./keys";

/** The days that can be drawn and probed now, newest first. Read them through `water`. */
export type OpenGrids = Partial<Record<GridKey, Grid[]>>;

const store = proxy({ grids: ref<OpenGrids>({}) });

export function getOpenGrids(): OpenGrids {
  return store.grids;
}

export function useOpenGrids(): OpenGrids {
  return useStore(store).grids;
}

export function setOpenGrids(grids: OpenGrids): void {
  store.grids = ref(grids);
}

export function onOpenGridsChange(listener: () => void): () => void {
  return subscribeKey(store, "grids", listener);
}

export function useHoldsSimulated(): boolean {
  return Object.values(useOpenGrids()).some(([{ info }]) => info.simulated);
}
