import type { LayerId } from "@/ocean/api/layers";
import { columnAt, rowAt } from "@/ocean/grid/geometry";
import type { Field, Geometry } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import { REGION } from "@/ocean/region";

/** A time step with nothing to show. The rest of its file may still be good. */
export class EmptyStep extends Error {
  /** Nothing was seen, as under cloud. Otherwise there were values, and all were impossible. */
  readonly isBlank: boolean;

  constructor(message: string, isBlank: boolean) {
    super(message);
    this.isBlank = isBlank;
  }
}

/** Reads each step but the empty ones. If all are empty, it throws the first one's error. */
export function skipEmpty<Step, Result>(steps: Step[], read: (step: Step) => Result): Result[] {
  const results: Result[] = [];
  let emptiness: EmptyStep | undefined;
  for (const step of steps) {
    try {
      results.push(read(step));
    } catch (error) {
      if (!(error instanceof EmptyStep)) throw error;
      emptiness ??= error;
    }
  }
  if (results.length === 0) throw emptiness;
  return results;
}

/** Blanks, in place, the cells that cannot occur at sea, and returns one such value if any. */
export function blankImpossible(bands: Float32Array[], layerId: LayerId): number | undefined {
  const { min, max } = LAYERS[layerId].possible;
  let example: number | undefined;
  for (const band of bands) {
    for (let cell = 0; cell < band.length; cell++) {
      if (band[cell] >= min && band[cell] <= max) continue;
      if (!Number.isNaN(band[cell])) example ??= band[cell];
      for (let each = 0; each < bands.length; each++) bands[each][cell] = NaN;
    }
  }
  return example;
}

/** Blanks the impossible cells, and throws if the region has no other. */
export function keepPossible({ geometry, bands }: Field, layerId: LayerId, name: string): void {
  const example = blankImpossible(bands, layerId);
  if (hasValueInRegion(geometry, bands[0])) return;
  throw new EmptyStep(
    example === undefined
      ? `${name} has no valid data in the region: every cell is missing or flagged as bad`
      : `${name} has no physically possible value in the region (one reads ${Number(example.toPrecision(4))} ${LAYERS[layerId].unit}): check its units`,
    example === undefined,
  );
}

/** The margin does not count. */
function hasValueInRegion(geometry: Geometry, values: Float32Array): boolean {
  const { width, height } = geometry;
  const from = (edge: number): number => Math.max(Math.floor(edge + 1e-3), 0);
  const to = (edge: number, count: number): number => Math.min(Math.ceil(edge - 1e-3), count);
  const left = from(columnAt(geometry, REGION.west));
  const right = to(columnAt(geometry, REGION.east), width);
  const bottom = to(rowAt(geometry, REGION.south), height);
  for (let row = from(rowAt(geometry, REGION.north)); row < bottom; row++) {
    if (values.subarray(row * width + left, row * width + right).some(Number.isFinite)) return true;
  }
  return false;
}
