import Sqlite from "better-sqlite3";
import type { SqlDatabase } from "@/platform/repository/sql";

/** Real SQLite behind the calls that the app makes on expo-sqlite, which does not run in Jest. */
export function openTestDatabase(
  file: string | Buffer = ":memory:",
): SqlDatabase & { close(): void } {
  const sqlite = new Sqlite(file);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(...params),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(...params) as never[],
    async withTransactionAsync(task) {
      try {
        sqlite.exec("BEGIN");
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
    close: () => sqlite.close(),
  };
}
