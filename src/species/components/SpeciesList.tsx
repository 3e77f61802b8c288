import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SpeciesRow } from "@/content/components/SpeciesRow";
import { searchSpecies, useSpeciesList } from "@/content/species";
import { EmptyState } from "@/ui/EmptyState";
import { Field } from "@/ui/Field";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";

export function SpeciesList({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: listed, failed } = useSpeciesList();
  const [query, setQuery] = useState("");
  if (!listed) return <Pending failed={failed} />;
  if (listed.length === 0) {
    const action = { label: t("common.retry"), onPress: onRetry };
    return <EmptyState icon="fish" text={t("species.notSynced")} action={action} />;
  }
  return (
    <>
      <View style={styles.search}>
        <Field search label={t("species.search")} value={query} onChangeText={setQuery} />
      </View>
      <SheetList
        data={searchSpecies(listed, query)}
        keyExtractor={({ fish }) => fish.id}
        renderItem={({ item }) => <SpeciesRow {...item} />}
        ListEmptyComponent={<EmptyState icon="search" text={t("species.noMatch")} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingBottom: 6 } });
