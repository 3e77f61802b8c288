import { readFile } from "node:fs/promises";
import { shiftDate, type CalendarDate } from "@/ocean/calendar";
import { isStale } from "@/ocean/freshness";
import { LAYERS } from "@/ocean/layers";
import { storedDays } from "@server/grids/days";
import { checksumOf } from "@server/grids/files";
import { messageOf } from "@server/messageOf";
import type { Source } from "./list";
import { readReceipt, saveReceipt } from "./receipts";
import { fetchAndIngest, type Visit } from "./visit";

/** Brings in a feed's newest day, from its fallback if its own source fails or has gone stale. */
export async function fetchLatest(visit: Visit): Promise<void> {
  for (const source of visit.feed.sources) {
    try {
      const dataDate = await latestDayOf(visit, source);
      const updateHours = source.updateHours ?? LAYERS[visit.feed.layerId].updateHours;
      if (!isStale({ dataDate, updateHours }, Date.now())) return;
      visit.complain(source, `it has gone stale: its newest day is ${dataDate}`);
    } catch (error) {
      visit.complain(source, messageOf(error));
    }
  }
}

async function latestDayOf(visit: Visit, source: Source): Promise<CalendarDate | null> {
  const last = readReceipt(visit.data, source);
  const checkDigest = await check(visit, source);
  // Relief has no date, and with no check to say otherwise it is fetched only once.
  if (last && (checkDigest ? checkDigest === last.checkDigest : last.dataDate === null)) {
    visit.progress(source, "nothing new");
    return last.dataDate;
  }

  visit.progress(source, "downloading");
  const notBefore = firstUsefulDay(visit, source);
  const { outcome, dataDate } = await fetchAndIngest(visit, source, source.url, notBefore);
  if (dataDate && last?.dataDate && dataDate < last.dataDate) {
    throw new Error(`it sent an older day, ${dataDate}, after ${last.dataDate}`);
  }
  const isPublished = outcome === "published";
  visit.progress(source, isPublished ? `published ${dataDate ?? "the relief"}` : "nothing new");
  // A mirror can announce a day before it has the data. Believing it would lose that day.
  const isCheckAhead = !isPublished && last?.checkDigest && dataDate === last.dataDate;
  if (!isCheckAhead) saveReceipt(visit.data, source, source.url, { dataDate, checkDigest });
  return dataDate;
}

/** Null where there is no check or it fails, which is no reason to go without the data. */
async function check({ client, path, complain }: Visit, source: Source): Promise<string | null> {
  if (!source.checkUrl) return null;
  try {
    await client.download(source.checkUrl, path);
    return checksumOf(await readFile(path));
  } catch (error) {
    complain(source, `its check failed: ${messageOf(error)}`);
    return null;
  }
}

/** A fallback never replaces a day of the first source, or the two would swap it in every round. */
function firstUsefulDay({ data, feed }: Visit, source: Source): CalendarDate | undefined {
  const latest = storedDays(data, feed).at(0)?.dataDate ?? undefined;
  const [first] = feed.sources;
  const isTaken = source !== first && readReceipt(data, first)?.dataDate === latest;
  return latest && isTaken ? shiftDate(latest, 1) : latest;
}
