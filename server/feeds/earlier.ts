import { shiftDate, type CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import { DATES_KEPT, hasHistory, storedDays } from "@server/grids/days";
import { messageOf } from "@server/messageOf";
import { DATE_MARK, type Source } from "./list";
import { readReceipt, saveReceipt } from "./receipts";
import { FeedRefusal, RequestFailure } from "./refusals";
import { fetchAndIngest, type Visit } from "./visit";

/** Fetches the days that history and cloud filling lack, from the source of the latest day. */
export async function fetchEarlier(visit: Visit): Promise<void> {
  const { data, feed } = visit;
  const latest = storedDays(data, feed).at(0)?.dataDate;
  const source = feed.sources.find((each) => readReceipt(data, each)?.dataDate === latest);
  if (!latest || !source?.earlierUrl) return;

  const days = Math.max(LAYERS[feed.layerId].cloudFillDays, hasHistory(feed) ? DATES_KEPT - 1 : 0);
  for (let age = 1; age <= days; age++) {
    const date = shiftDate(latest, -age);
    try {
      await fetchDay(visit, source, source.earlierUrl.replaceAll(DATE_MARK, date), date);
    } catch (error) {
      // Every source skips a day now and then.
      if (error instanceof FeedRefusal && error.status === 404) continue;
      visit.complain(source, `${date}: ${messageOf(error)}`);
      if (error instanceof RequestFailure) return;
    }
  }
}

async function fetchDay(
  visit: Visit,
  source: Source,
  url: string,
  date: CalendarDate,
): Promise<void> {
  const { data, feed } = visit;
  const isHeld = storedDays(data, feed).some(({ dataDate }) => dataDate === date);
  // Asked for a day that it lacks, a server sends the nearest one, and would do so again.
  if (isHeld || readReceipt(data, source, url)) return;

  visit.progress(source, `downloading ${date}`);
  const { dataDate } = await fetchAndIngest(visit, source, url);
  saveReceipt(data, source, url, { dataDate, checkDigest: null });
}
