import type { Alert } from "@/ocean/api/alerts";

export type PushListener = {
  onReceive(alert: Alert): void;
  /** An alert was edited or withdrawn. */
  onRevised(): void;
  /** The registration has ended and must be made again. */
  onLost(): void;
};

/** The phone's half of push: one registration, from `register` to its loss or `close`. */
export type Push = {
  /** Resolves with this phone's token, or rejects when the server refuses or is out of reach. */
  register(): Promise<string>;
  close(): void;
};

export type PushProvider = (listener: PushListener) => Push;
