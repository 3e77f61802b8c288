import { readFileSync } from "node:fs";
import { decodeField, openGrid } from "@/ocean/grid/reader";
import { openDataFolder, type DataFolder } from "@server/dataFolder";
import { feedName, readFeedList } from "@server/feeds/list";
import { runFeedsOnce } from "@server/feeds/start";
import { readFeedHealth } from "@server/feeds/status";
import type { Series } from "@server/grids/days";
import { gridPath } from "@server/grids/files";
import { currentGrids } from "@server/grids/published";
import { seaShareOf } from "@server/grids/seaShare";

const HEADINGS = ["Layer", "Source", "Date", "Sea covered", "Bytes", "Error"];

export async function feeds(flags: { feeds: string; data: string }): Promise<void> {
  const list = readFeedList(flags.feeds);
  const data = openDataFolder(flags.data);
  await runFeedsOnce(data, list);

  const health = readFeedHealth(data);
  const rows = health.map((feed) => [
    feedName(feed),
    ...gridCells(data, feed),
    feed.lastError ?? "-",
  ]);
  console.log(`\n${aligned([HEADINGS, ...rows])}`);
  const troubled = health.filter(({ lastError }) => lastError).map(feedName);
  if (troubled.length > 0)
    throw new Error(`a source failed or is stale for ${troubled.join(", ")}`);
}

function gridCells(data: DataFolder, series: Series): string[] {
  const grid = currentGrids(data, series).at(0);
  if (!grid) return ["-", "-", "-", "-"];
  const share = seaShareOf(decodeField(openGrid(readFileSync(gridPath(data, grid.checksum)))));
  return [grid.source, grid.dataDate ?? "-", `${(100 * share).toFixed(1)}%`, String(grid.bytes)];
}

function aligned(rows: string[][]): string {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  const padded = rows.map((row) => row.map((cell, column) => cell.padEnd(widths[column])));
  return padded.map((row) => row.join("  ").trimEnd()).join("\n");
}
