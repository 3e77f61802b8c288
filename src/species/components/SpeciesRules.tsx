import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHomePort } from "@/boat/homePort";
import { NoticeRow } from "@/content/components/NoticeList";
import { RegulationRow } from "@/content/components/RegulationRow";
import { RULE_LOOKS, usePublished } from "@/content/notices";
import { rulePeriod } from "@/content/periods";
import { bindsIn, byCountry } from "@/content/rules";
import { useTimeWords } from "@/content/useTimeWords";
import { RULE_EFFECTS, type Regulation } from "@/ocean/api/content";
import { inLanguage } from "@/ocean/api/records";
import { joinFacts, useFormat } from "@/preferences/format";
import { Section } from "@/ui/Section";

/** Without a home port, every rule is taken to be one of home. */
type Rules = { home: Regulation[]; elsewhere: Regulation[] };

type Props = { rules: Rules; now: number };

const VERDICT_GAP = { gap: 6 };

export function useRulesOf(speciesId: string, now: number): Rules {
  const country = useHomePort()?.country ?? null;
  const { language } = useFormat();
  const homeFirst = byCountry(country);
  const rules = usePublished()
    .flatMap(({ rule }) => (rule?.speciesIds.includes(speciesId) ? inLanguage(rule, language) : []))
    .filter((rule) => rulePeriod(rule, now).phase !== "ended")
    .sort((a, b) => homeFirst(a, b) || Number(!a.effect) - Number(!b.effect));
  return {
    home: rules.filter((rule) => bindsIn(rule, country)),
    elsewhere: rules.filter((rule) => !bindsIn(rule, country)),
  };
}

/** "Closed today" or "Must be released", and where. What holds only abroad is grey. */
export function Verdicts({ rules: { home, elsewhere }, now }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTimeWords(now, { brief: true });

  function placeOf({ placeName, areaGeoJson, country: code }: Regulation): string {
    const country = t(`regulations.countries.${code ?? "regional"}`);
    if (placeName || areaGeoJson) return placeName || t("species.partOf", { country });
    return code ? country : t("regulations.noCountry");
  }

  const rows = [home, elsewhere].flatMap((group) =>
    RULE_EFFECTS.flatMap((effect) => {
      const inForce = group.filter(
        (rule) => rule.effect === effect && rulePeriod(rule, now).phase === "inForce",
      );
      if (inForce.length === 0) return [];
      const [end, ...otherEnds] = new Set(inForce.map(words.ofRule));
      return (
        <NoticeRow
          key={inForce[0].id}
          icon={RULE_LOOKS[effect].icon}
          tone={group === home ? RULE_LOOKS[effect].tone : "neutral"}
          title={t(`species.verdicts.${effect}`)}
          detail={joinFacts([...inForce.map(placeOf), otherEnds.length === 0 && end])}
          href={`/regulations/${inForce[0].id}`}
        />
      );
    }),
  );
  return (
    rows.length > 0 && (
      <View testID="verdicts" style={VERDICT_GAP}>
        {rows}
      </View>
    )
  );
}

export function SpeciesRules({ rules, now }: Props): ReactNode {
  const { t } = useTranslation();
  const section = (title: string, listed: Regulation[]): ReactNode =>
    listed.length > 0 && (
      <Section rows title={title}>
        {listed.map((rule) => (
          <RegulationRow key={rule.id} rule={rule} now={now} />
        ))}
      </Section>
    );
  return (
    <>
      {section(t("species.rules"), rules.home)}
      {section(t("species.rulesElsewhere"), rules.elsewhere)}
    </>
  );
}
