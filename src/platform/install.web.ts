import { proxy } from "valtio/vanilla";
import type { InstallOffer } from "./install";
import { useStore } from "./stores";

const browser = proxy({
  lasting: matchMedia("(display-mode: standalone)").matches,
  install: null as (() => void) | null,
});

// Only Chromium sends this. Elsewhere the user installs from the browser's menu.
addEventListener("beforeinstallprompt", (offer) => {
  browser.install = () => {
    // An offer can be taken up only once.
    browser.install = null;
    void (offer as Event & { prompt(): Promise<unknown> }).prompt();
  };
});
addEventListener("appinstalled", keepStorage);

/** Asks the browser not to clear the app's storage. Most say yes only to an installed app. */
export async function keepStorage(): Promise<void> {
  if (await navigator.storage.persist()) browser.lasting = true;
}

export function useInstallOffer(): InstallOffer {
  const { lasting, install } = useStore(browser);
  return lasting ? null : { install };
}
