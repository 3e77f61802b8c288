import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./sharing";

/** Long enough for any browser to have begun the download. */
const DOWNLOAD_START_MS = 60_000;

/** Desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}

/** Downloads it: browsers share only a few kinds of file. */
export async function shareFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return asset.file.size > maxBytes ? "tooLarge" : new Uint8Array(await asset.file.arrayBuffer());
}
