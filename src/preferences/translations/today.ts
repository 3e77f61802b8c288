import { defineStrings } from "./define";

export const today = defineStrings({}, {});
