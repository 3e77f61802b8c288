import { readFile } from "node:fs/promises";
import { daysBetween, isStale, shiftDate, utcDate, type CalendarDate } from "@/ocean/calendar";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { storedDays } from "@server/grids/days";
import { checksumOf } from "@server/grids/files";
import type { Publication } from "@server/grids/publish";
import { currentGrids } from "@server/grids/published";
import type { IngestOptions } from "@server/ingest/ingestFile";
import { ingestInJob } from "@server/ingest/job";
import { log } from "@server/log";
import { messageOf } from "@server/messageOf";
import type { FeedClient } from "./client";
import { addressOn, feedName, holdsDate, type Feed, type Source } from "./list";
import { keepReceiptsAt, readReceipt, saveReceipt, type Receipt } from "./receipts";
import { FeedError, RequestFailure } from "./refusals";
import { saveFeedStatus, type ErrorKind } from "./status";

const SKIPPED: Partial<Record<Publication["outcome"], string>> = {
  blank: "is blank",
  sparse: "covers too little of the sea",
  withdrawn: "was withdrawn",
};

type TurnOptions = {
  data: DataFolder;
  client: FeedClient;
  /** Where each reply is saved, over the one before. */
  path: string;
  signal: AbortSignal;
};

/** One feed's part in a round. */
export class Turn {
  /** The source that was found sound and fresh. */
  servedBy?: Source;
  publications = 0;
  /** The feed was asked, and still has no day at all. */
  isEmpty = false;
  private readonly errors: FeedError[] = [];
  private readonly askedForEarlier = new Set<Source>();
  private readonly data: DataFolder;

  constructor(
    readonly feed: Feed,
    private readonly options: TurnOptions,
  ) {
    this.data = options.data;
  }

  /** Brings in the newest day, from the fallback if the first source fails or has gone stale. */
  async fetchLatest(): Promise<void> {
    for (const source of this.feed.sources) {
      try {
        await this.refreshFrom(source);
        this.servedBy = source;
        break;
      } catch (error) {
        this.reportError(source, error);
        // The fallback's file would not fit either.
        if (kindOf(error) === "disk") break;
      }
    }
    this.isEmpty = storedDays(this.data, this.feed).length === 0;
    this.saveStatus();
  }

  /** Fetches the days that history and cloud filling lack. */
  async fetchEarlier(): Promise<void> {
    const latest = this.latestDate() ?? "";
    const hasLatest = (source: Source): boolean => {
      const newest = readReceipt(this.data, source)?.dataDate;
      return !!newest && newest >= latest;
    };
    const source = this.servedBy ?? this.feed.sources.find(hasLatest);
    if (source) await this.fetchEarlierFrom(source);
    this.saveStatus();
  }

  /** Throws unless the source is fresh, and leaves a fresh grid published. */
  private async refreshFrom(source: Source): Promise<void> {
    const { dataDate, runAt, skipped, ...receipt } = await this.fetchNewest(source);
    const updateHours =
      receipt.updateHours ?? source.updateHours ?? LAYERS[this.feed.layerId].updateHours;
    const forecast = runAt === null ? undefined : { runAt };
    if (isStale({ dataDate, updateHours, forecast }, Date.now())) {
      const newest = `its newest ${forecast ? "run is of" : "day is"} ${dataDate}`;
      throw new FeedError("stale", `it has gone stale: ${newest}`);
    }
    // A blank newest day is no fault where the days before it are good.
    if (!this.hasFreshGrid()) await this.fetchEarlierFrom(source);
    if (this.hasFreshGrid()) return;
    const why = (skipped && SKIPPED[skipped]) ?? "is no newer than the published one";
    throw new FeedError("empty", `it has no recent day to publish: ${dataDate} ${why}`);
  }

  private async fetchNewest(source: Source): Promise<Receipt> {
    const last = this.trustedReceipt(source, source.url);
    const checkDigest = await this.check(source);
    // Relief has no date, and with no check to say otherwise it is fetched only once.
    const isRelief = !LAYERS[this.feed.layerId].dated && last?.skipped !== "blank";
    if (last && (checkDigest ? checkDigest === last.checkDigest : isRelief)) return last;

    const { receipt, isPublished } = await this.onTodayOrYesterday(source.url, (url) =>
      this.fetchAndIngest(source, url, { notBefore: this.firstUsefulDay(source) }),
    );
    const { dataDate, runAt } = receipt;
    if (dataDate && last?.dataDate && !last.skipped && dataDate < last.dataDate) {
      throw new FeedError("stale", `it sent an older day, ${dataDate}, after ${last.dataDate}`);
    }
    // A mirror can announce a day before it has the data. Believing it would lose that day.
    const isCheckAhead =
      !isPublished && last?.checkDigest && dataDate === last.dataDate && runAt === last.runAt;
    if (!isCheckAhead) saveReceipt(this.data, source, source.url, { ...receipt, checkDigest });
    return receipt;
  }

  /** Null where there is no check or it fails, which is no reason to go without the data. */
  private async check(source: Source): Promise<string | null> {
    const { client, path } = this.options;
    if (!source.checkUrl) return null;
    try {
      await this.onTodayOrYesterday(source.checkUrl, (url) => client.download(url, path));
      return checksumOf(await readFile(path));
    } catch (error) {
      this.reportError(source, error, "its check failed: ");
      return null;
    }
  }

  /** A file that is named for its day appears some hours into that day. */
  private async onTodayOrYesterday<T>(url: string, ask: (url: string) => Promise<T>): Promise<T> {
    const today = utcDate(Date.now());
    try {
      return await ask(addressOn(today, url));
    } catch (error) {
      if (!holdsDate(url) || kindOf(error) !== "missing") throw error;
      return ask(addressOn(shiftDate(today, -1), url));
    }
  }

  /** A fallback never replaces a day of the first source, or the two would swap it in every round. */
  private firstUsefulDay(source: Source): CalendarDate | undefined {
    const latest = storedDays(this.data, this.feed).at(0);
    // A model runs several times a day, and publishing keeps the newest run.
    if (!latest?.dataDate || latest.forecast) return undefined;
    const [first] = this.feed.sources;
    const isTaken = source !== first && latest.source === first.credit;
    return shiftDate(latest.dataDate, isTaken ? 1 : 0);
  }

  private async fetchEarlierFrom(source: Source): Promise<void> {
    const newest = readReceipt(this.data, source);
    const { earlierUrl } = source;
    if (!earlierUrl || !newest?.dataDate || this.askedForEarlier.has(source)) return;
    this.askedForEarlier.add(source);

    const { cloudFillDays, history } = LAYERS[this.feed.layerId];
    const daysKept = Math.max(cloudFillDays, history ? HISTORY_DAYS - 1 : 0);
    const urls = [source.url];
    // A newest day that was passed over only for being behind the other source's may fill a gap.
    for (let age = newest.skipped === "outdated" ? 0 : 1; age <= daysKept + HISTORY_DAYS; age++) {
      const date = shiftDate(newest.dataDate, -age);
      // The days kept are counted from the latest that is not blank.
      if (daysBetween(date, this.latestDate() ?? date) > daysKept) break;
      const url = addressOn(date, earlierUrl);
      urls.push(url);
      try {
        await this.fetchDay(source, url, date);
      } catch (error) {
        // Every source skips a day now and then.
        if (kindOf(error) === "missing") continue;
        this.reportError(source, error, `${date}: `);
        if (error instanceof RequestFailure) return;
      }
    }
    keepReceiptsAt(this.data, source, urls);
  }

  private async fetchDay(source: Source, url: string, date: CalendarDate): Promise<void> {
    const isStored = storedDays(this.data, this.feed).some(({ dataDate }) => dataDate === date);
    // A blank day stays blank. And asked for a day that it lacks, a server sends the nearest one.
    if (isStored || this.trustedReceipt(source, url)) return;
    const { receipt } = await this.fetchAndIngest(source, url, { onlyMissing: true }, date);
    saveReceipt(this.data, source, url, receipt);
  }

  /** A receipt counts while its day is stored, or while the reason for skipping that day stands. */
  private trustedReceipt(source: Source, url: string): Receipt | undefined {
    const receipt = readReceipt(this.data, source, url);
    if (!receipt) return undefined;
    const { skipped, dataDate } = receipt;
    if (!skipped) return this.isStored(source, receipt) ? receipt : undefined;
    if (skipped === "blank" || skipped === "withdrawn") return receipt;
    const latest = this.latestDate();
    if (!latest || !dataDate) return undefined;
    // A day that was too sparse to be the latest can still fill the clouds of a later one.
    return (skipped === "sparse" ? latest <= dataDate : latest >= dataDate) ? receipt : undefined;
  }

  private async fetchAndIngest(
    source: Source,
    url: string,
    limits: Pick<IngestOptions, "notBefore" | "onlyMissing">,
    wanted = "the newest file",
  ): Promise<{ receipt: Receipt; isPublished: boolean }> {
    const { client, path, signal } = this.options;
    const { layerId, variant } = this.feed;
    const { credit, updateHours, variables, gapFilled } = source;
    const name = `${feedName(this.feed)}, ${credit}`;
    log("feed", `${name}: downloading ${wanted}`);
    await client.download(url, path);

    const labels = { source: credit, updateHours, estimated: gapFilled };
    const options = { layerId, variant, variables, fromFeed: true, ...labels, ...limits };
    const publication = await ingestInJob(this.data, path, options, signal);
    const { outcome, dataDate } = publication;
    const isPublished = outcome === "published";
    if (isPublished) this.publications++;
    const what = dataDate ?? "the relief";
    if (isPublished) log("publication", `${name}: published ${what}`);
    else log("feed", `${name}: ${what} ${SKIPPED[outcome] ?? "is nothing new"}`);

    const day = { dataDate, runAt: publication.forecast?.runAt ?? null };
    const skipped = this.isStored(source, day) ? null : outcome;
    const receipt = { ...day, skipped, updateHours: publication.updateHours, checkDigest: null };
    return { receipt, isPublished };
  }

  private isStored(
    { credit }: Source,
    { dataDate, runAt }: Pick<Receipt, "dataDate" | "runAt">,
  ): boolean {
    return storedDays(this.data, this.feed).some(
      (day) =>
        day.source === credit &&
        day.dataDate === dataDate &&
        (day.forecast?.runAt ?? null) === runAt,
    );
  }

  private latestDate(): CalendarDate | null {
    return storedDays(this.data, this.feed).at(0)?.dataDate ?? null;
  }

  private hasFreshGrid(): boolean {
    const grid = currentGrids(this.data, this.feed).at(0);
    return grid !== undefined && !isStale(grid, Date.now());
  }

  private reportError({ credit }: Source, error: unknown, about = ""): void {
    // Being shut down is no fault of the source.
    this.options.signal.throwIfAborted();
    const message = `${credit}: ${about}${messageOf(error)}`;
    log("feed", `${feedName(this.feed)}, ${message}`);
    this.errors.push(new FeedError(kindOf(error), message));
  }

  private saveStatus(): void {
    const { layerId, variant, sources } = this.feed;
    const role = this.servedBy === sources[0] ? "first" : "fallback";
    saveFeedStatus(this.data, {
      layerId,
      variant,
      checkedAt: new Date().toISOString(),
      servedBy: this.servedBy ? role : "none",
      lastError: this.errors.map(messageOf).join("; ") || null,
      errorKind: this.errors.at(0)?.kind ?? null,
    });
  }
}

function kindOf(error: unknown): ErrorKind {
  if (error instanceof FeedError) return error.kind;
  // An error comes back from a job as its message alone.
  return /ENOSPC|EDQUOT|EROFS|disk is full/.test(messageOf(error)) ? "disk" : "unusable";
}
