import type { Bytes } from "./types";

export function storePicture(png: Uint8Array): string {
  return URL.createObjectURL(new Blob([png as Bytes], { type: "image/png" }));
}

export function releasePicture(url: string): void {
  URL.revokeObjectURL(url);
}
