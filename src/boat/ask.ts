import * as Linking from "expo-linking";
import { t } from "i18next";
import { Platform } from "react-native";
import { confirm } from "@/ui/confirm";
import type { Fix } from "./fix";
import { liveFix, requestAccess, watchFixes } from "./position";

/** A receiver that starts cold, with no network to help it, takes over half a minute. */
const WAIT_MS = 60_000;

/** Asks for location, and explains a refusal. Resolves to whether fixes can come. */
export async function turnOnLocation(): Promise<boolean> {
  const access = await requestAccess();
  if (access === "allowed") return true;
  // A phone stops showing its own question after a refusal or two.
  const inSettings = access === "denied" && Platform.OS !== "web";
  const agreed = await confirm({
    title: t(`trip.access.${access}`),
    message: t(`trip.accessHelp.${access}`),
    confirmLabel: t(inSettings ? "trip.openSettings" : "common.retry"),
  });
  if (agreed && inSettings) await Linking.openSettings();
  return agreed && !inSettings && turnOnLocation();
}

function nextFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(null), WAIT_MS);
    const stop = watchFixes(finish);
    function finish(fix: Fix | null): void {
      clearTimeout(timer);
      stop();
      resolve(fix);
    }
  });
}

/** One live fix, which may take a minute. Null once the user has been told why there is none. */
export async function askForFix(): Promise<Fix | null> {
  if (!(await turnOnLocation())) return null;
  const fix = liveFix() ?? (await nextFix());
  if (fix) return fix;
  const again = await confirm({
    title: t("trip.noFix"),
    message: t("trip.noFixHelp"),
    confirmLabel: t("common.retry"),
  });
  return again ? askForFix() : null;
}
