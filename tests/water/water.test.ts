import fc from "fast-check";
import { expect, test } from "vitest";
import { drawLayers } from "@/layers/drawing/drawLayers";
import { drawMyWater } from "@/layers/drawing/myWater";
import { PictureFiles } from "@/layers/drawing/pictureFiles";
import { shownOf } from "@/layers/shown";
import { shiftDate } from "@/ocean/calendar";
import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { mercatorY } from "@/ocean/mercator";
import { colourOf } from "@/ocean/picture/palette";
import { finish } from "@/ocean/work";
import { breaksIn, closestPoint, nearestBreak } from "@/water/lines";
import { summarize } from "@/water/summary";
import { readWater, waterOf } from "@/water/water";
import { cellsOver, fieldOf, infoOf, pixelsOf, SEEDED, withAges } from "@tests/ocean/grids";

// The sea is four strips side by side. In each, a grid has a cloud, or its one value seen on one day.
const SEA = { west: -94, south: 5, east: -92, north: 6 };
const STRIPS = [0, 1, 2, 3];
const view = { bounds: SEA, screen: { width: 200, height: 100 } };
const WIDE = { min: 9, max: 31 };
const middleOf = (strip) => ({ lat: 5.5, lon: SEA.west + 0.25 + strip / 2 });
const dateOf = (daysAgo) => shiftDate("2026-01-15", -daysAgo);

/** Its value names it, and so does the width of its one break, which runs through every strip. */
function stripedGrid(
  variant,
  { daysAgo, ages },
  layerId = "sst",
  value = (variant === "high" ? 20 : 10) + daysAgo,
) {
  const geometry = cellsOver(
    { ...SEA, east: SEA.west + ages.length / 2 },
    variant === "high" ? 0.02 : 0.1,
  );
  const ageAt = ({ lon }) => ages[Math.floor((lon - SEA.west) * 2)];
  const field = withAges(
    fieldOf(geometry, (cell) => (ageAt(cell) === null ? NaN : value)),
    (cell) => ageAt(cell) ?? 0,
  );
  const breaks = STRIPS.filter((strip) => typeof ages[strip] === "number").map((strip) => ({
    points: [-0.2, 0.2].map((by) => [middleOf(strip).lon + by, 5.5]),
    strength: 3,
    step: 1,
    widthKm: value,
  }));
  const info = { ...infoOf(layerId), variant, dataDate: dateOf(daysAgo) };
  return openGrid(encodeGrid(info, field, { breaks }));
}

function drawing() {
  const pngs = [];
  const files = () =>
    new PictureFiles({ storePicture: (png) => String(pngs.push(png) - 1), releasePicture() {} });
  /** Eight pixels in a row, which hatching crosses once. */
  function pixelsAt({ detail: { url, bounds } }, { lat, lon }) {
    const png = pngs[url];
    const [width, height] = [16, 20].map((at) => Buffer.from(png).readUInt32BE(at));
    const x = Math.floor(((lon - bounds.west) / (bounds.east - bounds.west)) * width);
    const [top, bottom] = [mercatorY(bounds.north), mercatorY(bounds.south)];
    const y = Math.floor(((top - mercatorY(lat)) / (top - bottom)) * height);
    const pixel = pixelsOf(png);
    return Array.from({ length: 8 }, (_, at) => (x < width ? pixel(x - 4 + at, y) : [0, 0, 0, 0]));
  }
  const coloursAt = (pictures, position) =>
    pixelsAt(pictures, position).flatMap(([red, green, blue, alpha]) =>
      alpha === 255 ? `rgb(${red}, ${green}, ${blue})` : [],
    );
  const layers = (shown, lockedRanges = {}) =>
    finish(
      drawLayers({ ...shown, files: { base: files(), overlay: files() }, view, lockedRanges }),
    );
  return { files, pixelsAt, coloursAt, layers };
}

const anyDays = (fewestStrips) =>
  fc
    .uniqueArray(
      fc.record({
        daysAgo: fc.nat(6),
        ages: fc.array(fc.constantFrom(0, 0, 2, null), { minLength: fewestStrips, maxLength: 4 }),
      }),
      { selector: ({ daysAgo }) => daysAgo, minLength: 1, maxLength: 3 },
    )
    .map((days) => days.sort((a, b) => a.daysAgo - b.daysAgo));

test("the pixel, the probe, My water and the breaks at a place come from one cell and date", () => {
  const anyChoices = fc.record({
    base: fc.constantFrom("sst", "chl"),
    overlay: fc.constantFrom(null, "sst-high"),
    opacity: fc.constantFrom(0, 0.5, 1),
    latestOnly: fc.boolean(),
  });
  const answers = new Set();
  const property = fc.property(
    anyDays(2),
    anyDays(4),
    anyChoices,
    fc.nat(4),
    (high, standard, choices, back) => {
      const open = {
        "sst-high": high.map((day) => stripedGrid("high", day)),
        sst: standard.map((day) => stripedGrid("standard", day)),
      };
      const [highDay, standardDay] = [high, standard].map((days) =>
        days.find(({ daysAgo }) => daysAgo >= back),
      );
      const farBehind = highDay && standardDay && highDay.daysAgo - standardDay.daysAgo > 2;
      const withHigh =
        (choices.overlay && choices.opacity > 0) || (choices.base !== "sst" && !farBehind);

      const shown = shownOf(open, choices, { day: dateOf(back) });
      const water = shown.waters.sst;
      const { files, pixelsAt, coloursAt, layers } = drawing();
      const drawn = layers(shown, { sst: WIDE });
      const lines = finish(breaksIn(water, SEA, 1));

      for (const strip of STRIPS) {
        const place = middleOf(strip);
        const [right] = [
          [withHigh && highDay, 20],
          [standardDay, 10],
        ].flatMap(([day, value]) => {
          const age = day ? (day.ages[strip] ?? null) : null;
          if (age === null || (choices.latestOnly && age > 0)) return [];
          return { value: value + day.daysAgo, date: dateOf(day.daysAgo + age) };
        });
        answers.add(right?.value);

        const reading = readWater(water, place);
        expect(reading ? { value: reading.value, date: reading.dataDate } : undefined).toEqual(
          right,
        );

        const nearest = nearestBreak(water, place, 1, 5);
        expect(nearest ? { value: nearest.line.widthKm, date: nearest.date } : undefined).toEqual(
          right,
        );
        const through = lines.filter(
          ({ points }) => Math.abs(closestPoint(points, place).lon - place.lon) < 0.01,
        );
        expect(through.map(({ widthKm }) => widthKm)).toEqual(right ? [right.value] : []);

        const top = drawn.overlay ?? drawn.base;
        if (top)
          expect([...new Set(coloursAt(top.pictures, place))]).toEqual(
            right ? [colourOf("sst", WIDE, right.value)] : [],
          );

        const range = { min: (right?.value ?? 10) - 0.1, max: (right?.value ?? 30) + 0.1 };
        const mask = finish(drawMyWater([{ water, range }], files(), view));
        expect(pixelsAt(mask, place).every(([, , , alpha]) => alpha === 0)).toBe(
          right !== undefined,
        );
      }
    },
  );
  fc.assert(property, SEEDED);
  expect(answers.size).toBeGreaterThan(12);
});

const SOLID = { opacity: 1, latestOnly: false, arrows: false };
const clear = { daysAgo: 0, ages: [0, 0, 0, 0] };

test("a high overlay's clouds show its own standard grid, hatched; beyond it, unhatched", () => {
  const open = {
    sst: [stripedGrid("standard", clear)],
    chl: [stripedGrid("standard", clear, "chl", 1)],
    "chl-high": [stripedGrid("high", { daysAgo: 0, ages: [0, null] }, "chl", 0.1)],
  };
  const { coloursAt, layers } = drawing();
  const range = { min: 0.05, max: 3 };
  const { base, overlay } = layers(
    shownOf(open, { ...SOLID, base: "sst", overlay: "chl-high" }, { day: null }),
    { chl: range },
  );
  const green = colourOf("chl", range, 1);
  expect(base).toBeNull();
  expect(coloursAt(overlay.pictures, middleOf(1))).toEqual(Array(7).fill(green));
  expect(coloursAt(overlay.pictures, middleOf(3))).toEqual(Array(8).fill(green));
});

test("a hidden standard grid does not widen the colour range", () => {
  const open = { sst: [stripedGrid("standard", clear)], "sst-high": [stripedGrid("high", clear)] };
  const { range } = drawing().layers(
    shownOf(open, { ...SOLID, base: "sst", overlay: "sst-high" }, { day: null }),
  ).overlay;
  expect(range).toEqual({ min: 19.2, max: 20.8 });
});

test.each([true, false])(
  "area values count each place once, for its own day (exact: %s)",
  (exact) => {
    const open = {
      sst: [stripedGrid("standard", clear)],
      "sst-high": [stripedGrid("high", { daysAgo: 1, ages: [0, 2, null] })],
    };
    expect(finish(summarize(waterOf(open, "sst"), SEA, { exact }))).toMatchObject({
      shareWithData: expect.closeTo(1, 1.5),
      days: [
        [1, 0.25],
        [3, 0.25],
        [0, 0.5],
      ].map(([ago, share]) => ({ date: dateOf(ago), share: expect.closeTo(share, 1.5) })),
      values: { min: 10, mean: expect.closeTo(15.5, 0), max: 21 },
    });
  },
);
