import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOffline } from "@/api/offline";
import { freeBytes } from "@/platform/files/folder";
import { log } from "@/platform/logger";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { useReadiness } from "../appDownloader";
import { useHoldsSimulated } from "../openGrids";
import { formatSize } from "../sizes";
import { type Download, type Readiness } from "../status";
import { useUsage } from "../usage";
import { SimulatedBadge } from "./SimulatedBadge";

/** In bytes, measured again whenever the space in use changes. Null until it is known. */
function useFreeSpace(usedBytes: number): number | null {
  const [free, setFree] = useState<number | null>(null);
  useEffect(() => {
    freeBytes().then(setFree, (error) => log.warn("Measuring free space", error));
  }, [usedBytes]);
  return free;
}

export function DownloadSummary({ downloads }: { downloads: Download[] }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const simulated = useHoldsSimulated();
  const used = downloads.reduce((sum, { storedBytes }) => sum + storedBytes, 0);
  const free = useFreeSpace(used);
  const usage = useUsage();
  const size = (bytes: number): string => formatSize(bytes, t);
  return (
    <Section>
      <ReadinessNotice {...useReadiness()} simulated={simulated} />
      <SimulatedBadge />
      {offline && <Notice icon="cloud-offline" text={t("downloads.offline")} />}
      <Tiles>
        <Tile
          testID="space-used"
          label={t("downloads.used")}
          value={size(used)}
          notes={free === null ? [] : [t("downloads.free", { size: size(free) })]}
        />
        <Tile
          testID="data-used"
          label={t("downloads.thisMonth")}
          value={size(usage.bytes)}
          notes={[t("downloads.withoutWifi", { size: size(usage.cellularBytes) })]}
        />
      </Tiles>
    </Section>
  );
}

const LOOKS = {
  downloading: { tone: "accent", icon: "arrow-down-circle" },
  lacking: { tone: "warning", icon: "alert-circle" },
  elsewhere: { tone: "warning", icon: "alert-circle" },
  noForecast: { tone: "warning", icon: "alert-circle" },
  noTides: { tone: "warning", icon: "alert-circle" },
  behind: { tone: "warning", icon: "arrow-down-circle" },
  stale: { tone: "warning", icon: "time" },
  ready: { tone: "success", icon: "checkmark-circle" },
} as const;

type Props = Readiness & { simulated: boolean };

function ReadinessNotice({ verdict, grids, simulated }: Props): ReactNode {
  const { t } = useTranslation();
  const name = t(`grids.${grids[0].key}`).toLowerCase();
  // Nobody should be told to go to sea on the demo.
  const words = verdict === "ready" && simulated ? "demo" : verdict;
  const text = t(`downloads.readiness.${words}`, { count: grids.length, name });
  return <Notice {...LOOKS[verdict]} text={text} />;
}
