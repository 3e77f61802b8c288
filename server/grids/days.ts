import { daysBetween } from "@/ocean/calendar";
import type { GridInfo } from "@/ocean/grid/types";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { gridPath, isSound } from "./files";

export type Series = Pick<GridInfo, "layerId" | "variant">;
export type SeriesDay = Series & Pick<GridInfo, "dataDate">;

/** A day as it arrived. Its checksum depends on its date and values, and not on its source. */
export type ObservedDay = GridInfo & {
  checksum: string;
  /** The share of the region's sea that its file covers, from 0 to 1, where that is recorded. */
  seaShare: number | null;
};

export type WithdrawnDay = SeriesDay & { runAt: number | null; withdrawnAt: number };

/** How both tables of grid files hold what SQLite has no type for. */
export type Row<Day> = Omit<Day, "simulated" | "estimated" | "forecast"> & {
  simulated: number;
  estimated: number;
  forecast: string | null;
};

export function toRow<Day extends ObservedDay>(day: Day): Row<Day> {
  const forecast = day.forecast ? JSON.stringify(day.forecast) : null;
  return { ...day, simulated: Number(day.simulated), estimated: day.estimated ? 1 : 0, forecast };
}

export function fromRow<Day extends ObservedDay>(row: Row<Day>): Day {
  const { simulated, estimated, forecast, ...rest } = row;
  return {
    ...rest,
    simulated: simulated === 1,
    ...(estimated === 1 && { estimated: true }),
    ...(forecast !== null && { forecast: JSON.parse(forecast) }),
  } as unknown as Day;
}

/** Such as "sst high 2026-01-15". */
export function dayName({ layerId, variant, dataDate }: SeriesDay): string {
  return [layerId, variant, dataDate].filter(Boolean).join(" ");
}

export function hasSoundFile(data: DataFolder, { checksum }: { checksum: string }): boolean {
  return isSound(gridPath(data, checksum), checksum);
}

/** Newest first, whatever has become of their files. */
export function recordedDays({ database }: DataFolder, series: Series): ObservedDay[] {
  return database
    .prepare<string[], Row<ObservedDay>>(
      "SELECT * FROM observedDays WHERE layerId = ? AND variant = ? ORDER BY dataDate DESC",
    )
    .all(series.layerId, series.variant)
    .map(fromRow<ObservedDay>);
}

/** Newest first. A day whose file is damaged or gone is left out, so that it is fetched again. */
export function storedDays(data: DataFolder, series: Series): ObservedDay[] {
  return recordedDays(data, series).filter((day) => hasSoundFile(data, day));
}

export function replaceStoredDays(
  { database }: DataFolder,
  { layerId, variant }: Series,
  days: ObservedDay[],
): void {
  database
    .prepare("DELETE FROM observedDays WHERE layerId = ? AND variant = ?")
    .run(layerId, variant);
  const insert = database.prepare(
    `INSERT INTO observedDays VALUES (:checksum, :layerId, :variant, :dataDate, :source,
       :updateHours, :simulated, :estimated, :forecast, :seaShare)`,
  );
  const reinstate = database.prepare(
    "DELETE FROM withdrawnDays WHERE layerId = ? AND variant = ? AND dataDate IS ?",
  );
  for (const day of days) {
    insert.run(toRow(day));
    reinstate.run(layerId, variant, day.dataDate);
  }
}

/** The days that were taken back and not ingested since, the latest withdrawal first. */
export function withdrawnDays({ database }: DataFolder): WithdrawnDay[] {
  return database
    .prepare<[], WithdrawnDay>("SELECT * FROM withdrawnDays ORDER BY withdrawnAt DESC")
    .all();
}

export function recordWithdrawal({ database }: DataFolder, day: GridInfo): void {
  database
    .prepare("INSERT INTO withdrawnDays VALUES (?, ?, ?, ?, ?)")
    .run(day.layerId, day.variant, day.dataDate, day.forecast?.runAt ?? null, Date.now());
}

export function isWithdrawn(data: DataFolder, day: GridInfo): boolean {
  return withdrawnDays(data).some(
    (other) => dayName(other) === dayName(day) && (day.forecast?.runAt ?? 0) <= (other.runAt ?? 0),
  );
}

/** How many days before `day` the other was. Relief has no date, so any two are of one day. */
export function ageOn(day: SeriesDay, other: SeriesDay): number {
  return day.dataDate && other.dataDate ? daysBetween(other.dataDate, day.dataDate) : 0;
}

/** Whether a day's grid may show the other's cells. */
export function drawsOn(day: SeriesDay, other: SeriesDay): boolean {
  const age = ageOn(day, other);
  return age >= 0 && age <= LAYERS[day.layerId].cloudFillDays;
}

/**
 * The newest dates and what fills their clouds, newest first. An arrival replaces its date. Of a
 * forecast only the newest run is kept.
 */
export function daysToKeep(stored: ObservedDay[], arrivals: ObservedDay[]): ObservedDay[] {
  const runs = [...arrivals, ...stored].filter(({ forecast }) => forecast);
  if (runs.length > 0)
    return runs.sort((a, b) => b.forecast!.runAt - a.forecast!.runAt).slice(0, 1);

  const unrevised = stored.filter((day) => arrivals.every((arrival) => ageOn(day, arrival) !== 0));
  const days = [...unrevised, ...arrivals].sort((a, b) => ageOn(b, a));
  const newest = days.slice(0, HISTORY_DAYS);
  return days.filter((day) => newest.some((kept) => drawsOn(kept, day)));
}
