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
  const bytes = usable ? storedBytes : download.missingBytes;
  const facts = [
    date && state !== "downloading" && format.date(date),
    bytes > 0 && formatSize(state === "downloading" ? download.missingBytes : bytes, t),
    usable && storedBytes === 0 && t("downloads.builtIn"),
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
