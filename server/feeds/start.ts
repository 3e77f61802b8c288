import { HOUR_MS } from "@/ocean/calendar";
import type { DataFolder } from "@server/dataFolder";
import { storedDays } from "@server/grids/days";
import { forgetLostFiles } from "@server/grids/files";
import { dropSimulated } from "@server/grids/simulated";
import { repeat } from "@server/jobs/repeat";
import { FeedClient } from "./client";
import type { Feed, FeedList } from "./list";
import { keepReceiptsOf } from "./receipts";
import { runRound } from "./round";
import { trackFeeds } from "./status";

/** A feed that has never given a grid is tried this many times for each turn of the others. */
const TRIES_WHILE_EMPTY = 6;

export function runFeedsOnce(data: DataFolder, list: FeedList): Promise<void> {
  adopt(data, list);
  const { signal } = new AbortController();
  return runRound(data, list.feeds, new FeedClient(list, signal), signal);
}

export function keepFresh(data: DataFolder, list: FeedList, signal: AbortSignal): void {
  adopt(data, list);
  const client = new FeedClient(list, signal);
  let tries = 0;
  const runDueFeeds = (): Promise<void> => {
    const isFullRound = tries++ % TRIES_WHILE_EMPTY === 0;
    const due = list.feeds.filter((feed) => isFullRound || isEmpty(data, feed));
    return runRound(data, due, client, signal);
  };
  repeat(runDueFeeds, (list.checkHours * HOUR_MS) / TRIES_WHILE_EMPTY, signal);
}

function adopt(data: DataFolder, { feeds }: FeedList): void {
  dropSimulated(data);
  forgetLostFiles(data);
  trackFeeds(data, feeds);
  // A feed whose grids were lost, as when only the database is restored, must download them again.
  const sources = feeds.flatMap((feed) => (isEmpty(data, feed) ? [] : feed.sources));
  keepReceiptsOf(data, sources);
}

function isEmpty(data: DataFolder, feed: Feed): boolean {
  return storedDays(data, feed).length === 0;
}
