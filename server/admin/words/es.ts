import { es } from "date-fns/locale/es";
import { ALERT_TYPE_NAMES, COUNTRY_NAMES } from "@/ocean/api/names";
import type { Words } from "./en";
import { SPANISH_FORMS } from "./esForms";

export const SPANISH: Words = {
  ...SPANISH_FORMS,
  language: "es",
  otherLanguage: "en",
  otherLanguageName: "English",
  dateLocale: es,
  alertTypes: ALERT_TYPE_NAMES.es,
  countries: COUNTRY_NAMES.es,
  site: "Edición",
  signIn: "Entrar",
  signInLead: "Publique alertas, normas y especies en todos los teléfonos.",
  signOut: "Salir",
  secret: "Clave de edición",
  secretHint: "La tiene quien administra este servidor.",
  kinds: {
    status: { list: "Estado" },
    alerts: {
      list: "Alertas",
      add: "Nueva alerta",
      edit: "Editar alerta",
      remove: "¿Eliminar esta alerta?",
      empty: "Aún no hay alertas. Una nueva sale a los teléfonos cuando usted la confirma.",
    },
    regulations: {
      list: "Normativa",
      add: "Nueva norma",
      edit: "Editar norma",
      remove: "¿Eliminar esta norma?",
      empty: "Aún no hay normas. Agregue la primera.",
    },
    species: {
      list: "Especies",
      add: "Nueva especie",
      edit: "Editar especie",
      remove: "¿Eliminar esta especie?",
      empty: "Aún no hay especies. Agregue la primera.",
    },
  },
  alsoTranslated: "Esto se publica en dos idiomas. Al cambiar un texto, cambie ambos.",
  toTranslation: "Ir a la traducción",
  save: "Guardar",
  cancel: "Cancelar",
  delete: "Eliminar",
  deleteLead: "Desaparece de cada teléfono en su próxima sincronización. No se puede deshacer.",
  previous: "Anterior",
  next: "Siguiente",
  unconfirmed: "Aún sin confirmar",
  ended: "Finalizada",
  nowPublished: "Publicado ahora:",
  review: {
    start: "Revisar y enviar",
    title: "¿Enviar esta alerta?",
    lead: "Llega a todos los teléfonos. Podrá editarla o eliminarla después, pero no retirar la notificación.",
    send: "Enviar alerta",
    revise: "Seguir editando",
    noEnd: "Hasta que la elimine",
    noArea: "Ninguna",
    circle: (km, north, west) => `${km} km alrededor de ${north}°N, ${west}°O`,
    outline: (north, west) => `Un contorno dentro de ${north}°N, ${west}°O`,
  },
  done: { sent: "Alerta enviada.", saved: "Se guardó.", deleted: "Se eliminó." },
  warnings: {
    invalid: "No se guardó nada. Corrija los campos marcados.",
    editedMeanwhile:
      "Otra persona cambió esto mientras usted editaba, así que no se guardó nada. Su versión aparece bajo cada campo que difiere. Guarde de nuevo para reemplazarla.",
    deletedMeanwhile:
      "Otra persona eliminó esto mientras usted editaba. Su texto sigue aquí y puede publicarlo como nuevo.",
    changedBeforeDelete: "Otra persona acaba de cambiar esto y no se eliminó. Revíselo primero.",
  },
  refusals: {
    title: "No se pudo hacer",
    back: "Volver a las listas",
    wrongSecret: "Esa no es la clave de edición.",
    signedOut: "Su sesión terminó y no se guardó nada. Entre e intente de nuevo.",
    signInToSave: "Su sesión terminó. Entre aquí para seguir con lo que escribió.",
    tooManyGuesses: "Demasiadas claves incorrectas. Espere cinco minutos e intente de nuevo.",
    foreignForm: "Este formulario no viene de su sesión actual, así que no se cambió nada.",
    missing: "Esto ya no existe. Puede que alguien lo haya eliminado.",
    tooLarge: "El formulario pasa de 1 MB. Vuelva atrás y acórtelo.",
    folderGone:
      "La carpeta de datos del servidor ya no está, así que no se guardó nada. Pida a quien lo administra que lo reinicie.",
    diskFull:
      "El disco del servidor está lleno, así que no se guardó nada. Avise a quien lo administra.",
    readOnly:
      "El servidor no puede escribir en su disco, así que no se guardó nada. Avise a quien lo administra.",
    failed: "El servidor no pudo hacerlo y no se cambió nada.",
  },
};
