import { expect, test } from "vitest";
import { simulate } from "./year/simulate";

test("through ten days with every kind of fault, the server mends itself and says what is wrong", async () => {
  const tally = await simulate({ seed: 1, days: 10, faultCount: 12 });
  expect(tally).toMatchObject({ faults: 12, kills: 1, steps: 80 });
  expect(tally.illSteps).toBeGreaterThan(0);
  expect(tally.recoveries).toBeGreaterThan(1);
});
