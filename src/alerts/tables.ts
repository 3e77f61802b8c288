import { defineTable } from "@/platform/repository/tables";

/** What only this phone knows of its alerts. */
export type InboxState = {
  id: "alerts";
  unreadIds: string[];
  /** Alerts that came before their start, and have not been read since it. */
  earlyIds?: string[];
  /** Alerts that a push added, changed or withdrew since the last sync. */
  pushedIds: string[];
  cursor?: string;
  checkedAt?: number;
};

export const inboxStateTable = defineTable<InboxState>("sync_state");

export const NEW_INBOX: InboxState = { id: "alerts", unreadIds: [], pushedIds: [] };

export async function readInboxState(): Promise<InboxState> {
  return (await inboxStateTable.get(NEW_INBOX.id)) ?? NEW_INBOX;
}
