import type { LocalNotification, NotificationPermission } from "./notifications";

const shown = new Map<string, Notification>();
const tapListeners = new Set<(id: string) => void>();

export async function getNotificationPermission(): Promise<NotificationPermission> {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "askable" : Notification.permission;
}

export async function askNotificationPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** A page cannot open the browser's settings. */
export const openNotificationSettings = undefined;

export async function showNotification({ id, title, body }: LocalNotification): Promise<void> {
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(id));
    };
    notification.onclose = () => shown.delete(id);
    shown.set(id, notification);
  } catch {
    // Browsers on Android let only a service worker raise one.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, { body, tag: id });
  }
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
}

export function onNotificationTap(listener: (id: string) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
