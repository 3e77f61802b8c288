import { strFromU8, strToU8 } from "fflate";
import { MAX_GRID_BYTES } from "../api/layers";
import { corrupt, GridFormatError } from "./errors";
import { checkHeader, type Header } from "./header";

const MAGIC = 0x5247434f; // "OCGR"
const VERSION = 1;
const VERSION_AT = 4;
const HEADER_LENGTH_AT = 6;
const CHUNK_COUNT_AT = 8;
const HEADER_AT = 12;

export type Container = {
  header: Header;
  chunkCount: number;
  chunk: (index: number) => Uint8Array;
};

export function writeContainer(header: Header, chunks: Uint8Array[]): Uint8Array {
  const text = strToU8(JSON.stringify(checkHeader(header)));
  const indexAt = HEADER_AT + text.length;
  let end = indexAt + 4 * chunks.length;
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, end);
  if (length > MAX_GRID_BYTES) throw new RangeError(`The grid is over ${MAX_GRID_BYTES} bytes.`);
  const bytes = new Uint8Array(length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC, true);
  view.setUint16(VERSION_AT, VERSION, true);
  view.setUint16(HEADER_LENGTH_AT, text.length, true);
  view.setUint32(CHUNK_COUNT_AT, chunks.length, true);
  bytes.set(text, HEADER_AT);
  chunks.forEach((chunk, index) => {
    bytes.set(chunk, end);
    end += chunk.length;
    view.setUint32(indexAt + 4 * index, end, true);
  });
  return bytes;
}

/** Reads the header alone, so opening costs the same for any size of grid. */
export function readContainer(bytes: Uint8Array): Container {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_AT || view.getUint32(0, true) !== MAGIC) {
    throw corrupt("it does not start as a grid does");
  }
  checkVersion(view.getUint16(VERSION_AT, true));

  const indexAt = HEADER_AT + view.getUint16(HEADER_LENGTH_AT, true);
  const chunkCount = view.getUint32(CHUNK_COUNT_AT, true);
  const chunksAt = indexAt + 4 * chunkCount;
  const startOf = (index: number): number =>
    index === 0 ? chunksAt : view.getUint32(indexAt + 4 * (index - 1), true);
  if (chunksAt > bytes.length || startOf(chunkCount) !== bytes.length) {
    throw corrupt("it is cut short or has bytes added");
  }

  return {
    header: parseHeader(bytes.subarray(HEADER_AT, indexAt)),
    chunkCount,
    chunk(index) {
      const start = startOf(index);
      const end = startOf(index + 1);
      if (start < chunksAt || start > end || end > bytes.length) {
        throw corrupt("its index is out of order");
      }
      return new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);
    },
  };
}

function checkVersion(version: number): void {
  if (version > VERSION) {
    const message = `The grid file is of a newer format (version ${version}): update the app.`;
    throw new GridFormatError("newer-version", message);
  }
  if (version !== VERSION) throw corrupt(`there is no version ${version}`);
}

function parseHeader(text: Uint8Array): Header {
  try {
    return checkHeader(JSON.parse(strFromU8(text)));
  } catch (error) {
    throw corrupt(error instanceof RangeError ? error.message : "its header is not JSON");
  }
}
