import { SEA_LAYER_IDS, VARIANTS, type Catalog, type PublishedGrid } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { hasHistory } from "./days";
import { gridPath } from "./files";
import { currentGrids, type GridFile } from "./published";
import { bundledRelief, RELIEF_PATH } from "./relief";

/** The reply to `GET /layers`. */
export function listLayers(data: DataFolder): Catalog {
  const files = [...currentGrids(data), bundledRelief()];
  return SEA_LAYER_IDS.map((layerId) => {
    const { id, name, unit, min, max, palette, updateHours } = LAYERS[layerId];
    const own = files.filter((file) => file.layerId === layerId).map(toListing);
    const grids = VARIANTS.flatMap((variant) => own.find((grid) => grid.variant === variant) ?? []);
    const product = { id, name, unit, min, max, palette, updateHours, grids };
    if (!hasHistory({ layerId, variant: "standard" })) return product;

    const history = own
      .filter((grid) => grid.variant === "standard" && !grids.includes(grid))
      .map(({ dataDate, bytes, checksum, url }) => ({ dataDate: dataDate!, bytes, checksum, url }));
    return { ...product, history };
  });
}

/** Where a served grid's file is. */
export function pathOf(data: DataFolder, checksum: string): string {
  return checksum === bundledRelief().checksum ? RELIEF_PATH : gridPath(data, checksum);
}

function toListing(file: GridFile): PublishedGrid {
  const { variant, dataDate, resolutionDeg, bytes, checksum, updateHours, source, simulated } =
    file;
  const url = `/layers/${file.layerId}/grids/${checksum}`;
  return { variant, dataDate, resolutionDeg, bytes, checksum, url, updateHours, source, simulated };
}
