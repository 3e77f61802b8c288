import { createMutex } from "../mutex";
import type { Change, Repository, Row } from "./types";

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<T>(sql: string, params: string[]): Promise<T[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

// Rows travel as one JSON parameter, so a sync of thousands is one call into SQLite.
function toStatement(change: Change): [sql: string, params: string[]] {
  switch (change.kind) {
    case "put":
      return [
        `INSERT OR REPLACE INTO ${change.table} SELECT value ->> 'id', value FROM json_each(?)`,
        [JSON.stringify(change.rows)],
      ];
    case "remove":
      return [
        `DELETE FROM ${change.table} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(change.ids)],
      ];
    case "clear":
      return [`DELETE FROM ${change.table}`, []];
  }
}

export function createSqlRepository(database: SqlDatabase): Repository {
  // Calls share one connection, so any that overlapped a transaction would become part of it.
  const withLock = createMutex();

  async function select(sql: string, params: string[]): Promise<Row[]> {
    const found = await withLock(() => database.getAllAsync<{ body: string }>(sql, params));
    return found.map(({ body }) => JSON.parse(body));
  }

  return {
    all: (table) => select(`SELECT body FROM ${table}`, []),
    get: async (table, id) =>
      (await select(`SELECT body FROM ${table} WHERE id = ?`, [id]))[0] ?? null,
    write: (changes) =>
      withLock(() =>
        database.withTransactionAsync(async () => {
          for (const change of changes) await database.runAsync(...toStatement(change));
        }),
      ),
  };
}
