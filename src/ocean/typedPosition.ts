import type { Position } from "./region";

const MAX_LENGTH = 100;

const PROBLEMS = {
  unreadable: "write a latitude and a longitude, such as 9.5, -85 or 9°30'N 85°00'W",
  ambiguous: "it can be read in more than one way; add N and W",
  sixty: "minutes and seconds must be under 60",
  range: "latitude must be within 90° and longitude within 180°",
};

export type PositionProblem = keyof typeof PROBLEMS;

export class PositionError extends Error {
  constructor(
    readonly problem: PositionProblem,
    text: string,
  ) {
    super(`"${text.slice(0, MAX_LENGTH)}" is not a position: ${PROBLEMS[problem]}`);
  }
}

type Angle = { parts: number[]; negative: boolean; axis?: "lat" | "lon" };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?'?)| ?°?) ?([NSEW])?$`,
);

function tidy(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/[º˚*]|GRADOS|DEG(REES)?/g, "°")
    .replace(/[′’‘´`]|MINUT[EO]S/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/OESTE|WEST/g, "W")
    .replace(/NORT[EH]|SUR|SOUTH|ESTE|EAST/g, (word) => word[0])
    .replace(/(LAT|LONG?|LNG)(ITUDE?)?[.:=]?|[()[\]]/g, " ")
    .replace(/O/g, "W")
    .replace(/\s+/g, " ")
    .trim();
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
    parts: written.map((part) => Number(part.replace(",", "."))),
    negative: sign === "-" || side === "S" || side === "W",
    axis: side ? (side === "N" || side === "S" ? "lat" : "lon") : undefined,
  };
}

// A comma or a space may part the two angles or lie inside one, so every cut is tried.
function readPairs(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (let cut = 1; cut < text.length; cut++) {
    if (/\d\d/.test(text.slice(cut - 1, cut + 1))) continue;
    const first = readAngle(text.slice(0, cut));
    const second = readAngle(text.slice(cut).replace(/^ ?[,;/]/, ""));
    if (!first || !second || (first.axis && first.axis === second.axis)) continue;
    const swapped = first.axis === "lon" || second.axis === "lat";
    const pair: [Angle, Angle] = swapped ? [second, first] : [first, second];
    pairs.set(JSON.stringify(pair), pair);
  }
  return [...pairs.values()];
}

// People write both angles the same way, which settles "9 30 -85 0" and "N 9 30 W 85 0".
function likeness([lat, lon]: [Angle, Angle]): number {
  return 2 * Number(!lat.axis === !lon.axis) + Number(lat.parts.length === lon.parts.length);
}

function toDegrees({ parts: [degrees, minutes = 0, seconds = 0], negative }: Angle): number {
  return (degrees + minutes / 60 + seconds / 3600) * (negative ? -1 : 1) || 0;
}

/**
 * Reads a position as people type or paste it, in Spanish or English. With `assumeWest` a longitude
 * with no sign or letter is west, as it is over the radio here.
 */
export function parsePosition(text: string, { assumeWest = false } = {}): Position {
  const pairs = text.length > MAX_LENGTH ? [] : readPairs(tidy(text));
  const [best, rival] = pairs.sort((a, b) => likeness(b) - likeness(a));
  if (!best) throw new PositionError("unreadable", text);
  if (rival && likeness(rival) === likeness(best)) throw new PositionError("ambiguous", text);
  if (best.some(({ parts }) => parts.slice(1).some((part) => part >= 60))) {
    throw new PositionError("sixty", text);
  }
  const [lat, lon] = best.map(toDegrees);
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) throw new PositionError("range", text);
  return { lat, lon: assumeWest && !best[1].axis ? -Math.abs(lon) : lon };
}
