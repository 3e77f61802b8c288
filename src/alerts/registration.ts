import { AppState } from "react-native";
import { log } from "@/platform/logger";
import { onConnectionChange } from "@/platform/network";
import type { Push, PushProvider } from "./push";
import { receivePushed, receiveWithdrawal, refreshAlerts } from "./refresh";

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 120_000;
const STEADY_AFTER_MS = 30_000;

const refresh = (): void => void refreshAlerts().catch(log.warn);

/** Stays registered for push until the returned function is called. */
export function keepRegistered(provider: PushProvider): () => void {
  let push: Push | undefined;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function disconnect(): void {
    clearTimeout(timer);
    push?.close();
  }

  function retryLater(): void {
    disconnect();
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    // Spread out, so that a restarted server is not met by every phone at once.
    timer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    disconnect();
    push = provider({
      onReceive: (alert) => void receivePushed(alert).catch(log.warn),
      onWithdrawn: (id) => void receiveWithdrawal(id).catch(log.warn),
      onRevised: refresh,
      onLost: retryLater,
    });
    push.register().then(() => {
      // A link that keeps dropping must back off too, or it would drain prepaid data.
      timer = setTimeout(() => (failures = 0), STEADY_AFTER_MS);
      // Whatever was sent while the phone was not registered.
      refresh();
    }, retryLater);
  }

  connect();
  // A socket does not survive a change of network or a spell asleep, and may never say so.
  const stopWatching = onConnectionChange((to) => (to === "none" ? disconnect() : connect()));
  const appState = AppState.addEventListener("change", (to) => to === "active" && connect());
  return () => {
    stopWatching();
    appState.remove();
    disconnect();
  };
}
