import { useCallback, useEffect, useState } from "react";
import { log } from "../logger";
import { watchTable, type Table } from "./tables";
import type { Row, TableName } from "./types";

/** `data` is undefined until the first read ends, and after one that failed. */
export type Stored<T> = { data: T | undefined; failed: boolean };

const LOADING = { data: undefined, failed: false };

function useLiveRead<T>(table: TableName, read: () => Promise<T>): Stored<T> {
  const [result, setResult] = useState<Stored<T> & { read?: () => Promise<T> }>(LOADING);
  useEffect(() => {
    const refresh = (): void =>
      void read().then(
        (data) => setResult({ data, failed: false, read }),
        (error) => {
          log.error(`Reading ${table} failed`, error);
          setResult({ data: undefined, failed: true, read });
        },
      );
    refresh();
    return watchTable(table, refresh);
  }, [table, read]);
  return result.read === read ? result : LOADING;
}

export function useRows<T extends Row>(table: Table<T>): Stored<T[]> {
  return useLiveRead(table.name, table.all);
}

export function useRow<T extends Row>(table: Table<T>, id: string): Stored<T | null> {
  const read = useCallback(() => table.get(id), [table, id]);
  return useLiveRead(table.name, read);
}
