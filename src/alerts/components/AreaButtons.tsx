import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/sheet/navigation";
import { hideArea, showArea, useShownAlertId } from "../shownArea";

type Props = { alertId: string; areaGeoJson: string };

export function AreaButtons({ alertId, areaGeoJson }: Props): ReactNode {
  const { t } = useTranslation();
  const isShown = useShownAlertId() === alertId;

  function showOnMap(): void {
    showArea(alertId, areaGeoJson);
    closeSheets();
  }

  return (
    <>
      {isShown && <Button kind="secondary" label={t("alerts.hideFromMap")} onPress={hideArea} />}
      <Button icon="map" label={t("alerts.showOnMap")} onPress={showOnMap} />
    </>
  );
}
