import type { Catalog, PublishedGrid } from "@/ocean/api/layers";
import { dayOf, EARLIER_DAYS, ESSENTIAL_KEYS, filesOf } from "./holding";
import type { Inventory } from "./inventory";
import { GRID_KEYS, layerOf, variantOf, type GridKey } from "./keys";

/** A file on the server that the phone lacks. */
export type MissingFile = PublishedGrid & { key: GridKey; isLatest: boolean };

// Two cuts of one source differ in the last digits of their cell size.
const SAME_RESOLUTION = 1.01;

function isRealDay({
  simulated,
  dataDate,
}: Pick<PublishedGrid, "simulated" | "dataDate">): boolean {
  return !simulated && dataDate !== null;
}

export function isDemo(catalog: Catalog): boolean {
  const grids = catalog.flatMap((layer) => layer.grids);
  return grids.some(({ simulated }) => simulated) && !grids.some(isRealDay);
}

function listing({ catalog }: Inventory, key: GridKey): Catalog[number] | undefined {
  return catalog?.find(({ id }) => id === layerOf(key));
}

/** The server's latest grid, unless taking it would mix simulated data with real. */
export function offeredGrid(inventory: Inventory, key: GridKey): PublishedGrid | null {
  const grid = listing(inventory, key)?.grids.find(({ variant }) => variant === variantOf(key));
  if (!grid?.simulated) return grid ?? null;
  const holdsRealData = Object.values(inventory.holdings).flatMap(filesOf).some(isRealDay);
  return isDemo(inventory.catalog ?? []) && !holdsRealData ? grid : null;
}

function isStepBack(inventory: Inventory, key: GridKey, offered: PublishedGrid): boolean {
  const { holdings, bundledRelief } = inventory;
  const { latest } = holdings[key];
  if (key !== "bathy") return latest !== null && dayOf(latest) > dayOf(offered);
  const finest = (latest ?? bundledRelief)?.resolutionDeg ?? Infinity;
  return (
    offered.checksum === bundledRelief?.checksum || offered.resolutionDeg > finest * SAME_RESOLUTION
  );
}

/** Newest first, less any day too old to be kept beside those already held. */
function offeredHistory(inventory: Inventory, key: GridKey, latest: MissingFile): MissingFile[] {
  const listed = (ESSENTIAL_KEYS.includes(key) && listing(inventory, key)?.history) || [];
  const days = new Set([...listed, ...filesOf(inventory.holdings[key])].map(dayOf));
  return [...days]
    .filter((day) => day < dayOf(latest))
    .sort()
    .slice(-EARLIER_DAYS)
    .reverse()
    .flatMap((day) => listed.find(({ dataDate }) => dataDate === day) ?? [])
    .map((file) => ({ ...latest, ...file, isLatest: false }));
}

/** What it takes to bring one grid up to date: its latest file first, then its history. */
export function missingFiles(inventory: Inventory, key: GridKey): MissingFile[] {
  const offered = offeredGrid(inventory, key);
  if (!offered || isStepBack(inventory, key, offered)) return [];
  const latest = { ...offered, key, isLatest: true };
  const holding = inventory.holdings[key];
  return [latest, ...offeredHistory(inventory, key, latest)].filter(({ checksum, isLatest }) =>
    (isLatest ? [holding.latest] : filesOf(holding)).every((held) => held?.checksum !== checksum),
  );
}

/** The files to fetch as soon as the connection allows. A grid's history waits for its latest. */
export function pendingFiles(inventory: Inventory): MissingFile[] {
  return GRID_KEYS.flatMap((key) => {
    const { wanted, setAside } = inventory.holdings[key];
    const missing = wanted ? missingFiles(inventory, key) : [];
    const next = missing[0]?.isLatest ? [missing[0]] : missing;
    return next.filter(({ checksum }) => !setAside[checksum]);
  });
}
