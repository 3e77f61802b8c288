import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useHomePort } from "@/boat/homePort";
import { RegulationRow } from "@/content/components/RegulationRow";
import { bindsIn, byCountry } from "@/content/rules";
import { matcherOf } from "@/content/search";
import { useSpeciesList } from "@/content/species";
import { regulationsTable } from "@/content/tables";
import { useContentSync } from "@/content/useContentSync";
import { COUNTRIES } from "@/ocean/api/content";
import { useNow } from "@/platform/clock";
import { useRows } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { EmptyState } from "@/ui/EmptyState";
import { Field } from "@/ui/Field";
import { Pending } from "@/ui/Pending";
import { Segmented } from "@/ui/Segmented";
import { SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { groupByTopic, listRules } from "../topics";

type FilterProps = {
  home: string | null;
  value: string | null;
  onChange: (country: string | null) => void;
};

function CountryFilter({ home, ...choice }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const countries = COUNTRIES.filter((country) => country !== "regional")
    .map((country) => ({ country, value: country, label: t(`regulations.countries.${country}`) }))
    .sort(byCountry(home));
  const options = [{ value: null, label: t("regulations.allCountries") }, ...countries];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.inset}
    >
      <View style={styles.countries}>
        <Segmented label={t("regulations.country")} options={options} {...choice} />
      </View>
    </ScrollView>
  );
}

function TopicHeading({ name, first }: { name: string | null; first: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={!first && styles.topicGap}>
      <Text role="heading" aria-level={2} variant="title" colour={name ? "accent" : "danger"}>
        {name ?? t("regulations.inForceToday")}
      </Text>
      {!name && <Text variant="detail">{t("regulations.besidesStanding")}</Text>}
    </View>
  );
}

export function RegulationList(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const now = useNow();
  const { data, failed } = useRows(regulationsTable);
  const species = useSpeciesList().data;
  const retry = { label: t("common.retry"), onPress: useContentSync() };
  const port = useHomePort();
  const home = COUNTRIES.find((code) => code === port?.country) ?? null;
  const [country, setCountry] = useState<string | null>(home);
  const [query, setQuery] = useState("");
  const listed = useMemo(
    () => listRules(data ?? [], species ?? [], language),
    [data, species, language],
  );
  const rows = useMemo(() => {
    const matches = matcherOf(query);
    const found = listed.filter((rule) => bindsIn(rule, country) && matches(rule.searchText));
    return groupByTopic(found, country ?? home, now).flatMap(({ name, rules }) =>
      rules.map((rule, index) => ({ key: rule.id, rule, topic: index ? undefined : name })),
    );
  }, [listed, query, country, home, now]);

  if (!data) return <Pending failed={failed} />;
  if (data.length === 0) {
    return <EmptyState icon="document-text" text={t("regulations.notSynced")} action={retry} />;
  }
  return (
    <>
      <View style={styles.filters}>
        <View style={styles.inset}>
          <Field search label={t("regulations.search")} value={query} onChangeText={setQuery} />
        </View>
        <CountryFilter home={home} value={country} onChange={setCountry} />
      </View>
      <SheetList
        // Another country's list opens at its top.
        key={country}
        data={rows}
        renderItem={({ item: { rule, topic }, index }) => (
          <>
            {topic !== undefined && <TopicHeading name={topic} first={index === 0} />}
            <RegulationRow rule={rule} now={now} />
          </>
        )}
        ListEmptyComponent={<EmptyState icon="search" text={t("regulations.noMatch")} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8, paddingBottom: 10 },
  inset: { paddingHorizontal: GUTTER },
  // Wider than its words, which spaces them.
  countries: { minWidth: 840 },
  topicGap: { paddingTop: 24 },
});
