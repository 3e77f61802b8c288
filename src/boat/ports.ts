import gazetteer from "@assets/ports.json";
import villages from "@assets/villages.json";
import { findNearest } from "geolib";
import type { Position } from "@/ocean/region";

export type Port = Position & { name: string; country: string; utcOffsetMinutes: number };

const VILLAGES = villages.coasts.flatMap(({ places, ...coast }) =>
  places.map(([name, lat, lon]) => ({ name, lat, lon, ...coast }) as Port),
);

/** The tide stations by name, then coastal towns from the largest down, then villages. */
export const PORTS: Port[] = [...gazetteer.ports, ...VILLAGES];

/** The nearest port in the country whose coast is nearest. */
export function nearestPort(place: Position): Port {
  const { country } = findNearest(place, [...PORTS, ...gazetteer.shores]) as Port;
  return findNearest(
    place,
    PORTS.filter((port) => port.country === country),
  ) as Port;
}
