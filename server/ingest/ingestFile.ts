import type { Variant } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import {
  publishArrivals,
  toArrival,
  toPublication,
  type Arrival,
  type Publication,
  type PublishOptions,
} from "@server/grids/publish";
import { textOf, type Dataset } from "./netcdf/dataset";
import { withDataset, type ReadingListener } from "./netcdf/open";
import { EmptyStep } from "./possible";
import { findLayer, type LayerChoice } from "./readFields";

const LONGEST_CREDIT = 200;

export type IngestOptions = LayerChoice &
  PublishOptions & {
    estimated?: boolean;
    variant: Variant;
    /** For a file that has no date of its own. */
    date?: CalendarDate;
    /** The credit that the app shows. By default, the file's institution and title. */
    source?: string;
    updateHours?: number;
    /** A file whose day is earlier than this is "outdated", and nothing of it is stored. */
    notBefore?: CalendarDate;
  };

/** Publishes a NetCDF file. A refused one throws an error that says why, and changes nothing. */
export async function ingestFile(
  data: DataFolder,
  path: string,
  options: IngestOptions,
  onReading?: ReadingListener,
): Promise<Publication> {
  if (!LAYERS[options.layerId].variants.includes(options.variant)) {
    throw new Error(`${options.layerId} has no high variant: only sst and chl do`);
  }
  const arrivals = await withDataset(path, (dataset) => readArrivals(dataset, options), onReading);
  const [{ day }] = arrivals;
  if (day.dataDate && options.notBefore && day.dataDate < options.notBefore) {
    return toPublication("outdated", day);
  }
  return publishArrivals(data, arrivals, options);
}

function readArrivals(dataset: Dataset, options: IngestOptions): Arrival[] {
  const { layerId, variant, source = creditOf(dataset) } = options;
  const updateHours = options.updateHours ?? LAYERS[layerId].updateHours;
  const layer = findLayer(dataset, options);
  const arrivals: Arrival[] = [];
  let emptiness: EmptyStep | undefined;
  for (const { dataDate, step } of layer.days(options.date)) {
    try {
      const info = { layerId, variant, dataDate, source, updateHours, simulated: false };
      arrivals.push(toArrival(info, layer.readStep(step)));
    } catch (error) {
      if (!(error instanceof EmptyStep)) throw error;
      emptiness ??= error;
    }
  }
  if (arrivals.length === 0) throw emptiness;
  return arrivals;
}

export function creditOf(dataset: Dataset): string {
  const parts = ["institution", "title"].map((name) => textOf(dataset, name)).filter(Boolean);
  const credit = parts.join(": ") || "NetCDF";
  return credit.length > LONGEST_CREDIT ? `${credit.slice(0, LONGEST_CREDIT - 1)}…` : credit;
}
