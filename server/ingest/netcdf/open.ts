import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { openClassic } from "./classic";
import type { Dataset, Variable } from "./dataset";
import { unflattenGmt } from "./gmt";

const MAX_GUNZIPPED_BYTES = 1024 ** 3;

/** Told when each use of the file begins and ends, since a damaged one can make a read endless. */
export type ReadingListener = (isReading: boolean) => void;

/** Opens a NetCDF file, gzipped or not, for the length of `work`. Its first bytes say what it is. */
export async function withDataset<T>(
  path: string,
  work: (dataset: Dataset) => T,
  onReading: ReadingListener = () => {},
): Promise<T> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error("there is no such file");
  if (!stats.isFile()) throw new Error("this is a folder or a pipe, not a file");
  const isGzipped = (await firstBytes(path)).startsWith("\x1f\x8b");
  onReading(true);
  const dataset = await (isGzipped ? openGzippedFile(path) : openPlainFile(path));
  onReading(false);
  const variables = dataset.variables.map((variable): Variable => ({
    ...variable,
    read(slices) {
      onReading(true);
      const values = variable.read(slices);
      onReading(false);
      return values;
    },
  }));
  try {
    return work(unflattenGmt({ ...dataset, variables }));
  } finally {
    dataset.close();
  }
}

/** The gunzipped copy is removed as soon as it is open, so that a later kill leaves nothing. */
async function openGzippedFile(path: string): Promise<Dataset> {
  const copy = join(tmpdir(), `ocean-${randomUUID()}.nc`);
  const removeCopy = (): void => rmSync(copy, { force: true });
  try {
    await gunzip(path, copy);
    return await openPlainFile(copy, removeCopy);
  } finally {
    removeCopy();
  }
}

async function openPlainFile(path: string, onOpen?: () => void): Promise<Dataset> {
  const start = await firstBytes(path);
  if (start.startsWith("CDF\x05")) {
    throw new Error("the CDF-5 kind of NetCDF is not supported: convert it with `nccopy -k nc4`");
  }
  if (start.startsWith("CDF")) return openClassic(path);
  if (start.startsWith("\x89HDF")) return (await import("./hdf5")).openHdf5(path, onOpen);
  if (start === "") throw new Error("the file is empty");
  if (/^\s*</.test(start)) throw new Error("this is a web page (HTML), not a NetCDF file");
  throw new Error("this is not a NetCDF file");
}

async function firstBytes(path: string): Promise<string> {
  return (await buffer(createReadStream(path, { end: 63 }))).toString("latin1");
}

async function gunzip(from: string, to: string): Promise<void> {
  try {
    const inflate = createGunzip({ chunkSize: 1024 * 1024 });
    await pipeline(createReadStream(from), inflate, limitSize, createWriteStream(to));
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).code?.startsWith("Z_")) throw error;
    throw new Error("the gzip file is cut short or damaged", { cause: error });
  }
}

async function* limitSize(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > MAX_GUNZIPPED_BYTES) throw new Error("the file is over 1 GB once gunzipped");
    yield chunk;
  }
}
