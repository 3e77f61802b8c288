import type { BreakStrength } from "@/ocean/grid/types";
import type { BreakLayer } from "@/ocean/layers";

/**
 * A typical weak, clear and strong break on cells of about 1 km: its smoothed slope per km and its
 * step, in °C or in log10 of mg/m³.
 */
const GRADES: Record<BreakLayer, { slope: number; step: number }[]> = {
  sst: [
    { slope: 0.04, step: 0.3 },
    { slope: 0.07, step: 0.45 },
    { slope: 0.13, step: 0.8 },
  ],
  chl: [
    { slope: 0.02, step: 0.15 },
    { slope: 0.04, step: 0.2 },
    { slope: 0.07, step: 0.35 },
  ],
};
const SHARP_CELL_KM = 1.2;
/** Larger cells flatten a front: less than in proportion, as it is already some km wide. */
const FLATTENING = 0.6;
const SMOOTHING_KM = 1.7;

type Scales = {
  sigmaCells: number;
  toleranceCells: number;
  startSlope: number;
  strengthOf: (slope: number, step: number) => BreakStrength | 0;
};

export function scalesFor(layerId: BreakLayer, cellKm: number): Scales {
  const grades = GRADES[layerId];
  const leniency = Math.min(1, (SHARP_CELL_KM / cellKm) ** FLATTENING);
  return {
    sigmaCells: Math.min(2, Math.max(1, SMOOTHING_KM / cellKm)),
    toleranceCells: cellKm > SHARP_CELL_KM ? 0.25 : 0.5,
    startSlope: leniency * grades[0].slope,
    // By the product, a ripple stays weak however sharp, and a great change counts though gradual.
    strengthOf: (slope, step) =>
      grades.filter((grade) => slope * step >= leniency * grade.slope * grade.step).length as
        BreakStrength | 0,
  };
}
