import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "./confirm";
import { keepSheets } from "./sheet/navigation";

/** Asks before a form with unsaved text is left. Call the result, once saved, to leave freely. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  useEffect(() => (unsaved ? keepSheets() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: t("common.discardTitle"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
