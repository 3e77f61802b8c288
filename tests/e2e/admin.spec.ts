import AxeBuilder from "@axe-core/playwright";
import { NICOYA_RING } from "@tests/support/drafts";
import { ADMIN_TOKEN } from "@tests/support/fixtureServer";
import { draftAlert, field, fillIn, scriptFor, signInAsEditor } from "./support/editor";
import { press } from "./support/press";
import { expect, test } from "./support/test";

const follow = (page, name) => page.getByRole("link", { name }).click();

test("a wrong alert keeps what was typed, and a right one is sent once", async ({
  page,
  server,
}) => {
  await signInAsEditor(page, server);
  const swapped = [NICOYA_RING.map(([lon, lat]) => [lat, lon])];
  const typed = {
    Title: "Veda",
    Text: "First line\nSecond line",
    Starts: "2027-05-01T06:00",
    Ends: "2027-04-01T06:00",
    GeoJSON: JSON.stringify({ type: "Polygon", coordinates: swapped }),
  };
  await draftAlert(page, "Fishing ban", typed);
  await expect(field(page, "Ends")).toHaveAccessibleDescription(/end must come after the start/);
  await expect(field(page, "Ends")).toBeFocused();
  await expect(field(page, "GeoJSON")).toHaveAccessibleDescription(/look swapped/);
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(text);

  await fillIn(page, { Ends: "", GeoJSON: "", Centre: "9°45'N 84°48'W", "Radius (km)": "12,5" });
  await press(page, "Review and send");
  await press(page, "Keep editing");
  await press(page, "Review and send");
  await expect(page.getByText("12.5 km around 9.7500°N, 84.8000°W")).toBeVisible();
  expect(await scriptFor(server).list("alerts")).toEqual([]);

  // The first half of a double click: the server gets it, and the browser drops the answer.
  const form = await page.evaluate(() => Object.fromEntries(new FormData(document.forms[0])));
  await expect(await page.request.post(page.url(), { form: { ...form, intent: "send" } })).toBeOK();
  await page.getByRole("button", { name: "Send alert" }).dblclick();
  await expect(page.getByRole("status")).toHaveText("Alert sent.");
  expect(await scriptFor(server).list("alerts")).toMatchObject([{ type: "ban", body: typed.Text }]);
});

for (const [list, add, texts] of [
  ["Species", "New species", { "Common name": "Aardfish", "Scientific name": "Piscis primus" }],
  ["Regulations", "New regulation", { Title: "Aardfish", Topic: "Sharks", Text: "Release it." }],
] as const) {
  test(`${list} are created, edited and deleted`, async ({ page, server }) => {
    await signInAsEditor(page, server);
    await follow(page, list);
    await follow(page, add);
    await fillIn(page, texts);
    await press(page, "Save");

    await follow(page, "Aardfish");
    await field(page, Object.keys(texts)[0]).fill("Abbotfish");
    await press(page, "Save");

    await follow(page, "Abbotfish");
    await follow(page, "Delete");
    await press(page, "Delete");
    await expect(page.getByRole("status")).toHaveText("Deleted.");
    await expect(page.getByText(/Aardfish|Abbotfish/)).toHaveCount(0);
  });
}

test("a second editor sees the first one's change before replacing it", async ({
  page,
  browser,
  server,
}) => {
  const rival = await browser.newPage();
  for (const editor of [page, rival]) {
    await signInAsEditor(editor, server);
    await follow(editor, "Species");
    await follow(editor, "Wahoo");
  }
  await fillIn(rival, { "Typical size (cm)": "150" });
  await press(rival, "Save");
  await expect(rival.getByRole("status")).toBeVisible();
  await rival.close();

  await fillIn(page, { Notes: "Fast." });
  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Someone else changed this");
  await expect(page.getByText("Now published:")).toHaveCount(2);
  await expect(page.getByText("Now published: 150")).toBeVisible();

  await fillIn(page, { "Typical size (cm)": "150" });
  await press(page, "Save");
  await expect(page.getByRole("status")).toBeVisible();
  const [wahoo] = await scriptFor(server).list("species");
  expect(wahoo).toMatchObject({ typicalCm: 150, notes: "Fast." });
});

test("a form that outlives its session is saved after signing in again", async ({
  page,
  server,
}) => {
  const notes = 'Fast, "striped" <b>\nand toothy.';
  await signInAsEditor(page, server);
  await follow(page, "Species");
  await follow(page, "Wahoo");
  await fillIn(page, { Notes: notes });
  await page.context().clearCookies();
  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("go on with what you typed");

  await fillIn(page, { "Editor's secret": "mistyped" });
  await press(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("not the editor's secret");
  await fillIn(page, { "Editor's secret": ADMIN_TOKEN });
  await press(page, "Sign in");
  await expect(page.getByRole("status")).toBeVisible();
  await follow(page, "Wahoo");
  await expect(field(page, "Notes")).toHaveValue(notes);
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the Spanish pages fit a phone and pass axe in the ${colorScheme}`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await signInAsEditor(page, server);
    await follow(page, "Español");
    await expect(page.getByRole("heading", { name: "Alertas" })).toBeVisible();
    for (const path of ["regulations", "alerts/new", "regulations/new", "species/tarpon/edit"]) {
      await page.goto(`${server.directUrl}/admin/${path}`);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}
