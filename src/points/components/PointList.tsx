import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { useRows } from "@/platform/repository/hooks";
import { sortByName } from "@/preferences/names";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { SheetList } from "@/ui/sheet/Sheet";
import { pointTable } from "../points";
import { PointRow } from "./PointRow";

export function PointList(): ReactNode {
  const { t } = useTranslation();
  const { data, failed } = useRows(pointTable);
  const points = useMemo(() => data && sortByName(data), [data]);

  if (!points) return <Pending failed={failed} />;
  if (points.length === 0) return <EmptyState icon="bookmark-outline" text={t("points.none")} />;
  return (
    <SheetList
      data={points}
      ListHeaderComponent={SimulatedBadge}
      renderItem={({ item }) => <PointRow point={item} />}
    />
  );
}
