import { getPages, mergeChanges } from "@/api/pages";
import { alertsReply } from "@/api/replies";
import type { Alert, AlertsReply } from "@/ocean/api/alerts";
import { createMutex } from "@/platform/mutex";
import { announce } from "./announce";
import { confirmCursor, storePushed, storeReply } from "./inbox";
import { readInboxState } from "./tables";

/** Every change after `cursor` as one reply, or null if any page of it fails. */
async function fetchChanges(cursor?: string): Promise<AlertsReply | null> {
  const pages = await getPages("/alerts", alertsReply, cursor);
  if (!pages) return null;
  const { changed, deleted } = mergeChanges(
    pages.map((page) => ({ changed: page.alerts, deleted: page.deleted })),
  );
  return { ...pages[pages.length - 1], full: pages[0].full, alerts: changed, deleted };
}

/**
 * A reply repeats each change that came by push. If it leaves one out, the push came late or the
 * server was restored from a backup, and only a whole snapshot can put the phone right.
 */
function repeatsAll({ full, alerts, deleted }: AlertsReply, pushedIds: string[]): boolean {
  const repeated = new Set([...alerts.map(({ id }) => id), ...deleted]);
  return full || pushedIds.every((id) => repeated.has(id));
}

// A push waits for any refresh under way, whose reply may have been made before that change.
const withLock = createMutex();

// A burst from the server is answered by one more request, or one write, not one for each.
let nextRefresh: Promise<void> | undefined;
const pushed: [id: string, alert: Alert | null][] = [];

/** Fetches what was sent, edited or withdrawn. With no answer the inbox stays as it is. */
export function refreshAlerts(): Promise<void> {
  return (nextRefresh ??= withLock(async () => {
    nextRefresh = undefined;
    const { cursor, pushedIds } = await readInboxState();
    let reply = await fetchChanges(cursor);
    if (reply && !repeatsAll(reply, pushedIds)) reply = await fetchChanges();
    if (reply) await announce(await storeReply(reply));
  }));
}

/** Makes no call if the inbox is already at the server's latest cursor. */
export async function checkAlerts(latestCursor: string): Promise<void> {
  if (!(await confirmCursor(latestCursor))) await refreshAlerts();
}

function receive(id: string, alert: Alert | null): Promise<void> {
  pushed.push([id, alert]);
  return withLock(async () => {
    if (pushed.length > 0) await announce(await storePushed(new Map(pushed.splice(0))));
  });
}

export const receivePushed = (alert: Alert): Promise<void> => receive(alert.id, alert);

export const receiveWithdrawal = (id: string): Promise<void> => receive(id, null);
