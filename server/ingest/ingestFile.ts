import type { ForecastId, LayerId, SeaLayerId, Variant } from "@/ocean/api/layers";
import { HOUR_MS, utcDate, type CalendarDate } from "@/ocean/calendar";
import type { Geometry, GridInfo } from "@/ocean/grid/types";
import { isForecast, LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import {
  publishArrivals,
  toArrival,
  toPublication,
  type Arrival,
  type Publication,
  type PublishOptions,
} from "@server/grids/publish";
import { resolutionOf } from "@server/grids/published";
import type { FileDay } from "./dates";
import type { Dataset } from "./netcdf/dataset";
import { withDataset, type ReadingListener } from "./netcdf/open";
import { EmptyStep, skipEmpty } from "./possible";
import { creditOf } from "./product";
import { findLayer } from "./readFields";
import { readForecast } from "./readForecast";

/** Between the sharp products, of up to 2 km, and the 4 km ones. */
const LARGEST_HIGH_CELL_DEG = 0.03;

export type IngestOptions = PublishOptions & {
  layerId: LayerId;
  /** By default, what the size of the file's cells suggests. */
  variant?: Variant;
  variables?: string[];
  /** For a file that has no date of its own. */
  date?: CalendarDate;
  /** The credit that the app shows. By default, the file's institution and title. */
  source?: string;
  updateHours?: number;
  /** Whether the product is gap-filled. By default, what the file says of itself. */
  estimated?: boolean;
  /** A file whose day is earlier than this is "outdated", and nothing of it is stored. */
  notBefore?: CalendarDate;
};

/** What a file gave, newest first. A feed's blank file gives only the day that it is of. */
type Contents = Arrival[] | { blank: GridInfo };

/** Publishes a NetCDF file. A refused one throws an error that says why, and changes nothing. */
export async function ingestFile(
  data: DataFolder,
  path: string,
  options: IngestOptions,
  onReading?: ReadingListener,
): Promise<Publication> {
  const { layerId, variant, notBefore } = options;
  if (variant && !LAYERS[layerId].variants.includes(variant)) {
    throw new Error(`${layerId} has no high variant: only sst and chl do`);
  }
  const read = (dataset: Dataset): Contents =>
    isForecast(layerId) ? readRun(dataset, layerId, options) : readDays(dataset, layerId, options);
  const contents = await withDataset(path, read, onReading);
  if ("blank" in contents) return toPublication("blank", contents.blank);

  const [{ day }] = contents;
  if (day.dataDate && notBefore && day.dataDate < notBefore) return toPublication("outdated", day);
  return publishArrivals(data, contents, options);
}

function describe(dataset: Dataset, options: IngestOptions): Omit<GridInfo, "dataDate"> {
  const {
    layerId,
    source = creditOf(dataset),
    updateHours = LAYERS[layerId].updateHours,
  } = options;
  return { layerId, variant: "standard", source, updateHours, simulated: false };
}

function readRun(dataset: Dataset, layerId: ForecastId, options: IngestOptions): Contents {
  const { runAt, readSteps } = readForecast(dataset, layerId, options.variables);
  const info = { ...describe(dataset, options), dataDate: utcDate(runAt) };
  return unlessBlank(options, { ...info, forecast: { runAt, steps: [] } }, () => {
    const steps = readSteps();
    const forecast = { runAt, steps: steps.map(({ time }) => time) };
    const fields = steps.map(({ field }) => field);
    return [toArrival({ ...info, forecast }, fields)];
  });
}

function readDays(dataset: Dataset, layerId: SeaLayerId, options: IngestOptions): Contents {
  const layer = findLayer(dataset, { layerId, variables: options.variables });
  const common = describe(dataset, options);
  const infoOf = (day: FileDay): GridInfo => ({
    ...common,
    variant: options.variant ?? variantFor(layerId, layer.geometry),
    dataDate: day.dataDate,
    updateHours: countedFromRun(common.updateHours, day),
    estimated: options.estimated ?? layer.estimated,
  });

  const days = layer.days(options.date);
  return unlessBlank(options, infoOf(days[0]), () =>
    skipEmpty(days, (day) => toArrival(infoOf(day), layer.readStep(day.step))),
  );
}

function unlessBlank(
  { fromFeed }: IngestOptions,
  blank: GridInfo,
  read: () => Arrival[],
): Contents {
  try {
    return read();
  } catch (error) {
    if (fromFeed && error instanceof EmptyStep && error.isBlank) return { blank };
    throw error;
  }
}

function variantFor(layerId: LayerId, geometry: Geometry): Variant {
  const isSharp = resolutionOf(geometry) <= LARGEST_HIGH_CELL_DEG;
  return isSharp && LAYERS[layerId].variants.includes("high") ? "high" : "standard";
}

/**
 * A model that has stopped goes on giving today's step of its last run. Every app takes a grid as
 * stale two periods after its date, so this shortens the period until that is two after the run.
 */
function countedFromRun(updateHours: number, { dataDate, runAt }: FileDay): number {
  if (!dataDate || !runAt) return updateHours;
  const leadHours = Math.max(0, Date.parse(dataDate) - runAt) / HOUR_MS;
  return Math.max(0, updateHours - leadHours / 2);
}
