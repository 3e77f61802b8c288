import { serverUrl, TIME_LIMIT_MS } from "@/api/client";
import type { PublishedGrid } from "@/ocean/api/layers";
import { sha256 } from "@/platform/files/sha256";
import { transfer } from "@/platform/files/transfer";
import { TransferRefused, type Bytes, type Transfer } from "@/platform/files/types";
import { DownloadError, type Failure } from "./failures";
import { findReceived, joinPieces, pieceName, removePieces } from "./pieces";

type Remote = Pick<PublishedGrid, "url" | "bytes" | "checksum">;

export type Supervision = Pick<Transfer, "signal" | "mayRunUnattended"> & {
  onProgress(share: number): void;
};

const RANGE_NOT_SATISFIABLE = 416;

// Silence is counted in ticks, so that the time an app spends suspended is not taken for a stall.
const TICK_MS = 500;

async function receiveFrom(from: number, file: Remote, supervision: Supervision): Promise<void> {
  const stop = new AbortController();
  let failure: Failure = "unreachable";
  let silentMs = 0;
  const giveUp = (reason: Failure): void => {
    failure = reason;
    stop.abort();
  };
  const watchdog = setInterval(() => {
    silentMs += TICK_MS;
    if (silentMs > TIME_LIMIT_MS) giveUp("stalled");
  }, TICK_MS);
  try {
    await transfer({
      url: serverUrl(file.url),
      from,
      size: file.bytes,
      pieceName: (offset) => pieceName(file.checksum, offset),
      mayRunUnattended: supervision.mayRunUnattended,
      signal: AbortSignal.any([supervision.signal, stop.signal]),
      onProgress(received) {
        silentMs = 0;
        if (received > file.bytes) giveUp("unreadable");
        supervision.onProgress(Math.min(1, (from + received) / file.bytes));
      },
    });
  } catch (error) {
    if (!(error instanceof TransferRefused)) throw new DownloadError(failure);
    throw new DownloadError(error.status === RANGE_NOT_SATISFIABLE ? "unreadable" : "refused");
  } finally {
    clearInterval(watchdog);
    stop.abort();
  }
}

async function verifyPieces({ checksum, bytes }: Remote): Promise<Bytes> {
  const joined = await joinPieces(await findReceived(checksum));
  // A server that ignores `Range` sends the whole file, which then follows the earlier pieces.
  const whole = joined.length > bytes ? joined.slice(-bytes) : joined;
  if ((await sha256(whole)) === checksum) return whole;
  throw new DownloadError(joined.length === bytes ? "corrupt" : "unreadable");
}

/** Downloads what is not on disk yet, and resolves only with bytes that match the checksum. */
export async function receive(file: Remote, supervision: Supervision): Promise<Bytes> {
  async function attempt(from: number): Promise<Bytes> {
    supervision.onProgress(Math.min(1, from / file.bytes));
    try {
      if (from < file.bytes) await receiveFrom(from, file, supervision);
      return await verifyPieces(file);
    } catch (error) {
      const failure = error instanceof DownloadError && error.failure;
      if (failure !== "corrupt" && failure !== "unreadable") throw error;
      await removePieces(file.checksum);
      // The fault may lie in the old pieces or in how the range was served.
      if (from > 0) return attempt(0);
      throw error;
    }
  }
  return attempt((await findReceived(file.checksum)).length);
}
