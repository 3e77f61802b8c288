import type { Database } from "better-sqlite3";
import { createHmac, randomBytes } from "node:crypto";
import { DAY_MS } from "@/ocean/calendar";

export const SESSION_IDLE_MS = 7 * DAY_MS;

/** Sessions are stored under a digest keyed by the secret, so a new secret ends them all. */
export class EditorSessions {
  constructor(
    private readonly database: Database,
    private readonly secret: string,
  ) {}

  start(): string {
    const session = randomBytes(32).toString("base64url");
    this.database.prepare("DELETE FROM editorSessions WHERE expiresAt < ?").run(Date.now());
    this.database
      .prepare("INSERT INTO editorSessions (digest, expiresAt) VALUES (?, ?)")
      .run(this.digest("session", session), Date.now() + SESSION_IDLE_MS);
    return session;
  }

  /** False when the session is unknown or has lapsed. */
  renew(session: string): boolean {
    const digest = this.digest("session", session);
    const open = "SELECT 1 FROM editorSessions WHERE digest = ? AND expiresAt >= ?";
    if (!this.database.prepare(open).get(digest, Date.now())) return false;
    try {
      this.database
        .prepare("UPDATE editorSessions SET expiresAt = ? WHERE digest = ?")
        .run(Date.now() + SESSION_IDLE_MS, digest);
    } catch {
      // On a full or read-only disk the session goes on, so that the pages can say what is wrong.
    }
    return true;
  }

  end(session: string): void {
    const digest = this.digest("session", session);
    this.database.prepare("DELETE FROM editorSessions WHERE digest = ?").run(digest);
  }

  /** Every form carries this, and a page on another site cannot know it. */
  formToken(session: string): string {
    return this.digest("form", session);
  }

  private digest(purpose: string, session: string): string {
    return createHmac("sha256", this.secret).update(`${purpose}:${session}`).digest("base64url");
  }
}
