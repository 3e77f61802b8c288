import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { askForLocation, useBoatPosition } from "@/boat/position";
import { confirm } from "@/ui/confirm";
import { Floating } from "@/ui/Floating";
import { IconButton } from "@/ui/IconButton";
import { RoundButton } from "@/ui/RoundButton";
import { Divider } from "@/ui/Section";
import { clampCamera, currentCamera } from "../camera";
import type { OceanMap } from "../oceanMap";
import { centreOn } from "../reveal";

export function ZoomCapsule({ map }: { map: OceanMap }): ReactNode {
  const { t } = useTranslation();
  function zoomBy(steps: number): void {
    const camera = currentCamera();
    map.moveTo(clampCamera({ ...camera, zoom: camera.zoom + steps }));
  }
  return (
    <Floating>
      <IconButton icon="add" label={t("map.zoomIn")} onPress={() => zoomBy(1)} />
      <Divider />
      <IconButton icon="remove" label={t("map.zoomOut")} onPress={() => zoomBy(-1)} />
    </Floating>
  );
}

export function LocateButton(): ReactNode {
  const { t } = useTranslation();
  const boat = useBoatPosition();
  const [searching, setSearching] = useState(false);
  const centreOnFix = useRef(false);

  useEffect(() => {
    if (boat && centreOnFix.current) centreOn(boat);
    centreOnFix.current = false;
  }, [boat]);

  async function locate(): Promise<void> {
    if (boat) return centreOn(boat);
    centreOnFix.current = true;
    const allowed = await askForLocation();
    setSearching(allowed);
    const question = {
      title: t("map.noLocationTitle"),
      message: t("map.noLocation"),
      confirmLabel: t("common.retry"),
    };
    if (!allowed && (await confirm(question))) await locate();
  }

  const waiting = searching ? "hourglass-outline" : "navigate-outline";
  return (
    <RoundButton
      icon={boat ? "navigate" : waiting}
      colour={boat ? "accent" : "text"}
      label={t("map.locate")}
      onPress={() => void locate()}
    />
  );
}
