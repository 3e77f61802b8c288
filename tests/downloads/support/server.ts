import { createHash } from "node:crypto";
import { GRID_KEYS, layerOf, variantOf } from "@/downloads/keys";
import { FORECAST_IDS, SEA_LAYER_IDS } from "@/ocean/api/layers";
import { shiftDate } from "@/ocean/calendar";
import { encodeGrid } from "@/ocean/grid/writer";
import { LAYERS } from "@/ocean/layers";
import { network, type Fault } from "@tests/support/faultyNetwork";

export const TODAY = "2027-01-07";
export const daysAgo = (days) => shiftDate(TODAY, -days);

/** Enough noisy cells a side for a file of four pieces. */
export const LARGE = 720;

export function listed(bytes, facts) {
  const checksum = createHash("sha256").update(bytes).digest("hex");
  const url = `/layers/${layerOf(facts.key)}/grids/${checksum}`;
  return { ...facts, file: bytes, bytes: bytes.length, checksum, url };
}

/** A real grid file with its catalog entry. Its `source` names it, so tests can tell which is held. */
export function makeGrid(
  key,
  { age = 0, side = 8, simulated = false, revision = 0, area = undefined } = {},
) {
  const layerId = layerOf(key);
  const cell = 20 / side;
  let seed = 1;
  const noise = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const band = Float32Array.from({ length: side * side }, () => 15 + 15 * noise());
  const info = {
    layerId,
    variant: variantOf(key),
    dataDate: key === "bathy" ? null : daysAgo(age),
    source: [key, age, side, simulated, revision, area].join(" "),
    updateHours: 24,
    simulated,
  };
  const field = {
    geometry: {
      west: -96,
      north: 20,
      cellWidth: cell,
      cellHeight: cell,
      width: side,
      height: side,
    },
    bands: LAYERS[layerId].bands.map(() => band),
  };
  return listed(encodeGrid(info, field), { ...info, key, area, resolutionDeg: cell });
}

/** Of each key the first is the latest, and the rest its history. */
function list(path, layerIds, grids) {
  grids.forEach(({ url, file }) => network.files.set(url, file));
  const entries = grids.map(({ file, ...entry }) => entry);
  const daysOf = (key) => entries.filter((entry) => entry.key === key && !entry.withdrawn);
  const catalog = layerIds.map((id) => ({
    ...{ id, name: id, unit: "", min: 0, max: 1, palette: "", updateHours: 24 },
    grids: GRID_KEYS.filter((key) => layerOf(key) === id).flatMap((key) => {
      const [latest, ...history] = daysOf(key);
      return latest?.variant === "high" && path.includes("?")
        ? { ...latest, history }
        : (latest ?? []);
    }),
    history: daysOf(id)
      .filter(({ dataDate }) => dataDate)
      .slice(1),
    withdrawn: entries.filter(({ key, withdrawn }) => withdrawn && layerOf(key) === id),
  }));
  network.files.set(path, new TextEncoder().encode(JSON.stringify(catalog)));
}

/** Makes these the grids of a server that, like release 0.1.0's, has only `/layers`. */
export const publish = (...grids) => list("/layers", SEA_LAYER_IDS, grids);

/** Makes these the grids and forecasts for an area, or for phones with none. */
export function publishFor(area, ...grids) {
  const query = area ? `?area=${area}` : "";
  list(`/layers${query}`, SEA_LAYER_IDS, grids);
  list(`/forecasts${query}`, FORECAST_IDS, grids);
}

const isGrid = ({ path }) => path.includes("/grids/");

export const gridRequests = () => network.requests.filter(isGrid);

/** The catalog keeps working. With no fault, so do the grids. */
export function breakGrids(fault: Fault | false) {
  network.fault = (request) => isGrid(request) && fault;
}

/** The grid URLs requested while the action ran. */
export async function fetchedBy(action) {
  network.requests = [];
  await action();
  return gridRequests().map(({ path }) => path);
}
