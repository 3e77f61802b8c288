import { shiftDate, type CalendarDate } from "@/ocean/calendar";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import { hasHistory, storedDays } from "@server/grids/days";
import { messageOf } from "@server/messageOf";
import { fetchAndIngest, type FeedContext } from "./context";
import { DATE_MARK, type Source } from "./list";
import { readReceipt, saveReceipt } from "./receipts";
import { FeedRefusal, RequestFailure } from "./refusals";

/** Fetches the days that history and cloud filling lack, from the source of the latest day. */
export async function fetchEarlier(context: FeedContext): Promise<void> {
  const { data, feed } = context;
  const latest = storedDays(data, feed).at(0)?.dataDate;
  const source = feed.sources.find((each) => readReceipt(data, each)?.dataDate === latest);
  if (!latest || !source?.earlierUrl) return;

  const days = Math.max(
    LAYERS[feed.layerId].cloudFillDays,
    hasHistory(feed) ? HISTORY_DAYS - 1 : 0,
  );
  for (let age = 1; age <= days; age++) {
    const date = shiftDate(latest, -age);
    try {
      await fetchDay(context, source, source.earlierUrl.replaceAll(DATE_MARK, date), date);
    } catch (error) {
      // Every source skips a day now and then.
      if (error instanceof FeedRefusal && error.status === 404) continue;
      context.reportError(source, `${date}: ${messageOf(error)}`);
      if (error instanceof RequestFailure) return;
    }
  }
}

async function fetchDay(
  context: FeedContext,
  source: Source,
  url: string,
  date: CalendarDate,
): Promise<void> {
  const { data, feed } = context;
  const isHeld = storedDays(data, feed).some(({ dataDate }) => dataDate === date);
  // Asked for a day that it lacks, a server sends the nearest one, and would do so again.
  if (isHeld || readReceipt(data, source, url)) return;

  context.progress(source, `downloading ${date}`);
  const { dataDate } = await fetchAndIngest(context, source, url);
  saveReceipt(data, source, url, { dataDate, checkDigest: null });
}
