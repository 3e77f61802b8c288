import type { SeaLayerId } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import type { Field, Geometry } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import { BAND_READERS } from "./bands";
import { findAxes } from "./cf/axes";
import { cutToRegion } from "./cut";
import { daysIn, type FileDay } from "./dates";
import { findVariables } from "./findVariables";
import type { Dataset } from "./netcdf/dataset";
import { withDataset } from "./netcdf/open";
import { keepPossible } from "./possible";
import { isEstimated, qualityFlagsOf } from "./product";

type LayerChoice = { layerId: SeaLayerId; variables?: string[] };

type LayerInFile = {
  geometry: Geometry;
  estimated: boolean;
  days: (givenDate?: CalendarDate) => FileDay[];
  readStep: (step: number) => Field;
};

/** A file's first time step, cut to the region, without dating or publishing it. */
export function readField(path: string, choice: LayerChoice): Promise<Field> {
  return withDataset(path, (dataset) => findLayer(dataset, choice).readStep(0));
}

export function findLayer(
  dataset: Dataset,
  { layerId, variables: asked }: LayerChoice,
): LayerInFile {
  const variables = findVariables(dataset, layerId, asked).filter(
    (variable) => variable !== undefined,
  );
  const names = variables.map(({ name }) => name).join(",");
  if (new Set(variables.map(({ dimensions }) => dimensions.toSorted().join())).size > 1) {
    throw new Error(`${names} lie on different axes: regrid them to the same cells`);
  }
  const axes = findAxes(dataset, variables[0]);
  const cut = cutToRegion(axes);
  const flags = qualityFlagsOf(dataset, variables[0], layerId);
  const { dated } = LAYERS[layerId];
  return {
    geometry: cut.geometry,
    estimated: dated && isEstimated(dataset, variables[0]),
    days: (givenDate) => (dated ? daysIn(dataset, axes, givenDate) : [{ dataDate: null, step: 0 }]),
    readStep(step) {
      const bands = variables.map((variable) =>
        BAND_READERS[layerId](variable, { axes, cut, step, flags }),
      );
      const field = { geometry: cut.geometry, bands };
      keepPossible(
        field,
        layerId,
        LAYERS[layerId].note === "isotherm" ? `the 20 °C depth of ${names}` : names,
      );
      return field;
    },
  };
}
