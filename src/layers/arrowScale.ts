/** In m/s: the current at which an arrow reaches its full length. */
export const FULL_ARROW_SPEED = 1;
