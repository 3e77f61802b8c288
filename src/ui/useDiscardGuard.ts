import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { guardHistory } from "@/platform/history";
import { confirm } from "./confirm";
import { guardSheets } from "./sheet/navigation";

/** Asks before a form with unsaved text is left. Call the result, once saved, to leave freely. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const beforeLeaving = useCallback(
    async (leave: () => void) => {
      // Once released nothing is awaited: a dismissal put off would also close the next sheet.
      released.current ||= await confirm({
        title: t("common.discardTitle"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        destructive: true,
      });
      if (released.current) leave();
    },
    [t],
  );

  usePreventRemove(unsaved, ({ data }) => beforeLeaving(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (!unsaved) return;
    const stops = [
      guardSheets(beforeLeaving),
      guardHistory(() => !released.current, beforeLeaving),
    ];
    return () => stops.forEach((stop) => stop());
  }, [unsaved, beforeLeaving]);

  return () => {
    released.current = true;
  };
}
