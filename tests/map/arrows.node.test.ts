import { expect, it } from "vitest";
import { drawArrows } from "@/map/arrows";
import { project, unproject } from "@/map/projection";
import { waveBands, wavesAt, windAt, windBands } from "@/ocean/forecast";
import { finish } from "@/ocean/work";
import { waterOf } from "@/water/water";
import { madeGrid, waterFrom } from "@tests/support/madeGrid";
import { madeRun, STEPS } from "../layers/madeRun";

const screen = { width: 360, height: 640 };
const OPEN_SEA = { lat: 5, lon: -92, zoom: 8 };

function shafts(water, camera = OPEN_SEA) {
  return finish(drawArrows(water, { camera, screen }))
    .filter(({ length }) => length === 2)
    .map((ends) => ends.map(([lon, lat]) => project({ camera, screen }, { lat, lon })))
    .map(([tail, tip]) => ({
      x: (tail.x + tip.x) / 2,
      y: (tail.y + tip.y) / 2,
      across: tip.x - tail.x,
      down: tip.y - tail.y,
    }));
}

const current = (u, v) =>
  waterFrom(
    madeGrid(
      { layerId: "currents" },
      () => u,
      () => v,
    ),
  );

it.each([
  ["north", 0, 1, { across: 0, down: -34 }],
  ["east", 1, 0, { across: 34, down: 0 }],
  ["south", 0, -1, { across: 0, down: 34 }],
  ["west", -1, 0, { across: -34, down: 0 }],
])("points a current toward the %s that way on the screen", (_, u, v, { across, down }) => {
  expect(shafts(current(u, v))[0]).toMatchObject({
    across: expect.closeTo(across),
    down: expect.closeTo(down),
  });
});

it("spaces arrows evenly, and makes them longer in faster water", () => {
  const [slow, fast] = [shafts(current(0.1, 0)), shafts(current(0.9, 0))];
  expect(slow).toHaveLength(9 * 16);
  expect(slow[1].x - slow[0].x).toBeCloseTo(40);
  expect(fast[0].across).toBeGreaterThan(2 * slow[0].across);
});

it("draws none on land or in slack water", () => {
  expect(shafts(current(1, 1), { lat: 14.5, lon: -86, zoom: 10 })).toEqual([]);
  expect(shafts(current(0, 0))).toEqual([]);
});

// Either side of north across the view, and turning from step to step.
const fromDeg = ({ lon }, step) => (360 + (lon + 92) * 60 + (step - 1) * 100) % 360;
const part = (of) => (at, step) => -10 * of((fromDeg(at, step) * Math.PI) / 180);

it.each([
  ["wind", windAt, (plane) => windBands({ u: plane(part(Math.sin)), v: plane(part(Math.cos)) })],
  ["waves", wavesAt, (plane) => waveBands({ height: plane(() => 2), fromDeg: plane(fromDeg) })],
])(
  "points each arrow of %s away from where the probe says it comes from",
  (layerId, probe, bands) => {
    const run = madeRun(layerId, bands);
    const arrows = shafts(waterOf({ [layerId]: [run] }, layerId, { time: STEPS[1] }));
    expect(arrows).toHaveLength(9 * 16);
    for (const arrow of arrows) {
      const position = unproject({ camera: OPEN_SEA, screen }, arrow);
      const comesFrom = (Math.atan2(-arrow.across, arrow.down) * 180) / Math.PI;
      for (const said of [probe(run, position, STEPS[1]).fromDeg, fromDeg(position, 1)])
        expect(Math.abs(((comesFrom - said + 540) % 360) - 180)).toBeLessThan(3);
    }
  },
);

it("draws no arrow for waves whose direction is unknown", () => {
  const waves = [madeRun("waves", (plane) => waveBands({ height: plane(() => 2) }))];
  expect(shafts(waterOf({ waves }, "waves", { time: STEPS[0] }))).toEqual([]);
});
