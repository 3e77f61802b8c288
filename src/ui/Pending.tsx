import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColours } from "@/preferences/theme";
import { Notice } from "./Notice";
import { GUTTER } from "./styles";

/** Stands in for stored data that is still being read, or could not be. */
export function Pending({ failed = false }: { failed?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColours();
  if (failed) return <Notice tone="danger" icon="alert-circle" text={t("common.readFailed")} />;
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={accent}
      style={{ padding: GUTTER }}
    />
  );
}
