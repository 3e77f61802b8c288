import { CODE_COUNT, fromCode, MISSING, type Coding } from "./grid/codes";

/** `low` and `high` leave out the most extreme 2% at each end. */
export type Statistics = { min: number; mean: number; max: number; low: number; high: number };

/** `present` lists the codes that occur, which saves a walk through all the others. */
export type Histogram = { counts: Int32Array; present: number[] };

const OUTLIER_SHARE = 0.02;

export function emptyHistogram(): Histogram {
  return { counts: new Int32Array(CODE_COUNT), present: [] };
}

export function countCodes({ counts, present }: Histogram, codes: Uint16Array): void {
  for (let at = 0, end = codes.length; at < end; at++) {
    if (++counts[codes[at]] === 1) present.push(codes[at]);
  }
}

export function statisticsOf({ counts, present }: Histogram, coding: Coding): Statistics | null {
  const codes = new Uint16Array(present.filter((code) => code !== MISSING)).sort();
  if (codes.length === 0) return null;
  const total = codes.reduce((sum, code) => sum + counts[code], 0);
  const quantile = (share: number): number => {
    let passed = 0;
    return fromCode(
      coding,
      codes[codes.findIndex((code) => (passed += counts[code]) >= share * total)],
    );
  };
  const min = fromCode(coding, codes[0]);
  const excess = codes.reduce(
    (sum, code) => sum + counts[code] * (fromCode(coding, code) - min),
    0,
  );
  return {
    min,
    mean: min + excess / total,
    max: fromCode(coding, codes[codes.length - 1]),
    low: quantile(OUTLIER_SHARE),
    high: quantile(1 - OUTLIER_SHARE),
  };
}
