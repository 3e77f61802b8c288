import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LAYERS } from "@/ocean/layers";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/confirm";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { themedStyles } from "@/ui/styles";
import { downloader } from "../appDownloader";
import { layerOf } from "../keys";
import { formatSize } from "../sizes";
import type { Download } from "../status";
import { DownloadNote, DownloadStatus, STATE_LOOKS } from "./DownloadStatus";

function mainAction(download: Download): "cancel" | "delete" | "download" | null {
  if (download.cancellable) return "cancel";
  if (download.storedBytes > 0) return "delete";

  return download.hasNewer || !(download.usable || download.unavailable) ? "download" : null;
}

export function DownloadRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const { key, state } = download;
  const name = t(`grids.${key}`);
  const request = (): void => void downloader.request([key]);

  async function askAndDelete(): Promise<void> {
    const size = formatSize(download.storedBytes, t);
    const agreed = await confirm({
      title: t("downloads.deleteTitle", { name }),
      message: t(
        LAYERS[layerOf(key)].dated ? "downloads.deleteBody" : "downloads.deleteDepthsBody",
        { size },
      ),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) await downloader.discard(key);
  }

  const buttons = {
    download: { icon: "download-outline", colour: "accent", onPress: request },
    cancel: { icon: "close", colour: "textMuted", onPress: () => downloader.cancel(key) },
    delete: { icon: "trash-outline", colour: "textMuted", onPress: askAndDelete },
  } as const;
  const action = mainAction(download);
  const failed = state === "failed" || download.historyFailure !== null;
  const canUpdate = download.hasNewer && state !== "downloading" && action !== "download";

  return (
    <View testID={`download-${key}`}>
      <Row
        title={name}
        {...STATE_LOOKS[state]}
        subtitle={<DownloadStatus download={download} />}
        trailing={
          action && (
            <View style={styles.action}>
              <IconButton {...buttons[action]} label={t(`downloads.action.${action}`, { name })} />
            </View>
          )
        }
      />
      <View style={styles.beneath}>
        {state === "downloading" ? (
          <ProgressBar label={name} share={download.progress} />
        ) : (
          <DownloadNote download={download} />
        )}
        {(failed || canUpdate) && (
          <Button
            kind="secondary"
            icon="refresh"
            label={t(
              failed ? "common.retry" : download.usable ? "downloads.update" : "downloads.resume",
            )}
            onPress={request}
            style={styles.again}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gutter, which leaves the longest state room on one line.
  action: { marginHorizontal: -10 },
  // Under the row's words, and taking no room when it is empty.
  beneath: { marginLeft: 46, marginTop: -8, marginBottom: 8, gap: 8 },
  again: { alignSelf: "flex-start", marginBottom: 4, paddingVertical: 10, paddingHorizontal: 16 },
});

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useThemedStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  track: { marginVertical: 4, borderRadius: 3, overflow: "hidden", backgroundColor: theme.line },
  done: { height: 6, backgroundColor: theme.accent },
}));
