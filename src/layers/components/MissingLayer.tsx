import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { DownloadNote, DownloadStatus } from "@/downloads/components/DownloadStatus";
import type { GridKey } from "@/downloads/keys";
import type { Download } from "@/downloads/status";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

/** Why a grid is not on the phone, or how its download is going. */
export function WhyMissing({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  if (download.offline && download.state !== "downloading")
    return <Text variant="detail">{t("layers.needsDownload")}</Text>;
  if (download.unavailable) return <Text variant="detail">{t("layers.noneOnServer")}</Text>;
  return (
    <>
      <DownloadStatus download={download} />
      <DownloadNote download={download} />
    </>
  );
}

/** Stands in the legend for a chosen grid that can't be drawn. */
export function MissingLayer({ gridKey }: { gridKey: GridKey }): ReactNode {
  const { t } = useTranslation();
  const download = useDownload(gridKey);
  const name = t(`grids.${gridKey}`);
  return (
    <View
      style={{ flexDirection: "row", alignItems: "center", paddingLeft: 10, paddingVertical: 2 }}
    >
      <View style={{ flex: 1 }}>
        <Text variant="label">{name}</Text>
        <WhyMissing download={download} />
      </View>
      {download.state !== "downloading" && (
        <IconButton
          icon="cloud-download"
          colour="accent"
          label={t("downloads.action.download", { name })}
          onPress={() => void downloader.request([gridKey])}
        />
      )}
    </View>
  );
}
