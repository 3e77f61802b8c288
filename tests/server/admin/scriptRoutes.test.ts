import { describe, expect, it } from "vitest";
import { KINDS } from "@server/content/store";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS } from "@tests/support/drafts";

describe.each(KINDS)("%s", (kind) => {
  const textField = kind === "species" ? "commonName" : "title";
  const published = async ({ get }, id) =>
    (await get(kind === "alerts" ? "/alerts" : "/content"))[kind].find((one) => one.id === id);

  it("are created, edited and deleted with the spec's fields alone", async () => {
    const server = await openContentServer();
    const created = await server.post(kind, DRAFTS[kind]);
    const { id, updatedAt } = created.json();
    expect(created.statusCode).toBe(201);
    expect(await published(server, id)).toMatchObject(DRAFTS[kind]);

    await server.post(`${kind}/${id}`, { ...DRAFTS[kind], [textField]: " New ", updatedAt });
    expect((await published(server, id))[textField]).toBe("New");

    expect((await server.post(`${kind}/${id}/delete`)).json()).toEqual({ deleted: id });
    expect(await published(server, id)).toBeUndefined();
    expect((await server.post(`${kind}/${id}/delete`)).statusCode).toBe(200);
    expect((await server.post(`${kind}/${id}`, created.json())).statusCode).toBe(404);
  });

  it("cannot be overwritten or deleted from an old version", async () => {
    const server = await openContentServer();
    const seen = (await server.post(kind, DRAFTS[kind])).json();
    const path = `${kind}/${seen.id}`;
    const edit = async (text) =>
      (await server.post(path, { ...seen, [textField]: text })).statusCode;

    expect([await edit("Ana"), await edit("Ana"), await edit("Beto")]).toEqual([200, 200, 409]);
    expect((await server.post(`${path}/delete`, seen)).statusCode).toBe(409);
    expect((await server.post(path, DRAFTS[kind])).json().fields).toHaveProperty("updatedAt");
    expect((await published(server, seen.id))[textField]).toBe("Ana");
  });

  it("refuses a body that is no object", async () => {
    const { post } = await openContentServer();
    for (const body of [undefined, [1]]) expect((await post(kind, body)).statusCode).toBe(400);
  });
});

it("takes a retried request once, and the same text without a key twice", async () => {
  const { get, post } = await openContentServer();
  for (const key of ["a", "a"]) await post("alerts", DRAFTS.alerts, { "idempotency-key": key });
  expect((await get("/alerts")).alerts).toHaveLength(1);
  await post("alerts", DRAFTS.alerts);
  await post("alerts", DRAFTS.alerts);
  expect((await get("/alerts")).alerts).toHaveLength(3);
});

it.each([
  ["alerts", { type: "storm", title: " ", body: "x".repeat(10_001), areaGeoJson: "{" }],
  ["species", { typicalCm: 200, imageUrl: "javascript:alert(1)", bodyShape: "eel" }],
  ["regulations", { effectiveFrom: "2027-02-30", speciesIds: ["kraken"], country: "FR" }],
  ["regulations", { effectiveTo: "2027-04-30", effect: "open", areaGeoJson: "{" }],
  [
    "species",
    {
      legalSizes: [30, 40].map((minCm) => ({ country: "CR", minCm })),
      imageUrl: "//elsewhere/a.webp",
    },
  ],
])("names each wrong field of %s", async (kind, wrong) => {
  const { post } = await openContentServer();
  const reply = await post(kind, { ...DRAFTS[kind], ...wrong });
  expect(reply.statusCode).toBe(400);
  expect(Object.keys(reply.json().fields).sort()).toEqual(Object.keys(wrong).sort());
});

it("refuses a request of over a megabyte", async () => {
  const { post } = await openContentServer();
  const reply = await post("alerts", { ...DRAFTS.alerts, padding: "x".repeat(1024 * 1024) });
  expect(reply.statusCode).toBe(413);
});

it("unlinks a deleted species from its regulations", async () => {
  const { get, post } = await openContentServer();
  const { cursor } = await get("/content");
  await post("species/permit/delete");
  expect(await get(`/content?since=${cursor}`)).toMatchObject({
    regulations: [{ id: "bz-flats-fish", speciesIds: ["bonefish", "tarpon"] }],
    deleted: { species: ["permit"] },
  });
});
