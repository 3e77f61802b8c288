import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRows } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { SheetList } from "@/ui/sheet/Sheet";
import { useContentSync } from "../hooks/useContentSync";
import { regulationsTable } from "../table";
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
        <View style={heading && index > 0 ? TOPIC_GAP : undefined}>
          <Section rows title={heading}>
            <RegulationRow rule={rule} />
          </Section>
        </View>
      )}
      ListEmptyComponent={
        <EmptyState icon="document-text" text={t("regulations.notSynced")} action={retry} />
      }
    />
  );
}
