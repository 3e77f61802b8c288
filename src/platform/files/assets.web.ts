import { Asset } from "expo-asset";
import type { Bytes } from "./types";

/** Offline, the service worker answers. */
export async function readAsset(module: number | string): Promise<Bytes> {
  const response = await fetch(Asset.fromModule(module).uri);
  return new Uint8Array(await response.arrayBuffer());
}
