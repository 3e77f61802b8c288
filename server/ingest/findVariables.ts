import type { LayerId } from "@/ocean/api/layers";
import { shortName } from "./cf/axes";
import { textOf, type Dataset, type Variable } from "./netcdf/dataset";
import { KNOWN_NAMES, type KnownNames } from "./variableNames";

const MOST_CANDIDATES_LISTED = 30;

const WANTED: Partial<Record<LayerId, string>> = {
  currents: "two variables, eastward then northward",
  wind: "two or three variables: eastward, northward, gust",
  waves: "up to three variables: height, period, direction",
};

/** A layer's variables: the ones asked for, else those with a known name. Optional ones may lack. */
export function findVariables(
  dataset: Dataset,
  layerId: LayerId,
  asked?: string[],
): (Variable | undefined)[] {
  const parts = KNOWN_NAMES[layerId];
  const gridded = dataset.variables.filter(
    ({ name, shape }) => shape.length >= 2 && !/_(bnds|bounds)$/.test(name),
  );
  if (gridded.length === 0) throw new Error("the file holds no gridded variable");
  const given = asked?.filter(Boolean) ?? [];
  const isIncomplete = parts.some(({ optional }, part) => !optional && !asked?.[part]);
  if (
    asked &&
    (isIncomplete || asked.length > parts.length || new Set(given).size < given.length)
  ) {
    throw new Error(`${layerId} takes ${WANTED[layerId] ?? "one variable"}`);
  }

  return parts.map((known, part) => {
    if (asked && !asked[part]) return undefined;
    const matches = asked ? named(gridded, asked[part]) : recognised(gridded, known);
    if (matches.length === 1 || (!asked && known.optional)) return matches.at(0);
    const fault = asked ? `is named "${asked[part]}"` : `looks like ${layerId}`;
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
  // Files of both the air and the sea have variables called "temp", "u" and "v".
  const isOfAir = (name: string): boolean => /^air_|^wind_|_wind$/.test(name);
  const isForeign = (name: string): boolean =>
    isOfAir(standard[0]) ? name.includes("sea_water") : isOfAir(name);
  const likely = variables.filter((variable) => !isForeign(standardName(variable)));
  const byUsual = bestBy(byStandard.length > 0 ? byStandard : likely, shortName, usual);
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
