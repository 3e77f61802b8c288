import AxeBuilder from "@axe-core/playwright";
import { NICOYA_RING } from "@tests/support/drafts";
import { ADMIN_TOKEN } from "@tests/support/fixtureServer";
import {
  draftAlert,
  field,
  fillIn,
  follow,
  publish,
  scriptFor,
  signInAsEditor,
} from "./support/editor";
import { press } from "./support/press";
import { expect, test } from "./support/test";

const map = (page) => page.locator("#map[aria-busy=false]");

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
  await expect(page.getByRole("heading", { name: "Send this alert?" })).toBeVisible();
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
    await publish(page);

    await follow(page, "Aardfish");
    await field(page, Object.keys(texts)[0]).fill("Abbotfish");
    await publish(page);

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
  await publish(rival);
  await rival.close();

  await fillIn(page, { Notes: "Fast." });
  await press(page, "Review and save");
  await expect(page.getByRole("alert")).toContainText("Someone else changed this");
  await expect(page.getByText("Now published:")).toHaveCount(2);
  await expect(page.getByText("Now published: 150")).toBeVisible();

  await fillIn(page, { "Typical size (cm)": "150", "Notes (Spanish)": "Veloz." });
  await publish(page);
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
  await press(page, "Review and save");
  await expect(page.getByRole("alert")).toContainText("go on with what you typed");

  await fillIn(page, { "Editor's secret": "mistyped" });
  await press(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("not the editor's secret");
  await fillIn(page, { "Editor's secret": ADMIN_TOKEN });
  await press(page, "Sign in");
  await field(page, "The Spanish is still right").check();
  await press(page, "Publish");
  await expect(page.getByRole("status")).toBeVisible();
  await follow(page, "Wahoo");
  await expect(field(page, "Notes")).toHaveValue(notes);
});

test("a drawn alert is stopped for its faults, and outlives Back and a failed save", async ({
  page,
  server,
}) => {
  const note = page.locator("#area-note");
  const ring = async () => JSON.parse(await field(page, "GeoJSON").inputValue()).coordinates[0];
  await signInAsEditor(page, server);
  const typed = {
    "Title (Spanish)": "Veda",
    "Text (Spanish)": "No pesque.",
    Starts: "2020-05-01T06:00",
  };
  await draftAlert(page, "Fishing ban", {
    ...typed,
    Ends: "2020-06-01T06:00",
    Centre: "9.93, -84.08",
    "Radius (km)": "5",
  });
  await expect(page.getByRole("alert")).toHaveText([/has no sea/, /end has already passed/]);
  await expect(page.getByRole("button", { name: "Send alert" })).toHaveCount(0);

  await press(page, "Keep editing");
  await expect(note).toContainText("has no sea");
  await fillIn(page, { Ends: "", Centre: "9.5, -84.9", "Radius (km)": "30" });
  await expect(note).toContainText("30 km around 9.5000°N");
  await press(page, "Place a circle");
  await map(page).click({ position: { x: 148, y: 260 } });
  await expect(note).toContainText(/30 km around 9\.[0-4]/);

  await press(page, "Draw an outline");
  for (const [x, y] of [
    [60, 120],
    [220, 140],
    [150, 280],
    [60, 120],
  ])
    await map(page).click({ position: { x, y } });
  await expect(note).toContainText(
    /An outline of \d+ km² within 9\.\d+–9\.\d+°N, 84\.\d+–85\.\d+°W/,
  );
  const drawn = await ring();
  await press(page, "Move corners");
  await map(page).dragTo(map(page), {
    sourcePosition: { x: 150, y: 280 },
    targetPosition: { x: 100, y: 320 },
    steps: 8,
  });
  await expect.poll(ring).not.toEqual(drawn);
  const moved = await ring();

  await press(page, "Review and send");
  await expect(page.getByRole("region", { name: "On a phone in English" })).toContainText(
    "No pesque.",
  );
  await expect(map(page)).toBeVisible();
  await page.goBack();
  await expect(field(page, "Type")).toHaveValue("ban");
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label)).toHaveValue(text);
  expect(await ring()).toEqual(moved);

  await press(page, "Review and send");
  await page.getByRole("button", { name: "Send alert" }).waitFor();
  await page.waitForLoadState();
  await page.route("**/alerts/new", (route) => route.abort(), { times: 1 });
  await press(page, "Send alert");
  await expect(page.getByRole("alert")).toContainText("What you typed is still here");
  await press(page, "Send alert");
  await expect(page.getByRole("status")).toHaveText("Alert sent.");
  const [sent] = await scriptFor(server).list("alerts");
  expect(JSON.parse(sent.areaGeoJson).coordinates[0]).toEqual(expect.arrayContaining(moved));

  await follow(page, "New alert");
  await expect(field(page, "Title (Spanish)")).toHaveValue("");
  await field(page, "Use an earlier area").selectOption("Veda");
  await expect(field(page, "GeoJSON")).toHaveValue(sent.areaGeoJson);
  await press(page, "Clear the area");
  await press(page, "Undo");
  await expect(field(page, "GeoJSON")).toHaveValue(sent.areaGeoJson);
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
      if (path.endsWith("new")) await map(page).waitFor();
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}
