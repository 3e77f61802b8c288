import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Alert } from "@/ocean/api/alerts";
import { useNow } from "@/platform/clock";
import { useRows } from "@/platform/repository/hooks";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { useInboxState } from "../hooks/useInboxState";
import { useManualCheck } from "../hooks/useManualCheck";
import { alertsTable } from "../tables";
import { AlertRow } from "./AlertRow";
import { InboxToolbar } from "./InboxToolbar";
import { PermissionBanner } from "./PermissionBanner";

// The server writes every `sentAt` in UTC, so they sort as text.
const newestFirst = (a: Alert, b: Alert): number =>
  a.sentAt > b.sentAt ? -1 : Number(a.sentAt < b.sentAt);

export function AlertList(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const state = useInboxState();
  const check = useManualCheck();
  const { data, failed } = useRows(alertsTable);
  const alerts = useMemo(() => data && [...data].sort(newestFirst), [data]);
  const unreadIds = useMemo(() => new Set(state.unreadIds), [state.unreadIds]);
  if (!alerts) return <Pending failed={failed} />;
  return (
    <SheetList
      data={alerts}
      refreshing={check.status === "running"}
      onRefresh={check.start}
      renderItem={({ item }) => <AlertRow alert={item} unread={unreadIds.has(item.id)} now={now} />}
      ListHeaderComponent={
        <>
          <PermissionBanner />
          <InboxToolbar state={state} check={check} now={now} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="notifications-outline"
          title={state.checkedAt ? t("alerts.emptyTitle") : undefined}
          text={t("alerts.empty")}
        />
      }
    />
  );
}
