import { Image } from "expo-image";
import { serverUrl } from "@/api/client";
import type { Species } from "@/ocean/api/content";
import { getConnection } from "@/platform/network";
import { preferences } from "@/preferences/preferences";
import { speciesTable } from "./tables";

/** Blank for a species with no picture. An uploaded one is a path on our own server. */
export function pictureUrl({ imageUrl }: Species): string {
  return imageUrl.startsWith("/") ? serverUrl(imageUrl) : imageUrl;
}

// One try for each run of the app: a dead link must not cost data at every sync.
const tried = new Set<string>();

/** Fetches the editor's pictures into the image cache, for the day there is no signal. */
export async function keepPicturesOffline(): Promise<void> {
  if (preferences.wifiOnly && (await getConnection()) !== "wifi") return;
  for (const imageUrl of (await speciesTable.all()).map(pictureUrl)) {
    if (!imageUrl || tried.has(imageUrl)) continue;
    tried.add(imageUrl);
    await Image.prefetch(imageUrl, "disk");
  }
}
