import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { toConnection, type Connection } from "./connection";

function fromState({ isConnected, type }: NetworkState): Connection {
  return toConnection(isConnected !== false, type);
}

export async function getConnection(): Promise<Connection> {
  return fromState(await getNetworkStateAsync());
}

export function onConnectionChange(listener: (connection: Connection) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(fromState(state)));
  return () => subscription.remove();
}
