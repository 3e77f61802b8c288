import { defineStrings } from "./define";

export const edges = defineStrings(
  {
    title: "Best edges",
    within: { boat: "Within {{reach}} of you", home: "Within {{reach}} of {{name}}" },
    fromOpenSea: "Land is in the way, so these courses start at the open sea: {{course}}.",
    lookWithin: "Look within (nmi)",
    held: "Held {{days}} days",
    heldOrMore: "Held {{days}} days or more",
    isNew: "New: found on one day only",
    noEarlierDay: "No earlier day to compare",
    stays: "stays in place",
    drifts: "drifts {{compass}}, {{distance}} a day",
    shared: { sst: "With a color break", chl: "With a temperature break" },
    dropOff: "On a drop-off",
    blue: "Nearest blue water",
    inBlue: { boat: "You are in blue water", home: "The water is blue from the start" },
    noBlue: "None seen within {{reach}}",
    noColour: "Download chlorophyll to find it",
    none: "No edge was found within {{reach}}.",
    tryHd: "HD shows edges that these maps miss.",
    noWater: "Download temperature or chlorophyll to find their edges.",
    noOrigin: "Choose your home port, to see the edges within its reach.",
    choosePort: "Choose home port",
    useLocation: "Use my position",
    steer: "Steer here",
    ranking:
      "Strong, lasting and near edges come first, and those with a color break or a drop-off. They say where the water changes, not where the fish are.",
    guide: {
      title: "How to read this",
      intro:
        "Satellites measure the sea each day, and the map paints it in colors. The bar on top says what each color means. Tap the sea for the figures at that place.",
      topics: {
        sst: "Red is warmer and blue is cooler. The colors stretch to fit the water in view, so check the bar: the whole range may be only a few degrees.",
        chl: "The color of the water. Blue is clear ocean water. Green has more plankton, or mud near a river mouth.",
        currents:
          "Arrows point where the water goes, and are longer where it is faster. Where they run together, logs and weed gather.",
        sla: "How much higher or lower than usual the sea stands. Low (blue) means cool water rising from below. High (red) means a deep pool of warm water.",
        thermocline:
          "How deep the warm surface water goes. Where it is shallow, cold water lies close beneath the boat.",
        bathy:
          "Darker is deeper. Where the dashed lines lie close together, the bottom drops off. It is too rough to navigate by.",
        wind: "A forecast, in knots. Arrows point where the wind blows to. Squalls can be much stronger.",
        waves:
          "A forecast of the mean height of the larger waves. Some will be nearly twice as high.",
      },
      edgesTitle: "Edges (breaks)",
      edges:
        "The black lines mark where two waters meet; a thicker line is a sharper change. Bait often gathers there. An edge can move miles in a day, so look for it around the line.",
      datesTitle: "Dates and clouds",
      dates:
        "The picture is often a day or two old: check its date. Under clouds the map shows an earlier day or an estimate. Gray means no data.",
    },
  },
  {
    title: "Mejores frentes",
    within: { boat: "Hasta {{reach}} de usted", home: "Hasta {{reach}} de {{name}}" },
    fromOpenSea: "Hay tierra de por medio: estos rumbos parten de mar abierto, a {{course}}.",
    lookWithin: "Buscar hasta (mn)",
    held: "Lleva {{days}} días",
    heldOrMore: "Lleva {{days}} días o más",
    isNew: "Nuevo: aparece solo un día",
    noEarlierDay: "Sin día anterior para comparar",
    stays: "no se mueve",
    drifts: "va al {{compass}}, {{distance}} por día",
    shared: { sst: "Con frente de color", chl: "Con frente de temperatura" },
    dropOff: "Sobre un veril",
    blue: "Agua azul más cercana",
    inBlue: { boat: "Usted está en agua azul", home: "El agua es azul desde la salida" },
    noBlue: "No se ve a menos de {{reach}}",
    noColour: "Descargue la clorofila para buscarla",
    none: "No se encontró ningún frente a menos de {{reach}}.",
    tryHd: "En HD se ven frentes que estos mapas no muestran.",
    noWater: "Descargue la temperatura o la clorofila para buscar sus frentes.",
    noOrigin: "Elija su puerto para ver los frentes que tiene al alcance.",
    choosePort: "Elegir mi puerto",
    useLocation: "Usar mi posición",
    steer: "Ir a este lugar",
    ranking:
      "Van primero los frentes fuertes, duraderos y cercanos, y los que tienen cambio de color o veril. Dicen dónde cambia el agua, no dónde está el pescado.",
    guide: {
      title: "Cómo leer el mapa",
      intro:
        "Los satélites miden el mar cada día y el mapa lo pinta de colores. La barra de arriba dice qué significa cada color. Toque el mar para ver los datos de ese lugar.",
      topics: {
        sst: "El rojo es más caliente y el azul más frío. Los colores se ajustan al agua que se ve, así que mire la barra: de punta a punta puede haber pocos grados.",
        chl: "El color del agua. El azul es agua clara de mar afuera. El verde tiene más plancton, o barro cerca de la boca de un río.",
        currents:
          "Las flechas apuntan hacia donde va el agua y son más largas donde corre más. Donde se juntan se acumulan palos y basura.",
        sla: "Cuánto más alto o más bajo que de costumbre está el mar. Bajo (azul) es agua fría que sube del fondo. Alto (rojo) es una poza honda de agua caliente.",
        thermocline:
          "Hasta qué profundidad llega el agua caliente de arriba. Donde es poco honda, el agua fría está cerca de la superficie.",
        bathy:
          "Más oscuro es más hondo. Donde las líneas punteadas se juntan, el fondo cae de golpe: es un veril. No tiene detalle para navegar.",
        wind: "Un pronóstico, en nudos. Las flechas apuntan hacia donde va el viento. Un chubasco puede ser mucho más fuerte.",
        waves:
          "Un pronóstico de la altura media de las olas más grandes. Algunas llegan casi al doble.",
      },
      edgesTitle: "Frentes",
      edges:
        "Las líneas negras marcan dónde se juntan dos aguas; entre más gruesa, más brusco el cambio. Ahí suele juntarse la carnada. Un frente puede moverse millas en un día: búsquelo alrededor de la línea.",
      datesTitle: "Fechas y nubes",
      dates:
        "La imagen suele tener uno o dos días: mire la fecha. Bajo las nubes el mapa muestra un día anterior o un cálculo. El gris es mar sin datos.",
    },
  },
);
