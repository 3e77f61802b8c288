export const AREA_LIMITS = { characters: 250_000, positions: 5_000, nesting: 8 };

/** What can be wrong with an editor's input, as the API words it. */
export const PROBLEMS = {
  required: "Fill this in",
  webAddress: "Give a full web address, starting with https://",
  date: "Give a date that exists, as year-month-day",
  dateTime: "Give a date and a time with its zone, such as 2027-05-01T06:00:00-06:00",
  dayOfYear: "Give a month and a day that exist, such as 03-01 for 1 March",
  countryTwice: "Give each country once",
  endBeforeStart: "The end must come after the start",
  aboveMaximum: "This is above the maximum size",
  unknownSpecies: "One of these species does not exist",
  notGeoJson: "This is not valid GeoJSON. Paste the whole file, from its first { to its last }",
  noPolygon: "This GeoJSON has no polygon. For a single spot, give a centre and a radius",
  flatRing: "Each polygon needs at least three corners that enclose an area",
  tooManyPositions: `The area has over ${AREA_LIMITS.positions} corners. Simplify it`,
  nestedTooDeep: `The GeoJSON nests over ${AREA_LIMITS.nesting} levels deep`,
  notDegrees: "The coordinates are not degrees. Export the area as WGS 84 (EPSG:4326)",
  swapped: "Latitude and longitude look swapped. GeoJSON puts longitude first: [-85.0, 9.5]",
  outsideRegion: "This lies outside the region (0 to 19°N, 96 to 76.5°W). West is negative",
  swappedCentre: "Latitude and longitude look swapped",
  twoAreas: "Give a centre and a radius or GeoJSON, not both",
} as const;

export type Problem = keyof typeof PROBLEMS;
