import { resolve } from "node:path";

const folder = process.env.OCEAN_REFERENCE_DIR;

/** Providers' files may not be committed, so tests that need them skip where the folder is unset. */
export const hasReferenceData = Boolean(folder);

export function referencePath(path: string): string {
  return resolve(folder ?? "", path);
}
