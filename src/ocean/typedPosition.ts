import type { Position } from "./region";

/** Of a pasted message or link. */
const MAX_TEXT_LENGTH = 2000;
/** Of the two angles within it. */
const MAX_POSITION_LENGTH = 100;

const PROBLEMS = {
  unreadable: "write a latitude and a longitude, such as 9.5, -85 or 9°30'N 85°00'W",
  ambiguous: "it can be read in more than one way; add N and W",
  sixty: "minutes and seconds must be under 60",
  range: "latitude must be within 90° and longitude within 180°",
  link: "the link does not hold one; open it and copy the latitude and longitude",
};

export type PositionProblem = keyof typeof PROBLEMS;

export class PositionError extends Error {
  constructor(
    readonly problem: PositionProblem,
    text: string,
  ) {
    super(`"${text.slice(0, MAX_POSITION_LENGTH)}" is not a position: ${PROBLEMS[problem]}`);
  }
}

/** By how many numbers make an angle. */
const NOTATIONS = ["degrees", "minutes", "seconds"] as const;

/** One way to understand a text. */
export type PositionReading = Position & { notation: (typeof NOTATIONS)[number] | "link" };

type Options = {
  /** A longitude with no sign or letter is west, as it is over the radio here. */
  assumeWest?: boolean;
};

/** `parts` are degrees, minutes and seconds, as written but with a decimal point. */
type Angle = { parts: string[]; negative: boolean; axis?: "lat" | "lon" };
type Pair = [lat: Angle, lon: Angle];

const LINK = /https?:\/\/|\bgeo:|\bwww\.|goo\.gl\/|[?&](q|at)=/i;
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** A link may hold both a pin and the middle of its view, so the pins come first. */
const LINK_POSITIONS = [
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&](?:at|q|query|daddr|destination|coordinate|to)=(?:loc:|ll\\.)? ?${DEGREES}[, ]+${DEGREES}(?![\\d.]|[, ]\\d)`,
  `^(?=.*[?&]m?lat(?:itude)?=${DEGREES}).*[?&](?:m?lon|lng|longitude)=${DEGREES}`,
  `^.*/${DEGREES}, ?${DEGREES}`,
  `(?:geo:|[@?]|[?&](?:ll|center|cp)=)${DEGREES}[,~] ?${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, "i"));

function readLink(text: string): Pair | null {
  const plain = text
    .replace(/%([2-7][\dA-F])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/[\s+]+/g, " ");
  const found = LINK_POSITIONS.map((pattern) => pattern.exec(plain)?.slice(1)).find(
    // "geo:0,0?q=Quepos" is how a link asks for a search.
    (angles) => angles?.some(Number),
  );
  const angle = (written: string, axis: Angle["axis"]): Angle => ({ ...readAngle(written)!, axis });
  return found ? [angle(found[0], "lat"), angle(found[1], "lon")] : null;
}

const LONGITUDE_FIRST = /\b(LON|LNG)[^]*\bLAT/i;

function tidy(text: string): string {
  return (
    text
      .toUpperCase()
      .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
      .replace(/[−–—‐‑]/g, "-")
      .replace(/"?(LAT|LONG?|LNG)(ITUDE?)?"?\.? ?[:=]?|\b(Y|AND|CON)\b|\bL(?=[NOW]\b)/g, " ")
      .replace(/[º˚*]|GRADOS?|DEG(REES?)?/g, "°")
      .replace(/[′’‘´`]|MIN(UT[EO])?S?\.?/g, "'")
      .replace(/[″“”]|''|SE(GUNDO|COND|[GC])S?\.?/g, '"')
      .replace(/OESTE|WEST/g, "W")
      .replace(/NORT[EH]|SUR|SOUTH|ESTE|EAST/g, (word) => word[0])
      .replace(/O/g, "W")
      // A spreadsheet's negative number.
      .replace(/(\d[,;\s]+)\(([\d.,]+)\)/, "$1-$2")
      .replace(/[\s()[\]{}]+/g, " ")
      .replace(/([NSEW])\.|([°']),(?= )|[ .,;]+$/g, "$1$2")
      // Charts put the mark before the decimals: 30'.741.
      .replace(/(['"])([.,]\d+)(?!\d| ?°)/g, "$2$1")
      .replace(/(\d+)\.(\d\d)\.(?=\d)/g, "$1 $2 ")
      .trim()
  );
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])?:? ?([+-])? ?${NUMBER}(?:(?: ?[°:] ?|[ -])${NUMBER}(?:(?: ?[':] ?|[ -])${NUMBER} ?['"]?| ?'?)| ?°?) ?([NSEW])?$`,
);

/** Seconds never have three whole digits, so those are a plotter's thousandths of a minute. */
function withThousandths(parts: string[]): string[] {
  const [degrees, minutes, third = ""] = parts;
  return /^\d{3,}$/.test(third) ? [degrees, `${minutes}.${third}`] : parts;
}

function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (!match) return null;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const side = before ?? after;
  const written = [degrees, minutes, seconds].filter(Boolean);
  if ((before && after) || written.slice(0, -1).some((part) => /\D/.test(part))) return null;
  if (sign === "-" && (side === "N" || side === "E")) return null;
  return {
    parts: withThousandths(written.map((part) => part.replace(",", "."))),
    negative: sign === "-" || side === "S" || side === "W",
    axis: side ? (side === "N" || side === "S" ? "lat" : "lon") : undefined,
  };
}

/** "0930.7N 08515.3W": after the minutes come their decimals, the seconds, or thousandths. */
function splitRunTogether(pair: Pair): Pair[] {
  const [lat, lon] = pair;
  const splits = ["", "\\d\\d", "\\d{3}$"].flatMap((third): Pair[] => {
    const rest = third ? `(\\d\\d)(${third}(?:\\.\\d+)?)$` : "(\\d\\d(?:\\.\\d+)?)$";
    const latParts = new RegExp(`^(\\d\\d?)${rest}`).exec(lat.parts.join(" "))?.slice(1);
    const lonParts = new RegExp(`^([1-9]\\d|\\d{3})${rest}`).exec(lon.parts.join(" "))?.slice(1);
    if (!latParts || !lonParts) return [];
    const split: Pair = [
      { ...lat, parts: withThousandths(latParts) },
      { ...lon, parts: withThousandths(lonParts) },
    ];
    return problemOf(split) ? [] : [split];
  });
  return splits.length > 0 ? splits : [pair];
}

// A comma, hyphen or space may part the two angles or lie inside one, so every cut is tried.
function cutInTwo(text: string, longitudeFirst: boolean): Pair[] {
  const pairs: Pair[] = [];
  for (let cut = 1; cut < text.length; cut++) {
    if (/\d\d/.test(text.slice(cut - 1, cut + 1))) continue;
    const first = readAngle(text.slice(0, cut));
    const second = readAngle(text.slice(cut).replace(/^ ?[,;/|]/, ""));
    if (!first || !second || (first.axis && first.axis === second.axis)) continue;
    const lettered = first.axis ?? second.axis;
    const swapped = lettered ? first.axis === "lon" || second.axis === "lat" : longitudeFirst;
    pairs.push(...splitRunTogether(swapped ? [second, first] : [first, second]));
  }
  return pairs;
}

// People write both angles the same way, which settles "9 30 -85 0" and "N 9 30 W 85 0".
function likeness([lat, lon]: Pair): number {
  return 2 * Number(!lat.axis === !lon.axis) + Number(lat.parts.length === lon.parts.length);
}

function likeliestPairs(text: string, longitudeFirst: boolean): Pair[] {
  if (text.length > MAX_POSITION_LENGTH) return [];
  const pairs = cutInTwo(text, longitudeFirst);
  // A number pad has no degree sign, so the commas of "9,30,85,00" may each stand for a space.
  if (/\d,\d\d,\d/.test(text) && !text.includes("-")) {
    const spaced = cutInTwo(text.replace(/, ?/g, " "), longitudeFirst);
    pairs.push(...spaced.filter((pair) => !problemOf(pair)));
  }
  const best = Math.max(...pairs.map(likeness));
  return pairs.filter((pair) => likeness(pair) === best);
}

/** Among other words, only what could be nothing else: lettered degrees, or two long decimals. */
const WITHIN_A_MESSAGE =
  /(?<![\d.,-])\d[\d.,]* ?°[\d .,'"]*[NS][ ,;/-]*\d[\d.,]* ?°[\d .,'"]*[EW]\b|(?<![\d.-]|\b[NSEW] ?)-?\d+\.\d{3,}[ ,;]+-?\d+\.\d{3,}(?!\d| ?[NSEW]\b)/g;

function readPairs(text: string): Pair[] {
  const [tidied, longitudeFirst] = [tidy(text), LONGITUDE_FIRST.test(text)];
  const whole = likeliestPairs(tidied, longitudeFirst);
  if (whole.length > 0) return whole;
  const found = tidied.match(WITHIN_A_MESSAGE) ?? [];
  return found.flatMap((part) => likeliestPairs(part, longitudeFirst));
}

function toDegrees({ parts, negative }: Angle): number {
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  return (degrees + minutes / 60 + seconds / 3600) * (negative ? -1 : 1) || 0;
}

function problemOf(pair: Pair): PositionProblem | null {
  if (pair.some(({ parts }) => parts.slice(1).some((part) => Number(part) >= 60))) return "sixty";
  const [lat, lon] = pair.map(toDegrees);
  return Math.abs(lat) > 90 || Math.abs(lon) > 180 ? "range" : null;
}

/**
 * Each likely way to read a position as people type or paste it, in Spanish or English, or what is
 * wrong with that way. There is always one or more. A link is read, never fetched.
 */
export function readPositions(
  text: string,
  { assumeWest = false }: Options = {},
): (PositionReading | PositionProblem)[] {
  if (text.length > MAX_TEXT_LENGTH) return ["unreadable"];
  const hasLink = LINK.test(text);
  const linked = hasLink && readLink(text);
  const readings = new Map<string, PositionReading | PositionProblem>();
  for (const pair of linked ? [linked] : readPairs(text)) {
    const [lat, written] = pair.map(toDegrees);
    const lon = assumeWest && !pair[1].axis ? -Math.abs(written) : written;
    const numbers = Math.max(...pair.map(({ parts }) => parts.length));
    const notation = linked ? "link" : NOTATIONS[numbers - 1];
    readings.set(`${lat} ${lon}`, problemOf(pair) ?? { lat, lon, notation });
  }
  return readings.size > 0 ? [...readings.values()] : [hasLink ? "link" : "unreadable"];
}

/** The one position that a text means. Throws `PositionError` for none, or for several. */
export function parsePosition(text: string, options?: Options): Position {
  const [reading, rival] = readPositions(text, options);
  if (rival) throw new PositionError("ambiguous", text);
  if (typeof reading === "string") throw new PositionError(reading, text);
  return { lat: reading.lat, lon: reading.lon };
}
