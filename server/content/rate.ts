/** For each address and path. A mobile carrier puts thousands of phones behind one address. */
export const PHONE_CALL_RATE = { max: 12_000, timeWindow: "1 minute" };
