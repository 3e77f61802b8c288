import type { Database } from "better-sqlite3";
import { accessSync, constants, rmSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { openDatabase } from "./database/open";

/** More than a file system keeps inside a directory entry, so that the trial needs real space. */
const TRIAL_BYTES = 8192;

/** Everything the server stores. Several processes may hold the same folder open. */
export type DataFolder = { path: string; database: Database; databaseInode: bigint };

export type FolderFault = { kind: "folderGone" | "diskFull" | "readOnly"; message: string };

const MESSAGES: Record<FolderFault["kind"], string> = {
  folderGone: "The data folder or its database was deleted or replaced. Restart the server.",
  diskFull: "The disk of the data folder is full.",
  readOnly: "The data folder cannot be written to.",
};

export function openDataFolder(path: string): DataFolder {
  const database = openDatabase(path);
  return { path: resolve(path), database, databaseInode: inodeOf(database) };
}

/**
 * Why a write would fail or be lost, or null. SQLite goes on writing to a file that was deleted
 * under it, and says nothing.
 */
export function folderFault({ path, database, databaseInode }: DataFolder): FolderFault | null {
  const trial = join(path, "write-trial");
  try {
    if (inodeOf(database) !== databaseInode) return faultOf("folderGone");
    accessSync(database.name, constants.W_OK);
    writeFileSync(trial, new Uint8Array(TRIAL_BYTES));
    rmSync(trial, { force: true });
    return null;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === "ENOENT") return faultOf("folderGone");
    return faultOf(code === "ENOSPC" || code === "EDQUOT" ? "diskFull" : "readOnly");
  }
}

function faultOf(kind: FolderFault["kind"]): FolderFault {
  return { kind, message: MESSAGES[kind] };
}

function inodeOf(database: Database): bigint {
  return statSync(database.name, { bigint: true }).ino;
}
