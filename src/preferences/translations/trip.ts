import { defineStrings } from "./define";

export const trip = defineStrings({}, {});
