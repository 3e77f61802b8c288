import { daysBetween } from "@/ocean/calendar";
import type { GridInfo } from "@/ocean/grid/types";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";

export type Series = Pick<GridInfo, "layerId" | "variant">;

/** A day as it arrived. Its checksum depends on its date and values, and not on its source. */
export type ObservedDay = GridInfo & { checksum: string };

/** Newest first. */
export function storedDays({ database }: DataFolder, { layerId, variant }: Series): ObservedDay[] {
  return database
    .prepare<string[], ObservedDay>(
      "SELECT * FROM observedDays WHERE layerId = ? AND variant = ? ORDER BY dataDate DESC",
    )
    .all(layerId, variant)
    .map((day) => ({ ...day, simulated: Boolean(day.simulated) }));
}

export function replaceStoredDays({ database }: DataFolder, days: ObservedDay[]): void {
  const [{ layerId, variant }] = days;
  database
    .prepare("DELETE FROM observedDays WHERE layerId = ? AND variant = ?")
    .run(layerId, variant);
  const insert = database.prepare(
    `INSERT INTO observedDays
     VALUES (:checksum, :layerId, :variant, :dataDate, :source, :updateHours, :simulated)`,
  );
  for (const day of days) insert.run({ ...day, simulated: Number(day.simulated) });
}

export function hasHistory({ layerId, variant }: Series): boolean {
  return variant === "standard" && LAYERS[layerId].history;
}

/** How many days before `day` the other was. Relief has no date, so any two are of one day. */
export function ageOn(day: GridInfo, other: GridInfo): number {
  return day.dataDate && other.dataDate ? daysBetween(other.dataDate, day.dataDate) : 0;
}

/** Whether a day's grid may show the other's cells. */
export function drawsOn(day: GridInfo, other: GridInfo): boolean {
  const age = ageOn(day, other);
  return age >= 0 && age <= LAYERS[day.layerId].cloudFillDays;
}

/** The newest dates and what fills their clouds, newest first. An arrival replaces its date. */
export function daysToKeep(stored: ObservedDay[], arrivals: ObservedDay[]): ObservedDay[] {
  const unrevised = stored.filter((day) => arrivals.every((arrival) => ageOn(day, arrival) !== 0));
  const days = [...unrevised, ...arrivals].sort((a, b) => ageOn(b, a));
  const newest = days.slice(0, HISTORY_DAYS);
  return days.filter((day) => newest.some((kept) => drawsOn(kept, day)));
}
