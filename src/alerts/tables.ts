import { defineTable } from "@/platform/repository/tables";

/** What only this phone knows. It is one small row, so the bell never has to read the alerts. */
export type InboxState = {
  id: "alerts";
  unreadIds: string[];
  /** Alerts that came by push since the last sync. */
  pushedIds: string[];
  cursor?: string;
  checkedAt?: number;
};

export const inboxStateTable = defineTable<InboxState>("sync_state");

export const NEW_INBOX: InboxState = { id: "alerts", unreadIds: [], pushedIds: [] };

export async function readInboxState(): Promise<InboxState> {
  return (await inboxStateTable.get(NEW_INBOX.id)) ?? NEW_INBOX;
}
