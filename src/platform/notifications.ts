import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";

export type NotificationPermission = "granted" | "askable" | "denied";

/** `channelName` labels the app's one channel in Android's settings. */
export type LocalNotification = { id: string; title: string; body: string; channelName: string };

/** `at` is in milliseconds. */
export type ScheduledNotification = LocalNotification & { at: number };

const CHANNEL_ID = "alerts";
/** iOS keeps no more. */
const MOST_SCHEDULED = 64;

// Without a handler nothing shows while the app is in front, not even what an earlier run scheduled.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it has ever asked, so the status alone cannot tell them apart.
export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

async function createChannel(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

export async function askNotificationPermission(channelName: string): Promise<void> {
  // Android shows its question only to an app that has a channel.
  await createChannel(channelName);
  await Notifications.requestPermissionsAsync();
}

/** Undefined where the app cannot open them. */
export const openNotificationSettings: (() => Promise<void>) | undefined = openSettings;

async function request(
  { id, title, body, channelName }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}

export function showNotification(notification: LocalNotification): Promise<void> {
  return request(notification, { channelId: CHANNEL_ID });
}

/**
 * Leaves these, and no others, with the system, which raises them even with the app closed. One
 * whose time has passed is left as it is: Android may deliver it late, to save the battery.
 */
export async function keepScheduled(wanted: ScheduledNotification[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (wanted.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  const coming = wanted.filter(({ at }) => at > Date.now()).sort((a, b) => a.at - b.at);
  for (const notification of coming.slice(0, MOST_SCHEDULED)) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await request(notification, { type, date: notification.at, channelId: CHANNEL_ID });
  }
}

export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id);
}

/** Also reports the tap that launched the app, once. */
export function onNotificationTap(listener: (id: string) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
