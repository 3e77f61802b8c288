import { expect, test } from "vitest";
import { runCli } from "@tests/support/cli";
import { emptyFolder, publishDay } from "../grids/folder";
import { failure, probed } from "./commands";

test("grids lists the days, and withdraw takes one back once it is clear which", async () => {
  const data = emptyFolder();
  const printed = async (...args: string[]) =>
    (await runCli([...args, "--data", data.path])).stdout;
  const refusal = (...args: string[]) =>
    failure(["withdraw", "--layer", "sst", ...args, "--data", data.path]);
  expect(await printed("grids")).toContain("Nothing is published");

  for (const day of [9, 10]) publishDay(data, day, [18 + day]);
  publishDay(data, 10, [30], { variant: "high", estimated: true });
  expect((await printed("grids")).split("\n").slice(1, -1)).toEqual([
    expect.stringMatching(/^sst +standard +2026-03-10 +1° +0.3\d% +1 kB +stale +Made up$/),
    expect.stringMatching(/^sst +standard +2026-03-09 .* - +Made up$/),
    expect.stringMatching(/^sst +high +2026-03-10 .* estimated, stale/),
  ]);

  expect(await refusal()).toContain("--date");
  expect(await refusal("--date", "2026-03-11")).toContain("there is no sst 2026-03-11");
  expect(await refusal("--date", "2026-03-10")).toContain("--variant");
  const flags = ["--layer", "SST", "--variant", "standard", "--date", "2026/3/10"];
  expect(await printed("withdraw", ...flags)).toContain("withdrew sst standard 2026-03-10");
  expect(await probed(data.path, "sst", ["3,-90"])).toMatchObject([{ value: 27 }]);
  expect(await printed("grids")).toContain("Withdrawn: sst standard 2026-03-10");
});
