import { once } from "node:events";
import { createServer } from "node:http";
import { DAY_MS } from "@/ocean/calendar";
import { MARKUP } from "@tests/support/drafts";
import { scriptFor, signInAsEditor } from "./support/editor";
import { expect, goOffline, goOnline, remember, sheet, test } from "./support/test";

const row = (page, name) => sheet(page).getByRole("button", { name });

test("acceptance check 11: a species that spawns this month is tagged", async ({ page }) => {
  await page.clock.setFixedTime("2027-01-15T12:00:00Z");
  await page.goto("/species");
  await page.getByLabel("Search by name").fill("MERO del caribé");
  await row(page, "Nassau grouper").click();
  await expect(sheet(page).getByText("Spawning season")).toBeVisible();
  await expect(sheet(page).getByTestId("month-strip")).toHaveText("JFMAMJJASOND");
  await expect(sheet(page)).toContainText("December–March");
  await expect(sheet(page)).toContainText("Illustrative drawing");
  await expect(page.getByTestId("maxCm")).toContainText("122 cm");
  await expect(page.getByTestId("minLegalCm")).toContainText("Not recorded");

  await row(page, "Back").click();
  await page.getByLabel("Search by name").fill("lutjanus analis");
  await row(page, "Mutton snapper").click();
  await expect(sheet(page)).toContainText("March–June");
  await expect(sheet(page)).not.toContainText("Spawning season");
});

test("a rule reads in Spanish with no signal, and leads to its species", async ({
  page,
  server,
}) => {
  await remember(page, "preferences", { language: "es" });
  await page.goto("/regulations");
  await expect(sheet(page).getByRole("heading", { name: "Áreas protegidas" })).toBeVisible();
  await goOffline(page, server);

  await page.goto("/regulations/ni-billfish");
  await expect(sheet(page)).toContainText("Aún sin confirmar");
  await expect(sheet(page)).toContainText("Ley 489, artículo 76");
  await row(page, "Marlin azul").click();
  await expect(sheet(page)).toContainText("Nombre local en español sin confirmar");
  await expect(sheet(page)).toContainText("Meses de reproducciónSin registro");
});

test("a phone with a wrong clock catches up whole, and a cut sync changes nothing", async ({
  page,
  server,
}) => {
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.goto("/regulations");
  await expect(row(page, "Gulf of Nicoya closed season")).toContainText("Not yet confirmed");
  await goOffline(page, server);

  const editor = scriptFor(server);
  const closure = (await editor.list("regulations")).find(({ id }) => id === "cr-nicoya-closure");
  await editor.create("regulations");
  await editor.edit("regulations", closure, { confirmed: true });
  await editor.remove("regulations", "bz-nassau-grouper");

  server.setFaults({ only: /^\/content/, cutAt: 0.9 });
  const requestsBefore = server.requests.length;
  await page.context().setOffline(false);
  const wasCut = ({ url, bytes }) => url.startsWith("/content") && bytes > 0;
  await expect.poll(() => server.requests.slice(requestsBefore).some(wasCut)).toBe(true);
  await page.reload();
  await expect(row(page, "Nassau grouper")).toBeVisible();
  await expect(row(page, "Snapper closure")).toHaveCount(0);

  await goOffline(page, server);
  await goOnline(page, server);
  await expect(row(page, "Nassau grouper")).toHaveCount(0);
  await expect(row(page, "Gulf of Nicoya closed season")).not.toContainText("Not yet confirmed");
  await row(page, "Snapper closure").click();
  await expect(sheet(page)).toContainText("May 1, 2027");
});

test("markup and quotes come out as text, in the app and on the editor's page", async ({
  page,
  server,
}) => {
  const text = `${MARKUP} $t(common.save)`;
  const editor = scriptFor(server);
  const texts = { commonName: text, spawnPlace: text, unconfirmedMethods: [text], notes: text };
  const fish = await editor.create("species", texts);
  const rule = await editor.create("regulations", { topic: text, title: text, body: text });
  const alert = await editor.create("alerts", { title: text, body: text });

  await signInAsEditor(page, server);
  for (const [list, screen, count] of [
    ["species", `/species/${fish.id}`, 4],
    ["regulations", `/regulations/${rule.id}`, 3],
    ["alerts", `/inbox/${alert.id}`, 2],
  ] as const) {
    await page.goto(`${server.directUrl}/admin/${list}`);
    await expect(page.getByRole("link", { name: text })).toBeVisible();
    await page.goto(screen);
    await expect(sheet(page).getByText(text)).toHaveCount(count);
  }
});

test("the editor's picture shows offline, though never opened before", async ({ page, server }) => {
  const host = createServer((_, response) =>
    response
      .writeHead(200, { "content-type": "image/svg+xml", "cache-control": "no-store" })
      .end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><circle r="9"/></svg>'),
  ).unref();
  await once(host.listen(0, "127.0.0.1"), "listening");
  const imageUrl = `http://127.0.0.1:${host.address().port}/jack.svg`;
  await page.goto("/");
  await goOffline(page, server);
  const { id } = await scriptFor(server).create("species", { imageUrl });
  await goOnline(page, server);
  const isCached = async (url) => Boolean(await caches.match(url));
  await expect.poll(() => page.evaluate(isCached, imageUrl)).toBe(true);

  host.close().closeAllConnections();
  await goOffline(page, server);
  await page.goto(`/species/${id}`);
  await expect(sheet(page).getByRole("img", { name: "Almaco jack" })).toBeVisible();
  await expect(sheet(page)).not.toContainText("Illustrative drawing");
});
