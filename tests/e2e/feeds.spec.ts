import { daysAgo, listFile, startProvider } from "@tests/support/feedProvider";
import { startFixtureServer } from "@tests/support/fixtureServer";
import { test as base, expect } from "./support/test";

const test = base.extend<{ provider: Awaited<ReturnType<typeof startProvider>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  provider: async ({}, provide) => {
    const provider = await startProvider();
    await provide(provider);
    provider.stop();
  },
  server: async ({ provider }, provide) => {
    const feed = { layer: "sst", ...provider.source("main"), checkUrl: provider.checkUrl("main") };
    const server = await startFixtureServer({
      args: ["--feeds", listFile([feed], { checkHours: 0.0002 })],
    });
    await provide(server);
    await server.stop();
  },
});

test("the app shows a feed's new day with no restart of app or server", async ({
  page,
  provider,
}) => {
  async function publish(age: number, celsius: number) {
    provider.addSst("main", age, celsius);
    const fetchedDay = async () =>
      (await (await page.request.get("/health")).json()).feeds[0].dataDate;
    await expect.poll(fetchedDay).toBe(daysAgo(age));
  }
  const reading = page.getByTestId(/^reading-sst/);

  await publish(2, 26.4);
  await page.goto("/place/water/9.5,-85");
  await expect(reading).toContainText("26.4");
  await expect(page.getByText("Simulated data")).toHaveCount(0);

  await publish(1, 29.1);
  for (const value of ["hidden", "visible"]) {
    await page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  }
  await expect(reading).toContainText("29.1");
});
