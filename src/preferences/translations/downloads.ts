import { defineStrings } from "./define";

export const downloads = defineStrings({}, {});
