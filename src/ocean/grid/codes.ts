import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";

/** Cells are 16-bit codes. 0 is missing; any other means (code + offset) × step, or 10 to that. */
export type Coding = { step: number; offset: number; log: boolean };

export const MISSING = 0;
export const CODE_COUNT = 65_536;

export function codingOf(layerId: LayerId, codesPerStep = 1): Coding {
  const { log, possible } = LAYERS[layerId];
  const step = LAYERS[layerId].step / codesPerStep;
  return { step, log, offset: Math.round(toCode({ step, log, offset: 0 }, possible.min)) - 1 };
}

/** Not rounded, so that a threshold can fall between two codes. */
export function toCode({ step, offset, log }: Coding, value: number): number {
  return (log ? Math.log10(value) : value) / step - offset;
}

export function fromCode({ step, offset, log }: Coding, code: number): number {
  // Dividing gives 28.15 where multiplying by 0.01 gives 28.150000000000002.
  const scaled = (code + offset) / (1 / step);
  return log ? 10 ** scaled : scaled;
}

export function bandCount(layerId: LayerId): number {
  return layerId === "currents" ? 2 : 1;
}
