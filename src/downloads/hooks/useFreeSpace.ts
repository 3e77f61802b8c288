import { useEffect, useState } from "react";
import { freeBytes } from "@/platform/files/folder";
import { log } from "@/platform/logger";

/** In bytes, measured again whenever the space in use changes. Null until it is known. */
export function useFreeSpace(usedBytes: number): number | null {
  const [free, setFree] = useState<number | null>(null);
  useEffect(() => {
    freeBytes().then(setFree, (error) => log.warn("Measuring free space", error));
  }, [usedBytes]);
  return free;
}
