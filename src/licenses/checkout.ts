import { tryGetJson } from "@/api/client";
import { AUTHORITY_URL, checkoutSchema } from "@/ocean/api/licenses";

/** The authority's site may be up while our server is not. */
export async function findCheckout(): Promise<string> {
  return (await tryGetJson("/checkout", checkoutSchema))?.url ?? AUTHORITY_URL;
}

/** Payments pass through banks' own hosts and blank frames, so only the scheme can be checked. */
export function mayLoadInCheckout(url: string): boolean {
  return /^(https:\/\/|about:(blank|srcdoc)([?#]|$))/i.test(url);
}
