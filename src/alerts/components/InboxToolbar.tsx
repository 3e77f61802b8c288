import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOffline } from "@/api/offline";
import { useTimeWords } from "@/content/useTimeWords";
import { log } from "@/platform/logger";
import { Badge } from "@/ui/Badge";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { markRead } from "../inbox";
import { refreshAlerts } from "../refresh";

type ManualCheck = { status: "idle" | "running" | "unsaved"; start: () => void };

/** A refresh that the user asked for, whose progress and failure they should see. */
export function useManualCheck(): ManualCheck {
  const [status, setStatus] = useState<ManualCheck["status"]>("idle");
  function start(): void {
    setStatus("running");
    refreshAlerts().then(
      () => setStatus("idle"),
      () => setStatus("unsaved"),
    );
  }
  return { status, start };
}

type Props = { checkedAt?: number; unreadIds: string[]; check: ManualCheck; now: number };

export function InboxToolbar({ checkedAt, unreadIds, check, now }: Props): ReactNode {
  const { t } = useTranslation();
  const spellTime = useTimeWords(now).time;
  const offline = useOffline();
  const lastCheck = checkedAt
    ? t("alerts.lastChecked", { time: spellTime(checkedAt) })
    : t("alerts.neverChecked");
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <Text variant="detail">
          {check.status === "running" ? t("alerts.checking") : lastCheck}
        </Text>
        {offline && <Badge tone="warning" icon="cloud-offline" label={t("common.offline")} />}
        {check.status === "unsaved" && <Notice tone="danger" text={t("common.saveFailed")} />}
      </View>
      {unreadIds.length > 0 && (
        <IconButton
          icon="checkmark-done"
          colour="accent"
          label={t("alerts.markAllRead")}
          onPress={() => void markRead(unreadIds).catch(log.warn)}
        />
      )}
      <IconButton
        icon="refresh"
        colour="accent"
        label={t("alerts.checkNow")}
        disabled={check.status === "running"}
        onPress={check.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  status: { flex: 1, gap: 2 },
});
