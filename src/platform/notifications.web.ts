import type {
  LocalNotification,
  NotificationPermission,
  ScheduledNotification,
} from "./notifications";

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

const CHECK_EVERY_MS = 30_000;
let scheduled: ScheduledNotification[] = [];
let timer: ReturnType<typeof setTimeout>;

// By the clock, since a timer cannot run for months and stops while the device sleeps.
function raiseDue(): void {
  const now = Date.now();
  scheduled.filter(({ at }) => at <= now).forEach(showNotification);
  scheduled = scheduled.filter(({ at }) => at > now);
  clearTimeout(timer);
  if (scheduled.length > 0) timer = setTimeout(raiseDue, CHECK_EVERY_MS);
}

/** A browser can raise them only while the page is open. */
export async function keepScheduled(wanted: ScheduledNotification[]): Promise<void> {
  const waitingIds = scheduled.map(({ id }) => id);
  scheduled = wanted.filter(({ id, at }) => at > Date.now() || waitingIds.includes(id));
  raiseDue();
}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
}

export function onNotificationTap(listener: (id: string) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
