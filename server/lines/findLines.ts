import type { LayerId } from "@/ocean/api/layers";
import type { Field, GridLines } from "@/ocean/grid/types";
import { findBreaks } from "./breaks";
import { findDepthLines } from "./depthLines";

/** The lines that ship in a layer's grid file. */
export function findLines(layerId: LayerId, field: Field): GridLines {
  if (layerId === "bathy") return { depthLines: findDepthLines(field) };
  if (layerId === "sst" || layerId === "chl") return { breaks: findBreaks(layerId, field) };
  return {};
}
