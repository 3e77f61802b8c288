import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { FeedClient } from "@server/feeds/client";
import { readFeedList } from "@server/feeds/list";
import { temporaryFolder } from "@tests/support/cli";
import { daysAgo, erddapError, listFile, page } from "@tests/support/feedProvider";
import { providerForTest } from "./setUp";

async function clientWith(settings = {}) {
  const provider = await providerForTest();
  provider.addSst("main", 1, 28);
  provider.addSst("other", 1, 28);
  const list = readFeedList(listFile([{ layer: "sst", ...provider.source("main") }], settings));
  const client = new FeedClient(list, new AbortController().signal);
  const path = join(temporaryFolder(), "reply");
  const get = (id = "main", from = provider) =>
    client.download(from.checkUrl(id), path).then(() => readFileSync(path, "utf8"));
  return { provider, get };
}

/** Only the least pause is checked, which a slow machine cannot break. Timers round by a little. */
function expectPauses({ requests }, leastMs: number[]) {
  expect(requests).toHaveLength(leastMs.length + 1);
  leastMs.forEach((ms, i) => expect(requests[i + 1].at - requests[i].at).toBeGreaterThan(ms - 10));
}

test("requests are spaced, and name the product and its operator", async () => {
  const { provider, get } = await clientWith({ spacingSeconds: 0.15, contact: "ana@example.org" });
  for (let i = 0; i < 3; i++) await get();
  expectPauses(provider, [150, 150]);
  expect(provider.requests[0].agent).toBe("ocean-fishing (ana@example.org)");
});

test("a busy host is left alone for longer each time, whatever is asked of it next", async () => {
  const { provider, get } = await clientWith({ retrySeconds: 0.1 });
  provider.faults.push(erddapError(503), erddapError(429), erddapError(503));
  await expect(get()).rejects.toThrow("too busy");
  expect(await get("other")).toContain(daysAgo(1));
  expectPauses(provider, [100, 200, 400]);
});

test("a mirror's redirect is followed, and the home server still gets its spacing", async () => {
  const { provider: home, get } = await clientWith({ spacingSeconds: 0.15 });
  const mirror = await providerForTest();
  mirror.faults.push(page(302, "", { location: home.checkUrl("main") }));
  expect(await get("renamed", mirror)).toBe(await get());
  expectPauses(home, [150]);
});

test("redirects that go round are given up", async () => {
  const { provider, get } = await clientWith();
  provider.faults.push(...Array(9).fill(page(307, "", { location: "/griddap/main.csv?time" })));
  await expect(get()).rejects.toThrow("redirected more than 5 times");
});

test("a malformed request is not sent again, though others are", async () => {
  const { provider, get } = await clientWith();
  provider.faults.push(erddapError(400));
  for (let i = 0; i < 2; i++) await expect(get()).rejects.toThrow("400");
  await get("other");
  expect(provider.requests).toHaveLength(2);
});

test("a host that has barred us is asked nothing more", async () => {
  const { provider, get } = await clientWith();
  provider.faults.push(erddapError(403));
  for (const id of ["main", "other"]) await expect(get(id)).rejects.toThrow("barred");
  expect(provider.requests).toHaveLength(1);
});
