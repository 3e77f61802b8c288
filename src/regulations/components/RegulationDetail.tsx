import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SourceCredit } from "@/content/components/SourceCredit";
import { SpeciesRow } from "@/content/components/SpeciesRow";
import { isInSeason } from "@/content/periods";
import { useSpeciesList } from "@/content/species";
import { useTimeWords } from "@/content/useTimeWords";
import type { Regulation } from "@/ocean/api/content";
import { inLanguage } from "@/ocean/api/records";
import { useNow } from "@/platform/clock";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { AreaButtons } from "./AreaMarks";

const DAY = { day: "numeric", month: "long" } as const;
const FULL_DATE = { ...DAY, year: "numeric" } as const;

export function RegulationDetail({ regulation }: { regulation: Regulation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rule = inLanguage(regulation, format.language);
  const related = useSpeciesList().data?.filter(({ fish }) => rule.speciesIds.includes(fish.id));
  const country = t(
    rule.country ? `regulations.countries.${rule.country}` : "regulations.noCountry",
  );
  const now = useNow();
  const status = useTimeWords(now).ofRule(rule);
  // In a leap year, which has every day.
  const dayOfYear = (monthDay: string): string => format.date(`2000-${monthDay}`, DAY);
  const notRecorded = t("common.notRecorded");
  return (
    <Sheet
      title={rule.topic}
      subtitle={country}
      footer={rule.areaGeoJson && <AreaButtons id={rule.id} areaGeoJson={rule.areaGeoJson} />}
    >
      {status && <Badge label={status} tone={isInSeason(rule, now) ? "danger" : "neutral"} />}
      <Text role="heading" aria-level={2} variant="title">
        {rule.title}
      </Text>
      <Text selectable>{rule.body}</Text>
      {!rule.confirmed && <Notice tone="warning" text={t("regulations.unconfirmedNotice")} />}
      {rule.season && (
        <Section title={t("regulations.season")}>
          <Text>{`${dayOfYear(rule.season.from)} – ${dayOfYear(rule.season.to)}`}</Text>
        </Section>
      )}
      {Boolean(rule.placeName || rule.areaRough) && (
        <Section title={t("regulations.place")}>
          {Boolean(rule.placeName) && <Text>{rule.placeName}</Text>}
          {rule.areaRough && <Text>{t("regulations.roughPlace")}</Text>}
        </Section>
      )}
      <Section title={t("regulations.effectiveFrom")}>
        <Text>{rule.effectiveFrom ? format.date(rule.effectiveFrom, FULL_DATE) : notRecorded}</Text>
      </Section>
      {rule.effectiveTo && (
        <Section title={t("regulations.effectiveTo")}>
          <Text>{format.date(rule.effectiveTo, FULL_DATE)}</Text>
        </Section>
      )}
      {related && related.length > 0 && (
        <Section rows title={t("regulations.relatedSpecies")}>
          {related.map((listed) => (
            <SpeciesRow key={listed.fish.id} {...listed} />
          ))}
        </Section>
      )}
      <SourceCredit source={rule.source} sourceUrl={rule.sourceUrl} />
    </Sheet>
  );
}
