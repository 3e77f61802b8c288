import { tryGetJson } from "@/api/client";
import { alertsReply } from "@/api/replies";
import type { Alert, AlertsReply } from "@/ocean/api/alerts";

// About 50 KB, which a weak signal carries well inside one request's time limit.
const PAGE_SIZE = 100;

/** Every change after `cursor` as one reply, or null if any page of it fails. */
export async function fetchChanges(cursor = ""): Promise<AlertsReply | null> {
  const alerts = new Map<string, Alert>();
  const deleted: string[] = [];
  let full: boolean | undefined;
  for (;;) {
    const path = `/alerts?since=${encodeURIComponent(cursor)}&limit=${PAGE_SIZE}`;
    const page = await tryGetJson(path, alertsReply);
    // A later page starts over only if the server's database was swapped in between.
    if (!page || (page.full && full !== undefined)) return null;
    full ??= page.full;
    page.alerts.forEach((alert) => alerts.set(alert.id, alert));
    page.deleted.forEach((id) => alerts.delete(id));
    deleted.push(...page.deleted);
    if (!page.more) return { ...page, full, alerts: [...alerts.values()], deleted };
    cursor = page.cursor;
  }
}
