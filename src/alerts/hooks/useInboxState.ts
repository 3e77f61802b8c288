import { useRow } from "@/platform/repository/hooks";
import { inboxStateTable, NEW_INBOX, type InboxState } from "../tables";

export function useInboxState(): InboxState {
  return useRow(inboxStateTable, NEW_INBOX.id).data ?? NEW_INBOX;
}
