import { todaysLegs, withFix } from "@/trip/trail";

const at = (day, hour) => new Date(2026, 0, day, hour).getTime();
const fixAt = (lat, lon, changes = {}) => ({
  ...{ lat, lon, speedMps: 5, course: 0, accuracyM: 5, fixedAt: at(15, 8) },
  ...changes,
});
const southward = (count, changes = {}) =>
  Array.from({ length: count }, (_, step) => fixAt(9 - step / 2000, -85, changes));

test("a long run is one unbroken line of few points, and keeps its corner", () => {
  const westward = Array.from({ length: 1000 }, (_, step) => fixAt(8.5, -85 - step / 2000));
  const legs = [...southward(1000), ...westward].reduce(withFix, []);
  const points = legs.flatMap((leg) => leg.points);
  expect(points.length).toBeLessThan(130);
  expect(points).toContainEqual({ x: -85, y: 8.5 });
  expect(legs.slice(1).map((leg) => leg.points[0])).toEqual(
    legs.slice(0, -1).map((leg) => leg.points.at(-1)),
  );
});

test("jitter, rough fixes and land add nothing, and a gap is not drawn across", () => {
  const legs = southward(3).reduce(withFix, []);
  for (const fix of [fixAt(8.9989, -85), fixAt(8.995, -85, { accuracyM: 900 }), fixAt(10, -84)]) {
    expect(withFix(legs, fix)).toBe(legs);
  }
  expect(withFix(legs, fixAt(8.9, -85)).map(({ points }) => points.length)).toEqual([3, 1]);
});

test("yesterday's trail goes, but not a night's at midnight", () => {
  const [day, night] = [15, 23].map((hour) =>
    southward(3, { fixedAt: at(15, hour) }).reduce(withFix, []),
  );
  expect(todaysLegs(day, at(15, 23))).toEqual(day);
  expect(todaysLegs([...day, ...night], at(16, 4))).toEqual(night);
  expect(withFix(day, fixAt(8.998, -85, { fixedAt: at(16, 5) }))).toMatchObject([
    { points: [{ y: 8.998 }] },
  ]);
});
