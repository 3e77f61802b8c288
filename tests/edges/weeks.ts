import { findBestEdges } from "@/edges/bestEdges";
import { shiftDate } from "@/ocean/calendar";
import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { finish } from "@/ocean/work";
import { fillGaps } from "@server/grids/clouds";
import { findLines } from "@server/lines/findLines";

export const LAST_DAY = "2026-01-15";

/** The grids that the server makes of these daily fields, which come newest first. */
export function daysOf(layerId, fields) {
  return fields.map((seen, daysAgo) => {
    const field = { ...seen, bands: [seen.bands[0].slice()] };
    fields
      .slice(daysAgo + 1, daysAgo + 4)
      .forEach((earlier, at) => fillGaps(field, earlier, at + 1));
    const dataDate = shiftDate(LAST_DAY, -daysAgo);
    const info = { layerId, dataDate, source: "Test", updateHours: 48, simulated: false };
    return openGrid(encodeGrid({ ...info, variant: "high" }, field, findLines(layerId, field)));
  });
}

export function edgesIn(open, origin, reachNmi) {
  return finish(findBestEdges(open, origin, reachNmi));
}
