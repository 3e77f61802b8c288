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
  const report = (): void => listener(current());
  window.addEventListener("online", report, options);
  window.addEventListener("offline", report, options);
  connection?.addEventListener("change", report, options);
  return () => listening.abort();
}
