import { createHash } from "node:crypto";
import { GRID_KEYS, layerOf, variantOf } from "@/downloads/keys";
import { SEA_LAYER_IDS } from "@/ocean/api/layers";
import { shiftDate } from "@/ocean/calendar";
import { encodeGrid } from "@/ocean/grid/writer";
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
export function makeGrid(key, { age = 0, side = 8, simulated = false, revision = 0 } = {}) {
  const layerId = layerOf(key);
  const cell = 20 / side;
  let seed = 1;
  const noise = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const band = Float32Array.from({ length: side * side }, () => 15 + 15 * noise());
  const info = {
    layerId,
    variant: variantOf(key),
    dataDate: key === "bathy" ? null : daysAgo(age),
    source: [key, age, side, simulated, revision].join(" "),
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
    bands: layerId === "currents" ? [band, band] : [band],
  };
  return listed(encodeGrid(info, field), { ...info, key, resolutionDeg: cell });
}

/** Makes these the server's grids. Of each key the first is the latest, and the rest its history. */
export function publish(...grids) {
  grids.forEach(({ url, file }) => network.files.set(url, file));
  const entries = grids.map(({ file, ...entry }) => entry);
  const catalog = SEA_LAYER_IDS.map((id) => ({
    ...{ id, name: id, unit: "", min: 0, max: 1, palette: "", updateHours: 24 },
    grids: GRID_KEYS.filter((key) => layerOf(key) === id).flatMap(
      (key) => entries.find((entry) => entry.key === key) ?? [],
    ),
    history: entries.filter((entry) => entry.key === id && entry.dataDate).slice(1),
  }));
  network.files.set("/layers", new TextEncoder().encode(JSON.stringify(catalog)));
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
