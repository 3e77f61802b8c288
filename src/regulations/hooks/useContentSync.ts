import { useEffect } from "react";
import { log } from "@/platform/logger";
import { syncContent } from "../sync";

const sync = (): void => void syncContent().catch(log.warn);

/** Syncs as a list opens, so that it shows the editor's latest. Returns the way to try again. */
export function useContentSync(): () => void {
  useEffect(sync, []);
  return sync;
}
