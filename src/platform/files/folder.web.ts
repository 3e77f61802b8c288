import type { Bytes, FolderEntry } from "./types";

async function gridFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle("grids", { create: true });
}

function unlessMissing(error: Error): null {
  if (error.name !== "NotFoundError") throw error;
  return null;
}

async function getFile(folder: FileSystemDirectoryHandle, name: string): Promise<File> {
  return (await folder.getFileHandle(name)).getFile();
}

export async function listFiles(): Promise<FolderEntry[]> {
  const folder = await gridFolder();
  const entries: FolderEntry[] = [];
  for await (const name of folder.keys()) {
    // Another download may remove its pieces while the folder is being listed.
    const file = await getFile(folder, name).catch(unlessMissing);
    if (file) entries.push({ name, size: file.size });
  }
  return entries;
}

export async function readFile(name: string): Promise<Bytes> {
  const file = await getFile(await gridFolder(), name);
  return new Uint8Array(await file.arrayBuffer());
}

export async function writeFile(name: string, bytes: Bytes | Blob): Promise<void> {
  const handle = await (await gridFolder()).getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
}

export async function removeFile(name: string): Promise<void> {
  await (await gridFolder()).removeEntry(name).catch(unlessMissing);
}

export async function freeBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return Math.max(0, quota - usage);
}
