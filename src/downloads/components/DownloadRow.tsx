import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/confirm";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { abandonDownload, discardGrid, requestDownloads } from "../actions";
import { formatSize } from "../sizes";
import type { Download } from "../status";
import { DownloadNote } from "./DownloadNote";
import { DownloadStatus, STATE_LOOKS } from "./DownloadStatus";
import { ProgressBar } from "./ProgressBar";

function mainAction(download: Download): "cancel" | "delete" | "download" | null {
  const { state, usable } = download;
  if (state === "downloading") return "cancel";
  if (download.storedBytes > 0) return "delete";
  if (state === "failed") return "cancel";
  return download.hasNewer || !(usable || download.unavailable) ? "download" : null;
}

export function DownloadRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const { key, state } = download;
  const name = t(`grids.${key}`);
  const request = (): void => void requestDownloads([key]);

  async function askAndDelete(): Promise<void> {
    const size = formatSize(download.storedBytes, t);
    const agreed = await confirm({
      title: t("downloads.deleteTitle", { name }),
      message: t(key === "bathy" ? "downloads.deleteDepthsBody" : "downloads.deleteBody", { size }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) await discardGrid(key);
  }

  const buttons = {
    download: { icon: "download-outline", colour: "accent", onPress: request },
    cancel: { icon: "close", colour: "textMuted", onPress: () => abandonDownload(key) },
    delete: { icon: "trash-outline", colour: "textMuted", onPress: askAndDelete },
  } as const;
  const action = mainAction(download);
  const canUpdate = action === "delete" && download.hasNewer;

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
        {(state === "failed" || canUpdate) && (
          <Button
            kind="secondary"
            icon="refresh"
            label={t(state === "failed" ? "common.retry" : "downloads.update")}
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
