import { readFileSync } from "node:fs";
import { referencePath } from "./reference";

/** The rows of a reference CSV file that has no quoted cells, keyed by its header. */
export function referenceTable(path: string): Record<string, string>[] {
  const lines = readFileSync(referencePath(path), "utf8").trim().split(/\r?\n/);
  const [header, ...rows] = lines.map((line) => line.split(","));
  return rows.map((cells) => Object.fromEntries(header.map((name, i) => [name, cells[i]])));
}
