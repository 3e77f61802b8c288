import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SourceCredit } from "@/content/components/SourceCredit";
import { SpeciesPicture } from "@/content/components/SpeciesPicture";
import type { Species } from "@/ocean/api/content";
import { inLanguage } from "@/ocean/api/records";
import { useNow } from "@/platform/clock";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { isSpawning } from "../spawning";
import { SpawningMonths } from "./SpawningMonths";
import { SpeciesRules, useRulesOf, Verdicts } from "./SpeciesRules";
import { SpeciesSizes } from "./SpeciesSizes";

export function SpeciesDetail({ species }: { species: Species }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const now = useNow();
  const rules = useRulesOf(species.id, now);
  const fish = inLanguage(species, language);
  const otherName = inLanguage(species, language === "es" ? "en" : "es").commonName;
  const otherNameKey = language === "es" ? "species.englishName" : "species.spanishName";
  const aboutNames = [
    otherName !== fish.commonName && t(otherNameKey, { name: otherName }),
    fish.localNameUnconfirmed && t("species.nameUnconfirmed"),
  ].filter(Boolean);
  return (
    <Sheet title={fish.commonName} subtitle={fish.scientificName}>
      <Verdicts rules={rules} now={now} />
      <SpeciesPicture fish={fish} size="large" />
      {isSpawning(fish, now) && (
        <Badge tone="warning" icon="egg" label={t("species.spawningSeason")} />
      )}
      {aboutNames.length > 0 && <Text variant="detail">{aboutNames.join("\n")}</Text>}
      <SpeciesSizes fish={fish} />
      <SpeciesRules rules={rules} now={now} />
      <SpawningMonths fish={fish} />
      <Section title={t("species.methods")}>
        <Text>{fish.methods?.join(" · ") ?? t("common.notRecorded")}</Text>
        {fish.unconfirmedMethods && (
          <Text>
            {t("species.unconfirmedMethods", { methods: fish.unconfirmedMethods.join(" · ") })}
          </Text>
        )}
      </Section>
      {fish.notes !== "" && (
        <Section title={t("species.notes")}>
          <Text>{fish.notes}</Text>
        </Section>
      )}
      <SourceCredit source={fish.source} sourceUrl={fish.sourceUrl} />
    </Sheet>
  );
}
