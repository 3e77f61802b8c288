export type Failure =
  /** No connection, or one that broke. */
  | "unreachable"
  /** No bytes within the time limit. */
  | "stalled"
  | "refused"
  /** Something other than the file came back, such as a Wi-Fi login page. */
  | "unreadable"
  | "corrupt"
  | "newer-version"
  | "no-space"
  | "storage";

export class DownloadError extends Error {
  constructor(readonly failure: Failure) {
    super(`The download failed: ${failure}`);
  }
}
