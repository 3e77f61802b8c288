import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SourceCredit } from "@/content/components/SourceCredit";
import { SpeciesRow } from "@/content/components/SpeciesRow";
import { useSpeciesList } from "@/content/species";
import type { Regulation } from "@/ocean/api/content";
import { inLanguage } from "@/ocean/api/records";
import { useFormat } from "@/preferences/format";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

const FULL_DATE = { day: "numeric", month: "long", year: "numeric" } as const;

export function RegulationDetail({ regulation }: { regulation: Regulation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rule = inLanguage(regulation, format.language);
  const related = useSpeciesList().data?.filter(({ fish }) => rule.speciesIds.includes(fish.id));
  const country = t(
    rule.country ? `regulations.countries.${rule.country}` : "regulations.noCountry",
  );
  const notRecorded = t("common.notRecorded");
  return (
    <Sheet title={rule.topic} subtitle={country}>
      <Text role="heading" aria-level={2} variant="title">
        {rule.title}
      </Text>
      <Text selectable>{rule.body}</Text>
      {!rule.confirmed && <Notice tone="warning" text={t("regulations.unconfirmedNotice")} />}
      <Section title={t("regulations.effectiveFrom")}>
        <Text>{rule.effectiveFrom ? format.date(rule.effectiveFrom, FULL_DATE) : notRecorded}</Text>
      </Section>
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
