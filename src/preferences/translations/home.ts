import { defineStrings } from "./define";

export const home = defineStrings({}, {});
