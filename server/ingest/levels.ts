import { readAxis } from "./cf/packing";
import { conversionFrom } from "./cf/units";
import { textOf, type Variable } from "./netcdf/dataset";
import { conversionOf } from "./planes";

/** Some surface currents are given at 15 m. */
const DEEPEST_SURFACE_M = 20;
const MAX_LEVELS = 500;

export type Level = { index: number; depthM: number };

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
