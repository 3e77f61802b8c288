import fc from "fast-check";
import { press } from "./support/press";
import { expect, remember, sheet, test } from "./support/test";

const STEPS = 30;

for (const seed of [1, 2]) {
  test(`no closed form returns and no edit is lost in a random walk (seed ${seed})`, async ({
    page,
  }) => {
    const draws = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 4 * STEPS });
    const random = () => draws.pop() / 1000;
    const names = new Set<string>();
    const title = () => sheet(page).getByRole("heading").first();
    const button = (name) => sheet(page).getByRole("button", { name, exact: true });
    const nameField = page.getByLabel("Name", { exact: true });
    let made = 0;

    async function saveAs(name) {
      await nameField.fill(name);
      await press(page, "Save");
      await expect(title()).toHaveText(name);
      names.add(name);
    }

    async function openForm() {
      if (await sheet(page).count()) await button("Close").click();
      await expect(sheet(page)).toHaveCount(0);
      await page.mouse.click(100 + 160 * random(), 250 + 40 * random(), { button: "right" });
    }

    const moves = {
      async create() {
        await openForm();
        await saveAs(`Bajo ${++made}`);
      },
      async abandon() {
        await openForm();
        await nameField.fill("Never saved");
        await button("Close").click();
        await press(page, "Discard");
      },
      async hesitate() {
        // Playwright's own goBack would wait for a navigation that the form holds.
        const goBack = () => page.evaluate(() => history.back());
        await openForm();
        await nameField.fill("Never saved");
        await goBack();
        await press(page, "Keep editing");
        await expect(nameField).toHaveValue("Never saved");
        await goBack();
        await press(page, "Discard");
      },
      async rename() {
        names.delete(await title().innerText());
        await button("Edit point").click();
        await saveAs(`Bajo ${++made}`);
      },
      async remove() {
        names.delete(await title().innerText());
        await button("Delete point").click();
        await press(page, "Delete");
        await expect(button("Delete point")).toHaveCount(0);
      },
      back: () => button("Back").click(),
      browserBack: () => page.goBack(),
      async openFromList() {
        if (await sheet(page).count()) await button("Close").click();
        await press(page, "Points");
        await expect(sheet(page).getByTestId("point")).toHaveCount(names.size);
        await sheet(page).getByTestId("point").first().click();
        await expect(button("Edit point")).toBeVisible();
      },
    };

    await remember(page, "map-camera", { lat: 7, lon: -88, zoom: 7 });
    await page.goto("/");
    await expect(page.getByTestId("legend")).toContainText("°C");
    await moves.hesitate();
    await expect(sheet(page)).toHaveCount(0);
    await moves.create();
    await moves.rename();
    await moves.browserBack();
    await expect(sheet(page)).toHaveCount(0);

    for (let step = 0; step < STEPS; step++) {
      const onPoint = (await button("Edit point").count()) > 0;
      const possible = [
        ...["create", "abandon", "hesitate"],
        ...(onPoint ? ["rename", "rename", "remove"] : []),
        ...(names.size > 0 ? ["openFromList"] : []),
        ...((await button("Back").count()) ? ["back", "back"] : []),
        ...((await page.evaluate("navigation.canGoBack")) ? ["browserBack", "browserBack"] : []),
      ];
      const move = possible[Math.floor(random() * possible.length)];
      await test.step(move, async () => {
        await moves[move]();
        // The browser's history follows the sheets a moment later.
        await page.waitForTimeout(250);
        await expect(nameField).toHaveCount(0);
        expect(await page.getByTestId("sheet").count()).toBeLessThanOrEqual(2);
      });
    }

    await page.goto("/points");
    await expect(sheet(page).getByTestId("point")).toHaveCount(names.size);
    for (const name of names)
      await expect(sheet(page).getByText(name, { exact: true })).toBeVisible();
  });
}
