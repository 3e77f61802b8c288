import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useHeldGrids } from "@/downloads/heldGrids";
import { useRows } from "@/platform/repository/hooks";
import { Badge } from "@/ui/Badge";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { GUTTER } from "@/ui/styles";
import { sortByName } from "../names";
import { pointTable } from "../points";
import { PointRow } from "./PointRow";

export function PointList(): ReactNode {
  const { t } = useTranslation();
  const held = useHeldGrids();
  const { data, failed } = useRows(pointTable);
  const points = useMemo(() => data && sortByName(data), [data]);

  if (!points) return <Pending failed={failed} />;
  if (points.length === 0) return <EmptyState icon="bookmark-outline" text={t("points.none")} />;
  return (
    <>
      {[held.sst, held["sst-high"]].some((grid) => grid?.info.simulated) && (
        <View style={styles.pinned}>
          <Badge tone="warning" label={t("common.simulated")} />
        </View>
      )}
      <SheetList data={points} renderItem={({ item }) => <PointRow point={item} />} />
    </>
  );
}

const styles = StyleSheet.create({ pinned: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
