import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRow } from "@/platform/repository/hooks";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { Sheet } from "@/ui/sheet/Sheet";
import { pointTable, type SavedPoint } from "../points";

type Props = { id: string; children: (point: SavedPoint) => ReactNode };

/** Shows a point's sheet once the point is read, or says why it can't. */
export function WithPoint({ id, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: point, failed } = useRow(pointTable, id);
  if (point) return children(point);
  return (
    <Sheet size="low" title={t("points.title")}>
      {point === null ? (
        <EmptyState icon="bookmark-outline" text={t("points.gone")} />
      ) : (
        <Pending failed={failed} />
      )}
    </Sheet>
  );
}
