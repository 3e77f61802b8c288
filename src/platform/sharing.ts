import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Null if the user picks none. A file over the limit is never read. */
export type PickedFile = Uint8Array | "tooLarge" | null;

/** A second tap before the system's sheet has opened is refused, while the first carries on. */
function ignoreSecondTap(error: { code?: string }): null {
  if (error.code?.endsWith("_IN_PROGRESS")) return null;
  throw error;
}

export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}

export async function shareFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  // It stays in the cache: on Android the other app may read it after the call has returned.
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType }).catch(ignoreSecondTap);
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  // Any type: neither system knows GPX, and a filter would grey such files out.
  const options = { type: "*/*", copyToCacheDirectory: true };
  const picked = await getDocumentAsync(options).catch(ignoreSecondTap);
  if (!picked?.assets) return null;
  const copy = new File(picked.assets[0].uri);
  try {
    return copy.size > maxBytes ? "tooLarge" : await copy.bytes();
  } finally {
    copy.delete();
  }
}
