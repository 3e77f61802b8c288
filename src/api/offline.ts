import { proxy } from "valtio/vanilla";
import { useStore } from "@/platform/stores";

const reachability = proxy({ offline: false });
const failingServices = new Set<string>();

/** Offline means no network, or a server that is silent or gone. */
export function setOffline(offline: boolean): void {
  reachability.offline = offline;
}

/** Calls run side by side, so only an answer from a service that had failed ends the trouble. */
export function reportCall(service: string, outcome: "answered" | "failed"): void {
  if (outcome === "failed") failingServices.add(service);
  else if (failingServices.has(service)) forgetFailures();
  setOffline(failingServices.size > 0);
}

/** Lets the next calls decide, since the one that failed may not be made again. */
export function forgetFailures(): void {
  failingServices.clear();
}

export function useOffline(): boolean {
  return useStore(reachability).offline;
}
