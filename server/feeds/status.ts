import type { DataFolder } from "@server/dataFolder";
import type { Series } from "@server/grids/days";

export type ErrorKind = "refused" | "missing" | "down" | "unusable" | "stale" | "empty" | "disk";

/** How a feed's last turn went. All is null before its first. */
export type FeedStatus = Series & {
  checkedAt: string | null;
  servedBy: "first" | "fallback" | "none" | null;
  /** All that went wrong, and the kind of the first. */
  lastError: string | null;
  errorKind: ErrorKind | null;
};

/** Makes these the feeds that are reported on. Those already known keep their status. */
export function trackFeeds({ database }: DataFolder, feeds: Series[]): void {
  const names = feeds.map(({ layerId, variant }) => layerId + variant);
  database
    .prepare(
      "DELETE FROM feedStatus WHERE layerId || variant NOT IN (SELECT value FROM json_each(?))",
    )
    .run(JSON.stringify(names));
  const add = database.prepare("INSERT OR IGNORE INTO feedStatus (layerId, variant) VALUES (?, ?)");
  for (const { layerId, variant } of feeds) add.run(layerId, variant);
}

export function saveFeedStatus({ database }: DataFolder, status: FeedStatus): void {
  database
    .prepare(
      `UPDATE feedStatus
       SET checkedAt = :checkedAt, servedBy = :servedBy, lastError = :lastError, errorKind = :errorKind
       WHERE layerId = :layerId AND variant = :variant`,
    )
    .run(status);
}

export function readFeedStatuses({ database }: DataFolder): FeedStatus[] {
  return database.prepare<[], FeedStatus>("SELECT * FROM feedStatus ORDER BY rowid").all();
}
