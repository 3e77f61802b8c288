import { fileSize, listFiles, readFile, removeFile } from "@/platform/files/folder";
import type { Bytes } from "@/platform/files/types";

type Piece = { name: string; offset: number; size: number };

/** The part of a download that is on disk: an unbroken run of pieces from its first byte. */
type Received = { pieces: Piece[]; length: number };

export function pieceName(checksum: string, offset: number): string {
  return `${checksum}.${offset}.part`;
}

async function piecesOf(checksum: string): Promise<Omit<Piece, "size">[]> {
  return (await listFiles())
    .filter((name) => name.startsWith(checksum) && name.endsWith(".part"))
    .map((name) => ({ name, offset: Number(name.split(".")[1]) }))
    .sort((a, b) => a.offset - b.offset);
}

export async function findReceived(checksum: string): Promise<Received> {
  const received: Received = { pieces: [], length: 0 };
  for (const piece of await piecesOf(checksum)) {
    if (piece.offset > received.length) break;
    const size = await fileSize(piece.name);
    received.pieces.push({ ...piece, size });
    // Pieces can overlap: a cancelled native task may write once more after its successor starts.
    received.length = Math.max(received.length, piece.offset + size);
  }
  return received;
}

export async function joinPieces({ pieces, length }: Received): Promise<Bytes> {
  const joined = new Uint8Array(length);
  for (const { name, offset, size } of pieces) {
    joined.set((await readFile(name)).subarray(0, size), offset);
  }
  return joined;
}

export async function removePieces(checksum: string): Promise<void> {
  for (const { name } of await piecesOf(checksum)) await removeFile(name);
}
