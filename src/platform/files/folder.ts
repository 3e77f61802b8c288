import { Directory, File, Paths } from "expo-file-system";
import type { Bytes } from "./types";

// Callers keep only names: iOS moves the documents folder when the app is updated.
const folderNow = (): Directory => new Directory(Paths.document, "grids");

export function gridFolder(): Directory {
  const folder = folderNow();
  folder.create({ idempotent: true });
  return folder;
}

export async function listFiles(): Promise<string[]> {
  // `list()` would parse several URLs for each entry, in JavaScript.
  return gridFolder().info().files ?? [];
}

/** 0 for a file that is gone. */
export async function fileSize(name: string): Promise<number> {
  return new File(folderNow(), name).size ?? 0;
}

export async function readFile(name: string): Promise<Bytes> {
  return new File(folderNow(), name).bytes();
}

export async function writeFile(name: string, bytes: Bytes): Promise<void> {
  const file = new File(gridFolder(), name);
  file.write(bytes);
  // Android makes one write call, which a filling disk can cut short without an error.
  if (file.size !== bytes.length) throw new Error(`${name} was written only in part`);
}

export async function removeFile(name: string): Promise<void> {
  const file = new File(folderNow(), name);
  if (file.exists) file.delete();
}

export async function freeBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}
