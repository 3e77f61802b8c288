import { comingMoons, moonOn, tideRangeOn } from "@/almanac/moon";
import { shiftDate } from "@/ocean/calendar";
import { COSTA_RICA } from "@/preferences/zones";
import { hasReferenceData } from "@tests/support/reference";
import { referenceTable } from "@tests/support/referenceTable";

test.each([-360, -300, 0, 540])(
  "acceptance check 9: 6 January 2000 is a new moon at %i minutes from UTC",
  (utcOffsetMinutes) => {
    const moon = moonOn({ utcOffsetMinutes }, "2000-01-06");

    expect(moon.phase).toBe("new");
    expect(moon.illumination).toBeLessThan(0.02);
  },
);

test("a month passes through every phase in order, before the formula's epoch too", () => {
  const month = Array.from({ length: 27 }, (_, i) =>
    moonOn(COSTA_RICA, shiftDate("1999-12-08", i)),
  );

  expect([...new Set(month.map(({ phase }) => phase))]).toEqual([
    "new",
    "waxingCrescent",
    "firstQuarter",
    "waxingGibbous",
    "full",
    "waningGibbous",
    "lastQuarter",
    "waningCrescent",
  ]);
  expect([month[7].waxing, month[21].waxing]).toEqual([true, false]);
  expect(month[14].illumination).toBeGreaterThan(0.99);
});

test("the new moon of March 2027 is on the 8th, where the mean cycle says the 7th", () => {
  expect(comingMoons(COSTA_RICA, "2027-03-01")).toEqual([
    { phase: "new", date: "2027-03-08" },
    { phase: "full", date: "2027-03-22" },
  ]);
});

(hasReferenceData ? test : test.skip)("every new and full moon to 2035 has its true date", () => {
  const events = referenceTable("content/reference/moon-events-2020-2035.csv");

  expect(events).toHaveLength(396);
  for (const { kind: phase, true_date_utc_minus_6: date } of events) {
    for (const askedOn of [shiftDate(date, -28), date]) {
      expect(comingMoons(COSTA_RICA, askedOn)).toContainEqual({ phase, date });
    }
  }
});

(hasReferenceData ? test : test.skip)(
  "each fortnight's greatest tide in NOAA's table is at springs, and its least at neaps",
  () => {
    const rows = referenceTable("content/reference/noaa-puntarenas-2027-01.csv");
    // Four falls and rises make a lunar day, which evens out its two unequal tides.
    const sizes = rows.slice(4).map((_, first) => {
      const heights = rows.slice(first, first + 5).map((row) => Number(row.height_m));
      return heights.slice(1).reduce((sum, height, at) => sum + Math.abs(height - heights[at]), 0);
    });
    const namesAt = (extreme) =>
      sizes.flatMap((size, at) => {
        const isExtreme =
          at >= 8 && at < sizes.length - 8 && size === extreme(...sizes.slice(at - 8, at + 9));
        return isExtreme ? tideRangeOn(COSTA_RICA, rows[at + 2].time_local.slice(0, 10)) : [];
      });
    expect(new Set(namesAt(Math.max))).toEqual(new Set(["springs"]));
    expect(new Set(namesAt(Math.min))).toEqual(new Set(["neaps"]));
  },
);
