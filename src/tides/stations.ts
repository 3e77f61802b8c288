import { getDistance } from "geolib";
import type { TFunction } from "i18next";
import type { TideStation } from "@/ocean/api/tides";
import type { Position } from "@/ocean/region";
import { foldName, sortByName } from "@/preferences/names";

export type ListedStation = TideStation & { distanceKm?: number };

/** Nearest first, or by name when the boat's position is unknown. */
export function orderStations(stations: TideStation[], boat: Position | null): ListedStation[] {
  if (!boat) return sortByName(stations);
  return stations
    .map((station) => ({ ...station, distanceKm: getDistance(boat, station) / 1000 }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

export function describeCoast({ country, coast }: TideStation, t: TFunction): string {
  return `${t(`tides.countries.${country}`, { defaultValue: country })} · ${t(`tides.${coast}`)}`;
}

export function matchesSearch(station: TideStation, search: string, t: TFunction): boolean {
  const text = foldName(`${station.name} ${describeCoast(station, t)}`);
  return foldName(search)
    .split(/[\s,]+/)
    .every((word) => text.includes(word));
}
