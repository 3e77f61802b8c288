import { z } from "zod";
import { layerIdSchema, variantSchema } from "@/ocean/api/layers";
import { HOUR_MS, isStale } from "@/ocean/calendar";
import type { DataFolder } from "@server/dataFolder";
import type { Series } from "@server/grids/days";
import { currentGrids } from "@server/grids/published";

export const feedHealthSchema = z.object({
  layerId: layerIdSchema,
  variant: variantSchema,
  source: z.string().nullable(),
  dataDate: z.iso.date().nullable(),
  ageHours: z.int().nullable(),
  stale: z.boolean(),
  checkedAt: z.iso.datetime().nullable(),
  lastError: z.string().nullable(),
});

type FeedHealth = z.infer<typeof feedHealthSchema>;
type Status = Series & Pick<FeedHealth, "checkedAt" | "lastError">;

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

export function recordCheck(
  { database }: DataFolder,
  { layerId, variant }: Series,
  problems: string[],
): void {
  database
    .prepare("UPDATE feedStatus SET checkedAt = ?, lastError = ? WHERE layerId = ? AND variant = ?")
    .run(new Date().toISOString(), problems.join("; ") || null, layerId, variant);
}

export function readFeedHealth(data: DataFolder): FeedHealth[] {
  const now = Date.now();
  const statuses = data.database.prepare<[], Status>("SELECT * FROM feedStatus ORDER BY rowid");
  return statuses.all().map((status) => {
    const grid = currentGrids(data, status).at(0);
    const dataDate = grid?.dataDate ?? null;
    return {
      ...status,
      source: grid?.source ?? null,
      dataDate,
      ageHours: dataDate ? Math.max(0, Math.floor((now - Date.parse(dataDate)) / HOUR_MS)) : null,
      stale: grid !== undefined && isStale(grid, now),
    };
  });
}
