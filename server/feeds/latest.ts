import { readFile } from "node:fs/promises";
import { isStale, shiftDate, type CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import { storedDays } from "@server/grids/days";
import { checksumOf } from "@server/grids/files";
import { messageOf } from "@server/messageOf";
import { fetchAndIngest, type FeedContext } from "./context";
import type { Source } from "./list";
import { readReceipt, saveReceipt } from "./receipts";

/** Brings in a feed's newest day, from its fallback if its own source fails or has gone stale. */
export async function fetchLatest(context: FeedContext): Promise<void> {
  for (const source of context.feed.sources) {
    try {
      const dataDate = await latestDayOf(context, source);
      const updateHours = source.updateHours ?? LAYERS[context.feed.layerId].updateHours;
      if (!isStale({ dataDate, updateHours }, Date.now())) return;
      context.reportError(source, `it has gone stale: its newest day is ${dataDate}`);
    } catch (error) {
      context.reportError(source, messageOf(error));
    }
  }
}

async function latestDayOf(context: FeedContext, source: Source): Promise<CalendarDate | null> {
  const last = readReceipt(context.data, source);
  const checkDigest = await check(context, source);
  // Relief has no date, and with no check to say otherwise it is fetched only once.
  if (last && (checkDigest ? checkDigest === last.checkDigest : last.dataDate === null)) {
    context.progress(source, "nothing new");
    return last.dataDate;
  }

  context.progress(source, "downloading");
  const notBefore = firstUsefulDay(context, source);
  const { outcome, dataDate } = await fetchAndIngest(context, source, source.url, notBefore);
  if (dataDate && last?.dataDate && dataDate < last.dataDate) {
    throw new Error(`it sent an older day, ${dataDate}, after ${last.dataDate}`);
  }
  const isPublished = outcome === "published";
  context.progress(source, isPublished ? `published ${dataDate ?? "the relief"}` : "nothing new");
  // A mirror can announce a day before it has the data. Believing it would lose that day.
  const isCheckAhead = !isPublished && last?.checkDigest && dataDate === last.dataDate;
  if (!isCheckAhead) saveReceipt(context.data, source, source.url, { dataDate, checkDigest });
  return dataDate;
}

/** Null where there is no check or it fails, which is no reason to go without the data. */
async function check(
  { client, path, reportError }: FeedContext,
  source: Source,
): Promise<string | null> {
  if (!source.checkUrl) return null;
  try {
    await client.download(source.checkUrl, path);
    return checksumOf(await readFile(path));
  } catch (error) {
    reportError(source, `its check failed: ${messageOf(error)}`);
    return null;
  }
}

/** A fallback never replaces a day of the first source, or the two would swap it in every round. */
function firstUsefulDay({ data, feed }: FeedContext, source: Source): CalendarDate | undefined {
  const latest = storedDays(data, feed).at(0)?.dataDate ?? undefined;
  const [first] = feed.sources;
  const isTaken = source !== first && readReceipt(data, first)?.dataDate === latest;
  return latest && isTaken ? shiftDate(latest, 1) : latest;
}
