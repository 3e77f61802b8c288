import { serverUrl, TIME_LIMIT_MS } from "@/api/client";
import { pushMessage } from "@/api/replies";
import type { Alert, PushMessage } from "@/ocean/api/alerts";

export type PushListener = {
  /** An alert is new, or was edited. */
  onReceive(alert: Alert): void;
  onWithdrawn(id: string): void;
  /** Something changed, and the server did not say what. */
  onRevised(): void;
  /** The registration has ended and must be made again. */
  onLost(): void;
};

/** The phone's half of push: one registration, from `register` to its loss or `close`. */
export type Push = {
  /** Resolves with this phone's token, or rejects when the server refuses or is out of reach. */
  register(): Promise<string>;
  close(): void;
};

export type PushProvider = (listener: PushListener) => Push;

function readMessage(text: string): PushMessage | undefined {
  try {
    return pushMessage.parse(JSON.parse(text));
  } catch {
    // A newer server may say things that this app does not know.
    return undefined;
  }
}

/** Push over a WebSocket to the app's own server. */
export const socketPush: PushProvider = (listener) => {
  let socket: WebSocket | undefined;
  let timeLimit: ReturnType<typeof setTimeout>;
  return {
    register: () =>
      new Promise((resolve, reject) => {
        const refuse = (): void => reject(new Error("Push registration failed"));
        const opened = (socket = new WebSocket(serverUrl("/push").replace(/^http/, "ws")));
        timeLimit = setTimeout(refuse, TIME_LIMIT_MS);
        opened.onclose = refuse;
        opened.onmessage = ({ data }) => {
          const message = readMessage(data);
          if (message?.event === "alert") listener.onReceive(message.alert);
          if (message?.event === "revised") {
            if (message.alert) listener.onReceive(message.alert);
            else if (message.withdrawnId) listener.onWithdrawn(message.withdrawnId);
            else listener.onRevised();
          }
          if (message?.event === "registered") {
            clearTimeout(timeLimit);
            opened.onclose = listener.onLost;
            resolve(message.token);
          }
        };
      }),

    close() {
      clearTimeout(timeLimit);
      if (socket) socket.onclose = socket.onmessage = null;
      socket?.close();
    },
  };
};
