import { renderHook } from "@testing-library/react-native";
import { getFixedT } from "i18next";
import { useFormat } from "@/preferences/format";
import { startTranslations } from "@/preferences/language";
import { clockTimeIn, dateIn } from "@/preferences/zones";
import { matchesSearch, orderStations } from "@/tides/stations";
import { BALBOA, LIMON, PUNTARENAS } from "./samples";

const STATIONS = [PUNTARENAS, BALBOA, LIMON];
const names = (stations) => stations.map(({ name }) => name);

beforeAll(startTranslations);

test("stations are nearest first with a position, and alphabetical without", () => {
  const offCahuita = { lat: 9.8, lon: -82.8 };

  expect(names(orderStations(STATIONS, offCahuita))).toEqual(["Limón", "Puntarenas", "Balboa"]);
  expect(names(orderStations(STATIONS, null))).toEqual(["Balboa", "Limón", "Puntarenas"]);
});

test.each([
  [" LIMON ", ["Limón"]],
  ["panamá", ["Balboa"]],
  ["pacifico, costa rica", ["Puntarenas"]],
  ["Atlantis", []],
])("searching for %j finds %j", (search, found) => {
  const t = getFixedT("es");
  expect(names(STATIONS.filter((station) => matchesSearch(station, search, t)))).toEqual(found);
});

test.each(["01", "07"])("03:00 UTC in month %s is the evening before at the station", (month) => {
  const format = renderHook(useFormat).result.current;
  const at = Date.parse(`2027-${month}-15T03:00Z`);

  expect(clockTimeIn(PUNTARENAS, at, format)).toMatch(/^9:00\sPM$/);
  expect(clockTimeIn(BALBOA, at, format)).toMatch(/^10:00\sPM$/);
  expect(dateIn(PUNTARENAS, at)).toBe(`2027-${month}-14`);
});
