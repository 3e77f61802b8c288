import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { depthUnitOf } from "@/preferences/units";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";

const CHOICES = [
  { name: "language", values: ["auto", "es", "en"] },
  { name: "units", values: ["metric", "imperial"] },
  { name: "depthUnit", values: ["metres", "fathoms", "feet"] },
  { name: "bearings", values: ["true", "magnetic"], hint: "bearingsHint" },
  { name: "theme", values: ["auto", "light", "dark"], hint: "autoTheme" },
] as const;

// Each language is named in itself, for the reader who can't read the one now showing.
const LANGUAGE_NAMES = { es: "Español", en: "English" };
const CRUISE_KNOTS = { min: 2, max: 60 };

function CruisingSpeed(): ReactNode {
  const { t } = useTranslation();
  const { cruiseKnots } = usePreferences();
  const changeBy = (knots: number): void => setPreferences({ cruiseKnots: cruiseKnots + knots });
  return (
    <Section rows title={t("settings.cruise")}>
      <Row
        title={`${cruiseKnots} ${t("common.knots")}`}
        subtitle={t("settings.cruiseHint")}
        trailing={
          <>
            <IconButton
              icon="remove-circle"
              colour="accent"
              label={t("settings.slower")}
              disabled={cruiseKnots <= CRUISE_KNOTS.min}
              onPress={() => changeBy(-1)}
            />
            <IconButton
              icon="add-circle"
              colour="accent"
              label={t("settings.faster")}
              disabled={cruiseKnots >= CRUISE_KNOTS.max}
              onPress={() => changeBy(1)}
            />
          </>
        }
      />
    </Section>
  );
}

export function PreferenceControls(): ReactNode {
  const { t } = useTranslation();
  const stored = usePreferences();
  const chosen = { ...stored, depthUnit: depthUnitOf(stored) };
  const nameOf = (value: (typeof CHOICES)[number]["values"][number]): string =>
    value === "es" || value === "en" ? LANGUAGE_NAMES[value] : t(`settings.${value}`);

  return (
    <>
      {CHOICES.map((choice) => (
        <Section key={choice.name} title={t(`settings.${choice.name}`)}>
          <Segmented
            label={t(`settings.${choice.name}`)}
            options={choice.values.map((value) => ({ value, label: nameOf(value) }))}
            value={chosen[choice.name]}
            onChange={(value) => setPreferences({ [choice.name]: value })}
          />
          {"hint" in choice && <Text variant="detail">{t(`settings.${choice.hint}`)}</Text>}
        </Section>
      ))}
      <CruisingSpeed />
    </>
  );
}
