import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Species } from "@/ocean/api/content";
import { useFormat } from "@/preferences/format";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { monthSpells } from "../spawning";
import { MonthStrip } from "./MonthStrip";

export function SpawningMonths({ fish }: { fish: Species }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const peak = fish.peakSpawnMonths ?? [];
  const season = fish.spawnMonths && [...fish.spawnMonths, ...peak];

  const nameOf = (month: number): string =>
    format.instant(Date.UTC(2001, month - 1, 15), { month: "long" });
  const spell = (months: number[]): string =>
    monthSpells(months)
      .map((ends) => [...new Set(ends)].map(nameOf).join("–"))
      .join(", ") || t("species.allYear");

  return (
    <Section title={t("species.spawnMonths")}>
      {season && <MonthStrip shaded={season} peak={peak} nameOf={nameOf} />}
      <View>
        <Text>{season ? spell(season) : t("common.notRecorded")}</Text>
        {peak.length > 0 && <Text>{t("species.peak", { months: spell(peak) })}</Text>}
        {fish.spawnPlace !== "" && (
          <Text variant="detail">{t("species.recordedIn", { place: fish.spawnPlace })}</Text>
        )}
      </View>
    </Section>
  );
}
