import { THERMOCLINE_ISOTHERM_C as ISOTHERM_C } from "@/ocean/measures";
import { readAxis } from "./cf/packing";
import { conversionFrom } from "./cf/units";
import { textOf, type Variable } from "./netcdf/dataset";
import { conversionOf } from "./planes";

/** Some surface currents are given at 15 m. */
const DEEPEST_SURFACE_M = 20;
const MAX_LEVELS = 500;

type Level = { index: number; depthM: number };

/** A depth axis from the surface down, whichever way it is stored or signed. */
export function levelsOf(
  depth: Variable,
  metresPerUnit = conversionOf(depth, "length").scale,
): Level[] {
  if (depth.shape[0] > MAX_LEVELS) {
    throw new Error(`the depth axis ${depth.name} has over ${MAX_LEVELS} levels`);
  }
  const levels = readAxis(depth)
    .map((value, index) => ({ index, depthM: Math.abs(value) * metresPerUnit }))
    .sort((a, b) => a.depthM - b.depthM);
  if (levels[0].depthM > DEEPEST_SURFACE_M) {
    const top = Math.round(levels[0].depthM);
    throw new Error(
      `the depth axis ${depth.name} starts at ${top} m, not at the surface: ask for the top level`,
    );
  }
  return levels;
}

/** The top level's index. Its axis may be in any units, since only the order matters. */
export function surfaceLevel(depth?: Variable): number {
  if (!depth) return 0;
  return levelsOf(depth, conversionFrom(textOf(depth, "units"), "length")?.scale ?? 1)[0].index;
}

/**
 * The depth where each water column first cools to 20 °C, linear between levels: 0 if the surface
 * is that cold, NaN if the bottom or a gap comes first. Levels are read one by one, only as needed.
 */
export function isothermDepth(
  levels: Level[],
  temperatureAt: (level: Level) => Float32Array,
): Float32Array {
  const surface = temperatureAt(levels[0]);
  const depths = surface.map((celsius) => (celsius <= ISOTHERM_C ? 0 : NaN));
  // The temperature one level up, for as long as the column has stayed warm.
  const above = surface.map((celsius) => (celsius > ISOTHERM_C ? celsius : NaN));

  for (let next = 1; next < levels.length && above.some(Number.isFinite); next++) {
    const top = levels[next - 1].depthM;
    const thickness = levels[next].depthM - top;
    const below = temperatureAt(levels[next]);
    for (let cell = 0; cell < depths.length; cell++) {
      if (Number.isNaN(above[cell])) continue;
      if (below[cell] <= ISOTHERM_C) {
        depths[cell] = top + (thickness * (above[cell] - ISOTHERM_C)) / (above[cell] - below[cell]);
      }
      above[cell] = below[cell] > ISOTHERM_C ? below[cell] : NaN;
    }
  }
  return depths;
}
