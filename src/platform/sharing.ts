import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Null if the user picks none. A file over the limit is never read. */
export type PickedFile = Uint8Array | "tooLarge" | null;

export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}

export async function shareFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  // It stays in the cache: on Android the other app may read it after the call has returned.
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  // Any type: neither system knows GPX, and a filter would grey such files out.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return copy.size > maxBytes ? "tooLarge" : await copy.bytes();
  } finally {
    copy.delete();
  }
}
