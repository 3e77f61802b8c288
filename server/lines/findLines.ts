import type { LayerId } from "@/ocean/api/layers";
import type { Field, GridLines } from "@/ocean/grid/types";
import { hasBreaks, LAYERS } from "@/ocean/layers";
import { findBreaks } from "./breaks";
import { findDepthLines } from "./depthLines";

/** The lines that ship in a layer's grid file. */
export function findLines(layerId: LayerId, field: Field): GridLines {
  if (LAYERS[layerId].lines === "depthLines") return { depthLines: findDepthLines(field) };
  if (hasBreaks(layerId)) return { breaks: findBreaks(layerId, field) };
  return {};
}
