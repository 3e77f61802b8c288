import towns from "@assets/towns.json";
import { PORTS } from "@/boat/ports";
import { contains, REGION, type Position } from "@/ocean/region";
import { readPositions, type PositionProblem, type PositionReading } from "@/ocean/typedPosition";
import { foldName, matcherFor, sortByName } from "@/preferences/names";

export type NamedPlace = Position & { name: string };

export type Found = NamedPlace &
  ({ kind: "point"; id: string } | { kind: "port"; country: string } | { kind: "town" });

type Entry = { folded: string; place: Found };

/** A town this near a port of its name is that port. */
const SAME_PLACE_DEGREES = 0.1;

const toEntry = (place: Found): Entry => ({ folded: foldName(place.name), place });

function indexPortsAndTowns(): Entry[] {
  const ports = PORTS.map((port) => toEntry({ kind: "port", ...port }));
  const isPort = (town: Entry): boolean =>
    ports.some(
      ({ folded, place }) =>
        Math.abs(place.lat - town.place.lat) < SAME_PLACE_DEGREES &&
        Math.abs(place.lon - town.place.lon) < SAME_PLACE_DEGREES &&
        folded.includes(town.folded),
    );
  return [
    ...ports,
    ...towns.map((town) => toEntry({ kind: "town", ...town })).filter((town) => !isPort(town)),
  ];
}

let portsAndTowns: Entry[] | undefined;

/** In the order of results that match equally well: the user's points, then ports and towns by size. */
export function indexPlaces(points: (NamedPlace & { id: string })[]): Entry[] {
  portsAndTowns ??= indexPortsAndTowns();
  const saved = sortByName(points).map(({ id, name, lat, lon }) =>
    toEntry({ kind: "point", id, name, lat, lon }),
  );
  return [...saved, ...portsAndTowns];
}

/** Whole names first, then names that start with the text, then those that have all its words. */
export function findPlaces(index: Entry[], text: string): Found[] {
  const wanted = foldName(text).trim().replace(/\s+/g, " ");
  if (wanted === "") return [];
  const matches = matcherFor(text);
  const ranks: Found[][] = [[], [], []];
  for (const { folded, place } of index) {
    if (matches(folded))
      ranks[folded === wanted ? 0 : folded.startsWith(wanted) ? 1 : 2].push(place);
  }
  return ranks.flat();
}

export type Reading = Position & { notation: PositionReading["notation"] | "swapped" };

/** The readings worth offering: those in the region, if need be with the longitude first. */
export function findPositions(text: string): { readings: Reading[]; problem?: PositionProblem } {
  const all = readPositions(text, { assumeWest: true });
  const sound = all.filter((reading) => typeof reading !== "string");
  if (sound.length === 0) return { readings: [], problem: all[0] as PositionProblem };
  const swapped = sound
    .filter(({ notation }) => notation !== "link")
    .map(({ lat, lon }): Reading => ({
      lat: Math.abs(lon),
      lon: -Math.abs(lat),
      notation: "swapped",
    }));
  const inRegion = [...sound, ...swapped].filter((reading) => contains(REGION, reading));
  return { readings: inRegion.length > 0 ? inRegion : sound };
}
