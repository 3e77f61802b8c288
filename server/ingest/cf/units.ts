import { METRES_PER_FATHOM } from "@/ocean/measures";

/** Turns a value in a file's units into ours: `value * scale + offset`. */
export type Conversion = { scale: number; offset: number; isAngle?: boolean };

/** A unit's size in SI units, then its powers of length, mass and time. */
type Measure = [size: number, length: number, mass: number, time: number];

/** Our units: m, m/s, mg/m³, ms and s. °C and a direction's degrees are not products of others. */
const OUR_UNITS = {
  length: [1, 1, 0, 0],
  speed: [1, 1, 0, -1],
  concentration: [1e-6, -3, 1, 0],
  duration: [1e-3, 0, 0, 1],
  period: [1, 0, 0, 1],
} satisfies Record<string, Measure>;

export type Quantity = keyof typeof OUR_UNITS | "temperature" | "direction";

const TEMPERATURES: [RegExp, Conversion][] = [
  [/^(c|celsius|celcius|centigrade)$/, { scale: 1, offset: 0 }],
  [/^(k|kelvins?)$/, { scale: 1, offset: -273.15 }],
  [/^(f|fahrenheit)$/, { scale: 5 / 9, offset: -160 / 9 }],
];

const ANGLES: [RegExp, number][] = [
  [/^(°|deg(ree)?s?)([ _]?\(?t(rue)?\)?)?$/, 1],
  [/^rad(ian)?s?$/, 180 / Math.PI],
];

const PREFIXES: [string, number][] = [
  ["", 1],
  ["k|kilo", 1e3],
  ["d|deci", 1e-1],
  ["c|centi", 1e-2],
  ["m|milli", 1e-3],
  ["u|μ|micro", 1e-6],
  ["n|nano", 1e-9],
];

const BASE_UNITS: [string, Measure][] = [
  ["m|meters?|metres?", [1, 1, 0, 0]],
  ["ft|foot|feet", [0.3048, 1, 0, 0]],
  ["mi|miles?", [1609.344, 1, 0, 0]],
  ["fathoms?", [METRES_PER_FATHOM, 1, 0, 0]],
  ["l|liters?|litres?", [1e-3, 3, 0, 0]],
  ["g|grams?|grammes?", [1e-3, 0, 1, 0]],
  ["s|secs?|seconds?", [1, 0, 0, 1]],
  ["mins?|minutes?", [60, 0, 0, 1]],
  ["h|hrs?|hours?", [3600, 0, 0, 1]],
  ["d|days?", [86_400, 0, 0, 1]],
  ["weeks?", [604_800, 0, 0, 1]],
  ["kn|kts?|knots?", [1852 / 3600, 1, 0, -1]],
  ["mph", [0.44704, 1, 0, -1]],
  ["kph|kmh", [1 / 3.6, 1, 0, -1]],
];

const NAMED_UNITS = PREFIXES.flatMap(([prefix, multiple]) =>
  BASE_UNITS.map(([names, [size, ...powers]]): [RegExp, Measure] => [
    new RegExp(`^(${prefix})(${names})$`),
    [size * multiple, ...powers],
  ]),
);

/** Reads UDUNITS spellings. Null where the units are unknown, or measure something else. */
export function conversionFrom(units: string, quantity: Quantity): Conversion | null {
  // Compatibility forms turn ℃ into °C, and superscripts into digits and a minus sign.
  const text = units.normalize("NFKC").toLowerCase().replaceAll("−", "-");
  if (quantity === "temperature") {
    // The degree sign also comes as "º", and as a Latin-1 byte that is no UTF-8.
    const name = text.replace(/[\s_]/g, "").replace(/^([°o\ufffd]|degrees?|degs?\.?)/, "");
    return TEMPERATURES.find(([names]) => names.test(name))?.[1] ?? null;
  }
  if (quantity === "direction") {
    const scale = ANGLES.find(([names]) => names.test(text))?.[1];
    return scale ? { scale, offset: 0, isAngle: true } : null;
  }
  const [size, ...powers] = measureOf(text) ?? [0];
  const [ourSize, ...ourPowers] = OUR_UNITS[quantity];
  if (size === 0 || powers.some((power, index) => power !== ourPowers[index])) return null;
  return { scale: Number((size / ourSize).toPrecision(12)), offset: 0 };
}

function measureOf(text: string): Measure | null {
  const [, multiple = "1", product] = /^(\d*\.?\d+(?:e[-+]?\d+)?)?(.*)$/s.exec(text) ?? [];
  const terms = product
    .replace(/\^|\*\*|[(){}]/g, "")
    .replace(/[_.*·⋅]/g, " ")
    .replaceAll("/", " per ")
    .replace(/\bcubic +(\S+)/, "$13")
    // Producers run symbols together, as in "ms-1" and "mgm-3".
    .replace(/^(c?m)(s-1)$|^(mg)(m-3)$/, "$1$3 $2$4")
    .trim()
    .split(/\s+/);

  const total: Measure = [Number(multiple), 0, 0, 0];
  for (const [index, term] of terms.entries()) {
    if (term === "per") continue;
    const [, name = "", exponent = "1"] = /^(\p{L}+)([-+]?\d)?$/u.exec(term) ?? [];
    const unit = NAMED_UNITS.find(([names]) => names.test(name))?.[1];
    if (!unit) return null;
    const power = Number(exponent) * (terms[index - 1] === "per" ? -1 : 1);
    total[0] *= unit[0] ** power;
    for (const base of [1, 2, 3]) total[base] += unit[base] * power;
  }
  return total;
}
