import { expect, test } from "vitest";
import { codingOf } from "@/ocean/grid/cells";
import { checkHeader } from "@/ocean/grid/container";
import { cellsOver, infoOf, OPEN_SEA } from "../grids";

const groups = {
  info: infoOf("sst"),
  geometry: cellsOver(OPEN_SEA, 0.001),
  coding: codingOf("sst"),
};
const header = { ...groups, oldestAge: 3, modelCount: 2 };
const changed = (group: string, fields) => ({
  ...header,
  [group]: { ...header[group], ...fields },
});

test("a sound header passes, less any unknown keys", () => {
  expect(checkHeader(changed("info", { extra: 1 }))).toEqual(header);
});

test.each([undefined, NaN, {}, [1]])("%s in any field is refused by the field's name", (odd) => {
  for (const name in header) expect(() => checkHeader({ ...header, [name]: odd })).toThrow(name);
  for (const group in groups) {
    for (const name in groups[group]) {
      expect(() => checkHeader(changed(group, { [name]: odd }))).toThrow(`${group}.${name}`);
    }
  }
});

test.each([
  ["info", { dataDate: "2026-02-30" }, "be a date"],
  ["info", { source: "x".repeat(10_001) }, "10000 characters"],
  ["geometry", { width: 1.5 }, "whole number"],
  ["geometry", { width: 10_001, height: 10_000 }, "number of cells"],
  ["geometry", { cellHeight: 1 }, "stay on the map"],
  ["geometry", { cellWidth: 1 }, "stay on the map"],
])("%s past limit %# is refused", (group, fields, message) => {
  expect(() => checkHeader(changed(group, fields))).toThrow(message);
});
