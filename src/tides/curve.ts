import { CURVE_DAYS, waterAt, type Tide } from "@/almanac/tides";
import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import type { XY } from "@/ocean/grid/geometry";

const STEP_MS = HOUR_MS / 4;
/** Room for a height above the highest tide and below the lowest. */
const MARGIN = 26;
const LABEL = { width: 40, height: 15, baseline: { high: -9, low: 20 } };

type CurveMark = XY & { tide: Tide; label: XY | null };

type Curve = {
  xAt(instant: number): number;
  yAt(heightM: number): number;
  /** SVG points from the left edge to the right. */
  line: string;
  marks: CurveMark[];
};

function overlap(a: XY, b: XY): boolean {
  return Math.abs(a.x - b.x) < LABEL.width && Math.abs(a.y - b.y) < LABEL.height;
}

/** Lays out the days from `start` in a box of the given size. */
export function plotCurve(all: Tide[], start: number, width: number, height: number): Curve {
  const end = start + CURVE_DAYS * DAY_MS;
  const tides = all.filter(({ at }) => at > start - DAY_MS && at < end + DAY_MS);
  const levels: { at: number; heightM: number }[] = [];
  for (let at = start; at <= end; at += STEP_MS) {
    const water = waterAt(tides, at);
    if (water) levels.push({ at, heightM: water.heightM });
  }

  const heights = levels.map(({ heightM }) => heightM);
  const [lowest, highest] = [Math.min(0, ...heights), Math.max(...heights)];
  const xAt = (instant: number): number => ((instant - start) / (end - start)) * width;
  const yAt = (heightM: number): number =>
    MARGIN + ((highest - heightM) / (highest - lowest)) * (height - 2 * MARGIN);

  const marks: CurveMark[] = [];
  for (const tide of tides.filter(({ at }) => at >= start && at < end)) {
    const [x, y] = [xAt(tide.at), yAt(tide.heightM)];
    const label = {
      x: Math.min(Math.max(x, LABEL.width / 2), width - LABEL.width / 2),
      y: y + LABEL.baseline[tide.kind],
    };
    const crowded = marks.some((mark) => mark.label && overlap(mark.label, label));
    marks.push({ tide, x, y, label: crowded ? null : label });
  }

  const line = levels.map(({ at, heightM }) => `${xAt(at)},${yAt(heightM)}`).join(" ");
  return { xAt, yAt, line, marks };
}
