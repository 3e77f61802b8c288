import { Image } from "expo-image";
import { useEffect } from "react";
import { tryGetJson } from "@/api/client";
import { contentReply } from "@/api/replies";
import { log } from "@/platform/logger";
import { createMutex } from "@/platform/mutex";
import { getConnection } from "@/platform/network";
import { defineTable, save } from "@/platform/repository/tables";
import { preferences } from "@/preferences/preferences";
import { mirrorChanges, regulationsTable, speciesTable } from "./tables";

const syncState = defineTable<{ id: "content"; cursor: string }>("sync_state");

// Overlapping syncs could store an older reply over a newer one.
const withLock = createMutex();

/** Brings species and regulations up to date in one write, or leaves both as they were. */
export function syncContent(): Promise<void> {
  return withLock(async () => {
    const since = encodeURIComponent((await syncState.get("content"))?.cursor ?? "");
    const reply = await tryGetJson(`/content?since=${since}`, contentReply);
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

// One try for each run of the app: a dead link must not cost data at every sync.
const tried = new Set<string>();

/** Fetches the editor's pictures into the image cache, for the day there is no signal. */
export async function keepPicturesOffline(): Promise<void> {
  if (preferences.wifiOnly && (await getConnection()) !== "wifi") return;
  for (const { imageUrl } of await speciesTable.all()) {
    if (!imageUrl || tried.has(imageUrl)) continue;
    tried.add(imageUrl);
    await Image.prefetch(imageUrl, "disk");
  }
}

const sync = (): void => void syncContent().catch(log.warn);

/** Syncs as a list opens, so that it shows the editor's latest. Returns the way to try again. */
export function useContentSync(): () => void {
  useEffect(sync, []);
  return sync;
}
