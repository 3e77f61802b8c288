import type { Database } from "better-sqlite3";
import type { Alert } from "@/ocean/api/alerts";
import type { Regulation, Species } from "@/ocean/api/content";

export const KINDS = ["alerts", "regulations", "species"] as const;
export type Kind = (typeof KINDS)[number];
export type Records = { alerts: Alert; regulations: Regulation; species: Species };

type Row = { id: string; document: string | null };

/** `stoppedAt` is the cursor to go on from, when a limit was reached. */
type Changes<K extends Kind> = { changed: Records[K][]; deleted: string[]; stoppedAt?: string };

const NO_LIMIT = -1;

/** Published records, and the order in which they changed. */
export class ContentStore {
  constructor(private readonly database: Database) {}

  /** Runs `work` with other writers held off; all of it is stored or none. */
  writing<T>(work: () => T): T {
    return this.database.transaction(work).immediate();
  }

  /** Runs `work` against one unchanging state of the database. */
  reading<T>(work: () => T): T {
    return this.database.transaction(work).deferred();
  }

  /** Null for a deleted record, undefined for one that never was. */
  find<K extends Kind>(kind: K, id: string): Records[K] | null | undefined {
    const row = this.database
      .prepare<string[], Row>("SELECT id, document FROM contentRecords WHERE kind = ? AND id = ?")
      .get(kind, id);
    return row?.document && JSON.parse(row.document);
  }

  list<K extends Kind>(kind: K): Records[K][] {
    return this.changesAfter(kind, 0).changed;
  }

  /** Null deletes the record. */
  put<K extends Kind>(kind: K, id: string, record: Records[K] | null): void {
    const revision = this.database.prepare("INSERT INTO contentRevisions DEFAULT VALUES").run();
    this.database
      .prepare("REPLACE INTO contentRecords (kind, id, revision, document) VALUES (?, ?, ?, ?)")
      .run(kind, id, revision.lastInsertRowid, record && JSON.stringify(record));
  }

  /** Empty until something is stored. */
  latestCursor(): string {
    const latest = "SELECT cursor FROM contentRevisions ORDER BY revision DESC LIMIT 1";
    return this.database.prepare<[], string>(latest).pluck().get() ?? "";
  }

  /** The cursors that `/alerts` and `/content` end on now. Each moves only with its own records. */
  latestCursors(): { alerts: string; content: string } {
    const latest = this.database
      .prepare<[Kind, Kind], string>(
        `SELECT cursor FROM contentRevisions WHERE revision IN (1,
           (SELECT max(revision) FROM contentRecords WHERE kind = ?),
           (SELECT max(revision) FROM contentRecords WHERE kind = ?))
         ORDER BY revision DESC`,
      )
      .pluck();
    return {
      alerts: latest.get("alerts", "alerts") ?? "",
      content: latest.get("species", "regulations") ?? "",
    };
  }

  /** Zero, which comes before everything, for a cursor that this database did not issue. */
  revisionAt(cursor = ""): number {
    const issued = "SELECT revision FROM contentRevisions WHERE cursor = ?";
    return this.database.prepare<[string], number>(issued).pluck().get(cursor) ?? 0;
  }

  /** The first `limit` changes after `revision`, latest first. */
  changesAfter<K extends Kind>(kind: K, revision: number, limit = NO_LIMIT): Changes<K> {
    const rows = this.database
      .prepare<[string, number, number], Row & { cursor: string }>(
        `SELECT id, document, cursor FROM contentRecords JOIN contentRevisions USING (revision)
         WHERE kind = ? AND revision > ? ORDER BY revision LIMIT ?`,
      )
      .all(kind, revision, limit)
      .reverse();
    return {
      changed: rows.flatMap(({ document }) => (document ? [JSON.parse(document)] : [])),
      deleted: revision === 0 ? [] : rows.flatMap(({ id, document }) => (document ? [] : [id])),
      stoppedAt: rows.length === limit ? rows[0].cursor : undefined,
    };
  }
}
