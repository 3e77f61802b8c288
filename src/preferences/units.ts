import type { TFunction } from "i18next";
import type { LayerId } from "@/ocean/api/layers";
import { KM_PER_NAUTICAL_MILE, METRES_PER_FATHOM } from "@/ocean/measures";
import type { Preferences } from "./preferences";

/**
 * What can be measured. Values are stored in the layer's own unit; a temperature step in °C, a
 * tide height in m, a fish length in cm, a span or a distance at sea in km.
 */
export type Quantity =
  LayerId | "temperatureStep" | "tideHeight" | "fishLength" | "span" | "seaDistance";

export type Unit = {
  symbol: string;
  digits: number;
  factor: number;
  offset: number;
  /** Smaller values get one more decimal. */
  finerBelow?: number;
};

const METRES_PER_FOOT = 0.3048;
const CM_PER_INCH = 2.54;

const KNOTS_PER_METRE_A_SECOND = 1.944;

const unit = (symbol: string, digits: number, factor = 1, offset = 0): Unit => ({
  symbol,
  digits,
  factor,
  offset,
});

export type UnitChoices = Pick<Preferences, "units" | "depthUnit">;

export function depthUnitOf({
  units,
  depthUnit,
}: UnitChoices): Exclude<Preferences["depthUnit"], "auto"> {
  if (depthUnit !== "auto") return depthUnit;
  return units === "metric" ? "metres" : "fathoms";
}

export function unitsOf(choices: UnitChoices, t: TFunction): Record<Quantity, Unit> {
  const depths = {
    metres: unit("m", 0),
    fathoms: unit(t("common.fathoms"), 0, 1 / METRES_PER_FATHOM),
    feet: unit(t("common.feet"), 0, 1 / METRES_PER_FOOT),
  };
  const nauticalMiles = unit(t("common.nauticalMiles"), 1, 1 / KM_PER_NAUTICAL_MILE);
  const shared = {
    bathy: depths[depthUnitOf(choices)],
    wind: unit(t("common.knots"), 0, KNOTS_PER_METRE_A_SECOND),
    chl: { ...unit("mg/m³", 2), finerBelow: 0.0995 },
    seaDistance: nauticalMiles,
  };
  if (choices.units === "metric") {
    return {
      ...shared,
      sst: unit("°C", 1),
      temperatureStep: unit("°C", 1),
      currents: unit("m/s", 2),
      sla: unit("m", 2),
      thermocline: unit("m", 0),

      waves: unit("m", 1),
      tideHeight: unit("m", 2),
      fishLength: unit("cm", 0),
      span: { ...unit("km", 0), finerBelow: 1.95 },
    };
  }
  return {
    ...shared,
    sst: unit("°F", 1, 1.8, 32),
    temperatureStep: unit("°F", 1, 1.8),
    currents: unit(t("common.knots"), 1, KNOTS_PER_METRE_A_SECOND),
    sla: unit(t("common.inches"), 1, 100 / CM_PER_INCH),
    thermocline: unit(t("common.feet"), 0, 1 / METRES_PER_FOOT),

    waves: unit(t("common.feet"), 0, 1 / METRES_PER_FOOT),
    tideHeight: unit(t("common.feet"), 1, 1 / METRES_PER_FOOT),
    fishLength: unit(t("common.inches"), 1, 1 / CM_PER_INCH),
    span: nauticalMiles,
  };
}
