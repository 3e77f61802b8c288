import { rmSync } from "node:fs";
import { join } from "node:path";
import type { DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";
import { hasHistory } from "@server/grids/days";
import type { FeedClient } from "./client";
import { fetchEarlier } from "./earlier";
import { fetchLatest } from "./latest";
import { feedName, type Feed } from "./list";
import { recordCheck } from "./status";
import type { Visit } from "./visit";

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
    .map((feed) => createTurn({ data, feed, client, path, signal }));

  // Providers bar addresses that ask twice at once, so only one process fetches for a folder.
  const release = lockFolder(data, "fetching", 0);
  try {
    for (const { visit, problems } of turns) {
      await fetchLatest(visit);
      recordCheck(data, visit.feed, problems);
    }
    for (const { visit } of turns) await fetchEarlier(visit);
  } finally {
    rmSync(path, { force: true });
    release();
  }
}

/** A phone's first start needs standard SST and chlorophyll. Large files wait for the small ones. */
function urgency(feed: Feed): number {
  if (hasHistory(feed)) return 2;
  return feed.variant === "high" || feed.layerId === "bathy" ? 0 : 1;
}

function createTurn(parts: Omit<Visit, "progress" | "complain">): {
  visit: Visit;
  problems: string[];
} {
  const { data, feed, signal } = parts;
  const problems: string[] = [];
  const visit: Visit = {
    ...parts,
    progress: ({ credit }, news) => console.log(`${feedName(feed)}, ${credit}: ${news}`),
    complain(source, problem) {
      // Being shut down is no fault of the source.
      signal.throwIfAborted();
      visit.progress(source, problem);
      problems.push(`${source.credit}: ${problem}`);
      recordCheck(data, feed, problems);
    },
  };
  return { visit, problems };
}
