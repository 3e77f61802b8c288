import { tryGetJson } from "@/api/client";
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
  const reply = await tryGetJson(`/content?since=${encodeURIComponent(since)}`, contentReply);
  if (!reply) return false;
  const { full, cursor, species, regulations, deleted } = reply;
  await save(
    ...mirrorChanges(speciesTable, { full, changed: species, deleted: deleted.species }),
    ...mirrorChanges(regulationsTable, {
      full,
      changed: regulations,
      deleted: deleted.regulations,
    }),
    syncState.put([{ id: "content", cursor }]),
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
