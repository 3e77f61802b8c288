import { tzOffset } from "@date-fns/tz";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import type { TideEvent, TideStation } from "@/ocean/api/tides";
import { HOUR_MS, shiftDate, utcDate } from "@/ocean/calendar";
import { createApp } from "@server/app/createApp";
import { openDataFolder } from "@server/dataFolder";
import { temporaryFolder } from "@tests/support/cli";
import { hasReferenceData } from "@tests/support/reference";
import { referenceTable } from "@tests/support/referenceTable";

const PUNTARENAS = "noaa/9684403";

let app: Awaited<ReturnType<typeof createApp>>;
let url: string;
let stations: TideStation[];

const ask = (id: string, query: string) => fetch(`${url}/tides/${encodeURIComponent(id)}?${query}`);
const tides = async (id: string, query: string): Promise<TideEvent[]> =>
  (await ask(id, query)).json();

beforeAll(async () => {
  app = await createApp({ data: openDataFolder(temporaryFolder()), env: {} });
  url = await app.listen({ port: 0, host: "127.0.0.1" });
  stations = await (await fetch(`${url}/tides/stations`)).json();
});

afterAll(() => app.close());

describe("stations", () => {
  test("all are listed with zone, datum and credit, and without their constants", () => {
    expect(stations).toHaveLength(51);
    expect(stations.find(({ id }) => id === PUNTARENAS)).toEqual({
      id: PUNTARENAS,
      name: "Puntarenas",
      country: "CR",
      lat: 9.9733,
      lon: -84.8317,
      coast: "pacific",
      timeZone: "America/Costa_Rica",
      utcOffsetMinutes: -360,
      datum: "MLLW",
      approximateTimes: false,
      attribution: expect.stringContaining("Neaps tide database"),
    });
  });

  test("none changes its clocks, so one offset tells its time all year", () => {
    const year = new Date().getFullYear();
    for (const { timeZone, utcOffsetMinutes } of stations) {
      expect(tzOffset(timeZone, new Date(year, 0, 15))).toBe(utcOffsetMinutes);
      expect(tzOffset(timeZone, new Date(year, 6, 15))).toBe(utcOffsetMinutes);
    }
  });
});

describe("events", () => {
  test.skipIf(!hasReferenceData)("lie within 3 minutes and 3 cm of NOAA's table", async () => {
    const table = referenceTable("content/reference/noaa-puntarenas-2027-01.csv");
    const events = await tides(PUNTARENAS, "from=2027-01-01&days=31");

    expect(events).toHaveLength(120);
    table.forEach((row, i) => {
      expect(events[i].kind).toBe(row.kind);
      expect(Math.abs(Date.parse(events[i].time) - Date.parse(row.time_utc))).toBeLessThan(180_000);
      expect(Math.abs(events[i].heightM - Number(row.height_m))).toBeLessThan(0.03);
    });
  });

  test("alternate for a year at every station, fetched a month at a time", async () => {
    for (const { id } of stations) {
      const months = Array.from({ length: 13 }, (_, i) => shiftDate("2027-01-01", 30 * i));
      const year = (await Promise.all(months.map((from) => tides(id, `from=${from}`)))).flat();
      const faults = year.slice(1).filter((event, i) => {
        const { kind, time, heightM } = year[i];
        const rose = event.heightM > heightM;
        return event.kind === kind || event.time <= time || rose !== (event.kind === "high");
      });

      expect(year.length).toBeGreaterThan(700);
      expect(faults).toEqual([]);
    }
  });

  test("single days add up to the month at Bluefields, whose offsets are hours long", async () => {
    const days = Array.from({ length: 30 }, (_, i) => shiftDate("2027-03-01", i));
    const each = await Promise.all(days.map((day) => tides("noaa/TEC5671", `from=${day}&days=1`)));

    expect(each.flat()).toEqual(await tides("noaa/TEC5671", "from=2027-03-01&days=30"));
    each.forEach((events, i) => {
      for (const { time } of events) expect(utcDate(Date.parse(time) - 6 * HOUR_MS)).toBe(days[i]);
    });
  });

  test("Quepos takes its offsets from Puntarenas", async () => {
    const firstHigh = async (id: string) =>
      (await tides(id, "from=2027-01-07&days=1")).find(({ kind }) => kind === "high")!;
    const [port, quepos] = [await firstHigh(PUNTARENAS), await firstHigh("noaa/TWC0343")];

    expect(Date.parse(quepos.time) - Date.parse(port.time)).toBe(-13 * 60_000);
    expect(quepos.heightM - port.heightM).toBeCloseTo(-0.21, 2);
  });

  test("a low that falls on the predictor's daily correction is kept", async () => {
    expect(await tides("noaa/9817583", "from=2029-11-19&days=16")).toContainEqual(
      expect.objectContaining({ kind: "low", time: "2029-11-22T02:48:00.000Z" }),
    );
  });

  test("a blank date means today at the station", async () => {
    const today = () => utcDate(Date.now() - 6 * HOUR_MS);
    const before = today();
    const [first] = await tides(PUNTARENAS, "from=&days=30");

    expect([before, today()]).toContain(utcDate(Date.parse(first.time) - 6 * HOUR_MS));
  });
});

test.each([
  ["nowhere", "", 404, 'Unknown tide station "nowhere"'],
  [PUNTARENAS, "from=2027-02-30", 400, "from: must be a real date"],
  [PUNTARENAS, "from=07/01/2027", 400, "from: must be a real date"],
  [PUNTARENAS, "from=9999-12-31", 400, "from: must lie in the years"],
  [PUNTARENAS, "days=0", 400, "days: must be a whole number from 1 to 366"],
  [PUNTARENAS, "days=367", 400, "days: must be a whole number from 1 to 366"],
  [PUNTARENAS, "days=many", 400, "days: must be a whole number from 1 to 366"],
])("%s?%s is refused with its cause", async (id, query, status, cause) => {
  const reply = await ask(id, query);

  expect(reply.status).toBe(status);
  expect((await reply.json()).error).toContain(cause);
});

test("an address is refused after 3,000 forecasts in a minute, and no other is", async () => {
  const askFrom = async (remoteAddress) =>
    (await app.inject({ url: "/tides/noaa%2F9684403?days=1", remoteAddress })).statusCode;
  const allowed = await Promise.all(Array.from({ length: 3000 }, () => askFrom("127.0.0.2")));

  expect(new Set(allowed)).toEqual(new Set([200]));
  expect([await askFrom("127.0.0.2"), await askFrom("127.0.0.3")]).toEqual([429, 200]);
});

test("a flood of year-long calls is cut short, and a phone's call goes ahead of it", async () => {
  const answered: number[] = [];
  const askFor = (days) =>
    app.inject({ url: `/tides/noaa%2F9684403?from=2040-01-01&days=${days}` }).then((reply) => {
      if (reply.statusCode === 200) answered.push(days);
      return reply;
    });
  const flood = Array.from({ length: 150 }, () => askFor(366));
  const refusal = await Promise.race(flood);
  await askFor(40);
  await Promise.all(flood);

  expect([refusal.statusCode, refusal.headers["retry-after"]]).toEqual([429, "10"]);
  expect(answered).toEqual([40, ...Array(110).fill(366)]);
});
