import { z } from "zod";
import type { Catalog, LayerId } from "@/ocean/api/layers";
import { comesCut, inWholeDegrees, readArea, writeArea } from "@/ocean/cuts";
import { encloses, REGION } from "@/ocean/region";
import type { DataFolder } from "@server/dataFolder";
import { listLayers } from "@server/grids/catalog";
import { bundledRelief } from "@server/grids/relief";
import type { Cut } from "./cut";

const LARGEST_AREA = inWholeDegrees(REGION);

function isArea(text: string): boolean {
  const area = readArea(text);
  const isBox = /^-?\d+(,-?\d+){3}$/.test(text) && area.west < area.east && area.south < area.north;
  return isBox && encloses(LARGEST_AREA, area);
}

/** Each area has one spelling, so that phones share its cuts. */
export const areaSchema = z
  .string()
  .refine(
    isArea,
    `must be west,south,east,north in whole degrees, within ${writeArea(LARGEST_AREA)}`,
  )
  .transform((text) => writeArea(readArea(text)));

/** The layers with their large grids cut to the area, and each high grid's earlier days. */
export async function listArea(
  data: DataFolder,
  layerIds: readonly LayerId[],
  area: string,
  cut: (sources: string[]) => Promise<Cut[]>,
): Promise<Catalog> {
  const catalog = listLayers(data, layerIds, { highHistory: true });
  if (encloses(readArea(area), REGION)) return catalog;

  const large = catalog
    .flatMap(({ id, grids }) => grids.filter(({ variant }) => comesCut(id, variant)))
    .filter(({ checksum }) => checksum !== bundledRelief().checksum);
  for (const grid of large) grid.wholeBytes = grid.bytes;
  const files = large.flatMap((grid) => [grid, ...(grid.history ?? [])]);
  const cuts = await cut(files.map(({ checksum }) => checksum));
  cuts.forEach(({ source, checksum, bytes }, at) => {
    // The address says how to make the cut again, so it outlives the copy on disk.
    const url = files[at].url.replace(source, `${checksum}?of=${source}&area=${area}`);
    Object.assign(files[at], { checksum, bytes, url, area });
  });
  return catalog;
}
