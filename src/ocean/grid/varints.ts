import { corrupt } from "./container";

const MAX_BITS = 28;

/** Numbers 0, -1, 1, -2, 2… as 0, 1, 2, 3, 4…, so that small ones of either sign stay small. */
export function zigzag(signed: number): number {
  return (signed << 1) ^ (signed >> 31);
}

export function unzigzag(unsigned: number): number {
  return (unsigned >>> 1) ^ (0 - (unsigned & 1));
}

/** Seven bits a byte, lowest first; the top bit says that more follow. */
export function encodeVarints(numbers: number[]): Uint8Array {
  const bytes: number[] = [];
  for (let rest of numbers) {
    if (!(rest >= 0 && rest < 2 ** MAX_BITS)) throw new RangeError(`A grid cannot store ${rest}.`);
    for (; rest > 127; rest >>>= 7) bytes.push(rest | 128);
    bytes.push(rest);
  }
  return new Uint8Array(bytes);
}

export class VarintReader {
  position = 0;
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get done(): boolean {
    return this.position >= this.bytes.length;
  }

  next(): number {
    for (let value = 0, shift = 0; shift < MAX_BITS; shift += 7) {
      const byte = this.bytes[this.position++];
      if (byte < 128) return value | (byte << shift);
      value |= (byte & 127) << shift;
    }
    throw corrupt("a number does not end");
  }
}
