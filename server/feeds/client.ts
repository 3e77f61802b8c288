import { setTimeout as sleep } from "node:timers/promises";
import type { FeedList } from "./list";
import { FeedRefusal, RequestFailure } from "./refusals";
import { request } from "./request";

const MAX_REDIRECTS = 5;

/** A polite HTTP client for one caller, who makes one request at a time. */
export class FeedClient {
  private readonly quietUntil = new Map<string, number>();
  /** By host or by whole address. */
  private readonly stopped = new Map<string, FeedRefusal>();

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
        throw new RequestFailure(`${url.host} redirected to an address that is not HTTPS`);
      }
      url = next;
    }
    throw new RequestFailure(`${url.host} redirected more than ${MAX_REDIRECTS} times`);
  }

  private async requestPatiently(url: URL, path: string): Promise<URL | null> {
    const { spacingSeconds, retrySeconds } = this.settings;
    const earlierRefusal = this.stopped.get(url.host) ?? this.stopped.get(url.href);
    if (earlierRefusal) throw earlierRefusal;

    for (let retries = 0; ; retries++) {
      const wait = (this.quietUntil.get(url.host) ?? 0) - performance.now();
      await sleep(Math.max(0, wait), undefined, { signal: this.signal });
      let quietSeconds = spacingSeconds;
      try {
        return await request(url, path, this.settings, this.signal);
      } catch (error) {
        if (!(error instanceof FeedRefusal)) throw error;
        const { stop, retries: allowed = 0 } = error.policy;
        if (stop) this.stopped.set(stop === "host" ? url.host : url.href, error);
        if (allowed) quietSeconds = Math.max(spacingSeconds, retrySeconds * 2 ** retries);
        if (retries >= allowed) throw error;
      } finally {
        this.quietUntil.set(url.host, performance.now() + quietSeconds * 1000);
      }
    }
  }
}
