import { expect, it } from "vitest";
import { DRAWINGS } from "@/ocean/api/content";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, NICOYA_AREA } from "@tests/support/drafts";
import { alertsReplySchema, contentReplySchema } from "./releasedSchemas";

it("gives replies that release 0.1.0 accepts, with every new field in use", async () => {
  const { get, post } = await openContentServer();
  const create = async (kind, fields) => {
    const reply = await post(kind, { ...DRAFTS[kind], ...fields });
    expect(reply.json()).toMatchObject(fields);
    return reply.json();
  };
  const place = {
    areaCircle: { centre: { lat: 9.75, lon: -84.8 }, radiusKm: 5 },
    placeName: "Nicoya",
  };
  const legalSizes = [{ country: "BZ", minCm: 50.8, maxCm: 76.2 }];
  for (const drawing of DRAWINGS)
    await create("species", { drawing, legalSizes, imageUrl: "/content/photos/0a.webp" });
  await create("regulations", {
    ...place,
    areaRough: true,
    effect: "closed",
    effectiveTo: "2030-01-01",
    season: { from: "12-01", to: "02-29" },
  });
  const alert = await create("alerts", place);
  await post(`alerts/${alert.id}`, { ...alert, notifyAgain: true });

  expect(contentReplySchema.safeParse(await get("/content")).error).toBeUndefined();
  expect(alertsReplySchema.parse(await get("/alerts")).alerts).toHaveLength(1);
});

it.each([
  ["alerts", "06c366318c581b75f753", { areaGeoJson: JSON.stringify(NICOYA_AREA) }],
  ["regulations", "193d3cb2d75bc79f2725", {}],
  ["species", "0c4e4d8d78743d054f91", {}],
])(
  "gives %s the id that release 0.1.0 did, so a script's repeat is sent once",
  async (kind, id, more) => {
    const { post } = await openContentServer();
    const reply = await post(kind, { ...DRAFTS[kind], ...more }, { "idempotency-key": "nightly" });
    expect(reply.json().id).toBe(id);
  },
);
