import { expect, it } from "vitest";
import { alertPhase, rulePeriod } from "@/content/periods";

const WINTER = { season: { from: "12-01", to: "03-31" } };
const SPRING = { season: { from: "03-01", to: "06-30" } };

it.each([
  [{}, "2027-01-09T12:00", "inForce 2027-01-09 null"],
  [WINTER, "2027-11-30T23:59", "upcoming 2027-12-01 2028-03-31"],
  [WINTER, "2027-12-01T00:00", "inForce 2027-12-01 2028-03-31"],
  [WINTER, "2028-01-01T00:00", "inForce 2028-01-01 2028-03-31"],
  [WINTER, "2028-03-31T23:59", "inForce 2028-03-31 2028-03-31"],
  [WINTER, "2028-04-01T00:00", "upcoming 2028-12-01 2029-03-31"],
  [SPRING, "2027-02-28T23:00", "upcoming 2027-03-01 2027-06-30"],
  [{ ...SPRING, country: "PA" }, "2027-02-28T23:00", "inForce 2027-03-01 2027-06-30"],
  [SPRING, "2027-07-01T00:00", "upcoming 2028-03-01 2028-06-30"],
  [{ season: { from: "01-01", to: "02-29" } }, "2027-02-28T12:00", "inForce 2027-02-28 2027-02-28"],
  [
    { season: { from: "01-01", to: "02-29" } },
    "2027-03-01T12:00",
    "upcoming 2028-01-01 2028-02-29",
  ],
  [
    { ...SPRING, effectiveFrom: "2028-05-01" },
    "2027-04-01T12:00",
    "upcoming 2028-05-01 2028-06-30",
  ],
  [{ ...SPRING, effectiveTo: "2027-04-15" }, "2027-04-01T12:00", "inForce 2027-04-01 2027-04-15"],
  [{ ...SPRING, effectiveTo: "2027-12-31" }, "2027-07-01T12:00", "ended 2027-12-31 2027-12-31"],
  [{ effectiveTo: "2027-07-31" }, "2027-07-31T23:59", "inForce 2027-07-31 2027-07-31"],
  [{ effectiveTo: "2027-07-31" }, "2027-08-01T00:00", "ended 2027-07-31 2027-07-31"],
])("%j at %s in Costa Rica is %s", (rule, time, expected) => {
  const { phase, from, to } = rulePeriod({ country: "CR", ...rule }, Date.parse(`${time}-06:00`));
  expect(`${phase} ${from} ${to}`).toBe(expected);
});

it("takes an alert that had begun when it was sent as begun, on a phone whose clock is slow", () => {
  const alert = { validFrom: "2027-01-09T06:00:00-06:00", validTo: null };
  const phone = Date.parse("2027-01-09T11:00Z");
  expect(alertPhase({ ...alert, updatedAt: "2027-01-09T12:00:30Z" }, phone)).toBe("inForce");
  expect(alertPhase({ ...alert, updatedAt: "2027-01-09T10:00:00Z" }, phone)).toBe("upcoming");
});
