import fc from "fast-check";
import { expect, it } from "vitest";
import { parsePosition, PositionError, readPositions } from "@/ocean/typedPosition";
import fieldCases from "./typedPositions.json";

it.each([
  "9.5, -85",
  "9.5,-85",
  "9,5 -85,0",
  "9,5,-85,0",
  "9,5; -85",
  "9°30.0'N 85°00'W",
  "9 30 N 85 0 O",
  "9 30 n 85 0 w",
  "N 9 30 W 85 0",
  "N09°30.000' W085°00.000'",
  "9º30’N, 85º00’O",
  `9°30'00"N 85°00'00.0"W`,
  "9°30′00″ norte 85° oeste",
  "85 W 9.5 N",
  "9.5N85W",
  "9 30 -85 0",
  "(9.5, −85)",
  "lat: 9.5 lon: -85",
  "  9.5\u00a0\t-85\n",
  "9-30N 85-00W",
  "09-30-00N, 085-00-00W",
  "9°30'N - 85°00'W",
  "9.5-85",
  "930N 8500W",
  "093000N 0850000W",
  "N0930000 W08500000",
  "09.30.000 N 085.00.000 W",
  "9,30,000 N 85,00,000 O",
  "9°30',-85°00'",
  "N: 9°30' W: 85°00'",
  "9°30' LN, 85°00' LO.",
  "9 grados y 30 minutos norte, 85 grados oeste",
  "9 degrees 30 minutes 0 seconds north and 85 degrees 0 minutes 0 seconds west",
  "Latitud Norte 9 30 Longitud Oeste 85 00",
  "longitud: -85,0\nlatitud: 9,5",
  "-85 lon 9.5 lat",
  '{"lng": -85, "lat": 9.5}',
  "Bajo 26\n9°30.000′N 85°00.000′O",
  "Hay dorado en 9.5000, -85.0000 desde las 6",
  "La 26\n9°30.000′N 85°00.000′W\nhttps://example.org/?at=9.50000,-85.00000",
  "geo:9.5,-85,12;u=35",
  "geo:0,0?q=9.5,-85(Bajo+26)",
  "https://www.google.com/maps/@9.5,-85,12z",
  "https://www.google.com/maps/place/Bajo/@9.1,-84.2,9z/data=!4m4!3m3!8m2!3d9.5!4d-85",
  "https://www.google.com/maps/search/9.5,+-85?entry=tts",
  "https://www.google.com/maps/dir/9.4,-84.2/9.5,-85/@9.45,-84.6,9z",
  "https://www.google.com/maps/search/?api=1&query=9.5%2c-85",
  "https://maps.apple.com/?ll=9.5,-85&q=Bajo",
  "https://waze.com/ul?ll=9.5%2C-85&navigate=yes",
  "https://www.openstreetmap.org/?mlon=-85&mlat=9.5#map=9/9.1/-84.2",
  "https://www.openstreetmap.org/#map=9/9.5/-85",
])("reads %j", (text) => {
  expect(parsePosition(text)).toEqual({ lat: 9.5, lon: -85 });
});

it.each([
  ["", "unreadable"],
  ["Quepos", "unreadable"],
  ["9.5", "unreadable"],
  ["9°30'N", "unreadable"],
  ["9 N 85 N", "unreadable"],
  ["-9.5 N 85 W", "unreadable"],
  [`9.5, -85${" ".repeat(2000)}`, "unreadable"],
  ["9,5,85", "ambiguous"],
  ["9 30 85", "ambiguous"],
  ["9 75 N 85 0 W", "sixty"],
  ["95, -85", "range"],
  ["9, -185", "range"],
  ["9,30,85,00", "ambiguous"],
  ["0975N 08500W", "range"],
  ["-9°30'N 85°00'W", "unreadable"],
  ["de 9.500, -85.000 a 9.600, -85.100", "ambiguous"],
  ["https://maps.app.goo.gl/9x85Ab", "link"],
  ["geo:0,0?q=Quepos", "link"],
  ["https://maps.google.com/?q=9+30+85+00", "link"],
  ["geo:95,-85", "range"],
])("refuses %j as %s", (text, problem) => {
  expect(() => parsePosition(text)).toThrow(expect.objectContaining({ problem }));
});

it("reads any position back from each way of writing it", () => {
  const split = (degrees) => [Math.floor(degrees), ((degrees % 1) * 60).toFixed(4)];
  const styles = [
    (lat, west) => `${lat.toFixed(4)} -${west.toFixed(4)}`,
    (lat, west) => `${lat.toFixed(4)}, -${west.toFixed(4)}`,
    (lat, west) => `${split(lat).join("°")}'N ${split(west).join("°")}'W`,
    (lat, west) => `${split(west).join(" ")} o ${split(lat).join(" ")} n`,
  ];
  const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
  const roundTrip = (lat, west, write, mark) => {
    const read = parsePosition(write(lat, west).replaceAll(".", mark));
    expect(read).toEqual({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(-west, 5) });
  };
  fc.assert(
    fc.property(
      degrees(0, 19),
      degrees(76, 96),
      fc.constantFrom(...styles),
      fc.constantFrom(".", ","),
      roundTrip,
    ),
    { seed: 7, numRuns: 1000 },
  );
});

it("gives a position on Earth or a named problem for any text", () => {
  const text = fc.string({ unit: fc.constantFrom(...`0123456789 .,-°'"NSWOe`), maxLength: 24 });
  const isSound = (typed) => {
    try {
      const { lat, lon } = parsePosition(typed);
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    } catch (error) {
      return error instanceof PositionError;
    }
  };
  fc.assert(fc.property(text, isSound), { seed: 7, numRuns: 5000 });
});

it("takes a bare longitude for west only when asked to", () => {
  expect(parsePosition("9 30 85 00").lon).toBe(85);
  expect(parsePosition("9 30 85 00", { assumeWest: true }).lon).toBe(-85);
  expect(parsePosition("9 30 N 85 00 E", { assumeWest: true }).lon).toBe(85);
});

it.each(fieldCases)("reads $text, as seen in the field", ({ text, lat, lon }) => {
  expect(parsePosition(text, { assumeWest: true })).toEqual({
    lat: expect.closeTo(lat, 5),
    lon: expect.closeTo(lon, 5),
  });
});

it("gives both readings of commas that may be decimal or not", () => {
  expect(readPositions("9,30,85,00", { assumeWest: true })).toEqual([
    { lat: 9.3, lon: -85, notation: "degrees" },
    { lat: 9.5, lon: -85, notation: "minutes" },
  ]);
  expect(parsePosition("9,75,85,25", { assumeWest: true })).toEqual({ lat: 9.75, lon: -85.25 });
});

it("never moves a link's eastern longitude west", () => {
  expect(parsePosition("geo:9.5,85", { assumeWest: true }).lon).toBe(85);
});

it("reads a plotter's thousandths of a minute however they are set apart", () => {
  const digits = (width, min, max) =>
    fc.integer({ min, max }).map((number) => String(number).padStart(width, "0"));
  const angle = (...degrees) => fc.tuple(digits(...degrees), digits(2, 0, 59), digits(3, 0, 999));
  const marks = fc.constantFrom(
    ["°", "'"],
    ["°", "'."],
    [" ", " "],
    ["-", "."],
    ["-", "-"],
    [".", "."],
    ["", "."],
    ["", ""],
  );
  const roundTrip = (lat, lon, [first, second]) => {
    const write = ([d, m, rest]) => d + first + m + second + rest;
    const value = ([d, m, rest]) => Number(d) + Number(`${m}.${rest}`) / 60;
    expect(parsePosition(`${write(lat)}N ${write(lon)}W`)).toEqual({
      lat: expect.closeTo(value(lat), 9),
      lon: expect.closeTo(-value(lon), 9),
    });
  };
  fc.assert(fc.property(angle(2, 0, 18), angle(3, 76, 95), marks, roundTrip), {
    seed: 7,
    numRuns: 1000,
  });
});
