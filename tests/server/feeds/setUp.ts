import { onTestFinished, vi } from "vitest";
import { Fetcher } from "@server/feeds/fetcher";
import { readFeedList } from "@server/feeds/list";
import { readFeedStatuses } from "@server/feeds/status";
import { listFile, startProvider } from "@tests/support/feedProvider";
import { emptyFolder, listed, readingAt } from "../grids/folder";

export async function providerForTest() {
  const provider = await startProvider();
  onTestFinished(provider.stop);
  return provider;
}

/** An empty data folder, and a provider whose dataset "main" is its SST feed. */
export async function setUp() {
  vi.spyOn(console, "log").mockImplementation(() => {});
  const provider = await providerForTest();
  const data = emptyFolder();
  return {
    provider,
    data,
    grid: () => listed(data).grids[0],
    celsius: () => readingAt(data).value,
    /** Runs the feed as a fresh start would, and returns its `lastError`. */
    async run(entry = {}, settings = {}) {
      const path = listFile([{ layer: "sst", ...provider.source("main"), ...entry }], settings);
      await new Fetcher(data, readFeedList(path)).runOnce();
      return readFeedStatuses(data)[0].lastError;
    },
  };
}
