import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HEADLINES_ID, headlinesTable } from "@/content/alerts";
import { useNow } from "@/platform/clock";
import { useRow } from "@/platform/repository/hooks";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { latestFirst, unreadAmong, useInboxState } from "../unread";
import { AlertRow } from "./AlertRow";
import { InboxToolbar, useManualCheck } from "./InboxToolbar";
import { PermissionBanner } from "./PermissionBanner";

export function AlertList(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const state = useInboxState();
  const check = useManualCheck();
  const { data, failed } = useRow(headlinesTable, HEADLINES_ID);
  const alerts = useMemo(() => latestFirst(data?.headlines ?? [], now), [data, now]);
  const unreadIds = useMemo(
    () => new Set(unreadAmong(alerts, state, now).map(({ id }) => id)),
    [alerts, state, now],
  );
  if (data === undefined) return <Pending failed={failed} />;
  return (
    <SheetList
      data={alerts}
      refreshing={check.status === "running"}
      onRefresh={check.start}
      renderItem={({ item }) => <AlertRow alert={item} unread={unreadIds.has(item.id)} now={now} />}
      ListHeaderComponent={
        <>
          <PermissionBanner />
          <InboxToolbar
            checkedAt={state.checkedAt}
            unreadIds={[...unreadIds]}
            check={check}
            now={now}
          />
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
