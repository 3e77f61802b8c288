import Sqlite from "better-sqlite3";
import { statfsSync, statSync } from "node:fs";
import { LAYER_IDS } from "@/ocean/api/layers";
import { HOUR_MS, isStale } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import { folderFault, type DataFolder, type FolderFault } from "@server/dataFolder";
import { feedName } from "@server/feeds/list";
import { readFeedStatuses, type FeedStatus } from "@server/feeds/status";
import type { Series } from "@server/grids/days";
import { damagedGrids } from "@server/grids/mend";
import { currentGrids, type BuiltGrid } from "@server/grids/published";
import type { ServerOptions } from "@server/http/routes";
import { messageOf } from "@server/messageOf";

/** Room for the largest reply that a feed may send by default. */
const LOW_DISK_BYTES = 200e6;

export type ServerFinding = FolderFault["kind"] | "diskLow" | "databaseDamaged" | "roundStuck";
export type LayerFinding =
  "gridDamaged" | "noGrid" | "stale" | "sourcesFailing" | "onFallback" | "partlyFailing";
export type Finding<Kind = ServerFinding | LayerFinding> = { kind: Kind; message: string };

export type LayerHealth = Series & {
  /** The newest that is published. */
  grid?: BuiltGrid;
  feed?: FeedStatus;
  findings: Finding<LayerFinding>[];
};

type Health = { findings: Finding<ServerFinding>[]; layers: LayerHealth[] };

/** A warning is worth a look, but phones still get all that they should. */
export function isWarning({ kind }: Finding): boolean {
  return kind === "diskLow" || kind === "onFallback" || kind === "partlyFailing";
}

/** What is wrong with the server, and the state of every layer and variant. Never throws. */
export function checkHealth({ data, fetcher }: ServerOptions): Health {
  const findings = checkDisk(data);
  const minutes = fetcher?.stuckMinutes();
  if (minutes) {
    const message = `A round of the feeds began ${minutes} minutes ago, and none has ended since.`;
    findings.push({ kind: "roundStuck", message });
  }
  try {
    const damage = databaseDamage(data);
    if (damage) throw new Error(damage);
    return { findings, layers: checkLayers(data) };
  } catch (error) {
    const message = `The database is damaged (${messageOf(error)}). Restore it from a backup.`;
    return { findings: [...findings, { kind: "databaseDamaged", message }], layers: [] };
  }
}

function checkDisk(data: DataFolder): Finding<ServerFinding>[] {
  const fault = folderFault(data);
  if (fault) return [fault];
  const { bavail, bsize } = statfsSync(data.path);
  if (bavail * bsize >= LOW_DISK_BYTES) return [];
  const message = `The disk of the data folder has ${Math.floor((bavail * bsize) / 1e6)} MB left.`;
  return [{ kind: "diskLow", message }];
}

const lastChecks = new WeakMap<DataFolder, { state: string; damage: string | null }>();

/** Reads the whole file, so it is done again only once the file has changed, or after an hour. */
function databaseDamage(data: DataFolder): string | null {
  const { name } = data.database;
  const [file, journal] = [name, `${name}-wal`].map((path) =>
    statSync(path, { throwIfNoEntry: false }),
  );
  if (!file) return null;
  const state = [
    file.ctimeMs,
    file.size,
    journal?.ctimeMs,
    Math.floor(Date.now() / HOUR_MS),
  ].join();
  const last = lastChecks.get(data);
  if (last?.state === state) return last.damage;

  // The server's own connection would answer from the pages that it has in memory.
  const fresh = new Sqlite(name, { readonly: true });
  try {
    const verdict = fresh.pragma("quick_check(1)", { simple: true }) as string;
    const damage = verdict === "ok" ? null : verdict;
    lastChecks.set(data, { state, damage });
    return damage;
  } finally {
    fresh.close();
  }
}

/** Feeds come first, in the order of their list. */
function checkLayers(data: DataFolder): LayerHealth[] {
  const feeds = readFeedStatuses(data);
  const damaged = damagedGrids(data);
  const unfed = LAYER_IDS.flatMap((layerId) =>
    LAYERS[layerId].variants.map((variant) => ({ layerId, variant })),
  ).filter((series) => !feeds.some((feed) => feedName(feed) === feedName(series)));

  return [...feeds, ...unfed].map(({ layerId, variant }, index) => {
    const series = { layerId, variant };
    const grid = currentGrids(data, series).at(0);
    const feed = feeds.at(index);
    const findings: Finding<LayerFinding>[] = [];
    const add = (kind: LayerFinding, what: string): number =>
      findings.push({ kind, message: `${feedName(series)} ${what}` });

    const broken = damaged.find((day) => feedName(day) === feedName(series));
    if (broken)
      add("gridDamaged", `has a damaged or missing file (${broken.dataDate ?? "relief"})`);
    else if (feed && !grid) add("noGrid", "has a feed, but no grid");
    if (grid && isStale(grid, Date.now())) add("stale", `is stale: it dates from ${grid.dataDate}`);
    if (feed?.servedBy === "none") add("sourcesFailing", `has no sound source: ${feed.lastError}`);
    if (feed?.servedBy === "fallback") add("onFallback", `is on its fallback: ${feed.lastError}`);
    if (feed?.servedBy === "first" && feed.lastError && findings.length === 0) {
      add("partlyFailing", `is fresh, but had an error: ${feed.lastError}`);
    }
    return { ...series, grid, feed, findings };
  });
}
