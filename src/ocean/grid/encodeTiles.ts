import { cutStrips, type Cells } from "./cells";
import { predictBest, type PredictedBand } from "./predict";
import { encodeResiduals, fitModel, type Model } from "./rans";
import { encodeRuns } from "./runs";
import { encodeVarints, zigzag } from "./varints";

type ModelledBand = PredictedBand & { modelIndex: number; model: Model };

/** Tiles that are about equally hard to predict share one model of their residuals. */
export function encodeTiles(
  tiles: Cells[],
  oldestAge: number,
): { tiles: Uint8Array[]; models: Uint8Array[] } {
  const predicted = tiles.map(({ bands, width }) =>
    bands[0].some(Boolean) ? bands.map((codes) => predictBest(codes, width)) : [],
  );
  const all = predicted.flat();
  const grades = [...new Set(all.map(gradeOf))];
  const models = grades.map((grade) => {
    const strips = all.filter((band) => gradeOf(band) === grade).flatMap((band) => band.strips);
    return fitModel(strips.map((strip) => strip.residuals));
  });

  const withModel = (band: PredictedBand): ModelledBand => {
    const modelIndex = grades.indexOf(gradeOf(band));
    return { ...band, modelIndex, model: models[modelIndex] };
  };
  return {
    tiles: tiles.map((tile, index) => encodeTile(tile, predicted[index].map(withModel), oldestAge)),
    models: models.map(encodeVarints),
  };
}

function encodeTile(tile: Cells, bands: ModelledBand[], oldestAge: number): Uint8Array {
  if (bands.length === 0) return new Uint8Array();
  const opening = bands.flatMap(({ modelIndex, weight, first }) => [modelIndex, weight, first]);
  const ages = tile.ages && cutStrips(tile.ages, tile.width);
  const bytes = [...encodeVarints(opening)];
  cutStrips(tile.bands[0], tile.width).forEach((codes, strip) => {
    const body = codes.some(Boolean)
      ? [...encodeVarints(encodeRuns(codes, ages?.[strip], oldestAge))].concat(
          ...bands.map((band) => encodeBand(band, strip)),
        )
      : [];
    bytes.push(...encodeVarints([body.length]), ...body);
  });
  return new Uint8Array(bytes);
}

function encodeBand(band: ModelledBand, strip: number): number[] {
  const { first, residuals } = band.strips[strip];
  return [
    ...encodeVarints([zigzag(first - band.first)]),
    ...encodeResiduals(residuals, band.model),
  ];
}

function gradeOf({ meanMiss }: PredictedBand): number {
  return Math.round(1.5 * Math.log2(meanMiss + 0.1));
}
