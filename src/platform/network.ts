import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { toConnection, type Connection } from "./connection";
import { log } from "./logger";

const watchers = new Set<(state: NetworkState) => void>();

function fromState({ isConnected, type }: NetworkState): Connection {
  return toConnection(isConnected !== false, type);
}

/** Listeners hear of a change that is found here, since a suspended app may miss its event. */
export async function getConnection(): Promise<Connection> {
  const state = await getNetworkStateAsync();
  watchers.forEach((watcher) => watcher(state));
  return fromState(state);
}

/** Android also sends an event at each change of signal strength. Those are left out. */
export function onConnectionChange(listener: (connection: Connection) => void): () => void {
  const describe = (state: NetworkState): string =>
    `${fromState(state)} ${state.isInternetReachable}`;
  let last: string | undefined;

  function report(state: NetworkState): void {
    if (describe(state) === last) return;
    last = describe(state);
    listener(fromState(state));
  }

  function compare(state: NetworkState): void {
    last ??= describe(state);
    report(state);
  }

  const subscription = addNetworkStateListener(report);
  watchers.add(compare);
  getConnection().catch(log.warn);
  return () => {
    subscription.remove();
    watchers.delete(compare);
  };
}
