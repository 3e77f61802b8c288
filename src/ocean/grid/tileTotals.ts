import { landMask } from "../land";
import { clamp } from "../measures";
import { intersect, REGION } from "../region";
import { CODE_COUNT, fromCode, MISSING, toCode, type Cells } from "./cells";
import type { Header } from "./container";
import { boundsOf } from "./geometry";
import { centresWithin, levelsOf, sharedCells, tilesUnder, wholeOf, type CellRect } from "./levels";
import { groupsOf, TILE_TOTALS } from "./lines";
import type { Grid } from "./reader";
import { encodeVarints, VarintReader } from "./varints";

/**
 * A source tile's cells whose centres are at sea in the region. `codes` and `counts` are four
 * stand-ins for those with data, with the same count, extremes and mean.
 */
export type TileTotal = { sea: number; codes: number[]; counts: number[]; olderCounts: number[] };

/** A smaller grid is quickly counted cell by cell, and is spared the bytes. */
const FEWEST_CELLS = 600_000;

/** With these, a wide view's exact values need only the tiles along its edge. */
export function encodeTileTotals(
  { geometry, coding, oldestAge }: Pick<Header, "geometry" | "coding" | "oldestAge">,
  { bands, ages, width, height }: Cells,
): Uint8Array | null {
  const bounds = intersect(boundsOf(geometry), REGION);
  if (!bounds || bands.length > 1 || width * height < FEWEST_CELLS) return null;
  const [level] = levelsOf(geometry);
  const land = landMask(geometry);
  const inRegion = centresWithin(geometry, bounds);
  const valueOf = new Float64Array(CODE_COUNT).map((_, code) => fromCode(coding, code));

  function totalOf(place: CellRect): number[] {
    const rect = sharedCells(place, inRegion);
    const byAge = new Array<number>(oldestAge + 1).fill(0);
    let [sea, count, sum, min, max] = [0, 0, 0, CODE_COUNT, 0];
    for (let row = rect.top; row < rect.top + rect.height; row++) {
      for (let cell = row * width + rect.left, end = cell + rect.width; cell < end; cell++) {
        if (land[cell]) continue;
        sea++;
        const code = bands[0][cell];
        if (code === MISSING) continue;
        count++;
        sum += valueOf[code];
        min = Math.min(min, code);
        max = Math.max(max, code);
        byAge[ages?.[cell] ?? 0]++;
      }
    }
    if (count === 0) return [sea, 0];

    // All but the two extremes are shared between the codes either side of their mean.
    const others = Math.max(0, count - 2);
    const mean = others > 0 ? (sum - valueOf[min] - valueOf[max]) / others : valueOf[min];
    const below = clamp(Math.floor(toCode(coding, mean)), min, max);
    const shareAbove = clamp((mean - valueOf[below]) / (valueOf[below + 1] - valueOf[below]), 0, 1);
    return [
      sea,
      count,
      min,
      max - min,
      below - min,
      Math.round(others * shareAbove),
      ...byAge.slice(1),
    ];
  }

  return encodeVarints(tilesUnder(level, wholeOf(level)).flatMap(totalOf));
}

/** By tile number. Empty for a grid that has none. */
export function readTileTotals(grid: Grid): TileTotal[] {
  const [group] = groupsOf(grid, TILE_TOTALS);
  if (!group) return [];
  const reader = new VarintReader(group.chunk);
  return Array.from({ length: grid.levels[0].tileCount }, () => {
    const sea = reader.next();
    const count = reader.next();
    if (count === 0) return { sea, codes: [], counts: [], olderCounts: [] };
    const min = reader.next();
    const max = min + reader.next();
    const below = min + reader.next();
    const above = reader.next();
    const olderCounts = [];
    while (olderCounts.length < grid.oldestAge) olderCounts.push(reader.next());
    const counts = [1, Math.min(1, count - 1), Math.max(0, count - 2) - above, above];
    return { sea, codes: [min, max, below, below + 1], counts, olderCounts };
  });
}
