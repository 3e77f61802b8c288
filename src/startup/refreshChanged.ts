import { checkAlerts, refreshAlerts } from "@/alerts/refresh";
import { tryGetJson } from "@/api/client";
import { syncContent } from "@/content/sync";
import { downloader } from "@/downloads/appDownloader";
import { changesSchema } from "@/ocean/api/layers";

/** Asks in one small call what has changed, and fetches that. With no answer it tries everything. */
export async function refreshChanged(): Promise<void> {
  const changes = await tryGetJson("/changes", changesSchema);
  await Promise.all([
    downloader.refresh({ tag: changes?.grids }),
    changes ? checkAlerts(changes.alerts) : refreshAlerts(),
    syncContent(changes?.content),
  ]);
}
