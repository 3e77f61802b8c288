import type { Database, Statement } from "better-sqlite3";
import { ENDED_ALERT_KEPT_MS, type Alert } from "@/ocean/api/alerts";
import type { Regulation, RuleEffect, Species } from "@/ocean/api/content";
import type { Draft } from "@/ocean/api/records";

export const KINDS = ["alerts", "regulations", "species"] as const;
export type Kind = (typeof KINDS)[number];
export type Records = { alerts: Alert; regulations: Regulation; species: Species };
export type Drafts = { [K in Kind]: Draft<Records[K]> };

export const VERSIONS_KEPT = 100;

const DOCUMENT_BY_ID = "SELECT document FROM contentRecords WHERE kind = ? AND id = ?";

type Row = { id: string; document: string | null };
export type Slice = { offset: number; limit: number };
type Link = { ruleId: string; effect: RuleEffect | null };
type AreaTexts = { title: string | null; placeName: string | null };
type NamedArea = AreaTexts & { kind: Kind; id: string; translation: AreaTexts };

/** `stoppedAt` is the cursor to go on from, when a limit was reached. */
export type Changes = {
  changed: { [K in Kind]: Records[K][] };
  deleted: Record<Kind, string[]>;
  stoppedAt?: string;
};
export type PageSize = { changes: number; characters: number };

/** Published records, the order in which they changed, and their earlier versions. */
export class ContentStore {
  private readonly statements = new Map<string, Statement>();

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
    return this.documents<Records[K] | null>(DOCUMENT_BY_ID, kind, id)[0];
  }

  /** Latest change first. Alerts pile up over the years: read those with `sentAlerts`. */
  list<K extends Kind>(kind: K): Records[K][] {
    return this.changesAfter([kind], 0).changed[kind];
  }

  /** Newest first, however long ago they ended. */
  sentAlerts(slice: Slice): Alert[] {
    return this.documents(
      `SELECT document FROM contentRecords WHERE sentAt IS NOT NULL
       ORDER BY sentAt DESC LIMIT :limit OFFSET :offset`,
      slice,
    );
  }

  /** The last version of each deleted record, latest deletion first. */
  deleted<K extends Kind>(kind: K, slice: Slice): Records[K][] {
    return this.sql<Row>(
      `SELECT id FROM contentRecords WHERE kind = :kind AND document IS NULL
         AND id IN (SELECT id FROM contentVersions WHERE kind = :kind)
       ORDER BY revision DESC LIMIT :limit OFFSET :offset`,
    )
      .all({ kind, ...slice })
      .flatMap(({ id }) => this.earlierVersions(kind, id, 1));
  }

  /** Newest first. */
  earlierVersions<K extends Kind>(kind: K, id: string, limit = VERSIONS_KEPT): Records[K][] {
    return this.documents(
      `SELECT document FROM contentVersions WHERE kind = :kind AND id = :id
       ORDER BY revision DESC LIMIT :limit`,
      { kind, id, limit },
    );
  }

  /** The latest record of each name that has a boundary: rules first, then the newest alerts. */
  namedAreas(limit: number): NamedArea[] {
    return this.sql<{ kind: Kind; id: string; areaNames: string }>(
      `SELECT kind, id, areaNames, max(revision) AS latest FROM contentRecords
       WHERE areaNames IS NOT NULL GROUP BY areaNames ORDER BY kind DESC, latest DESC LIMIT ?`,
    )
      .all(limit)
      .map(({ kind, id, areaNames }) => ({ kind, id, ...JSON.parse(areaNames) }));
  }

  /** Null deletes the record. What it replaces is kept as an earlier version. */
  put<K extends Kind>(kind: K, id: string, record: Records[K] | null): void {
    this.sql(
      `INSERT INTO contentVersions SELECT revision, kind, id, document FROM contentRecords
       WHERE kind = ? AND id = ? AND document IS NOT NULL`,
    ).run(kind, id);
    this.sql(
      `DELETE FROM contentVersions WHERE revision IN (SELECT revision FROM contentVersions
       WHERE kind = ? AND id = ? ORDER BY revision DESC LIMIT -1 OFFSET ?)`,
    ).run(kind, id, VERSIONS_KEPT);
    const revision = this.sql("INSERT INTO contentRevisions DEFAULT VALUES").run().lastInsertRowid;
    this.sql(
      `INSERT INTO contentRecords (kind, id, revision, firstRevision, document)
       VALUES (:kind, :id, :revision, :revision, :document)
       ON CONFLICT DO UPDATE SET revision = :revision, document = :document`,
    ).run({ kind, id, revision, document: record && JSON.stringify(record) });
  }

  noteUnlinked(speciesId: string, { id, effect = null }: Regulation): void {
    this.sql("INSERT INTO unlinkedSpecies VALUES (?, ?, ?)").run(speciesId, id, effect);
  }

  /** Returns and forgets the rules that this species was taken off, with their effect then. */
  takeUnlinked(speciesId: string): Link[] {
    return this.sql<Link>("DELETE FROM unlinkedSpecies WHERE speciesId = ? RETURNING *").all(
      speciesId,
    );
  }

  lastSeed<K extends Kind>(kind: K, id: string): Drafts[K] | undefined {
    const found = "SELECT document FROM contentSeeds WHERE kind = ? AND id = ?";
    return this.documents<Drafts[K]>(found, kind, id)[0];
  }

  noteSeed<K extends Kind>(kind: K, id: string, seed: Drafts[K]): void {
    this.sql("REPLACE INTO contentSeeds VALUES (?, ?, ?)").run(kind, id, JSON.stringify(seed));
  }

  /** The cursors that `/alerts` and `/content` end on now. Each moves only with its own records. */
  latestCursors(): { alerts: string; content: string } {
    const latest = this.sql<string>(
      `SELECT cursor FROM contentRevisions WHERE revision IN (1,
         (SELECT max(revision) FROM contentRecords WHERE kind = ?),
         (SELECT max(revision) FROM contentRecords WHERE kind = ?))
       ORDER BY revision DESC`,
    ).pluck();
    return {
      alerts: latest.get("alerts", "alerts") ?? "",
      content: latest.get("species", "regulations") ?? "",
    };
  }

  /** Zero, which comes before everything, for a cursor that this database did not issue. */
  revisionAt(cursor = ""): number {
    const issued = this.sql<number>("SELECT revision FROM contentRevisions WHERE cursor = ?");
    return issued.pluck().get(cursor) ?? 0;
  }

  /**
   * The first changes after `revision` that fit `most`, latest first. An alert that ended long ago
   * counts as deleted for a phone that may hold it, and is not mentioned to any other.
   */
  changesAfter(
    kinds: Kind[],
    revision: number,
    most: PageSize = { changes: Infinity, characters: Infinity },
  ): Changes {
    // Documents are read afterwards, so that sorting a page does not load those beyond it.
    const rows = this.sql<{ kind: Kind; id: string; cursor: string; endedLongAgo: number | null }>(
      `SELECT kind, id, cursor, endsAt < :longAgo AS endedLongAgo
       FROM contentRecords CROSS JOIN contentRevisions USING (revision)
       WHERE kind IN (${kinds.map(() => "?")}) AND revision > :revision
         AND (endsAt IS NULL OR endsAt >= :longAgo OR firstRevision <= nullif(:revision, 0))
       ORDER BY revision`,
    ).iterate(...kinds, { revision, longAgo: Date.now() - ENDED_ALERT_KEPT_MS });

    const page: Changes = {
      changed: { alerts: [], regulations: [], species: [] },
      deleted: { alerts: [], regulations: [], species: [] },
    };
    const taken = { changes: 0, characters: 0, cursor: "" };
    for (const { kind, id, cursor, endedLongAgo } of rows) {
      if (taken.changes >= most.changes || taken.characters >= most.characters) {
        return { ...page, stoppedAt: taken.cursor };
      }
      const document = endedLongAgo ? null : this.sql<Row>(DOCUMENT_BY_ID).get(kind, id)?.document;
      if (document) page.changed[kind].unshift(JSON.parse(document));
      else if (revision > 0) page.deleted[kind].unshift(id);
      else continue;
      taken.changes++;
      taken.characters += document?.length ?? 0;
      taken.cursor = cursor;
    }
    return page;
  }

  private documents<T>(source: string, ...parameters: unknown[]): T[] {
    const rows = this.sql<Row>(source).all(...parameters);
    return rows.map(({ document }) => document && JSON.parse(document));
  }

  private sql<Result>(source: string): Statement<unknown[], Result> {
    if (!this.statements.has(source)) this.statements.set(source, this.database.prepare(source));
    return this.statements.get(source) as Statement<unknown[], Result>;
  }
}
