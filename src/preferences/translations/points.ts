import { defineStrings } from "./define";

export const points = defineStrings({}, {});
