import type { Catalog } from "@/ocean/api/layers";
import { useInventory } from "../inventory";

/** The server's last answer, kept for offline use. Null until there has been one. */
export function useCatalog(): Catalog | null {
  return useInventory().catalog;
}
