import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { EmptyState } from "@/ui/EmptyState";

/** Payment pages refuse to be framed, so a browser opens them in a tab of their own. */
export function CheckoutPage({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void Linking.openURL(url), [url]);
  return (
    <EmptyState
      icon="open-outline"
      text={t("licenses.inNewTab")}
      action={{ label: t("licenses.store"), onPress: () => router.replace("/licenses/edit") }}
    />
  );
}
