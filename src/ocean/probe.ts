import type { LayerId, Variant } from "./api/layers";
import type { CalendarDate } from "./calendar";
import type { Grid } from "./grid/reader";
import { isLand } from "./land";
import { contains, REGION, type Position } from "./region";
import { sampleGrid } from "./sample";

export type Reading = {
  layerId: LayerId;
  variant: Variant;
  /** The day that the cell was seen or, with no data, the grid's date. */
  dataDate: CalendarDate | null;
  value: number | null;
  u: number | null;
  v: number | null;
};

export type Probe = { place: "sea" | "land" | "outside"; readings: Reading[] };

/** One reading for each grid, in order. On land and outside the region none has a value. */
export function probeGrids(grids: readonly Grid[], position: Position): Probe {
  const place = placeOf(position);
  const readings = grids.map((grid) => {
    const { layerId, variant, dataDate } = grid.info;
    const sample = place === "sea" ? sampleGrid(grid, position) : null;
    return { layerId, variant, dataDate, value: null, u: null, v: null, ...sample };
  });
  return { place, readings };
}

export function placeOf(position: Position): Probe["place"] {
  if (!contains(REGION, position)) return "outside";
  return isLand(position) ? "land" : "sea";
}
