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

type Props = Readiness & { simulated: boolean };

export function ReadinessNotice({ verdict, grids, simulated }: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`grids.${grids[0].key}`).toLowerCase();
  // Nobody should be told to go to sea on the demo.
  const words = verdict === "ready" && simulated ? "demo" : verdict;
  const text = t(`downloads.readiness.${words}`, { count: grids.length, name });
  return <Notice {...LOOKS[verdict]} text={text} />;
}
