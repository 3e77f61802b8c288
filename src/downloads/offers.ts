import type { Catalog, PublishedGrid } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import {
  followsHome,
  GRID_KEYS,
  isEssential,
  isForecast,
  layerOf,
  variantOf,
  type GridKey,
} from "./keys";
import { dayOf, EARLIER_DAYS, filesOf, type StoredGrid } from "./records";
import type { DownloadSnapshot } from "./snapshot";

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

function listing({ catalog }: DownloadSnapshot, key: GridKey): Catalog[number] | undefined {
  return catalog?.find(({ id }) => id === layerOf(key));
}

/** Whether a server has said what it has of this grid for the present area, which may be nothing. */
export function holdsListOf(snapshot: DownloadSnapshot, key: GridKey): boolean {
  if (snapshot.area !== snapshot.catalogArea && followsHome(key)) return false;
  const listFailed = isForecast(key) && snapshot.forecastFailure !== null;
  return listFailed ? listing(snapshot, key) !== undefined : snapshot.catalog !== null;
}

/** The server's latest grid, unless taking it would mix simulated data with real. */
export function offeredGrid(snapshot: DownloadSnapshot, key: GridKey): PublishedGrid | null {
  const grid = listing(snapshot, key)?.grids.find(({ variant }) => variant === variantOf(key));
  if (!grid?.simulated) return grid ?? null;
  const holdsRealData = Object.values(snapshot.records).flatMap(filesOf).some(isRealDay);
  return isDemo(snapshot.catalog ?? []) && !holdsRealData ? grid : null;
}

function isStepBack(snapshot: DownloadSnapshot, key: GridKey, offered: PublishedGrid): boolean {
  const held = snapshot.records[key].latest;
  // A cut of other waters is no match for any file of these.
  const latest = held?.area && held.area !== offered.area ? null : held;
  if (LAYERS[layerOf(key)].dated) return latest !== null && dayOf(latest) > dayOf(offered);
  const isPartOfHeld =
    offered.area && !latest?.area && offered.resolutionDeg === latest?.resolutionDeg;
  if (isPartOfHeld) return true;
  const bundled = snapshot.bundled[key];
  const finest = latest?.resolutionDeg ?? bundled?.grid.geometry.cellHeight ?? Infinity;
  return offered.checksum === bundled?.checksum || offered.resolutionDeg > finest * SAME_RESOLUTION;
}

/** Newest first, less any day too old to be kept beside those already held. */
function offeredHistory(
  snapshot: DownloadSnapshot,
  key: GridKey,
  latest: MissingFile,
): MissingFile[] {
  const listed = (isEssential(key) ? listing(snapshot, key)?.history : latest.history) ?? [];
  const days = new Set([...listed, ...filesOf(snapshot.records[key])].map(dayOf));
  return [...days]
    .filter((day) => day < dayOf(latest))
    .sort()
    .slice(-EARLIER_DAYS)
    .reverse()
    .flatMap((day) => listed.find(({ dataDate }) => dataDate === day) ?? [])
    .map((file) => ({ ...latest, ...file, isLatest: false }));
}

/** What it takes to bring one grid up to date: its latest file first, then its history. */
export function missingFiles(snapshot: DownloadSnapshot, key: GridKey): MissingFile[] {
  const offered = offeredGrid(snapshot, key);
  if (!offered || !holdsListOf(snapshot, key) || isStepBack(snapshot, key, offered)) return [];
  const latest = { ...offered, key, isLatest: true };
  const record = snapshot.records[key];
  return [latest, ...offeredHistory(snapshot, key, latest)].filter(({ checksum, isLatest }) =>
    (isLatest ? [record.latest] : filesOf(record)).every((held) => held?.checksum !== checksum),
  );
}

/** Held files to drop: the demo's once it is over, withdrawn days, and an old area's once the new has come. */
export function obsoleteFiles(snapshot: DownloadSnapshot, key: GridKey): StoredGrid[] {
  if (!snapshot.catalog || !holdsListOf(snapshot, key)) return [];
  const demoIsOver = !isDemo(snapshot.catalog);
  const offered = offeredGrid(snapshot, key);
  const hasArrived = offered !== null && missingFiles(snapshot, key).length === 0;
  const withdrawnDates = (listing(snapshot, key)?.withdrawn ?? [])
    .filter(({ variant }) => variant === variantOf(key))
    .map(({ dataDate }) => dataDate);
  return filesOf(snapshot.records[key]).filter(
    ({ simulated, dataDate, area }) =>
      (simulated && demoIsOver) ||
      withdrawnDates.includes(dataDate) ||
      (hasArrived && area !== undefined && area !== offered.area),
  );
}

/** The files to fetch as soon as the connection allows. A grid's history waits for its latest. */
export function pendingFiles(snapshot: DownloadSnapshot): MissingFile[] {
  return GRID_KEYS.flatMap((key) => {
    const { wanted, skippedFiles } = snapshot.records[key];
    const missing = wanted ? missingFiles(snapshot, key) : [];
    const next = missing[0]?.isLatest ? [missing[0]] : missing;
    return next.filter(({ checksum }) => !skippedFiles[checksum]);
  });
}

/** A file up to this size, a fraction of one photo, may come unasked on mobile data. */
export const UNASKED_CELLULAR_BYTES = 500_000;

export function mayUseCellular(
  { records, wifiOnly }: DownloadSnapshot,
  { key, checksum, bytes, area }: MissingFile,
): boolean {
  const { allowedOnCellular, tappedFiles } = records[key];
  if (allowedOnCellular.includes(checksum)) return true;
  // The user saw what an area costs before choosing it.
  const agreed = area !== undefined || tappedFiles.includes(checksum);
  return !wifiOnly && (agreed || bytes <= UNASKED_CELLULAR_BYTES);
}

export function connectionAllows(snapshot: DownloadSnapshot, file: MissingFile): boolean {
  return snapshot.connection === "wifi" || mayUseCellular(snapshot, file);
}

/** The files to be fetching now, the large ones last. */
export function dueFiles(snapshot: DownloadSnapshot): MissingFile[] {
  const isLarge = ({ bytes }: MissingFile): number => Number(bytes > UNASKED_CELLULAR_BYTES);
  return pendingFiles(snapshot)
    .filter(
      (file) => snapshot.attempts[file.checksum]?.triesLeft && connectionAllows(snapshot, file),
    )
    .sort((a, b) => isLarge(a) - isLarge(b));
}

/** What these files still cost, less the pieces on disk. */
export function bytesToFetch({ partBytes }: DownloadSnapshot, files: MissingFile[]): number {
  return files.reduce(
    (sum, { bytes, checksum }) => sum + Math.max(0, bytes - (partBytes[checksum] ?? 0)),
    0,
  );
}
