import { defineStrings } from "./define";

export const licenses = defineStrings(
  {
    title: "Licenses",
    stored: "My licenses",
    none: "No licenses stored. Store yours to have its number with you at sea.",
    store: "Store a license",
    offer: "Did you buy a license? Store its number, type and expiry on this phone.",
    buy: "Buy online",
    buying:
      "You pay on the site of INCOPESCA, Costa Rica's fisheries authority, which sets the prices and terms. This app never sees your card. Keep the original document: what you store here is only a reminder.",
    openInBrowser: "Open in browser",
    inNewTab:
      "The site opens in a new tab. When you have bought your license, come back and store it here.",
    pageFailed: "The page did not load. Check your connection and try again.",
    guideTitle: "Which one do I need in Costa Rica?",
    kinds: {
      angler: "Sport fishing card",
      spearfishing: "Spearfishing card",
      boat: "Boat license",
      other: "Other",
    },
    guide: {
      angler:
        "The personal carné that each angler needs, of any nationality, for sport or tourist fishing at sea or inland.",
      spearfishing: "Spearfishing needs a permit and card of its own.",
      boat: "Belongs to the boat, not to the people aboard. Ask INCOPESCA which class yours needs.",
    },
    number: "License number",
    kind: "Type",
    expiry: "Expiry date",
    expiryExample: "For example 31 Dec 2027",
    lastDay: "Last day: {{date}}",
    valid: "Valid",
    expired: "Expired",
    edit: "Edit license",
    delete: "Delete license",
    deleteTitle: "Delete license {{number}}?",
    badNumber: "Use 4 to 30 characters: letters, digits and dashes only.",
    badDate: {
      unreadable: "Type the day, month and year, such as 31 Dec 2027.",
      impossible: "That date does not exist. Check the day and the month.",
      ambiguous: "The day and month could be either way round. Name the month, as in 3 Apr 2027.",
    },
  },
  {
    title: "Licencias",
    stored: "Mis licencias",
    none: "No tiene licencias guardadas. Anote la suya para llevar el número al mar.",
    store: "Anotar una licencia",
    offer: "¿Compró una licencia? Anote el número, el tipo y el vencimiento en este teléfono.",
    buy: "Comprar en línea",
    buying:
      "Se paga en el sitio de INCOPESCA, la autoridad pesquera de Costa Rica, que fija los precios y plazos. Esta app nunca ve su tarjeta. Conserve el documento original: lo que anote aquí es solo un recordatorio.",
    openInBrowser: "Abrir en el navegador",
    inNewTab:
      "El sitio se abre en otra pestaña. Cuando haya comprado su licencia, vuelva y anótela aquí.",
    pageFailed: "La página no cargó. Revise su conexión e inténtelo de nuevo.",
    guideTitle: "¿Cuál necesito en Costa Rica?",
    kinds: {
      angler: "Carné de pesca deportiva",
      spearfishing: "Carné de pesca con arpón",
      boat: "Licencia de embarcación",
      other: "Otra",
    },
    guide: {
      angler:
        "Es personal. Lo necesita cada pescador, nacional o extranjero, para la pesca deportiva o turística en el mar, ríos y lagos.",
      spearfishing: "La pesca con arpón requiere su propio permiso y carné.",
      boat: "Es de la embarcación, no de quienes van a bordo. Consulte a INCOPESCA cuál le corresponde.",
    },
    number: "Número de licencia",
    kind: "Tipo",
    expiry: "Fecha de vencimiento",
    expiryExample: "Por ejemplo 31/12/2027 o 31 dic 2027",
    lastDay: "Último día: {{date}}",
    valid: "Vigente",
    expired: "Vencida",
    edit: "Editar licencia",
    delete: "Eliminar licencia",
    deleteTitle: "¿Eliminar la licencia {{number}}?",
    badNumber: "Use de 4 a 30 caracteres: solo letras, números y guiones.",
    badDate: {
      unreadable: "Escriba el día, el mes y el año, por ejemplo 31/12/2027.",
      impossible: "Esa fecha no existe. Revise el día y el mes.",
      ambiguous: "El día y el mes se pueden confundir. Escriba el mes en letras: 3 abr 2027.",
    },
  },
);
