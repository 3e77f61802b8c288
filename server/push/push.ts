import type { Alert } from "@/ocean/api/alerts";

/** The server's half of push. Delivery is best effort: whatever a phone misses, it syncs. */
export interface Push {
  /** The phones that can be reached now. */
  tokens(): string[];
  send(alert: Alert, tokens: string[]): void;
  /** Tells every phone that an alert was edited or withdrawn. */
  announceRevision(): void;
}
