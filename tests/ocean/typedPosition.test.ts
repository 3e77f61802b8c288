import fc from "fast-check";
import { expect, it } from "vitest";
import { parsePosition, PositionError } from "@/ocean/typedPosition";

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
  "9:30N / 85:00W",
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
  [`9.5, -85${" ".repeat(200)}`, "unreadable"],
  ["9,5,85", "ambiguous"],
  ["9 30 85", "ambiguous"],
  ["9 75 N 85 0 W", "sixty"],
  ["95, -85", "range"],
  ["9, -185", "range"],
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
