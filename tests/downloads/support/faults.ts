import fc from "fast-check";

const share = fc.integer({ min: 0, max: 999 }).map((thousandths) => thousandths / 1000);

export const anyNetworkFault = fc.oneof(
  fc.record({ cutAt: share }),
  fc.record({ stallAt: share }),
  fc.record({ flipAt: share }),
  fc.record({ rangeShift: fc.integer({ min: -700_000, max: 700_000 }) }),
  fc.record({ ignoreRange: fc.constant(true), cutAt: fc.option(share, { nil: undefined }) }),
  fc.record({ status: fc.constantFrom(204, 304, 403, 404, 416, 429, 500, 503) }),
  fc.constantFrom({ loginPage: true }, { endless: true }, { gone: true }),
);
