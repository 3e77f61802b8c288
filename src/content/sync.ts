import { getPages, mergeChanges } from "@/api/pages";
import { contentReply } from "@/api/replies";
import { log } from "@/platform/logger";
import { createMutex } from "@/platform/mutex";
import { defineTable, save } from "@/platform/repository/tables";
import { keepPicturesOffline } from "./pictures";
import { mirrorChanges, regulationsTable, speciesTable } from "./tables";

const syncState = defineTable<{ id: "content"; cursor: string }>("sync_state");

// Overlapping syncs could store an older reply over a newer one.
const withLock = createMutex();

async function fetchChanges(since: string): Promise<boolean> {
  const pages = await getPages("/content", contentReply, since);
  if (!pages) return false;
  const [{ full }] = pages;
  const species = pages.map((page) => ({ changed: page.species, deleted: page.deleted.species }));
  const rules = pages.map((page) => ({
    changed: page.regulations,
    deleted: page.deleted.regulations,
  }));
  await save(
    ...mirrorChanges(speciesTable, { full, ...mergeChanges(species) }),
    ...mirrorChanges(regulationsTable, { full, ...mergeChanges(rules) }),
    syncState.put([{ id: "content", cursor: pages[pages.length - 1].cursor }]),
  );
  return true;
}

/**
 * Brings species and regulations up to date in one write, or leaves both as they were. Makes no
 * call for them if they are already at the server's `latestCursor`.
 */
export function syncContent(latestCursor?: string): Promise<void> {
  return withLock(async () => {
    const held = (await syncState.get("content"))?.cursor ?? "";
    if (held === latestCursor || (await fetchChanges(held))) keepPicturesOffline().catch(log.warn);
  });
}
