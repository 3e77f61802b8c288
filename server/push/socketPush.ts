import type { WebSocket } from "@fastify/websocket";
import { randomUUID } from "node:crypto";
import type { Alert, PushMessage } from "@/ocean/api/alerts";
import type { Push, Revision } from "./push";

// A phone this far behind is dropped rather than buffered for; it syncs when it returns.
const MAX_UNSENT_BYTES = 1024 * 1024;
const TRY_AGAIN_LATER = 1013;
const POLICY_VIOLATION = 1008;

/** A token lasts as long as its socket, so the server keeps nothing about a phone. */
export class SocketPush implements Push {
  private readonly sockets = new Map<string, WebSocket>();
  private readonly awaitingPong = new WeakSet<WebSocket>();

  constructor(private readonly maxClients: number) {}

  admit(socket: WebSocket): void {
    if (this.sockets.size >= this.maxClients) {
      return socket.close(TRY_AGAIN_LATER, "Too many clients");
    }
    const token = randomUUID();
    this.sockets.set(token, socket);
    socket.on("close", () => this.sockets.delete(token));
    socket.on("pong", () => this.awaitingPong.delete(socket));
    socket.on("message", () => socket.close(POLICY_VIOLATION, "Clients only listen"));
    this.deliver({ event: "registered", token }, [token]);
  }

  tokens(): string[] {
    return [...this.sockets.keys()];
  }

  send(alert: Alert, tokens: string[]): void {
    this.deliver({ event: "alert", alert }, tokens);
  }

  announceRevision(revision: Revision): void {
    this.deliver({ event: "revised", ...revision }, this.tokens());
  }

  /** A phone that sails out of coverage never says goodbye: it just misses a ping. */
  dropSilentClients(): void {
    for (const socket of this.sockets.values()) {
      if (this.awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.awaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  private deliver(message: PushMessage, tokens: string[]): void {
    const encoded = Buffer.from(JSON.stringify(message));
    for (const token of tokens) {
      const socket = this.sockets.get(token);
      if (socket && socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket?.send(encoded, { binary: false });
    }
  }
}
