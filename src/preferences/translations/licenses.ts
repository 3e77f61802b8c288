import { defineStrings } from "./define";

export const licenses = defineStrings({}, {});
