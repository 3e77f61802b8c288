import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { stationTable } from "@/almanac/storage";
import { turnOnLocation } from "@/boat/ask";
import { useBoatPosition } from "@/boat/position";
import { useRows } from "@/platform/repository/hooks";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Field } from "@/ui/Field";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";
import { useTideRefresh } from "../hooks/useTideRefresh";
import { matchesSearch, orderStations } from "../stations";
import { StationRow } from "./StationRow";

export function StationList({ onPick }: { onPick: (id: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const boat = useBoatPosition();
  const { loading, retry } = useTideRefresh();
  const { data: stations, failed } = useRows(stationTable);

  if (!stations || (stations.length === 0 && loading)) return <Pending failed={failed} />;
  if (stations.length === 0) {
    const action = { label: t("common.retry"), onPress: retry };
    return <EmptyState icon="cloud-offline" text={t("tides.noStations")} action={action} />;
  }

  const found = stations.filter((station) => matchesSearch(station, search, t));
  return (
    <>
      <View style={styles.controls}>
        <Field search label={t("tides.search")} value={search} onChangeText={setSearch} />
        {!boat && !search && <SortByNearest />}
      </View>
      <SheetList
        data={orderStations(found, boat)}
        renderItem={({ item }) => <StationRow station={item} onPress={() => onPick(item.id)} />}
        ListEmptyComponent={
          <EmptyState icon="search" text={t("tides.noMatch", { search: search.trim() })} />
        }
      />
    </>
  );
}

function SortByNearest(): ReactNode {
  const { t } = useTranslation();
  const [allowed, setAllowed] = useState<boolean>();
  if (allowed !== undefined)
    return <Notice text={t(allowed ? "tides.locating" : "tides.noLocation")} />;
  return (
    <Button
      kind="secondary"
      icon="navigate"
      label={t("tides.sortByNearest")}
      onPress={() => turnOnLocation().then(setAllowed)}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
