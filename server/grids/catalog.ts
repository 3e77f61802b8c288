import { createHash } from "node:crypto";
import {
  SEA_LAYER_IDS,
  type Catalog,
  type LayerId,
  type PublishedGrid,
  type Variant,
} from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { withdrawnDays } from "./days";
import { gridPath } from "./files";
import { currentGrids, type GridFile } from "./published";
import { bundledRelief, RELIEF_PATH } from "./relief";

type EarlierGrid = NonNullable<PublishedGrid["history"]>[number];

/** By default, the reply to `GET /layers`. */
export function listLayers(
  data: DataFolder,
  layerIds: readonly LayerId[] = SEA_LAYER_IDS,
  { highHistory = false } = {},
): Catalog {
  const files = [...currentGrids(data), bundledRelief()];
  const takenBack = withdrawnDays(data);
  return layerIds.map((layerId) => {
    const { id, name, unit, min, max, palette, updateHours, history } = LAYERS[layerId];
    const daysOf = (variant: Variant): PublishedGrid[] =>
      files.filter((file) => file.layerId === id && file.variant === variant).map(toListing);
    const [standard, high] = [daysOf("standard"), daysOf("high")];
    if (highHistory && high[0]) high[0].history = high.slice(1).map(toEarlier);
    const withdrawn = takenBack
      .filter((day) => day.layerId === id)
      .map(({ variant, dataDate }) => ({ variant, dataDate }));
    return {
      ...{ id, name, unit, min, max, palette, updateHours },
      grids: [standard[0], high[0]].filter(Boolean),
      ...(history && { history: standard.slice(1).map(toEarlier) }),
      ...(withdrawn.length > 0 && { withdrawn }),
    };
  });
}

/** Changes whenever a list of layers does, for any area. */
export function catalogTag(data: DataFolder): string {
  const facts = [currentGrids(data), withdrawnDays(data), bundledRelief().checksum];
  return createHash("sha256").update(JSON.stringify(facts)).digest("base64url").slice(0, 8);
}

/** Where a served grid's file is. */
export function pathOf(data: DataFolder, checksum: string): string {
  return checksum === bundledRelief().checksum ? RELIEF_PATH : gridPath(data, checksum);
}

function toListing(file: GridFile): PublishedGrid {
  const { variant, dataDate, resolutionDeg, bytes, checksum, updateHours, source, simulated } =
    file;
  const url = `/layers/${file.layerId}/grids/${checksum}`;
  return {
    ...{ variant, dataDate, resolutionDeg, bytes, checksum, url, updateHours, source, simulated },
    ...(file.forecast && { runAt: new Date(file.forecast.runAt).toISOString() }),
  };
}

function toEarlier({ dataDate, bytes, checksum, url }: PublishedGrid): EarlierGrid {
  return { dataDate: dataDate!, bytes, checksum, url };
}
