import type { SeaLayerId } from "@/ocean/api/layers";
import { shortName } from "./cf/axes";
import { conversionFrom, type Quantity } from "./cf/units";
import { isothermDepth, levelsOf, surfaceLevel } from "./levels";
import { textOf, type Variable } from "./netcdf/dataset";
import { conversionOf, readPlane, unitsOf, type Selection } from "./planes";
import { blankImpossible, keepPossible } from "./possible";

type BandReader = (variable: Variable, selection: Selection) => Float32Array;

/** How each layer gets its values from a variable. */
export const BAND_READERS: Record<SeaLayerId, BandReader> = {
  sst: surfaceReader("temperature"),
  chl: surfaceReader("concentration"),
  currents: surfaceReader("speed"),
  sla: surfaceReader("length"),
  thermocline: readThermocline,
  bathy: readSeaDepth,
};

function surfaceReader(quantity: Quantity, assumedUnits?: string): BandReader {
  return (variable, selection) => {
    const conversion = conversionOf(variable, quantity, assumedUnits);
    return readPlane(variable, selection, surfaceLevel(selection.axes.depth), conversion);
  };
}

function readThermocline(variable: Variable, selection: Selection): Float32Array {
  const isReadyMade = conversionFrom(unitsOf(variable, "length"), "length") !== null;
  if (isReadyMade) return surfaceReader("length")(variable, selection);

  const { axes, cut } = selection;
  if (!axes.depth || axes.depth.shape[0] < 2) {
    throw new Error(
      `the thermocline needs temperatures at several depths, and ${variable.name} has one`,
    );
  }
  const conversion = conversionOf(variable, "temperature");
  const levels = levelsOf(axes.depth);
  return isothermDepth(levels, (level) => {
    const plane = readPlane(variable, selection, level.index, conversion);
    const field = { geometry: cut.geometry, bands: [plane] };
    if (level === levels[0]) keepPossible(field, "sst", variable.name);
    else blankImpossible(field.bands, "sst");
    return plane;
  });
}

function readSeaDepth(variable: Variable, selection: Selection): Float32Array {
  const relief = surfaceReader("length", "m")(variable, selection);
  const sign = isPositiveDown(variable, relief) ? 1 : -1;
  for (let cell = 0; cell < relief.length; cell++) {
    relief[cell] = sign * relief[cell] > 0 ? sign * relief[cell] : NaN;
  }
  return relief;
}

function isPositiveDown(variable: Variable, relief: Float32Array): boolean {
  const positive = textOf(variable, "positive").toLowerCase();
  if (positive) return positive === "down";
  if (!/depth|bathy/.test(textOf(variable, "standard_name") || shortName(variable))) return false;
  // Producers give a "depth" either sign. The sea outweighs the land, so the sum shows which.
  return relief.reduce((sum, metres) => sum + (metres || 0), 0) > 0;
}
