import { z } from "zod";
import type { TideStation } from "@/ocean/api/tides";
import { defineTable } from "@/platform/repository/tables";
import { rememberedStore } from "@/platform/stores";
import type { Forecast } from "./tides";

/** Someone who once browsed the whole coast should not pay for it every week. */
const STATIONS_KEPT_FRESH = 8;

export const stationTable = defineTable<TideStation>("tide_stations");
export const forecastTable = defineTable<Forecast>("tide_forecasts");

/** The stations that the user has opened, the one on show first. */
export const openedStations = rememberedStore(
  "opened-stations",
  z.object({ ids: z.array(z.string()).catch([]) }),
);

export function openStation(id: string): void {
  const others = openedStations.ids.filter((other) => other !== id);
  openedStations.ids = [id, ...others].slice(0, STATIONS_KEPT_FRESH);
}
