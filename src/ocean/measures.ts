export const METRES_PER_FATHOM = 1.8288;

export const KM_PER_NAUTICAL_MILE = 1.852;
export const KM_PER_DEGREE = 111.2;

/** A relief with larger cells than this is rough. */
export const FINE_CELL_KM = 2;

/** The lines of a rough relief. */
export const DEPTH_LINES_M = [100 * METRES_PER_FATHOM, 1000 * METRES_PER_FATHOM];

/** The thermocline is taken to lie where the water has cooled to this many °C. */
export const THERMOCLINE_ISOTHERM_C = 20;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
