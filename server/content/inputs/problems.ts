export const AREA_LIMITS = { characters: 250_000, positions: 5_000, nesting: 8 };

export const UPLOAD_LIMITS = {
  fileMb: 20,
  unpackedMb: 50,
  entries: 1_000,
  features: 5_000,
  seconds: 45,
  megapixels: 120,
  perMinute: 120,
};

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
  noPolygon:
    "There is no polygon in this, only points or lines. For a single spot, give a centre and a radius",
  flatRing: "Each polygon needs at least three corners that enclose an area",
  tooManyPositions: `Even simplified, the area has over ${AREA_LIMITS.positions} corners. Take fewer parts`,
  nestedTooDeep: `The GeoJSON nests over ${AREA_LIMITS.nesting} levels deep`,
  notDegrees: "The coordinates are not degrees. Export the area as WGS 84 (EPSG:4326)",
  swapped: "Latitude and longitude look swapped. GeoJSON puts longitude first: [-85.0, 9.5]",
  outsideRegion: "This lies outside the region (0 to 19°N, 96 to 76.5°W). West is negative",
  swappedCentre: "Latitude and longitude look swapped",
  twoAreas: "Give a centre and a radius or GeoJSON, not both",
  emptyFile: "The file is empty",
  fileTooLarge: `The file is over ${UPLOAD_LIMITS.fileMb} MB`,
  zipTooLarge: `The zip holds over ${UPLOAD_LIMITS.unpackedMb} MB or ${UPLOAD_LIMITS.entries} files. Zip only the layer that you need`,
  tooManyFeatures: `The file has over ${UPLOAD_LIMITS.features} features. Export only those that you need`,
  fileTooSlow: `The file could not be read in ${UPLOAD_LIMITS.seconds} seconds. It may be damaged`,
  notAreaFile:
    "This file is damaged, or is not GeoJSON, KML, KMZ or a zipped shapefile. Zip a shapefile with its .dbf and .prj, and save text as UTF-8",
  notPhoto: "This file is damaged, or is not a JPEG, PNG or WebP photo",
  tooManyPixels: `The photo is over ${UPLOAD_LIMITS.megapixels} megapixels`,
} as const;

export type Problem = keyof typeof PROBLEMS;

export class UnusableInput extends Error {
  constructor(readonly problem: Problem) {
    super(PROBLEMS[problem]);
  }
}
