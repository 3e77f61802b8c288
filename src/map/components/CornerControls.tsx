import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEveryDownload } from "@/downloads/appDownloader";
import { judgeReadiness } from "@/downloads/status";
import { Button } from "@/ui/Button";
import { RoundButton } from "@/ui/RoundButton";
import { openSheet } from "@/ui/sheet/navigation";
import { TOUCH_TARGET } from "@/ui/styles";
import type { OceanMap } from "../oceanMap";
import { LocateButton, ZoomCapsule } from "./CameraButtons";
import { ScaleBar } from "./ScaleBar";

const GAP = 12;

export const CONTROLS_HEIGHT = 5 * TOUCH_TARGET + 3 * GAP;

function DownloadsButton(): ReactNode {
  const { t } = useTranslation();
  const { verdict } = judgeReadiness(useEveryDownload());
  const unready = verdict === "downloading" ? "accent" : "warning";
  return (
    <RoundButton
      icon={verdict === "ready" ? "cloud-done" : "cloud-download"}
      colour={verdict === "ready" ? "success" : unready}
      label={t("settings.links.downloads")}
      onPress={() => openSheet("/downloads")}
    />
  );
}

export function CornerControls({ map }: { map: OceanMap | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.corners}>
      <View style={styles.column}>
        <RoundButton
          icon="moon"
          label={t("settings.links.tide")}
          onPress={() => openSheet("/tide")}
        />
        <RoundButton
          icon="location"
          label={t("settings.links.points")}
          onPress={() => openSheet("/points")}
        />
        <DownloadsButton />
        <Button
          icon="layers"
          label={t("layers.title")}
          onPress={() => openSheet("/picker")}
          style={styles.layers}
        />
      </View>
      {map && <ScaleBar />}
      <View style={styles.column}>
        {map && <ZoomCapsule map={map} />}
        <RoundButton icon="search" label={t("probe.goTo")} onPress={() => openSheet("/go-to")} />
        <LocateButton />
        <RoundButton icon="menu" label={t("settings.more")} onPress={() => openSheet("/more")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  column: { alignItems: "flex-start", gap: GAP, pointerEvents: "box-none" },
  layers: {
    paddingHorizontal: 12,
    paddingVertical: 0,
    // Without a rim, the blue button is lost on blue water.
    borderWidth: 2,
    borderColor: "white",
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.35)",
  },
});
