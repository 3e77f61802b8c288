import type { SeaLayerId, Variant } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { openDataFolder } from "@server/dataFolder";
import type { Publication } from "@server/grids/publish";
import { ingestFile } from "@server/ingest/ingestFile";
import { messageOf } from "@server/messageOf";

type IngestFlags = {
  layer: SeaLayerId;
  variant: Variant;
  variable?: string[];
  date?: CalendarDate;
  data: string;
};

/** A bad file is reported, and does not hold back the others. */
export async function ingest(files: string[], flags: IngestFlags): Promise<void> {
  const { layer: layerId, variant, variable: variables, date } = flags;
  const data = openDataFolder(flags.data);
  for (const file of files) {
    try {
      const publication = await ingestFile(data, file, { layerId, variant, variables, date });
      console.log(`${file}: ${describe(publication, flags)}`);
    } catch (error) {
      console.error(`error: ${file}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}

function describe(publication: Publication, { layer, variant, date }: IngestFlags): string {
  const { dataDate } = publication;
  const result = describeOutcome(publication, [layer, variant, dataDate].filter(Boolean).join(" "));
  const isDateUnused = date && dataDate && dataDate !== date;
  return isDateUnused ? `${result} (the file has its own date, so --date was not used)` : result;
}

function describeOutcome({ outcome, bytes, seaShare }: Publication, grid: string): string {
  if (outcome === "unchanged") return `${grid} is unchanged`;
  if (outcome === "outdated") return `${grid} is older than the published grids, which stay`;
  if (bytes === 0) return `${grid} filled cloud gaps in the latest grid`;
  const percent = Number((seaShare * 100).toPrecision(2));
  return `published ${grid}, ${Math.ceil(bytes / 1000)} kB, ${percent}% of the sea`;
}
