import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/preferences/format";
import type { IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { TONES, type Tone } from "@/ui/tones";
import { formatSize } from "../sizes";
import type { Download } from "../status";

export const STATE_LOOKS: Record<Download["state"], { icon: IconName; tone: Tone }> = {
  none: { icon: "cloud-outline", tone: "neutral" },
  downloading: { icon: "arrow-down", tone: "accent" },
  ready: { icon: "checkmark", tone: "success" },
  stale: { icon: "time-outline", tone: "warning" },
  failed: { icon: "alert", tone: "danger" },
};

/** One line with a grid's date, size and state: of the phone's copy if it has one, else the server's. */
export function DownloadStatus({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, usable, storedBytes } = download;
  const date = usable ? download.dataDate : download.offered?.dataDate;
  const bytes = usable && state !== "downloading" ? storedBytes : download.missingBytes;
  const facts = [
    date && state !== "downloading" && format.date(date),
    bytes > 0 && formatSize(bytes, t),
    usable && storedBytes === 0 && t("downloads.builtIn"),
    download.stale && state !== "stale" && t("common.stale"),
  ];
  return (
    <Text variant="detail">
      {facts.map((fact) => fact && `${fact} · `).filter(Boolean)}
      <Text
        variant={state === "none" ? "detail" : "label"}
        colour={TONES[STATE_LOOKS[state].tone].ink}
      >
        {t(`downloads.state.${state}`, { percent: format.percent(download.progress) })}
      </Text>
    </Text>
  );
}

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
        download.historyFailure &&
          `${t("downloads.historyFailed")} ${t(`downloads.failure.${download.historyFailure}`)}`,
        download.waitingForWifi && t("downloads.waitingForWifi"),
        !usable && download.unavailable && t("downloads.unavailable"),
      ];
  const note = sentences.filter(Boolean).join(" ");
  return note ? <Text variant="detail">{note}</Text> : null;
}
