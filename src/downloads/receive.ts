import { TIME_LIMIT_MS } from "@/api/client";
import type { PublishedGrid } from "@/ocean/api/layers";
import { sha256 } from "@/platform/files/sha256";
import {
  TransferRefused,
  type Bytes,
  type GridFolder,
  type Transfer,
} from "@/platform/files/types";

export type Failure =
  /** No connection, or one that broke. */
  | "unreachable"
  /** No bytes within the time limit. */
  | "stalled"
  | "refused"
  /** Something other than the file came back, such as a Wi-Fi login page. */
  | "unreadable"
  | "corrupt"
  | "newer-version"
  | "no-space"
  | "storage";

export class DownloadError extends Error {
  constructor(readonly failure: Failure) {
    super(`The download failed: ${failure}`);
  }
}

type Remote = Pick<PublishedGrid, "url" | "bytes" | "checksum">;

export type TransferOptions = Pick<Transfer, "signal" | "mayRunUnattended"> & {
  folder: GridFolder;
  /** Takes a path on the server as its `url`. */
  transfer(request: Transfer): Promise<void>;
  onProgress(share: number): void;
  /** Called as each request ends, with the bytes that it brought, of use or not. */
  onReceived(bytes: number): void;
};

const RANGE_NOT_SATISFIABLE = 416;

// Silence is counted in ticks, so that the time an app spends suspended is not taken for a stall.
const TICK_MS = 500;

async function receiveFrom(from: number, file: Remote, options: TransferOptions): Promise<void> {
  const stop = new AbortController();
  let failure: Failure = "unreachable";
  let silentMs = 0;
  let reported = 0;
  const giveUp = (reason: Failure): void => {
    failure = reason;
    stop.abort();
  };
  const watchdog = setInterval(() => {
    silentMs += TICK_MS;
    if (silentMs > TIME_LIMIT_MS) giveUp("stalled");
  }, TICK_MS);
  try {
    await options.transfer({
      url: file.url,
      from,
      size: file.bytes,
      pieceName: (offset) => pieceName(file.checksum, offset),
      mayRunUnattended: options.mayRunUnattended,
      signal: AbortSignal.any([options.signal, stop.signal]),
      onProgress(received) {
        silentMs = 0;
        reported = received;
        if (received > file.bytes) giveUp("unreadable");
        options.onProgress(Math.min(1, (from + received) / file.bytes));
      },
    });
  } catch (error) {
    if (!(error instanceof TransferRefused)) throw new DownloadError(failure);
    throw new DownloadError(error.status === RANGE_NOT_SATISFIABLE ? "unreadable" : "refused");
  } finally {
    clearInterval(watchdog);
    stop.abort();
    // Native tasks report progress now and then, and may not report the last of it.
    const { length } = await findReceived(options.folder, file.checksum);
    options.onReceived(Math.max(reported, length - from));
  }
}

const TAB = 9;

/** A page is text, and all but the shortest stretch of a grid file has control bytes. */
function isPage(reply: Bytes): boolean {
  return reply.length > 0 && reply.every((byte) => byte >= TAB);
}

async function verifyPieces(
  folder: GridFolder,
  { checksum, bytes }: Remote,
  from: number,
): Promise<Bytes> {
  const joined = await joinPieces(folder, await findReceived(folder, checksum));
  // A server that ignores `Range` sends the whole file, which then follows the earlier pieces.
  const whole = joined.length > bytes ? joined.slice(-bytes) : joined;
  if ((await sha256(whole)) === checksum) return whole;
  // A reply that states no length ends without an error when the connection breaks.
  if (joined.length < bytes && !isPage(joined.subarray(from)))
    throw new DownloadError("unreachable");
  throw new DownloadError(joined.length === bytes ? "corrupt" : "unreadable");
}

/** Downloads what is not on disk yet, and resolves only with bytes that match the checksum. */
export async function receive(file: Remote, options: TransferOptions): Promise<Bytes> {
  const { folder } = options;
  async function attempt(from: number): Promise<Bytes> {
    options.onProgress(Math.min(1, from / file.bytes));
    try {
      if (from < file.bytes) await receiveFrom(from, file, options);
      return await verifyPieces(folder, file, from);
    } catch (error) {
      const failure = error instanceof DownloadError && error.failure;
      if (failure !== "corrupt" && failure !== "unreadable") throw error;
      await removePieces(folder, file.checksum);
      // The fault may lie in the old pieces or in how the range was served.
      if (from > 0) return attempt(0);
      throw error;
    }
  }
  return attempt((await findReceived(folder, file.checksum)).length);
}

type Piece = { name: string; offset: number; size: number };

/** The part of a download that is on disk: an unbroken run of pieces from its first byte. */
type Received = { pieces: Piece[]; length: number };

function pieceName(checksum: string, offset: number): string {
  return `${checksum}.${offset}.part`;
}

async function piecesOf(folder: GridFolder, checksum: string): Promise<Omit<Piece, "size">[]> {
  return (await folder.listFiles())
    .filter((name) => name.startsWith(checksum) && name.endsWith(".part"))
    .map((name) => ({ name, offset: Number(name.split(".")[1]) }))
    .sort((a, b) => a.offset - b.offset);
}

export async function findReceived(folder: GridFolder, checksum: string): Promise<Received> {
  const received: Received = { pieces: [], length: 0 };
  for (const piece of await piecesOf(folder, checksum)) {
    if (piece.offset > received.length) break;
    const size = await folder.fileSize(piece.name);
    received.pieces.push({ ...piece, size });
    // Pieces can overlap: a cancelled native task may write once more after its successor starts.
    received.length = Math.max(received.length, piece.offset + size);
  }
  return received;
}

async function joinPieces(folder: GridFolder, { pieces, length }: Received): Promise<Bytes> {
  const joined = new Uint8Array(length);
  for (const { name, offset, size } of pieces) {
    joined.set((await folder.readFile(name)).subarray(0, size), offset);
  }
  return joined;
}

async function removePieces(folder: GridFolder, checksum: string): Promise<void> {
  for (const { name } of await piecesOf(folder, checksum)) await folder.removeFile(name);
}
