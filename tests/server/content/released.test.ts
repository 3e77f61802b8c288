import { expect, it } from "vitest";
import { DRAWINGS } from "@/ocean/api/content";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS } from "@tests/support/drafts";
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
