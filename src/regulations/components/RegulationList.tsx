import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useContentSync } from "@/content/sync";
import { regulationsTable } from "@/content/tables";
import { useRows } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { groupByTopic } from "../topics";
import { RegulationRow } from "./RegulationRow";

const TOPIC_GAP = { paddingTop: 24 };

export function RegulationList(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { data, failed } = useRows(regulationsTable);
  const retry = { label: t("common.retry"), onPress: useContentSync() };
  const rows = useMemo(
    () =>
      groupByTopic(data ?? [], language).flatMap(({ name, rules }) =>
        rules.map((rule, index) => ({ key: rule.id, rule, heading: index ? undefined : name })),
      ),
    [data, language],
  );
  if (!data) return <Pending failed={failed} />;
  return (
    <SheetList
      data={rows}
      renderItem={({ item: { rule, heading }, index }) => (
        <>
          {heading && (
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              colour="accent"
              style={index > 0 && TOPIC_GAP}
            >
              {heading}
            </Text>
          )}
          <RegulationRow rule={rule} />
        </>
      )}
      ListEmptyComponent={
        <EmptyState icon="document-text" text={t("regulations.notSynced")} action={retry} />
      }
    />
  );
}
