import type { Database } from "better-sqlite3";
import { createHmac, randomBytes } from "node:crypto";
import { DAY_MS } from "@/ocean/calendar";

export const SESSION_IDLE_MS = 7 * DAY_MS;

/** Sessions are stored under a digest keyed by the secret, so a new secret ends them all. */
export class EditorSessions {
  /** Expiries that a full or read-only disk refused. Editors must still get in, to see what is wrong. */
  private readonly unstored = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly secret: string,
  ) {}

  start(): string {
    const session = randomBytes(32).toString("base64url");
    this.extend(this.digest("session", session));
    return session;
  }

  /** False when the session is unknown or has lapsed. */
  renew(session: string): boolean {
    const digest = this.digest("session", session);
    const stored = "SELECT expiresAt FROM editorSessions WHERE digest = ?";
    const expiresAt =
      this.unstored.get(digest) ??
      this.database.prepare<[string], number>(stored).pluck().get(digest);
    if (!expiresAt || expiresAt < Date.now()) return false;
    this.extend(digest);
    return true;
  }

  end(session: string): void {
    const digest = this.digest("session", session);
    this.unstored.delete(digest);
    this.database.prepare("DELETE FROM editorSessions WHERE digest = ?").run(digest);
  }

  /** Every form carries this, and a page on another site cannot know it. */
  formToken(session: string): string {
    return this.digest("form", session);
  }

  private extend(digest: string): void {
    const expiresAt = Date.now() + SESSION_IDLE_MS;
    try {
      this.database.prepare("DELETE FROM editorSessions WHERE expiresAt < ?").run(Date.now());
      this.database.prepare("REPLACE INTO editorSessions VALUES (?, ?)").run(digest, expiresAt);
      this.unstored.delete(digest);
    } catch {
      this.unstored.set(digest, expiresAt);
    }
  }

  private digest(purpose: string, session: string): string {
    return createHmac("sha256", this.secret).update(`${purpose}:${session}`).digest("base64url");
  }
}
