import type { Change, Repository, Row, TableName } from "./types";

/** A typed view of one table. `put`, `remove` and `clear` only describe a change, for `save`. */
export type Table<T extends Row> = {
  name: TableName;
  all(): Promise<T[]>;
  get(id: string): Promise<T | null>;
  put(rows: readonly T[]): Change;
  remove(ids: readonly string[]): Change;
  clear(): Change;
};

let repository: Repository;
const watchers = new Set<{ table: TableName; changed: () => void }>();

/** Called once at start-up, before any table is used. */
export function setRepository(opened: Repository): void {
  repository = opened;
}

export function defineTable<T extends Row>(table: TableName): Table<T> {
  return {
    name: table,
    all: () => repository.all(table) as Promise<T[]>,
    get: (id) => repository.get(table, id) as Promise<T | null>,
    put: (rows) => ({ table, kind: "put", rows }),
    remove: (ids) => ({ table, kind: "remove", ids }),
    clear: () => ({ table, kind: "clear" }),
  };
}

/** Stores all of the changes or none, then tells the screens that show those tables. */
export async function save(...changes: Change[]): Promise<void> {
  await repository.write(changes);
  for (const { table, changed } of [...watchers]) {
    if (changes.some((change) => change.table === table)) changed();
  }
}

export function watchTable(table: TableName, changed: () => void): () => void {
  const watcher = { table, changed };
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}
