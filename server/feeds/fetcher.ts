import { rmSync } from "node:fs";
import { join } from "node:path";
import { HOUR_MS } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import { folderFault, type DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";
import type { Series } from "@server/grids/days";
import { dropSimulated } from "@server/grids/simulated";
import type { FeedControl } from "@server/http/routes";
import { repeat } from "@server/jobs/repeat";
import { log } from "@server/log";
import { FeedClient } from "./client";
import { feedName, pauseAfter, type Feed, type FeedList } from "./list";
import { createMender, MEND_CHECK_MS } from "./mender";
import { followEdits } from "./receipts";
import { trackFeeds } from "./status";
import { Turn } from "./turn";

/** However short `checkHours` is, a round may take this long without being stuck. */
const LEAST_ROUND_LIMIT_MS = 2 * 60_000;

/** Runs a list's feeds, each when it is due, and mends damaged grids in between. */
export class Fetcher implements FeedControl {
  private readonly feeds: Feed[];
  private readonly client: FeedClient;
  private readonly mend: () => Promise<Series[]>;
  private readonly schedule = new Map<Feed, { dueAt: number; failures: number }>();
  /** By name: the feeds that are to run whatever the schedule says, and those now running. */
  private readonly requested = new Set<string>();
  private readonly running = new Set<string>();
  /** When the first round began that has not come to its end. */
  private unfinishedSince?: number;
  private wake?: () => void;

  constructor(
    private readonly data: DataFolder,
    private readonly list: FeedList,
    private readonly signal = new AbortController().signal,
  ) {
    this.feeds = list.feeds.toSorted((a, b) => urgency(b) - urgency(a));
    this.client = new FeedClient(list, signal);
    this.mend = createMender(data, signal);
  }

  async runOnce(): Promise<void> {
    this.adoptFolder();
    await this.runDueFeeds();
  }

  keepRunning(): void {
    this.adoptFolder();
    const pauseMs = Math.min(MEND_CHECK_MS, pauseAfter(1, this.list));
    this.wake = repeat(() => this.runDueFeeds(), pauseMs, this.signal);
  }

  fetchNow(series: Series): void {
    this.client.forgetRefusals();
    this.requested.add(feedName(series));
    this.wake?.();
  }

  isFetching(series: Series): boolean {
    return this.requested.has(feedName(series)) || this.running.has(feedName(series));
  }

  stuckMinutes(): number | null {
    if (this.unfinishedSince === undefined) return null;
    const elapsed = performance.now() - this.unfinishedSince;
    const limit = Math.max(LEAST_ROUND_LIMIT_MS, this.list.checkHours * HOUR_MS);
    return elapsed > limit ? Math.round(elapsed / 60_000) : null;
  }

  private adoptFolder(): void {
    dropSimulated(this.data);
    trackFeeds(this.data, this.list.feeds);
    followEdits(this.data, this.feeds);
  }

  private async runDueFeeds(): Promise<void> {
    // What cannot be rebuilt from the disk has to be fetched again.
    for (const series of await this.mend()) this.requested.add(feedName(series));
    const { data, client, signal } = this;
    const path = join(data.path, "feed-reply.part");
    const turns = this.feeds
      .filter((feed) => this.isDue(feed))
      .map((feed) => new Turn(feed, { data, client, path, signal }));
    this.requested.clear();
    if (turns.length === 0) return;

    this.unfinishedSince ??= performance.now();
    for (const { feed } of turns) this.running.add(feedName(feed));
    try {
      await this.runRound(turns, path);
      this.unfinishedSince = undefined;
    } finally {
      this.running.clear();
      for (const turn of turns) this.scheduleAfter(turn);
    }
  }

  /** The newest days first, the most wanted ahead, and then the earlier days. */
  private async runRound(turns: Turn[], path: string): Promise<void> {
    const fault = folderFault(this.data);
    if (fault) throw new Error(`No feed was fetched. ${fault.message}`);
    const startedAt = performance.now();
    // Providers bar addresses that ask twice at once, so only one process fetches for a folder.
    const release = lockFolder(this.data, "fetching", 0);
    try {
      for (const turn of turns) await turn.fetchLatest();
      for (const turn of turns) await turn.fetchEarlier();
    } finally {
      release();
      rmSync(path, { force: true });
    }
    const seconds = Math.round((performance.now() - startedAt) / 1000);
    const sound = turns.filter(({ servedBy }) => servedBy).length;
    const published = turns.reduce((sum, { publications }) => sum + publications, 0);
    log("round", `${sound} of ${turns.length} feeds fresh, ${published} published, ${seconds} s`);
  }

  private isDue(feed: Feed): boolean {
    const dueAt = this.schedule.get(feed)?.dueAt ?? 0;
    return dueAt <= performance.now() || this.requested.has(feedName(feed));
  }

  private scheduleAfter({ feed, servedBy, isEmpty }: Turn): void {
    const failures = servedBy ? 0 : (this.schedule.get(feed)?.failures ?? 0) + 1;
    const retryMs = pauseAfter(isEmpty ? 1 : failures, this.list);
    const pauseMs = servedBy ? this.list.checkHours * HOUR_MS : retryMs;
    this.schedule.set(feed, { failures, dueAt: performance.now() + pauseMs });
  }
}

/** A phone's first start needs standard SST and chlorophyll. Large files wait for the small ones. */
function urgency({ layerId, variant }: Feed): number {
  if (variant === "high" || !LAYERS[layerId].dated) return 0;
  return LAYERS[layerId].history ? 2 : 1;
}
