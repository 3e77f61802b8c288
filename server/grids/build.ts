import { LRUCache } from "lru-cache";
import { createHash } from "node:crypto";
import { decodeField, stepOf } from "@/ocean/grid/reader";
import type { Field, GridInfo } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { findLines } from "@server/lines/findLines";
import { fillGaps } from "./clouds";
import { ageOn, drawsOn, type ObservedDay, type SeriesDay } from "./days";
import { openStored, storeFile } from "./files";
import { resolutionOf, type BuiltGrid } from "./published";
import { seaShareOf } from "./seaShare";

/** Each day fills the clouds of several others. This holds a week of them at 1 km. */
const DECODED_BYTES = 128 * 1024 * 1024;

/** What a grid says of its source. It can change while the values stay. */
export type Labels = Pick<GridInfo, "source" | "updateHours" | "estimated">;

export function hasLabels(grid: Labels, { source, updateHours, estimated }: Labels): boolean {
  return (
    grid.source === source && grid.updateHours === updateHours && !grid.estimated === !estimated
  );
}

/**
 * The files that phones get for a series' `days`, which are newest first. Grids from `before` are
 * used again unless they draw on a `changed` day. Nothing is read but the stored days, so the
 * order in which those arrived cannot matter.
 */
export function buildGrids(
  data: DataFolder,
  days: ObservedDay[],
  before: BuiltGrid[],
  changed: SeriesDay[],
): BuiltGrid[] {
  const decoded = new LRUCache<ObservedDay, Field>({
    maxSize: DECODED_BYTES,
    sizeCalculation: ({ bands }) => bands[0].byteLength,
    memoMethod: (day) => decodeField(openStored(data, day)),
  });
  const filled = (day: ObservedDay): Field[] => {
    const fields = decoded.has(day) ? [decoded.memo(day)] : readFields(data, day);
    // It is about to be filled, and the grids still to come are of earlier days.
    decoded.delete(day);
    for (const other of days) {
      if (other !== day && drawsOn(day, other))
        fillGaps(fields[0], decoded.memo(other), ageOn(day, other));
    }
    return fields;
  };

  return days
    .filter(({ layerId }, index) => index < (LAYERS[layerId].history ? HISTORY_DAYS : 1))
    .map((day) => {
      const previous = before.find(
        (grid) => grid.dataDate === day.dataDate && hasLabels(grid, day),
      );
      const isAffected = changed.some((other) => drawsOn(day, other));
      return previous?.fingerprint && !isAffected
        ? previous
        : buildGrid(data, day, filled(day), previous);
    });
}

function buildGrid(
  data: DataFolder,
  day: ObservedDay,
  fields: Field[],
  previous?: BuiltGrid,
): BuiltGrid {
  const [field] = fields;
  const fingerprint = fingerprintOf(day, field);
  if (previous?.fingerprint === fingerprint) return previous;

  const file = encodeGrid(day, fields, findLines(day.layerId, field));
  return {
    ...day,
    checksum: storeFile(data, file),
    bytes: file.length,
    resolutionDeg: resolutionOf(field.geometry),
    seaShare: seaShareOf(field),
    fingerprint,
  };
}

function fingerprintOf({ checksum }: ObservedDay, { bands, ages }: Field): string {
  if (!ages) return checksum;
  return createHash("sha256").update(checksum).update(bands[0]).update(ages).digest("hex");
}

/** A stored day's file. It has no labels, so that equal values have one checksum. */
export function encodeDay(info: GridInfo, fields: Field[]): Uint8Array {
  return encodeGrid({ ...info, source: "", updateHours: 0, estimated: false }, fields);
}

/** Writes a stored day's file again, from the cells of its grid that are of the grid's own date. */
export function restoreDay(data: DataFolder, grid: BuiltGrid): void {
  const fields = readFields(data, grid).map(({ geometry, bands, ages }) => ({
    geometry,
    bands: bands.map((band) => band.map((value, cell) => (ages?.[cell] ? NaN : value))),
  }));
  storeFile(data, encodeDay(grid, fields));
}

/** A day's field, or one for each step of a forecast. */
function readFields(data: DataFolder, day: ObservedDay): Field[] {
  const grid = openStored(data, day);
  return (day.forecast?.steps.map((_, step) => stepOf(grid, step)) ?? [grid]).map(decodeField);
}
