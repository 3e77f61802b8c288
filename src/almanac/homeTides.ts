import { getDistance } from "geolib";
import { useMemo } from "react";
import { useHomePort } from "@/boat/homePort";
import type { TideStation } from "@/ocean/api/tides";
import type { Position } from "@/ocean/region";
import { useRow, useRows } from "@/platform/repository/hooks";
import { forecastTable, stationTable } from "./storage";
import type { Tide } from "./tides";

export function nearestStation(
  stations: TideStation[],
  place: Position | null,
): TideStation | undefined {
  if (!place) return undefined;
  const distances = stations.map((station) => getDistance(place, station));
  return stations[distances.indexOf(Math.min(...distances))];
}

/** The home port's station, with the tides stored for it. Null until both port and stations are known. */
export function useHomeTides(): { station: TideStation; tides: Tide[] } | null {
  const port = useHomePort();
  const stations = useRows(stationTable).data;
  const station = useMemo(() => nearestStation(stations ?? [], port), [stations, port]);
  const held = useRow(forecastTable, station?.id ?? "").data;
  return useMemo(() => (station ? { station, tides: held?.tides ?? [] } : null), [station, held]);
}
