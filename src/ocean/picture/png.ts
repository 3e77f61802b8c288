import { strToU8 } from "fflate";
import type { Bounds } from "../region";
import type { Work } from "../work";
import { pixelsWithin, type Frame } from "./lattice";

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

/** Up to 256 colours, as the two PNG chunks that hold them. */
export type PngPalette = Uint8Array;

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const EIGHT_BIT_INDEXED = [8, 3, 0, 0, 0];
const ZLIB_HEADER = [0x78, 0x01];
const BLOCK_HEADER_BYTES = 5;
/** One stored block is one step of work. */
const BLOCK_BYTES = 16_384;

function bigEndian(word: number): number[] {
  return [word >>> 24, (word >>> 16) & 255, (word >>> 8) & 255, word & 255];
}

function chunkOf(type: string, data: number[]): number[] {
  const checked = [...strToU8(type), ...data];
  return [...bigEndian(data.length), ...checked, ...bigEndian(crc32(new Uint8Array(checked)))];
}

export function pngPalette(colours: Rgba[]): PngPalette {
  const opaque = colours.flatMap((colour) => colour.slice(0, 3));
  const alphas = colours.map((colour) => colour[3]);
  return new Uint8Array([...chunkOf("PLTE", opaque), ...chunkOf("tRNS", alphas)]);
}

/**
 * `drawRow` writes palette indices straight into the file, over zeros; `hole` is left at zero.
 * Nothing is compressed: the picture only travels to the map, and deflate would cost a phone more
 * than all the rest.
 */
export function* drawPng(
  frame: Frame,
  { palette, hole }: { palette: PngPalette; hole?: Bounds },
  drawRow: (pixels: Uint8Array, row: number) => void,
): Work<Uint8Array> {
  const { width, height } = frame;
  const cut = hole && pixelsWithin(frame, hole);
  const stride = width + 1;
  const rowsPerBlock = Math.ceil(BLOCK_BYTES / stride);
  const dataBytes =
    ZLIB_HEADER.length +
    Math.ceil(height / rowsPerBlock) * BLOCK_HEADER_BYTES +
    height * stride +
    4;
  const opening = [
    ...SIGNATURE,
    ...chunkOf("IHDR", [...bigEndian(width), ...bigEndian(height), ...EIGHT_BIT_INDEXED]),
  ];
  const ending = chunkOf("IEND", []);

  // The data's chunk is framed by as many bytes as the empty last one.
  const png = new Uint8Array(opening.length + palette.length + dataBytes + 2 * ending.length);
  let end = 0;
  const take = (length: number): Uint8Array => png.subarray(end, (end += length));
  const append = (bytes: ArrayLike<number>): Uint8Array => {
    png.set(bytes, end);
    return take(bytes.length);
  };

  [opening, palette, bigEndian(dataBytes)].forEach(append);
  let crc = crc32(append([...strToU8("IDAT"), ...ZLIB_HEADER]));
  let adler = 1;
  for (let top = 0; top < height; top += rowsPerBlock) {
    const rows = Math.min(rowsPerBlock, height - top);
    const length = rows * stride;
    const isLast = Number(top + rows === height);
    crc = crc32(append([isLast, length, length >> 8, ~length, ~length >> 8]), crc);
    const block = take(length);
    for (let row = top, start = 1; row < top + rows; row++, start += stride) {
      const pixels = block.subarray(start, start + width);
      drawRow(pixels, row);
      if (cut && row >= cut.top && row < cut.bottom) pixels.fill(0, cut.left, cut.right);
    }
    ({ crc, adler } = checksums(block, { crc, adler }));
    yield;
  }
  crc = crc32(append(bigEndian(adler)), crc);
  [bigEndian(crc), ending].forEach(append);
  return png;
}

const CRC_POLYNOMIAL = 0xedb88320 | 0;
const ADLER_MODULUS = 65_521;
/** Sums of bytes in 16-bit lanes do not overflow within this many words. */
const LANE_RUN = 64;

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

type Checksums = { crc: number; adler: number };

/** The CRC-32 and Adler-32 of what came before, continued over these bytes. */
export function checksums(bytes: Uint8Array, before: Checksums = { crc: 0, adler: 1 }): Checksums {
  const head = Math.min(bytes.length, -bytes.byteOffset & 3);
  const count = (bytes.length - head) >> 2;
  let sums = bytes.subarray(0, head).reduce(addByte, before);
  if (count > 0)
    sums = addWords(sums, new Int32Array(bytes.buffer, bytes.byteOffset + head, count));
  return bytes.subarray(head + 4 * count).reduce(addByte, sums);
}

function addByte({ crc, adler }: Checksums, byte: number): Checksums {
  const a = ((adler & 0xffff) + byte) % ADLER_MODULUS;
  return {
    crc: ~shiftCrc(~crc ^ byte, 8),
    adler: ((((adler >>> 16) + a) % ADLER_MODULUS) << 16) | a,
  };
}

/**
 * Without a JIT a turn of a loop costs more than its arithmetic, so both sums take a word at each turn.
 * Adler's second sum gains four times the first, less 0, 1, 2 and 3 times the word's bytes.
 */
function addWords(before: Checksums, words: Int32Array): Checksums {
  const [low, high] = (crcTables ??= [halfWordTable(0), halfWordTable(16)]);
  let crc = ~before.crc;
  let a = before.adler & 0xffff;
  let b = before.adler >>> 16;
  for (let at = 0; at < words.length;) {
    let oddLanes = 0;
    let pairLanes = 0;
    let sumOfA = 0;
    for (const end = Math.min(words.length, at + LANE_RUN); at < end; at++) {
      const word = words[at];
      crc ^= word;
      crc = low[crc & 0xffff] ^ high[crc >>> 16];
      const odd = (word >> 8) & 0xff00ff;
      const pairs = (word & 0xff00ff) + odd;
      oddLanes += odd;
      pairLanes += pairs;
      // Modulo 2^16 - 1 adds the two lanes.
      sumOfA += a += pairs % 0xffff;
    }
    b = (b + 4 * sumOfA - (oddLanes % 0xffff) - 2 * (pairLanes >> 16)) % ADLER_MODULUS;
    a %= ADLER_MODULUS;
  }
  return { crc: ~crc, adler: (b << 16) | a };
}

function crc32(bytes: Uint8Array, crc = 0): number {
  return checksums(bytes, { crc, adler: 1 }).crc;
}
