import type { Field } from "@/ocean/grid/types";

export const SIZE = 240;
export const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function randomFrom(seed: number) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Open sea near 5°N 93°W. `value` and the helpers below work in cells from the first cell's centre. */
export function water(seed: number, value, { cellDeg = 0.01, noise = 0.05 } = {}): Field {
  const random = randomFrom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return {
    geometry: {
      west: -94,
      north: 6,
      cellWidth: cellDeg,
      cellHeight: cellDeg,
      width: SIZE,
      height: SIZE,
    },
    bands: [Float32Array.from(eachCell((x, y) => value(x, y) + noise * normal()))],
  };
}

export function eachCell(value: (x: number, y: number) => number) {
  return Array.from({ length: SIZE * SIZE }, (_, cell) =>
    value(cell % SIZE, Math.floor(cell / SIZE)),
  );
}

/** Cells from a place to the nearest cloud; negative under one. */
export function clouds(seed: number) {
  const random = randomFrom(seed + 100);
  const discs = Array.from({ length: 60 }, () => [
    SIZE * random(),
    SIZE * random(),
    1 + 22 * random() ** 2,
  ]);
  return (x, y) =>
    Math.min(...discs.map(([cx, cy, r]) => Math.sqrt((x - cx) ** 2 + (y - cy) ** 2) - r));
}

/** A wave from west to east: points along it, and the signed cells from any place to it. */
export function curve(seed: number) {
  const random = randomFrom(seed + 200);
  const [height, period, phase] = [15 + 25 * random(), 18 + 15 * random(), 7 * random()];
  const yAt = (x) => SIZE / 2 + height * Math.sin(x / period + phase);
  const stretchAt = (x) => Math.hypot(1, (height / period) * Math.cos(x / period + phase));
  const points = [];
  for (let x = 0; x < SIZE; x += 1 / stretchAt(x)) points.push([x, yAt(x)]);
  return { points, across: (x, y) => (y - yAt(x)) / stretchAt(x) };
}

/** Rises evenly from 0 to 1 over `width`. */
export function ramp(distance: number, width: number) {
  return Math.min(1, Math.max(0, distance / width + 0.5));
}

export function cellsToLines({ geometry }: Field, lines, [x, y]: number[]) {
  const { west, north, cellWidth, cellHeight } = geometry;
  const from = ([lon, lat]) => [
    (lon - west) / cellWidth - 0.5 - x,
    (north - lat) / cellHeight - 0.5 - y,
  ];
  const distances = lines.flatMap(({ points }) =>
    points.slice(1).map((end, i) => {
      const [[ax, ay], [bx, by]] = [from(points[i]), from(end)];
      const along = -(ax * (bx - ax) + ay * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2);
      const share = Math.min(1, Math.max(0, along));
      return Math.hypot(ax + share * (bx - ax), ay + share * (by - ay));
    }),
  );
  return Math.min(...distances);
}
