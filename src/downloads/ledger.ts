import type { Grid } from "@/ocean/grid/open";
import { listFiles } from "@/platform/files/folder";
import { log } from "@/platform/logger";
import { defineTable, save } from "@/platform/repository/tables";
import { createTurns } from "@/platform/turns";
import { openStored, removeStrayFiles } from "./gridFiles";
import { holdGrid } from "./heldGrids";
import type { Holding } from "./holding";
import { getInventory, setHolding } from "./inventory";
import type { GridKey } from "./keys";

const table = defineTable<Holding>("grids");

const inTurn = createTurns();

function tidy(): Promise<void> {
  return removeStrayFiles(getInventory()).catch((error) => log.warn("Tidying grids", error));
}

export function tidyFiles(): Promise<void> {
  return inTurn(tidy);
}

/**
 * The one way that a holding changes. Files are named for their content and the row says which
 * count, so saving it is the swap: an old file goes only once the row no longer names it.
 * `opened` is the new latest grid, if the change brings one.
 */
export function changeHolding(
  key: GridKey,
  change: (holding: Holding) => Partial<Holding>,
  opened: Grid | null = null,
): Promise<void> {
  return inTurn(async () => {
    const before = getInventory().holdings[key];
    const after = { ...before, ...change(before) };
    await save(table.put([after]));
    setHolding(after);
    if (after.latest !== before.latest) holdGrid(key, opened);
    await tidy();
  });
}

async function restoreHolding(saved: Holding, onDisk: string[]): Promise<void> {
  const holding = {
    ...saved,
    earlier: saved.earlier.filter((day) => onDisk.includes(day.fileUri)),
  };
  setHolding(holding);
  const opened = holding.latest && (await openStored(holding.latest));
  if (!opened) setHolding({ ...holding, latest: null });
  holdGrid(holding.id, opened);
}

export function restoreHoldings(): Promise<void> {
  return inTurn(async () => {
    const [saved, onDisk] = await Promise.all([table.all(), listFiles()]);
    // A file that can't be read just now stays on record, and does not hold back the others.
    const warn = (error: unknown): void => log.warn("Opening a grid", error);
    await Promise.all(saved.map((holding) => restoreHolding(holding, onDisk).catch(warn)));
  });
}
