import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCourse } from "@/boat/course";
import { useChoices } from "@/layers/choices";
import { useGridWords } from "@/layers/hooks/useGridWords";
import { selectionAt, useSelect } from "@/map/selection";
import type { BreakLayer } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import type { IconName } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { BREAK_SEARCH_NMI, type BreakSearch, type NearbyBreak } from "../nearbyBreaks";

const ICONS: Record<BreakLayer, IconName> = { sst: "thermometer", chl: "water" };

function useBreakWords(): (found: NearbyBreak) => { name: string; size: string; note: string } {
  const { t } = useTranslation();
  const words = useGridWords();
  return ({ variable, line, grid, date }) => ({
    name: t(`probe.breakOf.${variable}`),
    size: words.breakSize(variable, line),
    note: `${t(`layers.strength${line.strength}`)} · ${words.day(grid, date)}`,
  });
}

export function SelectedBreak({ found }: { found: NearbyBreak }): ReactNode {
  const { name, size, note } = useBreakWords()(found);
  return (
    <View accessible testID="break">
      <Text tight variant="label">
        {name}: {size}
      </Text>
      <Text tight variant="detail">
        {note}
      </Text>
    </View>
  );
}

export function NearestBreaks({
  from,
  breaks,
}: {
  from: Position;
  breaks: BreakSearch[];
}): ReactNode {
  const { t } = useTranslation();
  const describe = useBreakWords();
  const course = useCourse();
  const select = useSelect();
  const { breakStrength } = useChoices();
  const none = t(`probe.noBreak${breakStrength}`, {
    distance: `${BREAK_SEARCH_NMI} ${t("common.nauticalMiles")}`,
  });
  if (breaks.length === 0) return null;
  return (
    <Section rows title={t("probe.nearestBreaks")}>
      {breaks.map(({ variable, found }) => {
        if (!found) {
          return (
            <Row
              key={variable}
              icon={ICONS[variable]}
              tone="neutral"
              title={t(`probe.breakOf.${variable}`)}
              subtitle={none}
            />
          );
        }
        const { name, size, note } = describe(found);
        return (
          <Row
            key={variable}
            icon={ICONS[variable]}
            title={name}
            subtitle={[
              t("probe.fromHere", { course: course(from, found.position) }),
              size,
              note,
            ].join("\n")}
            onPress={() => select(selectionAt(found.position, `${found.variable}-break`))}
          />
        );
      })}
    </Section>
  );
}
