import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { setPreferences, usePreferences, type Preferences } from "@/preferences/preferences";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";

const CHOICES = [
  { name: "language", values: ["auto", "es", "en"] },
  { name: "units", values: ["metric", "imperial"] },
  { name: "theme", values: ["auto", "light", "dark"] },
] as const;

// Each language is named in itself, for the reader who can't read the one now showing.
const LANGUAGE_NAMES = { es: "Español", en: "English" };

export function PreferenceControls(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const nameOf = (value: Preferences["language" | "units" | "theme"]): string =>
    value === "es" || value === "en" ? LANGUAGE_NAMES[value] : t(`settings.${value}`);

  return CHOICES.map(({ name, values }) => (
    <Section key={name} title={t(`settings.${name}`)}>
      <Segmented
        label={t(`settings.${name}`)}
        options={values.map((value) => ({ value, label: nameOf(value) }))}
        value={preferences[name]}
        onChange={(value) => setPreferences({ [name]: value })}
      />
      {name === "theme" && <Text variant="detail">{t("settings.autoTheme")}</Text>}
    </Section>
  ));
}
