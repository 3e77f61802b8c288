import { proxy, ref } from "valtio/vanilla";
import type { Catalog, PublishedGrid } from "@/ocean/api/layers";
import { useStore } from "@/platform/stores";
import { emptyHolding, type Holding } from "./holding";
import { GRID_KEYS, type GridKey } from "./keys";

/** What the phone holds and what the server offers. Each change replaces it whole. */
export type Inventory = {
  holdings: Record<GridKey, Holding>;
  /** Null until a server has answered. */
  catalog: Catalog | null;
  bundledRelief: Pick<PublishedGrid, "checksum" | "resolutionDeg"> | null;
};

const holdings = Object.fromEntries(GRID_KEYS.map((key) => [key, emptyHolding(key)]));

const store = proxy({
  inventory: ref({ holdings, catalog: null, bundledRelief: null } as Inventory),
});

export function getInventory(): Inventory {
  return store.inventory;
}

export function useInventory(): Inventory {
  return useStore(store).inventory;
}

export function setInventory(changes: Partial<Inventory>): void {
  store.inventory = ref({ ...store.inventory, ...changes });
}

export function setHolding(holding: Holding): void {
  setInventory({ holdings: { ...store.inventory.holdings, [holding.id]: holding } });
}
