import { tryGetJson } from "@/api/client";
import { contentReplySchema } from "@/ocean/api/content";
import { log } from "@/platform/logger";
import { defineTable, save } from "@/platform/repository/tables";
import { createTurns } from "@/platform/turns";
import { keepPicturesOffline } from "@/species/pictures";
import { speciesTable } from "@/species/table";
import { mirrorChanges } from "./mirror";
import { regulationsTable } from "./table";

const syncState = defineTable<{ id: "content"; cursor: string }>("sync_state");

// Overlapping syncs could store an older reply over a newer one.
const inTurn = createTurns();

/** Brings species and regulations up to date in one write, or leaves both as they were. */
export function syncContent(): Promise<void> {
  return inTurn(async () => {
    const since = encodeURIComponent((await syncState.get("content"))?.cursor ?? "");
    const reply = await tryGetJson(`/content?since=${since}`, contentReplySchema);
    if (!reply) return;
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
    keepPicturesOffline().catch(log.warn);
  });
}
