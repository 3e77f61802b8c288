import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { Bytes } from "./types";

/** Reads a file that ships inside the app. In a release build this needs no network. */
export async function readAsset(module: number | string): Promise<Bytes> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
