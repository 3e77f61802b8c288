import { getDistance } from "geolib";
import { expect, test } from "vitest";
import { HOUR_MS } from "@/ocean/calendar";
import { waveBands, windBands } from "@/ocean/forecast";
import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { isLand } from "@/ocean/land";
import { REGION } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { outlookAt, worstAlong } from "@/weather/outlook";
import { cellsOver, infoOf, planeOf } from "@tests/ocean/grids";

const zone = { utcOffsetMinutes: -360 };
/** Midnight in that zone. */
const RUN_AT = Date.parse("2026-01-15T06:00Z");
const OFFSHORE = { lat: 8, lon: -88 };
const at = (hours) => RUN_AT + hours * HOUR_MS;

/** Three days of steps, three hours apart. Each plane is a function of the cell and the hour. */
function run(layerId, toBands, planes) {
  const geometry = cellsOver(REGION, 0.5);
  const hours = Array.from({ length: 25 }, (_, step) => 3 * step);
  const fields = hours.map((hour) => {
    const entries = Object.entries<any>(planes).map(([name, valueAt]) => [
      name,
      planeOf(geometry, (cell) => valueAt({ ...cell, hour })),
    ]);
    return { geometry, bands: toBands(Object.fromEntries(entries)) };
  });
  return openGrid(
    encodeGrid({ ...infoOf(layerId), forecast: { runAt: RUN_AT, steps: hours.map(at) } }, fields),
  );
}

const northerly = (speedAt, more = {}) =>
  run("wind", windBands, { u: () => 0, v: (cell) => -speedAt(cell), ...more });
const speedsOf = ({ days }) =>
  days.map(({ parts }) =>
    Object.values<any>(parts).map(({ wind }) => wind && Math.round(wind.speed)),
  );

test("each part of a day has its strongest wind, in the port's time", () => {
  const wind = northerly(({ hour }) => (hour === 33 ? 20 : 5), {
    gust: ({ hour }) => (hour === 30 ? 26 : 7),
  });
  const outlook = finish(outlookAt({ wind }, OFFSHORE, { zone, now: at(4.5) }));
  expect(speedsOf(outlook)).toEqual([
    [5, 5, 5],
    [20, 5, 5],
    [5, 5, null],
  ]);
  expect(outlook.days[1]).toMatchObject({
    date: "2026-01-16",
    parts: { morning: { wind: { gust: 26, fromDeg: 0 }, waves: null } },
  });
});

test("hours that have passed do not count, and nothing is said past the last step", () => {
  const wind = northerly(({ hour }) => (hour === 60 ? 20 : 5));
  const from = (hours) => speedsOf(finish(outlookAt({ wind }, OFFSHORE, { zone, now: at(hours) })));
  expect(from(64)).toEqual([
    [5, null],
    [null, null, null],
  ]);
  expect(from(7 * 24).flat()).toEqual(Array(6).fill(null));
});

test.each([
  [
    "Panama City, though the Caribbean is nearer",
    { lat: 8.98, lon: -79.52 },
    ({ lat }) => lat > 9 || lat < 8,
  ],
  [
    "Puntarenas, down its gulf",
    { lat: 9.98, lon: -84.83 },
    ({ lat, lon }) => lat < 9.5 || lon < -85.5,
  ],
])("waves come from open water on the port's own coast: %s", (_, port, hasWaves) => {
  const waves = run("waves", waveBands, { height: (cell) => (hasWaves(cell) ? 2 : NaN) });
  const { places, days } = finish(
    outlookAt({ wind: northerly(() => 5), waves }, port, { zone, now: at(5), isPort: true }),
  );
  expect(places.wind).toBe(places.waves);
  expect(isLand(places.waves)).toBe(false);
  expect(places.waves.lat).toBeLessThan(port.lat - 0.4);
  expect(getDistance(port, places.waves)).toBeLessThan(120_000);
  expect(days[0].parts.morning.waves).toEqual({ height: 2, period: null, fromDeg: null });
});

test("a run meets the wind of each place at the hour that the boat is there", () => {
  const wind = northerly(({ lon, hour }) => (Math.abs(lon + 89) < 0.5 && hour >= 6 ? 18 : 4));
  const worst = (speedMps, now = at(0)) =>
    worstAlong({ wind }, OFFSHORE, { lat: 8, lon: -90 }, speedMps, now).wind;
  expect(worst(25).speed).toBe(4);
  expect(worst(4).speed).toBe(18);
  expect(worst(4, at(70))).toBeNull();
});
