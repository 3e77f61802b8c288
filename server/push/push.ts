import type { Alert } from "@/ocean/api/alerts";

export type Revision = { alert: Alert } | { withdrawnId: string };

/** The server's half of push. Delivery is best effort: whatever a phone misses, it syncs. */
export interface Push {
  /** The phones that can be reached now. */
  tokens(): string[];
  send(alert: Alert, tokens: string[]): void;
  /** Gives every phone the change itself, so that thousands need not call for it at once. */
  announceRevision(revision: Revision): void;
}
