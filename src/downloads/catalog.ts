import { getJson } from "@/api/client";
import { catalogSchema, type Catalog } from "@/ocean/api/layers";
import { log } from "@/platform/logger";
import { defineTable, save } from "@/platform/repository/tables";
import { filesOf } from "./holding";
import { getInventory, setInventory } from "./inventory";
import { changeHolding } from "./ledger";
import { isDemo } from "./offers";

const CACHE_ID = "catalog";
const cache = defineTable<{ id: typeof CACHE_ID; catalog: Catalog }>("sync_state");

let asked = 0;
let answered = 0;

export async function restoreCatalog(): Promise<void> {
  setInventory({ catalog: (await cache.get(CACHE_ID))?.catalog ?? null });
}

async function dropSimulatedGrids(): Promise<void> {
  for (const holding of Object.values(getInventory().holdings)) {
    if (!filesOf(holding).some(({ simulated }) => simulated)) continue;
    await changeHolding(holding.id, ({ latest, earlier }) => ({
      latest: latest?.simulated ? null : latest,
      earlier: earlier.filter(({ simulated }) => !simulated),
    }));
  }
}

/** Rejects with an `ApiError`, and changes nothing, unless the server gives a whole catalog. */
export async function refreshCatalog(): Promise<void> {
  const turn = ++asked;
  const catalog = await getJson("/layers", catalogSchema);
  // A slow reply must not undo a later one.
  if (turn < answered) return;
  answered = turn;
  if (JSON.stringify(catalog) !== JSON.stringify(getInventory().catalog)) {
    setInventory({ catalog });
    const cached = save(cache.put([{ id: CACHE_ID, catalog }]));
    await cached.catch((error) => log.warn("Caching the catalog", error));
  }
  if (!isDemo(catalog)) await dropSimulatedGrids();
}
