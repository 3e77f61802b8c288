import { NICOYA_AREA } from "@tests/support/drafts";
import { scriptFor } from "./support/editor";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const PORT = { reachNmi: 60, utcOffsetMinutes: -360 };
const PUNTARENAS = { ...PORT, name: "Puntarenas", lat: 9.97, lon: -84.83, country: "CR" };
const BELIZE_CITY = { ...PORT, name: "Belize City", lat: 17.5, lon: -88.19, country: "BZ" };

const row = (page, name) => sheet(page).getByRole("button", { name });
const shown = (page, testID) => sheet(page).getByTestId(testID);

/** Lets the open app's clock run on to a time in Central America. */
async function passUntil(page, time) {
  await page.clock.setSystemTime(`${time}-06:00`);
  await page.clock.fastForward("01:00");
}

test("with no signal, a red tide is on the map, the probe and Today until it ends", async ({
  page,
  server,
}) => {
  const editor = scriptFor(server);
  const areaGeoJson = JSON.stringify(NICOYA_AREA);
  const times = { validFrom: "2020-01-01T00:00:00Z", validTo: "2090-02-01T18:00:00-06:00" };
  await editor.create("alerts", { ...times, title: "Gulf bloom", areaGeoJson });
  const areaCircle = { centre: { lat: 17, lon: -87.5 }, radiusKm: 30 };
  await editor.create("alerts", { ...times, title: "Belize squall", type: "weather", areaCircle });
  await page.clock.install({ time: "2090-02-01T08:00-06:00" });
  await remember(page, "home-port", { port: PUNTARENAS });
  await remember(page, "map-camera", { lat: 9.8, lon: -84.85, zoom: 7.5 });
  await page.goto("/inbox");
  await expect(row(page, "Gulf bloom")).toContainText("In force until Feb 1, 6:00 PM");
  await goOffline(page, server);

  await page.goto("/?at=5.2,-87.3");
  await row(page, "Near Isla del Coco National Park; boundary not drawn").click();
  await expect(sheet(page)).toContainText("the real area may reach beyond it");

  await page.goto("/today");
  await expect(shown(page, "in-force-today").getByRole("button")).toHaveText([/Gulf bloom/]);

  await page.goto("/?at=9.7,-84.8");
  await expect(shown(page, "what-applies")).toContainText(/Gulf bloom.*Red tide/);
  await press(page, "Close");
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByText("Only outlined areas are shown")).toBeVisible();
  await expect(page.getByText("Gulf bloom")).toBeVisible();
  await passUntil(page, "2090-02-01T18:00");
  await expect(page.getByText("Gulf bloom")).toHaveCount(0);
});

test("a season that crosses the new year opens and closes with no signal", async ({
  page,
  server,
}) => {
  await page.clock.install({ time: "2090-11-30T23:30-06:00" });
  await remember(page, "home-port", { port: BELIZE_CITY });
  await page.goto("/regulations");
  await expect(row(page, "Nassau grouper")).toContainText("Starts Dec 1");
  await expect(row(page, "Gulf of Nicoya")).toHaveCount(0);
  await goOffline(page, server);

  await passUntil(page, "2090-12-01T00:00");
  await expect(sheet(page)).toContainText(
    /In force today[^.]*?Nassau.*until Mar 31, 2091.*Lobster/,
  );
  await row(page, "Nassau grouper").click();
  await expect(sheet(page)).toContainText("December 1 – March 31");
  await row(page, "Epinephelus").click();
  await expect(shown(page, "minLegalCm")).toContainText("50.8–76.2 cmBelize");

  await passUntil(page, "2091-03-31T23:30");
  await expect(shown(page, "verdicts")).toContainText(/Closed todayBelize · Until Mar 31\W*$/);
  await passUntil(page, "2091-04-01T00:00");
  await expect(shown(page, "verdicts")).toHaveCount(0);
  await expect(row(page, "Nassau grouper closed season")).toContainText("Starts Dec 1");
});

test("rules are found by word and country, and an open list follows an edit", async ({
  page,
  server,
}) => {
  await page.clock.install();
  await remember(page, "home-port", { port: { ...PUNTARENAS, country: "PA" } });
  await page.goto("/regulations");
  await page.getByLabel("Search the rules").fill("marlins rayados");
  await expect(row(page, "Not yet confirmed")).toHaveText([/Panama/]);
  await sheet(page).getByRole("radio", { name: "All countries" }).click();
  await expect(row(page, "Not yet confirmed")).toHaveText([/Panama/, /Rica/, /Rica/, /Rica/]);

  const editor = scriptFor(server);
  const rule = (await editor.list("regulations")).find(({ id }) => id === "pa-billfish");
  await editor.edit("regulations", rule, { title: "Let billfish go" });
  await page.clock.fastForward("00:15");
  await row(page, "Let billfish go").click();
  await row(page, "Sailfish").click();
  await expect(shown(page, "verdicts").getByRole("button")).toHaveText([
    /Must be releasedPanama/,
    /Must be releasedCosta Rica · Guatemala · Nicaragua/,
  ]);
  await expect(row(page, "Not yet confirmed")).toHaveCount(7);
});
