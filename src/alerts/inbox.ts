import { alertsTable, headlineChanges, readHeadlines, type Headline } from "@/content/alerts";
import { alertPhase } from "@/content/periods";
import { mirrorChanges } from "@/content/tables";
import { ENDED_ALERT_KEPT_MS, hasEnded, type Alert, type AlertsReply } from "@/ocean/api/alerts";
import { HOUR_MS } from "@/ocean/calendar";
import { createMutex } from "@/platform/mutex";
import { save } from "@/platform/repository/tables";
import { inboxStateTable, readInboxState, type InboxState } from "./tables";

export type News = { arrived: Alert[]; withdrawn: Headline[] };

/** `now` is by the server's clock: a phone that runs a day fast must still hear of tonight's storm. */
type Changes = { changed: Alert[]; removedIds: string[]; now: number };

/** An alert that starts sooner than this after it arrives is not raised a second time. */
const EARLY_BY_MS = HOUR_MS;

// Each change reads the inbox's state and writes it back.
const withLock = createMutex();

const idsOf = (alerts: { id: string }[]): string[] => alerts.map(({ id }) => id);

function without(ids: string[], unwanted: string[]): string[] {
  const dropped = new Set(unwanted);
  return ids.filter((id) => !dropped.has(id));
}

async function apply(
  state: InboxState,
  held: Headline[],
  { changed, removedIds, now }: Changes,
): Promise<News> {
  const heldById = new Map(held.map((alert) => [alert.id, alert]));
  const arrived = changed.filter((alert) => {
    const known = heldById.get(alert.id);
    return (!known || (alert.notifiedAt ?? "") > known.updatedAt) && !hasEnded(alert, now);
  });
  const early = changed.filter(({ validFrom }) => Date.parse(validFrom) > now + EARLY_BY_MS);
  const joined = (ids: string[], added: Alert[]): string[] => [
    ...new Set([...without(ids, removedIds), ...idsOf(added)]),
  ];
  const unreadIds = joined(state.unreadIds, arrived);
  const earlyIds = joined(state.earlyIds ?? [], early);
  await save(
    ...mirrorChanges(alertsTable, { full: false, changed, deleted: removedIds }),
    ...headlineChanges(held, changed, removedIds),
    inboxStateTable.put([{ ...state, unreadIds, earlyIds }]),
  );
  const withdrawn = removedIds.flatMap((id) => heldById.get(id) ?? []);
  return { arrived, withdrawn };
}

export function storeReply(reply: AlertsReply): Promise<News> {
  const { alerts, deleted, full, cursor } = reply;
  const now = Date.parse(reply.serverTime);
  const isLongEnded = (alert: Alert | Headline): boolean =>
    hasEnded(alert, now - ENDED_ALERT_KEPT_MS);
  return withLock(async () => {
    const state = await readInboxState();
    const held = await readHeadlines();
    const changed = alerts.filter((alert) => !isLongEnded(alert));
    const dropped = full ? held : [...held, ...alerts].filter(isLongEnded);
    const removedIds = without([...deleted, ...idsOf(dropped)], idsOf(changed));
    const synced = { ...state, pushedIds: [], cursor, checkedAt: Date.now() };
    const news = await apply(synced, held, { changed, removedIds, now });
    // What was sent before the app was installed is not news.
    return state.cursor ? news : { ...news, arrived: [] };
  });
}

/** Notes the time of a check if the inbox is already at the server's cursor, and says whether it is. */
export function confirmCursor(latestCursor: string): Promise<boolean> {
  return withLock(async () => {
    const state = await readInboxState();
    const current = state.cursor === latestCursor && state.pushedIds.length === 0;
    if (current) await save(inboxStateTable.put([{ ...state, checkedAt: Date.now() }]));
    return current;
  });
}

/** Null stands for a withdrawal. A push that is no newer than what the phone holds is ignored. */
export function storePushed(pushed: Map<string, Alert | null>): Promise<News> {
  return withLock(async () => {
    const [state, held] = [await readInboxState(), await readHeadlines()];
    const versions = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]));
    const changed = [...pushed.values()]
      .filter((alert) => alert !== null)
      .filter(({ id, updatedAt }) => updatedAt > (versions.get(id) ?? ""));
    const removedIds = idsOf(held).filter((id) => pushed.get(id) === null);
    const pushedIds = [...state.pushedIds, ...idsOf(changed), ...removedIds];
    const now = Math.min(...changed.map(({ updatedAt }) => Date.parse(updatedAt)));
    return apply({ ...state, pushedIds }, held, { changed, removedIds, now });
  });
}

/** One that has yet to start turns unread again when it does. */
export function markRead(ids: string[]): Promise<void> {
  const readAt = Date.now();
  return withLock(async () => {
    const state = await readInboxState();
    const startedIds: string[] = [];
    for (const id of state.earlyIds ?? []) {
      const alert = ids.includes(id) && (await alertsTable.get(id));
      if (alert && alertPhase(alert, readAt) !== "upcoming") startedIds.push(id);
    }
    const unreadIds = without(state.unreadIds, ids);
    const earlyIds = without(state.earlyIds ?? [], startedIds);
    await save(inboxStateTable.put([{ ...state, unreadIds, earlyIds }]));
  });
}
