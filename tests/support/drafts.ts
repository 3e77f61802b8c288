/** The least that a script may post: the spec's fields and no others. */
export const DRAFTS = {
  alerts: {
    type: "red_tide",
    title: "Red tide in the Gulf of Nicoya",
    body: "Do not gather shellfish.",
    areaGeoJson: null,
    validFrom: "2027-01-07T12:00:00.000Z",
    validTo: null,
  },
  regulations: {
    topic: "Closed seasons",
    title: "Snapper closure",
    body: "No snapper fishing.",
    effectiveFrom: "2027-05-01",
    speciesIds: [],
  },
  species: {
    commonName: "Almaco jack",
    scientificName: "Seriola rivoliana",
    typicalCm: 90,
    maxCm: 160,
    minLegalCm: null,
    spawnMonths: [4, 5],
    methods: ["Jigging"],
    notes: "",
    imageUrl: "",
  },
};

/** Anticlockwise, in the Gulf of Nicoya. */
export const NICOYA_RING = [
  [-85.1, 9.6],
  [-84.6, 9.6],
  [-84.6, 10.1],
  [-85.1, 10.1],
  [-85.1, 9.6],
];

export const NICOYA_AREA = { type: "Polygon", coordinates: [NICOYA_RING] };

export const MARKUP = `</textarea><img src=x onerror="alert(1)"> 'a' & "b" {{c}} <%= 1 %>`;

/** A KML file of named rings. */
export function kmlOf(rings: Record<string, number[][]>): string {
  const placemarks = Object.entries(rings).map(
    ([name, ring]) => `<Placemark><name><![CDATA[${name}]]></name><Polygon><outerBoundaryIs>
      <LinearRing><coordinates>${ring.join(" ")}</coordinates></LinearRing>
    </outerBoundaryIs></Polygon></Placemark>`,
  );
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join("")}</Document></kml>`;
}
