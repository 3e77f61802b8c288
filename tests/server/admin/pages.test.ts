import { expect, it } from "vitest";
import { inLanguage } from "@/ocean/api/records";
import { fieldsOf } from "@server/admin/forms/layouts";
import { inputFromTyped, typedFromRecord } from "@server/admin/forms/values";
import { KINDS } from "@server/content/store";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, MARKUP } from "@tests/support/drafts";

const ALERT_FORM = {
  type: "ban",
  "es.title": "Veda",
  "es.body": "a\r\nb",
  validFrom: "2027-05-01T06:00",
};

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
  await post("regulations", { ...DRAFTS.regulations, season: { from: "12-01", to: "02-29" } });
  await post("species", {
    ...DRAFTS.species,
    bodyShape: "jack",
    drawing: "shark",
    legalSizes: [{ country: "BZ", minCm: 50.8 }],
  });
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
  expect(page.body).not.toContain("<img src=x");
  expect(page.headers["content-security-policy"]).toMatch(/^default-src 'none'/);
});

it("words each fault in the browser's language", async () => {
  const editor = await (await openContentServer()).signIn();
  const typed = {
    "es.commonName": "x".repeat(121),
    typicalCm: "mucho",
    maxCm: "1,5",
    minLegalCm: "0",
    "en.notes": "x".repeat(10_001),
    "legalSizes.CR.minCm": "30",
    "legalSizes.BZ.maxCm": "76,2",
  };
  const spanish = { "accept-language": "es-CR,en;q=0.5" };
  const { body } = await editor.submit("/admin/species/new", typed, spanish);
  const errors = [...body.matchAll(/id="([\w.]+)-error">(.+?)</g)].map((match) => match.slice(1));
  expect(Object.fromEntries(errors)).toEqual({
    "en.notes": "Use como máximo 10000 caracteres",
    "legalSizes.BZ.minCm": "Complete este campo",
    "es.commonName": "Use como máximo 120 caracteres",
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
  const page = await editor.submit("/admin/species/wahoo/edit", { "en.notes": "An hour of work" });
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

it.each(["species", "alerts"])("pages a long list of %s", async (kind) => {
  const server = await openContentServer();
  const editor = await server.signIn();
  const seeded = (await server.get("/content"))[kind]?.length ?? 0;
  for (let added = seeded; added < 55; added++) await server.post(kind, DRAFTS[kind]);
  const rows = async (page) =>
    (await editor.open(`/admin/${kind}?page=${page}`)).body.match(/<li>/g);
  expect(await rows(1)).toHaveLength(50);
  expect(await rows(2)).toHaveLength(5);
});

/** An editor who opens a form, changes some fields and presses the review's last button. */
async function openEditor() {
  const server = await openContentServer();
  const editor = await server.signIn();
  const latest = async (kind) =>
    (await server.get(kind === "alerts" ? "/alerts" : "/content"))[kind][0];
  async function publish(kind, record, changes) {
    const opened = record && typedFromRecord(kind, record);
    const typed = { ...opened, formToken: editor.formToken, intent: "send", ...changes };
    const fields = Object.entries(typed).flatMap(([name, values]) =>
      [values].flat().map((value) => [name, value]),
    );
    return server.submit(
      `/admin/${kind}/${record ? `${record.id}/edit` : "new"}`,
      fields,
      editor.headers,
    );
  }
  return { server, editor, latest, publish };
}

it.each([
  ["es", "es", "Veda del pargo", "en", "Snapper closure"],
  ["en", "es", "Veda del pargo", "en", "Snapper closure"],
  ["es", "en", "Isla del Coco closed", "es", "Coco cerrada"],
])(
  "keeps the languages apart: on the %s page, written in %s",
  async (page, first, title, second, added) => {
    const { latest, publish } = await openEditor();
    const texts = (language, text) =>
      Object.fromEntries(["topic", "title", "body"].map((key) => [`${language}.${key}`, text]));
    await publish("regulations", null, { mainLanguage: page, ...texts(first, title) });
    expect(inLanguage(await latest("regulations"), second).title).toBe(title);

    await publish("regulations", await latest("regulations"), texts(second, added));
    const rule = await latest("regulations");
    expect([inLanguage(rule, first).body, inLanguage(rule, second).body]).toEqual([title, added]);
  },
);

it("publishes a change to one language only once the other is changed or vouched for", async () => {
  const { server, latest, publish } = await openEditor();
  const rule = (await server.get("/content")).regulations.find(({ id }) => id === "cr-five-fish");
  const changes = { "es.title": "Tres peces", "es.body": "Hasta tres.", confirmed: "on" };
  for (const answers of [{}, { stillRight: "en.title" }, { "en.body": "Up to three." }]) {
    const asked = await publish("regulations", rule, { ...changes, ...answers });
    expect(asked.body).toContain("in Spanish, but not in English");
  }
  await publish("regulations", rule, {
    ...changes,
    stillRight: "en.title",
    "en.body": "Up to three.",
  });
  expect(await latest("regulations")).toMatchObject({
    title: rule.title,
    body: "Up to three.",
    confirmed: true,
    translation: { body: "Hasta tres." },
  });
});

it("stops an area with no sea and an end that has passed, unless an edit means to end it", async () => {
  const { latest, publish } = await openEditor();
  const inland = { "areaCircle.centre": "9.93, -84.08", "areaCircle.radiusKm": "20" };
  const past = {
    validFrom: "2020-01-01T06:00",
    validTo: "2020-01-02T06:00",
    effectiveTo: "2020-01-02",
  };
  for (const kind of ["alerts", "regulations"]) {
    const form = { ...ALERT_FORM, "es.topic": "Vedas" };
    expect((await publish(kind, null, { ...form, ...inland })).body).toContain("has no sea");
    expect((await publish(kind, null, { ...form, ...past })).body).toContain("already passed");
    expect((await latest(kind))?.title).not.toBe("Veda");
  }

  await publish("regulations", null, { ...ALERT_FORM, "es.topic": "Vedas" });
  const rule = await latest("regulations");
  expect((await publish("regulations", rule, past)).body).toContain("Yes, end it");
  await publish("regulations", rule, { ...past, endNow: "on" });
  expect((await latest("regulations")).effectiveTo).toBe("2020-01-02");
});

it("offers each earlier boundary once, by name, however long ago it ended", async () => {
  const { server, editor } = await openEditor();
  const areaCircle = { centre: { lat: 9.75, lon: -84.8 }, radiusKm: 5 };
  const ended = {
    ...DRAFTS.alerts,
    areaCircle,
    placeName: "Golfo",
    validFrom: "2020-01-01T00:00:00Z",
    validTo: "2020-02-01T00:00:00Z",
    translation: { language: "en", placeName: "Gulf" },
  };
  await server.post("alerts", ended);
  const { id } = (await server.post("alerts", { ...ended, title: "Again" })).json();
  await server.post("regulations", { ...DRAFTS.regulations, areaCircle, areaRough: true });
  const { body } = await editor.open("/admin/alerts/new");
  expect(
    [...body.matchAll(/value="(\S+\/area)" *>(.+?)</g)].map((match) => match.slice(1)),
  ).toEqual([[`/admin/alerts/${id}/area`, "Gulf"]]);
});
