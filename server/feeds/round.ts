import { rmSync } from "node:fs";
import { join } from "node:path";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";
import { hasHistory } from "@server/grids/days";
import type { FeedClient } from "./client";
import type { FeedContext } from "./context";
import { fetchEarlier } from "./earlier";
import { fetchLatest } from "./latest";
import { feedName, type Feed } from "./list";
import { recordCheck } from "./status";

/** Runs each feed once: the newest days first, the most wanted ahead, and then the earlier days. */
export async function runRound(
  data: DataFolder,
  feeds: Feed[],
  client: FeedClient,
  signal: AbortSignal,
): Promise<void> {
  const path = join(data.path, "feed-reply.part");
  const turns = feeds
    .toSorted((a, b) => urgency(b) - urgency(a))
    .map((feed) => createContext({ data, feed, client, path, signal }));

  // Providers bar addresses that ask twice at once, so only one process fetches for a folder.
  const release = lockFolder(data, "fetching", 0);
  try {
    for (const { context, problems } of turns) {
      await fetchLatest(context);
      recordCheck(data, context.feed, problems);
    }
    for (const { context } of turns) await fetchEarlier(context);
  } finally {
    rmSync(path, { force: true });
    release();
  }
}

/** A phone's first start needs standard SST and chlorophyll. Large files wait for the small ones. */
function urgency(feed: Feed): number {
  if (hasHistory(feed)) return 2;
  return feed.variant === "high" || !LAYERS[feed.layerId].dated ? 0 : 1;
}

function createContext(parts: Omit<FeedContext, "progress" | "reportError">): {
  context: FeedContext;
  problems: string[];
} {
  const { data, feed, signal } = parts;
  const problems: string[] = [];
  const context: FeedContext = {
    ...parts,
    progress: ({ credit }, news) => console.log(`${feedName(feed)}, ${credit}: ${news}`),
    reportError(source, problem) {
      // Being shut down is no fault of the source.
      signal.throwIfAborted();
      context.progress(source, problem);
      problems.push(`${source.credit}: ${problem}`);
      recordCheck(data, feed, problems);
    },
  };
  return { context, problems };
}
