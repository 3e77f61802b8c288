import type { DataFolder } from "@server/dataFolder";
import { dayName, hasSoundFile, type Series, type SeriesDay } from "./days";

/** The days whose grid or stored file is cut short, changed or gone. */
export function damagedGrids(data: DataFolder): SeriesDay[] {
  const files = data.database.prepare<[], SeriesDay & { checksum: string }>(
    `SELECT checksum, layerId, variant, dataDate FROM observedDays UNION
     SELECT checksum, layerId, variant, dataDate FROM publishedGrids WHERE supersededAt IS NULL
     ORDER BY dataDate DESC`,
  );
  const unsound = files.all().flatMap((file) => (hasSoundFile(data, file) ? [] : file.checksum));
  // Read again, since another process may have replaced a day and removed its file meanwhile.
  const days = files
    .all()
    .flatMap(({ checksum, ...day }) => (unsound.includes(checksum) ? day : []));
  return [...new Map(days.map((day) => [dayName(day), day])).values()];
}

/** The damaged days, and those that a migration wants built again. */
export function gridsToMend(data: DataFolder): SeriesDay[] {
  const outdated = data.database.prepare<[], SeriesDay>(
    `SELECT layerId, variant, dataDate FROM publishedGrids
     WHERE supersededAt IS NULL AND fingerprint = ''`,
  );
  return [...damagedGrids(data), ...outdated.all()];
}

/**
 * Gives the days of one credit other labels, and leaves their grids for mending to build again.
 * `updateHours` moves by a difference, since a model's days have it shortened by their run's age.
 */
export function relabelDays(
  { database }: DataFolder,
  days: Series & { source: string },
  edit: { credit: string; addedHours: number; estimated?: boolean },
): void {
  const estimated = edit.estimated === undefined ? null : Number(edit.estimated);
  const theirs = "layerId = :layerId AND variant = :variant AND source = :source";
  const statements = [
    `UPDATE observedDays SET source = :credit, updateHours = max(0, updateHours + :addedHours),
       estimated = ifnull(:estimated, estimated) WHERE ${theirs}`,
    `UPDATE publishedGrids SET fingerprint = '' WHERE ${theirs}`,
  ];
  for (const sql of statements) database.prepare(sql).run({ ...days, ...edit, estimated });
}
