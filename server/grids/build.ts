import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { MAX_GRID_BYTES } from "@/ocean/api/layers";
import { decodeField, openGrid } from "@/ocean/grid/reader";
import type { Field } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";
import type { DataFolder } from "@server/dataFolder";
import { findLines } from "@server/lines/findLines";
import { fillGaps } from "./clouds";
import { ageOn, drawsOn, type ObservedDay } from "./days";
import { gridPath, storeFile } from "./files";
import { resolutionOf, type BuiltGrid } from "./published";

/**
 * Writes the file that phones get for one of `days`, which are newest first. It reads nothing
 * but those stored days, so the order in which they arrived cannot matter.
 */
export function buildGrid(
  data: DataFolder,
  day: ObservedDay,
  days: ObservedDay[],
  previous?: BuiltGrid,
): BuiltGrid {
  const field = readDay(data, day);
  for (const other of days) {
    if (other !== day && drawsOn(day, other))
      fillGaps(field, readDay(data, other), ageOn(day, other));
  }
  const fingerprint = fingerprintOf(day, field);
  if (previous?.fingerprint === fingerprint) return previous;

  const file = encodeGrid(day, field, findLines(day.layerId, field));
  if (file.length > MAX_GRID_BYTES) {
    throw new Error(`the grid is over the ${MAX_GRID_BYTES / 1024 ** 2} MB that phones accept`);
  }
  const resolutionDeg = resolutionOf(field.geometry);
  return {
    ...day,
    checksum: storeFile(data, file),
    bytes: file.length,
    resolutionDeg,
    fingerprint,
  };
}

function readDay(data: DataFolder, { checksum }: ObservedDay): Field {
  return decodeField(openGrid(readFileSync(gridPath(data, checksum))));
}

function fingerprintOf({ checksum }: ObservedDay, { bands, ages }: Field): string {
  if (!ages) return checksum;
  return createHash("sha256").update(checksum).update(bands[0]).update(ages).digest("hex");
}
