import { drawArrows } from "@/map/arrows";
import { finish } from "@/ocean/work";
import { madeGrid, waterFrom } from "@tests/support/madeGrid";

const screen = { width: 360, height: 640 };

function shafts(u, v, camera = { lat: 5, lon: -92, zoom: 8 }) {
  const { path } = finish(
    drawArrows(
      waterFrom(
        madeGrid(
          { layerId: "currents" },
          () => u,
          () => v,
        ),
      ),
      { camera, screen },
    ),
  );
  const strokes = path.split("M").map((stroke) => stroke.split(/[L ]/).map(Number));
  return strokes
    .filter(({ length }) => length === 4)
    .map(([x, y, tipX, tipY]) => ({ x, across: tipX - x, down: tipY - y }));
}

it.each([
  ["north", 0, 1, { across: 0, down: -1 }],
  ["east", 1, 0, { across: 1, down: 0 }],
  ["south", 0, -1, { across: 0, down: 1 }],
  ["west", -1, 0, { across: -1, down: 0 }],
])("points a current toward the %s that way on the screen", (_, u, v, way) => {
  const [{ across, down }] = shafts(u, v);
  expect({ across: Math.sign(across), down: Math.sign(down) }).toEqual(way);
});

it("spaces arrows evenly, and makes them longer in faster water", () => {
  const [slow, fast] = [shafts(0.1, 0), shafts(0.9, 0)];
  expect(slow).toHaveLength(9 * 16);
  expect(slow[1].x - slow[0].x).toBeCloseTo(40);
  expect(fast[0].across).toBeGreaterThan(2 * slow[0].across);
});

it("draws none on land or in slack water", () => {
  expect(shafts(1, 1, { lat: 14.5, lon: -86, zoom: 10 })).toEqual([]);
  expect(shafts(0, 0)).toEqual([]);
});
