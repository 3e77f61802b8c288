import type { PublishedGrid } from "@/ocean/api/layers";
import { isStale, type CalendarDate } from "@/ocean/calendar";
import { readArea } from "@/ocean/cuts";
import { LAYERS } from "@/ocean/layers";
import { encloses } from "@/ocean/region";
import { followsHome, isEssential, isForecast, layerOf, variantOf, type GridKey } from "./keys";
import {
  bytesToFetch,
  connectionAllows,
  holdsListOf,
  missingFiles,
  offeredGrid,
  type MissingFile,
} from "./offers";
import type { Failure } from "./receive";
import { filesOf, totalBytes } from "./records";
import type { DownloadSnapshot } from "./snapshot";

export type Download = {
  key: GridKey;
  state: "none" | "downloading" | "ready" | "stale" | "failed";
  /** From 0 to 1 while downloading. */
  progress: number;
  failure: Failure | null;
  /** Why one of its earlier days did not come. */
  historyFailure: Failure | null;
  /** The server's latest, whether or not the phone has it. */
  offered: PublishedGrid | null;
  /** A server has answered, and has no such grid for this phone. */
  unavailable: boolean;
  /** There is no network, or the server could not be reached when it was last asked. */
  offline: boolean;
  /** A grid is on the phone. It stays usable while its successor downloads or fails. */
  usable: boolean;
  /** Kept up to date unasked. */
  wanted: boolean;
  dataDate: CalendarDate | null;
  stale: boolean;
  /** The server's latest is worth downloading. */
  hasNewer: boolean;
  /** The home port has changed, and this grid has yet to come for its waters. */
  lacksArea: boolean;
  waitingForWifi: boolean;
  /** Its latest file is under way, paused or failed, and would be tried again. */
  cancellable: boolean;
  /** What a download would cost now, history included. */
  missingBytes: number;
  /** What deleting would free, unfinished files included. The bundled bathymetry counts for nothing. */
  storedBytes: number;
};

export function describeDownload(snapshot: DownloadSnapshot, key: GridKey, now: number): Download {
  const { attempts, forecastFailure } = snapshot;
  const checkFailure = snapshot.checkFailure ?? (isForecast(key) ? forecastFailure : null);
  const record = snapshot.records[key];
  const info = snapshot.openGrids[key]?.[0].info;
  const offered = offeredGrid(snapshot, key);
  const unavailable = holdsListOf(snapshot, key) && !offered;
  const missing = missingFiles(snapshot, key);
  const missingBytes = bytesToFetch(snapshot, missing);
  const newer = missing.find(({ isLatest }) => isLatest);
  const pending = newer && record.wanted && !record.skippedFiles[newer.checksum] ? newer : null;
  const waitingForWifi = pending !== null && !connectionAllows(snapshot, pending);
  const lacking = newer !== undefined || info === undefined || lacksArea();
  const stale = info !== undefined && isStale(info, now);

  function progressNow(): number | null {
    const attempt = pending && !waitingForWifi && attempts[pending.checksum];
    if (!attempt || attempt.triesLeft === 0)
      return lacking && snapshot.checking.includes(key) ? 0 : null;
    return attempt.progress ?? 1 - bytesToFetch(snapshot, [pending]) / pending.bytes;
  }

  function failureOf({ checksum }: MissingFile): Failure | null {
    const skipped = record.skippedFiles[checksum];
    if (skipped === "cancelled" || !record.wanted) return null;
    return skipped ?? attempts[checksum]?.failure ?? null;
  }

  function lastFailure(): Failure | null {
    if (snapshot.unsaved.includes(key)) return "storage";
    const isAwaited =
      record.requested || (record.wanted && !info && checkFailure !== "unreachable");
    return (isAwaited && checkFailure) || (newer ? failureOf(newer) : null);
  }

  function lacksArea(): boolean {
    const { area, catalogArea } = snapshot;
    if (!area || !followsHome(key)) return false;
    const { latest, wanted } = record;
    if (!latest || unavailable) return area !== catalogArea;
    return wanted && !!latest.area && !encloses(readArea(latest.area), readArea(area));
  }

  const progress = progressNow();
  const failure = progress === null && lacking ? lastFailure() : null;

  function state(): Download["state"] {
    if (progress !== null) return "downloading";
    if (failure) return "failed";
    if (!info) return "none";
    return stale ? "stale" : "ready";
  }

  return {
    key,
    state: state(),
    progress: progress ?? 0,
    failure,
    historyFailure: (!newer && missing.map(failureOf).find(Boolean)) || null,
    offered,
    unavailable,
    offline: snapshot.connection === "none" || checkFailure === "unreachable",
    usable: info !== undefined,
    wanted: record.wanted,
    dataDate: info?.dataDate ?? null,
    stale,
    hasNewer: newer !== undefined,
    lacksArea: lacksArea(),
    waitingForWifi: waitingForWifi && progress === null,
    cancellable:
      progress !== null ||
      failure !== null ||
      (pending !== null && (record.requested || missingBytes < totalBytes(missing))),
    missingBytes,
    storedBytes: totalBytes([...filesOf(record), ...missing]) - missingBytes,
  };
}

export type Readiness = {
  verdict:
    | "downloading"
    | "lacking"
    | "elsewhere"
    | "noForecast"
    | "noTides"
    | "behind"
    | "stale"
    | "ready";
  /** The grids that the verdict is about. */
  grids: Download[];
};

/**
 * Whether the phone can leave coverage now, and if not, the first thing in the way. `home` is given
 * when there is a home port.
 */
export function judgeReadiness(downloads: Download[], home?: { holdsTides: boolean }): Readiness {
  const obstacles: [Readiness["verdict"], (download: Download) => boolean][] = [
    ["downloading", ({ state }) => state === "downloading"],
    ["lacking", ({ key, usable }) => !usable && isEssential(key)],
    ["elsewhere", ({ lacksArea }) => lacksArea],
    [
      "noForecast",
      ({ key, usable, unavailable }) => !!home && isForecast(key) && !usable && !unavailable,
    ],
    ["noTides", () => home?.holdsTides === false],
    // The bundled depths will do for any trip.
    ["behind", ({ key, wanted, hasNewer }) => wanted && hasNewer && LAYERS[layerOf(key)].dated],
    ["stale", ({ stale }) => stale],
  ];
  for (const [verdict, applies] of obstacles) {
    const grids = downloads.filter(applies);
    if (grids.length > 0) return { verdict, grids };
  }
  return { verdict: "ready", grids: downloads.filter(({ usable }) => usable) };
}

/** "Download all latest" takes every layer, but only the high resolution that the user chose. */
export function isPartOfAll({ key, wanted }: Download): boolean {
  return wanted || variantOf(key) === "standard";
}
