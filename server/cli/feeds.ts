import { openDataFolder, type DataFolder } from "@server/dataFolder";
import { Fetcher } from "@server/feeds/fetcher";
import { feedName, readFeedList } from "@server/feeds/list";
import { readFeedStatuses } from "@server/feeds/status";
import type { Series } from "@server/grids/days";
import { currentGrids } from "@server/grids/published";
import { coverOf } from "@server/grids/seaShare";
import { aligned } from "./print";

const HEADINGS = ["Layer", "Source", "Date", "Sea covered", "Bytes", "Error"];

export async function feeds(flags: { feeds: string; data: string }): Promise<void> {
  const list = readFeedList(flags.feeds);
  const data = openDataFolder(flags.data);
  await new Fetcher(data, list).runOnce();

  const statuses = readFeedStatuses(data);
  const rows = statuses.map((feed) => [
    feedName(feed),
    ...gridCells(data, feed),
    feed.lastError ?? "-",
  ]);
  console.log(`\n${aligned([HEADINGS, ...rows])}`);
  const troubled = statuses.filter(({ lastError }) => lastError).map(feedName);
  if (troubled.length > 0)
    throw new Error(`a source failed or is stale for ${troubled.join(", ")}`);
}

function gridCells(data: DataFolder, series: Series): string[] {
  const grid = currentGrids(data, series).at(0);
  if (!grid) return ["-", "-", "-", "-"];
  const share = coverOf(data, grid);
  return [grid.source, grid.dataDate ?? "-", `${(100 * share).toFixed(1)}%`, String(grid.bytes)];
}
