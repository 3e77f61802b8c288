import { openGrid } from "@/ocean/grid/reader";
import type { GridInfo } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";

export const BANK = { id: "bank", name: "Bank A", note: "", lat: 5, lon: -93 };

const geometry = { west: -94, north: 6, cellWidth: 2, cellHeight: 2, width: 1, height: 1 };
const USUAL = { dataDate: "2026-01-15", source: "Test", updateHours: 48, simulated: false };

/** One cell of water around the bank, seen `age` days before the grid's date. */
export function evenSea(
  celsius: number,
  { age = 0, ...changes }: Partial<GridInfo> & { age?: number } = {},
) {
  const info: GridInfo = { layerId: "sst", variant: "standard", ...USUAL, ...changes };
  return openGrid(
    encodeGrid(info, { geometry, bands: [Float32Array.of(celsius)], ages: Uint8Array.of(age) }),
  );
}
