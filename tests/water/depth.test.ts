import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { openGrid } from "@/ocean/grid/reader";
import { depthOf } from "@/water/depth";
import { readWater } from "@/water/water";
import { readField } from "@server/ingest/readFields";
import { gridOf, randomFrom } from "@tests/ocean/grids";
import { waterFrom } from "@tests/support/madeGrid";
import { hasReferenceData, referencePath } from "@tests/support/reference";

const builtIn = waterFrom(openGrid(readFileSync("assets/relief.grid")));

function depthAt(water, position) {
  const reading = readWater(water, position);
  return reading && depthOf(reading, position);
}

test("the built-in relief gives no figure in Golfo Dulce, and a rough one in deep water", () => {
  expect(depthAt(builtIn, { lat: 8.62, lon: -83.28 })).toEqual({ kind: "nearLand" });
  expect(depthAt(builtIn, { lat: 9.5, lon: -85 })).toEqual({
    kind: "about",
    metres: expect.closeTo(411, 0),
  });
});

test.skipIf(!hasReferenceData)(
  "its ranges hold the fine relief's depth nine times in ten",
  async () => {
    const field = await readField(referencePath("data/relief/srtm30plus-30s.nc"), {
      layerId: "bathy",
    });
    const fine = waterFrom(gridOf("bathy", field));
    const random = randomFrom(7);
    const held = [];
    while (held.length < 1000) {
      const position = { lat: 19 * random(), lon: -96 + 19.5 * random() };
      const rough = depthAt(builtIn, position);
      const exact = rough?.kind === "range" && depthAt(fine, position);
      if (exact)
        held.push(exact.kind === "exact" && exact.metres >= rough.min && exact.metres <= rough.max);
    }
    expect(held.filter(Boolean).length).toBeGreaterThanOrEqual(900);
  },
);
