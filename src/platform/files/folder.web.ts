import type { Bytes } from "./types";

async function gridFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle("grids", { create: true });
}

function unlessMissing(error: Error): null {
  if (error.name !== "NotFoundError") throw error;
  return null;
}

async function getFile(name: string): Promise<File> {
  const handle = await (await gridFolder()).getFileHandle(name);
  return handle.getFile();
}

export async function listFiles(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await gridFolder()).keys()) names.push(name);
  return names;
}

export async function fileSize(name: string): Promise<number> {
  return (await getFile(name).catch(unlessMissing))?.size ?? 0;
}

export async function readFile(name: string): Promise<Bytes> {
  return new Uint8Array(await (await getFile(name)).arrayBuffer());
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
