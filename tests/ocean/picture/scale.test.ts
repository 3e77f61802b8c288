import fc from "fast-check";
import { expect, test } from "vitest";
import { SEA_LAYER_IDS } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { fitRange, fromFraction, toFraction } from "@/ocean/picture/scale";
import { SEEDED } from "../grids";

const seeing = (low: number, high: number) => ({
  shareWithData: 1,
  shareLatest: 1,
  values: { min: -999, mean: low, max: 999, low, high },
});

test("any fitted range holds the view's values, spans the minimum and wastes little", () => {
  const property = fc.property(
    fc.constantFrom(...SEA_LAYER_IDS),
    fc.nat(1000),
    fc.nat(1000),
    (layerId, a, b) => {
      const layer = LAYERS[layerId];
      const scaled = layer.log ? Math.log10 : Number;
      const [low, high] = [Math.min(a, b), Math.max(a, b)].map((end) =>
        fromFraction(layerId, layer, end / 1000),
      );
      const { min, max } = fitRange(layerId, [seeing(low, high)]);
      const needed = layerId === "sla" ? 2 * Math.max(-low, high) : scaled(high) - scaled(low);
      expect(min).toBeLessThanOrEqual(low + 1e-9);
      expect(max).toBeGreaterThanOrEqual(high - 1e-9);
      expect(scaled(max) - scaled(min)).toBeGreaterThanOrEqual(layer.minSpan - 1e-9);
      expect(scaled(max) - scaled(min)).toBeLessThan(1.8 * Math.max(layer.minSpan, needed));
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});

test.each([
  ["sst", 28.03, 29.96, 28, 30],
  ["sst", 28.11, 29.88, 28, 30],
  ["sst", 29, 29, 28.2, 29.8],
  ["chl", 0.083, 1.7, 0.07, 2],
  ["sla", 0.04, 0.18, -0.2, 0.2],
  ["currents", 0.02, 0.05, 0, 0.3],
  ["bathy", 12, 3870, 0, 4000],
] as const)("%s from %s to %s is shown from %s to %s", (layerId, low, high, min, max) => {
  expect(fitRange(layerId, [seeing(low, high)])).toEqual({ min, max });
});

test("two layers share one range, and with nothing in view it is the usual one", () => {
  const nothing = { shareWithData: 0, shareLatest: 0, values: null };
  expect(fitRange("sst", [seeing(24, 27), nothing, seeing(26, 30)])).toEqual({ min: 24, max: 30 });
  expect(fitRange("sst", [nothing])).toEqual({ min: 20, max: 32 });
});

test("chlorophyll is placed by its logarithm, and values beyond a range at its ends", () => {
  const range = { min: 0.1, max: 10 };
  expect([0, 1, 50].map((value) => toFraction("chl", range, value))).toEqual([0, 0.5, 1]);
  expect(fromFraction("chl", range, 0.5)).toBe(1);
});
