import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { setPreviewed, useNotices, usePreviewed, type Notice } from "@/content/notices";
import { openOutline } from "@/content/outlines";
import type { Published } from "@/content/published";
import { revealBounds } from "@/map/reveal";
import { collectionOf, showShapes } from "@/map/shapes";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/sheet/navigation";

const hasOutline = ({ outline }: Published): boolean => outline !== null;

/** Keeps the areas in force on the map, with any other that the user has asked to see. */
export function AreaMarks(): null {
  const { t } = useTranslation();
  const inForce = useNotices(hasOutline);
  const previewed = usePreviewed();
  useEffect(() => {
    function labelOf(notice: Notice): string {
      const { alert, title, placeName, rough } = notice;
      const kind = alert && placeName ? `${t(`alerts.types.${alert.type}`)}: ` : "";
      const name = kind + (placeName || title);
      if (notice === previewed) return t("regulations.notInForce", { name });
      return rough ? t("regulations.near", { name }) : name;
    }
    const isExtra = previewed && !inForce.some(({ id }) => id === previewed.id);
    const marks = (isExtra ? [previewed, ...inForce] : inForce).flatMap((notice) => {
      const { outline, rough, rule } = notice;
      if (!outline) return [];
      const faint = Boolean(rule) || notice === previewed;
      return { geometry: outline.geometry, properties: { label: labelOf(notice), rough, faint } };
    });
    showShapes("area", collectionOf(...marks));
  }, [inForce, previewed, t]);
  return null;
}

/** Water with no outline on it may still be closed. */
export function AreaNote(): ReactNode {
  return <Badge label={useTranslation().t("regulations.onlyOutlines")} />;
}

export function AreaButtons({ id, areaGeoJson }: { id: string; areaGeoJson: string }): ReactNode {
  const { t } = useTranslation();
  const inForce = useNotices(hasOutline).some((notice) => notice.id === id);
  const isPreviewed = usePreviewed()?.id === id && !inForce;

  function showOnMap(): void {
    if (!inForce) setPreviewed(id);
    revealBounds(openOutline(areaGeoJson).bounds);
    closeSheets();
  }

  return (
    <>
      {isPreviewed && (
        <Button
          kind="secondary"
          label={t("alerts.hideFromMap")}
          onPress={() => setPreviewed(null)}
        />
      )}
      <Button icon="map" label={t("alerts.showOnMap")} onPress={showOnMap} />
    </>
  );
}
