import { readTypedDate } from "@/licenses/typedDate";
import { shiftDate } from "@/ocean/calendar";

test.each([
  "31/12/2027",
  "31-12-27",
  "31.12.2027",
  " 31 / 12 / 2027 ",
  "31122027",
  "20271231",
  "2027-12-31",
  "2027/12/31",
  "12/31/2027",
  "31 dic 2027",
  "31-DIC-27",
  "31dic2027",
  "31 de diciembre del 2027",
  "Dec. 31, 2027",
  "31st of December 2027",
])("%j is the last day of 2027 in either language", (text) => {
  expect(readTypedDate(text, { dayFirst: true })).toEqual({ date: "2027-12-31" });
  expect(readTypedDate(text, { dayFirst: false })).toEqual({ date: "2027-12-31" });
});

test.each(["1 set 2027", "1° de setiembre de 2027", "1ro de septiembre 2027", "Sept 1 27"])(
  "%j is the first of September",
  (text) => expect(readTypedDate(text, { dayFirst: false })).toEqual({ date: "2027-09-01" }),
);

test("the day comes first where that is the custom, and elsewhere the doubt is reported", () => {
  expect(readTypedDate("3/4/2027", { dayFirst: true })).toEqual({ date: "2027-04-03" });
  expect(readTypedDate("3/4/2027", { dayFirst: false })).toEqual({ fault: "ambiguous" });
  expect(readTypedDate("4/4/2027", { dayFirst: false })).toEqual({ date: "2027-04-04" });
});

test.each(["31/02/2027", "29 feb 2027", "2027-02-30", "13/13/2027", "0/1/2027", "2027-31-12"])(
  "%j does not exist",
  (text) => expect(readTypedDate(text, { dayFirst: true })).toEqual({ fault: "impossible" }),
);

test.each(["", "mañana", "dic 2027", "31/12", "31/12/202", "31/12/0227", "1 ma 2027", "1/2/3/4"])(
  "%j is not a whole date",
  (text) => expect(readTypedDate(text, { dayFirst: true })).toEqual({ fault: "unreadable" }),
);

test.each([
  ["es-CR", "short"],
  ["es-CR", "medium"],
  ["es-CR", "long"],
  ["en-US", "medium"],
  ["en-GB", "long"],
] as const)("every day of a leap year reads back from its %s %s form", (locale, dateStyle) => {
  const { format } = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" });
  for (let date = "2028-01-01"; date < "2029"; date = shiftDate(date, 1)) {
    expect(readTypedDate(format(new Date(date)), { dayFirst: true })).toEqual({ date });
  }
});
