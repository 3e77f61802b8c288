import type { Field, GridInfo } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { log } from "@server/log";
import { buildGrids, encodeDay, hasLabels, restoreDay } from "./build";
import {
  ageOn,
  dayName,
  daysToKeep,
  hasSoundFile,
  isWithdrawn,
  recordedDays,
  recordWithdrawal,
  replaceStoredDays,
  type ObservedDay,
  type Series,
  type SeriesDay,
} from "./days";
import { checksumOf, storeFile, withPublishingLock } from "./files";
import { gridsToMend } from "./mend";
import {
  currentGrids,
  forgetSupersededSince,
  replaceCurrentGrids,
  type BuiltGrid,
} from "./published";
import { coverOf, seaShareOf } from "./seaShare";
import { forgetSimulated, hasRealData } from "./simulated";

/** A day is a sliver if it covers less than this part of what it would replace. */
const SLIVER_SHARE = 0.5;
/** For how long good cover is worth more than a newer sliver, unless it fills clouds for longer. */
const GOOD_COVER_DAYS = 3;

export type Publication = SeriesDay &
  Pick<GridInfo, "updateHours" | "forecast"> & {
    /**
     * "unchanged": these values were there already. "outdated": an earlier day or run that changes
     * no listed grid. "refused": simulated values, in a folder that holds real ones. Only a feed's
     * day can be "blank", "sparse" (a sliver) or "withdrawn", and then nothing of it is stored.
     */
    outcome: "published" | "unchanged" | "outdated" | "refused" | "blank" | "sparse" | "withdrawn";
    /** The size of that day's grid, or 0 if it has none of its own. */
    bytes: number;
    /** The share of the region's sea seen on that day, from 0 to 1, before clouds are filled. */
    seaShare: number;
  };

type Outcome = Publication["outcome"];

export type PublishOptions = {
  /**
   * Nobody chose this file. So a withdrawn day stays out, a sliver does not replace good cover,
   * and values that are held already take the arrival's labels.
   */
  fromFeed?: boolean;
  /** No stored day is replaced. */
  onlyMissing?: boolean;
};

/** A day ready to publish, compressed so that a week of them takes little memory. */
export type Arrival = { day: ObservedDay & { seaShare: number }; file: Uint8Array };

/** What a layer's variant holds, newest first. */
type Holdings = { days: ObservedDay[]; grids: BuiltGrid[] };

/** Takes what was seen on one day, with NaN where nothing was, or the steps of a forecast. */
export function toArrival(info: GridInfo, content: Field | Field[]): Arrival {
  const fields = [content].flat();
  const file = encodeDay(info, fields);
  return { day: { ...info, checksum: checksumOf(file), seaShare: seaShareOf(fields[0]) }, file };
}

export function toPublication(
  outcome: Outcome,
  {
    layerId,
    variant,
    dataDate,
    updateHours,
    forecast,
    seaShare = 0,
  }: GridInfo & { seaShare?: number },
  bytes = 0,
): Publication {
  return { outcome, layerId, variant, dataDate, updateHours, forecast, bytes, seaShare };
}

/** Publishes days of one layer and variant in one step, and reports on the first, the newest. */
export function publishArrivals(
  data: DataFolder,
  arrivals: Arrival[],
  options: PublishOptions = {},
): Publication {
  const [{ day }] = arrivals;
  return withPublishingLock(data, () => {
    if (day.simulated && hasRealData(data)) return toPublication("refused", day);
    const outcome = storeArrivals(data, arrivals, options);
    const grid = currentGrids(data, day).find(({ dataDate }) => dataDate === day.dataDate);
    return toPublication(outcome, day, grid?.bytes);
  });
}

function storeArrivals(data: DataFolder, arrivals: Arrival[], options: PublishOptions): Outcome {
  const [{ day: first }] = arrivals;
  const before = readHoldings(data, first, first.simulated);
  const objections = arrivals.map(({ day }) => objectionTo(data, day, before.days, options));
  const fresh = arrivals.filter((_, index) => !objections[index]);
  for (const { file } of fresh) storeFile(data, file);

  const changed = fresh.map(({ day }) => day);
  const isRelabelling = options.fromFeed && !options.onlyMissing;
  const days = daysToKeep(isRelabelling ? relabelled(before.days, first) : before.days, changed);
  const grids = buildGrids(data, days, before.grids, changed);
  if (options.fromFeed && losesCover(data, before, grids.at(0))) return "sparse";

  saveHoldings(data, first, { days, grids }, () => first.simulated || forgetSimulated(data));
  const [objection] = objections;
  if (objection && objection !== "unchanged") return objection;
  if (grids.some((grid) => !before.grids.includes(grid))) return "published";
  return fresh.length === 0 ? "unchanged" : "outdated";
}

/** Why a day is not to be stored, if it is not. */
function objectionTo(
  data: DataFolder,
  day: Arrival["day"],
  stored: ObservedDay[],
  { fromFeed, onlyMissing }: PublishOptions,
): Outcome | null {
  const held = stored.find(({ dataDate }) => dataDate === day.dataDate);
  const isKnown = held?.checksum === day.checksum && (held.estimated || !day.estimated);
  if (isKnown || (held && onlyMissing)) return "unchanged";
  if (!fromFeed) return null;
  if (isWithdrawn(data, day)) return "withdrawn";
  return held && day.seaShare < SLIVER_SHARE * coverOf(data, held) ? "sparse" : null;
}

/** Held values that come again under other labels: every day of their source follows. */
function relabelled(stored: ObservedDay[], arrival: ObservedDay): ObservedDay[] {
  const held = stored.find(({ checksum }) => checksum === arrival.checksum);
  if (!held || hasLabels(held, arrival)) return stored;
  const { source, updateHours, estimated } = arrival;
  return stored.map((day) =>
    day.source === held.source ? { ...day, source, updateHours, estimated } : day,
  );
}

function losesCover(data: DataFolder, { days, grids }: Holdings, next?: BuiltGrid): boolean {
  const latest = grids.at(0);
  if (!latest || !next || days.length === 0) return false;
  const patience = Math.max(GOOD_COVER_DAYS, LAYERS[next.layerId].cloudFillDays);
  if (next === latest || ageOn(next, latest) > patience) return false;
  // One source's cover rightly falls when a clear day grows too old to fill its clouds.
  const standard = next.source === latest.source ? days[0] : latest;
  return coverOf(data, next) < SLIVER_SHARE * coverOf(data, standard);
}

/** Takes a day back. Feeds do not bring it again, but the `ingest` command does. */
export function withdrawDay(data: DataFolder, wanted: SeriesDay): void {
  withPublishingLock(data, () => {
    const day = recordedDays(data, wanted).find(({ dataDate }) => dataDate === wanted.dataDate);
    if (!day) throw new Error(`there is no ${dayName(wanted)} to withdraw`);
    if (day.simulated) throw new Error(`${dayName(day)} is simulated: real data replaces it`);
    const before = readHoldings(data, day, false);
    const days = before.days.filter(({ dataDate }) => dataDate !== day.dataDate);
    saveHoldings(data, day, { days, grids: buildGrids(data, days, before.grids, [day]) }, () => {
      recordWithdrawal(data, day);
      forgetSupersededSince(data, day);
    });
  });
}

/**
 * Builds damaged grids again from the stored days, and damaged stored days from their grids. A day
 * that has lost both is forgotten, unless nothing is left of its layer: that stays a fault.
 */
export function mendGrids(data: DataFolder): void {
  withPublishingLock(data, () => {
    for (const day of gridsToMend(data)) {
      const { days, grids } = readHoldings(data, day, !hasRealData(data));
      if (days.length === 0) continue;
      saveHoldings(data, day, { days, grids: buildGrids(data, days, grids, []) });
      const isHeld = days.some(({ dataDate }) => dataDate === day.dataDate);
      log(
        "repair",
        `${dayName(day)} ${isHeld ? "was built again" : "is lost, and must come again"}`,
      );
    }
  });
}

/** The real or the simulated days and grids that are sound, once what can be restored has been. */
function readHoldings(data: DataFolder, series: Series, simulated: boolean): Holdings {
  const grids = currentGrids(data, series).filter((grid) => grid.simulated === simulated);
  const days = recordedDays(data, series).filter((day) => day.simulated === simulated);
  for (const day of days) {
    const grid = grids.find(({ dataDate }) => dataDate === day.dataDate);
    if (grid && !hasSoundFile(data, day)) restoreDay(data, grid);
  }
  return { days: days.filter((day) => hasSoundFile(data, day)), grids };
}

// Files are written first and one transaction then names them, so a kill leaves the old state.
function saveHoldings(
  data: DataFolder,
  series: Series,
  { days, grids }: Holdings,
  alongside?: () => unknown,
): void {
  const commit = data.database.transaction(() => {
    replaceStoredDays(data, series, days);
    replaceCurrentGrids(data, series, grids);
    alongside?.();
  });
  commit.immediate();
}
