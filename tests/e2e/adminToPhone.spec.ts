import sharp from "sharp";
import { kmlOf, MARKUP, NICOYA_AREA, NICOYA_RING } from "@tests/support/drafts";
import { field, fillIn, follow, publish, scriptFor, signInAsEditor } from "./support/editor";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test as base } from "./support/test";

const test = base.extend({
  editor: async ({ browser, server }, provide) => {
    const editor = await browser.newPage({ viewport: { width: 1000, height: 700 } });
    await provide(await signInAsEditor(editor, server));
    await editor.close();
  },
});

const upload = (editor, label, buffer) =>
  field(editor, label).setInputFiles({ name: "file", mimeType: "text/plain", buffer });

test("a rule with an uploaded area holds offline for just its season, in each language", async ({
  page,
  editor,
  server,
}) => {
  await follow(editor, "Regulations", "New regulation");
  await fillIn(editor, {
    "Topic (Spanish)": "Vedas",
    "Title (Spanish)": "Veda del pargo",
    "Text (Spanish)": "No pesque.",
  });
  for (const [name, Day, Month] of [
    ["Every year from", "1", "Dec"],
    ["Up to and including", "31", "Jan"],
  ]) {
    const day = editor.getByRole("group", { name });
    for (const [part, label] of Object.entries({ Day, Month }))
      await day.getByLabel(part).selectOption({ label });
  }
  const offshore = NICOYA_RING.map(([lon, lat]) => [lon - 5, lat - 5]);
  await upload(
    editor,
    "Upload an area file",
    Buffer.from(kmlOf({ [MARKUP]: offshore, "Bahía Honda": NICOYA_RING })),
  );
  await expect(editor.getByRole("checkbox", { name: MARKUP })).toBeVisible();
  await fillIn(editor, { "Search by name": "bahia" });
  await expect(editor.getByRole("checkbox", { name: MARKUP })).toBeHidden();
  await editor.getByRole("checkbox", { name: "Bahía Honda" }).check();
  await expect(field(editor, "Name of the area")).toHaveValue("Bahía Honda");
  await publish(editor);
  await follow(editor, "Veda del pargo");
  await fillIn(editor, { Title: "Snapper closure", Text: "Do not fish." });
  await publish(editor);
  // This alert is always there, so a list without the rule is not just a list that has yet to load.
  await scriptFor(server).create("alerts", { areaGeoJson: JSON.stringify(NICOYA_AREA) });

  const [rule] = await scriptFor(server).list("regulations");
  await page.goto(`/regulations/${rule.id}`);
  await expect(sheet(page)).toContainText("Do not fish.");
  await page.goto("/inbox");
  await expect(sheet(page)).toContainText("Gulf of Nicoya");
  await goOffline(page, server);

  const applies = page.getByTestId("what-applies");
  await page.clock.install();
  for (const [eve, before, after] of [
    ["2030-11-30", 0, 1],
    ["2031-01-31", 1, 0],
  ] as const) {
    await page.clock.setSystemTime(`${eve}T23:50:00-06:00`);
    await page.goto("/?at=9.65,-84.8");
    await expect(applies).toContainText("Red tide");
    await expect(applies.getByText("Snapper closure")).toHaveCount(before);
    await page.clock.fastForward("15:00");
    await expect(applies.getByText("Snapper closure")).toHaveCount(after);
  }
});

test("a changed limit, a photo, an undone edit and a restored rule reach an offline phone", async ({
  page,
  editor,
  server,
}) => {
  await follow(editor, "Species", "Wahoo");
  await upload(editor, "Upload a photo", Buffer.from("not a photo"));
  await expect(editor.getByText("is not a JPEG, PNG or WebP")).toBeVisible();
  await upload(editor, "Upload a photo", await sharp("assets/brand/sea.png").jpeg().toBuffer());
  await expect(editor.getByRole("img", { name: "as phones get it" })).toBeVisible();
  await publish(editor);
  await follow(editor, "Wahoo");
  await press(editor, "Remove the photo");
  await editor.getByRole("button", { name: "Swap them" }).click();
  await expect(field(editor, "Notes (Spanish)")).toHaveValue(/\bthe\b/);
  await publish(editor);
  await follow(editor, "Wahoo", "Earlier versions");
  await editor.getByRole("button", { name: "Go back to this version" }).first().click();
  await press(editor, "Publish");
  await expect(editor.getByRole("status")).toHaveText("Saved.");

  await follow(editor, "Español", "Normativa", /cinco peces/i);
  await fillIn(editor, { Texto: "Hasta tres peces." });
  await editor.getByLabel("Confirmé esta norma").check();
  await press(editor, "Revisar y guardar");
  await press(editor, "Publicar");
  await expect(editor.getByRole("alert")).toContainText("Responda primero");
  await expect(editor.getByText("Cambió «Texto» en español, pero no en inglés.")).toBeVisible();
  await fillIn(editor, { "Texto (inglés)": "Up to three fish." });
  await press(editor, "Publicar");
  await follow(editor, /cinco peces/i, "Eliminar");
  await press(editor, "Eliminar");
  await follow(editor, "Eliminadas");
  await press(editor, "Restaurar");
  await expect(editor.getByRole("status")).toHaveText("Se restauró.");

  const alert = await scriptFor(server).create("alerts");
  await remember(page, "preferences", { language: "es" });
  await page.goto("/inbox");
  await sheet(page)
    .getByRole("button", { name: /Marcar/ })
    .click();
  await follow(editor, "Alertas", alert.title);
  await press(editor, "Revisar y guardar");
  await editor.getByLabel("Notificar de nuevo").check();
  await expect(sheet(page)).not.toContainText("Nueva");
  await press(editor, "Publicar");
  await expect(sheet(page)).toContainText("Nueva");

  const { imageUrl } = (await scriptFor(server).list("species"))[0];
  await expect
    .poll(() => page.evaluate((url) => caches.match(url).then(Boolean), imageUrl))
    .toBe(true);
  await goOffline(page, server);
  await page.goto("/regulations/cr-five-fish");
  await expect(sheet(page)).toContainText("Hasta tres peces.");
  await expect(sheet(page)).not.toContainText("Aún sin confirmar");
  await page.goto("/species/wahoo");
  await expect(sheet(page).getByRole("img", { name: "Wahoo" })).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});
