import { alertsTable, headlineChanges, readHeadlines } from "@/content/alerts";
import { mirrorChanges } from "@/content/tables";
import { hasEnded, type Alert, type AlertsReply } from "@/ocean/api/alerts";
import { createMutex } from "@/platform/mutex";
import { save } from "@/platform/repository/tables";
import { inboxStateTable, readInboxState } from "./tables";

export type News = { arrived: Alert[]; withdrawnIds: string[] };

// Each change reads the inbox's state and writes it back.
const withLock = createMutex();

const idsOf = (alerts: { id: string }[]): string[] => alerts.map(({ id }) => id);

function without(ids: string[], unwanted: string[]): string[] {
  const dropped = new Set(unwanted);
  return ids.filter((id) => !dropped.has(id));
}

export function storeReply(reply: AlertsReply): Promise<News> {
  const { alerts, deleted, full, cursor } = reply;
  // By the server's clock: a phone that runs a day fast must still hear of tonight's storm.
  const now = Date.parse(reply.serverTime);
  return withLock(async () => {
    const state = await readInboxState();
    const quiet = !full && alerts.length + deleted.length + state.pushedIds.length === 0;
    const held = quiet ? [] : await readHeadlines();
    const heldIds = new Set(idsOf(held));
    const arrived = alerts.filter((alert) => !heldIds.has(alert.id) && !hasEnded(alert, now));
    // A reply repeats each pushed alert that still stands. One that it leaves out was withdrawn
    // while its push was on the way, or was lost when the server was restored.
    const unvouchedIds = without(full ? [...heldIds] : state.pushedIds, idsOf(alerts));
    const withdrawnIds = [...deleted, ...unvouchedIds];
    const unreadIds = [...without(state.unreadIds, withdrawnIds), ...idsOf(arrived)];
    await save(
      ...mirrorChanges(alertsTable, { full, changed: alerts, deleted: withdrawnIds }),
      ...headlineChanges(held, alerts, withdrawnIds),
      inboxStateTable.put([{ ...state, unreadIds, pushedIds: [], cursor, checkedAt: Date.now() }]),
    );
    // What was sent before the app was installed is not news.
    return { arrived: state.cursor ? arrived : [], withdrawnIds };
  });
}

export function storePushed(pushed: Alert[]): Promise<News> {
  return withLock(async () => {
    const [state, held] = [await readInboxState(), await readHeadlines()];
    const byId = new Map(pushed.map((alert) => [alert.id, alert]));
    held.forEach(({ id }) => byId.delete(id));
    const unheld = [...byId.values()];
    const arrived = unheld.filter((alert) => !hasEnded(alert, Date.parse(alert.sentAt)));
    const unreadIds = [...state.unreadIds, ...idsOf(arrived)];
    const pushedIds = [...state.pushedIds, ...idsOf(unheld)];
    await save(
      alertsTable.put(unheld),
      ...headlineChanges(held, unheld, []),
      inboxStateTable.put([{ ...state, unreadIds, pushedIds }]),
    );
    return { arrived, withdrawnIds: [] };
  });
}

export function markRead(ids: string[]): Promise<void> {
  return withLock(async () => {
    const state = await readInboxState();
    await save(inboxStateTable.put([{ ...state, unreadIds: without(state.unreadIds, ids) }]));
  });
}
