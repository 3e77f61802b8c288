import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { CURVE_DAYS, waterAt, type Tide } from "./forecast";

const STEP_MS = HOUR_MS / 4;
/** Room for a height above the highest tide and below the lowest. */
const LABEL = { width: 40, height: 26 };

export type CurveMark = { tide: Tide; x: number; y: number; labelX: number | null };

export type Curve = {
  xAt(instant: number): number;
  yAt(heightM: number): number;
  /** SVG points from the left edge to the right. */
  line: string;
  marks: CurveMark[];
};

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
    LABEL.height + ((highest - heightM) / (highest - lowest)) * (height - 2 * LABEL.height);

  const lastLabelX = { high: -Infinity, low: -Infinity };
  const marks = tides
    .filter(({ at }) => at >= start && at < end)
    .map((tide) => {
      const x = xAt(tide.at);
      const labelX = Math.min(Math.max(x, LABEL.width / 2), width - LABEL.width / 2);
      const fits = labelX - lastLabelX[tide.kind] >= LABEL.width;
      if (fits) lastLabelX[tide.kind] = labelX;
      return { tide, x, y: yAt(tide.heightM), labelX: fits ? labelX : null };
    });

  const line = levels.map(({ at, heightM }) => `${xAt(at)},${yAt(heightM)}`).join(" ");
  return { xAt, yAt, line, marks };
}
