import type { LayerId } from "@/ocean/api/layers";
import { shortName } from "./cf/axes";
import { numbersOf, textOf, type Dataset, type Variable } from "./netcdf/dataset";

const LONGEST_CREDIT = 200;

export function creditOf(dataset: Dataset): string {
  const maker =
    textOf(dataset, "institution") || textOf(dataset, "Originating_or_generating_Center");
  const credit = [maker, textOf(dataset, "title")].filter(Boolean).join(": ") || "NetCDF";
  return credit.length > LONGEST_CREDIT ? `${credit.slice(0, LONGEST_CREDIT - 1)}…` : credit;
}

const GHRSST_LEVEL_4_NAME = "analysed_sst";
const GAP_FILLED =
  /\b(l4|level ?4|mur|oisst|ostia|coraltemp)\b|dineof|gap ?(filled|free)|optim(al|ally|um) interpol/;

/** Whether a file says that it is an analysis or a model's output, and not what a sensor saw. */
export function isEstimated(dataset: Dataset, variable: Variable): boolean {
  const description = ["processing_level", "product_level", "id", "title"]
    .map((name) => textOf(dataset, name))
    .join()
    .toLowerCase()
    .replace(/[-_]/g, " ");
  // Only a model knows the water below the surface.
  const isModelled = /^sea_water_.*temperature$/.test(textOf(variable, "standard_name"));
  return isModelled || shortName(variable) === GHRSST_LEVEL_4_NAME || GAP_FILLED.test(description);
}

/** A variable that grades another's cells, and which of its grades cannot be trusted. */
export type QualityFlag = { variable: Variable; isBad: (grade: number) => boolean };

const QUALITY_SCALES: { names: RegExp; only?: LayerId; isBad: QualityFlag["isBad"] }[] = [
  // GHRSST's 4 is "acceptable", and NOAA gives its cloudy cells a 3. Pathfinder counts on to 7.
  { names: /^(pathfinder_)?quality_level$/, isBad: (grade) => grade < 4 },
  // NASA's 0 is best, 1 good and 2 suspect.
  { names: /^(qual_sst\w*|sst4?_qual|l3m_qual)$/, only: "sst", isBad: (grade) => grade > 1 },
];

const FLAG_NAME = /^(qual(ity)?|qc)(_flags?|_levels?)?$/;
const BAD_MEANING =
  /(^|_)(?<!not?_)(bad|worst|poor|low|suspect|questionable|fail(ed)?|rejected|invalid|cloudy?)(_(?!free)|$)/i;

/** The flags on a variable's own cells: those of a known scale, and those that explain theirs. */
export function qualityFlagsOf(
  dataset: Dataset,
  graded: Variable,
  layerId: LayerId,
): QualityFlag[] {
  const listed = textOf(graded, "ancillary_variables").split(/[ ,]+/);
  return dataset.variables.flatMap((variable) => {
    const { dimensions } = variable;
    if (dimensions.length < 2 || !dimensions.every((name) => graded.dimensions.includes(name)))
      return [];
    const name = shortName(variable);
    const scale = QUALITY_SCALES.find(({ names }) => names.test(name));
    if (scale) return (scale.only ?? layerId) === layerId ? { variable, isBad: scale.isBad } : [];

    const isOwn =
      listed.includes(variable.name) || FLAG_NAME.test(name.replace(`${shortName(graded)}_`, ""));
    const meanings = textOf(variable, "flag_meanings").split(" ");
    const bad = numbersOf(variable, "flag_values").filter((_, at) =>
      BAD_MEANING.test(meanings[at]),
    );
    return isOwn && bad.length > 0 ? { variable, isBad: (grade) => bad.includes(grade) } : [];
  });
}
