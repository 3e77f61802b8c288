import { readFileSync } from "node:fs";
import { packagePath } from "@server/paths";
import type { Publisher } from "./publisher";

/** Fills a database that has never held content, so nothing an editor did is ever undone. */
export function seedContent({ store, inputs }: Publisher): void {
  store.writing(() => {
    if (store.latestCursor()) return;
    const updatedAt = new Date().toISOString();
    for (const kind of ["species", "regulations"] as const) {
      const file = packagePath(`assets/content/${kind}.json`);
      const entries: { id: string }[] = JSON.parse(readFileSync(file, "utf8"));
      for (const { id, ...entry } of entries) {
        store.put(kind, id, { ...inputs[kind].parse(entry), id, updatedAt });
      }
    }
  });
}
