import { proxy } from "valtio/vanilla";
import { useStore } from "@/platform/stores";

const reachability = proxy({ offline: false });

/** Offline means no network, or a server that was silent or gone at the last call. */
export function setOffline(offline: boolean): void {
  reachability.offline = offline;
}

export function useOffline(): boolean {
  return useStore(reachability).offline;
}
