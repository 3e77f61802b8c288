import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { connect, type AddressInfo } from "node:net";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { expect, onTestFinished, test, vi } from "vitest";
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
  return { provider, get, download: (url) => client.download(url, path) };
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

test("a malformed request is not sent again at once, though others are", async () => {
  const { provider, get } = await clientWith();
  provider.faults.push(erddapError(400));
  for (let i = 0; i < 2; i++) await expect(get()).rejects.toThrow("400");
  await get("other");
  expect(provider.requests).toHaveLength(2);
});

test("a host that has barred us is asked nothing more for a while", async () => {
  const { provider, get } = await clientWith();
  provider.faults.push(erddapError(403));
  for (const id of ["main", "other"]) await expect(get(id)).rejects.toThrow("barred");
  expect(provider.requests).toHaveLength(1);
});

function controlClock() {
  const real = performance.now.bind(performance);
  let hours = 0;
  const clock = vi.spyOn(performance, "now").mockImplementation(() => real() + hours * 3_600_000);
  onTestFinished(() => clock.mockRestore());
  return (hour: number) => (hours = hour);
}

test.each([400, 403])(
  "after a %i the pause doubles, up to a round, and ends with the refusal",
  async (status) => {
    const { provider, get } = await clientWith();
    const setHour = controlClock();
    provider.faults.push(...Array(5).fill(erddapError(status)), null, erddapError(status));
    const askedAt = [];
    for (let hour = 0; hour <= 21; hour++) {
      setHour(hour);
      await get().catch(() => {});
      if (provider.requests.pop()) askedAt.push(hour);
    }
    expect(askedAt).toEqual([0, 1, 3, 7, 13, 19, 20, 21]);
  },
);

test("a dataset that is closed for good does not keep its host's others from being asked", async () => {
  const { provider, get } = await clientWith();
  const setHour = controlClock();
  for (const hour of [0, 1]) {
    setHour(hour);
    provider.faults.push(erddapError(403));
    await expect(get()).rejects.toThrow("barred");
  }
  expect(await get("other")).toContain(daysAgo(1));
});

/** A proxy on loopback that tunnels to loopback, and notes where to. */
async function proxyWith(env: (address: string) => object, refuse?: (socket) => void) {
  const tunnels: string[] = [];
  const proxy = createServer().on("connect", ({ url, headers }, socket) => {
    tunnels.push([url, headers["proxy-authorization"]].join(" ").trim());
    if (refuse) return refuse(socket);
    socket.write("HTTP/1.1 200 OK\r\n\r\n");
    pipeline(socket, connect(Number(url.split(":")[1]), "127.0.0.1"), socket, () => {});
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const settings = env(`127.0.0.1:${(proxy.address() as AddressInfo).port}`);
  for (const name of ["HTTP_PROXY", "HTTPS_PROXY", "NO_PROXY"]) {
    vi.stubEnv(name.toLowerCase(), undefined).stubEnv(name, settings[name]);
  }
  onTestFinished(() => void (proxy.close(), vi.unstubAllEnvs()));
  return tunnels;
}

test("HTTPS_PROXY carries HTTPS requests, with its password, and no others", async () => {
  const tunnels = await proxyWith((at) => ({ HTTPS_PROXY: `http://ana:clave@${at}` }));
  const { provider, get, download } = await clientWith();
  await get();
  expect(tunnels).toEqual([]);
  // The handshake gets as far as the provider, which speaks no TLS.
  await expect(download(provider.origin.replace("http", "https"))).rejects.toThrow("SSL");
  expect(tunnels).toEqual([`${new URL(provider.origin).host} Basic ${btoa("ana:clave")}`]);
});

test.each([
  ["data.example", 1],
  ["data.example, 127.0.0.1", 0],
  ["*", 0],
])("with NO_PROXY=%s, a file comes through %i tunnels", async (NO_PROXY, count) => {
  const tunnels = await proxyWith((HTTP_PROXY) => ({ HTTP_PROXY, NO_PROXY }));
  expect(await (await clientWith()).get()).toContain(daysAgo(1));
  expect(tunnels).toHaveLength(count);
});

test.each([
  ["refuses", (socket) => socket.end("HTTP/1.1 407 No\r\n\r\n"), /Proxy.*407/],
  ["hangs up", (socket) => socket.end(), /could not be reached/],
])("a proxy that %s is asked once, and reported", async (_, refuse, why) => {
  const tunnels = await proxyWith((HTTP_PROXY) => ({ HTTP_PROXY }), refuse);
  await expect((await clientWith({ timeoutSeconds: 5 })).get()).rejects.toThrow(why);
  expect(tunnels).toHaveLength(1);
});

test("a proxy setting that cannot be used is named, without its password", async () => {
  await proxyWith((at) => ({ HTTPS_PROXY: `socks5://ana:clave@${at}` }));
  await expect(clientWith()).rejects.toThrow(/^HTTPS_PROXY must be an address(?!.*clave)/);
});
