import { expect, test } from "vitest";
import { conversionFrom, type Quantity } from "@server/ingest/cf/units";

const SPELLINGS: [Quantity, given: number, ours: number, spellings: string][] = [
  [
    "temperature",
    28,
    28,
    "degree_C|degrees_Celsius|degC|DEG C|deg_C|Celsius|°C|ºC|\ufffdC|℃|degreesC|C",
  ],
  ["temperature", 301.15, 28, "K|kelvin|Kelvins|degK|degree_K|degrees Kelvin|°K"],
  ["temperature", 82.4, 28, "degF|degree_Fahrenheit|°F"],
  ["length", 2, 2, "m|meter|METERS|metres"],
  ["length", 25, 0.25, "cm|centimeters|centimetre|0.01 m|1e-2 m"],
  ["length", 250, 0.25, "mm|millimeters"],
  ["length", 100, 182.88, "fathoms"],
  ["speed", 2, 2, "m/s|m s-1|m s^-1|m s**-1|m.s-1|ms-1|m·s⁻¹|meter second-1|meters per second"],
  ["speed", 2, 2, "m/sec|metres/second|meter_per_second|m / s"],
  ["speed", 50, 0.5, "cm/s|cm s-1|centimeter/s|centimeters second-1"],
  ["speed", 3.6, 1, "km/h|km hr-1"],
  ["speed", 3600, 1852, "knots|kt"],
  ["concentration", 2, 2, "mg m^-3|mg m-3|mg/m3|mg/m^3|mg/m³|mg.m-3|mgm-3|milligram m-3"],
  ["concentration", 2, 2, "ug/L|µg l-1|micrograms per liter|milligrams per cubic metre|mg/(m3)"],
  ["concentration", 2e-6, 2, "kg m-3|kilogram meter-3"],
];

test.each(
  SPELLINGS.flatMap(([quantity, given, ours, all]) =>
    all.split("|").map((units) => ({ units, quantity, given, ours })),
  ),
)("$given $units is $ours", ({ units, quantity, given, ours }) => {
  const { scale, offset } = conversionFrom(units, quantity)!;
  expect(given * scale + offset).toBeCloseTo(ours, 6);
});

test.each<[string, Quantity]>([
  ["degrees", "temperature"],
  ["K/day", "temperature"],
  ["", "length"],
  ["1", "length"],
  ["m/s", "length"],
  ["dbar", "length"],
  ["m2 s-1", "speed"],
  ["log10(mg m-3)", "concentration"],
  ["mg m-2", "concentration"],
  ["mmol m-3", "concentration"],
])("%j is no %s", (units, quantity) => {
  expect(conversionFrom(units, quantity)).toBeNull();
});
