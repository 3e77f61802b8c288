import { defineStrings } from "./define";

export const tides = defineStrings({}, {});
