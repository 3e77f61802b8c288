import { defineStrings } from "./define";

export const points = defineStrings(
  {
    title: "Points",
    none: "Long-press the map to save a point.",
    gone: "This point is not saved on this phone.",
    new: "New point",
    edit: "Edit point",
    rename: "Rename or write a note",
    delete: "Delete point",
    deleteTitle: "Delete “{{name}}”?",
    name: "Name",
    note: "Note",
    noteHint: "Optional. Your points never leave this phone.",
    nameMissing: "Give the point a name.",
    tooLong: "Use {{max}} characters at most. This has {{length}}.",
    recorded: "Last recorded {{date}}",
    history: {
      sst: "Sea temperature, 7 days ({{unit}})",
      chl: "Chlorophyll, 7 days ({{unit}})",
    },
  },
  {
    title: "Puntos",
    none: "Mantenga presionado el mapa para guardar un punto.",
    gone: "Este punto no está guardado en este teléfono.",
    new: "Nuevo punto",
    edit: "Editar punto",
    rename: "Cambiar nombre o nota",
    delete: "Eliminar punto",
    deleteTitle: "¿Eliminar «{{name}}»?",
    name: "Nombre",
    note: "Nota",
    noteHint: "Opcional. Sus puntos nunca salen de este teléfono.",
    nameMissing: "Póngale un nombre al punto.",
    tooLong: "Use {{max}} caracteres como máximo. Lleva {{length}}.",
    recorded: "Último registro: {{date}}",
    history: {
      sst: "Temperatura del mar, 7 días ({{unit}})",
      chl: "Clorofila, 7 días ({{unit}})",
    },
  },
);
