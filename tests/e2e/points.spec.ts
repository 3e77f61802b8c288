import type { Page } from "@playwright/test";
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
  await expect(rows(page)).toHaveText([/Bank A9\.3000, -85\.0000\d\d\.\d °C/]);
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
