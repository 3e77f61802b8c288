/** Set when the app is built. The default reaches a server on the same computer as a simulator. */
export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:8787").replace(/\/+$/, "");
}
