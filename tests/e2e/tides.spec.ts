import type { Page } from "@playwright/test";
import { expect, goOffline, remember, sheet, test } from "./support/test";

// 21:00 on 6 January in Costa Rica, 22:00 in Panama, and noon on the 7th in Tokyo.
const EVENING = "2027-01-07T03:00:00Z";

const stations = (page: Page) => sheet(page).getByTestId("station");
const days = (page: Page) => sheet(page).getByTestId("tide-day");
const dates = (page: Page) => sheet(page).getByRole("radio");

async function pickStation(page: Page, name: string) {
  await sheet(page)
    .getByRole("button", { name: /Choose a station|Pacific|Caribbean/ })
    .click();
  await sheet(page).getByLabel("Search by port or country").fill(name);
  await expect(stations(page)).toHaveCount(1);
  await stations(page).click();
}

test.beforeEach(({ page }) => page.clock.install({ time: EVENING }));

test("acceptance check 8: three days of highs and lows, and no forecast on day 31", async ({
  page,
}) => {
  await page.goto("/tide");
  await pickStation(page, "quepos");

  await expect(days(page)).toHaveText([
    /^Wed 6.*High.*Low/,
    /^Thu 7.*High.*Low/,
    /^Fri 8.*High.*Low/,
  ]);
  await expect(sheet(page).getByTestId("tide-now-mark")).toBeVisible();
  await expect(sheet(page)).toContainText("mean lower low water (MLLW)");

  await expect(dates(page)).toHaveCount(31);
  await dates(page).nth(29).click();
  await expect(days(page)).toHaveText([/^Thu 4.*High/, /^Fri 5.*High/, /^Sat 6.*High/]);
  await dates(page).nth(30).click();
  await expect(sheet(page).getByText("No forecast yet")).toBeVisible();
  await expect(days(page)).toHaveCount(0);
});

for (const timezoneId of ["America/Costa_Rica", "America/Panama", "Asia/Tokyo"]) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("acceptance check 9: tides keep the station's time, and 2000-01-06 is a new moon", async ({
      page,
    }) => {
      await page.goto("/tide");
      await pickStation(page, "Puntarenas");
      await expect(days(page).first().getByTestId("tide-event")).toHaveText([
        "1:39 AMHigh 2.47 m",
        "8:03 AMLow 0.34 m",
        "2:18 PMHigh 2.29 m",
        "8:11 PMLow 0.58 m",
      ]);
      await expect(sheet(page)).toContainText("Rising now · high 2:23 AM");
      await expect(sheet(page).getByTestId("next-new-moon")).toContainText("Thu, Jan 7");
      await expect(sheet(page).getByTestId("next-full-moon")).toContainText("Fri, Jan 22");
      await pickStation(page, "Balboa");
      await expect(days(page).first()).toHaveText(/^Wed 6.*9:22\sPMLow 0.94 m$/);
      await expect(sheet(page)).toContainText("UTC−5");

      await page.clock.setSystemTime("2000-01-06T18:00:00Z");
      await page.reload();
      await expect(sheet(page)).toContainText("Moon on Jan 6");
      await expect(sheet(page).getByTestId("moon")).toHaveText("New moon0% illuminated");
    });
  });
}

test("the chosen station's tides outlast a reload with no signal, until they run out", async ({
  page,
  server,
}) => {
  await remember(page, "preferences", { units: "imperial" });
  await page.goto("/tide");
  await pickStation(page, "Golfito");
  await expect(days(page)).toHaveCount(3);

  await goOffline(page, server);
  await page.clock.setSystemTime("2027-02-04T18:00:00Z");
  await page.reload();
  await expect(stations(page)).toContainText("Golfito");
  await expect(days(page).first()).toHaveText(/^Thu 4.*High \d\.\d ft/);

  await dates(page).nth(20).click();
  await expect(sheet(page)).toContainText("No forecast yetThese days are not on the phone");
});

test("stations are alphabetical, marked when approximate, and an unknown one is explained", async ({
  page,
}) => {
  await page.goto("/tide/stations");
  await expect(stations(page).first()).toContainText("Acajutla");

  const search = sheet(page).getByLabel("Search by port or country");
  await search.fill("ROATAN");
  await expect(stations(page)).toHaveText([/Roatán.*Approximate times/]);
  await search.fill("Atlantis");
  await expect(sheet(page)).toContainText("No station matches “Atlantis”");
  await expect(search).toHaveValue("Atlantis");
});

test.describe("with location allowed", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 9.3, longitude: -84.2 } });

  test("a station that is no longer listed leads to the nearest ones", async ({ page }) => {
    await remember(page, "opened-stations", { ids: ["noaa/retired"] });
    await page.goto("/tide");
    await expect(sheet(page)).toContainText("no longer listed");
    await sheet(page).getByRole("button", { name: "Choose a station" }).click();

    await expect(stations(page).first()).toHaveText(/Quepos.*12 km/);
  });
});
