import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/ui/Notice";
import type { Readiness } from "../readiness";

const LOOKS = {
  downloading: { tone: "accent", icon: "arrow-down-circle" },
  lacking: { tone: "warning", icon: "alert-circle" },
  behind: { tone: "warning", icon: "arrow-down-circle" },
  stale: { tone: "warning", icon: "time" },
  ready: { tone: "success", icon: "checkmark-circle" },
} as const;

export function ReadinessNotice({ verdict, grids }: Readiness): ReactNode {
  const { t } = useTranslation();
  const name = t(`grids.${grids[0].key}`).toLowerCase();
  const text = t(`downloads.readiness.${verdict}`, { count: grids.length, name });
  return <Notice {...LOOKS[verdict]} text={text} />;
}
