import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { downloader, useDownload } from "@/downloads/appDownloader";
import { BREAK_LAYERS } from "@/ocean/layers";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { choose, useChoices } from "../choices";
import { useGridWords } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";
import { ARROW_LAYER } from "../shown";

const STRENGTHS = [1, 2, 3] as const;

const TOOLS = [
  { name: "myWater", icon: "funnel", path: "/my-water" },
  { name: "colours", icon: "color-palette", path: "/colours" },
  { name: "area", icon: "stats-chart", path: "/area" },
] as const;

function BreakControls(): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { breaks, breakStrength } = useChoices();
  const { waters } = useShown();
  const sources = (breaks ? waters[breaks].grids : []).map((grid) =>
    t("layers.breaksFrom", { name: words.name(grid), date: words.origin(grid) }),
  );
  return (
    <Section title={t("layers.breaks")}>
      <Segmented
        label={t("layers.breaks")}
        options={[null, ...BREAK_LAYERS].map((value) => ({
          value,
          label: t(`layers.breakVariables.${value ?? "none"}`),
        }))}
        value={breaks}
        onChange={(value) => choose({ breaks: value })}
      />
      <Text variant="detail">{t("layers.breakStrength")}</Text>
      <Segmented
        label={t("layers.breakStrength")}
        options={STRENGTHS.map((value) => ({ value, label: t(`layers.strength${value}`) }))}
        value={breakStrength}
        onChange={(value) => choose({ breakStrength: value })}
      />
      {sources.length > 0 && <Text variant="detail">{sources.join(" ")}</Text>}
    </Section>
  );
}

export function MapTools(): ReactNode {
  const { t } = useTranslation();
  const { breaks, earlierBreaks, arrows, depthLines } = useChoices();
  const { usable } = useDownload(ARROW_LAYER);
  return (
    <>
      <BreakControls />
      <Section rows>
        {breaks && (
          <SwitchRow
            icon="time"
            title={t("layers.earlierBreaks")}
            subtitle={t("layers.earlierBreaksHint")}
            value={earlierBreaks}
            onChange={(value) => choose({ earlierBreaks: value })}
          />
        )}
        <SwitchRow
          icon="arrow-forward"
          title={t("layers.arrowSwitch")}
          subtitle={t("layers.arrowSwitchHint")}
          value={arrows}
          onChange={(value) => {
            choose({ arrows: value });
            if (value && !usable) void downloader.request([ARROW_LAYER]);
          }}
        />
        <SwitchRow
          icon="analytics"
          title={t("layers.depthLines")}
          subtitle={t("common.notForNavigation")}
          value={depthLines}
          onChange={(value) => choose({ depthLines: value })}
        />
        {TOOLS.map(({ name, icon, path }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`layers.${name}`)}
            subtitle={t(`layers.${name}Hint`)}
            onPress={() => router.push(path)}
          />
        ))}
      </Section>
    </>
  );
}
