import { listFiles, readFile, removeFile } from "@/platform/files/folder";
import type { Bytes, FolderEntry } from "@/platform/files/types";

type Piece = FolderEntry & { offset: number };

/** The part of a download that is on disk: an unbroken run of pieces from its first byte. */
export type Received = { pieces: Piece[]; length: number };

export function pieceName(checksum: string, offset: number): string {
  return `${checksum}.${offset}.part`;
}

async function piecesOf(checksum: string): Promise<Piece[]> {
  return (await listFiles())
    .filter(({ name }) => name.startsWith(checksum) && name.endsWith(".part"))
    .map((file) => ({ ...file, offset: Number(file.name.split(".")[1]) }))
    .sort((a, b) => a.offset - b.offset);
}

export async function findReceived(checksum: string): Promise<Received> {
  const received: Received = { pieces: [], length: 0 };
  for (const piece of await piecesOf(checksum)) {
    if (piece.offset > received.length) break;
    received.pieces.push(piece);
    // Pieces can overlap: a cancelled native task may write once more after its successor starts.
    received.length = Math.max(received.length, piece.offset + piece.size);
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
