import fc from "fast-check";
import { crc32 as zlibCrc32, deflateSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { paintMyWater } from "@/layers/drawing/myWater";
import { LAYER_IDS, type LayerId } from "@/ocean/api/layers";
import { codingOf, fromCode, toCode } from "@/ocean/grid/cells";
import { hueOf, LAYERS } from "@/ocean/layers";
import { paint } from "@/ocean/picture/paint";
import { colourOf } from "@/ocean/picture/palette";
import { checksums } from "@/ocean/picture/png";
import { fromFraction } from "@/ocean/picture/scale";
import { finish } from "@/ocean/work";
import { OPEN_SEA, pixelsOf, SEEDED } from "../grids";

/** Each column holds one value. */
function stripes(layerId: LayerId, values: number[], height = 8) {
  const coding = codingOf(layerId);
  const width = values.length;
  const codes = new Uint16Array(width * height).map((_, at) =>
    Math.round(toCode(coding, values[at % width])),
  );
  return { frame: { bounds: OPEN_SEA, width, height }, layerId, coding, codes };
}

function opacities(png: Uint8Array, width: number, height: number) {
  const pixel = pixelsOf(png);
  return Array.from({ length: width }, (_, x) =>
    Array.from({ length: height }, (_, y) => pixel(x, y)[3]),
  );
}

test("checksums agree with zlib's at any length and alignment, in one piece or two", () => {
  const anyBytes = fc.oneof(
    fc.uint8Array({ maxLength: 9 }),
    fc.uint8Array({ maxLength: 9000, size: "max" }),
    fc.constant(new Uint8Array(70_000).fill(255)),
  );
  const property = fc.property(anyBytes, fc.nat(9), (bytes, cut) => {
    const [head, tail] = [bytes.subarray(0, cut), bytes.subarray(cut)];
    expect(checksums(tail, checksums(head))).toEqual({
      crc: zlibCrc32(bytes) | 0,
      adler: deflateSync(bytes).subarray(-4).readInt32BE(),
    });
  });
  fc.assert(property, SEEDED);
});

test.each(LAYER_IDS)("every %s pixel has the legend's colour for its value", (layerId) => {
  const usual = LAYERS[layerId];
  const range = {
    min: fromFraction(layerId, usual, 0.2013),
    max: fromFraction(layerId, usual, 0.7919),
  };
  const raster = stripes(
    layerId,
    Array.from({ length: 501 }, (_, x) => fromFraction(layerId, usual, x / 500)),
    300,
  );
  const pixel = pixelsOf(finish(paint([raster], range)));
  raster.codes.subarray(0, 501).forEach((code, x) => {
    const [red, green, blue, alpha] = pixel(x, x % 300);
    const legend = colourOf(layerId, range, fromCode(raster.coding, code));
    expect([`rgb(${red}, ${green}, ${blue})`, alpha]).toEqual([legend, 255]);
  });
});

test("in any colour range, water that the probe calls blue is blue, and green water green", () => {
  const anyValue = fc
    .integer({ min: -200, max: 200 })
    .map((hundredths) => 10 ** (hundredths / 100));
  const property = fc.property(anyValue, anyValue, anyValue, (min, span, value) => {
    const raster = stripes("chl", [value], 1);
    const [, green, blue] = pixelsOf(finish(paint([raster], { min, max: min + span })))(0, 0);
    const hue = hueOf("chl", fromCode(raster.coding, raster.codes[0]));
    if (hue !== "mixed") expect((hue === "blue" ? 1 : -1) * (blue - green)).toBeGreaterThan(50);
  });
  fc.assert(property, { ...SEEDED, numRuns: 500, examples: [[0.5, 1.5, 0.51]] });
});

const WARM = { min: 27, max: 29 };

test("gaps are clear, or thinly hatched, and data is never hatched", () => {
  const raster = stripes("sst", [NaN, 28]);
  expect(opacities(finish(paint([raster], WARM)), 2, 8)).toEqual([
    Array(8).fill(0),
    Array(8).fill(255),
  ]);
  const [gap, data] = opacities(finish(paint([raster], WARM, { hatchWithin: OPEN_SEA })), 2, 8);
  expect(gap.filter(Boolean)).toEqual([expect.toSatisfy((alpha) => alpha < 255)]);
  expect(data).toEqual(Array(8).fill(255));
});

test("hatching is light and dark by turns, so that it shows on any colour", () => {
  const pixel = pixelsOf(
    finish(paint([stripes("sst", [NaN], 32)], WARM, { hatchWithin: OPEN_SEA })),
  );
  const inked = Array.from({ length: 32 }, (_, y) => pixel(0, y)).filter(([, , , alpha]) => alpha);
  expect(inked.map(([red]) => red > 128)).toEqual([false, true, false, true]);
});

test("a hole is left clear, in colours and in my water", () => {
  const raster = stripes("sst", [20, 20, 20, 20], 4);
  const hole = { west: -94, east: -92, south: 3, north: 6 };
  const pictures = [
    paint([raster], WARM, { hole }),
    paintMyWater(raster.frame, [{ rasters: [raster], range: WARM }], { hole }),
  ];
  for (const png of pictures.map(finish)) {
    const columns = opacities(png, 4, 4).map((column) => column.map(Math.sign).join(""));
    expect(columns).toEqual(["1111", "1000", "1000", "1111"]);
  }
});

describe("my water", () => {
  function verdicts(conditions) {
    const { frame } = conditions[0].rasters[0];
    const pixel = pixelsOf(finish(paintMyWater(frame, conditions)));
    return Array.from({ length: frame.width }, (_, x) => {
      const column = Array.from({ length: frame.height }, (_, y) => pixel(x, y));
      if (column.every(([, , , alpha]) => alpha === 0)) return "clear";
      if (column.every(([red]) => red < 50)) return "dark";
      return column.every(([red]) => red > 200) && new Set(column).size === 2 ? "hatched" : "other";
    });
  }

  test("is clear inside both ranges, dark outside either, and hatched where one is unknown", () => {
    const sst = stripes("sst", [27, 29, 29.01, 28, NaN, 28, NaN, 26.99]);
    const chl = stripes("chl", [0.1, 1, 0.5, 3, 0.5, NaN, 3, NaN]);
    expect(
      verdicts([
        { rasters: [sst], range: WARM },
        { rasters: [chl], range: { min: 0.1, max: 1 } },
      ]),
    ).toEqual(["clear", "clear", "dark", "dark", "hatched", "hatched", "dark", "dark"]);
  });

  test("lets the first raster with data decide", () => {
    const rasters = [
      stripes("sst", [28, 20, NaN, NaN, NaN]),
      stripes("sst", [20, 28, 28, 20, NaN]),
    ];
    expect(verdicts([{ rasters, range: WARM }])).toEqual([
      "clear",
      "dark",
      "clear",
      "dark",
      "hatched",
    ]);
  });

  test.each(["sst", "chl"] as const)("takes %s ranges with an open end", (layerId) => {
    const rasters = [stripes(layerId, [0.01, 35, NaN])];
    expect(verdicts([{ rasters, range: { min: -Infinity, max: 5 } }])).toEqual([
      "clear",
      "dark",
      "hatched",
    ]);
    expect(verdicts([{ rasters, range: { min: 5, max: Infinity } }])).toEqual([
      "dark",
      "clear",
      "hatched",
    ]);
  });
});
