import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/preferences/format";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { downloader, useDownloadSnapshot } from "../appDownloader";
import { formatSize } from "../sizes";
import { isPartOfAll, type Download } from "../status";

export function DownloadAllButton({ downloads }: { downloads: Download[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkedAt, checkFailure } = useDownloadSnapshot();
  const [busy, setBusy] = useState(false);
  const included = downloads.filter(isPartOfAll);
  const bytes = included.reduce((sum, { missingBytes }) => sum + missingBytes, 0);

  async function downloadAll(): Promise<void> {
    setBusy(true);
    await downloader.request(included.map(({ key }) => key));
    setBusy(false);
  }

  return (
    <>
      <Button label={t("downloads.all")} disabled={busy} onPress={downloadAll} />
      {checkedAt !== null && (
        <Text variant="detail" style={{ textAlign: "center" }}>
          {bytes > 0
            ? t("downloads.allSize", { size: formatSize(bytes, t) })
            : t(checkFailure ? "downloads.checkFailed" : "downloads.allDone")}
          {`\n${t("downloads.checkedAt", { time: format.instant(checkedAt) })}`}
        </Text>
      )}
    </>
  );
}
