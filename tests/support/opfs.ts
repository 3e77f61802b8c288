import { Blob } from "node:buffer";
import { disk } from "./disk";

const failure = (name) => Object.assign(new Error(name), { name });

/** Keeps its bytes within reach, since reading a real Blob needs timers that tests fake. */
class OpenBlob extends Blob {
  contents: Uint8Array;

  constructor(parts, options) {
    super(parts, options);
    this.contents = Buffer.concat(parts);
  }
}

function fileHandle(path) {
  return {
    async getFile() {
      const bytes = disk.files.get(path);
      if (!bytes) throw failure("NotFoundError");
      return { size: bytes.length, arrayBuffer: async () => bytes.slice().buffer };
    },
    /** Writes go to a swap file, and count only once it is closed. */
    async createWritable() {
      const parts = [];
      return {
        async write(data) {
          parts.push(data.contents ?? data);
          if (Buffer.concat(parts).length > disk.free()) throw failure("QuotaExceededError");
        },
        close: async () => disk.write(path, Buffer.concat(parts)),
      };
    },
  };
}

function folderHandle(folder) {
  return {
    getDirectoryHandle: async (name) => folderHandle(`${folder}/${name}`),
    async getFileHandle(name, { create = false } = {}) {
      const path = `${folder}/${name}`;
      if (!disk.files.has(path) && !create) throw failure("NotFoundError");
      if (!disk.files.has(path)) disk.write(path, new Uint8Array());
      return fileHandle(path);
    },
    async removeEntry(name) {
      if (!disk.files.has(`${folder}/${name}`)) throw failure("NotFoundError");
      disk.remove(`${folder}/${name}`);
    },
    async *keys() {
      yield* disk.pathsIn(folder).map((path) => path.slice(folder.length + 1));
    },
  };
}

/** Gives `navigator.storage` the browser's private file system, after the WHATWG standard. */
export function installOpfs() {
  const storage = {
    getDirectory: async () => folderHandle("opfs:"),
    estimate: async () => ({ quota: disk.capacity, usage: disk.used() }),
  };
  Object.defineProperty(globalThis, "navigator", { value: { storage }, configurable: true });
  Object.assign(globalThis, { Blob: OpenBlob });
}
