import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReadiness } from "@/downloads/appDownloader";
import { Floating } from "@/ui/Floating";
import { IconButton } from "@/ui/IconButton";
import { MapButton, WordButton } from "@/ui/MapButton";
import { Divider } from "@/ui/Section";
import { openSheet } from "@/ui/sheet/navigation";
import { clampCamera, currentCamera } from "../camera";
import type { OceanMap } from "../oceanMap";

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

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  return <MapButton icon="search" label={t("search.title")} onPress={() => openSheet("/go-to")} />;
}

function DownloadsButton(): ReactNode {
  const { t } = useTranslation();
  const { verdict } = useReadiness();
  const unready = verdict === "downloading" ? "accent" : "warning";
  return (
    <WordButton
      icon={verdict === "ready" ? "cloud-done" : "cloud-download"}
      colour={verdict === "ready" ? "success" : unready}
      label={t("settings.links.downloads")}
      onPress={() => openSheet("/downloads")}
    />
  );
}

/** In the order in which a trip is planned. */
export function ScreenButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <WordButton
        icon="partly-sunny"
        label={t("today.title")}
        onPress={() => openSheet("/today")}
      />
      <WordButton
        icon="compass"
        word={t("map.edges")}
        label={t("edges.title")}
        onPress={() => openSheet("/edges")}
      />
      <WordButton
        icon="location"
        label={t("settings.links.points")}
        onPress={() => openSheet("/points")}
      />
      <WordButton
        icon="moon"
        word={t("map.tides")}
        label={t("settings.links.tide")}
        onPress={() => openSheet("/tide")}
      />
      <DownloadsButton />
      <WordButton icon="menu" label={t("settings.more")} onPress={() => openSheet("/more")} />
    </>
  );
}
