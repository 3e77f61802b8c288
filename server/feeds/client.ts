import { LRUCache } from "lru-cache";
import { setTimeout as sleep } from "node:timers/promises";
import { pauseAfter, type FeedList } from "./list";
import { createDispatcher } from "./proxy";
import { FeedRefusal, RequestFailure } from "./refusals";
import { request } from "./request";

const MAX_REDIRECTS = 5;

type Pause = { refusal: FeedRefusal; until: number; refusals: number };

/** A polite HTTP client for one caller, who makes one request at a time. */
export class FeedClient {
  private readonly quietUntil = new Map<string, number>();
  /** By host or by whole address. */
  private readonly pauses = new LRUCache<string, Pause>({ max: 500 });
  private readonly dispatcher = createDispatcher();

  constructor(
    private readonly settings: FeedList,
    private readonly signal: AbortSignal,
  ) {}

  async download(address: string, path: string): Promise<void> {
    let url = new URL(address);
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const next = await this.requestPatiently(url, path);
      if (!next) return;
      if (next.protocol !== "https:" && next.protocol !== url.protocol) {
        throw new RequestFailure(
          "unusable",
          `${url.host} redirected to an address that is not HTTPS`,
        );
      }
      url = next;
    }
    throw new RequestFailure("unusable", `${url.host} redirected more than ${MAX_REDIRECTS} times`);
  }

  forgetRefusals(): void {
    this.pauses.clear();
  }

  private async requestPatiently(url: URL, path: string): Promise<URL | null> {
    const { spacingSeconds, retrySeconds } = this.settings;
    const { signal, dispatcher } = this;
    for (const pause of [this.pauses.get(url.href), this.pauses.get(url.host)]) {
      if (pause && performance.now() < pause.until) throw pause.refusal;
    }

    for (let retries = 0; ; retries++) {
      const wait = (this.quietUntil.get(url.host) ?? 0) - performance.now();
      await sleep(Math.max(0, wait), undefined, { signal });
      let quietSeconds = spacingSeconds;
      try {
        const next = await request(url, path, this.settings, { signal, dispatcher });
        this.pauses.delete(url.href);
        return next;
      } catch (error) {
        if (!(error instanceof FeedRefusal)) throw error;
        const { pause, retries: allowed = 0 } = error.policy;
        if (pause) this.pause(url, error);
        if (allowed) quietSeconds = Math.max(spacingSeconds, retrySeconds * 2 ** retries);
        if (retries >= allowed) throw error;
      } finally {
        this.quietUntil.set(url.host, performance.now() + quietSeconds * 1000);
      }
    }
  }

  private pause(url: URL, refusal: FeedRefusal): void {
    const refusals = (this.pauses.get(url.href)?.refusals ?? 0) + 1;
    const until = performance.now() + pauseAfter(refusals, this.settings);
    const pause = { refusal, refusals, until };
    this.pauses.set(url.href, pause);
    // Only the first time, or one dataset that is closed for good would starve the host's others.
    if (refusal.policy.pause === "host" && refusals === 1) this.pauses.set(url.host, pause);
  }
}
