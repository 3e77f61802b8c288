import { defineStrings } from "./define";

export const alerts = defineStrings({}, {});
