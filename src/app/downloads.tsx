import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { downloader, useEveryDownload } from "@/downloads/appDownloader";
import { DownloadAllButton } from "@/downloads/components/DownloadAllButton";
import { DownloadRow } from "@/downloads/components/DownloadRow";
import { DownloadSummary } from "@/downloads/components/DownloadSummary";
import { HomePortRow } from "@/home/components/HomePortRow";
import { useInstallOffer } from "@/platform/install";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";

export default function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { wifiOnly } = usePreferences();
  const downloads = useEveryDownload();
  const offer = useInstallOffer();
  useEffect(() => void downloader.refresh(), []);
  return (
    <Sheet title={t("downloads.title")} footer={<DownloadAllButton downloads={downloads} />}>
      <DownloadSummary downloads={downloads} />
      <Section rows>
        <HomePortRow />
        <SwitchRow
          icon="wifi"
          title={t("downloads.wifiOnly")}
          subtitle={t("downloads.wifiOnlyHint")}
          value={wifiOnly}
          onChange={(value) => setPreferences({ wifiOnly: value })}
        />
      </Section>
      <Section rows>
        {downloads.map((download) => (
          <DownloadRow key={download.key} download={download} />
        ))}
      </Section>
      {offer && (
        <Notice
          text={t("downloads.mayBeCleared")}
          action={
            offer.install ? { label: t("downloads.install"), onPress: offer.install } : undefined
          }
        />
      )}
    </Sheet>
  );
}
