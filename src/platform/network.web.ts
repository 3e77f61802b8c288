import { toConnection, type Connection } from "./connection";

// Only browsers on Android tell the kind of connection, and expo-network does not ask them.
const { connection } = navigator as { connection?: EventTarget & { type?: string } };

const current = (): Connection => toConnection(navigator.onLine, connection?.type);

export async function getConnection(): Promise<Connection> {
  return current();
}

export function onConnectionChange(listener: (connection: Connection) => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  // "change" also fires for each new estimate of the connection's speed.
  let last = current();
  const report = (): void => {
    if (current() !== last) listener((last = current()));
  };
  window.addEventListener("online", report, options);
  window.addEventListener("offline", report, options);
  connection?.addEventListener("change", report, options);
  return () => listening.abort();
}
