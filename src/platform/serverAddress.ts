/** Set when the app is built. Only a development build may lack it, and then reaches this computer. */
export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:8787").replace(/\/+$/, "");
}
