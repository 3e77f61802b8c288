import { defineStrings } from "./define";

export const trip = defineStrings(
  {
    course: "{{distance}} at {{bearing}}",
    north: { true: "true", magnetic: "magnetic" },
    northLetter: { true: "T", magnetic: "M" },
    courseFrom: { boat: "{{course}} from you", home: "{{course}} from {{name}}" },
    access: { denied: "Location is not allowed", off: "Location is switched off" },
    accessHelp: {
      denied:
        "To see your boat on the map, allow location for this app in the settings. Your position stays on this phone.",
      off: "Turn on Location in the phone's settings, then try again. GPS needs no signal and uses no data.",
    },
    openSettings: "Open settings",
    noFix: "No GPS position yet",
    noFixHelp: "Take the phone where it can see the sky, then try again.",
  },
  {
    course: "{{distance}} al {{bearing}}",
    north: { true: "V", magnetic: "M" },
    northLetter: { true: "V", magnetic: "M" },
    courseFrom: { boat: "Desde usted: {{course}}", home: "Desde {{name}}: {{course}}" },
    access: { denied: "Sin permiso de ubicación", off: "La ubicación está apagada" },
    accessHelp: {
      denied:
        "Para ver su lancha en el mapa, permita la ubicación a esta aplicación en los ajustes. Su posición se queda en este teléfono.",
      off: "Encienda la Ubicación en los ajustes del teléfono e intente de nuevo. El GPS no necesita señal ni gasta datos.",
    },
    openSettings: "Abrir ajustes",
    noFix: "Aún no hay posición GPS",
    noFixHelp: "Lleve el teléfono a cielo abierto e intente de nuevo.",
  },
);
