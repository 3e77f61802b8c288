import gazetteer from "@assets/ports.json";
import { findNearest } from "geolib";
import type { Position } from "@/ocean/region";

export type Port = Position & { name: string; country: string; utcOffsetMinutes: number };

/** The tide stations by name, then other coastal towns from the largest down. */
export const PORTS: Port[] = gazetteer.ports;

/** The nearest port in the country whose coast is nearest. */
export function nearestPort(place: Position): Port {
  const { country } = findNearest(place, [...PORTS, ...gazetteer.shores]) as Port;
  return findNearest(
    place,
    PORTS.filter((port) => port.country === country),
  ) as Port;
}
