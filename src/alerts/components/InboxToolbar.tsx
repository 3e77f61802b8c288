import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOffline } from "@/api/offline";
import { log } from "@/platform/logger";
import { Badge } from "@/ui/Badge";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { useAlertTime } from "../hooks/useAlertTime";
import { markRead } from "../inbox";
import { refreshAlerts } from "../refresh";
import type { InboxState } from "../tables";

export function InboxToolbar({ state, now }: { state: InboxState; now: number }): ReactNode {
  const { t } = useTranslation();
  const spellTime = useAlertTime(now);
  const offline = useOffline();
  const [check, setCheck] = useState<"idle" | "running" | "unsaved">("idle");
  const { checkedAt, unreadIds } = state;
  const lastCheck = checkedAt
    ? t("alerts.lastChecked", { time: spellTime(checkedAt) })
    : t("alerts.neverChecked");

  function checkNow(): void {
    setCheck("running");
    refreshAlerts().then(
      () => setCheck("idle"),
      () => setCheck("unsaved"),
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <Text variant="detail">{check === "running" ? t("alerts.checking") : lastCheck}</Text>
        {offline && <Badge tone="warning" icon="cloud-offline" label={t("common.offline")} />}
        {check === "unsaved" && <Notice tone="danger" text={t("common.saveFailed")} />}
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
        disabled={check === "running"}
        onPress={checkNow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  status: { flex: 1, gap: 2 },
});
