import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LAYER_IDS } from "@/ocean/api/layers";
import { copyCells, emptyCells } from "@/ocean/grid/cells";
import { tilesUnder, wholeOf } from "@/ocean/grid/levels";
import { decodeField, openGrid, readCells } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { LAYERS } from "@/ocean/layers";
import { finish } from "@/ocean/work";
import {
  cellsOver,
  fieldOf,
  gridOf,
  infoOf,
  OPEN_SEA,
  randomFrom,
  SEEDED,
  withAges,
} from "../grids";
import { SAMPLES } from "./samples";

const anyField = fc
  .record({
    layerId: fc.constantFrom(...LAYER_IDS),
    width: fc.integer({ min: 1, max: 300 }),
    height: fc.integer({ min: 1, max: 140 }),
    roughness: fc.constantFrom(0, 0.001, 0.05, 1),
    gaps: fc.constantFrom(0, 0.02, 0.5, 0.999, 1),
    oldest: fc.constantFrom(0, 3, 255),
    seed: fc.integer(),
  })
  .map(({ layerId, width, height, roughness, gaps, oldest, seed }) => {
    const random = randomFrom(seed);
    const { min, max } = LAYERS[layerId].possible;
    const geometry = { west: -95, north: 10, cellWidth: 0.02, cellHeight: 0.01, width, height };
    const missing = Array.from({ length: width * height }, () => random() < gaps);
    const valueAt = ({ column, row }) => {
      const share =
        roughness * random() + (1 - roughness) * (0.5 + Math.sin((column + row) / 90) / 20);
      return missing[row * width + column] ? NaN : min + share * (max - min);
    };
    const bands = LAYERS[layerId].bands.map(() => valueAt);
    const field = withAges(fieldOf(geometry, ...bands), () => Math.round(random() * oldest));
    return { layerId, field, missing };
  });

describe("any field", () => {
  test("comes back to within half a step, with its gaps and ages", () => {
    const property = fc.property(anyField, ({ layerId, field, missing }) => {
      const { step, log } = LAYERS[layerId];
      const scaled = log ? Math.log10 : Number;
      const { bands, ages } = decodeField(gridOf(layerId, field));
      return bands.every((values, band) =>
        values.every((value, cell) => {
          if (missing[cell]) return isNaN(value);
          const error = Math.abs(scaled(value) - scaled(field.bands[band][cell]));
          return error <= 0.501 * step && (ages?.[cell] ?? 0) === field.ages[cell];
        }),
      );
    });
    fc.assert(property, SEEDED);
  });

  test("gives the same cells in any blocks, whichever were read before", () => {
    const size = fc.integer({ min: 1, max: 20 });
    const place = fc.integer({ min: -5, max: 130 });
    const blocks = fc.array(fc.record({ left: place, top: place, width: size, height: size }));
    const property = fc.property(anyField, blocks, ({ layerId, field }, rects) => {
      const bytes = encodeGrid(infoOf(layerId), field);
      const grid = openGrid(bytes);
      const [source] = grid.levels;
      const whole = finish(readCells(openGrid(bytes), source, wholeOf(source)));
      for (const rect of rects) {
        const expected = emptyCells(rect, whole.bands.length, grid.hasAges);
        if (tilesUnder(source, rect).length > 0) copyCells(whole, expected);
        expect(finish(readCells(grid, source, rect))).toEqual(expected);
      }
    });
    fc.assert(property, SEEDED);
  });

  test("gives the same bytes when decoded and encoded again", () => {
    const property = fc.property(anyField, ({ layerId, field }) => {
      const bytes = encodeGrid(infoOf(layerId), field);
      const grid = openGrid(bytes);
      return Buffer.compare(encodeGrid(grid.info, decodeField(grid)), bytes) === 0;
    });
    fc.assert(property, SEEDED);
  });
});

describe("encoding", () => {
  const geometry = cellsOver(OPEN_SEA, 1, 4);
  const stored = (layerId, ...bands: number[][]) =>
    decodeField(
      gridOf(layerId, { geometry, bands: bands.map((band) => new Float32Array(band)) }),
    ).bands.map((band) => [...band]);

  test("stores impossible values as missing, and zero as zero", () => {
    expect(stored("sst", [-7.768, 300, Infinity, 0])).toEqual([[NaN, NaN, NaN, 0]]);
    expect(stored("chl", [0, -999, 1e9, 1])).toEqual([[NaN, NaN, NaN, 1]]);
  });

  test("drops a current that lacks either part", () => {
    expect(stored("currents", [NaN, 1, 1, 0], [1, NaN, -1, 0])).toEqual([
      [NaN, NaN, 1, 0],
      [NaN, NaN, -1, 0],
    ]);
  });

  test("refuses values that do not fit the geometry, and a geometry past the limits", () => {
    expect(() => stored("sst", [1, 2, 3])).toThrow("needs 1 × 4 values");
    expect(() => stored("currents", [1, 2, 3, 4])).toThrow("needs 2 × 4 values");
    const tooWide = { ...geometry, cellWidth: 0.001, width: 16_385 };
    expect(() =>
      gridOf(
        "sst",
        fieldOf(tooWide, () => 20),
      ),
    ).toThrow(/geometry.width.*16384/);
  });
});

describe("opening", () => {
  const bytes = encodeGrid(infoOf("sst"), SAMPLES.sst.field, SAMPLES.sst.lines);
  const damaged = expect.objectContaining({ name: "GridFormatError", reason: "corrupt" });

  test("works on a view into a larger buffer", () => {
    const view = new Uint8Array([7, 7, 7, ...bytes, 7]).subarray(3, -1);
    expect(decodeField(openGrid(view))).toEqual(decodeField(openGrid(bytes)));
  });

  test("refuses a file cut anywhere, one with bytes added, and a web page", () => {
    for (let length = 0; length < bytes.length; length++) {
      expect(() => openGrid(bytes.subarray(0, length))).toThrow(damaged);
    }
    expect(() => openGrid(new Uint8Array([...bytes, 0]))).toThrow(damaged);
    expect(() => openGrid(Buffer.from("<!doctype html><title>Wi-Fi</title>"))).toThrow(damaged);
  });

  test("a newer version says to update the app", () => {
    const newer = { reason: "newer-version", message: expect.stringContaining("update the app") };
    expect(() => openGrid(bytes.with(4, 3))).toThrow(expect.objectContaining(newer));
  });

  test("a damaged tile is an error when it is read", () => {
    const grid = openGrid(bytes.slice());
    grid.chunk(0).fill(0x55, -20);
    expect(() => decodeField(grid)).toThrow(damaged);
  });
});
