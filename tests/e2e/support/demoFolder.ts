import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { serveCli } from "@tests/support/cli";

/** Each test starts from a copy of this folder, so the demo ocean is made only once. */
export const DEMO_FOLDER = resolve(".expo/demo-data");

async function isComplete(url) {
  const [sst, chl] = await (await fetch(`${url}/layers`)).json();
  const whole = ({ grids, history }) => grids.length === 2 && history.length >= 6;
  return sst.grids.length === 0 || (whole(sst) && whole(chl));
}

export default async function makeDemoFolder() {
  const server = await serveCli(DEMO_FOLDER);
  try {
    for (let waited = 0; !(await isComplete(server.url)); waited++) {
      if (waited > 600) throw new Error(`The demo ocean was not finished:\n${server.output()}`);
      await sleep(1000);
    }
  } finally {
    await server.stop();
  }
}
