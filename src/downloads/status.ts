import type { PublishedGrid } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { isStale } from "@/ocean/freshness";
import type { Activity } from "./activity";
import { mayUseCellular } from "./cellular";
import type { Failure } from "./failures";
import type { HeldGrids } from "./heldGrids";
import { filesOf, totalBytes } from "./holding";
import type { Inventory } from "./inventory";
import type { GridKey } from "./keys";
import { missingFiles, offeredGrid } from "./offers";

export type Download = {
  key: GridKey;
  state: "none" | "downloading" | "ready" | "stale" | "failed";
  /** From 0 to 1 while downloading. */
  progress: number;
  failure: Failure | null;
  /** The server's latest, whether or not the phone has it. */
  offered: PublishedGrid | null;
  /** A server has answered, and has no such grid for this phone. */
  unavailable: boolean;
  /** A grid is on the phone. It stays usable while its successor downloads or fails. */
  usable: boolean;
  /** Kept up to date unasked. */
  wanted: boolean;
  dataDate: CalendarDate | null;
  stale: boolean;
  /** The server's latest is worth downloading. */
  hasNewer: boolean;
  waitingForWifi: boolean;
  /** What a download would cost now, history included. */
  missingBytes: number;
  /** What deleting would free. The bundled bathymetry counts for nothing. */
  storedBytes: number;
};

export type Situation = {
  inventory: Inventory;
  grids: HeldGrids;
  activity: Activity;
  wifiOnly: boolean;
  now: number;
};

export function describeDownload(key: GridKey, situation: Situation): Download {
  const { inventory, grids, activity, wifiOnly, now } = situation;
  const holding = inventory.holdings[key];
  const info = grids[key]?.info;
  const offered = offeredGrid(inventory, key);
  const missing = missingFiles(inventory, key);
  const newer = missing.find(({ isLatest }) => isLatest);
  const setAside = newer && holding.setAside[newer.checksum];
  const stale = info !== undefined && isStale(info, now);
  const lacking = newer !== undefined || info === undefined;
  const progress = activity.progress[key] ?? (lacking && activity.checking[key] ? 0 : null);
  const lastFailure = setAside === "cancelled" ? null : (setAside ?? activity.failures[key]);
  const failure = (progress === null && lacking && lastFailure) || null;

  function state(): Download["state"] {
    if (progress !== null) return "downloading";
    if (failure) return "failed";
    if (!info) return "none";
    return stale ? "stale" : "ready";
  }

  const pending = newer !== undefined && holding.wanted && !setAside;
  return {
    key,
    state: state(),
    progress: progress ?? 0,
    failure,
    offered,
    unavailable: inventory.catalog !== null && !offered,
    usable: info !== undefined,
    wanted: holding.wanted,
    dataDate: info?.dataDate ?? null,
    stale,
    hasNewer: newer !== undefined,
    waitingForWifi:
      pending &&
      progress === null &&
      activity.connection !== "wifi" &&
      !mayUseCellular(holding, newer.checksum, wifiOnly),
    missingBytes: totalBytes(missing),
    storedBytes: totalBytes(filesOf(holding)),
  };
}
