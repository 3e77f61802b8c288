import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { log } from "@/platform/logger";
import { pickFile, shareFile } from "@/platform/sharing";
import { dateIn } from "@/preferences/zones";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { showToast } from "@/ui/Toast";
import { importGpx, MAX_GPX_MEGABYTES, undoImport, type Imported } from "../gpx/import";
import { GPX_TYPE, writeGpx } from "../gpx/write";
import { GpxError } from "../gpx/xml";
import { recordLatestReadings, type SavedPoint } from "../points";
import { showWriteFailure } from "../undo";

type GpxActions = {
  busy: boolean;
  importFile(): Promise<void>;
  exportPoints(points: SavedPoint[]): Promise<void>;
  /** What the last import did, with its Undo, or why it did nothing. */
  report: ReactNode;
  dropReport(): void;
};

async function pickGpx(): Promise<Uint8Array | null> {
  const picked = await pickFile(MAX_GPX_MEGABYTES * 1e6).catch((error) => {
    log.warn("Opening a file failed", error);
    throw new GpxError("unreadable");
  });
  if (picked === "tooLarge") throw new GpxError(picked, MAX_GPX_MEGABYTES);
  return picked;
}

export function useGpx(): GpxActions {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Imported | GpxError | null>(null);
  const dropReport = (): void => setOutcome(null);

  async function importFile(): Promise<void> {
    try {
      // Not busy yet: older browsers never tell that their picker was closed.
      const bytes = await pickGpx();
      if (!bytes) return;
      setBusy(true);
      const imported = await importGpx(bytes, randomUUID);
      setOutcome(imported);
      recordLatestReadings(imported.added);
    } catch (error) {
      if (error instanceof GpxError) setOutcome(error);
      else showWriteFailure(error);
    }
    setBusy(false);
  }

  async function exportPoints(points: SavedPoint[]): Promise<void> {
    const today = dateIn({ utcOffsetMinutes: -new Date().getTimezoneOffset() }, Date.now());
    const name = `${t("points.gpx.fileName")}-${today}.gpx`;
    try {
      await shareFile(name, GPX_TYPE, writeGpx(points));
    } catch (error) {
      log.warn("Exporting failed", error);
      showToast({ text: t("points.shareFailed") });
    }
  }

  const report = outcome && <ImportReport outcome={outcome} onUndone={dropReport} />;
  return { busy, importFile, exportPoints, dropReport, report: busy ? <Pending /> : report };
}

type ReportProps = { outcome: Imported | GpxError; onUndone: () => void };

function ImportReport({ outcome, onUndone }: ReportProps): ReactNode {
  const { t } = useTranslation();
  if (outcome instanceof GpxError) {
    const cause = t(`points.gpx.problems.${outcome.problem}`, { detail: outcome.detail });
    return <Notice tone="danger" icon="alert-circle" text={t("points.gpx.refused", { cause })} />;
  }
  const { added, known, outside } = outcome;
  const text = [
    t("points.gpx.added", { count: added.length }),
    known > 0 && t("points.gpx.known", { count: known }),
    outside > 0 && t("points.gpx.outside", { count: outside }),
  ]
    .filter(Boolean)
    .join(" ");
  if (added.length === 0) return <Notice text={text} />;
  return (
    <>
      <Notice tone="success" icon="checkmark-circle" text={text} />
      <Button
        kind="secondary"
        icon="arrow-undo"
        label={t("points.gpx.undo")}
        onPress={() => undoImport(outcome).then(onUndone, showWriteFailure)}
      />
    </>
  );
}
