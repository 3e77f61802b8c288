import { ESSENTIAL_KEYS } from "./holding";
import { variantOf } from "./keys";
import type { Download } from "./status";

export type Readiness = {
  verdict: "downloading" | "lacking" | "behind" | "stale" | "ready";
  /** The grids that the verdict is about. */
  grids: Download[];
};

/** Whether the phone can leave coverage now, and if not, the first thing in the way. */
export function judgeReadiness(downloads: Download[]): Readiness {
  const obstacles: [Readiness["verdict"], (download: Download) => boolean][] = [
    ["downloading", ({ state }) => state === "downloading"],
    ["lacking", ({ key, usable }) => !usable && ESSENTIAL_KEYS.includes(key)],
    // The bundled depths will do for any trip.
    ["behind", ({ key, wanted, hasNewer }) => wanted && hasNewer && key !== "bathy"],
    ["stale", ({ stale }) => stale],
  ];
  for (const [verdict, applies] of obstacles) {
    const grids = downloads.filter(applies);
    if (grids.length > 0) return { verdict, grids };
  }
  return { verdict: "ready", grids: downloads.filter(({ usable }) => usable) };
}

/** "Download all latest" takes every layer, but only the high resolution that the user chose. */
export function isPartOfAll({ key, wanted }: Download): boolean {
  return wanted || variantOf(key) === "standard";
}
