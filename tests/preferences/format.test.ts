import { renderHook } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import { t } from "i18next";
import { writeMinutes } from "@/preferences/coordinates";
import { useFormat } from "@/preferences/format";
import { startTranslations } from "@/preferences/language";
import { setPreferences } from "@/preferences/preferences";
import { useChosenTheme } from "@/preferences/theme";
import { stringsIn } from "@/preferences/translations";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

function formatOn(phone, chosen = {}) {
  const [languageCode, regionCode] = phone.split("-");
  getLocales.mockReturnValue([{ languageCode, regionCode }]);
  setPreferences({ language: "auto", units: "metric", ...chosen });
  startTranslations();
  const { result, unmount } = renderHook(useFormat);
  unmount();
  return result.current;
}

it.each([
  ["sst", 28, "28.0 °C", "82.4 °F"],
  ["temperatureStep", 0.5, "0.5 °C", "0.9 °F"],
  ["currents", 1, "1.00 m/s", "1.9 kn"],
  ["bathy", 1828.8, "1,829 m", "1,000 fm"],
  ["chl", 0.0456, "0.046 mg/m³", "0.046 mg/m³"],
  ["sla", -0.001, "0.00 m", "0.0 in"],
])("writes %s of %d in both unit systems", (quantity, value, metric, imperial) => {
  expect(formatOn("en-US").measure(quantity, value).text).toBe(metric);
  expect(formatOn("en-US", { units: "imperial" }).measure(quantity, value).text).toBe(imperial);
});

it("follows the phone's language and country unless told otherwise", () => {
  expect(formatOn("es-CR").number(28.5, 1)).toBe("28,5");
  expect(formatOn("es-PA").number(28.5, 1)).toBe("28.5");
  expect(formatOn("de-DE").language).toBe("en");
  expect(formatOn("en-US", { language: "es" }).language).toBe("es");
});

it("writes a calendar date as that day, with the year unless it is this one", () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-01") });
  expect(["2027-01-01", "2026-12-31"].map((date) => formatOn("en-US").date(date))).toEqual([
    "Jan 1",
    "Dec 31, 2026",
  ]);
});

it("never writes sixty minutes", () => {
  formatOn("es-CR");
  expect(writeMinutes({ lat: 9.999999, lon: -84.5 }, t)).toBe("10°00.000′N 84°30.000′O");
});

it("has the same blanks to fill in Spanish as in English", () => {
  const blanks = (strings) =>
    typeof strings === "string"
      ? [...new Set(strings.match(/{{\w+/g))].sort()
      : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, blanks(value)]));
  expect(blanks(stringsIn("es"))).toEqual(blanks(stringsIn("en")));
});

it.each([
  ["04:30", "auto", true],
  ["12:00", "auto", false],
  ["04:30", "light", false],
  ["12:00", "dark", true],
])("at %s in Quepos the %s theme is dark: %s", (time, theme, dark) => {
  jest.useFakeTimers({ now: Date.parse(`2027-01-07T${time}-06:00`) });
  setPreferences({ theme });
  expect(renderHook(() => useChosenTheme({ lat: 9.4, lon: -84.2 })).result.current.dark).toBe(dark);
});
