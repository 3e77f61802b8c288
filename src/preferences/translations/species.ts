import { defineStrings } from "./define";

export const species = defineStrings({}, {});
