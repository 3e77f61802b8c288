import { ApiError, getJson, tryGetJson } from "@/api/client";
import { stationsReply, tidesReply } from "@/api/replies";
import { getHomePort } from "@/boat/homePort";
import { DAY_MS, shiftDate } from "@/ocean/calendar";
import { defineTable, save } from "@/platform/repository/tables";
import { dateIn } from "@/preferences/zones";
import { nearestStation } from "./homeTides";
import { forecastTable, openedStations, stationTable } from "./storage";
import { CURVE_DAYS, FORECAST_DAYS, holdsCurve } from "./tides";

const STATION_LIST = "tide-stations";
const STATION_LIST_LIFE_MS = 30 * DAY_MS;
/** With these to spare, the 30 days stay whole for a week without a request. */
const SPARE_DAYS = 7;

const syncTable = defineTable<{ id: string; fetchedAt: number }>("sync_state");
const underWay = new Map<string, Promise<void>>();

/** The screen and the app's timer may ask for the same thing at once. */
function joinOrStart(key: string, task: () => Promise<void>): Promise<void> {
  const running = underWay.get(key) ?? task().finally(() => underWay.delete(key));
  underWay.set(key, running);
  return running;
}

async function fetchStations(): Promise<void> {
  const stations = await tryGetJson("/tides/stations", stationsReply);
  if (!stations) return;
  const fetched = syncTable.put([{ id: STATION_LIST, fetchedAt: Date.now() }]);
  await save(stationTable.clear(), stationTable.put(stations), fetched);
}

async function topUpStations(): Promise<void> {
  const last = await syncTable.get(STATION_LIST);
  if (!last || Math.abs(Date.now() - last.fetchedAt) > STATION_LIST_LIFE_MS) await fetchStations();
}

async function topUpForecast(id: string): Promise<void> {
  const [station, held] = await Promise.all([stationTable.get(id), forecastTable.get(id)]);
  if (!station) return;
  const today = dateIn(station, Date.now());
  const lastDay = shiftDate(today, FORECAST_DAYS - 1);
  if (held && holdsCurve(held, today) && holdsCurve(held, lastDay)) return;

  const from = shiftDate(today, -1);
  const days = FORECAST_DAYS + CURVE_DAYS + SPARE_DAYS;
  try {
    const path = `/tides/${encodeURIComponent(id)}?from=${from}&days=${days}`;
    const events = await getJson(path, tidesReply);
    const tides = events.map(({ time, heightM, kind }) => ({
      at: Date.parse(time),
      heightM,
      kind,
    }));
    await save(forecastTable.put([{ id, from, days, tides }]));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The server no longer has the station, so our list is out of date.
    if (error.status === 404) await joinOrStart(STATION_LIST, fetchStations);
  }
}

/** Asks only for what is running out. Network trouble leaves the cache as it is. */
export async function refreshTides(): Promise<void> {
  await joinOrStart(STATION_LIST, topUpStations);
  const home = nearestStation(await stationTable.all(), getHomePort());
  const wanted = [...openedStations.ids, ...(home ? [home.id] : [])];
  await Promise.all(wanted.map((id) => joinOrStart(id, () => topUpForecast(id))));
}
