import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { openContentServer } from "@tests/support/contentServer";
import { hasReferenceData, referencePath } from "@tests/support/reference";

it("seeds credited species and unconfirmed rules, in both languages", async () => {
  const { species, regulations } = await (await openContentServer()).get("/content");
  expect(species).toHaveLength(37);
  for (const fish of species) {
    expect(fish.source).toMatch(fish.sourceUrl.includes("fishbase") ? "FishBase" : /\w/);
    expect(fish.sourceUrl).toMatch(/^http/);
    expect(fish.minLegalCm).toBeNull();
    expect(fish.translation.commonName && fish.translation.notes && fish.notes).toBeTruthy();
  }
  expect(regulations).toHaveLength(40);
  for (const rule of regulations) {
    expect(rule.confirmed).toBe(false);
    expect(rule.country && rule.source && rule.sourceUrl).toBeTruthy();
    const { placeName, ...texts } = rule.translation;
    expect(Object.values(texts)).not.toContain("");
    expect(Boolean(placeName)).toBe(Boolean(rule.placeName));
  }
});

it("gives each named park a rough circle and no boundary, and each season its text's dates", async () => {
  const { regulations } = await (await openContentServer()).get("/content");
  const day = (monthDay) =>
    new Date(`2000-${monthDay}`).toLocaleString("en-GB", {
      day: "numeric",
      month: "long",
      timeZone: "UTC",
    });
  for (const { id, topic, body, areaGeoJson, areaRough, season } of regulations) {
    const isPark = topic === "Protected areas" && id !== "cr-national-parks";
    expect([Boolean(areaGeoJson), areaRough], id).toEqual([isPark, isPark]);
    const written = body.match(/is closed from (\d+ \w+ to \d+ \w+)/)?.[1] ?? null;
    expect(season && `${day(season.from)} to ${day(season.to)}`, id).toBe(written);
  }
});

it.skipIf(!hasReferenceData)("keeps the reference figures, and their gaps", async () => {
  const { species } = await (await openContentServer()).get("/content");
  const reference = JSON.parse(readFileSync(referencePath("content/species.json"), "utf8"));
  for (const { id, scientificName, typicalCm, maxCm, spawnMonths, nameEsCR } of reference.species) {
    expect(species.find((fish) => fish.id === id)).toMatchObject({
      scientificName,
      typicalCm,
      maxCm,
      spawnMonths,
      localNameUnconfirmed: nameEsCR === null,
    });
  }
});

it("never overwrites or revives what the editor changed", async () => {
  const first = await openContentServer();
  const { species, regulations } = await first.get("/content");
  await first.post(`species/${species[0].id}`, { ...species[0], notes: "The editor's own" });
  await first.post(`species/${species[1].id}/delete`);
  for (const { id } of regulations) await first.post(`regulations/${id}/delete`);

  const restarted = await (await openContentServer(first.data.path)).get("/content");
  expect(restarted.regulations).toEqual([]);
  expect(restarted.species).toHaveLength(species.length - 1);
  expect(restarted.species[0].notes).toBe("The editor's own");
});
