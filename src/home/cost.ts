import {
  followsHome,
  GRID_KEYS,
  HOME_KEYS,
  isForecast,
  layerOf,
  type GridKey,
} from "@/downloads/keys";
import { missingFiles, offeredGrid } from "@/downloads/offers";
import { totalBytes } from "@/downloads/records";
import type { DownloadSnapshot } from "@/downloads/snapshot";
import { writeArea } from "@/ocean/cuts";
import { waterRuns } from "@/ocean/land";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import { intersect, REGION, type Bounds } from "@/ocean/region";

/** In bytes. */
export type Cost = { first: number; monthly: number };

const DAYS_A_MONTH = 30;
const SAMPLE_DEG = 0.25;

let seaOfRegion: number | undefined;

function seaSamples(area: Bounds): number {
  const { west, south, east, north } = intersect(area, REGION) ?? REGION;
  const columns = { west, cellWidth: SAMPLE_DEG, width: (east - west) / SAMPLE_DEG };
  let count = 0;
  for (let lat = south + SAMPLE_DEG / 2; lat < north; lat += SAMPLE_DEG) {
    for (const { start, end } of waterRuns(columns, lat)) count += end - start;
  }
  return count;
}

/**
 * Scales the sizes that the server last listed by the sea in the area, so choosing needs no signal
 * and tells the server nothing. Null until a server has answered.
 */
export function estimateCost(snapshot: DownloadSnapshot, area: Bounds): Cost | null {
  if (!snapshot.catalog) return null;
  const seaShare = seaSamples(area) / (seaOfRegion ??= seaSamples(REGION));

  function costOf(key: GridKey): Cost {
    const offered = offeredGrid(snapshot, key);
    if (!offered || offered.checksum === snapshot.bundled[key]?.checksum)
      return { first: 0, monthly: 0 };

    const { dated, history } = LAYERS[layerOf(key)];
    const filesADay = isForecast(key)
      ? Math.max(1, 24 / (offered.updateHours || 24))
      : Number(dated);
    const filesAMonth = filesADay * DAYS_A_MONTH;
    const isListed = !followsHome(key) || writeArea(area) === snapshot.catalogArea;
    const bytes = isListed ? offered.bytes : seaShare * (offered.wholeBytes ?? offered.bytes);
    const first = isListed
      ? totalBytes(missingFiles(snapshot, key))
      : bytes * (history ? HISTORY_DAYS : 1);
    return { first, monthly: bytes * filesAMonth };
  }

  return GRID_KEYS.filter((key) => HOME_KEYS.includes(key) || snapshot.records[key].wanted)
    .map(costOf)
    .reduce((a, b) => ({ first: a.first + b.first, monthly: a.monthly + b.monthly }));
}
