import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/preferences/format";
import { Text } from "@/ui/Text";
import { formatSize } from "../sizes";
import type { Download } from "../status";

/** Why a grid is not simply ready, and what comes next. */
export function DownloadNote({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { failure, usable, offered } = download;

  function newer(): string {
    const size = formatSize(download.missingBytes, t);
    if (!offered?.dataDate) return t("downloads.finer", { size });
    const revised = offered.dataDate === download.dataDate;
    return t(revised ? "downloads.revised" : "downloads.newer", {
      date: format.date(offered.dataDate),
      size,
    });
  }

  const sentences = failure
    ? [t(`downloads.failure.${failure}`), usable && t("downloads.stillUsable")]
    : [
        usable && download.hasNewer && newer(),
        download.waitingForWifi && t("downloads.waitingForWifi"),
        !usable && download.unavailable && t("downloads.unavailable"),
      ];
  const note = sentences.filter(Boolean).join(" ");
  return note ? <Text variant="detail">{note}</Text> : null;
}
