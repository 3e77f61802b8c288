import type { Page } from "@playwright/test";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const licenses = (page: Page) => sheet(page).getByTestId("license");

async function submit(page: Page, number: string, expiry: string) {
  await sheet(page).getByLabel("License number").fill(number);
  await sheet(page).getByLabel("Expiry date").fill(expiry);
  await press(page, "Save");
}

test("acceptance check 12: a past expiry shows Expired, also after a reload with no signal", async ({
  page,
  server,
}) => {
  await page.goto("/licenses");
  await expect(sheet(page)).toContainText("No licenses stored");
  await press(page, "Store a license");
  await sheet(page).getByRole("radio", { name: "Boat license" }).click();
  await submit(page, " pd – 00417 ", "31/12/2020");
  const stored = /^PD-00417Boat licenseLast day: Dec 31, 2020Expired/;
  await expect(licenses(page)).toHaveText([stored]);

  await goOffline(page, server);
  await page.reload();
  await expect(licenses(page)).toHaveText([stored]);

  await press(page, "Edit license");
  await submit(page, "PD-00417", "31 dic 99");
  await expect(licenses(page)).toHaveText([/Boat licenseLast day: Dec 31, 2099Valid/]);
  await press(page, "Delete license");
  await press(page, "Delete");
  await expect(sheet(page)).toContainText("No licenses stored");
});

test("a bad number or date is explained, and what was typed stays", async ({ page }) => {
  await page.goto("/licenses/edit");
  await submit(page, "A#1", "30/02/2027");
  await expect(sheet(page).getByRole("alert")).toHaveText([/4 to 30 characters/, /does not exist/]);
  await submit(page, "A#1", "03/04/2027");
  await expect(sheet(page).getByRole("alert").last()).toContainText("either way round");

  await press(page, "Close");
  await press(page, "Keep editing");
  await expect(sheet(page).getByLabel("License number")).toHaveValue("A#1");
  await expect(sheet(page).getByLabel("Expiry date")).toHaveValue("03/04/2027");
});

test("in Spanish the day comes first, and the date is echoed in words", async ({ page }) => {
  await remember(page, "preferences", { language: "es" });
  await page.goto("/licenses/edit");
  await sheet(page).getByLabel("Fecha de vencimiento").fill("3-4-27");

  await expect(sheet(page)).toContainText("sábado, 3 de abril de 2027");
});

test.describe("with the phone in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a license holds until midnight in Costa Rica", async ({ page }) => {
    await page.clock.install({ time: "2027-01-08T05:30:00Z" });
    await page.goto("/licenses/edit");
    await submit(page, "1234", "2027-01-07");
    await expect(licenses(page)).toContainText("Valid");

    await page.clock.fastForward("31:00");
    await expect(licenses(page)).toContainText("Expired");
  });
});

test("the checkout opens in a new tab, and coming back offers to store the license", async ({
  page,
}) => {
  const opened = [];
  await page.exposeFunction("noteOpened", (url) => opened.push(url));
  await page.addInitScript("window.open = (url) => void noteOpened(url)");
  await page.goto("/licenses");
  await press(page, "Buy online");

  await expect.poll(() => opened).toEqual(["https://www.incopesca.go.cr/"]);
  await expect(sheet(page)).toContainText("www.incopesca.go.cr");
  await press(page, "Back");
  await expect(sheet(page)).toContainText("Did you buy a license?");
  await press(page, "Store a license");
  await submit(page, "1234", "2099-01-31");
  await expect(licenses(page)).toHaveCount(1);
  await expect(sheet(page)).not.toContainText("Did you buy a license?");
});
