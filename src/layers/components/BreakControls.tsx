import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { gridKey } from "@/downloads/keys";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { choose, useChoices, WATER_VARIABLES } from "../choices";
import { useChosenGrids } from "../hooks/useChosenGrids";
import { useGridWords } from "../hooks/useGridWords";

const STRENGTHS = [1, 2, 3] as const;

export function BreakControls(): ReactNode {
  const { t } = useTranslation();
  const words = useGridWords();
  const { breaks, breakStrength } = useChoices();
  const grid = useChosenGrids().breaks;
  return (
    <Section title={t("layers.breaks")}>
      <Segmented
        label={t("layers.breaks")}
        options={[null, ...WATER_VARIABLES].map((value) => ({
          value,
          label: t(`layers.breakVariables.${value ?? "none"}`),
        }))}
        value={breaks}
        onChange={(value) => choose({ breaks: value })}
      />
      {breaks && (
        <>
          <Segmented
            label={t("layers.breakStrength")}
            options={STRENGTHS.map((value) => ({ value, label: t(`layers.strength${value}`) }))}
            value={breakStrength}
            onChange={(value) => choose({ breakStrength: value })}
          />
          <Text variant="detail">
            {grid &&
              `${t("layers.breaksFrom", { name: words.name(grid), date: words.origin(grid) })} `}
            {grid?.info.variant !== "high" &&
              t("layers.sharperBreaks", { name: t(`grids.${gridKey(breaks, "high")}`) })}
          </Text>
        </>
      )}
    </Section>
  );
}
