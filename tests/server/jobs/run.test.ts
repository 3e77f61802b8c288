import { spawn } from "node:child_process";
import { once } from "node:events";
import { watch } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import type { DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";
import { ingestFile } from "@server/ingest/ingestFile";
import { INGEST_JOB } from "@server/ingest/job";
import { JobTimeout, runJob } from "@server/jobs/run";
import { CLI } from "@tests/support/cli";
import { saveFile } from "@tests/support/netcdf";
import { emptyFolder, listed, readingAt, SST } from "../grids/folder";
import { axis, gridded, lat, lon, sst } from "../ingest/madeUp";

/** A day of January that reads as its number, with one clouded row. */
function dayFile(day: number) {
  const value = (at: Record<string, number>) => (at.lat === day + 3 ? NaN : day);
  return saveFile(
    gridded({ sst: { ...sst, value } }, { time: axis([day], "days since 2025-12-31"), lat, lon }),
  );
}

const ingestJob = (data: DataFolder, path: string, signal?: AbortSignal) =>
  runJob(data, INGEST_JOB, { path, options: SST }, signal);

test("a job hands back its result, or its error in the same words", async () => {
  const data = emptyFolder();
  const options = { ...SST, source: "A provider", updateHours: 60 };
  const publication = await runJob(data, INGEST_JOB, { path: dayFile(2), options });
  expect(publication).toMatchObject({ outcome: "published", dataDate: "2026-01-02" });
  expect(listed(data).grids).toMatchObject([
    { source: "A provider", updateHours: 60, bytes: publication.bytes },
  ]);
  await expect(ingestJob(data, "package.json")).rejects.toThrow("this is not a NetCDF file");
});

test("a file from before `notBefore` stores nothing", async () => {
  const data = emptyFolder();
  const publication = await ingestFile(data, dayFile(2), { ...SST, notBefore: "2026-01-03" });
  expect(publication).toMatchObject({ outcome: "outdated", dataDate: "2026-01-02" });
  expect(listed(data).grids).toEqual([]);
});

test("processes that publish at once end as one would have alone", async () => {
  const paths = [1, 2, 3, 4].map(dayFile);
  const [together, alone] = [emptyFolder(), emptyFolder()];
  await Promise.all(paths.map((path) => ingestJob(together, path)));
  for (const path of paths) await ingestFile(alone, path, SST);
  expect(listed(together)).toEqual(listed(alone));
  expect(readingAt(together, SST, 7)).toMatchObject({ value: 3, dataDate: "2026-01-03" });
});

test.each([1, 4, 7])(
  "a kill at change %i on disk leaves a whole grid, and no lock",
  async (last) => {
    const data = emptyFolder();
    await ingestFile(data, dayFile(1), SST);
    const killer = new AbortController();
    let changes = 0;
    watch(
      join(data.path, "grids"),
      { signal: killer.signal },
      () => ++changes === last && killer.abort(),
    );
    await Promise.allSettled([ingestJob(data, dayFile(2), killer.signal)]);
    killer.abort();

    const { value, dataDate } = readingAt(data);
    expect(dataDate).toBe(`2026-01-0${value}`);
    await ingestFile(data, dayFile(2), SST);
    expect(readingAt(data).value).toBe(2);
  },
);

test("a job that overruns its limit is stopped", async () => {
  const job = { ...INGEST_JOB, limitSeconds: 0.001 };
  const input = { path: dayFile(1), options: SST };
  await expect(runJob(emptyFolder(), job, input)).rejects.toThrow(JobTimeout);
});

test("a job whose thread is blocked ends with a parent that is killed", async () => {
  const data = emptyFolder();
  onTestFinished(lockFolder(data, "publishing", 0));
  const announce = saveFile(
    Buffer.from(
      `if (process.send) process.send = (news) => news.limitSeconds > 60 && console.log("publishing");`,
    ),
    "announce.cjs",
  );
  const command = [CLI, "ingest", dayFile(1), "--layer", "sst", "--data", data.path];
  const env = { ...process.env, NODE_OPTIONS: `--require "${announce}"` };
  const parent = spawn(process.execPath, command, { env });
  expect(String(await once(parent.stdout, "data"))).toContain("publishing");
  parent.kill("SIGKILL");
  // The job shares its parent's output, which closes only when both are gone.
  await once(parent, "close");
  expect(listed(data).grids).toEqual([]);
});
