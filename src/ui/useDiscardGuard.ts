import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "./confirm";
import { guardSheets } from "./sheet/navigation";

/** Asks before a form with unsaved text is left. Call the result, once saved, to leave freely. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const mayLeave = useCallback(async () => {
    released.current ||= await confirm({
      title: t("common.discardTitle"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      destructive: true,
    });
    return released.current;
  }, [t]);

  useEffect(() => (unsaved ? guardSheets(mayLeave) : undefined), [unsaved, mayLeave]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
