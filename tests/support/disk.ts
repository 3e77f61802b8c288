/** The storage beneath the fakes of expo-file-system and OPFS. Files are never changed in place. */
export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  capacity: 1e9,
  /** Called at every moment at which a killed app would leave something new behind. */
  onChange: () => {},

  reset() {
    Object.assign(disk, { files: new Map(), folders: new Set(), capacity: 1e9, onChange() {} });
  },

  used: () => [...disk.files.values()].reduce((sum, bytes) => sum + bytes.length, 0),
  free: () => Math.max(0, disk.capacity - disk.used()),
  pathsIn: (folder) => [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`)),

  /** Like a real disk, a full one keeps as much as fitted. */
  write(path, bytes, { append = false } = {}) {
    const before = (append && disk.files.get(path)) || new Uint8Array();
    disk.files.set(path, before);
    disk.onChange();
    const fitting = bytes.subarray(0, disk.free());
    const after = new Uint8Array(before.length + fitting.length);
    after.set(before);
    after.set(fitting, before.length);
    disk.files.set(path, after);
    disk.onChange();
    if (fitting.length < bytes.length) throw new Error("ENOSPC (No space left on device)");
  },

  /** Removes a file, or a folder with all that it holds. */
  remove(path) {
    for (const entries of [disk.files, disk.folders]) {
      for (const each of [...entries.keys()]) {
        if (each === path || each.startsWith(`${path}/`)) entries.delete(each);
      }
    }
    disk.onChange();
  },
};
