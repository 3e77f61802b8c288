import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { downloader, useEveryDownload } from "@/downloads/appDownloader";
import { DownloadAllButton } from "@/downloads/components/DownloadAllButton";
import { DownloadRow } from "@/downloads/components/DownloadRow";
import { DownloadSummary } from "@/downloads/components/DownloadSummary";
import { variantOf } from "@/downloads/keys";
import { VARIANTS } from "@/ocean/api/layers";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

export default function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { wifiOnly } = usePreferences();
  const downloads = useEveryDownload();
  useEffect(() => void downloader.refresh(), []);
  return (
    <Sheet title={t("downloads.title")} footer={<DownloadAllButton downloads={downloads} />}>
      <DownloadSummary downloads={downloads} />
      <SwitchRow
        icon="wifi"
        title={t("downloads.wifiOnly")}
        subtitle={t("downloads.wifiOnlyHint")}
        value={wifiOnly}
        onChange={(value) => setPreferences({ wifiOnly: value })}
      />
      {VARIANTS.map((variant) => (
        <Section key={variant} rows title={t(`downloads.group.${variant}`)}>
          {downloads
            .filter(({ key }) => variantOf(key) === variant)
            .map((download) => (
              <DownloadRow key={download.key} download={download} />
            ))}
        </Section>
      ))}
      <Text variant="detail">{t("downloads.highHint")}</Text>
    </Sheet>
  );
}
