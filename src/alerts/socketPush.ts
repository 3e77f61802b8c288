import { serverUrl, TIME_LIMIT_MS } from "@/api/client";
import { pushMessage } from "@/api/replies";
import type { PushMessage } from "@/ocean/api/alerts";
import type { PushProvider } from "./push";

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
          if (message?.event === "revised") listener.onRevised();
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
