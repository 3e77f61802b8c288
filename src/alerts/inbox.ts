import { hasEnded, type Alert, type AlertsReply } from "@/ocean/api/alerts";
import { save } from "@/platform/repository/tables";
import { createTurns } from "@/platform/turns";
import { mirrorChanges } from "@/regulations/mirror";
import { alertsTable, inboxStateTable, readInboxState } from "./tables";

export type News = { arrived: Alert[]; withdrawnIds: string[] };

// Each change reads the inbox's state and writes it back.
const inTurn = createTurns();

const idsOf = (alerts: Alert[]): string[] => alerts.map(({ id }) => id);

function without(ids: string[], unwanted: string[]): string[] {
  const dropped = new Set(unwanted);
  return ids.filter((id) => !dropped.has(id));
}

export function storeReply(reply: AlertsReply): Promise<News> {
  const { alerts, deleted, full, cursor } = reply;
  // By the server's clock: a phone that runs a day fast must still hear of tonight's storm.
  const now = Date.parse(reply.serverTime);
  return inTurn(async () => {
    const state = await readInboxState();
    const heldIds = new Set(full || alerts.length > 0 ? idsOf(await alertsTable.all()) : []);
    const arrived = alerts.filter((alert) => !heldIds.has(alert.id) && !hasEnded(alert, now));
    // A reply repeats each pushed alert that still stands. One that it leaves out was withdrawn
    // while its push was on the way, or was lost when the server was restored.
    const unvouchedIds = without(full ? [...heldIds] : state.pushedIds, idsOf(alerts));
    const withdrawnIds = [...deleted, ...unvouchedIds];
    const unreadIds = [...without(state.unreadIds, withdrawnIds), ...idsOf(arrived)];
    await save(
      ...mirrorChanges(alertsTable, { full, changed: alerts, deleted: withdrawnIds }),
      inboxStateTable.put([{ ...state, unreadIds, pushedIds: [], cursor, checkedAt: Date.now() }]),
    );
    // What was sent before the app was installed is not news.
    return { arrived: state.cursor ? arrived : [], withdrawnIds };
  });
}

export function storePushed(pushed: Alert[]): Promise<News> {
  return inTurn(async () => {
    const unheld = new Map<string, Alert>();
    for (const alert of pushed) {
      if (!(await alertsTable.get(alert.id))) unheld.set(alert.id, alert);
    }
    const arrived = [...unheld.values()].filter(
      (alert) => !hasEnded(alert, Date.parse(alert.sentAt)),
    );
    if (unheld.size > 0) {
      const state = await readInboxState();
      const unreadIds = [...state.unreadIds, ...idsOf(arrived)];
      const pushedIds = [...state.pushedIds, ...unheld.keys()];
      await save(
        alertsTable.put([...unheld.values()]),
        inboxStateTable.put([{ ...state, unreadIds, pushedIds }]),
      );
    }
    return { arrived, withdrawnIds: [] };
  });
}

export function markRead(ids: string[]): Promise<void> {
  return inTurn(async () => {
    const state = await readInboxState();
    await save(inboxStateTable.put([{ ...state, unreadIds: without(state.unreadIds, ids) }]));
  });
}
