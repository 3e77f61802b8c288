import type { CalendarDate } from "@/ocean/calendar";
import type { Field, GridInfo } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";
import { HISTORY_DAYS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { buildGrid } from "./build";
import {
  daysToKeep,
  drawsOn,
  hasHistory,
  replaceStoredDays,
  storedDays,
  type ObservedDay,
} from "./days";
import { checksumOf, forgetLostFiles, removeUnusedFiles, storeFile } from "./files";
import { withPublishingLock } from "./lock";
import { currentGrids, forgetSupersededGrids, replaceCurrentGrids } from "./published";
import { seaShareOf } from "./seaShare";
import { forgetSimulated, hasRealData } from "./simulated";

export type Publication = {
  /**
   * "unchanged": these values were there already. "outdated": an earlier day that changes no
   * listed grid. "refused": simulated values, in a folder that holds real ones.
   */
  outcome: "published" | "unchanged" | "outdated" | "refused";
  dataDate: CalendarDate | null;
  /** The size of that day's grid, or 0 if it has none of its own. */
  bytes: number;
  /** The share of the region's sea seen on that day, from 0 to 1, before clouds are filled. */
  seaShare: number;
};

/** A day ready to publish, compressed so that a week of them takes little memory. */
export type Arrival = { day: ObservedDay; file: Uint8Array; seaShare: number };

/** Takes what was seen on one day, with NaN where nothing was. */
export function toArrival(info: GridInfo, field: Field): Arrival {
  const file = encodeGrid({ ...info, source: "", updateHours: 0 }, field);
  return { day: { ...info, checksum: checksumOf(file) }, file, seaShare: seaShareOf(field) };
}

/** Publishes days of one layer and variant, all or none, and reports on the first. */
export function publishArrivals(data: DataFolder, arrivals: Arrival[]): Publication {
  const [{ day, seaShare }] = arrivals;
  return withPublishingLock(data, () => {
    const { dataDate } = day;
    forgetLostFiles(data);
    if (day.simulated && hasRealData(data)) {
      return { outcome: "refused", dataDate, bytes: 0, seaShare };
    }
    const outcome = storeDays(data, arrivals);
    forgetSupersededGrids(data);
    removeUnusedFiles(data);
    const bytes = currentGrids(data, day).find((grid) => grid.dataDate === dataDate)?.bytes ?? 0;
    return { outcome, dataDate, bytes, seaShare };
  });
}

// Files are written first and one transaction then names them, so a kill leaves the old state.
function storeDays(data: DataFolder, arrivals: Arrival[]): Publication["outcome"] {
  const [{ day: series }] = arrivals;
  const isSameKind = ({ simulated }: GridInfo): boolean => simulated === series.simulated;
  const stored = storedDays(data, series).filter(isSameKind);
  const fresh = arrivals.filter(({ day }) => !stored.some((old) => old.checksum === day.checksum));
  for (const { file } of fresh) storeFile(data, file);

  const freshDays = fresh.map(({ day }) => day);
  const days = daysToKeep(stored, freshDays);
  const before = currentGrids(data, series).filter(isSameKind);
  const after = days.slice(0, HISTORY_DAYS).flatMap((day, index) => {
    const previous = before.find(({ dataDate }) => dataDate === day.dataDate);
    const isListed = index === 0 || hasHistory(series);
    const isAffected = !previous || freshDays.some((other) => drawsOn(day, other));
    return isListed && isAffected ? buildGrid(data, day, days, previous) : (previous ?? []);
  });

  const commit = data.database.transaction(() => {
    if (!series.simulated) forgetSimulated(data);
    replaceStoredDays(data, days);
    replaceCurrentGrids(data, after);
  });
  commit.immediate();
  if (after.some((grid) => !before.includes(grid))) return "published";
  return fresh.length === 0 ? "unchanged" : "outdated";
}
