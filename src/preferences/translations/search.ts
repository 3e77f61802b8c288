import { defineStrings } from "./define";

export const search = defineStrings({}, {});
