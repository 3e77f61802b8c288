import { alertPreferences } from "@/alerts/mutedTypes";
import { createMemoryRepository } from "@/platform/repository/memory";
import { setRepository } from "@/platform/repository/tables";
import { startTranslations } from "@/preferences/language";
import { setPreferences } from "@/preferences/preferences";
import { DRAFTS } from "./drafts";
import * as notifications from "./notifications";

export function publishedAlert(id: string, fields = {}) {
  const { sentAt = new Date().toISOString() } = fields;
  const stamps = { id, sentAt, updatedAt: sentAt };
  return { ...DRAFTS.alerts, title: id, areaCircle: null, translation: null, ...stamps, ...fields };
}

/** What the server answers to every refresh from now on. */
export function answerWith(reply: object) {
  const serverTime = new Date().toISOString();
  const quiet = { alerts: [], deleted: [], cursor: "c", full: false, more: false, serverTime };
  const text = async () => JSON.stringify({ ...quiet, ...reply });
  global.fetch = jest.fn().mockResolvedValue({ ok: true, text });
}

export const notifiedTitles = () =>
  notifications.scheduleNotificationAsync.mock.calls
    .filter(([{ trigger }]) => !trigger.date)
    .map(([{ content }]) => content.title);

/** A fresh install that allows notifications. The test file mocks expo-notifications. */
export function installInbox() {
  jest.clearAllMocks();
  notifications.pending.clear();
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  setRepository(createMemoryRepository());
  setPreferences({ language: "en" });
  startTranslations();
  alertPreferences.muted = [];
  answerWith({});
}
