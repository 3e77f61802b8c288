import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { subscribeKey } from "valtio/vanilla/utils";
import { preferences } from "./preferences";
import { stringsIn } from "./translations";
import type { Language } from "./translations/define";

// Numbers and dates are written as in the phone's own country, where it speaks the language.
const USUAL_LOCALE: Record<Language, string> = { es: "es-419", en: "en-US" };

function chooseLocale(): string {
  const chosen = preferences.language;
  const wanted: (string | null)[] = chosen === "auto" ? ["es", "en"] : [chosen];
  const own = getLocales().find(({ languageCode }) => wanted.includes(languageCode));
  if (own?.regionCode) return `${own.languageCode}-${own.regionCode}`;
  return USUAL_LOCALE[languageOf(own?.languageCode ?? chosen)];
}

export function languageOf(locale: string): Language {
  return locale.startsWith("es") ? "es" : "en";
}

export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: chooseLocale(),
    resources: { en: { translation: stringsIn("en") }, es: { translation: stringsIn("es") } },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  subscribeKey(preferences, "language", () => void i18next.changeLanguage(chooseLocale()), true);
}
