import { readFileSync } from "node:fs";
import { referencePath } from "./reference";

export const referenceTable = (path: string) => readTable(referencePath(path));

/** The rows of a CSV file that has no quoted cells, keyed by its header. */
export function readTable(path: string): Record<string, string>[] {
  const lines = readFileSync(path, "utf8").trim().split(/\r?\n/);
  const [header, ...rows] = lines.map((line) => line.split(","));
  return rows.map((cells) => Object.fromEntries(header.map((name, i) => [name, cells[i]])));
}
