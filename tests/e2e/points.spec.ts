import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const CENTRE = [180, 320] as const;

const field = (page: Page, name: string) => sheet(page).getByRole("textbox", { name });
const rows = (page: Page) => sheet(page).getByTestId("point");
const title = (page: Page) => sheet(page).getByRole("heading").first();

async function saveAs(page: Page, name: string) {
  await field(page, "Name").fill(name);
  await press(page, "Save");
}

async function openMap(page: Page) {
  await remember(page, "map-camera", { lat: 9.3, lon: -85, zoom: 7 });
  await page.goto("/");
  await expect(page.getByTestId("legend")).toContainText("°C");
}

test("acceptance check 4: a point is saved by a long press, renamed and deleted", async ({
  page,
}) => {
  await openMap(page);
  await page.mouse.click(...CENTRE, { delay: 1500 });
  await saveAs(page, "  Bank A ");
  await expect(title(page)).toHaveText("Bank A");

  await page.goto("/points");
  await expect(rows(page)).toHaveText([/Bank A9°18\.000′N 85°00\.000′W\d\d\.\d °C/]);
  await expect(sheet(page)).toContainText("Simulated data, not for fishing");

  await rows(page).click();
  await press(page, "Edit point");
  await field(page, "Note").fill("Dorado <b>at dawn</b>");
  await saveAs(page, "Bank B");
  await expect(title(page)).toHaveText("Bank B");
  await expect(sheet(page)).toContainText("Dorado <b>at dawn</b>");

  await press(page, "Delete point");
  await press(page, "Delete");
  await expect(sheet(page)).toContainText("Long-press the map to save a point.");
});

test("a point saved from the probe with no signal has its values and week, after a reload too", async ({
  page,
  server,
}) => {
  const week = (unit) => sheet(page).getByRole("img", { name: RegExp(`(${unit}.*){7}`) });
  await openMap(page);
  await page.goto("/points/edit?lat=9.2&lon=-85.1");
  await saveAs(page, "Bajo 10");
  await expect(week("°C")).toBeVisible();
  await expect(week("mg/m³")).toBeVisible();

  await goOffline(page, server);
  await page.goto("/place/water/9.4,-85.2");
  await sheet(page).getByRole("button", { name: /^Save/ }).first().click();
  await saveAs(page, "bajo 2");
  await expect(title(page)).toHaveText("bajo 2");

  await page.goto("/points");
  await expect(rows(page)).toHaveText([/bajo 2.*°C/, /Bajo 10.*°C/]);
  await rows(page).first().click();
  await expect(sheet(page)).toContainText("9.4000, -85.2000");
  await expect(sheet(page).getByTestId("reading-bathy")).toContainText(/\d m/);
  await expect(week("°C")).toBeVisible();
  await expect(week("mg/m³")).toBeVisible();
});

test("a tap on a marker opens its point", async ({ page }) => {
  await openMap(page);
  await page.mouse.click(180, 250, { button: "right" });
  await saveAs(page, "La 26");
  await expect(title(page)).toHaveText("La 26");
  await press(page, "Close");
  await expect(sheet(page)).toHaveCount(0);

  await page.mouse.click(185, 255);
  await expect(title(page)).toHaveText("La 26");
});

test("a bad name or note is explained, and what was typed stays", async ({ page }) => {
  const [name, note] = ["n".repeat(41), "x".repeat(501)];
  await page.goto("/points/edit?lat=9.3&lon=-85");
  await saveAs(page, "   ");
  await expect(sheet(page).getByRole("alert")).toHaveText(["Give the point a name."]);

  await field(page, "Note").fill(note);
  await saveAs(page, name);
  await expect(sheet(page).getByRole("alert")).toHaveText([
    "Use 40 characters at most. This has 41.",
    "Use 500 characters at most. This has 501.",
  ]);
  await press(page, "Close");
  await press(page, "Keep editing");
  await expect(field(page, "Name")).toHaveValue(name);
  await expect(field(page, "Note")).toHaveValue(note);

  await field(page, "Note").fill(note.slice(1));
  await saveAs(page, name.slice(1));
  await expect(title(page)).toHaveText(name.slice(1));

  await page.goto("/points/edit?lat=22&lon=-85");
  await expect(sheet(page)).toContainText("Outside coverage area");
});

const PLOTTER_FILE = `<gpx version="1.1">
  ${Array.from({ length: 300 }, (_, n) => `<wpt lat="${6 + n / 100}" lon="-85"><name>Bajo ${n + 1}</name></wpt>`).join("")}
  <wpt lat="25" lon="-80"><name>Miami</name></wpt>
</gpx>`;

async function importFile(page: Page, content: string | Buffer) {
  const choosing = page.waitForEvent("filechooser");
  await press(page, "Import GPX");
  const file = { name: "plotter.gpx", mimeType: "text/xml", buffer: Buffer.from(content) };
  await (await choosing).setFiles(file);
}

test.describe("at sea with no signal", () => {
  const geolocation = { latitude: 9.01235, longitude: -85.25432 };
  test.use({ geolocation, permissions: ["geolocation", "clipboard-read", "clipboard-write"] });

  test("a bite is marked and shared, and a plotter's points come in and go out", async ({
    page,
    server,
  }) => {
    const toast = page.getByTestId("toast");
    await openMap(page);
    await goOffline(page, server);

    await page.context().setGeolocation({ ...geolocation, accuracy: 5 });
    await page.getByRole("button", { name: "Mark", exact: true }).dblclick();
    await expect(toast).toContainText("Mark 2 saved");
    await press(page, "Undo");
    await press(page, "Points");
    await expect(rows(page)).toHaveText([/Mark 19°00\.741′N 85°15\.259′W/]);
    await rows(page).click();
    await expect(sheet(page).getByTestId("marked-sst")).toContainText(/\d\d\.\d °C/);
    await press(page, "Share");
    await expect(toast).toContainText("Copied");
    const message = await page.evaluate(() => navigator.clipboard.readText());
    const link = `${server.url}/?at=9.01235,-85.25432`;
    expect(message).toBe(`Mark 1\n9°00.741′N 85°15.259′W\n${link}`);
    await press(page, "Back");

    await importFile(page, PLOTTER_FILE.slice(0, -20));
    await expect(sheet(page).getByRole("alert")).toContainText("The file is cut short");
    await importFile(page, PLOTTER_FILE);
    await expect(sheet(page)).toContainText("300 points added. 1 is outside the coverage area.");
    await sheet(page).getByRole("radio", { name: "Nearest" }).click();
    await expect(rows(page).nth(1)).toContainText(/Bajo 30015\.\d nmi/);

    await sheet(page).getByLabel("Search points").fill("BAJO 29");
    await press(page, "Select");
    await sheet(page).getByRole("checkbox", { name: "All (13)" }).click();
    await press(page, "Delete");
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
    await expect(sheet(page)).toContainText("288 points");
    await press(page, "Undo");
    await expect(sheet(page)).toContainText("301 points");

    const downloading = page.waitForEvent("download");
    await press(page, "Export GPX");
    await importFile(page, readFileSync(await (await downloading).path()));
    await expect(sheet(page)).toContainText("0 points added. 301 were already here.");

    await press(page, "Close");
    await press(page, "Search");
    await page.keyboard.press("ControlOrMeta+v");
    await expect(sheet(page).getByTestId("result")).toContainText("9°00.741′N 85°15.259′W");

    await page.goto(link);
    await expect(title(page)).toHaveText("9°00.741′N 85°15.259′W");
    await page.goBack();
    await expect(page).toHaveURL("/");
    await expect(sheet(page)).toHaveCount(0);
  });
});
