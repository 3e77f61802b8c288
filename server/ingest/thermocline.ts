import { THERMOCLINE_ISOTHERM_C as ISOTHERM_C } from "@/ocean/measures";
import type { Level } from "./levels";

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
