const CRC_POLYNOMIAL = 0xedb88320 | 0;
const ADLER_MODULUS = 65_521;
/** Adler's sums stay within 31 bits for this many bytes. A multiple of 8. */
const ADLER_RUN = 3_800;

function shiftCrc(crc: number, bits: number): number {
  for (let bit = 0; bit < bits; bit++) crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
  return crc;
}

/** What each value of one half of a word leaves in the CRC once the whole word has gone through. */
function halfWordTable(firstBit: number): Int32Array {
  const table = new Int32Array(65_536);
  for (let bit = 0, filled = 1; bit < 16; bit++, filled *= 2) {
    const effect = shiftCrc(1 << (firstBit + bit), 32);
    for (let rest = 0; rest < filled; rest++) table[filled + rest] = table[rest] ^ effect;
  }
  return table;
}

let crcTables: [low: Int32Array, high: Int32Array] | undefined;

/** A word at a time, which without a JIT is several times faster than the usual byte at a time. */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const [low, high] = (crcTables ??= [halfWordTable(0), halfWordTable(16)]);
  const addByte = (crc: number, byte: number): number => shiftCrc(crc ^ byte, 8);
  const head = -bytes.byteOffset & 3;
  const count = Math.max(0, (bytes.length - head) >> 2);

  let crc = bytes.subarray(0, head).reduce(addByte, ~previous);
  if (count > 0) {
    const words = new Int32Array(bytes.buffer, bytes.byteOffset + head, count);
    for (let at = 0; at < count; at++) {
      crc ^= words[at];
      crc = low[crc & 0xffff] ^ high[crc >>> 16];
    }
  }
  return ~bytes.subarray(head + 4 * count).reduce(addByte, crc);
}

export function adler32(bytes: Uint8Array, previous = 1): number {
  let a = previous & 0xffff;
  let b = previous >>> 16;
  for (let at = 0; at < bytes.length;) {
    const end = Math.min(bytes.length, at + ADLER_RUN);
    for (; at < end; at++) b += a += bytes[at];
    a %= ADLER_MODULUS;
    b %= ADLER_MODULUS;
  }
  return (b << 16) | a;
}
