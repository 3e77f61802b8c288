import { defineStrings } from "./define";

export const regulations = defineStrings({}, {});
