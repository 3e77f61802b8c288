import { sortByName } from "@/preferences/names";

test("names sort as a Spanish dictionary would, with numbers by value", () => {
  const names = [
    "9 millas",
    "26",
    "Álamo",
    "bajo 2",
    "Bajo 10",
    "¡Dorado!",
    "nube",
    "Ñandú",
    "Ola",
  ];
  const typedApart = names.map((name) => ({ name: name.normalize("NFD") })).reverse();

  expect(sortByName(typedApart).map(({ name }) => name.normalize())).toEqual(names);
});
