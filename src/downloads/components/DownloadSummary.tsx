import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOffline } from "@/api/offline";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { useHoldsSimulated } from "../heldGrids";
import { useFreeSpace } from "../hooks/useFreeSpace";
import { judgeReadiness } from "../readiness";
import { formatSize } from "../sizes";
import type { Download } from "../status";
import { ReadinessNotice } from "./ReadinessNotice";
import { SimulatedBadge } from "./SimulatedBadge";

export function DownloadSummary({ downloads }: { downloads: Download[] }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const simulated = useHoldsSimulated();
  const used = downloads.reduce((sum, { storedBytes }) => sum + storedBytes, 0);
  const free = useFreeSpace(used);
  return (
    <Section>
      <ReadinessNotice {...judgeReadiness(downloads)} simulated={simulated} />
      <SimulatedBadge />
      {offline && <Notice icon="cloud-offline" text={t("downloads.offline")} />}
      <Tiles>
        <Tile testID="space-used" label={t("downloads.used")} value={formatSize(used, t)} />
        <Tile label={t("downloads.free")} value={free === null ? "…" : formatSize(free, t)} />
      </Tiles>
    </Section>
  );
}
