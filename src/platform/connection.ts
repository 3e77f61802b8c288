/** A connection of unknown kind counts as cellular, so that nobody's prepaid data is guessed away. */
export type Connection = "wifi" | "cellular" | "none";

export function toConnection(connected: boolean, kind = ""): Connection {
  if (!connected) return "none";
  return /^(wifi|ethernet)$/i.test(kind) ? "wifi" : "cellular";
}
