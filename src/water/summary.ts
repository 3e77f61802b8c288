import { shiftDate, type CalendarDate } from "@/ocean/calendar";
import {
  CODE_COUNT,
  fromCode,
  hideOlder,
  MISSING,
  turnToSpeed,
  valueBands,
  type Coding,
} from "@/ocean/grid/cells";
import { areaOf, boundsOf } from "@/ocean/grid/geometry";
import {
  centresWithin,
  cutAtTileRows,
  sharedCells,
  tilesUnder,
  type CellRect,
} from "@/ocean/grid/levels";
import { peekTile, readCells, type Grid } from "@/ocean/grid/reader";
import { readTileTotals, type TileTotal } from "@/ocean/grid/tileTotals";
import { waterRuns } from "@/ocean/land";
import { clamp } from "@/ocean/measures";
import {
  frameOf,
  onLattice,
  pixelSize,
  powerOfTwoFrom,
  rowLatitudes,
  snapOutward,
  type Frame,
} from "@/ocean/picture/lattice";
import { intersect, REGION, type Bounds } from "@/ocean/region";
import { eachRow, type Work } from "@/ocean/work";
import { rasterizeWater, type Water } from "./water";

/** `low` and `high` leave out the most extreme 2% at each end. They are for colours: `exact` only roughs them in. */
export type Statistics = { min: number; mean: number; max: number; low: number; high: number };

/** The share of the water that one grid answers for with cells of one day. */
export type DayShare = { grid: Grid; date: CalendarDate | null; share: number };

export type Summary = {
  /** Of the water inside the bounds and the region. Water beyond the grids counts as unseen. */
  shareWithData: number;
  /** The parts of that share. */
  days: DayShare[];
  /** Speeds, for currents. Null when no such water has data. */
  values: Statistics | null;
};

/** One grid's part of the water. `present` lists the codes that occur, to save a walk through all. */
type CellStats = {
  grid: Grid;
  coding: Coding;
  counts: Int32Array;
  present: number[];
  /** How many cells with data are one day old, two days old… The first entry is not kept up. */
  ages: Int32Array;
  total: number;
  share: number;
};

const NOTHING: Summary = { shareWithData: 0, days: [], values: null };
const OUTLIER_SHARE = 0.02;
/** Enough for shares to about 1%, and for the ends of a colour range. */
const MAX_SAMPLES = 50_000;
/** A view of few cells is probed at this many points a side, so parts of cells count rightly. */
const PROBES_A_SIDE = 96;
const MAX_PROBED_CELLS = (PROBES_A_SIDE / 2) ** 2;

/** `exact` is for figures that people read: it counts every cell of the sharpest grid in the bounds. */
export function* summarize(water: Water, bounds: Bounds, { exact = false } = {}): Work<Summary> {
  const visible = intersect(bounds, REGION);
  if (!visible) return NOTHING;
  const grids = water.grids.filter(({ geometry }) => intersect(visible, boundsOf(geometry)));
  if (grids.length === 0) return NOTHING;

  const counted = yield* (exact ? countExactly : sample)({ ...water, grids }, visible);
  const parts = counted.filter(({ total }) => total > 0);
  const shareWithData = parts.reduce((sum, { share }) => sum + share, 0);
  if (shareWithData === 0) return NOTHING;
  return { shareWithData, days: parts.flatMap(daysOf), values: statisticsOf(parts, shareWithData) };
}

function daysOf({ grid, ages, total, share }: CellStats): DayShare[] {
  const { dataDate } = grid.info;
  const older = [...ages.subarray(1)];
  return [total - older.reduce((sum, count) => sum + count, 0), ...older]
    .map((count, age) => ({
      grid,
      date: dataDate && shiftDate(dataDate, -age),
      share: (share * count) / total,
    }))
    .filter((day) => day.share > 0);
}

function statisticsOf(parts: CellStats[], whole: number): Statistics {
  const weighted = parts.flatMap(({ present, counts, coding, total, share }) =>
    Array.from(new Uint16Array(present).sort(), (code) => ({
      value: fromCode(coding, code),
      weight: (counts[code] * share) / (total * whole),
    })),
  );
  if (parts.length > 1) weighted.sort((a, b) => a.value - b.value);
  const quantile = (share: number): number => {
    let passed = 0;
    return weighted.find(({ weight }) => (passed += weight) >= share)!.value;
  };
  const min = weighted[0].value;
  return {
    min,
    mean: min + weighted.reduce((sum, { value, weight }) => sum + weight * (value - min), 0),
    max: weighted[weighted.length - 1].value,
    low: quantile(OUTLIER_SHARE),
    high: quantile(1 - OUTLIER_SHARE),
  };
}

function emptyStats(grid: Grid, coding: Coding): CellStats {
  const [counts, ages] = [new Int32Array(CODE_COUNT), new Int32Array(grid.oldestAge + 1)];
  return { grid, coding, counts, present: [], ages, total: 0, share: 0 };
}

function countRun(
  stats: CellStats,
  codes: Uint16Array,
  cellAges: Uint8Array | Uint16Array | null | undefined,
  start: number,
  end: number,
): void {
  const { counts, present, ages } = stats;
  const missing = counts[MISSING];
  for (let at = start; at < end; at++) {
    if (++counts[codes[at]] === 1 && codes[at]) present.push(codes[at]);
  }
  stats.total += end - start - (counts[MISSING] - missing);
  if (!cellAges) return;
  for (let at = start; at < end; at++) if (cellAges[at] && codes[at]) ages[cellAges[at]]++;
}

function countTotal(stats: CellStats, { codes, counts, olderCounts }: TileTotal): void {
  codes.forEach((code, at) => {
    if (counts[at] > 0 && stats.counts[code] === 0) stats.present.push(code);
    stats.counts[code] += counts[at];
    stats.total += counts[at];
  });
  olderCounts.forEach((count, at) => (stats.ages[at + 1] += count));
}

function* countExactly(water: Water, bounds: Bounds): Work<CellStats[]> {
  const [sharpest] = water.grids;
  const covered = intersect(bounds, boundsOf(sharpest.geometry))!;
  const counted = yield* countEveryCell(sharpest, covered, water.latestOnly);
  // Probes weigh the parts of cells rightly, but fall beside the centres, where the extremes are.
  if (hasFewCells(sharpest, bounds))
    return [...(yield* sample(water, bounds)), { ...counted, share: 0 }];

  counted.share *= yield* shareOfWater(covered, bounds);
  if (water.grids.length === 1) return [counted];
  const [sampled, ...inGaps] = yield* sample(water, bounds);
  for (const part of inGaps) part.share *= (1 - counted.share) / (1 - sampled.share || 1);
  return [counted, ...inGaps];
}

/** Counts each source cell whose centre is at sea within the bounds: by its tile's total, if it can. */
function* countEveryCell(grid: Grid, bounds: Bounds, latestOnly: boolean): Work<CellStats> {
  const { west, north, cellWidth, cellHeight } = grid.geometry;
  const [source] = grid.levels;
  const rect = centresWithin(grid.geometry, bounds);
  const columns = { west: west + rect.left * cellWidth, cellWidth, width: rect.width };
  const stats = emptyStats(grid, grid.coding);
  const totals = readTileTotals(grid);
  const inRegion = centresWithin(grid.geometry, REGION);
  const sizeOf = ({ width, height }: CellRect): number => width * height;
  let sea = 0;

  for (const band of cutAtTileRows(source, rect)) {
    const runsOfRows: ReturnType<typeof waterRuns>[] = [];
    for (const place of tilesUnder(source, band)) {
      const piece = sharedCells(place, band);
      const total: TileTotal | undefined = totals[place.index];
      const isWhole = sizeOf(piece) === sizeOf(sharedCells(place, inRegion));
      if (total && isWhole && !(latestOnly && total.olderCounts.some(Boolean))) {
        countTotal(stats, total);
        sea += total.sea;
        continue;
      }

      const cells = yield* readCells(grid, source, piece, peekTile);
      cells.bands = valueBands(grid.info.layerId, cells.bands);
      if (latestOnly) yield* hideOlder(cells);
      yield* turnToSpeed(cells, grid.coding);
      for (let row = 0; row < piece.height; row++) {
        runsOfRows[row] ??= waterRuns(columns, north - (piece.top + row + 0.5) * cellHeight);
        for (const run of runsOfRows[row]) {
          const start = clamp(rect.left + run.start - piece.left, 0, piece.width);
          const end = clamp(rect.left + run.end - piece.left, 0, piece.width);
          countRun(
            stats,
            cells.bands[0],
            cells.ages,
            row * piece.width + start,
            row * piece.width + end,
          );
          sea += end - start;
        }
      }
    }
    yield;
  }
  return { ...stats, share: sea && stats.total / sea };
}

/** Counts the pixels of a small picture of the water, each for the grid that answers there. */
function* sample(water: Water, bounds: Bounds): Work<CellStats[]> {
  const frame = sampleFrame(water.grids[0], bounds);
  const rasters = yield* rasterizeWater(water, frame, { withAges: true });
  const parts = rasters.map(({ coding, codes }, index) => {
    for (const sharper of rasters.slice(0, index)) blankCovered(codes, sharper.codes);
    return emptyStats(water.grids[index], coding);
  });
  const sea = yield* eachWaterRun(frame, (start, end) =>
    rasters.forEach(({ codes, ages }, index) => countRun(parts[index], codes, ages, start, end)),
  );
  return parts.map((part) => ({ ...part, share: sea && part.total / sea }));
}

function blankCovered(codes: Uint16Array, sharper: Uint16Array): void {
  for (let at = 0, end = codes.length; at < end; at++) if (sharper[at]) codes[at] = 0;
}

function hasFewCells({ geometry }: Grid, bounds: Bounds): boolean {
  return areaOf(onLattice(geometry, bounds)) <= MAX_PROBED_CELLS;
}

function probeFrame(bounds: Bounds): Frame {
  return { bounds, width: PROBES_A_SIDE, height: PROBES_A_SIDE };
}

/** Pixels of a whole number of cells, whose centres lie within the bounds. */
function sampleFrame(grid: Grid, bounds: Bounds): Frame {
  if (hasFewCells(grid, bounds)) return probeFrame(bounds);
  const box = onLattice(grid.geometry, bounds);
  const side = Math.max(1, powerOfTwoFrom(Math.sqrt(areaOf(box) / MAX_SAMPLES)));
  const pixel = { x: side, y: side };
  const half = side / 2;
  const centres = {
    left: box.left + half,
    top: box.top + half,
    right: box.right - half,
    bottom: box.bottom - half,
  };
  const { left, top, right, bottom } = snapOutward(centres, pixel);
  // The middle of an even number of cells is a corner, which may be at sea while its cell is on land.
  const shift = side > 1 ? 0.5 : 0;
  const shifted = {
    left: left + shift,
    top: top + shift,
    right: right + shift,
    bottom: bottom + shift,
  };
  return frameOf(grid.geometry, shifted, pixel);
}

/** Visits the frame's runs of water, as pixel numbers, and returns how many pixels they hold. */
function* eachWaterRun(frame: Frame, visit?: (start: number, end: number) => void): Work<number> {
  const { width } = frame;
  const columns = { west: frame.bounds.west, cellWidth: pixelSize(frame).x, width };
  const latitudes = rowLatitudes(frame);
  let water = 0;
  yield* eachRow(frame, (row) => {
    for (const { start, end } of waterRuns(columns, latitudes[row])) {
      visit?.(row * width + start, row * width + end);
      water += end - start;
    }
  });
  return water;
}

function* shareOfWater(part: Bounds, whole: Bounds): Work<number> {
  const sides = ["west", "south", "east", "north"] as const;
  if (sides.every((side) => part[side] === whole[side])) return 1;
  const wholeArea = yield* waterArea(whole);
  return wholeArea > 0 ? Math.min(1, (yield* waterArea(part)) / wholeArea) : 1;
}

function* waterArea(bounds: Bounds): Work<number> {
  const frame = probeFrame(bounds);
  const { x, y } = pixelSize(frame);
  return x * y * (yield* eachWaterRun(frame));
}
