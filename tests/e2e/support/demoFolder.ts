import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Catalog } from "@/ocean/api/layers";
import { utcDate } from "@/ocean/calendar";
import { serveCli } from "@tests/support/cli";

/** Each test starts from a copy of this folder, so the demo ocean is made once for a whole run. */
export const DEMO_FOLDER = resolve(".expo/demo-data");

async function isComplete(url: string) {
  const [sst, chl]: Catalog = await (await fetch(`${url}/layers`)).json();
  return [sst, chl].every(({ grids, history }) => grids.length === 2 && history?.length === 6);
}

export default async function makeDemoFolder() {
  // The same server makes the same ocean all day.
  const [stampFile, stamp] = [
    `${DEMO_FOLDER}.stamp`,
    readFileSync("dist/.server-inputs") + utcDate(Date.now()),
  ];
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return;
  rmSync(DEMO_FOLDER, { recursive: true, force: true });
  const server = await serveCli(DEMO_FOLDER);
  try {
    for (let waited = 0; !(await isComplete(server.url)); waited++) {
      if (waited > 600) throw new Error(`The demo ocean was not finished:\n${server.output()}`);
      await sleep(1000);
    }
  } finally {
    await server.stop();
  }
  writeFileSync(stampFile, stamp);
}
