import { expect, it } from "vitest";
import { fieldsOf, inputFromTyped, typedFromRecord } from "@server/admin/forms/values";
import { KINDS } from "@server/content/store";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, MARKUP } from "@tests/support/drafts";

const ALERT_FORM = { type: "ban", title: "Veda", body: "a\r\nb", validFrom: "2027-05-01T06:00" };

it("sends an alert only once it is confirmed, and once for a double click", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  const review = await editor.submit("/admin/alerts/new", ALERT_FORM);
  expect(review.body).toContain("Send this alert?");
  expect((await server.get("/alerts")).alerts).toEqual([]);

  const requestKey = /name="requestKey" value="(.+?)"/.exec(review.body)[1];
  const confirmed = { ...ALERT_FORM, requestKey, intent: "send" };
  const clicks = await Promise.all([1, 2].map(() => editor.submit("/admin/alerts/new", confirmed)));
  expect(clicks.map(({ statusCode }) => statusCode)).toEqual([303, 303]);
  expect((await server.get("/alerts")).alerts).toMatchObject([
    { body: "a\nb", validFrom: "2027-05-01T12:00:00.000Z", translation: null, areaGeoJson: null },
  ]);
});

it.each(["9.75, -84.8", "9,75 −84,8", "9°45'n 84°48'o"])("reads the centre %s", (centre) => {
  const typed = { "areaCircle.centre": [centre], "areaCircle.radiusKm": [" 2,5"] };
  const { areaCircle } = inputFromTyped("alerts", typed);
  expect(areaCircle).toEqual({ centre: { lat: 9.75, lon: -84.8 }, radiusKm: 2.5 });
});

it("will not guess at a centre or a radius that reads two ways", async () => {
  const editor = await (await openContentServer()).signIn();
  const area = { "areaCircle.centre": "9 10 20", "areaCircle.radiusKm": "1,000" };
  const { body } = await editor.submit("/admin/alerts/new", { ...ALERT_FORM, ...area });
  expect(body).toContain("with their letters");
  expect(body).toContain("thousands separator");
});

it("changes nothing when a form is saved as it was opened", async () => {
  const { get, post } = await openContentServer();
  await post("alerts", {
    ...DRAFTS.alerts,
    areaCircle: { centre: { lat: 9.1 / 3, lon: -85 }, radiusKm: 5 },
  });
  const published = { ...(await get("/content")), ...(await get("/alerts")) };
  for (const kind of KINDS) {
    for (const record of published[kind]) {
      const input = inputFromTyped(kind, typedFromRecord(kind, record));
      const saved = await post(`${kind}/${record.id}`, { ...input, updatedAt: record.updatedAt });
      expect(saved.json()).toEqual(record);
    }
  }
});

it.each(KINDS)("keeps markup typed in any field of %s as text", async (kind) => {
  const editor = await (await openContentServer()).signIn();
  const names = [...fieldsOf(kind).map(({ name }) => name), "updatedAt", "requestKey"];
  const typed = Object.fromEntries(names.map((name) => [name, MARKUP]));
  const page = await editor.submit(`/admin/${kind}/new`, typed);
  expect(page.statusCode).toBe(400);
  expect(page.body).toContain("&lt;img src=x onerror=&quot;");
  expect(page.body).not.toContain("<img");
  expect(page.headers["content-security-policy"]).toMatch(/^default-src 'none'/);
});

it("words each fault in the browser's language", async () => {
  const editor = await (await openContentServer()).signIn();
  const typed = {
    bodyShape: "tuna",
    commonName: "x".repeat(121),
    typicalCm: "mucho",
    maxCm: "1,5",
    minLegalCm: "0",
  };
  const spanish = { "accept-language": "es-CR,en;q=0.5" };
  const { body } = await editor.submit("/admin/species/new", typed, spanish);
  const errors = [...body.matchAll(/id="(\w+)-error">(.+?)</g)].map((match) => match.slice(1));
  expect(Object.fromEntries(errors)).toEqual({
    commonName: "Use como máximo 120 caracteres",
    scientificName: "Complete este campo",
    typicalCm: "Escriba un número, sin unidad ni separador de miles",
    maxCm: "Escriba un número entero",
    minLegalCm: "No puede ser menor que 1",
  });
});

it("keeps the text of an editor whose record was deleted meanwhile", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  await server.post("species/wahoo/delete");
  const page = await editor.submit("/admin/species/wahoo/edit", { notes: "An hour of work" });
  expect(page.statusCode).toBe(409);
  expect(page.body).toContain("An hour of work");
  expect(page.body).toContain('action="/admin/species/new"');
});

it("does not delete a record that changed after the question was asked", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  const alert = (await server.post("alerts", DRAFTS.alerts)).json();
  await server.post(`alerts/${alert.id}`, { ...alert, title: "Extended" });
  const { updatedAt } = alert;
  const page = await editor.submit(`/admin/alerts/${alert.id}/remove`, { updatedAt });
  expect(page.statusCode).toBe(409);
  expect((await server.get("/alerts")).alerts).toHaveLength(1);
});

it("pages a long list", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  for (let added = 28; added < 55; added++) await server.post("species", DRAFTS.species);
  const rows = async (page) =>
    (await editor.open(`/admin/species?page=${page}`)).body.match(/<li>/g);
  expect(await rows(1)).toHaveLength(50);
  expect(await rows(2)).toHaveLength(5);
});
