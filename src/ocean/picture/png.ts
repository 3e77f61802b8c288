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
const BLOCK_BYTES = 8_192;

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
    crc = crc32(block, crc);
    adler = adler32(block, adler);
    yield;
  }
  crc = crc32(append(bigEndian(adler)), crc);
  [bigEndian(crc), ending].forEach(append);
  return png;
}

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
