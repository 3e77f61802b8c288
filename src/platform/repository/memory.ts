import type { Repository, TableName } from "./types";

export function createMemoryRepository(): Repository {
  let tables = new Map<TableName, Map<string, string>>();
  return {
    async all(table) {
      return [...(tables.get(table)?.values() ?? [])].map((body) => JSON.parse(body));
    },
    async get(table, id) {
      return JSON.parse(tables.get(table)?.get(id) ?? "null");
    },
    async write(changes) {
      const draft = new Map(tables);
      for (const change of changes) {
        const rows = new Map(change.kind === "clear" ? [] : draft.get(change.table));
        if (change.kind === "put") change.rows.forEach((r) => rows.set(r.id, JSON.stringify(r)));
        if (change.kind === "remove") change.ids.forEach((id) => rows.delete(id));
        draft.set(change.table, rows);
      }
      tables = draft;
    },
  };
}
