import { getDistance } from "geolib";
import { useMemo } from "react";
import { useHomePort } from "@/boat/homePort";
import type { Coast, TideStation } from "@/ocean/api/tides";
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

/** Where stations are few, the nearest can lie across the isthmus. */
const TIMES_NEARER = 3;

/** Null unless the stations leave no doubt. */
export function coastOf(stations: TideStation[], place: Position): Coast | null {
  const nearest = nearestStation(stations, place);
  const across = nearestStation(
    stations.filter(({ coast }) => coast !== nearest?.coast),
    place,
  );
  if (!nearest || !across) return null;
  return getDistance(place, nearest) * TIMES_NEARER < getDistance(place, across)
    ? nearest.coast
    : null;
}

/** The home port's station, with the tides stored for it. Null until both port and stations are known. */
export function useHomeTides(): { station: TideStation; tides: Tide[] } | null {
  const port = useHomePort();
  const stations = useRows(stationTable).data;
  const station = useMemo(() => nearestStation(stations ?? [], port), [stations, port]);
  const held = useRow(forecastTable, station?.id ?? "").data;
  return useMemo(() => (station ? { station, tides: held?.tides ?? [] } : null), [station, held]);
}
