import { Directory, File, Paths } from "expo-file-system";

// The map caches pictures by URL, so no name may come round again, even after a restart.
const RUN = Date.now().toString(36);
let stored = 0;

/** The `file://` URL of a fully written PNG, which is the only kind that Mapbox takes on Android. */
export function storePicture(png: Uint8Array): string {
  const folder = new Directory(Paths.cache, "pictures");
  if (stored === 0 && folder.exists) folder.delete();
  // The system may empty the cache at any time.
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, `${RUN}-${stored++}.png`);
  file.write(png);
  return file.uri;
}

export function releasePicture(url: string): void {
  const file = new File(url);
  if (file.exists) file.delete();
}
