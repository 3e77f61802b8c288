import type { Regulation, Species } from "@/ocean/api/content";
import { defineTable, type Table } from "@/platform/repository/tables";
import type { Change, Row } from "@/platform/repository/types";

export const speciesTable = defineTable<Species>("species");

export const regulationsTable = defineTable<Regulation>("regulations");

/** What makes `table` match a sync reply. None for an empty one, so that no list reloads. */
export function mirrorChanges<T extends Row>(
  table: Table<T>,
  { full, changed, deleted }: { full: boolean; changed: T[]; deleted: string[] },
): Change[] {
  if (full) return [table.clear(), table.put(changed)];
  return changed.length + deleted.length > 0 ? [table.remove(deleted), table.put(changed)] : [];
}
