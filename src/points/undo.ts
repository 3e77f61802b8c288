import { t } from "i18next";
import { log } from "@/platform/logger";
import { showToast } from "@/ui/Toast";
import { removePoints, type SavedPoint } from "./points";

export function showWriteFailure(error: unknown): void {
  log.error("Saving failed", error);
  showToast({ text: t("common.saveFailed") });
}

export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  // An Undo that fails is offered again: nothing else holds the deleted points.
  const onPress = (): void =>
    void undo().catch((error) => {
      log.error("Undoing failed", error);
      offerUndo(t("common.saveFailed"), undo);
    });
  showToast({ text, action: { label: t("points.undo"), onPress } });
}

export async function deleteWithUndo(points: SavedPoint[]): Promise<void> {
  offerUndo(t("points.deleted", { count: points.length }), await removePoints(points));
}
