export type TableName =
  | "grids"
  | "points"
  | "readings"
  | "tide_stations"
  | "tide_forecasts"
  | "species"
  | "regulations"
  | "alerts"
  | "licenses"
  | "sync_state";

/** Any value that survives JSON, with an id. */
export type Row = { id: string };

export type Change = { table: TableName } & (
  | { kind: "put"; rows: readonly Row[] }
  | { kind: "remove"; ids: readonly string[] }
  | { kind: "clear" }
);

export interface Repository {
  /** In no particular order. */
  all(table: TableName): Promise<Row[]>;
  get(table: TableName, id: string): Promise<Row | null>;
  /** Applies every change, in order, or none. */
  write(changes: Change[]): Promise<void>;
}
