import type { TFunction } from "i18next";

/** In nautical miles. Null is the whole region. */
export const REACHES = [25, 60, 120, 250, null];
export const USUAL_REACH = 60;

export function nameReach(reachNmi: number | null, t: TFunction): string {
  return reachNmi === null ? t("home.wholeRegion") : t("home.miles", { miles: reachNmi });
}
