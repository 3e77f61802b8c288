import { waterAt, type Tide } from "@/almanac/tides";
import { HOUR_MS } from "@/ocean/calendar";
import { plotCurve } from "@/tides/curve";

const tidesAt = (hours: number[]): Tide[] =>
  hours.map((hour, i) => ({
    at: hour * HOUR_MS,
    ...(i % 2 ? { kind: "high", heightM: 2.6 } : { kind: "low", heightM: -0.2 }),
  }));

test("the water is half way up half way through a rise, and unknown beyond the forecast", () => {
  const tides = tidesAt([0, 6]);

  expect(waterAt(tides, 3 * HOUR_MS)).toEqual({ heightM: expect.closeTo(1.2), next: tides[1] });
  expect([waterAt(tides, -1), waterAt(tides, 7 * HOUR_MS)]).toEqual([null, null]);
});

test("the curve spans its box and stays inside it, below the datum too", () => {
  const tides = tidesAt(Array.from({ length: 16 }, (_, i) => i * 6 - 9));
  const { line, marks } = plotCurve(tides, 0, 328, 148);
  const points = line.split(" ").map((point) => point.split(",").map(Number));

  expect([points[0][0], points.at(-1)[0]]).toEqual([0, 328]);
  expect(points.filter(([, y]) => !(y > 0 && y < 148))).toEqual([]);
  expect(marks.filter(({ label }) => label !== null)).toHaveLength(12);
});

test("of two highs close together only the first is labelled", () => {
  const { marks } = plotCurve(tidesAt([-2, 10, 12, 15, 30, 45, 60, 75]), 0, 328, 148);

  expect(marks.filter(({ label }) => label === null).map(({ tide }) => tide.at)).toEqual([
    15 * HOUR_MS,
  ]);
});
