// Import this before any app code. The package's own JavaScript then runs over a fake of its native
// module, which refuses what the Swift and Kotlin sources refuse. Its files are in `disk`.
import { disk } from "./disk";
import { FileSystemDownloadTask } from "./nativeDownloadTask";

let container = "file:///container";

const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));
const isFolder = (path) => disk.folders.has(path) || parentOf(path) === container;

class FileSystemPath {
  constructor(public uri: string) {}

  get path() {
    return this.uri.replace(/\/$/, "");
  }

  validatePath() {}

  needsParent() {
    if (!isFolder(parentOf(this.path))) throw new Error(`No folder for ${this.uri}`);
  }

  delete() {
    if (!disk.files.has(this.path) && !isFolder(this.path)) throw new Error("path does not exist");
    disk.remove(this.path);
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? null;
  }

  async bytes() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.files.get(this.path).slice();
  }

  write(bytes, options) {
    this.needsParent();
    disk.write(this.path, bytes, options);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return isFolder(this.path);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!intermediates) this.needsParent();
    disk.folders.add(this.path);
  }

  info() {
    const files = disk.pathsIn(this.path).map((path) => path.slice(this.path.length + 1));
    return this.exists ? { exists: true, files } : { exists: false };
  }
}

const mockNativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemDownloadTask,
  get documentDirectory() {
    return `${container}/documents/`;
  },
  get cacheDirectory() {
    return `${container}/cache/`;
  },
  get availableDiskSpace() {
    return disk.free();
  },
};

jest.mock("../../node_modules/expo-file-system/src/ExpoFileSystem", () => mockNativeModule);

/** What iOS does when the app is updated. */
export function moveContainer() {
  const moved = `${container}-updated`;
  const move = (path) => path.replace(container, moved);
  disk.files = new Map([...disk.files].map(([path, bytes]) => [move(path), bytes]));
  disk.folders = new Set([...disk.folders].map(move));
  container = moved;
}

/** What either system does when it is short of space. */
export function purgeCache() {
  disk.remove(`${container}/cache`);
}
