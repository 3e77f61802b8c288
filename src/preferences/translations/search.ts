import { defineStrings } from "./define";

export const search = defineStrings(
  {
    title: "Search",
    field: "Place or position",
    hint: "Type a port, a town, one of your points, or a position such as:\n9 30.5 N 85 10.2 W\n\nYou can also paste a message or a map link.",
    west: "W",
    kinds: { point: "Your point", port: "Port", town: "Town" },
    readAs: {
      degrees: "Read as decimal degrees",
      minutes: "Read as degrees and minutes",
      seconds: "Read as degrees, minutes and seconds",
      link: "Read from the link",
      swapped: "Read with the longitude first",
    },
    noMatch: "No port, town or point has that name. Try part of the name.",
    problems: {
      unreadable: "Type a latitude and then a longitude, such as 9.5, -85 or 9 30 N 85 00 W.",
      ambiguous: "This can be read in more than one way. Which do you mean?",
      sixty: "Minutes and seconds must be under 60.",
      range: "Latitude comes first and goes up to 90°; longitude goes up to 180°.",
      link: "This link does not hold the position. Open it, copy the latitude and longitude, and paste them here.",
    },
  },
  {
    title: "Buscar",
    field: "Lugar o posición",
    hint: "Escriba un puerto, un pueblo, uno de sus puntos o una posición, como:\n9 30.5 N 85 10.2 O\n\nTambién puede pegar un mensaje o un enlace de mapa.",
    west: "O",
    kinds: { point: "Su punto", port: "Puerto", town: "Pueblo" },
    readAs: {
      degrees: "Leído como grados decimales",
      minutes: "Leído como grados y minutos",
      seconds: "Leído como grados, minutos y segundos",
      link: "Leído del enlace",
      swapped: "Leído con la longitud primero",
    },
    noMatch: "Ningún puerto, pueblo o punto se llama así. Pruebe con parte del nombre.",
    problems: {
      unreadable: "Escriba la latitud y luego la longitud, como 9,5 -85 o 9 30 N 85 00 O.",
      ambiguous: "Esto se puede leer de varias formas. ¿Cuál es la suya?",
      sixty: "Los minutos y los segundos deben ser menores que 60.",
      range: "La latitud va primero y llega a 90°; la longitud llega a 180°.",
      link: "Este enlace no trae la posición. Ábralo, copie la latitud y la longitud, y péguelas aquí.",
    },
  },
);
