import type { LayerId, Variant } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { openDataFolder } from "@server/dataFolder";
import { dayName } from "@server/grids/days";
import type { Publication } from "@server/grids/publish";
import { ingestInJob } from "@server/ingest/job";
import { messageOf } from "@server/messageOf";
import { kilobytes, percent, utcMinute } from "./print";

type IngestFlags = {
  layer: LayerId;
  variant?: Variant;
  variable?: string[];
  date?: CalendarDate;
  estimated?: boolean;
  data: string;
};

/** A bad file is reported, and does not hold back the others. */
export async function ingest(files: string[], flags: IngestFlags): Promise<void> {
  const { layer: layerId, variant, variable: variables, date, estimated } = flags;
  const data = openDataFolder(flags.data);
  for (const file of files) {
    try {
      const publication = await ingestInJob(data, file, {
        layerId,
        variant,
        variables,
        date,
        estimated,
      });
      const isDateUnused = date && publication.dataDate && publication.dataDate !== date;
      const note = isDateUnused ? " (the file has its own date, so --date was not used)" : "";
      console.log(`${file}: ${describe(publication)}${note}`);
    } catch (error) {
      console.error(`error: ${file}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}

function describe(publication: Publication): string {
  const { outcome, layerId, forecast, bytes, seaShare } = publication;
  const grid = forecast ? `${layerId} run of ${utcMinute(forecast.runAt)}` : dayName(publication);
  if (outcome === "unchanged") return `${grid} is unchanged`;
  if (outcome === "outdated") return `${grid} is older than the published grids, which stay`;
  if (bytes === 0) return `${grid} filled cloud gaps in later grids`;
  const steps = forecast
    ? `, ${forecast.steps.length} steps to ${utcMinute(forecast.steps.at(-1)!)}`
    : "";
  return `published ${grid}${steps}, ${kilobytes(bytes)}, ${percent(seaShare)} of the sea`;
}
