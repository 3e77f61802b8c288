import { COUNTRY_NAMES } from "@/ocean/api/names";
import { defineStrings } from "./define";

export const regulations = defineStrings(
  {
    title: "Regulations",
    notSynced: "No regulations are stored yet. Connect once and they stay on the phone.",
    removed: "This rule is not on this phone. It may have been withdrawn.",
    unconfirmed: "Not yet confirmed",
    unconfirmedNotice: "Not yet confirmed. Check with the fishing authority before you rely on it.",
    noCountry: "Country not recorded",
    countries: COUNTRY_NAMES.en,
    effectiveFrom: "Effective date",
    relatedSpecies: "Related species",
    near: "Near {{name}}; boundary not drawn",
    notInForce: "{{name}} (not in force today)",
    closedArea: "Closed area",
    more: "{{total}} more",
    onlyOutlines: "Only areas with an outline are shown",
  },
  {
    title: "Normativa",
    notSynced: "Aún no hay normas guardadas. Conéctese una vez y quedarán en el teléfono.",
    removed: "Esta norma no está en el teléfono. Puede que la hayan retirado.",
    unconfirmed: "Aún sin confirmar",
    unconfirmedNotice:
      "Aún sin confirmar. Consulte a la autoridad de pesca antes de guiarse por ella.",
    noCountry: "País sin registro",
    countries: COUNTRY_NAMES.es,
    effectiveFrom: "Vigente desde",
    relatedSpecies: "Especies relacionadas",
    near: "Cerca de: {{name}}; límite sin trazar",
    notInForce: "{{name}} (hoy no rige)",
    closedArea: "Zona cerrada a la pesca",
    more: "{{total}} más",
    onlyOutlines: "Solo se ven las zonas con límite trazado",
  },
);
