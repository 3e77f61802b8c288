import { refreshAlerts } from "@/alerts/refresh";
import { readInboxState } from "@/alerts/tables";
import { tryGetJson } from "@/api/client";
import { syncContent } from "@/content/sync";
import { downloader } from "@/downloads/appDownloader";
import { changesSchema } from "@/ocean/api/layers";

/** Asks in one small call what has changed, and fetches that. With no answer it tries everything. */
export async function refreshChanged(): Promise<void> {
  const changes = await tryGetJson("/changes", changesSchema);
  const alertsAreHeld = changes && changes.alerts === (await readInboxState()).cursor;
  await Promise.all([
    downloader.refresh({ tag: changes?.grids }),
    alertsAreHeld || refreshAlerts(),
    syncContent(),
  ]);
}
