import { defineStrings } from "./define";

export const edges = defineStrings({}, {});
