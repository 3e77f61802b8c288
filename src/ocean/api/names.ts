import type { AlertType } from "./alerts";
import type { Country } from "./content";
import type { ContentLanguage } from "./records";

// The app and the editor's page call these by the same names.

export const ALERT_TYPE_NAMES: Record<ContentLanguage, Record<AlertType, string>> = {
  en: {
    weather: "Weather",
    red_tide: "Red tide",
    ban: "Fishing ban",
    tournament: "Tournament",
    other: "Other",
  },
  es: {
    weather: "Clima",
    red_tide: "Marea roja",
    ban: "Veda",
    tournament: "Torneo",
    other: "Otro",
  },
};

const SAME_IN_BOTH = {
  CR: "Costa Rica",
  SV: "El Salvador",
  GT: "Guatemala",
  HN: "Honduras",
  NI: "Nicaragua",
};

export const COUNTRY_NAMES: Record<ContentLanguage, Record<Country, string>> = {
  en: { ...SAME_IN_BOTH, PA: "Panama", BZ: "Belize", regional: "Central America" },
  es: { ...SAME_IN_BOTH, PA: "Panamá", BZ: "Belice", regional: "Centroamérica" },
};
