import type { SeaLayerId } from "@/ocean/api/layers";
import { shortName } from "./cf/axes";
import { textOf, type Dataset, type Variable } from "./netcdf/dataset";
import { KNOWN_NAMES, type KnownNames } from "./variableNames";

const MOST_CANDIDATES_LISTED = 30;

/** The variable for each of a layer's bands: the ones asked for, else those with a known name. */
export function findVariables(dataset: Dataset, layerId: SeaLayerId, asked?: string[]): Variable[] {
  const bands = KNOWN_NAMES[layerId];
  const gridded = dataset.variables.filter(
    ({ name, shape }) => shape.length >= 2 && !/_(bnds|bounds)$/.test(name),
  );
  if (gridded.length === 0) throw new Error("the file holds no gridded variable");
  if (asked && (asked.length !== bands.length || new Set(asked).size !== bands.length)) {
    const wanted = bands.length === 1 ? "one variable" : "two variables, eastward then northward";
    throw new Error(`${layerId} takes ${wanted}`);
  }

  return bands.map((known, band) => {
    const matches = asked ? named(gridded, asked[band]) : recognised(gridded, known);
    if (matches.length === 1) return matches[0];
    const fault = asked ? `is named "${asked[band]}"` : `looks like ${layerId}`;
    const candidates = (matches.length > 1 ? matches : gridded).slice(0, MOST_CANDIDATES_LISTED);
    const names = candidates.map(({ name }) => name).join(", ");
    const howMany = matches.length > 1 ? "more than one" : "no";
    throw new Error(`${howMany} variable ${fault}; the candidates for --variable are ${names}`);
  });
}

function named(variables: Variable[], name: string): Variable[] {
  const exact = variables.filter((variable) => variable.name === name);
  return exact.length > 0 ? exact : bestBy(variables, shortName, [name.toLowerCase()]);
}

function recognised(variables: Variable[], { standard, usual }: KnownNames): Variable[] {
  const standardName = (variable: Variable): string =>
    textOf(variable, "standard_name").toLowerCase();
  const byStandard = bestBy(variables, standardName, standard);
  // Weather files also have variables called "temp", "u" and "v".
  const marine = variables.filter((variable) => !/^air_|_wind$/.test(standardName(variable)));
  const byUsual = bestBy(byStandard.length > 0 ? byStandard : marine, shortName, usual);
  return byUsual.length > 0 ? byUsual : byStandard;
}

function bestBy(
  variables: Variable[],
  keyOf: (variable: Variable) => string,
  keys: string[],
): Variable[] {
  const best = keys.find((key) => variables.some((variable) => keyOf(variable) === key));
  return variables.filter((variable) => keyOf(variable) === best);
}
