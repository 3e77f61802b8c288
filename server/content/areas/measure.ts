import { waterRuns } from "@/ocean/land";
import { intersect, REGION } from "@/ocean/region";
import { boundsOf, DEGREE_M, polygonsOf, signedArea, type Ring } from "./outline";

const PARALLELS = 48;
const SAMPLES_ACROSS = 256;

function squareKm(squareDegrees: number, lat: number): number {
  return squareDegrees * (DEGREE_M / 1000) ** 2 * Math.cos((lat * Math.PI) / 180);
}

/** How many degrees of a parallel lie inside the polygon, inside the region and at sea. */
function seaAlong(polygon: Ring[], lat: number): number {
  const crossings: number[] = [];
  for (const ring of polygon) {
    for (let end = 1; end < ring.length; end++) {
      const a = ring[end - 1];
      const b = ring[end];
      if (a[1] > lat === b[1] > lat) continue;
      crossings.push(a[0] + ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1]));
    }
  }
  crossings.sort((a, b) => a - b);

  let degrees = 0;
  for (let entry = 0; entry < crossings.length; entry += 2) {
    const west = Math.max(crossings[entry], REGION.west);
    const cellWidth = (Math.min(crossings[entry + 1], REGION.east) - west) / SAMPLES_ACROSS;
    if (cellWidth <= 0) continue;
    for (const { start, end } of waterRuns({ west, cellWidth, width: SAMPLES_ACROSS }, lat)) {
      degrees += (end - start) * cellWidth;
    }
  }
  return degrees;
}

/** The size of tidy polygons, and of their part at sea by the app's own coast. */
export function measureArea(polygons: Ring[][]): { km2: number; seaKm2: number } {
  const km2 = polygons
    .flat()
    .reduce((sum, ring) => sum + squareKm(signedArea(ring), ring[0][1]), 0);
  let seaKm2 = 0;
  for (const polygon of polygons) {
    const box = intersect(boundsOf(polygon[0]), REGION);
    if (!box) continue;
    const step = (box.north - box.south) / PARALLELS;
    for (let lat = box.south + step / 2; lat < box.north; lat += step) {
      seaKm2 += squareKm(seaAlong(polygon, lat) * step, lat);
    }
  }
  return { km2, seaKm2: Math.min(seaKm2, km2) };
}

export function hasSea(areaGeoJson: string): boolean {
  return measureArea(polygonsOf(areaGeoJson)).seaKm2 > 0;
}
