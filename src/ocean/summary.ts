import { countEveryCell, type Census } from "./census";
import { areaOf } from "./grid/box";
import { MISSING } from "./grid/codes";
import { boundsOf } from "./grid/geometry";
import { finestLevelWithin } from "./grid/levels";
import type { Grid } from "./grid/open";
import { countCodes, emptyHistogram, statisticsOf, type Statistics } from "./histogram";
import { waterRuns } from "./land";
import {
  frameOf,
  onLattice,
  pixelSize,
  rowLatitudes,
  snapOutward,
  type Frame,
} from "./picture/lattice";
import { rasterize } from "./picture/raster";
import { intersect, REGION, type Bounds } from "./region";
import { eachRow, type Work } from "./work";

export type Summary = {
  /** Of the visible water inside the region. Water beyond the grid counts as unseen. */
  shareWithData: number;
  /** Of the same water, the share seen on the grid's own date. */
  shareLatest: number;
  /** Speeds, for currents. Null when no visible water has data. */
  values: Statistics | null;
};

const NOTHING: Summary = { shareWithData: 0, shareLatest: 0, values: null };
/** Two phone screens of source cells, or the whole region's first overview at 750 m. */
const MAX_CELLS = 450_000;
/** A share needs far fewer cells than the extremes do. */
const MAX_CELLS_FOR_AGES = 60_000;
/** A view of few cells is probed at this many points a side, so parts of cells count rightly. */
const PROBES_A_SIDE = 96;
const MAX_PROBED_CELLS = (PROBES_A_SIDE / 2) ** 2;

export type SummaryOptions = {
  /** Older cells count as unseen. */
  latestOnly?: boolean;
  /** For numbers that people read: counts every source cell, so a wider view takes longer. */
  exact?: boolean;
};

export function* summarize(
  grid: Grid,
  bounds: Bounds,
  { latestOnly = false, exact = false }: SummaryOptions = {},
): Work<Summary> {
  const visible = intersect(bounds, REGION);
  const covered = visible && intersect(visible, boundsOf(grid.geometry));
  if (!visible || !covered) return NOTHING;

  const census = yield* (exact ? countExactly : estimate)(grid, covered, latestOnly);
  if (!census) return NOTHING;
  const shareWithData = census.seen * (yield* shareOfWater(covered, visible));
  return { shareWithData, shareLatest: shareWithData * census.latest, values: census.values };
}

function* countExactly(grid: Grid, bounds: Bounds, latestOnly: boolean): Work<Census | null> {
  const counted = yield* countEveryCell(grid, bounds, latestOnly);
  if (areaOf(onLattice(grid.geometry, bounds)) > MAX_PROBED_CELLS) return counted;

  // Probes weigh the parts of cells rightly, but fall beside the centres, where the extremes are.
  const probed = yield* estimate(grid, bounds, latestOnly);
  if (!probed || !counted) return probed ?? counted;
  const min = Math.min(probed.values.min, counted.values.min);
  const max = Math.max(probed.values.max, counted.values.max);
  return { ...probed, values: { ...probed.values, min, max } };
}

function* estimate(grid: Grid, bounds: Bounds, latestOnly: boolean): Work<Census | null> {
  const { share, values } = yield* tally(grid, countingFrame(grid, bounds, MAX_CELLS), latestOnly);
  if (!values) return null;
  const latest = grid.hasAges && !latestOnly ? yield* latestOfSeen(grid, bounds) : 1;
  return { seen: share, latest, values };
}

function* latestOfSeen(grid: Grid, bounds: Bounds): Work<number> {
  const frame = countingFrame(grid, bounds, MAX_CELLS_FOR_AGES);
  const latest = yield* tally(grid, frame, true);
  return latest.values ? latest.share / (yield* tally(grid, frame, false)).share : 0;
}

function probeFrame(bounds: Bounds): Frame {
  return { bounds, width: PROBES_A_SIDE, height: PROBES_A_SIDE };
}

function countingFrame({ geometry, levels }: Grid, bounds: Bounds, maxCells: number): Frame {
  const box = onLattice(geometry, bounds);
  if (areaOf(box) <= MAX_PROBED_CELLS) return probeFrame(bounds);
  const { factor } = finestLevelWithin(levels, areaOf(box), maxCells);
  const pixel = { x: factor, y: factor };
  const half = factor / 2;
  const centres = {
    left: box.left + half,
    top: box.top + half,
    right: box.right - half,
    bottom: box.bottom - half,
  };
  return frameOf(geometry, snapOutward(centres, pixel), pixel);
}

function* tally(
  grid: Grid,
  frame: Frame,
  latestOnly: boolean,
): Work<{ share: number; values: Statistics | null }> {
  const { codes, coding } = yield* rasterize(grid, frame, { latestOnly });
  const histogram = emptyHistogram();
  const water = yield* eachWaterRun(frame, (start, end) =>
    countCodes(histogram, codes.subarray(start, end)),
  );
  return { share: 1 - histogram.counts[MISSING] / water, values: statisticsOf(histogram, coding) };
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
