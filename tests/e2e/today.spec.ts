import { DAY_MS } from "@/ocean/calendar";
import { legend } from "./support/map";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const PUNTARENAS = {
  name: "Puntarenas",
  lat: 9.98,
  lon: -84.83,
  country: "CR",
  reachNmi: 60,
  utcOffsetMinutes: -360,
};

test("a downloaded forecast lasts offline for its days, and is then gone", async ({
  page,
  server,
}) => {
  const parts = sheet(page).getByTestId(/^part-/);
  const tableDays = sheet(page).getByTestId("forecast-day");
  await remember(page, "home-port", { port: PUNTARENAS, dismissed: true });
  await page.goto("/");
  await press(page, "Today");
  await expect(parts.last()).toContainText(/\d+ kn.*waves\d\.\d m/);
  await expect(sheet(page)).toContainText(/For the nearest open water, [\d.]+ nmi to the S/);
  await expect(sheet(page)).toContainText("Simulated data, not for fishing");
  await expect(sheet(page)).toContainText("misses squalls");
  await expect(sheet(page).getByTestId("next-tide")).toHaveCount(2);
  await expect(sheet(page)).toContainText(/(spring|neap) tides/i);
  await expect(sheet(page).getByTestId("sunrise")).toContainText(/[56]:\d\d\sAM/);
  await expect(sheet(page)).not.toContainText(/safe/i);

  await sheet(page).getByRole("button", { name: "Tides & moon" }).click();
  await expect(sheet(page).getByTestId("moon")).toBeVisible();
  await press(page, "Back");
  await expect(parts.last()).toBeVisible();

  await goOffline(page, server);
  await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
  await page.goto("/today");
  await expect(parts.last()).toContainText(/\d+ kn/);
  await expect(sheet(page)).toContainText(/Old forecast.*run [34] days ago/);
  await page.goto("/place/water/9.2,-85");
  await expect(tableDays.first()).toContainText(/\d+ kn/);
  expect(await tableDays.count()).toBeLessThanOrEqual(4);

  await page.clock.setFixedTime(Date.now() + 7 * DAY_MS);
  for (const path of ["/today", "/place/water/9.2,-85"]) {
    await page.goto(path);
    await expect(sheet(page)).toContainText("No forecast yet");
    await expect(sheet(page)).not.toContainText(/\d kn/);
  }
  await press(page, "Close");
  await page.getByRole("radio", { name: "Wind forecast" }).click();
  await expect(legend(page)).toContainText("No forecast yet");
});
