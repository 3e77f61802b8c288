import { useMemo } from "react";
import type { Headline } from "@/content/alerts";
import { usePublished } from "@/content/notices";
import { alertPhase } from "@/content/periods";
import { useNow } from "@/platform/clock";
import { useRow } from "@/platform/repository/hooks";
import { useStore } from "@/platform/stores";
import { alertPreferences } from "./mutedTypes";
import { inboxStateTable, NEW_INBOX, type InboxState } from "./tables";

export function useInboxState(): InboxState {
  return useRow(inboxStateTable, NEW_INBOX.id).data ?? NEW_INBOX;
}

/** An alert is news when it arrives and again when it starts, and no longer once it has ended. */
export function unreadAmong(alerts: Headline[], state: InboxState, now: number): Headline[] {
  const [unread, early] = [new Set(state.unreadIds), new Set(state.earlyIds)];
  return alerts.filter((alert) =>
    unread.has(alert.id)
      ? alertPhase(alert, now) !== "ended"
      : early.has(alert.id) && alertPhase(alert, now) === "inForce",
  );
}

export function useBellCount(): number {
  const published = usePublished();
  const state = useInboxState();
  const { muted } = useStore(alertPreferences);
  const now = useNow();
  return useMemo(() => {
    const alerts = published.flatMap(({ alert }) => alert ?? []);
    return unreadAmong(alerts, state, now).filter(({ type }) => !muted.includes(type)).length;
  }, [published, state, muted, now]);
}

/** By when each was last news, so that a ban sent in January is on top when it starts in May. */
export function latestFirst(alerts: Headline[], now: number): Headline[] {
  return alerts
    .map((alert) => {
      const start = Date.parse(alert.validFrom);
      const told = Date.parse(alert.notifiedAt ?? alert.sentAt);
      return { alert, raisedAt: start <= now ? Math.max(start, told) : told };
    })
    .sort((a, b) => b.raisedAt - a.raisedAt)
    .map(({ alert }) => alert);
}
