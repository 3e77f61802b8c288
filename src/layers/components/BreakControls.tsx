import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { gridKey } from "@/downloads/keys";
import { BREAK_LAYERS } from "@/ocean/layers";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { choose, useChoices } from "../choices";
import { useGridWords } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";

const STRENGTHS = [1, 2, 3] as const;

export function BreakControls(): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { breaks, breakStrength } = useChoices();
  const { waters } = useShown();
  const grids = breaks ? waters[breaks].grids : [];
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
      {breaks && (
        <Text variant="detail">
          {grids.map(
            (grid) =>
              `${t("layers.breaksFrom", { name: words.name(grid), date: words.origin(grid) })} `,
          )}
          {grids[0]?.info.variant !== "high" &&
            t("layers.sharperBreaks", { name: t(`grids.${gridKey(breaks, "high")}`) })}
        </Text>
      )}
    </Section>
  );
}
