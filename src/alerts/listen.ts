import { onNotificationTap } from "@/platform/notifications";
import { openSheet } from "@/ui/sheet/navigation";
import { SUMMARY_ID } from "./announce";
import { keepRegistered } from "./registration";
import { socketPush } from "./socketPush";

/** Call once the navigator is mounted: the tap that launched the app opens its alert at once. */
export function listenForAlerts(): () => void {
  const stopPush = keepRegistered(socketPush);
  const stopTaps = onNotificationTap((id) =>
    openSheet(id === SUMMARY_ID ? "/inbox" : `/inbox/${id}`),
  );
  return () => {
    stopPush();
    stopTaps();
  };
}
