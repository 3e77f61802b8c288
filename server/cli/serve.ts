import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { createApp } from "@server/app/createApp";
import { folderFault, openDataFolder } from "@server/dataFolder";
import { startDemo } from "@server/demo/start";
import { readFeedList } from "@server/feeds/list";
import { createMender, MEND_CHECK_MS } from "@server/feeds/mender";
import { hasRealData } from "@server/grids/simulated";
import { repeat } from "@server/jobs/repeat";
import { jobsEnded } from "@server/jobs/run";

/** How long requests under way may take to finish. Phones resume a download that is cut. */
const CLOSING_MS = 2000;

type ServeFlags = { port: number; host: string; data: string; feeds?: string };

export async function serve(flags: ServeFlags): Promise<void> {
  const list = flags.feeds === undefined ? undefined : readFeedList(flags.feeds);
  const data = openDataFolder(flags.data);
  if (folderFault(data)?.kind === "readOnly") {
    throw new Error(`${data.path} cannot be written to: check its disk and its owner`);
  }
  const closing = new AbortController();
  const fetcher =
    list && new (await import("@server/feeds/fetcher")).Fetcher(data, list, closing.signal);
  const app = await createApp({ data, env: process.env, fetcher });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, async () => {
      closing.abort();
      await Promise.race([Promise.all([app.close(), jobsEnded()]), sleep(CLOSING_MS)]);
      data.database.close();
      process.exit();
    });
  }

  if (!list && !hasRealData(data)) {
    console.log("Simulating an ocean, not for fishing. Start with --feeds for the real one.");
    await startDemo(data, closing.signal);
  }
  const url = await listen(app, flags);
  if (fetcher) fetcher.keepRunning();
  else repeat(createMender(data, closing.signal), MEND_CHECK_MS, closing.signal);
  console.log(`The app is at ${url}`);
}

async function listen(app: FastifyInstance, { port, host }: ServeFlags): Promise<string> {
  try {
    return await app.listen({ port, host });
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === "EADDRINUSE") {
      throw new Error(
        `port ${port} is already in use: stop what is on it, or choose another with --port`,
      );
    }
    if (code === "EACCES")
      throw new Error(`this user may not listen on port ${port}: choose another with --port`);
    if (code === "EADDRNOTAVAIL" || syscall === "getaddrinfo") {
      throw new Error(`--host ${host} is not an address of this computer`);
    }
    throw error;
  }
}
