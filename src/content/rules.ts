import { COUNTRIES, type Regulation } from "@/ocean/api/content";

type OfCountry = Pick<Regulation, "country">;

/** A regional rule binds every country, and one with no country recorded may. */
export function bindsIn({ country }: OfCountry, userCountry: string | null): boolean {
  return !userCountry || !country || country === "regional" || country === userCountry;
}

/** The user's country, then the region, then the rest in the order of `COUNTRIES`. */
export function byCountry(userCountry: string | null): (a: OfCountry, b: OfCountry) => number {
  const order = [...(userCountry ? [userCountry, "regional"] : []), ...COUNTRIES, null];
  return (a, b) => order.indexOf(a.country) - order.indexOf(b.country);
}
