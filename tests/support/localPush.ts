import type { PushListener, PushProvider } from "@/alerts/push";

/** Push with no network: `send` stores the alert and calls each phone's `onReceive` directly. */
export function createLocalPush() {
  const phones = new Map<string, PushListener>();
  const local = {
    sent: [],
    attempts: 0,
    refusing: false,
    tokens: () => [...phones.keys()],
    send(alert, tokens: string[]) {
      local.sent.push(alert);
      tokens.forEach((token) => phones.get(token)?.onReceive(alert));
    },
    announceRevision: () => phones.forEach((phone) => phone.onRevised()),
    dropAll: () => phones.forEach((phone) => phone.onLost()),
    provider: ((listener) => {
      const token = `phone-${++local.attempts}`;
      return {
        async register() {
          if (local.refusing) throw new Error("Refused");
          phones.set(token, listener);
          return token;
        },
        close: () => phones.delete(token),
      };
    }) as PushProvider,
  };
  return local;
}
