import type { Page } from "@playwright/test";
import { shiftDate, utcDate } from "@/ocean/calendar";
import { runCli } from "@tests/support/cli";
import { saveFile } from "@tests/support/netcdf";
import { press } from "./support/press";
import { expect, goOffline, sheet, test, toggle } from "./support/test";

const GRID_FILES = /\/grids\//;

const row = (page: Page, key) => page.getByTestId(`download-${key}`);
const badge = (page: Page) => page.getByText("offline", { exact: true });
const requestsFor = (server, layer) =>
  server.requests.filter(({ url }) => url.startsWith(`/layers/${layer}/`));

async function openDownloads(page: Page) {
  await page.goto("/downloads");
  await expect(row(page, "sst")).toContainText("ready");
}

async function probe(page: Page) {
  await page.goto("/place/water/9.5,-85");
  return (key) => page.getByTestId(`reading-${key}`);
}

test("acceptance check 5: downloaded layers probe in airplane mode", async ({ page, server }) => {
  await openDownloads(page);
  await expect(row(page, "chl")).toContainText("ready");
  await goOffline(page, server);

  const reading = await probe(page);
  await expect(reading("sst")).toContainText(/\d °C/);
  await expect(reading("chl")).toContainText(/\d mg\/m³/);
  await expect(badge(page)).toBeVisible();
  await page.goto("/picker");
  const currents = sheet(page).getByRole("radio", { name: /Currents/ });
  await expect(currents).toContainText("Download to use offline");
  await expect(currents).toBeDisabled();
  await page.goto("/downloads");
  await expect(row(page, "currents")).toContainText(/\d\sKB · not downloaded/);
});

test("acceptance check 7: Wi-Fi only asks before using mobile data", async ({ page, server }) => {
  await page.addInitScript(() =>
    Object.defineProperty((navigator as any).connection, "type", { value: "cellular" }),
  );
  await openDownloads(page);
  await toggle(page, "Wi-Fi only");
  await press(page, "Download all latest");
  await expect(page.getByRole("dialog")).toContainText(
    /mobile data.*The download is [\d.]+\s[KM]B/,
  );
  await press(page, "Cancel");
  await expect(row(page, "currents")).toContainText("not downloaded");

  await press(page, "Download all latest");
  await expect(page.getByRole("dialog")).toBeVisible();
  expect(requestsFor(server, "currents")).toEqual([]);
  await press(page, "Use mobile data");
  await expect(sheet(page)).toContainText("Nothing new to download");
  await expect(row(page, "currents")).toContainText("ready");
  await expect(row(page, "sst-high")).toContainText("not downloaded");
});

test("one refused call leaves the other layers to be picked", async ({ page, server }) => {
  server.setFaults({ only: /^\/(alerts|layers\/sla)/, refuse: 500 });
  await page.goto("/picker");
  const choice = (name) => sheet(page).getByRole("radio", { name });
  await choice("Sea level anomaly").click();
  await expect(choice("Sea level anomaly")).toContainText(/failed.*refused/);
  await choice("Currents").click();
  await expect(choice("Currents")).toContainText(/\d km/);
  await expect(badge(page)).toBeHidden();
});

test("a cut download resumes at the next opening", async ({ page, server }) => {
  await openDownloads(page);
  await press(page, "Download all latest");
  await expect(sheet(page)).toContainText("Nothing new to download");
  // Chromium drops what the page has not read yet when a reply breaks, so it must arrive gradually.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Network.enable");
  const slow = { offline: false, latency: 0, downloadThroughput: 80_000, uploadThroughput: -1 };
  await devtools.send("Network.emulateNetworkConditions", slow);
  server.setFaults({ only: GRID_FILES, cutAt: 0.2 });
  await press(page, "Download Temperature HD");
  await expect(row(page, "sst-high")).toContainText("failed");

  await devtools.detach();
  server.setFaults({ only: GRID_FILES, delayMs: 120_000 });
  await page.reload();
  await expect(row(page, "sst-high")).toContainText(/downloading [1-9]\d?%/);

  server.setFaults({});
  server.requests.length = 0;
  await page.reload();
  await expect(row(page, "sst-high")).toContainText("ready");
  expect(requestsFor(server, "sst")).toMatchObject([
    { status: 206, range: expect.stringMatching(/^bytes=[1-9]\d+-/) },
  ]);
});

/** A sea of one temperature, with the arguments that ingest it. */
function flatSea(celsius, daysAgo): [string, string[]] {
  const axis = (name, units, first) => ({
    dimensions: [name],
    values: Float32Array.from({ length: 20 }, (_, index) => first + index),
    attributes: { units },
  });
  const sst = {
    dimensions: ["lat", "lon"],
    values: new Float32Array(400).fill(celsius),
    attributes: { units: "degree_C" },
  };
  const file = saveFile({
    dimensions: { lat: 20, lon: 20 },
    variables: { lat: axis("lat", "degrees_north", 0), lon: axis("lon", "degrees_east", -96), sst },
  });
  return [file, ["--layer", "sst", "--date", shiftDate(utcDate(Date.now()), -daysAgo)]];
}

test.describe("with a month-old day on the server", () => {
  test.use({ ingested: Object.fromEntries([flatSea(27, 30)]) });

  test("acceptance check 6: its row and legend show stale", async ({ page }) => {
    await page.goto("/downloads");
    await expect(row(page, "sst")).toContainText("stale");
    await expect(row(page, "bathy")).toContainText("ready");
    await expect(row(page, "chl")).toContainText("Not on the server yet");
    await press(page, "Close");
    await expect(page.getByTestId("legend").getByText("stale")).toBeVisible();
    await expect((await probe(page))("sst")).toContainText("27.0 °C");
  });
});

test.describe("with yesterday's temperature on the phone", () => {
  test.use({ ingested: Object.fromEntries([flatSea(27, 1)]) });
  test.beforeEach(({ page }) => openDownloads(page));

  const publishToday = ({ dataDir }) =>
    runCli(["ingest", ...flatSea(29, 0).flat(), "--data", dataDir]);

  test("a new day shows without a restart", async ({ page, server }) => {
    await page.clock.install();
    const reading = await probe(page);
    await expect(reading("sst")).toContainText("27.0 °C");
    await publishToday(server);
    await page.clock.fastForward("01:00:00");
    await expect(reading("sst")).toContainText("29.0 °C");
  });

  test("opening Downloads checks for a newer day, and says when", async ({ page, server }) => {
    await press(page, "Close");
    await publishToday(server);
    await press(page, "Downloads");
    const today = new Date().toLocaleDateString("en-US", {
      month: "short",
      day: "numeric",
      timeZone: "UTC",
    });
    await expect(row(page, "sst")).toContainText(today);
    await expect(sheet(page)).toContainText(/Last checked .*\d:\d\d/);
  });

  test("deleting asks first, frees the space, and lasts", async ({ page, server }) => {
    await press(page, "Delete Sea temperature");
    await press(page, "Cancel");
    await expect(row(page, "sst")).toContainText("ready");
    await press(page, "Delete Sea temperature");
    await press(page, "Delete");
    await expect(page.getByTestId("space-used")).toHaveText(/used0\sKB/);
    await Promise.all([page.waitForResponse("**/changes"), page.reload()]);
    await expect(row(page, "sst")).toContainText("not downloaded");
    expect(requestsFor(server, "sst")).toHaveLength(1);
  });

  test("a refused download fails with a retry", async ({ page, server }) => {
    await publishToday(server);
    server.setFaults({ only: GRID_FILES, refuse: 500 });
    await press(page, "Download all latest");
    await expect(row(page, "sst")).toContainText(/failed.*refused.*Your copy still works/);
    server.setFaults({});
    await press(page, "Retry");
    await expect(row(page, "sst")).toContainText("ready");
  });

  for (const [name, faults] of Object.entries({
    "slow list": { only: /^\/layers/, delayMs: 120_000 },
    "slow grid": { only: GRID_FILES, delayMs: 120_000 },
    "vanished server": { only: /^\/layers/, drop: true },
    "refusing server": { only: /^\/layers/, refuse: 503 },
  })) {
    test(`a ${name} leaves the cache whole until the next opening`, async ({ page, server }) => {
      await publishToday(server);
      server.setFaults(faults);
      const reading = await probe(page);
      await expect(badge(page)).toBeVisible();
      await expect(reading("sst")).toContainText("27.0 °C");

      server.setFaults({});
      await page.reload();
      await expect(reading("sst")).toContainText("29.0 °C");
      await expect(badge(page)).toBeHidden();
    });
  }
});
