import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOffline } from "@/api/offline";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { requestDownloads } from "../actions";
import { useCatalog } from "../hooks/useCatalog";
import { isPartOfAll } from "../readiness";
import { formatSize } from "../sizes";
import type { Download } from "../status";

export function DownloadAllButton({ downloads }: { downloads: Download[] }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const answered = useCatalog() !== null && !offline;
  const [busy, setBusy] = useState(false);
  const included = downloads.filter(isPartOfAll);
  const bytes = included.reduce((sum, { missingBytes }) => sum + missingBytes, 0);

  async function downloadAll(): Promise<void> {
    setBusy(true);
    await requestDownloads(included.map(({ key }) => key));
    setBusy(false);
  }

  return (
    <>
      <Button label={t("downloads.all")} disabled={busy} onPress={downloadAll} />
      {(bytes > 0 || answered) && (
        <Text variant="detail" style={{ textAlign: "center" }}>
          {bytes > 0
            ? t("downloads.allSize", { size: formatSize(bytes, t) })
            : t("downloads.allDone")}
        </Text>
      )}
    </>
  );
}
